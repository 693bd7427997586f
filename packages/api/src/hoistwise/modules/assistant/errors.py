from typing import ClassVar

from hoistwise import limits
from hoistwise.errors import ApiError
from hoistwise.modules.assistant.schemas import ModelErrorCode


class ModelError(ApiError):
    """A failed model request. The message never quotes the model, which can echo user text."""

    status_code = 503
    code: ClassVar[ModelErrorCode]


class ModelUnavailableError(ModelError):
    code = "model_unavailable"
    message = "The model endpoint is unavailable."


class ModelBusyError(ModelError):
    code = "model_busy"
    message = "The model endpoint is over its rate limit."


class InvalidAnswerError(ModelError):
    code = "model_invalid_answer"
    message = "The model output does not match the answer schema."


class IncompleteAnswerError(ModelError):
    code = "model_incomplete_answer"
    message = "The model output ended before the answer was complete."


class RefusalError(Exception):
    """The model or the safety filter refused the turn."""


class InvalidAudioError(ApiError):
    status_code = 422
    code = "invalid_audio"
    message = "audio is empty or not in a supported format."


class AudioTooLongError(ApiError):
    status_code = 422
    code = "audio_too_long"
    message = f"audio is longer than {limits.AUDIO_SECONDS} seconds."
