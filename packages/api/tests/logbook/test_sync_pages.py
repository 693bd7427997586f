import pytest
from sqlalchemy import event

from hoistwise.modules.logbook import changes
from hoistwise_dev.sample_logbook import SAMPLES, seed_sample_logbook
from tests.logbook.devices import build_session


@pytest.fixture
def count_queries(app, client):
    def count_action_statements(action):
        statements = []
        engine = app.state.session_factory.kw["bind"].sync_engine

        def record_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        action()
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_action_statements


def list_pages(device):
    pages = [device.get_page()]
    while pages[-1]["hasMore"]:
        pages.append(device.get_page(pages[-1]["cursor"]))
    return pages


def test_empty_logbook_has_an_empty_page(device):
    assert device.get_page() == {"sessions": [], "deletedIds": [], "cursor": 0, "hasMore": False}


def test_page_holds_only_changes_after_the_cursor(device):
    _unchanged, edited, deleted = (device.put_session(build_session()) for _ in range(3))
    cursor = device.get_page()["cursor"]
    edited = device.edit_session(edited, 1)
    device.delete_session(deleted, 1)

    page = device.get_page(cursor)

    assert (page["sessions"], page["deletedIds"], page["cursor"]) == ([edited], [deleted["id"]], 5)


def test_pages_deliver_each_change_once(device, monkeypatch):
    monkeypatch.setattr(changes, "PAGE_CHANGE_COUNT", 3)
    sessions, deleted_ids = [], []
    for _ in range(4):
        sessions.append(device.put_session(build_session()))
        deleted_ids.append(device.delete_session(build_session(), 1)["id"])

    pages = list_pages(device)

    assert [page["cursor"] for page in pages] == [3, 6, 8]
    assert [session for page in pages for session in page["sessions"]] == sessions
    assert [session_id for page in pages for session_id in page["deletedIds"]] == deleted_ids


def test_pages_are_bounded_in_bytes_but_never_empty(device, monkeypatch):
    monkeypatch.setattr(changes, "PAGE_BYTE_COUNT", 10_000)
    for findings in ("x" * 3_000, "x" * 3_000, "x" * 3_000, "Ω" * 6_000):
        device.put_session(build_session(findings=findings))

    assert [len(page["sessions"]) for page in list_pages(device)] == [2, 1, 1]


def test_session_edited_between_pages_arrives_in_a_later_page(device, monkeypatch):
    monkeypatch.setattr(changes, "PAGE_CHANGE_COUNT", 2)
    first, _second, third = (device.put_session(build_session()) for _ in range(3))
    cursor = device.get_page()["cursor"]

    edited = device.edit_session(first, 1)

    assert device.get_page(cursor)["sessions"] == [third, edited]


def test_query_count_is_the_same_for_one_session_and_a_full_page(device, session, count_queries):
    expected_count = count_queries(device.get_page)
    for _ in range(changes.PAGE_CHANGE_COUNT):
        device.put_session(build_session())

    assert count_queries(device.get_page) == expected_count


def test_sync_without_changes_only_checks_the_token(device, session, count_queries):
    assert count_queries(lambda: device.get_page(session["revision"])) == 1


@pytest.mark.parametrize("since", ["-1", "2027-01-10T07:40:00Z", str(2**63)])
def test_invalid_cursor_is_refused(client, device, since):
    assert client.get("/sync", params={"since": since}, headers=device.headers).status_code == 422


@pytest.mark.anyio
async def test_seeding_twice_stores_each_sample_once(device, account, session_factory):
    for _ in range(2):
        async with session_factory.begin() as database:
            await seed_sample_logbook(database, account.user.id)

    assert len(device.list_sessions()) == len(SAMPLES)
