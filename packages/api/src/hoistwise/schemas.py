"""The base class and the field types of every request and response body."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    field_validator,
)
from pydantic.alias_generators import to_camel

# JSON can encode these code points, but a PostgreSQL text column cannot store them.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


def normalize_timestamp(value: datetime) -> datetime:
    """Convert `value` to UTC at millisecond precision, the precision of a JavaScript Date."""
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError("timestamp must be between the years 1970 and 9998")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        for item in value if isinstance(value, list) else (value,):
            if isinstance(item, str) and UNSTORABLE_CHARACTER.search(item):
                raise ValueError("text must not contain NUL or a lone surrogate")
        return value


class ErrorResponse(ApiModel):
    code: str
    message: str
