"""Decides what of the model's output may reach the user."""

import functools
import re
from collections.abc import Iterator

from hoistwise.modules.assistant.calculation.evaluator import compute_calculation
from hoistwise.modules.assistant.computed_numbers import (
    find_given_numbers,
    mark_computed_numbers,
    remove_computed_numbers,
)
from hoistwise.modules.assistant.errors import InvalidAnswerError, RefusalError
from hoistwise.modules.assistant.model_answer import ModelAnswer
from hoistwise.modules.assistant.safety.filter import is_unsafe_instruction
from hoistwise.modules.assistant.schemas import (
    MAX_ALTERNATIVE_CAUSE_COUNT,
    MAX_FOLLOW_UP_COUNT,
    Answer,
    TurnRequest,
)

# A check that continues the one before it, such as "If the car now runs, ride each floor."
DEPENDENT_CHECK = re.compile(
    r"^(?:if|then|now|otherwise|afterwards?|after that|(?:with|leave|keep) (?:it|that|this|them))\b"
    r"|\b(?:the|that|this|your) jumpers?\b",
    re.IGNORECASE,
)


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
        safe_checks = self._select_safe_checks(checks)
        withheld_check_count = len(checks) - len(safe_checks)
        # A diagnosis is usable without one check; a procedure with a missing step is dangerous.
        if withheld_check_count and self._kind != "diagnose":
            raise RefusalError
        likely_cause = draft.likely_cause or ""
        if self._given_numbers is not None:
            likely_cause = remove_computed_numbers(likely_cause, self._given_numbers)
        alternatives = [item for item in draft.alternative_causes or [] if item.cause.strip()]
        return Answer(
            refused=False,
            likely_cause=likely_cause,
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
        elif self._given_numbers is not None:
            # Without a formula there is no computed value, so the model's text is the whole answer.
            answer.likely_cause = mark_computed_numbers(
                draft.likely_cause or "", self._given_numbers
            )
        if not answer.likely_cause:
            raise InvalidAnswerError("The model output has no usable likelyCause.")
        return answer

    def _select_safe_checks(self, checks: list[str]) -> list[str]:
        """Leave out each unsafe check, and the checks directly after it that depend on it."""
        safe_checks = []
        is_withheld = False
        for text in checks:
            is_dependent = is_withheld and DEPENDENT_CHECK.search(text) is not None
            is_withheld = is_dependent or self._is_unsafe(text)
            if not is_withheld:
                safe_checks.append(text)
        return safe_checks
