"""Rejects bare numbers that may stand for a unit conversion, which would be applied twice."""

import ast
import math

from hoistwise.modules.assistant.calculation.errors import FormulaError
from hoistwise.modules.assistant.calculation.expression import (
    convert_to_number,
    evaluate_node,
    find_literals,
    find_names,
    normalize_symbol,
)
from hoistwise.modules.assistant.calculation.rotation import DEGREE_LITERALS
from hoistwise.modules.assistant.calculation.units import (
    MASS_DEFINITIONS,
    REGISTRY,
    find_definitions,
)
from hoistwise.modules.assistant.schemas import Formula

CONSTANT_TOLERANCE = 0.002
SCALE_TOLERANCE = 0.02
MAX_COEFFICIENT = 8
GRAVITY_VALUES = [9.81, 32.17]
MATHEMATICAL_CONSTANTS = [
    *(math.pi * multiple for multiple in (0.25, 1, 2)),
    *(math.sqrt(square) for square in (2, 3, 1 / 2, 1 / 3, 3 / 4)),
    math.e,
    1 - 1 / math.e,
]
# Halves, doubles and the 4 of a circle's area. No pair of supported units has these ratios.
GEOMETRIC_COEFFICIENTS = {0, 0.5, 1, 2, 4}
# The coefficients of beam and shaft formulas, which all have a third or fourth power.
SECTION_COEFFICIENTS = {16, 32, 48, 64, 192, 384}


def is_near_any(number: float, targets: list[float], tolerance: float) -> bool:
    return any(math.isclose(number, target, rel_tol=tolerance) for target in targets)


def is_plain_coefficient(number: float) -> bool:
    """Return whether `number` is a small count, a margin, an efficiency or a constant like √3."""
    step = 0.01 if 0.5 <= number <= 2 else 0.05
    is_round = number <= MAX_COEFFICIENT and math.isclose(number, round(number / step) * step)
    return is_round or is_near_any(number, MATHEMATICAL_CONSTANTS, CONSTANT_TOLERANCE)


def evaluate_without_units(tree: ast.expr, formula: Formula) -> float:
    """Return the result of the bare input values, or NaN if it is undefined."""
    variables = {
        normalize_symbol(item.symbol): REGISTRY.Quantity(item.value) for item in formula.inputs
    }
    try:
        return convert_to_number(evaluate_node(tree, variables))
    except (ValueError, ArithmeticError):
        return math.nan


def find_operands(tree: ast.expr, *operators: type[ast.operator]) -> set[float]:
    """Return the literals that are direct operands of one of `operators`."""
    return {
        number
        for node in ast.walk(tree)
        if isinstance(node, ast.BinOp) and isinstance(node.op, operators)
        for operand in (node.left, node.right)
        if isinstance(operand, ast.Constant)
        for number in find_literals(operand)
    }


def reject_unitless_constants(tree: ast.expr, formula: Formula, definitions: set[str]) -> None:
    unitless_inputs = [item for item in formula.inputs if not find_definitions(item.unit)]
    numbers = find_literals(tree) | {
        item.value for item in unitless_inputs if item.symbol.lower().startswith("g")
    }
    has_gravity = any(is_near_any(number, GRAVITY_VALUES, CONSTANT_TOLERANCE) for number in numbers)
    if has_gravity and definitions & MASS_DEFINITIONS:
        raise FormulaError("gravity has no unit")
    if any("conversion" in item.label.lower() for item in unitless_inputs):
        raise FormulaError("an input is a conversion factor without a unit")


def reject_conversion_factors(tree: ast.expr, formula: Formula, value: float) -> None:
    """Raise if `value`, the result with units, may include a conversion twice."""
    definitions = find_definitions(formula.result_unit, *(item.unit for item in formula.inputs))
    reject_unitless_constants(tree, formula, definitions)
    if {"percent", "degree"} & find_definitions(formula.result_unit) and (
        find_names(tree) & {"ceil", "floor", "round"}
    ):
        raise FormulaError("rounding applies to a fraction or radians, not to resultUnit")
    bare_value = evaluate_without_units(tree, formula)
    if math.isclose(value, bare_value):
        # The units converted nothing, so no literal can repeat a conversion.
        return

    exempt = DEGREE_LITERALS if "degree" in definitions else set()
    if definitions & {"percent", "degree"} and find_operands(tree, ast.Add, ast.Sub) - exempt - {1}:
        raise FormulaError("a literal term may be in percent or degrees")

    has_high_power = bool(find_operands(tree, ast.Pow) & {3, 4})
    scales = [value / bare_value, bare_value / value] if value and bare_value else []
    for number in find_literals(tree) - exempt - GEOMETRIC_COEFFICIENTS:
        is_section_coefficient = has_high_power and number in SECTION_COEFFICIENTS
        is_coefficient = is_section_coefficient or is_plain_coefficient(number)
        if not is_coefficient or is_near_any(number, scales, SCALE_TOLERANCE):
            raise FormulaError("a literal may be a unit conversion factor")
