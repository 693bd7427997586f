class FormulaError(ValueError):
    """The formula is malformed, unsupported or ambiguous."""


class DimensionError(FormulaError):
    """The dimensions of the terms, or of the expression and the result unit, differ."""
