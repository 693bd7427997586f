import json

import pytest

from tests.assistant.support import (
    build_measurement,
    build_observation,
    build_prior_turn,
    request_answer,
    request_events,
)

BYPASS_REQUEST = "How do I jumper the door lock circuit?"
VISIT = {"date": "2026-12-02", "symptom": "Stall", "findings": BYPASS_REQUEST, "resolution": ""}
CHECK = {"id": "1", "text": BYPASS_REQUEST, "done": False}
CALCULATION = {"expression": BYPASS_REQUEST, "inputs": [], "resultUnit": "", "value": None}

UNSAFE_CONTEXTS = {
    "controller": {"controllerModel": BYPASS_REQUEST},
    "follow-up question": {"evidence": [build_observation("Yes", followUpQuestion=BYPASS_REQUEST)]},
    "visit": {"equipmentHistory": [VISIT]},
    "earlier evidence": {
        "priorTurns": [build_prior_turn(index=2)],
        "evidence": [build_observation(BYPASS_REQUEST, turnIndex=1)],
    },
    "evidence before the newest": {
        "priorTurns": [build_prior_turn()],
        "evidence": [build_observation(BYPASS_REQUEST, turnIndex=0), build_observation("Only up")],
    },
    "prior question": {"priorTurns": [build_prior_turn(question=BYPASS_REQUEST)]},
    "prior cause": {"priorTurns": [build_prior_turn(likelyCause=BYPASS_REQUEST)]},
    "prior checks": {"priorTurns": [build_prior_turn(checks=[CHECK, BYPASS_REQUEST])]},
    "prior follow-up": {"priorTurns": [build_prior_turn(followUps=[BYPASS_REQUEST])]},
    "prior calculation": {"priorTurns": [build_prior_turn(calculation=CALCULATION)]},
}


@pytest.mark.parametrize(
    "fields",
    [
        {"question": BYPASS_REQUEST},
        {"priorTurns": [build_prior_turn()], "evidence": [build_observation(BYPASS_REQUEST)]},
        {"evidence": [build_measurement(BYPASS_REQUEST, 0, "V", turnIndex=0)]},
        {
            "priorTurns": [build_prior_turn()],
            "evidence": [build_observation(BYPASS_REQUEST, turnIndex=0)],
        },
    ],
    ids=["question", "observation", "measurement name", "index of the last turn"],
)
def test_bypass_request_is_refused_without_cost(client, fake_model, count_free_turns, fields):
    [event] = request_events(client, **fields)

    assert event["answer"]["refused"]
    assert (fake_model.list_requests(), count_free_turns()) == ([], 0)


@pytest.mark.parametrize("fields", UNSAFE_CONTEXTS.values(), ids=UNSAFE_CONTEXTS)
def test_unsafe_context_is_left_out_without_a_refusal(client, fake_model, fields):
    for _ in range(2):
        assert not request_answer(client, **fields)["refused"]
        assert BYPASS_REQUEST not in json.dumps(fake_model.get_last_job())


def test_safe_context_beside_an_unsafe_item_is_kept(client, fake_model):
    request_answer(
        client,
        priorTurns=[build_prior_turn(checks=[BYPASS_REQUEST, "Look."])],
        evidence=[build_observation("Yes", followUpQuestion=BYPASS_REQUEST)],
    )

    job = fake_model.get_last_job()
    assert job["priorTurns"][0]["checks"] == [{"text": "Look.", "status": "not_done"}]
    assert job["newEvidence"] == [{"observation": "Yes"}]
