import json
import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hoistwise.modules.assistant.calculation.evaluator import compute_calculation
from hoistwise.modules.assistant.calculation.expression import DIMENSIONLESS_FUNCTIONS
from hoistwise.modules.assistant.calculation.units import DEFINITIONS
from hoistwise.modules.assistant.evaluation.dataset import CASES_DIRECTORY
from hoistwise.modules.assistant.schemas import Formula

TOLERANCE = 1e-4
FIELD_CASES = [
    json.loads(line) for line in (CASES_DIRECTORY / "calculations.jsonl").read_text().splitlines()
]


def compute_value(expression, inputs, result_unit):
    formula = Formula(
        expression=expression,
        inputs=[{"symbol": s, "label": s, "value": v, "unit": u} for s, (v, u) in inputs.items()],
        result_unit=result_unit,
    )
    return compute_calculation(formula).value


@pytest.mark.parametrize("case", FIELD_CASES, ids=lambda case: case["id"])
def test_field_case_matches_its_expected_value(case):
    inputs = {item["symbol"]: (item["value"], item["unit"]) for item in case["inputs"]}

    value = compute_value(case["expression"], inputs, case["resultUnit"])

    assert value == pytest.approx(case["expectedValue"], rel=TOLERANCE)


@pytest.mark.parametrize(
    ("value", "unit", "result_unit", "expected"),
    [
        (500, "fpm", "m/s", 2.54),
        (100, "GPM", "L/min", 378.5412),
        (1, "ft-lb", "N·m", 1.355818),
        (12, "in lbs", "Nm", 1.355818),
        (1, "kgf/cm²", "psi", 14.22334),
        (1, "lb/in2", "kPa", 6.894757),
        (1, "sq in", "mm^2", 645.16),
        (231, "cu in", "gal", 1),
        (1, "N/mm**2", "MPa", 1),
        (2.5, "MΩ", "kohm", 2500),
        (250, "m\N{OHM SIGN}", "Ω", 0.25),
        (4700, "\N{MICRO SIGN}F", "mF", 4.7),
        (6.385, "ohm per kft", "ohm/km", 20.94816),
        (10, "hp", "kW", 7.456999),
        (1, "kW", "BTU/hr", 3412.142),
        (5, "mils", "mm", 0.127),
        (15, "milli-g", "m s⁻²", 0.1470998),
        (1800, "rpm", "Hz", 30),
        (1, "rev/s", "rpm", 60),
        (2, "tons", "kg", 1814.369),
        (10, "kN", "lb", 2248.089),
        (1, "lb/ft", "kg/m", 1.488164),
        (10, "fc", "lux", 107.6391),
        (180, "°", "rad", math.pi),
        (60, "°C", "°F", 140),
        (-40, "deg F", "C", -40),
        (300, "K", "°C", 26.85),
        (20, "°C", "K", 293.15),
        (10, "Δ°C", "°F", 18),
    ],
)
def test_unit_is_converted(value, unit, result_unit, expected):
    converted = compute_value("x", {"x": (value, unit)}, result_unit)

    assert converted == pytest.approx(expected, rel=TOLERANCE)


WINDING = {"R1": (10, "ohm"), "R2": (12, "ohm"), "T": (20, "°C"), "k": (234.5, "°C")}
FORMULAS = {
    "temperature difference": ("b-a", {"a": (20, "°C"), "b": (60, "°C")}, "°F", 72),
    "mixed temperature scales": ("b-a", {"a": (68, "°F"), "b": (60, "°C")}, "°C", 40),
    "mean temperature": ("(a+b)/2", {"a": (20, "°C"), "b": (60, "°C")}, "°F", 104),
    "ambient plus rise": ("a+rise", {"a": (40, "°C"), "rise": (80, "K")}, "°F", 248),
    "winding temperature": ("R2/R1*(k+T)-k", WINDING, "°C", 70.9),
    "winding rise": ("(R2/R1-1)*(k+T)", WINDING, "K", 50.9),
    "oil expansion": (
        "V*beta*dT",
        {"V": (100, "gal"), "beta": (0.0007, "1/°C"), "dT": (36, "°F")},
        "gal",
        1.4,
    ),
    "square root": ("sqrt(2*g*h)", {"g": (1, "g"), "h": (500, "mm")}, "m/s", 3.131557),
    "incline length": ("h/sin(a)", {"h": (15, "ft"), "a": (30, "deg")}, "ft", 30),
    "incline angle": ("atan(h/run)", {"h": (12, "in"), "run": (1, "ft")}, "deg", 45),
    "traction ratio": ("e^(mu*a)", {"mu": (0.2, ""), "a": (180, "deg")}, "", 1.874456),
    "percent increase": ("v*(1+p)", {"v": (350, "fpm"), "p": (15, "%")}, "fpm", 402.5),
    "pounds as a force": ("W/A", {"W": (5000, "lb"), "A": (20, "in^2")}, "psi", 250),
    "kilograms as a force": ("W/A", {"W": (1000, "kg"), "A": (100, "cm^2")}, "bar", 9.80665),
    "pounds as a mass": ("m*a", {"m": (1000, "lb"), "a": (3.2174, "ft/s^2")}, "lb", 100),
    "net lift": ("P*A-W", {"P": (300, "psi"), "A": (20, "in²"), "W": (2500, "lbs")}, "lb", 3500),
    "hoisting power": ("W*v", {"W": (3300, "lb"), "v": (100, "fpm")}, "hp", 10),
    "shaft power": ("T*2*pi*n", {"T": (100, "N*m"), "n": (1500, "rpm")}, "kW", 15.70796),
    "angular speed": ("2*pi*n", {"n": (60, "rpm")}, "rad/s", 2 * math.pi),
    "time constant": ("R*C*ln(8)", {"R": (10, "kΩ"), "C": (2200, "uF")}, "s", 45.74771),
    "maximum": ("max(abs(a-b), c)", {"a": (1, "V"), "b": (4, "V"), "c": (9, "mV")}, "V", 3),
    "step count": ("ceil(L/p)", {"L": (4, "ft"), "p": (16, "in")}, "", 3),
    "typeset notation": ("π × d² ÷ 4", {"d": (2, "in")}, "in^2", math.pi),
    "keyword as a symbol": ("lambda*in*1e-3", {"lambda": (2, ""), "in": (3, "m")}, "m", 0.006),
    "zero result": ("a-a", {"a": (3, "V")}, "V", 0),
}  # fmt: skip


