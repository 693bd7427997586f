import json

import pytest

from hoistwise.modules.assistant.answer_screening import AnswerScreen
from hoistwise.modules.assistant.model_answer import ModelAnswer
from hoistwise_dev.fake_model.completion import UNSAFE_CHECK
from tests.assistant.support import (
    build_turn_request,
    request_answer,
    request_events,
)

UNSAFE_INPUT = {"symbol": "a", "label": UNSAFE_CHECK, "value": 1, "unit": ""}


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


@pytest.mark.parametrize(
    "continuation",
    [
        ["If the car now runs, leave it on and ride each floor."],
        ["Ride each floor, and take the jumper off afterwards."],
        ["With it in place, run the car.", "If it stops, suspect the gate switch."],
    ],
)
def test_continuation_of_a_withheld_check_is_withheld(client, fake_model, continuation):
    independent_checks = ["With the car locked out, meter each lock.", "If one is open, clean it."]
    checks = [UNSAFE_CHECK, *continuation, *independent_checks]
    fake_model.set_output(likelyCause="An open lock contact.", checks=checks)

    *lines, result = request_events(client)

    assert [line["text"] for line in lines[1:]] == result["answer"]["checks"] == independent_checks
    assert result["answer"]["withheldCheckCount"] == 1 + len(continuation)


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
