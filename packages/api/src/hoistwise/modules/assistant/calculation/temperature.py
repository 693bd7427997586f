"""Temperature scales, whose zero points differ.

An expression is evaluated in degrees on one scale, so that "°C" can be multiplied. Shifting the
zero point of that scale then shows whether the result is a reading, a difference or neither.
"""

import math
import re
from collections.abc import Callable

from hoistwise.modules.assistant.calculation.errors import FormulaError
from hoistwise.modules.assistant.calculation.units import REGISTRY, has_dimension, split_unit
from hoistwise.modules.assistant.schemas import CalculationInput, Formula

SCALES = {"delta_degC": "degC", "delta_degF": "degF", "kelvin": "kelvin"}
DIFFERENCE_SYMBOL = re.compile(r"(d|Δ|delta)_?T|.*rise", re.IGNORECASE)
DIFFERENCE_LABEL = re.compile(r"\b(rise|difference|differential)\b", re.IGNORECASE)
# Constants that are added to a reading: absolute zero, and the inferred zero-resistance
# temperatures of copper and aluminum. Each is the negative of a reading.
ZERO_OFFSETS = {225, 228, 228.1, 234.5, 235, 273, 273.15, 459.67, 460}
SLOPE_TOLERANCE = 1e-9

Evaluator = Callable[[Formula], float]


def get_scale(unit: str) -> str | None:
    """Return the pint scale of `unit`, or None unless it can be a thermometer reading."""
    match split_unit(unit):
        case [(definition, 1)]:
            return SCALES.get(definition)
    return None


def convert_reading(value: float, source_unit: str, target_unit: str) -> float:
    return float(REGISTRY.Quantity(value, get_scale(source_unit)).m_as(get_scale(target_unit)))


def is_difference(item: CalculationInput) -> bool:
    return bool(DIFFERENCE_SYMBOL.match(item.symbol) or DIFFERENCE_LABEL.search(item.label))


def find_readings(inputs: list[CalculationInput]) -> list[CalculationInput]:
    """Return the thermometer readings. Beside °C or °F, a value in K is a temperature rise."""
    temperatures = [item for item in inputs if get_scale(item.unit) and not is_difference(item)]
    return [item for item in temperatures if get_scale(item.unit) != "kelvin"] or temperatures


def align_readings(
    formula: Formula, unit: str, zero_offsets: list[CalculationInput], shift: float = 0
) -> Formula:
    """Convert the readings and a temperature result to `unit`, and add `shift` to each reading."""
    readings = find_readings(formula.inputs)

    def align_input(item: CalculationInput) -> CalculationInput:
        if item in zero_offsets:
            # An offset in K is a count of Celsius degrees.
            source_unit = "°F" if get_scale(item.unit) == "degF" else "°C"
            value = -(convert_reading(-item.value, source_unit, unit) + shift)
        elif item in readings:
            value = convert_reading(item.value, item.unit, unit) + shift
        else:
            return item
        return item.model_copy(update={"value": value, "unit": unit})

    result_unit = unit if get_scale(formula.result_unit) else formula.result_unit
    inputs = [align_input(item) for item in formula.inputs]
    return formula.model_copy(update={"inputs": inputs, "result_unit": result_unit})


def evaluate_as_affine(
    formula: Formula, zero_offsets: list[CalculationInput], evaluate: Evaluator
) -> float | None:
    """Return the result if it ignores a shift of all readings, or follows it as a reading does."""
    unit = find_readings(formula.inputs)[0].unit
    aligned = align_readings(formula, unit, zero_offsets)
    value = evaluate(aligned)
    shifted_value = evaluate(align_readings(formula, unit, zero_offsets, shift=1))
    if math.isclose(shifted_value, value, abs_tol=SLOPE_TOLERANCE):
        return evaluate(aligned.model_copy(update={"result_unit": formula.result_unit}))
    if get_scale(formula.result_unit) and abs(shifted_value - value - 1) < SLOPE_TOLERANCE:
        return convert_reading(value, unit, formula.result_unit)
    return None


def evaluate_with_temperatures(formula: Formula, evaluate: Evaluator) -> float:
    readings = find_readings(formula.inputs)
    if not readings:
        return evaluate(formula)
    temperatures = [item for item in formula.inputs if get_scale(item.unit)]
    zero_offsets = [item for item in temperatures if item.value in ZERO_OFFSETS]
    has_zero_offset = 0 < len(zero_offsets) < len(temperatures)
    for candidates in [zero_offsets, []] if has_zero_offset else [[]]:
        if (value := evaluate_as_affine(formula, candidates, evaluate)) is not None:
            return value

    result_scale = get_scale(formula.result_unit)
    has_pressure = any(has_dimension(item.unit, "Pa") for item in formula.inputs)
    is_sole_reading = sum(not is_difference(item) for item in temperatures) == 1
    if has_pressure and not has_zero_offset and (result_scale or not is_sole_reading):
        # A gas law, which takes absolute temperatures.
        value = evaluate(align_readings(formula, "K", []))
        return convert_reading(value, "K", formula.result_unit) if result_scale else value
    scales = {get_scale(item.unit) for item in temperatures}
    is_single_scale = scales == {result_scale or "kelvin"}
    is_unlabelled_difference = (
        is_sole_reading and not has_pressure and result_scale in (None, "kelvin")
    )
    if is_single_scale or is_unlabelled_difference:
        return evaluate(formula)
    raise FormulaError("result depends on the zero point of the temperature scale")
