"""JSON logs on standard output that contain no user text."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

INFO_LOGGER_NAMES = ("hoistwise", "uvicorn.error", "celery.beat", "celery.apps", "celery.app.trace")


def describe_exception(error: BaseException) -> dict[str, object]:
    """Describe `error` by type and stack. Its message can quote a row, a body or a prompt."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    return description


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [describe_exception(error) for error in chain]


def redact_library_message(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Remove the values from a library's warning or error, which can quote its input."""
    record: logging.LogRecord = event["_record"]
    if record.exc_info:
        event["event"] = "unhandled_exception"
    elif record.levelno >= logging.WARNING:
        event["event"] = record.msg if isinstance(record.msg, str) else type(record.msg).__name__
    return event


def filter_websocket_access(record: logging.LogRecord) -> bool:
    """Drop uvicorn's WebSocket access line, which has the client address and the query string."""
    return '"WebSocket ' not in str(record.msg)


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception_chain),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[redact_library_message, *shared_processors],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in INFO_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.INFO)

    # uvicorn's own handlers print exception messages and full URLs.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(filter_websocket_access)
