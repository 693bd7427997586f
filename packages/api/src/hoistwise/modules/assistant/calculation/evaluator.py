"""Computes the value of a formula in its result unit."""

import ast
import itertools
import math

import pint
import structlog

from hoistwise.modules.assistant.calculation.errors import FormulaError
from hoistwise.modules.assistant.calculation.expression import (
    convert_to_number,
    evaluate_node,
    normalize_symbol,
    parse_expression,
)
from hoistwise.modules.assistant.calculation.temperature import (
    align_readings,
    convert_reading,
    find_readings,
    get_scale,
)
from hoistwise.modules.assistant.calculation.units import parse_unit, split_unit
from hoistwise.modules.assistant.schemas import Calculation, CalculationInput, Formula

SIGNIFICANT_DIGITS = 12
SLOPE_TOLERANCE = 1e-6

# Rules of thumb contain these factors. The units are converted anyway, so a formula with one
# would be dimensionally consistent and wrong by that factor.
CONVERSION_FACTORS_BY_UNIT: dict[str, set[float]] = {
    "percent": {100},
    "degree": {180, 360},
    "1 / minute": {60, 120, 5250, 5252, 9549, 9550},
    "foot / minute": {60},
    "minute": {60},
    "horsepower": {746, 1714, 33000},
    "gallon": {231},
    "gallon / minute": {231},
    "inch": {25.4},
}

logger = structlog.get_logger()


def reject_wrong_conversions(tree: ast.expr, formula: Formula) -> None:
    unit_texts = [formula.result_unit, *(item.unit for item in formula.inputs)]
    units = {definition for text in unit_texts for definition, _ in split_unit(text)}
    literals = {node.value for node in ast.walk(tree) if isinstance(node, ast.Constant)}
    if any(literals & CONVERSION_FACTORS_BY_UNIT.get(unit, set()) for unit in units):
        raise FormulaError("expression contains a unit conversion factor")
    has_pi = "pi" in formula.expression or "π" in formula.expression
    if "radian" in units and units & {"1 / minute", "hertz"} and not has_pi:
        raise FormulaError("expression converts between radians and revolutions without pi")


def evaluate_in_unit(tree: ast.expr, inputs: list[CalculationInput], result_unit: str) -> float:
    """Evaluate with lb and kg as masses or, where the dimensions require it, as forces."""
    for are_inputs_weights, is_result_a_weight in itertools.product([False, True], repeat=2):
        variables = {
            normalize_symbol(item.symbol): item.value
            * parse_unit(item.unit, is_mass_a_weight=are_inputs_weights)
            for item in inputs
        }
        if len(variables) < len(inputs):
            raise FormulaError("inputs contain a duplicate symbol")
        unit = parse_unit(result_unit, is_mass_a_weight=is_result_a_weight)
        try:
            return convert_to_number(evaluate_node(tree, variables) / unit)
        except pint.DimensionalityError:
            continue
    raise FormulaError("expression is dimensionally inconsistent with resultUnit")


def evaluate_formula(formula: Formula) -> float:
    tree = parse_expression(formula.expression)
    reject_wrong_conversions(tree, formula)
    inputs = align_readings(formula.inputs)
    readings = find_readings(inputs)
    result_scale = get_scale(formula.result_unit)
    if not readings or result_scale in (None, get_scale(readings[0].unit)):
        return evaluate_in_unit(tree, inputs, formula.result_unit)

    # The result is a temperature on another scale. If it follows the readings degree for degree,
    # it is a reading and converts with the offset; if it ignores them, it is a difference.
    input_unit = readings[0].unit
    degrees = evaluate_in_unit(tree, inputs, input_unit)
    slope = evaluate_in_unit(tree, align_readings(inputs, offset=1), input_unit) - degrees
    if abs(slope - 1) < SLOPE_TOLERANCE:
        return convert_reading(degrees, input_unit, formula.result_unit)
    if abs(slope) < SLOPE_TOLERANCE or result_scale == "kelvin":
        return evaluate_in_unit(tree, inputs, formula.result_unit)
    raise FormulaError("result is neither a temperature reading nor a difference")


def compute_calculation(formula: Formula) -> Calculation:
    """Return `formula` with its finite value, or with None if it cannot be evaluated."""
    try:
        value = float(f"{evaluate_formula(formula):.{SIGNIFICANT_DIGITS}g}")
    except (ValueError, ArithmeticError, pint.PintError) as error:
        reason = str(error) if isinstance(error, FormulaError) else type(error).__name__
        logger.info("calculation_failed", reason=reason)
        return Calculation(**dict(formula), value=None)
    return Calculation(**dict(formula), value=value if math.isfinite(value) else None)
