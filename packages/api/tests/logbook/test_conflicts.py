from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.logbook.devices import Device


def test_edit_of_the_current_revision_makes_no_copy(second_device, session):
    stored = second_device.edit_session(session, 1, findings="second")

    assert second_device.list_sessions() == [stored]
    assert stored["findings"] == "second"


def test_edit_after_a_lost_response_makes_no_copy(device, session):
    device.edit_session(session, 1, findings="response lost")

    stored = device.edit_session(session, 2, findings="next edit")

    assert device.list_sessions() == [stored]


@pytest.mark.parametrize(
    ("second_minute", "expected_winner", "expected_loser"),
    [(6, "second", "first"), (4, "first", "second"), (5, "first", "second")],
    ids=["later_wins", "earlier_loses", "tie_keeps_stored"],
)
def test_concurrent_put_keeps_the_loser_as_a_copy(
    device, second_device, session, second_minute, expected_winner, expected_loser
):
    device.edit_session(session, 5, findings="first")

    stored = second_device.edit_session(session, second_minute, findings="second")

    [copy] = device.list_copies()
    assert stored["findings"] == expected_winner
    assert (copy["findings"], copy["conflictOfId"]) == (expected_loser, session["id"])


@pytest.mark.parametrize("second_minute", [4, 5, 6])
def test_concurrent_put_of_the_stored_content_makes_no_copy(
    device, second_device, session, second_minute
):
    device.edit_session(session, 5, status="resolved")

    stored = second_device.edit_session(session, second_minute, status="resolved")

    assert device.list_sessions() == [stored]


def test_copy_has_its_own_turns_and_evidence(device, second_device, session):
    device.edit_session(session, 1)
    second_device.edit_session(session, 2, turns=[], evidence=[])

    [copy] = device.list_copies()
    assert copy["turns"] == [{**session["turns"][0], "sessionId": copy["id"]}]
    assert copy["evidence"] == [{**session["evidence"][0], "sessionId": copy["id"]}]


def test_retry_of_a_losing_put_adds_no_second_copy(device, second_device, session):
    device.edit_session(session, 5, findings="first")

    for _ in range(2):
        second_device.edit_session(session, 4)

    assert len(device.list_copies()) == 1


def test_retry_of_an_overwritten_put_adds_no_second_copy(device, second_device, session):
    device.edit_session(session, 1, findings="response lost")
    second_device.edit_session(session, 2)

    device.edit_session(session, 1, findings="response lost")

    assert len(device.list_copies()) == 1


def test_retry_does_not_restore_a_deleted_copy(device, second_device, session):
    device.edit_session(session, 5, findings="first")
    second_device.edit_session(session, 4)
    device.delete_session(device.list_copies()[0], 6)

    second_device.edit_session(session, 4)

    assert device.list_copies() == []


def test_different_edits_with_one_timestamp_each_get_a_copy(device, second_device, session):
    device.edit_session(session, 5, findings="first")

    for findings in ("one", "two"):
        second_device.edit_session(session, 4, findings=findings)

    assert [copy["findings"] for copy in device.list_copies()] == ["one", "two"]


def test_concurrent_put_restores_a_deleted_session(device, second_device, session):
    device.delete_session(session, 5)

    stored = second_device.edit_session(session, 1, findings="kept")

    page = device.get_page()
    assert (page["sessions"], page["deletedIds"]) == ([stored], [])


def test_concurrent_delete_is_ignored(device, second_device, session):
    edited = device.edit_session(session, 1, findings="unseen")

    assert second_device.delete_session(session, 5) == edited


def test_parallel_puts_of_one_session_all_survive(client, account, device, session):
    def edit_from_new_device(minute):
        Device(client, account).edit_session(session, minute, findings=str(minute))

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(edit_from_new_device, range(1, 9)))

    assert sorted(item["findings"] for item in device.list_sessions()) == list("12345678")
