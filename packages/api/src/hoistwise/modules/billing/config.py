"""The optional app store settings, and the production verifiers that they configure."""

from pathlib import Path

from pydantic_settings import SettingsConfigDict

from hoistwise.config import EnvironmentSettings
from hoistwise.modules.billing.apple import AppleSettings, AppleVerifier
from hoistwise.modules.billing.google_play import GoogleSettings, GoogleVerifier
from hoistwise.modules.billing.verifiers import Store, StoreVerifier, StoreVerifiers

# The trust anchor is not a setting, so no configuration can make a self-signed purchase valid.
APPLE_ROOT_CERTIFICATE_PATH = Path(__file__).with_name("AppleRootCA-G3.cer")


class StoreSettings(EnvironmentSettings):
    """Reads APP_STORE_* and PLAY_STORE_*. Each group is either absent or complete."""

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    app_store: AppleSettings | None = None
    play_store: GoogleSettings | None = None


def create_store_verifiers() -> StoreVerifiers:
    """Create a verifier for each app store that has credentials in the environment."""
    settings = StoreSettings()
    verifiers: dict[Store, StoreVerifier] = {}
    if settings.app_store:
        root_certificate = APPLE_ROOT_CERTIFICATE_PATH.read_bytes()
        verifiers["apple"] = AppleVerifier(settings.app_store, root_certificate)
    if settings.play_store:
        verifiers["google"] = GoogleVerifier(settings.play_store)
    return verifiers
