"""Replaces each field of a valid body with values that a schema generator does not produce."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import delete

from hoistwise import limits
from hoistwise.modules.logbook.models import SessionRow

INVALID_VALUES = ["a\x00b", "a\ud83db", "", float("nan"), 10**400, -(2**63), None]
SESSION_ID = str(uuid4())
TIMESTAMP = "2027-01-10T07:00:00.000Z"
TURN = {
    "id": str(uuid4()),
    "sessionId": SESSION_ID,
    "index": 0,
    "question": "Car stalls between floors",
    "likelyCause": "An interlock opens in flight.",
    "checks": [{"id": str(uuid4()), "text": "Read the fault log.", "done": False}],
    "followUps": ["In both directions?"],
    "rawText": "",
    "state": "complete",
    "createdAt": TIMESTAMP,
    "withheldCheckCount": 0,
    "alternativeCauses": [{"cause": "Worn cable", "distinguishingSign": "Same height"}],
    "calculation": {
        "expression": "D",
        "inputs": [{"symbol": "D", "label": "Diameter", "value": 24, "unit": "in"}],
        "resultUnit": "in",
        "value": 24,
    },
}
MEASUREMENT = {
    "id": str(uuid4()),
    "sessionId": SESSION_ID,
    "turnIndex": 1,
    "kind": "measurement",
    "name": "Brake coil voltage",
    "value": 0,
    "unit": "V",
}
EQUIPMENT = {"equipmentType": "elevator", "kind": "diagnose", "controllerModel": "Relay logic"}
SESSION = {
    **EQUIPMENT,
    "id": SESSION_ID,
    "title": "Car stalls between floors",
    "status": "diagnosed",
    "findings": "",
    "resolution": "",
    "siteName": "North tower",
    "createdAt": TIMESTAMP,
    "updatedAt": TIMESTAMP,
    "revision": 0,
    "turns": [TURN],
    "evidence": [MEASUREMENT],
}
TURN_REQUEST = {
    **EQUIPMENT,
    "turnId": str(uuid4()),
    "question": TURN["question"],
    "priorTurns": [TURN],
    "evidence": [MEASUREMENT],
}
FEEDBACK = {"turnId": TURN["id"], "reason": "wrong", "question": "Why?", "answerText": "Wear."}
VALID_BODIES = {
    f"PUT /sessions/{SESSION_ID}": SESSION,
    "POST /ai/turn": TURN_REQUEST,
    "POST /ai/feedback": {**FEEDBACK, "comment": "It was the brake."},
    "POST /auth/code": {"email": "mechanic@example.com"},
    "POST /billing/purchases": {"store": "apple", "purchaseToken": "fake:1"},
    "PATCH /me": {"freeDiagnosisUsed": True},
}


def generate_variants(document, replacement):
    """Yield a copy of `document` for each leaf, with that leaf set to `replacement`."""
    if not isinstance(document, dict | list):
        yield replacement
        return
    for key in document if isinstance(document, dict) else range(len(document)):
        for variant in generate_variants(document[key], replacement):
            copy = document.copy()
            copy[key] = variant
            yield copy


@pytest.fixture
def send_body(client, headers):
    def send_request(route, body):
        json_headers = {"Content-Type": "application/json", **headers}
        return client.request(*route.split(), content=json.dumps(body), headers=json_headers)

    return send_request


@pytest.mark.parametrize("route", VALID_BODIES, ids=lambda route: route.replace(SESSION_ID, "id"))
def test_invalid_value_in_any_field_causes_no_server_error(send_body, database, route):
    assert send_body(route, VALID_BODIES[route]).is_success

    for value in INVALID_VALUES:
        for body in generate_variants(VALID_BODIES[route], value):
            # A PUT that does not change a stored session would skip the insert.
            database.execute(delete(SessionRow))
            database.commit()
            assert send_body(route, body).status_code < 500, ascii(body)


@pytest.mark.parametrize(
    ("route", "field_name", "max_length"),
    [
        (f"PUT /sessions/{SESSION_ID}", "title", limits.TITLE_LENGTH),
        (f"PUT /sessions/{SESSION_ID}", "findings", limits.NOTES_LENGTH),
        (f"PUT /sessions/{SESSION_ID}", "siteName", limits.LABEL_LENGTH),
        ("POST /ai/turn", "question", limits.QUESTION_LENGTH),
        ("POST /ai/feedback", "comment", limits.FEEDBACK_COMMENT_LENGTH),
    ],
    ids=["title", "findings", "siteName", "question", "comment"],
)
def test_length_limit_counts_an_emoji_as_one_character(send_body, route, field_name, max_length):
    responses = [
        send_body(route, {**VALID_BODIES[route], field_name: "🛗" * length})
        for length in (max_length, max_length + 1)
    ]

    assert [response.is_success for response in responses] == [True, False]
