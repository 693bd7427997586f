"""Decodes the Server-Sent Events of a streamed chat completion."""

from collections.abc import Iterator

from pydantic import TypeAdapter, ValidationError
from typing_extensions import TypedDict

from hoistwise.modules.assistant.errors import (
    IncompleteAnswerError,
    InvalidAnswerError,
    ModelUnavailableError,
    RefusalError,
)

MAX_EVENT_BYTES = 1_000_000


class Delta(TypedDict, total=False):
    content: str | None
    refusal: str | None


class Choice(TypedDict, total=False):
    delta: Delta | None
    finish_reason: str | None


class CompletionEvent(TypedDict, total=False):
    choices: list[Choice] | None
    error: object


EVENT_ADAPTER = TypeAdapter(CompletionEvent)


class CompletionDecoder:
    def __init__(self) -> None:
        self.is_done = False
        self._finish_reason: str | None = None
        self._partial_line = b""

    def decode_chunk(self, chunk: bytes) -> Iterator[str]:
        """Yield the content of each event that `chunk` completes."""
        # Splitting decoded text would also break lines at U+2028 inside a JSON string.
        *lines, self._partial_line = (self._partial_line + chunk).split(b"\n")
        if len(self._partial_line) > MAX_EVENT_BYTES:
            raise InvalidAnswerError(f"A model event exceeds {MAX_EVENT_BYTES} bytes.")
        for line in lines:
            data = line[len(b"data:") :].strip() if line.startswith(b"data:") else b""
            if data == b"[DONE]":
                self.is_done = True
            elif data and (content := self._decode_event(data)):
                yield content

    def require_stop(self) -> None:
        """Raise unless the model finished; some servers send [DONE] after a failure too."""
        if self._finish_reason is None:
            raise IncompleteAnswerError("The model stream ended without finish_reason.")
        if self._finish_reason == "length":
            raise IncompleteAnswerError("The model reached MODEL_MAX_COMPLETION_TOKENS.")
        if self._finish_reason != "stop":
            raise IncompleteAnswerError("The model endpoint stopped the output early.")

    def _decode_event(self, data: bytes) -> str | None:
        try:
            event = EVENT_ADAPTER.validate_json(data)
        except ValidationError as error:
            raise InvalidAnswerError("A model event is not a completion chunk.") from error
        if event.get("error"):
            raise ModelUnavailableError("The model endpoint reported an error in the stream.")
        choices = event.get("choices")
        if not choices:
            return None
        self._finish_reason = choices[0].get("finish_reason") or self._finish_reason
        delta = choices[0].get("delta") or {}
        if delta.get("refusal"):
            raise RefusalError
        return delta.get("content")
