"""The real verifiers, with every request that they send redirected to a loopback mock server."""

import json
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from urllib.parse import urlsplit

import pytest
from fastapi import FastAPI
from requests.adapters import HTTPAdapter

from hoistwise.modules.billing.apple import AppleVerifier
from hoistwise.modules.billing.config import StoreSettings
from hoistwise.modules.billing.google_play import GoogleVerifier
from tests.billing import mock_apple, mock_google
from tests.billing.certificates import OCSP_HOST, encode_private_key
from tests.support.servers import serve_app

MOCKED_HOSTS = (OCSP_HOST, *mock_apple.ENVIRONMENTS_BY_HOST, *mock_google.HOSTS)


def pytest_configure(config):
    # Apple's library still passes PyJWT a kind of key that it deprecates.
    config.addinivalue_line("filterwarnings", "ignore:Passing a key::appstoreserverlibrary")


def get_date(days):
    """Return the time `days` from now, in whole seconds so that it survives a round trip."""
    return datetime.now(UTC).replace(microsecond=0) + timedelta(days=days)


@pytest.fixture
def apple():
    return mock_apple.MockApple()


@pytest.fixture
def google():
    return mock_google.MockGoogle()


@pytest.fixture(params=["apple", "google"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture(scope="package")
def loopback_server():
    """One server for all tests. It serves the app that a test assigns to `app`."""
    server = SimpleNamespace()

    async def forward_request(scope, receive, send):
        await server.app(scope, receive, send)

    with serve_app(forward_request, lifespan="off") as server.url:
        yield server


@pytest.fixture(autouse=True)
def store_server(monkeypatch, loopback_server, apple, google):
    server = loopback_server
    server.app = FastAPI()
    server.app.include_router(apple.router)
    server.app.include_router(google.router)
    send = HTTPAdapter.send

    def send_to_mock(adapter, request, timeout=None, **_options):
        host = urlsplit(request.url).hostname
        assert host in MOCKED_HOSTS, f"no mock exists for host={host}"
        request.url = server.url + request.path_url
        request.headers["Host"] = host
        return send(adapter, request, timeout=timeout)

    monkeypatch.setattr(HTTPAdapter, "send", send_to_mock)
    return server


@pytest.fixture
def store_environment(monkeypatch, tmp_path, apple):
    service_account = {
        "client_email": "billing@example.com",
        "token_uri": mock_google.TOKEN_URL,
        "private_key": encode_private_key(mock_google.SERVICE_ACCOUNT_KEY),
    }
    (tmp_path / "google.json").write_text(json.dumps(service_account))
    (tmp_path / "apple.p8").write_text(encode_private_key(apple.api_key))
    environment = {
        "APP_STORE_BUNDLE_ID": mock_apple.BUNDLE_ID,
        "APP_STORE_APP_ID": mock_apple.APP_ID,
        "APP_STORE_ISSUER_ID": "test-issuer",
        "APP_STORE_KEY_ID": "1234567890",
        "APP_STORE_PRIVATE_KEY_FILE": tmp_path / "apple.p8",
        "PLAY_STORE_PACKAGE_NAME": mock_google.PACKAGE_NAME,
        "PLAY_STORE_SERVICE_ACCOUNT_FILE": tmp_path / "google.json",
        "PLAY_STORE_PUSH_AUDIENCE": mock_google.PUSH_AUDIENCE,
        "PLAY_STORE_PUSH_EMAIL": mock_google.PUSH_EMAIL,
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, str(value))
    return environment


@pytest.fixture
def store_verifiers(store_environment, apple):
    settings = StoreSettings()
    return {
        "apple": AppleVerifier(settings.app_store, apple.chain.root.der),
        "google": GoogleVerifier(settings.play_store),
    }


@pytest.fixture
def send_purchase(client, account):
    def post_purchase(store, token, owner=account):
        body = {"store": store.name, "purchaseToken": token}
        return client.post("/billing/purchases", json=body, headers=owner.headers)

    return post_purchase


@pytest.fixture
def send_notification(client):
    def post_notification(store, notification):
        return client.post(f"/billing/notifications/{store.name}", **notification)

    return post_notification


@pytest.fixture
def get_user(database, account):
    def reload_user(owner=account):
        database.refresh(owner.user)
        database.commit()
        return owner.user

    return reload_user
