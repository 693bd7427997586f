"""Keeps the model's own arithmetic, which is often wrong, from being shown as a result."""

import re

from hoistwise import limits
from hoistwise.modules.assistant.schemas import TurnRequest

NUMBER = re.compile(r"\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d+(?:[.,]\d+)?|\.\d+")
THOUSANDS_SEPARATOR = re.compile(r",(?=\d{3}(?!\d))")
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+")
UNVERIFIED_NOTICE = " (Figures not verified. Check them before use.)"


def find_numbers(text: str) -> set[float]:
    return {
        float(THOUSANDS_SEPARATOR.sub("", number).replace(",", "."))
        for number in NUMBER.findall(text)
    }


def find_given_numbers(turn: TurnRequest) -> set[float]:
    texts = [turn.question, *(prior.question for prior in turn.prior_turns)]
    texts += [item.note or f"{item.name} {item.value}" for item in turn.evidence]
    return find_numbers(" ".join(texts))


def remove_computed_numbers(text: str, given_numbers: set[float]) -> str:
    """Drop each sentence of `text` that has a number outside `given_numbers`."""
    sentences = SENTENCE_BOUNDARY.split(text)
    return " ".join(sentence for sentence in sentences if find_numbers(sentence) <= given_numbers)


def mark_computed_numbers(text: str, given_numbers: set[float]) -> str:
    """Append `UNVERIFIED_NOTICE` if `text` has a number outside `given_numbers`."""
    if find_numbers(text) <= given_numbers:
        return text
    return text[: limits.ANSWER_LINE_LENGTH - len(UNVERIFIED_NOTICE)] + UNVERIFIED_NOTICE
