"""Canned formulas whose inputs are read from the question."""

import re
from dataclasses import dataclass

from hoistwise_dev.fake_model.canned_answer import (
    CannedAnswer,
    CannedCalculation,
    CannedInput,
    Job,
)

METRIC_UNITS = {"mm", "m/s", "kg"}
LENGTH = {"mm": "mm", r'in\b|inch|"': "in"}
SPEED = {"m/s": "m/s", "fpm|ft/min": "ft/min"}
MASS = {"kg": "kg", "lb|pound": "lb"}


@dataclass(frozen=True)
class Variable:
    symbol: str
    label: str
    # Maps a regular expression for the text after the number to the unit that it denotes.
    units_by_pattern: dict[str, str]
    default_value: float | None = None


@dataclass(frozen=True)
class Formula:
    summary: str
    expression: str
    variables: list[Variable]
    us_unit: str
    metric_unit: str
    checks: list[str]


DIAMETER = Variable("D", "Sheave diameter", LENGTH)
ROPING = Variable("roping", "Roping ratio", {":1": ""}, default_value=1)
SHEAVE_CHECKS = [
    "Use the pitch diameter, not the outside of the sheave.",
    "Compare with the rated speed on the data plate.",
]
FORMULAS = [
    Formula(
        "Car speed from the sheave diameter, sheave speed and roping.",
        "pi*D*n/roping",
        [DIAMETER, Variable("n", "Sheave speed", {"rpm": "rpm"}), ROPING],
        "ft/min",
        "m/s",
        SHEAVE_CHECKS,
    ),
    Formula(
        "Sheave speed needed for the car speed and roping.",
        "v*roping/(pi*D)",
        [Variable("v", "Car speed", SPEED), ROPING, DIAMETER],
        "rpm",
        "rpm",
        SHEAVE_CHECKS,
    ),
    Formula(
        "Coil current from the applied voltage and the coil resistance.",
        "V/R",
        [Variable("V", "Voltage", {"v": "V"}), Variable("R", "Resistance", {"ohm|Ω": "ohm"})],
        "A",
        "A",
        ["Measure the resistance with the coil cold and disconnected."],
    ),
    Formula(
        "Synchronous speed from the line frequency and the pole count.",
        "2*f/poles",
        [Variable("f", "Frequency", {"hz": "Hz"}), Variable("poles", "Poles", {"pole": ""})],
        "rpm",
        "rpm",
        ["Compare with the nameplate speed, which is lower by the slip."],
    ),
    Formula(
        "Static pressure from the load on the plunger.",
        "load/(pi*d**2/4)",
        [
            Variable("load", "Car, plunger and load", {"kg": "kgf", "lb|pound": "lbf"}),
            Variable("d", "Plunger diameter", LENGTH),
        ],
        "psi",
        "bar",
        ["Compare with a gauge at the valve; running pressure is higher."],
    ),
    Formula(
        "The requested share of the rated load.",
        "capacity*share",
        [Variable("capacity", "Rated load", MASS), Variable("share", "Share", {"%": "%"})],
        "lb",
        "kg",
        ["Read the rated load from the crosshead data plate."],
    ),
]


def find_input(variable: Variable, text: str) -> CannedInput | None:
    value, unit = variable.default_value, ""
    for pattern, candidate_unit in variable.units_by_pattern.items():
        if match := re.search(rf"(\d{{0,9}}\.?\d{{1,9}})[ -]?(?:{pattern})", text, re.IGNORECASE):
            value, unit = float(match[1]), candidate_unit
            break
    if value is None:
        return None
    return CannedInput(symbol=variable.symbol, label=variable.label, value=value, unit=unit)


def compose_calculation(job: Job) -> CannedAnswer:
    # Readings come first, so that they replace the values in the question.
    text = " ".join([*(item.reading or "" for item in job.new_evidence), job.question])
    for formula in FORMULAS:
        inputs = [found for variable in formula.variables if (found := find_input(variable, text))]
        if len(inputs) == len(formula.variables):
            is_metric = any(item.unit in METRIC_UNITS for item in inputs)
            calculation = CannedCalculation(
                expression=formula.expression,
                inputs=inputs,
                result_unit=formula.metric_unit if is_metric else formula.us_unit,
            )
            return CannedAnswer(
                likely_cause=formula.summary, calculation=calculation, checks=formula.checks
            )
    return CannedAnswer(
        likely_cause="Some values are missing, so this cannot be worked out yet.",
        checks=["Read the values from the data plates and add them with their units."],
        follow_ups=["Sheave diameter?", "Sheave rpm?", "Roping ratio?"],
    )
