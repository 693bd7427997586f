from uuid import uuid4

import pytest

from hoistwise_dev.fake_verifiers import create_fake_verifiers
from tests.assistant.conftest import fake_model_server  # noqa: F401
from tests.auth.conftest import inbox  # noqa: F401


@pytest.fixture
def store_verifiers():
    return create_fake_verifiers()


@pytest.fixture
def settings(settings, fake_model_server):  # noqa: F811
    settings.model_base_url = f"{fake_model_server.url}/v1"
    for name in type(settings).model_fields:
        if "_per_" in name:
            setattr(settings, name, 1_000_000)
    return settings


@pytest.fixture
def headers(pro_account, inbox):  # noqa: F811
    return {"X-Installation-Id": str(uuid4()), **pro_account.headers}
