"""Decides what of a request may reach the model."""

import hashlib
from collections.abc import Iterator

from pydantic import BaseModel

from hoistwise.modules.assistant.safety.filter import is_unsafe_request
from hoistwise.modules.assistant.schemas import Check, TurnRequest

MAX_CACHED_TEXT_COUNT = 50_000


def list_texts(value: object) -> Iterator[str]:
    """Yield every string in `value`, at any depth."""
    if isinstance(value, str):
        yield value
    elif isinstance(value, Check):
        # The model does not receive a check's ID.
        yield value.text
    elif isinstance(value, BaseModel):
        yield from list_texts([field for _, field in value])
    elif isinstance(value, list):
        for item in value:
            yield from list_texts(item)


def find_unsafe_texts(texts: set[str]) -> set[str]:
    return set(filter(is_unsafe_request, texts))


def should_refuse_turn(turn: TurnRequest, unsafe_texts: set[str]) -> bool:
    """Return whether the question or the newest evidence is in `unsafe_texts`."""
    earlier_evidence, new_evidence = turn.partition_evidence()
    # A client may tag new evidence with the index of the turn that it replies to.
    last_index = turn.get_last_prior_index()
    evidence = new_evidence or [item for item in earlier_evidence if item.turn_index == last_index]
    texts = [turn.question, *(text for item in evidence for text in (item.note, item.name))]
    return not unsafe_texts.isdisjoint(texts)


def remove_unsafe_context(turn: TurnRequest, unsafe_texts: set[str]) -> TurnRequest:
    """Return `turn` without the fields and items that contain one of `unsafe_texts`."""

    def is_safe(value: object) -> bool:
        return unsafe_texts.isdisjoint(list_texts(value))

    turn = turn.model_copy(deep=True)
    if not is_safe(turn.controller_model):
        turn.controller_model = None
    for item in turn.evidence:
        if not is_safe(item.follow_up_question):
            item.follow_up_question = None
    turn.evidence = list(filter(is_safe, turn.evidence))
    turn.equipment_history = list(filter(is_safe, turn.equipment_history or []))
    # A prior turn stays in the list, because its index decides which evidence is new.
    for prior in turn.prior_turns:
        prior.question = prior.question if is_safe(prior.question) else ""
        prior.likely_cause = prior.likely_cause if is_safe(prior.likely_cause) else ""
        prior.calculation = prior.calculation if is_safe(prior.calculation) else None
        prior.checks = list(filter(is_safe, prior.checks))
        prior.follow_ups = list(filter(is_safe, prior.follow_ups or []))
    return turn


def hash_text(text: str) -> bytes:
    return hashlib.sha256(text.encode()).digest()


class SafeTextCache:
    """Hashes of the texts that passed the filter. Each turn repeats its session's earlier text."""

    def __init__(self) -> None:
        self._hashes: set[bytes] = set()

    def find_unscreened_texts(self, turn: TurnRequest) -> set[str]:
        return {text for text in set(list_texts(turn)) if hash_text(text) not in self._hashes}

    def add_texts(self, texts: set[str]) -> None:
        if len(self._hashes) >= MAX_CACHED_TEXT_COUNT:
            self._hashes.clear()
        self._hashes.update(map(hash_text, texts))
