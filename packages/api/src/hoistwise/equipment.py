"""Enumerations that the assistant and the logbook share."""

from typing import Literal

EquipmentType = Literal["elevator", "freight", "escalator", "moving_walk", "lula", "dumbwaiter"]
RequestKind = Literal["diagnose", "howto", "calculate"]
DriveType = Literal["traction", "hydraulic", "winding_drum"]
MeasurementUnit = Literal[
    "V", "A", "Ω", "m/s", "ft/min", "mm", "in", "kg", "lb", "Hz", "°C",
    "psi", "bar", "rpm", "°F", "kΩ", "MΩ", "mA", "s", "%",
]  # fmt: skip
