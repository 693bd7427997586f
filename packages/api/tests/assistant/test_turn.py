import json

import pytest

from hoistwise import limits
from hoistwise.modules.assistant.computed_numbers import UNVERIFIED_NOTICE
from tests.assistant.support import (
    QUESTION,
    build_measurement,
    build_observation,
    build_prior_turn,
    build_turn_body,
    post_turn,
    read_events,
    request_answer,
    request_events,
)
from tests.support.servers import wait_until

INPUT_WITHOUT_UNIT = {"symbol": "n", "label": "Count", "value": 1, "unit": None}


def test_lines_arrive_in_display_order_before_the_result(client):
    *lines, result = request_events(client)

    assert [line["section"] for line in lines] == [
        "likelyCause",
        "safetyNote",
        *["checks"] * 3,
        *["alternativeCauses"] * 2,
        *["followUps"] * 2,
    ]
    assert lines[0]["text"] == result["answer"]["likelyCause"]


def test_model_receives_a_strict_schema_with_refused_first(client, fake_model):
    request_events(client)

    json_schema = fake_model.get_last_body()["response_format"]["json_schema"]
    assert json_schema["strict"]
    assert list(json_schema["schema"]["properties"])[:2] == ["refused", "likelyCause"]


@pytest.mark.parametrize(
    "output",
    [
        '{"likelyCause": "Worn gib.", "checks": ["Look."], "followUps": []}',
        '{"checks": ["Look.", " "], "likelyCause": "Worn gib.", "alternativeCauses": null}',
        '```json\n{"likelyCause": "Worn gib.", "checks": ["Look."], "confidence": 1}\n```',
    ],
    ids=["no optional fields", "other key order", "code fence"],
)
def test_output_from_a_server_without_strict_mode_is_accepted(client, fake_model, output):
    fake_model.set_behavior(text=output)

    answer = request_answer(client)

    assert (answer["likelyCause"], answer["checks"]) == ("Worn gib.", ["Look."])


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("alternativeCauses", ["Gate switch"]),
        ("safetyNote", False),
        ("safetyNote", "a\0"),
        ("followUps", "Where?"),
        ("calculation", {"expression": "n", "inputs": [INPUT_WITHOUT_UNIT], "resultUnit": ""}),
        ("calculation", {"expression": " ", "inputs": [], "resultUnit": ""}),
    ],
)
def test_invalid_optional_field_is_dropped(client, fake_model, name, value):
    fake_model.set_output(likelyCause="Worn gib.", checks=["Look."], **{name: value})

    answer = request_answer(client)

    assert (answer["likelyCause"], answer["checks"]) == ("Worn gib.", ["Look."])
    assert not answer[name]


@pytest.mark.parametrize(
    ("likely_cause", "expected_suffix"),
    [
        ("The car speed is 317 fpm.", UNVERIFIED_NOTICE),
        ("The 230 V current needs the load. Read the data plate.", UNVERIFIED_NOTICE),
        ("The current needs the voltage.", ""),
    ],
)
def test_calculate_answer_without_a_formula_marks_its_numbers_as_unverified(
    client, fake_model, likely_cause, expected_suffix
):
    fake_model.set_output(refused=False, likelyCause=likely_cause, checks=[], followUps=[])

    answer = request_answer(client, kind="calculate")

    assert (answer["likelyCause"], answer["calculation"]) == (likely_cause + expected_suffix, None)


def test_request_needs_no_logbook_fields(client, fake_model):
    prior_turn = {"question": QUESTION, "likelyCause": "Worn gib.", "checks": ["Look."]}

    request_answer(
        client, priorTurns=[prior_turn], evidence=[{"kind": "observation", "note": "Only up"}]
    )

    job = fake_model.get_last_job()
    assert job["priorTurns"][0]["checks"] == [{"text": "Look.", "status": "not_done"}]
    assert job["newEvidence"] == [{"observation": "Only up"}]


