"""Temperature scales, whose zero points differ.

An expression is evaluated in degrees on one scale, as on paper, so that "°C" can be multiplied.
"""

from hoistwise.modules.assistant.calculation.units import REGISTRY, normalize_unit
from hoistwise.modules.assistant.schemas import CalculationInput

SCALES = {
    **dict.fromkeys(["°C", "C", "degC"], "degC"),
    **dict.fromkeys(["°F", "F", "degF"], "degF"),
    "K": "kelvin",
}


def get_scale(unit: str) -> str | None:
    """Return the pint scale of `unit`, or None unless it can be a thermometer reading."""
    return SCALES.get(normalize_unit(unit))


def convert_reading(value: float, source_unit: str, target_unit: str) -> float:
    return float(REGISTRY.Quantity(value, get_scale(source_unit)).m_as(get_scale(target_unit)))


def find_readings(inputs: list[CalculationInput]) -> list[CalculationInput]:
    """Return the thermometer readings. Beside °C or °F, a value in K is a temperature rise."""
    temperatures = [item for item in inputs if get_scale(item.unit)]
    return [item for item in temperatures if get_scale(item.unit) != "kelvin"] or temperatures


def align_readings(inputs: list[CalculationInput], offset: float = 0) -> list[CalculationInput]:
    """Convert all readings to the scale of the first, and add `offset` degrees to each."""
    readings = find_readings(inputs)

    def align_reading(item: CalculationInput) -> CalculationInput:
        unit = readings[0].unit
        value = convert_reading(item.value, item.unit, unit) + offset
        return item.model_copy(update={"value": value, "unit": unit})

    return [align_reading(item) if item in readings else item for item in inputs]
