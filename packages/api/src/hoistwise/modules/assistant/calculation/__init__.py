"""Evaluates a model's formula with units."""
