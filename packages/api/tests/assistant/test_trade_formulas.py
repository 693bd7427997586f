"""Formulas as a model writes them. Expected values are plain arithmetic in explicit units."""

from math import asin, cos, degrees, exp, log, pi, radians, sin, sqrt

import pytest

from hoistwise.modules.assistant.calculation.evaluator import compute_calculation
from hoistwise.modules.assistant.schemas import Formula

TOLERANCE = 1e-3
G = 9.80665


def compute_value(expression, inputs, result_unit):
    """`inputs` has entries of the form `symbol value unit|label`, separated by semicolons."""
    items = []
    for entry in inputs.split("; "):
        measurement, _, label = entry.partition("|")
        symbol, value, *unit = measurement.split()
        items.append(
            {"symbol": symbol, "label": label or symbol, "value": value, "unit": " ".join(unit)}
        )
    formula = Formula(expression=expression, inputs=items, result_unit=result_unit)
    return compute_calculation(formula).value


NOTATION = [
    ("pi*D*n/k", "D 400 mm; n 95 r/min; k 2 :1", "m/s", pi * 0.4 * 95 / 120),
    ("v = pi*D*n", "D 400 mm; n 95 RPM", "m/s", pi * 0.4 * 95 / 60),
    ("2*L*r*I", "L 300 ft; r 6.385 ohm/1000 ft; I 2 A", "V", 7.662),
    ("2*L*r*I", "L 300 ft; r 6.385 ohm/1000ft; I 2 A", "V", 7.662),
    ("2*K*I*L/A", "K 12.9 ohm*cmil/ft; I 20 A; L 200 ft; A 250 kcmil", "V", 0.4128),
    ("v/p*k", "v 0.5 m/s; p 400 mm; k 2 persons", "persons/h", 9000),
    ("L*n", "L 100 ft; n 6 ropes", "ft", 600),
    ("P*t", "P 10 kW; t 2 h", "MJ", 72),
    ("m*L", "m 350 g/m; L 60 m", "kg", 21),
    ("0.5*C*V**2", "C 0.0022 F; V 680 V", "J", 0.0011 * 680**2),
    ("round(L/p)", "L 6 ft; p 16 in", "steps", 5),
    ("V/R", "V 500 V; R 2 MOhm", "mA", 0.25),
    ("V/I", "V 500 V; I 5 uA", "MOhms", 100),
    ("V/I", "V 0.005 V; I 5 A", "mOhm", 1),
    ("P", "P 2 MW", "mW", 2e9),
    ("p", "p 2 Mpa", "BAR", 20),
    ("T", "T 122 degrees F", "°c", 50),
]
ROTATION = [
    ("x", "x 2.5 rev", "deg", 900),
    ("n*t", "n 1450 rpm; t 0.2 s", "deg", 1740),
    ("n", "n 60 rpm", "rad/s", 2 * pi),
    ("pi*D*a/360", "D 600 mm; a 165 deg", "mm", pi * 600 * 165 / 360),
    ("T*w", "T 200 N*m; w 150 rad/s", "kW", 30),
    ("w/(2*pi)", "w 150 rad/s", "rpm", 150 * 30 / pi),
]
TEMPERATURES = [
    ("p*T2/T1", "p 100 bar; T2 50 °C; T1 20 °C", "bar", 100 * 323.15 / 293.15),
    ("p*T2/T1", "p 100 bar; T2 50 °C; T1 293.15 K", "bar", 100 * 323.15 / 293.15),
    ("Ta+dT", "Ta 90 °F; dT 40 °C", "°F", 162),
    ("R*(k+T2)/(k+T1)", "R 120 ohm; T2 167 °F; T1 68 °F; k 234.5 °C", "ohm", 120 * 309.5 / 254.5),
    ("R2/R1*(k+T)-k", "R2 145.933 ohm; R1 120 ohm; T 68 °F; k 234.5 °C", "°F", 167),
    ("a-b", "a 225 °C; b 25 °C", "°F", 360),
]
TRADE_FORMULAS = [
    # Traction machines
    ("pi*D*n/(i*k)", "D 30 in; n 1170 rpm; i 12; k 1", "fpm", pi * 2.5 * 1170 / 12),
    ("3.1416*D*n", "D 26 in; n 51 rpm", "ft/min", pi * 26 / 12 * 51),
    ("v*k*i/(pi*D)", "v 1 m/s; k 2; i 24.5; D 560 mm", "rpm", 49 * 60 / (pi * 0.56)),
    ("v*k/(pi*D)*p/2", "v 1.6 m/s; k 2; D 320 mm; p 20 poles", "Hz", 32 / (pi * 0.32)),
    ("n*D1/D2", "n 1750 rpm; D1 4 in; D2 250 mm", "rpm", 1750 * 101.6 / 250),
    ("T*n1/n2*eta", "T 90 lbf*ft; n1 1150 rpm; n2 46 rpm; eta 70 %", "lbf*ft", 1575),
    ("Q*(1-b)*D/2/k", "Q 1000 kg; b 45 %; D 400 mm; k 2", "N*m", 55 * G),
    ("(1.25*Q-0.4*Q)*D/2", "Q 3500 lb; D 30 in", "ft-lb", 0.85 * 3500 * 1.25),
    ("P/(2*pi*n)", "P 15 kW; n 1460 rpm", "N*m", 15000 * 30 / (pi * 1460)),
    ("0.5*J*(2*pi*n)**2", "J 1.2 kg*m^2; n 1500 rpm", "kJ", 0.0006 * (50 * pi) ** 2),
    ("180-asin(x/L)", "x 300 mm; L 1.2 m", "deg", 180 - degrees(asin(0.25))),
    ("exp(f*a*pi/180)", "f 0.21; a 160 deg", "", exp(0.21 * radians(160))),
    ("D/2*a", "D 640 mm; a 150 deg", "m", 0.32 * radians(150)),
    ("40*d", "d 13 mm", "mm", 520),
    ("N*w*L", "N 6 ropes; w 40 lb/100 ft; L 180 ft", "kg", 432 * 0.45359),
    ("N*B*k/W", "N 5; B 14500 lbf; k 2; W 4200 kg", "", 145000 / (4200 * 2.20462)),
    ("W*L/(E*A*N)", "W 1000 kg; L 60 m; E 80 GPa; A 70 mm^2; N 5", "mm", 60000 * G / 28000),
    ("1/(2*L)*sqrt(T/w)", "L 30 m; T 4 kN; w 0.6 kg/m", "Hz", sqrt(4000 / 0.6) / 60),
    ("x*pi*D/k", "x 3.5 turns; D 20 in; k 2", "ft", 3.5 * pi * 10 / 12),
    ("360/N", "N 1024 ppr", "deg", 360 / 1024),
    ("N*n", "N 2048 pulses/rev; n 150 rpm", "kHz", 5.12),
    ("N*a", "N 4096 counts/rev; a 45 deg", "counts", 512),
    # Safeties, buffers, rails and doors
    ("(1.15*v)**2/(2*g)", "v 350 fpm; g 32.2 ft/s^2", "in", (402.5 / 60) ** 2 / 64.4 * 12),
    ("1.15*v", "v 500 fpm", "m/s", 2.921),
    ("v**2/(2*s)", "v 575 fpm; s 30 in", "g", (575 / 60) ** 2 / 5 / 32.174),
    ("4*(P+Q)*g", "P 1100 kg; Q 630 kg; g 9.81 m/s^2", "kN", 4 * 1.73 * 9.81),
    ("F*L**3/(48*E*I)", "F 2 kN; L 2.5 m; E 210 GPa; I 60 cm^4", "mm", 31250e3 / (48 * 126e3)),
    ("0.5*m*(w/t)**2", "m 180 lb; w 42 in; t 3.5 s", "J", 0.5 * 81.6466 * 0.3048**2),
    ("H/v+v/a+a/j", "H 30 m; v 350 fpm; a 1 m/s^2; j 2 m/s^3", "s", 30 / 1.778 + 2.278),
    ("W/k", "W 6000 lb; k 800 N/mm", "in", 6000 * 4.44822 / 800 / 25.4),
    # Hydraulics
    ("2*W/(0.7854*d**2)", "W 2100 kg; d 110 mm", "bar", 4200 * G / (pi * 0.055**2) / 1e5),
    ("Q/(pi*d**2/4)", "Q 120 gpm; d 2.067 in", "ft/s", 120 * 231 / (pi * 1.0335**2) / 720),
    ("p*Q/0.82", "p 35 bar; Q 250 L/min", "kW", 35 * 250 / 600 / 0.82),
    ("q*n*eta", "q 72 cc/rev; n 2900 rpm; eta 92 %", "L/min", 0.072 * 2900 * 0.92),
    ("rho*g*h", "rho 0.87 g/cm^3; g 9.81 m/s^2; h 12 m", "kPa", 0.87 * 9.81 * 12),
    ("V*b*(T1-T2)/A", "V 90 gal; b 0.0007 1/K; T1 120 °F; T2 20 °C; A 20 in^2", "in", 21.021),
    ("m*c*x/t", "m 300 kg; c 1.9 kJ/(kg*K); x 15 °C; t 1 h", "kW", 300 * 1.9 * 15 / 3600),
    ("p*d/(2*s)", "p 500 psi; d 60 mm; s 0.154 in", "MPa", 3.44738 * 60 / (2 * 3.9116)),
    ("T*p2/p1", "T 20 °C; p2 110 bar; p1 100 bar", "°C", 293.15 * 1.1 - 273.15),
    # Electrical
    ("P/(1.732*V*0.86*0.92)", "P 25 hp; V 460 V", "A", 25 * 745.7 / (1.732 * 460 * 0.7912)),
    ("1.414*V", "V 480 VAC", "VDC", 678.72),
    ("S/(sqrt(3)*V*z)", "S 75 kVA; V 480 V; z 4.5 %", "kA", 75 / (sqrt(3) * 480 * 0.045)),
    ("P*tan(acos(pf))", "P 20 kW; pf 0.8", "kvar", 15),
    ("1/(2*pi*f*C)", "f 60 Hz; C 40 uF", "ohm", 1e6 / (2 * pi * 2400)),
    ("R*C*ln(V/U)", "R 22 kΩ; C 3300 uF; V 650 V; U 50 V", "min", 72.6 * log(13) / 60),
    ("f*t", "f 60 Hz; t 2 ms", "deg", 43.2),
    ("rho*2*L/A*I", "rho 0.0175 ohm*mm^2/m; L 80 m; A 0.75 mm²; I 500 mA", "V", 1.4 / 0.75),
    ("C*0.8/I", "C 7 Ah; I 350 mA", "h", 16),
    ("P*u*d", "P 800 W; u 18 h/day; d 30 days", "kWh", 432),
    ("R*0.5**((a-b)/h)", "R 200 MΩ; a 40 °C; b 68 °F; h 10 K", "Mohm", 50),
    ("a+b+c", "a 104 °F; b 80 °C|Temperature rise; c 10 K", "°C", 130),
    ("x", "x 80 °C|Class B rise", "°F", 144),
    ("T+k", "T 40 °C; k 273.15 K", "K", 313.15),
    ("Ta+P*Z", "Ta 95 °F; P 120 W; Z 0.25 °C/W", "°C", 65),
    # Escalators
    ("N*p*n", "N 16 teeth; p 135 mm; n 13.9 rpm", "m/s", 16 * 0.135 * 13.9 / 60),
    ("N*p*n*sin(a)", "N 16; p 135 mm; n 14 rpm; a 30 deg", "m/s", 8 * 0.135 * 14 / 60),
    ("H/tan(a)+2*L", "H 4.5 m; a 30 °; L 8 ft", "m", 4.5 * sqrt(3) + 4.8768),
    ("N*m*v*sin(a)/eta", "N 24; m 75 kg; v 0.5 m/s; a 35 deg; eta 0.85", "kW",
     0.9 * G * sin(radians(35)) / 0.85),
    ("W*(sin(a)+mu*cos(a))", "W 5000 lb; a 30 deg; mu 0.03", "lbf", 2500 + 150 * cos(pi / 6)),
    ("(L-N*p)/(N*p)", "L 1343 mm; N 10; p 5.25 in", "%", 9.5 / 13.335),
]  # fmt: skip


