"""Exceptions that become a `{code, message}` response. Modules subclass `ApiError`."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    message: str = "The server failed to process the request."

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class InvalidRequestError(ApiError):
    status_code = 422
    code = "validation_error"
    message = "The request is invalid."


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The bearer token is missing, expired or revoked."

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class PaymentRequiredError(ApiError):
    status_code = 402
    code = "payment_required"
    message = "The request requires an active Pro subscription."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded. Retry after {retry_after_seconds} seconds.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "A service that the request depends on is unavailable."
