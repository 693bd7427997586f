"""Revolutions, radians and degrees, which are dimensionless and so escape dimensional analysis."""

import ast
import copy
import math
import re
from collections.abc import Callable

from hoistwise.modules.assistant.calculation.errors import FormulaError
from hoistwise.modules.assistant.calculation.expression import (
    find_literals,
    find_names,
    normalize_symbol,
)
from hoistwise.modules.assistant.calculation.units import (
    ANGLE_DEFINITIONS,
    REVOLUTION_EXPONENTS,
    find_definitions,
    has_dimension,
)
from hoistwise.modules.assistant.schemas import CalculationInput, Formula

DEGREE_LITERALS: set[float] = {90, 180, 360}
TRIGONOMETRIC_FUNCTIONS = {"sin", "cos", "tan"}
INVERSE_FUNCTIONS = {"asin", "acos", "atan"}
PI_TOLERANCE = 0.002
RADIAL_LABEL = re.compile(r"radius|diameter|^[rd]_?\d?$", re.IGNORECASE)
ANGLE_LABEL = re.compile(r"\bangle\b", re.IGNORECASE)

InputPredicate = Callable[[CalculationInput], bool]


def is_angular(item: CalculationInput) -> bool:
    return bool(find_definitions(item.unit) & ANGLE_DEFINITIONS)


def is_angular_speed(item: CalculationInput) -> bool:
    return is_angular(item) and has_dimension(item.unit, "1/s")


def is_cyclic(item: CalculationInput) -> bool:
    return not find_definitions(item.unit).isdisjoint(REVOLUTION_EXPONENTS)


def is_torque(item: CalculationInput) -> bool:
    return has_dimension(item.unit, "N*m") or has_dimension(item.unit, "kg*m")


def is_inertia(item: CalculationInput) -> bool:
    return has_dimension(item.unit, "kg*m^2") or has_dimension(item.unit, "N*m^2")


def is_radial(item: CalculationInput) -> bool:
    return has_dimension(item.unit, "m") and bool(RADIAL_LABEL.search(item.label))


def describe_result(formula: Formula) -> CalculationInput:
    """Return a stand-in for the result, so that an `InputPredicate` applies to its unit."""
    return CalculationInput(symbol="", label="", value=0, unit=formula.result_unit)


def has_pi(tree: ast.AST) -> bool:
    return bool(find_names(tree) & {"pi", "π"}) or any(
        math.isclose(number, constant, rel_tol=PI_TOLERANCE)
        for number in find_literals(tree)
        for constant in (math.pi, math.tau)
    )


def has_explicit_angle(tree: ast.AST) -> bool:
    """Return whether `tree` produces an angle itself: from pi, a degree literal or asin."""
    return has_pi(tree) or bool(find_names(tree) & {"°", *INVERSE_FUNCTIONS})


class DegreeMarker(ast.NodeTransformer):
    def visit_Constant(self, node: ast.Constant) -> ast.expr:
        return ast.BinOp(node, ast.Mult(), ast.Name("°")) if node.value in DEGREE_LITERALS else node


def mark_degree_literals(tree: ast.expr, formula: Formula) -> ast.expr:
    """Read 90, 180 and 360 as degrees in a formula with that unit, as in `pi*D*a/360`."""
    units = [formula.result_unit, *(item.unit for item in formula.inputs)]
    if "degree" not in find_definitions(*units):
        return tree
    marked_tree: ast.expr = DegreeMarker().visit(copy.deepcopy(tree))
    return marked_tree


def needs_revolution_as_angle(tree: ast.expr, formula: Formula) -> bool:
    """Return whether the formula relates revolutions to angles and leaves 2π to the units."""
    items = [*formula.inputs, describe_result(formula)]
    if has_explicit_angle(tree) or find_names(tree) & TRIGONOMETRIC_FUNCTIONS:
        return False
    if not (any(map(is_cyclic, items)) and any(map(is_angular, items))):
        return False
    if any(item.value == 360 and is_angular(item) and not is_cyclic(item) for item in items):
        raise FormulaError("an input of 360 degrees may be an angle or a conversion factor")
    return True


def reject_unitless_angles(tree: ast.expr, formula: Formula) -> None:
    """Raise if a number without a unit is used as an angle: it may be degrees or radians."""
    angles = {normalize_symbol(item.symbol) for item in formula.inputs if is_angular(item)}
    for node in ast.walk(tree):
        if isinstance(node, ast.Call) and find_names(node.func) & TRIGONOMETRIC_FUNCTIONS:
            if has_explicit_angle(node) or find_names(node) & angles:
                continue
            raise FormulaError("the argument of a trigonometric function has no angle unit")
    if has_explicit_angle(tree):
        return
    unitless = [item for item in formula.inputs if not find_definitions(item.unit)]
    if any(ANGLE_LABEL.search(item.label) for item in unitless):
        raise FormulaError("an angle input has no unit")
    if is_angular(describe_result(formula)) and len(unitless) == len(formula.inputs):
        raise FormulaError("resultUnit is an angle, but no input has a unit")


def reject_wrong_rotation(
    tree: ast.expr, formula: Formula, evaluate: Callable[[Formula], float]
) -> None:
    """Raise if torque, inertia or a radius meets rpm without pi, or rad/s with pi."""
    result = describe_result(formula)
    items = [*formula.inputs, result]

    def depends_on(predicate: InputPredicate) -> bool:
        """Return False if the matching quantities cancel, as the speeds do in `T*n1/n2`."""
        if not any(map(predicate, items)):
            return False
        inputs = [
            item.model_copy(update={"value": 2 * item.value}) if predicate(item) else item
            for item in formula.inputs
        ]
        expected = evaluate(formula) * (2 if predicate(result) else 1)
        return not math.isclose(evaluate(formula.model_copy(update={"inputs": inputs})), expected)

    if has_pi(tree):
        has_angular_speed = any(map(is_angular_speed, formula.inputs))
        is_mismatched = has_angular_speed and not any(map(is_cyclic, items))
    else:
        is_mismatched = not has_explicit_angle(tree) and depends_on(is_cyclic)
    if is_mismatched and any(map(depends_on, [is_torque, is_inertia, is_radial])):
        raise FormulaError("expression confuses revolutions with radians")
