class FormulaError(ValueError):
    """The formula is malformed, unsupported or ambiguous."""
