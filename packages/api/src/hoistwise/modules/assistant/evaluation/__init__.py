"""Scores the configured model on model-labelled cases, through the production prompt."""