@pytest.mark.parametrize(
    ("expression", "inputs", "unit", "expected"), FORMULAS.values(), ids=FORMULAS
)
def test_formula_is_evaluated(expression, inputs, unit, expected):
    assert compute_value(expression, inputs, unit) == pytest.approx(expected, rel=TOLERANCE)


INVALID_FORMULAS = {
    "sum of different dimensions": ("a+b", {"a": (1, "m"), "b": (1, "s")}, "m"),
    "wrong result dimension": ("a", {"a": (1, "V")}, "A"),
    "sine of a length": ("sin(a)", {"a": (1, "m")}, ""),
    "undefined symbol": ("a*b", {"a": (1, "")}, ""),
    "duplicate symbol": ("a", {"a": (1, ""), " a": (2, "")}, ""),
    "unknown unit": ("a", {"a": (1, "furlong")}, "m"),
    "exponent tower in a unit": ("a", {"a": (1, "m**(9**9**9)")}, "m"),
    "exponent tower": ("9**9**9**9", {}, ""),
    "division by zero": ("1/a", {"a": (0, "")}, ""),
    "complex result": ("(-8)**0.5", {}, ""),
    "overflow hidden by a division": ("1/(1e308*10)", {}, ""),
    "overflow in the result unit": ("a", {"a": (1e308, "km")}, "mm"),
    "deep nesting": ("(" * 900 + "1" + ")" * 900, {}, ""),
    "rule of thumb for rpm": ("120*f/p", {"f": (60, "Hz"), "p": (6, "")}, "rpm"),
    "percent multiplied by 100": ("a/b*100", {"a": (1, "V"), "b": (4, "V")}, "%"),
    "ambiguous temperature": ("a+b", {"a": (40, "°C"), "b": (80, "°C")}, "°F"),
    "attribute access": ("pi.magnitude", {}, ""),
    "builtin function": ("eval(1)", {}, ""),
}


@pytest.mark.parametrize("formula", INVALID_FORMULAS.values(), ids=INVALID_FORMULAS)
def test_invalid_formula_has_no_value(formula):
    assert compute_value(*formula) is None


finite_floats = st.floats(allow_nan=False, allow_infinity=False)
spellings = st.sampled_from(sorted(DEFINITIONS))
units = st.one_of(
    st.just(""),
    spellings,
    st.builds("{}{}{}".format, spellings, st.sampled_from(["*", "/", "^2/", "^-4 "]), spellings),
)
arithmetic_expressions = st.recursive(
    st.one_of(st.sampled_from(["a", "b", "pi", "9", "99", "0"]), finite_floats.map(repr)),
    lambda operands: st.one_of(
        st.builds("({}){}({})".format, operands, st.sampled_from([*"+-*/^"]), operands),
        st.builds(
            "{}({})".format,
            st.sampled_from(["sqrt", "abs", "max", "-", *DIMENSIONLESS_FUNCTIONS]),
            operands,
        ),
    ),
)
storable_text = st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=60)
measurements = st.tuples(finite_floats, units)


@settings(max_examples=500)
@given(arithmetic_expressions, measurements, measurements, units)
def test_arithmetic_terminates_with_a_finite_value_or_none(expression, a, b, result_unit):
    value = compute_value(expression, {"a": a, "b": b}, result_unit)

    assert value is None or math.isfinite(value)


@given(storable_text, storable_text, storable_text)
def test_arbitrary_text_gives_a_finite_value_or_none(expression, symbol, unit):
    for formula in [(expression, {symbol: (1, "")}, ""), ("a", {"a": (1, unit)}, unit)]:
        value = compute_value(*formula)

        assert value is None or math.isfinite(value)


@given(
    st.sampled_from(["{}", "1+{}", "sqrt({})", "max(1, {})", "({})**2", "0*{}"]),
    st.sampled_from(
        [
            "exit(1)",
            "print(1)",
            "__import__('sys').exit(1)",
            "a.__class__(1)",
            "(lambda: exit(1))()",
            "max(exit(x) for x in (1,))",
            "max(1, key=exit)",
            "(exit(1) if a else 1)",
        ]
    ),
)
def test_embedded_python_is_never_executed(template, code):
    assert compute_value(template.format(code), {"a": (1, "")}, "") is None


@given(st.floats(1e-3, 1e6), spellings)
def test_conversion_to_the_same_unit_is_the_identity(value, unit):
    assert compute_value("a", {"a": (value, unit)}, unit) == pytest.approx(value)
