from uuid import uuid4

import httpx2
import pytest
from aiohttp.test_utils import TestServer
from anyio.from_thread import start_blocking_portal
from sqlalchemy import func, select

from hoistwise.modules.assistant.models import Installation
from hoistwise_dev.fake_model.server import create_fake_model
from tests.assistant.support import FakeModel


@pytest.fixture(scope="session")
def fake_model_server():
    async def create_server():
        return TestServer(create_fake_model(default_tokens_per_second=0))

    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(portal.call(create_server)) as server,
    ):
        yield FakeModel(f"http://127.0.0.1:{server.port}")


@pytest.fixture
def fake_model(fake_model_server):
    fake_model_server.reset_state()
    return fake_model_server


@pytest.fixture
def settings(settings, fake_model):
    settings.model_base_url = f"{fake_model.url}/v1"
    return settings


@pytest.fixture
def streaming_client(app, start_server):
    """A client of a real server; the `client` fixture buffers the whole response."""
    headers = {"X-Installation-Id": str(uuid4())}
    with httpx2.Client(base_url=start_server(app), headers=headers, timeout=30) as client:
        yield client


@pytest.fixture
def count_free_turns(engine):
    def get_free_turn_count():
        with engine.connect() as connection:
            return connection.scalar(select(func.sum(Installation.free_turn_count))) or 0

    return get_free_turn_count