def test_surplus_alternatives_and_follow_ups_are_dropped(client, fake_model):
    alternative = {"cause": "Dust", "distinguishingSign": "A dirty tape."}
    fake_model.set_output(
        likelyCause="Worn gib.", alternativeCauses=[alternative] * 5, followUps=["Where?"] * 9
    )

    *lines, result = request_events(client)

    answer = result["answer"]
    assert (len(answer["alternativeCauses"]), len(answer["followUps"]), len(lines)) == (3, 4, 8)


def test_new_measurement_reaches_the_model_and_the_answer(client, fake_model):
    answer = request_answer(
        client,
        priorTurns=[build_prior_turn()],
        evidence=[build_measurement("brake coil voltage", 0, "V")],
    )

    assert fake_model.get_last_job()["newEvidence"] == [
        {"measurement": "brake coil voltage", "reading": "0 V"}
    ]
    assert "0 V" in answer["likelyCause"]


def test_server_computes_the_value_of_a_calculation(client):
    question = "Car speed, 24 in sheave at 95.5 rpm, 2:1"

    calculation = request_answer(client, kind="calculate", question=question)["calculation"]

    assert calculation["value"] == pytest.approx(300.022, abs=0.001)
    assert calculation["resultUnit"] == "ft/min"


def test_value_supplied_by_the_model_is_ignored(client, fake_model):
    formula = {"expression": "2+", "inputs": [], "resultUnit": "", "value": 4}
    fake_model.set_output(likelyCause="The sum.", calculation=formula)

    assert request_answer(client, kind="calculate")["calculation"]["value"] is None


def test_number_computed_by_the_model_is_never_sent(client, fake_model):
    formula = {"expression": "2*3", "inputs": [], "resultUnit": ""}
    fake_model.set_output(likelyCause="Car speed. It is 317 fpm.", calculation=formula)

    events = request_events(client, kind="calculate")

    assert "317" not in json.dumps(events)
    assert events[-1]["answer"]["likelyCause"] == "Car speed."


@pytest.mark.parametrize(
    "fields",
    [
        {"question": "  ab  "},
        {"question": "a" * (limits.QUESTION_LENGTH + 1)},
        {"question": "car\0stalls"},
        {"equipmentType": "crane"},
        {"evidence": [build_observation("")]},
        {"evidence": [build_measurement("coil", None, "V")]},
        {"evidence": [build_measurement("coil", "Infinity", "V")]},
        {"priorTurns": [build_prior_turn()] * (limits.TURN_COUNT + 1)},
    ],
)
def test_invalid_request_costs_nothing(client, fake_model, count_free_turns, fields):
    assert post_turn(client, **fields).status_code == 422
    assert (fake_model.list_requests(), count_free_turns()) == ([], 0)


def test_question_length_counts_code_points(client):
    assert post_turn(client, question="🛗" * limits.QUESTION_LENGTH).status_code == 200


def test_headers_arrive_before_the_first_token(streaming_client, fake_model):
    fake_model.set_behavior(mode="stall")

    with streaming_client.stream("POST", "/ai/turn", json=build_turn_body()) as response:
        assert response.headers["content-type"].startswith("text/event-stream")


@pytest.fixture
def stalled_response(streaming_client, fake_model, account):
    """A signed-in turn whose model has sent the likely cause and then stalls."""
    fake_model.set_behavior(mode="stall_after_cause")
    with streaming_client.stream(
        "POST", "/ai/turn", json=build_turn_body(), headers=account.headers
    ) as response:
        events = read_events(response)
        assert next(events)["section"] == "likelyCause"
        yield response


def test_no_database_connection_is_held_during_a_stream(app, stalled_response):
    assert app.state.session_factory.kw["bind"].pool.checkedout() == 0


def test_cancel_aborts_the_model_request(stalled_response, fake_model):
    stalled_response.close()

    wait_until(lambda: fake_model.list_requests()[0]["isAborted"])
    assert QUESTION in fake_model.list_requests()[0]["body"]


def test_cancel_subtracts_the_free_turn(stalled_response, count_free_turns):
    assert count_free_turns() == 1

    stalled_response.close()

    wait_until(lambda: count_free_turns() == 0)
