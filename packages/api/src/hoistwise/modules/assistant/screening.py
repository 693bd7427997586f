"""Decides what of a request may reach the model, and what of its output may reach the user."""

import functools
import re
from collections.abc import Iterator

from hoistwise.modules.assistant.calculation.evaluator import compute_calculation
from hoistwise.modules.assistant.errors import InvalidAnswerError, RefusalError
from hoistwise.modules.assistant.model_answer import ModelAnswer
from hoistwise.modules.assistant.safety.filter import is_unsafe_instruction, is_unsafe_request
from hoistwise.modules.assistant.schemas import (
    MAX_ALTERNATIVE_CAUSE_COUNT,
    MAX_FOLLOW_UP_COUNT,
    Answer,
    TurnRequest,
)

NUMBER = re.compile(r"\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d+(?:[.,]\d+)?|\.\d+")
THOUSANDS_SEPARATOR = re.compile(r",(?=\d{3}(?!\d))")
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+")


def list_unscreened_text(turn: TurnRequest) -> list[str]:
    """Return the question and the text of the new evidence."""
    _, new_evidence = turn.partition_evidence()
    evidence_texts = [text for item in new_evidence for text in (item.note, item.name) if text]
    return [turn.question, *evidence_texts]


def contains_unsafe_request(texts: list[str]) -> bool:
    return any(map(is_unsafe_request, texts))


def find_numbers(text: str) -> set[float]:
    return {
        float(THOUSANDS_SEPARATOR.sub("", number).replace(",", "."))
        for number in NUMBER.findall(text)
    }


def find_given_numbers(turn: TurnRequest) -> set[float]:
    texts = [turn.question, *(prior.question for prior in turn.prior_turns)]
    texts += [item.note or f"{item.name} {item.value}" for item in turn.evidence]
    return find_numbers(" ".join(texts))


def list_text_outside_checks(draft: ModelAnswer) -> Iterator[str | None]:
    yield from (draft.likely_cause, draft.safety_note, *(draft.follow_ups or []))
    for alternative in draft.alternative_causes or []:
        yield from (alternative.cause, alternative.distinguishing_sign)
    if formula := draft.calculation:
        yield from (formula.expression, formula.result_unit)
        for item in formula.inputs:
            yield from (item.symbol, item.label, item.unit)


class AnswerScreen:
    """Screens the successive drafts of one turn's answer."""

    def __init__(self, turn: TurnRequest) -> None:
        self._kind = turn.kind
        self._given_numbers = find_given_numbers(turn) if turn.kind == "calculate" else None
        # Each draft repeats the text of the previous one.
        self._is_unsafe = functools.cache(is_unsafe_instruction)

    def screen_draft(self, draft: ModelAnswer) -> Answer:
        """Return the part of `draft` that may be shown, or raise `RefusalError`."""
        if draft.refused:
            raise RefusalError
        if any(self._is_unsafe(text) for text in list_text_outside_checks(draft) if text):
            raise RefusalError
        checks = [text for text in draft.checks or [] if text]
        safe_checks = [text for text in checks if not self._is_unsafe(text)]
        withheld_check_count = len(checks) - len(safe_checks)
        # A diagnosis is usable without one check; a procedure with a missing step is dangerous.
        if withheld_check_count and self._kind != "diagnose":
            raise RefusalError
        alternatives = [item for item in draft.alternative_causes or [] if item.cause.strip()]
        return Answer(
            refused=False,
            likely_cause=self._remove_computed_numbers(draft.likely_cause or ""),
            safety_note=draft.safety_note or None,
            checks=safe_checks,
            alternative_causes=alternatives[:MAX_ALTERNATIVE_CAUSE_COUNT],
            follow_ups=[text for text in draft.follow_ups or [] if text][:MAX_FOLLOW_UP_COUNT],
            withheld_check_count=withheld_check_count,
        )

    def finalize_answer(self, draft: ModelAnswer) -> Answer:
        answer = self.screen_draft(draft)
        if draft.calculation:
            answer.calculation = compute_calculation(draft.calculation)
            answer.likely_cause = answer.likely_cause or draft.calculation.expression.strip()
        if not answer.likely_cause:
            raise InvalidAnswerError("The model output has no usable likelyCause.")
        return answer

    def _remove_computed_numbers(self, text: str) -> str:
        """In a calculation, drop each sentence with a number that the mechanic did not give.

        Models make arithmetic errors, so the only result shown is the one the server computes.
        """
        if self._given_numbers is None:
            return text
        return " ".join(
            sentence
            for sentence in SENTENCE_BOUNDARY.split(text)
            if find_numbers(sentence) <= self._given_numbers
        )
