"""The units of the trade. Model text is looked up in a table and never reaches pint's parser."""

import re
import unicodedata

import pint
from pint.facets.plain import PlainQuantity

from hoistwise.modules.assistant.calculation.errors import FormulaError

Quantity = PlainQuantity[float]

REGISTRY: pint.UnitRegistry[float] = pint.UnitRegistry()
MAX_UNIT_LENGTH = 40

# A pint definition and its spellings. Unlike in pint, rpm has no factor of 2π, mil is a length,
# C and F are temperatures, and g is standard gravity.
SPELLINGS_BY_DEFINITION = {
    "dimensionless": "1 ratio count counts pulse pulses rev revs cycles steps poles starts ppr",
    "percent": "% percent pct",
    "micrometer": "um μm micron",
    "millimeter": "mm",
    "centimeter": "cm",
    "meter": "m meter meters metre metres",
    "kilometer": "km",
    "thou": "mil mils thou",
    "inch": 'in inch inches "',
    "foot": "ft foot feet '",
    "1000 * foot": "kft",
    "yard": "yd",
    "mile": "mi",
    "millisecond": "ms",
    "second": "s sec second seconds",
    "minute": "min minute minutes",
    "hour": "h hr hour hours",
    "day": "day days",
    "year": "yr year years",
    "foot / minute": "fpm",
    "foot / second": "fps",
    "mile / hour": "mph",
    "standard_gravity": "g gn",
    "standard_gravity / 1000": "mg millig",
    "kilogram": "kg",
    "metric_ton": "t tonne tonnes",
    "pound": "lb lbs lbm pound pounds",
    "ounce": "oz",
    "short_ton": "ton tons",
    "newton": "N",
    "decanewton": "daN",
    "kilonewton": "kN",
    "force_pound": "lbf",
    "force_kilogram": "kgf",
    "kip": "kip",
    "newton * meter": "Nm",
    "foot * force_pound": "ftlb ftlbf lbft",
    "pascal": "Pa",
    "kilopascal": "kPa",
    "megapascal": "MPa",
    "gigapascal": "GPa",
    "bar": "bar",
    "psi": "psi psig",
    "ksi": "ksi",
    "milliliter": "mL ml cc",
    "liter": "L l liter liters litre litres",
    "quart": "qt",
    "gallon": "gal gallon gallons",
    "gallon / minute": "gpm",
    "liter / minute": "lpm",
    "foot ** 3 / minute": "cfm",
    "millivolt": "mV",
    "volt": "V VAC VDC Vac Vdc volt volts",
    "kilovolt": "kV",
    "microampere": "uA μA",
    "milliampere": "mA",
    "ampere": "A amp amps",
    "kiloampere": "kA",
    "milliohm": "mΩ mohm",
    "ohm": "Ω ohm ohms",
    "kiloohm": "kΩ kohm",
    "megaohm": "MΩ Mohm megohm megohms",
    "microfarad": "uF μF",
    "millifarad": "mF",
    "farad": "farad",
    "millihenry": "mH",
    "henry": "H",
    "circular_mil": "cmil",
    "watt": "W watt watts VA",
    "kilowatt": "kW kw kVA kva",
    "horsepower": "hp",
    "joule": "J",
    "kilojoule": "kJ",
    "watt_hour": "Wh",
    "kilowatt_hour": "kWh kwh",
    "international_british_thermal_unit": "btu",
    "ampere_hour": "Ah",
    "milliampere_hour": "mAh",
    "hertz": "Hz hz",
    "kilohertz": "kHz khz",
    "1 / minute": "rpm",
    "degree": "° deg degree degrees",
    "radian": "rad",
    "delta_degC": "°C C degC Δ°C delta_degC",
    "delta_degF": "°F F degF Δ°F delta_degF",
    "kelvin": "K",
    "lux": "lx lux",
    "lumen / foot ** 2": "fc",
}
DEFINITIONS = {
    spelling: definition
    for definition, spellings in SPELLINGS_BY_DEFINITION.items()
    for spelling in spellings.split()
}
QUANTITIES: dict[str, Quantity] = {
    definition: REGISTRY.Quantity(1.0) * REGISTRY.parse_expression(definition)
    for definition in SPELLINGS_BY_DEFINITION
}
MASS_DEFINITIONS = {"kilogram", "metric_ton", "pound", "ounce", "short_ton"}

REWRITES = [
    (re.compile(r"\s*(?:\*\*|\^)\s*"), "^"),
    (re.compile(r"\bper\b"), "/"),
    (re.compile(r"\bmilli-g\b"), "millig"),
    (re.compile(r"\bsq\.? ?([a-z]+)"), r"\1^2"),
    (re.compile(r"\bcu\.? ?([a-z]+)"), r"\1^3"),
    (re.compile(r"(°|\bdeg) (?=[CF]\b)"), r"\1"),
    (re.compile(r"−"), "-"),
]
FACTOR_SEPARATOR = re.compile(r"[\s*·⋅×.()]+|-(?!\d)")
FACTOR = re.compile(r"(?P<spelling>1|[^\d^-]+)(?:\^?(?P<exponent>-?[1-4]))?")


def normalize_unit(text: str) -> str:
    if len(text) > MAX_UNIT_LENGTH:
        raise FormulaError(f"unit exceeds {MAX_UNIT_LENGTH} characters")
    # NFKC unifies the two forms each of µ and Ω, and turns superscripts into digits.
    normalized = unicodedata.normalize("NFKC", text).strip()
    for pattern, replacement in REWRITES:
        normalized = pattern.sub(replacement, normalized)
    return normalized


def split_unit(text: str) -> list[tuple[str, int]]:
    """Return the definitions and exponents in `text`. Every factor after a slash divides."""
    factors = []
    for index, term in enumerate(normalize_unit(text).split("/")):
        for factor in filter(None, FACTOR_SEPARATOR.split(term)):
            match = FACTOR.fullmatch(factor)
            spelling = match["spelling"] if match else ""
            definition = DEFINITIONS.get(spelling) or DEFINITIONS.get(spelling.lower())
            if match is None or definition is None:
                raise FormulaError("unit is not supported")
            exponent = int(match["exponent"] or 1)
            factors.append((definition, -exponent if index else exponent))
    return factors


def parse_unit(text: str, *, is_mass_a_weight: bool = False) -> Quantity:
    """Return one `text` in SI base units; with `is_mass_a_weight`, lb is lbf and kg is kgf."""
    quantity = QUANTITIES["dimensionless"]
    for definition, exponent in split_unit(text):
        quantity = quantity * QUANTITIES[definition] ** exponent
        if is_mass_a_weight and definition in MASS_DEFINITIONS:
            quantity = quantity * QUANTITIES["standard_gravity"] ** exponent
    return quantity.to_base_units()
