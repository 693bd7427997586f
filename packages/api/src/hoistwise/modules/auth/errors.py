from hoistwise import limits
from hoistwise.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    message = "The code does not match an unexpired code for this email address."


class ExpiredCodeError(ApiError):
    status_code = 400
    code = "code_expired"
    message = "This email address has no unexpired code. Request a new code."


class LockedCodeError(ApiError):
    status_code = 400
    code = "code_locked"
    message = (
        f"The code is invalid after {limits.SIGN_IN_ATTEMPT_COUNT} failed attempts. "
        "Request a new code."
    )


class EmailRejectedError(ApiError):
    status_code = 400
    code = "email_rejected"
    message = "The SMTP server rejected the recipient address."


class EmailUnavailableError(ApiError):
    status_code = 503
    code = "email_unavailable"
    message = "The SMTP server is unreachable or did not accept the message."
