from uuid import uuid4

import pytest

from tests.logbook.devices import Device, build_session


@pytest.fixture
def other_user(client, create_account, device):
    """Another account's device, which even sends the same installation ID."""
    other_device = Device(client, create_account())
    other_device.headers["X-Installation-Id"] = device.installation_id
    return other_device


def test_sync_returns_only_the_callers_changes(device, other_user, session):
    device.delete_session(build_session(), 1)
    own_sessions = [other_user.put_session(build_session()) for _ in range(3)]

    page = other_user.get_page()

    assert (page["sessions"], page["deletedIds"]) == (own_sessions, [])


@pytest.mark.parametrize("minute", [-1, 1], ids=["earlier", "later"])
def test_put_with_another_users_ids_neither_reads_nor_overwrites(
    device, other_user, session, minute
):
    turns = [{**session["turns"][0], "question": "Other question"}]
    evidence = [{**session["evidence"][0], "note": "Other note"}]

    stored = other_user.edit_session(session, minute, turns=turns, evidence=evidence)

    assert (stored["turns"], stored["evidence"]) == (turns, evidence)
    assert other_user.list_sessions() == [stored]
    assert device.list_sessions() == [session]


def test_children_cannot_be_attached_to_another_users_session(device, other_user, session):
    stored = other_user.put_session(
        build_session(turns=session["turns"], evidence=session["evidence"], userId=str(uuid4()))
    )

    assert {child["sessionId"] for child in stored["turns"] + stored["evidence"]} == {stored["id"]}
    assert device.list_sessions() == [session]


@pytest.mark.parametrize("minute", [-1, 1], ids=["earlier", "later"])
def test_delete_with_another_users_id_neither_reads_nor_deletes(
    device, other_user, session, minute
):
    assert other_user.delete_session(session, minute)["deleted"] is True
    assert device.list_sessions() == [session]


def test_two_sessions_of_one_user_may_share_child_ids(device, session):
    second = device.put_session(build_session(turns=session["turns"], evidence=session["evidence"]))

    device.delete_session(second, 1)

    assert device.list_sessions() == [session]


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_routes_require_a_token(client, session, method):
    path = "/sync" if method == "GET" else f"/sessions/{session['id']}"

    assert client.request(method, path, json=session).status_code == 401
