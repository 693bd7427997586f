"""The end-to-end tests depend on these properties of the fake model."""

import pytest

from hoistwise.modules.assistant.answer_screening import AnswerScreen
from hoistwise.modules.assistant.model_answer import ModelAnswer
from hoistwise_dev.fake_model.answers import SCENARIOS
from tests.assistant.support import build_turn_request, request_answer


@pytest.mark.parametrize("scenario", SCENARIOS, ids=lambda each: each.answer.likely_cause[:30])
def test_canned_answer_passes_the_output_filter(scenario):
    draft = ModelAnswer.model_validate(scenario.answer.model_dump())

    answer = AnswerScreen(build_turn_request(kind=scenario.kind)).finalize_answer(draft)

    assert answer.checks == scenario.answer.checks


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("gearless 2:1, 400mm sheave at 153 rpm. car speed in m/s?", 1.602212),
        ("what sheave rpm for 500 fpm, 2:1, 20 inch sheave", 190.9859),
        ("brake coil is 88 ohms at 110 V. current?", 1.25),
        ("sync speed of a 6 pole motor on 60hz", 1200),
        ("5600 lb on a 5.44in plunger, static psi?", 240.9353),
        ("125% test load for a 1600 kg car", 2000),
    ],
)
def test_canned_calculation_uses_the_numbers_in_the_question(client, question, expected):
    answer = request_answer(client, kind="calculate", question=question)

    assert answer["calculation"]["value"] == pytest.approx(expected, rel=1e-5)


def test_behavior_applies_only_to_the_next_matching_request(client, fake_model):
    fake_model.set_behavior(match="Harbor", mode="refuse")
    questions = ["car stalls", "car stalls at Harbor", "car stalls at Harbor"]

    refusals = [request_answer(client, question=question)["refused"] for question in questions]

    assert refusals == [False, True, False]
