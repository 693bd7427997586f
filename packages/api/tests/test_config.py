import pytest
from pydantic import ValidationError

from hoistwise.config import Settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://hoistwise:database-password@db.example.com/hoistwise",
    "JWT_SECRET": "0123456789abcdef0123456789abcdef",
    "MODEL_BASE_URL": "https://model.example.com/v1",
    "MODEL_NAME": "chat-model",
    "MODEL_API_KEY": "model-password",
    "TRANSCRIPTION_MODEL_NAME": "speech-model",
    "SMTP_URL": "smtps://hoistwise:smtp-password@mail.example.com",
    "EMAIL_FROM": "Hoistwise <sign-in@example.com>",
    "CELERY_BROKER_URL": "amqp://hoistwise:broker-password@broker.example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_empty_required_setting_is_named_in_the_error(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "changeme"),
        ("JWT_SECRET", "changeme" * 4),
        ("EMAIL_FROM", "Hoistwise"),
        ("DATABASE_URL", "sqlite:///hoistwise.db"),
        ("SMTP_URL", "https://mail.example.com"),
        ("MODEL_BASE_URL", "model.example.com"),
    ],
)
def test_invalid_setting_is_rejected_without_printing_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        Settings()

    assert value not in str(error.value)


def test_repr_contains_no_password():
    assert "password" not in repr(Settings())
