"""The production entry point, with and without store credentials."""

import hashlib
import runpy

import pytest
from pydantic import ValidationError

from hoistwise.modules.billing.config import APPLE_ROOT_CERTIFICATE_PATH, create_store_verifiers

APPLE_ROOT_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


@pytest.fixture(params=["APP_STORE PLAY_STORE", "APP_STORE", "PLAY_STORE", ""])
def configured_prefixes(request):
    return tuple(request.param.split())


@pytest.fixture
def app(monkeypatch, settings, store_environment, configured_prefixes):
    for name in store_environment:
        if not name.startswith(configured_prefixes):
            monkeypatch.delenv(name)
    monkeypatch.setattr("hoistwise.config.Settings", lambda: settings)
    monkeypatch.setattr("hoistwise.logs.configure_logging", lambda: None)
    return runpy.run_module("hoistwise.asgi")["app"]


def test_fake_purchase_is_rejected(store, send_purchase, get_user):
    response = send_purchase(store, "fake:purchase")

    assert response.status_code == 422
    assert not get_user().pro_active


def test_transaction_from_a_generated_chain_is_rejected(apple, send_purchase):
    assert send_purchase(apple, apple.create_purchase()).status_code == 422


@pytest.mark.parametrize("configured_prefixes", [("APP_STORE",)])
def test_store_without_credentials_rejects_its_purchases(google, send_purchase):
    assert send_purchase(google, google.create_purchase()).json()["code"] == "store_not_configured"


@pytest.mark.parametrize("configured_prefixes", [("PLAY_STORE",)])
def test_store_with_credentials_accepts_its_purchases(google, send_purchase):
    assert send_purchase(google, google.create_purchase()).json()["proActive"] is True


def test_pinned_root_is_apple_root_ca_g3():
    assert hashlib.sha256(APPLE_ROOT_CERTIFICATE_PATH.read_bytes()).hexdigest() == APPLE_ROOT_SHA256


def test_incomplete_store_settings_fail_at_startup(monkeypatch, store_environment):
    monkeypatch.delenv("APP_STORE_KEY_ID")

    with pytest.raises(ValidationError, match=r"app_store\.key_id"):
        create_store_verifiers()
