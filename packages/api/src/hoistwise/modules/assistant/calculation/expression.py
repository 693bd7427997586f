"""Evaluates an arithmetic expression over quantities by walking an allowlist of AST nodes."""

import ast
import math
import operator
import re
import unicodedata
from collections.abc import Callable, Mapping

from hoistwise.modules.assistant.calculation.errors import FormulaError
from hoistwise.modules.assistant.calculation.units import REGISTRY, Quantity

MAX_EXPRESSION_LENGTH = 300
MAX_EXPONENT = 100
# Removes floating-point error that would push ceil(3.0000000000000004) to 4.
ROUNDING_DIGITS = 9

NOTATION = str.maketrans(
    {"^": "**", "²": "**2", "³": "**3", "×": "*", "·": "*", "÷": "/", "−": "-"}
)
ALLOWED_CHARACTERS = re.compile(r"[\w .,()+*/-]+")
ASSIGNMENT_TARGET = re.compile(r"^\w+ ?= ?")
IDENTIFIER_START = re.compile(r"(?<![\w.])(?=[^\W\d])")
# Prepended to every identifier, so that a symbol such as `lambda` or `in` is not a keyword.
IDENTIFIER_PREFIX = "_"


def convert_to_number(quantity: Quantity) -> float:
    return float(quantity.m_as(REGISTRY.dimensionless))


def raise_to_power(base: Quantity, exponent: Quantity) -> Quantity:
    power = convert_to_number(exponent)
    if abs(power) > MAX_EXPONENT:
        raise FormulaError(f"exponent exceeds {MAX_EXPONENT}")
    # Unlike **, math.pow raises instead of returning a complex number.
    return REGISTRY.Quantity(math.pow(base.magnitude, power), base.units**power)


OPERATORS: dict[type[ast.AST], Callable[..., Quantity]] = {
    ast.Add: operator.add,
    ast.Sub: operator.sub,
    ast.Mult: operator.mul,
    ast.Div: operator.truediv,
    ast.Pow: raise_to_power,
    ast.UAdd: operator.pos,
    ast.USub: operator.neg,
}
DIMENSIONLESS_FUNCTIONS: dict[str, Callable[[float], float]] = {
    "sin": math.sin,
    "cos": math.cos,
    "tan": math.tan,
    "asin": math.asin,
    "acos": math.acos,
    "atan": math.atan,
    "exp": math.exp,
    "ln": math.log,
    "log": math.log,
    "log10": math.log10,
    "ceil": lambda number: math.ceil(round(number, ROUNDING_DIGITS)),
    "floor": lambda number: math.floor(round(number, ROUNDING_DIGITS)),
    "round": lambda number: math.floor(round(number, ROUNDING_DIGITS) + 0.5),
}
CONSTANTS = {
    "pi": REGISTRY.Quantity(math.pi),
    "π": REGISTRY.Quantity(math.pi),
    "e": REGISTRY.Quantity(math.e),
    # Not among ALLOWED_CHARACTERS; only `mark_degree_literals` inserts it.
    "°": REGISTRY.Quantity(math.radians(1)),
}


def normalize_symbol(symbol: str) -> str:
    """Apply the normalization that Python's parser applies to identifiers."""
    return unicodedata.normalize("NFKC", symbol.strip())


def parse_expression(text: str) -> ast.expr:
    source = ASSIGNMENT_TARGET.sub("", " ".join(text.translate(NOTATION).split()))
    if len(source) > MAX_EXPRESSION_LENGTH or not ALLOWED_CHARACTERS.fullmatch(source):
        raise FormulaError("expression is too long or contains an unsupported character")
    try:
        return ast.parse(IDENTIFIER_START.sub(IDENTIFIER_PREFIX, source), mode="eval").body
    except SyntaxError as error:
        raise FormulaError("expression has a syntax error") from error


def find_names(tree: ast.AST) -> set[str]:
    """Return the symbols, constants and function names in `tree`."""
    nodes = (node for node in ast.walk(tree) if isinstance(node, ast.Name))
    return {node.id.removeprefix(IDENTIFIER_PREFIX) for node in nodes}


def find_literals(tree: ast.AST) -> set[float]:
    """Return the numbers in `tree`, except those in exponents."""
    match tree:
        case ast.Constant(value=int() | float() as number):
            return {float(number)}
        case ast.BinOp(left=base, op=ast.Pow()):
            return find_literals(base)
    return {number for child in ast.iter_child_nodes(tree) for number in find_literals(child)}


def call_function(name: str, arguments: list[Quantity]) -> Quantity:
    match name, arguments:
        case "sqrt", [argument]:
            return raise_to_power(argument, REGISTRY.Quantity(0.5))
        case "abs", [argument]:
            return abs(argument)
        case "min", [_, *_]:
            return min(arguments)
        case "max", [_, *_]:
            return max(arguments)
        case _, [argument] if name in DIMENSIONLESS_FUNCTIONS:
            number = DIMENSIONLESS_FUNCTIONS[name](convert_to_number(argument))
            return REGISTRY.Quantity(float(number))
    raise FormulaError("function is unknown or has the wrong number of arguments")


def evaluate_node(node: ast.expr, variables: Mapping[str, Quantity]) -> Quantity:
    result: Quantity | None
    match node:
        case ast.Constant(value=int() | float() as number):
            result = REGISTRY.Quantity(float(number))
        case ast.Name(id=identifier):
            symbol = identifier.removeprefix(IDENTIFIER_PREFIX)
            result = variables.get(symbol, CONSTANTS.get(symbol))
        case ast.UnaryOp(op=unary, operand=operand) if type(unary) in OPERATORS:
            result = OPERATORS[type(unary)](evaluate_node(operand, variables))
        case ast.BinOp(left=left, op=binary, right=right) if type(binary) in OPERATORS:
            operands = evaluate_node(left, variables), evaluate_node(right, variables)
            result = OPERATORS[type(binary)](*operands)
        case ast.Call(func=ast.Name(id=identifier), args=argument_nodes, keywords=[]):
            arguments = [evaluate_node(argument, variables) for argument in argument_nodes]
            result = call_function(identifier.removeprefix(IDENTIFIER_PREFIX), arguments)
        case _:
            result = None
    if result is None:
        raise FormulaError("expression contains an undefined symbol or unsupported syntax")
    if not math.isfinite(result.magnitude):
        raise FormulaError("an intermediate value is not finite")
    return result
