from uuid import uuid4

import pytest
from sqlalchemy import func, select

from hoistwise import limits
from hoistwise.modules.logbook.models import EvidenceRow, SessionRow, TombstoneRow, TurnRow
from tests.logbook.devices import build_evidence, build_session, build_turn, get_timestamp


def count_rows(database, *tables):
    return [database.scalar(select(func.count()).select_from(table)) for table in tables]


def test_every_field_survives_a_round_trip(device):
    session_id = str(uuid4())
    turn = build_turn(
        sessionId=session_id,
        safetyNote="Lock out first.",
        alternativeCauses=[{"cause": "Traveling cable", "distinguishingSign": "Follows position"}],
        calculation={
            "expression": "2 * f",
            "inputs": [{"symbol": "f", "label": "Frequency", "value": 0.1, "unit": "Hz"}],
            "resultUnit": "Hz",
            "value": None,
        },
        withheldCheckCount=1,
        historyVisitCount=2,
    )
    evidence = build_evidence(
        sessionId=session_id,
        kind="measurement",
        note=None,
        name="Coil",
        value=-0.25,
        unit="MΩ",
        followUpQuestion="What does the coil read?",
        createdAt="2027-01-10T07:40:00.123Z",
    )
    sent = build_session(
        id=session_id,
        title="🛗" * limits.TITLE_LENGTH,
        findings="  Line one\n'; <b>two</b> ",
        siteName="Harbor Tower",
        equipmentLabel="Car 2",
        driveType="hydraulic",
        controllerModel="Motion 4000",
        conflictOfId=str(uuid4()),
        turns=[turn],
        evidence=[evidence],
    )

    stored = device.put_session(sent)

    assert stored == {**sent, "revision": 1}
    assert device.list_sessions() == [stored]


def test_evidence_keeps_the_order_in_which_it_was_sent(device):
    notes = [f"Note {number}" for number in range(20)]

    device.put_session(build_session(evidence=[build_evidence(note=note) for note in notes]))

    assert [item["note"] for item in device.list_sessions()[0]["evidence"]] == notes


def test_later_put_replaces_turns_and_evidence(device, session):
    device.edit_session(session, 1, turns=[build_turn(question="Doors reopen")], evidence=[])

    [stored] = device.list_sessions()
    assert [turn["question"] for turn in stored["turns"]] == ["Doors reopen"]
    assert stored["evidence"] == []


def test_repeated_put_takes_no_new_revision(device):
    session = build_session()

    assert device.put_session(session) == device.put_session(session)


def test_delayed_put_does_not_replace_a_later_one(device, session):
    latest = device.edit_session(session, 2, findings="latest")

    assert device.edit_session(session, 1, findings="delayed") == latest


def test_delete_erases_the_content_and_leaves_a_tombstone(device, session, database):
    stored = device.delete_session(session, 1)

    expected = {"id": session["id"], "deleted": True, "revision": 2, "updatedAt": get_timestamp(1)}
    assert stored == expected
    assert count_rows(database, SessionRow, TurnRow, EvidenceRow, TombstoneRow) == [0, 0, 0, 1]


def test_repeated_delete_returns_the_same_tombstone(device, session):
    assert device.delete_session(session, 1) == device.delete_session(session, 1)


def test_delayed_delete_does_not_erase_a_later_put(device, session):
    latest = device.edit_session(session, 2)

    assert device.delete_session(session, 1) == latest


def test_put_that_arrives_after_its_deletion_creates_nothing(device):
    session = build_session()
    tombstone = device.delete_session(session, 1)

    assert device.put_session(session) == tombstone


def test_account_deletion_erases_the_logbook(client, device, session, database):
    device.delete_session(build_session(), 1)

    client.delete("/me", headers=device.headers)

    assert count_rows(database, SessionRow, TurnRow, EvidenceRow, TombstoneRow) == [0, 0, 0, 0]


def test_body_id_must_match_the_path(client, device):
    response = client.put(f"/sessions/{uuid4()}", json=build_session(), headers=device.headers)

    assert (response.status_code, response.json()["code"]) == (422, "validation_error")


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"title": "x" * (limits.TITLE_LENGTH + 1)}, id="long_title"),
        pytest.param({"findings": "x" * (limits.NOTES_LENGTH + 1)}, id="long_findings"),
        pytest.param({"resolution": "a\0b"}, id="nul"),
        pytest.param({"turns": [build_turn(followUps=["a\0b"])]}, id="nested_nul"),
        pytest.param({"turns": [build_turn()] * 2}, id="duplicate_turn_id"),
        pytest.param({"evidence": [build_evidence()] * 2}, id="duplicate_evidence_id"),
        pytest.param({"evidence": [build_evidence(kind="measurement")]}, id="no_value"),
        pytest.param({"turns": [build_turn(index=2**31)]}, id="index_overflow"),
        pytest.param({"revision": 2**63}, id="revision_overflow"),
        pytest.param(
            {"turns": [build_turn() for _ in range(limits.TURN_COUNT + 1)]}, id="too_many_turns"
        ),
    ],
)
def test_invalid_put_is_refused_and_changes_nothing(device, session, changes):
    response = device.send_put({**session, **changes, "updatedAt": get_timestamp(1)})

    assert (response.status_code, response.json()["code"]) == (422, "validation_error")
    assert device.list_sessions() == [session]
