import json
import logging

import pytest
import structlog

from hoistwise import limits
from tests.assistant.support import request_answer, request_events
from tests.support.servers import wait_until

LONG_LINE = "a" * (limits.ANSWER_LINE_LENGTH + 1)

FAULTS = {
    "400": ({"mode": "bad_request"}, "model_unavailable"),
    "429": ({"mode": "rate_limited", "count": 2}, "model_busy"),
    "429 without quota": ({"mode": "insufficient_quota"}, "model_unavailable"),
    "500": ({"mode": "server_error", "count": 2}, "model_unavailable"),
    "error after 200": ({"mode": "error_event"}, "model_unavailable"),
    "broken connection": ({"mode": "cut_off"}, "model_incomplete_answer"),
    "length": ({"mode": "length"}, "model_incomplete_answer"),
    "content filter": ({"mode": "content_filter"}, "model_incomplete_answer"),
    "done without stop": ({"mode": "no_finish_reason"}, "model_incomplete_answer"),
    "endless output": ({"mode": "endless"}, "model_incomplete_answer"),
    "invalid JSON": ({"mode": "invalid_json"}, "model_invalid_answer"),
    "empty output": ({"text": ""}, "model_invalid_answer"),
    "unclosed object": ({"text": '{"likelyCause": "Gib."'}, "model_invalid_answer"),
    "no likely cause": ({"text": '{"checks": ["Look."]}'}, "model_invalid_answer"),
    "wrong type": ({"text": '{"likelyCause": "Gib.", "checks": 1}'}, "model_invalid_answer"),
    "NUL": ({"text": '{"likelyCause": "a\\u0000"}'}, "model_invalid_answer"),
    "lone surrogate": ({"text": '{"likelyCause": "a\\ud800"}'}, "model_invalid_answer"),
    "long line": ({"text": json.dumps({"likelyCause": LONG_LINE})}, "model_invalid_answer"),
    "too many checks": (
        {"text": json.dumps({"likelyCause": "Gib.", "checks": ["Look."] * 41})},
        "model_invalid_answer",
    ),
}


@pytest.mark.parametrize(("behavior", "expected_code"), FAULTS.values(), ids=FAULTS)
def test_fault_ends_in_an_error_and_leaves_the_free_turn_unused(
    client, fake_model, count_free_turns, behavior, expected_code
):
    fake_model.set_behavior(**behavior)

    *lines, last_event = request_events(client)

    assert (last_event["type"], last_event["code"]) == ("error", expected_code)
    assert all(line["type"] == "line" for line in lines)
    assert count_free_turns() == 0


@pytest.mark.parametrize("mode", ["rate_limited", "server_error"])
def test_transient_failure_is_retried(client, fake_model, mode):
    fake_model.set_behavior(mode=mode)

    assert request_answer(client)["likelyCause"]
    assert len(fake_model.list_requests()) == 2


def test_lines_before_a_broken_connection_are_delivered(client, fake_model):
    fake_model.set_behavior(mode="cut_off")

    *lines, _ = request_events(client)

    assert [line["section"] for line in lines] == ["likelyCause", "safetyNote", "checks"]


def test_turn_succeeds_after_more_failures_than_the_quota(client, fake_model):
    fake_model.set_behavior(mode="invalid_json", count=4)
    for _ in range(4):
        request_events(client)

    assert request_answer(client)["likelyCause"]


def test_endless_output_is_aborted_upstream(client, fake_model):
    fake_model.set_behavior(mode="endless")

    assert request_events(client)[-1]["type"] == "error"
    wait_until(lambda: fake_model.list_requests()[0]["isAborted"])


def test_endless_reasoning_ends_at_the_deadline(client, fake_model, settings):
    settings.model_deadline_seconds = 0.1
    fake_model.set_behavior(mode="endless_reasoning", tokensPerSecond=200)

    assert "MODEL_DEADLINE_SECONDS" in request_events(client)[-1]["message"]


def test_stalled_model_ends_at_the_idle_timeout(request, fake_model, settings, count_free_turns):
    settings.model_idle_timeout_seconds = 1
    fake_model.set_behavior(mode="stall")

    assert request_events(request.getfixturevalue("client"))[-1]["type"] == "error"
    assert count_free_turns() == 0


def test_unreachable_model_is_reported_as_unavailable(request, settings, closed_port):
    settings.model_base_url = f"http://127.0.0.1:{closed_port}/v1"

    assert request_events(request.getfixturevalue("client"))[-1]["code"] == "model_unavailable"


def test_failure_logs_contain_no_user_or_model_text(client, fake_model, caplog):
    caplog.set_level(logging.INFO)
    fake_model.set_behavior(text="Harbor Tower is {")

    with structlog.testing.capture_logs() as entries:
        events = request_events(client, question="stuck at Harbor Tower")

    assert events[-1]["code"] == "model_invalid_answer"
    assert "Harbor" not in f"{entries} {caplog.text} {events}"
