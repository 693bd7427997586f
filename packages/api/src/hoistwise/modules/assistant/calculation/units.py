"""The units of the trade. Model text is looked up in a table and never reaches pint's parser."""

import math
import re
import unicodedata

import pint
from pint.facets.plain import PlainQuantity

from hoistwise.modules.assistant.calculation.errors import FormulaError
from hoistwise.modules.assistant.calculation.spellings import SPELLINGS_BY_DEFINITION

Quantity = PlainQuantity[float]

REGISTRY: pint.UnitRegistry[float] = pint.UnitRegistry()
MAX_UNIT_LENGTH = 40

DEFINITIONS = {
    spelling: definition
    for definition, spellings in SPELLINGS_BY_DEFINITION.items()
    for spelling in spellings.split()
}
QUANTITIES: dict[str, Quantity] = {
    definition: REGISTRY.Quantity(1.0) * REGISTRY.parse_expression(definition)
    for definition in SPELLINGS_BY_DEFINITION
}
LOWERCASE_DEFINITIONS = {spelling.lower(): value for spelling, value in DEFINITIONS.items()}
MASS_DEFINITIONS = {"gram", "kilogram", "metric_ton", "pound", "ounce", "short_ton"}
ANGLE_DEFINITIONS = {"degree", "radian"}
REVOLUTION_EXPONENTS = {
    **dict.fromkeys(["count", "count / minute", "count / second", "hertz", "kilohertz"], 1),
    "1 / count": -1,
}
# Units on which the prefixes m (milli) and M (mega) are both possible.
PREFIXED_UNIT = re.compile(r"m(ω|ohms?|va?|ah?|w|j|f|h|s|g|pa)")

REWRITES = [
    (re.compile(r"\s*(?:\*\*|\^)\s*"), "^"),
    (re.compile(r"\bper\b"), "/"),
    (re.compile(r"\bmilli-g\b"), "millig"),
    (re.compile(r"\bsq\.? ?([a-z]+)"), r"\1^2"),
    (re.compile(r"\bcu\.? ?([a-z]+)"), r"\1^3"),
    (re.compile(r"(?:°|\bdeg(?:rees?)?|\bo) ?(?=[CF]\b)", re.IGNORECASE), "°"),
    (re.compile(r"\bdeg(?:rees?)? (?=celsius|fahrenheit|K\b)", re.IGNORECASE), ""),
    (re.compile(r"^(?::|to) ?1$"), ""),
    (re.compile(r"\b(1000?)(?=[^\W\d])"), r"\1 "),
    (re.compile(r"−"), "-"),
    (re.compile(r"^(?:1?/min|min\^?-1)$"), "rpm"),
]
FACTOR_SEPARATOR = re.compile(r"[\s*·⋅×.()]+|-(?!\d)")
FACTOR = re.compile(r"(?P<spelling>1000|100|1|[^\d^-]+)(?:\^?(?P<exponent>-?[1-4]))?")


def normalize_unit(text: str) -> str:
    if len(text) > MAX_UNIT_LENGTH:
        raise FormulaError(f"unit exceeds {MAX_UNIT_LENGTH} characters")
    # NFKC unifies the two forms each of µ and Ω, and turns superscripts into digits.
    normalized = unicodedata.normalize("NFKC", text).strip()
    for pattern, replacement in REWRITES:
        normalized = pattern.sub(replacement, normalized)
    return normalized


def find_definition(spelling: str) -> str | None:
    """Look up `spelling`, ignoring case except in a milli or mega prefix."""
    lowercase = spelling.lower()
    if spelling in DEFINITIONS or not PREFIXED_UNIT.fullmatch(lowercase):
        return DEFINITIONS.get(spelling) or LOWERCASE_DEFINITIONS.get(lowercase)
    matches = (key for key in DEFINITIONS if key.lower() == lowercase and key[0] == spelling[0])
    return DEFINITIONS.get(next(matches, ""))


def split_unit(text: str) -> list[tuple[str, int]]:
    """Return the definitions and exponents in `text`. Every factor after a slash divides."""
    factors = []
    for index, term in enumerate(normalize_unit(text).split("/")):
        for factor in filter(None, FACTOR_SEPARATOR.split(term)):
            match = FACTOR.fullmatch(factor)
            definition = find_definition(match["spelling"]) if match else None
            if match is None or definition is None:
                raise FormulaError("unit is not supported")
            exponent = int(match["exponent"] or 1)
            factors.append((definition, -exponent if index else exponent))
    return factors


def find_definitions(*texts: str) -> set[str]:
    return {definition for text in texts for definition, _ in split_unit(text)}


def has_dimension(text: str, reference_unit: str) -> bool:
    return parse_unit(text).dimensionality == parse_unit(reference_unit).dimensionality


def parse_unit(
    text: str, *, is_mass_a_weight: bool = False, is_revolution_an_angle: bool = False
) -> Quantity:
    """Return one `text` in SI base units.

    With `is_mass_a_weight`, lb is lbf and kg is kgf. With `is_revolution_an_angle`, a revolution
    or cycle is 2π instead of 1.
    """
    quantity = QUANTITIES["dimensionless"]
    for definition, exponent in split_unit(text):
        quantity = quantity * QUANTITIES[definition] ** exponent
        if is_mass_a_weight and definition in MASS_DEFINITIONS:
            quantity = quantity * QUANTITIES["standard_gravity"] ** exponent
        if is_revolution_an_angle:
            quantity = quantity * math.tau ** (REVOLUTION_EXPONENTS.get(definition, 0) * exponent)
    return quantity.to_base_units()