@pytest.mark.parametrize(
    ("expression", "inputs", "unit", "expected"),
    [*NOTATION, *ROTATION, *TEMPERATURES, *TRADE_FORMULAS],
)
def test_formula_matches_independent_arithmetic(expression, inputs, unit, expected):
    assert compute_value(expression, inputs, unit) == pytest.approx(expected, rel=TOLERANCE)


@pytest.mark.parametrize(
    "formula",
    [
        *((f"m*{gravity}", "m 1000 kg", "N") for gravity in (9.8, 9.81, 10)),
        *((f"W/{gravity}*a", "W 1000 lb; a 3 ft/s^2", "lbf") for gravity in (32, 32.17, 32.2)),
        ("m*32.2", "m 100 lb", "lbf"),
        ("m*g", "m 1000 kg; g 9.81", "N"),
        ("m*9.81/A", "m 2000 kg; A 7854 mm^2", "bar"),
        ("m*9.81*v/eta", "m 500 kg; v 1.6 m/s; eta 0.8", "kW"),
    ],
)
def test_gravity_without_a_unit_has_no_value(formula):
    assert compute_value(*formula) is None


@pytest.mark.parametrize(
    "formula",
    [
        ("pi*D*n/12", "D 24 in; n 50 rpm", "ft/min"),
        ("pi*D*n/k", "D 24 in; n 50 rpm; k 12|Conversion factor", "ft/min"),
        ("0.262*D*n", "D 24 in; n 50 rpm", "ft/min"),
        ("pi*D*n/1000", "D 400 mm; n 95 rpm", "m/min"),
        ("sqrt(3)*V*I/1000", "V 480 V; I 34 A", "kVA"),
        ("v/p*3600", "v 0.5 m/s; p 400 mm", "1/h"),
        ("v*196.85", "v 2.5 m/s", "ft/min"),
        ("v*3.6", "v 2.5 m/s", "km/h"),
        ("m*2.2046", "m 1000 kg", "lb"),
        ("m*2.2", "m 1000 kg", "lb"),
        ("P*0.75", "P 30 hp", "kW"),
        ("L*3.281", "L 10 m", "ft"),
        ("W/(A*144)", "W 5000 lb; A 0.2 ft^2", "psi"),
        ("0.0408*d**2*v", "d 5 in; v 125 fpm", "gpm"),
        ("W*v**2/64", "W 200 lb; v 1 ft/s", "ft*lbf"),
        ("p+5", "p 40 %", "%"),
        ("round(a/b)", "a 3 V; b 24 V", "%"),
    ],
)
def test_number_that_may_imply_a_unit_has_no_value(formula):
    assert compute_value(*formula) is None


