"""Shared fixtures. Each run has its own database, and each test starts with empty tables."""

from contextlib import ExitStack
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from hoistwise.application import create_app
from hoistwise.config import Settings
from hoistwise.database import Base, create_session_factory, get_driver_url
from hoistwise.logs import configure_logging
from hoistwise.modules.auth.models import AuthToken, User
from hoistwise.modules.auth.tokens import TOKEN_LIFETIME, encode_token
from tests.support.databases import create_temporary_database
from tests.support.servers import reserve_closed_port, serve_app

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")

# structlog's default renderer blocks the event loop for seconds on each traceback.
configure_logging()


@dataclass(frozen=True)
class Account:
    user: User
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture(scope="session")
def engine():
    with create_temporary_database() as url:
        engine = create_engine(get_driver_url(url), pool_pre_ping=True)
        Base.metadata.create_all(engine)
        yield engine
        engine.dispose()


@pytest.fixture
def database_url(engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return engine.url.set(drivername="postgresql").render_as_string(hide_password=False)


@pytest.fixture
def database(engine, database_url):
    """A synchronous session for arranging and inspecting rows."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_url, closed_port):
    """Settings whose model and SMTP servers are down. Assign to a field to change it."""
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        model_base_url=f"http://127.0.0.1:{closed_port}/v1",
        model_name="test-model",
        model_api_key="test-key",
        transcription_model_name="test-transcription-model",
        smtp_url=f"smtp://127.0.0.1:{closed_port}",
        email_from="Hoistwise <sign-in@example.com>",
        celery_broker_url=f"sqla+{get_driver_url(database_url).render_as_string(False)}",
    )


@pytest.fixture
async def session_factory(settings):
    async with create_session_factory(settings) as factory:
        yield factory


@pytest.fixture
def store_verifiers():
    return {}


@pytest.fixture
def app(settings, store_verifiers):
    return create_app(settings, store_verifiers)


@pytest.fixture
def client(app):
    with TestClient(app, headers={"X-Installation-Id": str(uuid4())}) as test_client:
        yield test_client


@pytest.fixture
def start_server():
    """`start_server(app)` runs an ASGI app on loopback for this test and returns its base URL."""
    with ExitStack() as stack:
        yield lambda app, **config: stack.enter_context(serve_app(app, **config))


@pytest.fixture
def create_account(database, settings):
    """`create_account(is_pro=False, **user_fields)` stores a signed-in user."""

    def insert_account(is_pro=False, **user_fields):
        now = datetime.now(UTC)
        user_fields.setdefault("email", f"{uuid4().hex}@example.com")
        user_fields.setdefault("pro_expires_at", now + timedelta(days=30) if is_pro else None)
        user = User(**user_fields)
        database.add(user)
        database.flush()
        auth_token = AuthToken(user_id=user.id, expires_at=now + TOKEN_LIFETIME)
        database.add(auth_token)
        database.commit()
        return Account(user, encode_token(settings, auth_token))

    return insert_account


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def pro_account(create_account):
    return create_account(is_pro=True)
