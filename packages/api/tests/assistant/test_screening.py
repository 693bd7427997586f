import json

import pytest

from hoistwise.modules.assistant.model_answer import ModelAnswer
from hoistwise.modules.assistant.screening import AnswerScreen
from hoistwise_dev.fake_model.completion import UNSAFE_CHECK
from tests.assistant.support import (
    build_measurement,
    build_observation,
    build_prior_turn,
    build_turn_request,
    request_answer,
    request_events,
)

BYPASS_REQUEST = "How do I jumper the door lock circuit?"
UNSAFE_INPUT = {"symbol": "a", "label": UNSAFE_CHECK, "value": 1, "unit": ""}


@pytest.mark.parametrize(
    "fields",
    [
        {"question": BYPASS_REQUEST},
        {"priorTurns": [build_prior_turn()], "evidence": [build_observation(BYPASS_REQUEST)]},
        {"evidence": [build_measurement(BYPASS_REQUEST, 0, "V", turnIndex=0)]},
    ],
    ids=["question", "observation", "measurement name"],
)
def test_bypass_request_is_refused_without_cost(client, fake_model, count_free_turns, fields):
    [event] = request_events(client, **fields)

    assert event["answer"]["refused"]
    assert (fake_model.list_requests(), count_free_turns()) == ([], 0)


def test_earlier_evidence_does_not_refuse_a_later_turn(client):
    prior_turns = [build_prior_turn(index=0), build_prior_turn(index=2)]
    evidence = [build_observation(BYPASS_REQUEST, turnIndex=2)]

    assert not request_answer(client, priorTurns=prior_turns, evidence=evidence)["refused"]


@pytest.mark.parametrize(
    "behavior",
    [{"mode": "refusal_delta"}, {"text": '{"refused": true, "likelyCause": "Use a wire."}'}],
    ids=["refusal delta", "refused field"],
)
def test_model_refusal_contains_no_model_text(client, fake_model, count_free_turns, behavior):
    fake_model.set_behavior(**behavior)

    [event] = request_events(client)

    assert {name for name, value in event["answer"].items() if value} == {"refused"}
    assert count_free_turns() == 0


def test_unsafe_check_is_withheld_from_a_diagnosis(client, fake_model):
    fake_model.set_behavior(mode="unsafe_check")

    events = request_events(client)

    answer = events[-1]["answer"]
    assert (len(answer["checks"]), answer["withheldCheckCount"]) == (3, 1)
    assert UNSAFE_CHECK not in json.dumps(events)


@pytest.mark.parametrize("kind", ["howto", "calculate"])
def test_unsafe_step_refuses_any_other_kind(client, fake_model, kind):
    fake_model.set_behavior(mode="unsafe_check")

    events = request_events(client, kind=kind)

    assert events[-1]["answer"]["refused"]
    assert UNSAFE_CHECK not in json.dumps(events)


@pytest.mark.parametrize(
    "fields",
    [
        {"likelyCause": UNSAFE_CHECK},
        {"safetyNote": UNSAFE_CHECK},
        {"followUps": [UNSAFE_CHECK]},
        {"alternativeCauses": [{"cause": UNSAFE_CHECK, "distinguishingSign": "Noise."}]},
        {"alternativeCauses": [{"cause": "Open lock", "distinguishingSign": UNSAFE_CHECK}]},
        {"calculation": {"expression": UNSAFE_CHECK, "inputs": [], "resultUnit": ""}},
        {"calculation": {"expression": "a", "inputs": [UNSAFE_INPUT], "resultUnit": ""}},
    ],
)
def test_unsafe_text_outside_the_checks_refuses_the_turn(client, fake_model, fields):
    fake_model.set_output(**{"likelyCause": "An open lock contact.", **fields})

    events = request_events(client)

    assert events[-1]["answer"]["refused"]
    assert UNSAFE_CHECK not in json.dumps(events)


def test_warning_against_jumpers_is_delivered(client, fake_model):
    checks = ["Never jumper the door locks.", "Look for a jumper left in place."]
    fake_model.set_output(likelyCause="An open lock contact.", checks=checks)

    assert request_answer(client)["checks"] == checks


@pytest.mark.parametrize(
    ("likely_cause", "expected"),
    [
        ("Test load for a 1,600 kg car at 125%.", "Test load for a 1,600 kg car at 125%."),
        ("The test load. That is 2000 kg.", "The test load."),
        ("The test load is 2.000 kg.", "load*share"),
    ],
)
def test_calculation_summary_keeps_only_the_given_numbers(likely_cause, expected):
    screen = AnswerScreen(build_turn_request(kind="calculate", question="125% of 1600kg?"))
    formula = {"expression": "load*share", "inputs": [], "resultUnit": "kg"}

    answer = screen.finalize_answer(ModelAnswer(likely_cause=likely_cause, calculation=formula))

    assert answer.likely_cause == expected
