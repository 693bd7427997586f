import pytest

from tests.logbook.devices import Device, build_session


@pytest.fixture
def device(client, account):
    return Device(client, account)


@pytest.fixture
def second_device(client, account):
    return Device(client, account)


@pytest.fixture
def session(device):
    """A session that `device` has stored."""
    return device.put_session(build_session())
