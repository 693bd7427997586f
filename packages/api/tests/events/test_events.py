import json
from contextlib import ExitStack

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from hoistwise.application import create_app
from hoistwise.modules.auth.tokens import issue_token
from hoistwise.modules.events import connection, hub
from hoistwise.modules.events.service import publish_event
from tests.logbook.devices import Device, build_session
from tests.support.servers import WAIT_TIMEOUT_SECONDS

pytestmark = pytest.mark.anyio


def receive_event_type(socket):
    return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))["type"]


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(WAIT_TIMEOUT_SECONDS)
    return closure.value.rcvd.code


@pytest.fixture
def open_socket(settings, start_server):
    """Opens sockets on a second worker, so that every event has to cross PostgreSQL."""
    url = start_server(create_app(settings, {})).replace("http", "ws") + "/events"
    with ExitStack() as stack:
        yield lambda: stack.enter_context(connect(url, proxy=None))


@pytest.fixture
def subscribe_device(open_socket):
    def subscribe_socket(device):
        socket = open_socket()
        socket.send(json.dumps({"token": device.token, "installationId": device.installation_id}))
        assert receive_event_type(socket) == "ready"
        return socket

    return subscribe_socket


@pytest.fixture
def device(client, account):
    return Device(client, account)


@pytest.fixture
def publish_subscription_event(session_factory, account):
    async def publish_test_event():
        async with session_factory.begin() as database:
            await publish_event(database, account.user.id, "subscription")

    return publish_test_event


@pytest.mark.parametrize("is_deletion", [False, True], ids=["put", "delete"])
def test_write_notifies_another_device(client, account, device, subscribe_device, is_deletion):
    socket = subscribe_device(Device(client, account))

    if is_deletion:
        device.delete_session(build_session(), 1)
    else:
        device.put_session(build_session())

    assert receive_event_type(socket) == "logbook"


# Notifications arrive in commit order, so a later "subscription" event proves that none preceded.
async def test_writer_is_not_notified(device, subscribe_device, publish_subscription_event):
    socket = subscribe_device(device)

    device.put_session(build_session())
    await publish_subscription_event()

    assert receive_event_type(socket) == "subscription"


async def test_another_users_write_is_not_announced(
    client, create_account, device, subscribe_device, publish_subscription_event
):
    socket = subscribe_device(device)

    Device(client, create_account()).put_session(build_session())
    await publish_subscription_event()

    assert receive_event_type(socket) == "subscription"


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    account, device, subscribe_device, session_factory, publish_subscription_event
):
    socket = subscribe_device(device)

    async with session_factory() as database:
        await publish_event(database, account.user.id, "logbook")
    await publish_subscription_event()

    assert receive_event_type(socket) == "subscription"


def test_invalid_token_closes_the_socket(open_socket):
    socket = open_socket()

    socket.send(json.dumps({"token": "invalid"}))

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["not json", "{}", b"\x00", '{"token": "\\ud800"}'])
def test_malformed_first_message_closes_the_socket(open_socket, message):
    socket = open_socket()

    socket.send(message)

    assert receive_close_code(socket) == 1008


def test_socket_without_a_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(connection, "SUBSCRIBE_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == 1008


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_revoking_a_token_closes_its_socket(client, device, subscribe_device, method, path):
    socket = subscribe_device(device)

    client.request(method, path, headers=device.headers)

    assert receive_close_code(socket) == 4401


async def test_sign_out_leaves_other_tokens_subscribed(
    client, account, device, settings, session_factory, subscribe_device, publish_subscription_event
):
    socket = subscribe_device(device)
    async with session_factory.begin() as database:
        other_token = await issue_token(database, settings, account.user.id)

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {other_token}"})
    await publish_subscription_event()

    assert receive_event_type(socket) == "subscription"


def test_idle_socket_receives_heartbeats(device, subscribe_device, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    assert receive_event_type(subscribe_device(device)) == "heartbeat"


def test_listener_reconnects_and_announces_what_it_may_have_missed(
    device, subscribe_device, database
):
    socket = subscribe_device(device)

    database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": hub.LISTENER_APPLICATION_NAME},
    )

    assert [receive_event_type(socket) for _ in range(2)] == ["logbook", "subscription"]
    Device(device.client, device).put_session(build_session())
    assert receive_event_type(socket) == "logbook"
