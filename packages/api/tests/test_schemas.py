import pytest
from pydantic import ValidationError

from hoistwise.schemas import ApiModel, Timestamp


class Sample(ApiModel):
    text: str | None = None
    lines: list[str] | None = None
    value: float | None = None
    created_at: Timestamp | None = None


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "a\x00b"},
        {"text": "a\ud83db"},
        {"lines": ["valid", "\x00"]},
        {"lines": ["\udfff"]},
        {"value": float("inf")},
        {"value": float("nan")},
        {"createdAt": "2027-01-10T07:00:00"},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
        {"createdAt": "9999-12-31T23:59:59-12:00"},
    ],
    ids=ascii,
)
def test_unstorable_value_is_rejected(fields):
    with pytest.raises(ValidationError):
        Sample.model_validate(fields)


def test_emoji_and_control_whitespace_are_preserved():
    assert Sample(text="🛗 Ω\n\t").text == "🛗 Ω\n\t"


def test_timestamp_serializes_like_javascript():
    sample = Sample.model_validate({"createdAt": "2027-01-10T09:00:00.123999+02:00"})

    assert sample.model_dump(mode="json")["createdAt"] == "2027-01-10T07:00:00.123Z"
