"""Server settings, read from environment variables and validated at startup."""

from typing import Annotated

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    AnyUrl,
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 8
# pydantic's email types reject special-use domains such as localhost and .test.
ADDRESS_PATTERN = r"[^\s<>@]+@[^\s<>@]+"


def reject_repetitive_secret(secret: SecretStr) -> SecretStr:
    if len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(f"must have at least {MIN_DISTINCT_SECRET_CHARACTERS} distinct characters")
    return secret


NonEmptyString = Annotated[str, Field(min_length=1)]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
JwtSecret = Annotated[SecretStr, Field(min_length=32), AfterValidator(reject_repetitive_secret)]
Mailbox = Annotated[str, Field(pattern=rf"^({ADDRESS_PATTERN}|[^<>\r\n]*<{ADDRESS_PATTERN}>)$")]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the rejected secret.
    model_config = SettingsConfigDict(
        hide_input_in_errors=True, env_ignore_empty=True, validate_assignment=True
    )


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations need."""

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10


class ModelSettings(EnvironmentSettings):
    """The subset of the settings that the model evaluation needs."""

    model_base_url: AnyHttpUrl
    model_name: NonEmptyString
    model_api_key: SecretStr
    model_idle_timeout_seconds: PositiveFloat = 90
    model_deadline_seconds: PositiveFloat = 240
    model_max_completion_tokens: PositiveInt = 6_000


class Settings(DatabaseSettings, ModelSettings):
    jwt_secret: JwtSecret
    transcription_model_name: NonEmptyString
    smtp_url: SmtpUrl = Field(repr=False)
    email_from: Mailbox
    celery_broker_url: SecretStr

    feedback_retention_days: PositiveInt = 180

    # Limits per IP address are sized for a crew that shares one Wi-Fi network.
    codes_per_ip_per_hour: PositiveInt = 100
    codes_per_email_per_hour: PositiveInt = 6
    verifications_per_ip_per_hour: PositiveInt = 300
    verifications_per_email_per_hour: PositiveInt = 40
    free_requests_per_ip_per_hour: PositiveInt = 60
    free_requests_per_day: NonNegativeInt = 5_000
    pro_requests_per_minute: PositiveInt = 20
    turns_per_ip_per_minute: PositiveInt = 120
    feedback_per_ip_per_hour: PositiveInt = 30