@pytest.mark.parametrize(
    "formula",
    [
        ("T*n", "T 200 N*m; n 1450 rpm", "kW"),
        ("T*n", "T 200 N*m; n 1450 min⁻¹", "kW"),
        ("P/n", "P 20 hp; n 1750 rpm", "lb-ft"),
        ("P/T", "P 20 hp; T 60 lbf*ft", "rpm"),
        ("J*n/t", "J 2 kg*m^2; n 1450 rpm; t 2 s", "N*m"),
        ("n*x", "n 95 rpm; x 200 mm|Sheave radius", "m/s"),
        ("pi*D*w", "D 400 mm; w 10 rad/s", "m/s"),
        ("H/sin(30)", "H 20 ft", "ft"),
        ("H/sin(a)", "H 20 ft; a 45", "ft"),
        ("exp(mu*a)", "mu 0.2; a 180|Wrap angle", ""),
        ("1/N", "N 1024", "deg"),
        ("a/N", "a 360 deg; N 1024 ppr", "deg"),
    ],
)
def test_ambiguous_rotation_has_no_value(formula):
    assert compute_value(*formula) is None


@pytest.mark.parametrize(
    "formula",
    [
        ("(T-k)*5/9", "T 122 °F; k 32 °F", "°C"),
        ("(T-k)/1.8", "T 122 °F; k 32 °F", "°C"),
        ("T*1.8+k", "T 50 °C; k 32 °F", "°F"),
        ("a+b", "a 90 °F; b 40 °C", "°F"),
        ("p/(R*T)", "p 1 bar; R 287 J/(kg*K); T 20 °C", "kg/m^3"),
        ("a/b", "a 60 °C; b 80 °C", "%"),
    ],
)
def test_ambiguous_temperature_has_no_value(formula):
    assert compute_value(*formula) is None


@pytest.mark.parametrize("unit", ["MA", "MV", "MF", "MH", "Ms", "Mg", "mPa", "mJ"])
def test_milli_and_mega_prefixes_are_not_interchanged(unit):
    assert compute_value("x", f"x 1 {unit}", unit) is None
