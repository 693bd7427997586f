"""Computes the value of a formula in its result unit."""

import ast
import itertools
import math
import re
from functools import partial

import pint
import structlog

from hoistwise.modules.assistant.calculation.errors import DimensionError, FormulaError
from hoistwise.modules.assistant.calculation.expression import (
    convert_to_number,
    evaluate_node,
    normalize_symbol,
    parse_expression,
)
from hoistwise.modules.assistant.calculation.literals import reject_conversion_factors
from hoistwise.modules.assistant.calculation.rotation import (
    mark_degree_literals,
    needs_revolution_as_angle,
    reject_unitless_angles,
    reject_wrong_rotation,
)
from hoistwise.modules.assistant.calculation.temperature import evaluate_with_temperatures
from hoistwise.modules.assistant.calculation.units import normalize_unit, parse_unit
from hoistwise.modules.assistant.schemas import Calculation, Formula

SIGNIFICANT_DIGITS = 12

# F is Fahrenheit and g is standard gravity, unless only these meanings are consistent.
SECONDARY_MEANINGS = {"F": "farad", "g": "gram"}
AMBIGUOUS_SPELLING = re.compile(r"(?<![\w°])[Fg]\b")

logger = structlog.get_logger()


def evaluate_with_units(tree: ast.expr, formula: Formula, *, is_revolution_an_angle: bool) -> float:
    """Evaluate with lb and kg as masses or, where the dimensions require it, as forces."""
    parse = partial(parse_unit, is_revolution_an_angle=is_revolution_an_angle)
    for are_inputs_weights, is_result_a_weight in itertools.product([False, True], repeat=2):
        variables = {
            normalize_symbol(item.symbol): item.value
            * parse(item.unit, is_mass_a_weight=are_inputs_weights)
            for item in formula.inputs
        }
        if len(variables) < len(formula.inputs):
            raise FormulaError("inputs contain a duplicate symbol")
        unit = parse(formula.result_unit, is_mass_a_weight=is_result_a_weight)
        try:
            return convert_to_number(evaluate_node(tree, variables) / unit)
        except pint.DimensionalityError:
            continue
    raise DimensionError("expression is dimensionally inconsistent with resultUnit")


def apply_secondary_meanings(formula: Formula) -> Formula:
    def respell_unit(unit: str) -> str:
        return AMBIGUOUS_SPELLING.sub(
            lambda match: SECONDARY_MEANINGS[match[0]], normalize_unit(unit)
        )

    inputs = [item.model_copy(update={"unit": respell_unit(item.unit)}) for item in formula.inputs]
    result_unit = respell_unit(formula.result_unit)
    return formula.model_copy(update={"inputs": inputs, "result_unit": result_unit})


def evaluate_and_validate(formula: Formula) -> float:
    source_tree = parse_expression(formula.expression)
    tree = mark_degree_literals(source_tree, formula)
    reject_unitless_angles(tree, formula)
    evaluate = partial(
        evaluate_with_units, tree, is_revolution_an_angle=needs_revolution_as_angle(tree, formula)
    )
    value = evaluate_with_temperatures(formula, evaluate)
    reject_conversion_factors(source_tree, formula, value)
    reject_wrong_rotation(tree, formula, evaluate)
    return value


def evaluate_formula(formula: Formula) -> float:
    try:
        return evaluate_and_validate(formula)
    except DimensionError:
        return evaluate_and_validate(apply_secondary_meanings(formula))


def compute_calculation(formula: Formula) -> Calculation:
    """Return `formula` with its finite value, or with None if it cannot be evaluated."""
    try:
        value = float(f"{evaluate_formula(formula):.{SIGNIFICANT_DIGITS}g}")
    except (ValueError, ArithmeticError, pint.PintError) as error:
        reason = str(error) if isinstance(error, FormulaError) else type(error).__name__
        logger.info("calculation_failed", reason=reason)
        return Calculation(**dict(formula), value=None)
    return Calculation(**dict(formula), value=value if math.isfinite(value) else None)
