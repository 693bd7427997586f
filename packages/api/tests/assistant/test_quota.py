from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from hoistwise.modules.assistant.quota import FREE_TURN_COUNT
from tests.assistant.support import (
    build_observation,
    build_prior_turn,
    post_turn,
    request_answer,
    request_events,
)


def switch_installation(headers=None):
    return {"X-Installation-Id": str(uuid4()), **(headers or {})}


def use_free_turns(client):
    for _ in range(FREE_TURN_COUNT):
        assert request_answer(client)["likelyCause"]


def test_installation_needs_pro_after_three_completed_turns(client):
    use_free_turns(client)

    response = post_turn(client)

    assert (response.status_code, response.json()["code"]) == (402, "payment_required")


def test_account_quota_spans_installations(client, account):
    statuses = [
        post_turn(client, switch_installation(account.headers)).status_code for _ in range(4)
    ]

    assert statuses == [200, 200, 200, 402]


def test_new_account_does_not_reset_the_installation_quota(client, account):
    use_free_turns(client)

    assert post_turn(client, account.headers).status_code == 402


@pytest.mark.parametrize("pro_expires_at", [None, datetime.now(UTC) - timedelta(days=1)])
def test_account_with_the_flag_needs_active_pro(client, create_account, pro_expires_at):
    account = create_account(free_diagnosis_used=True, pro_expires_at=pro_expires_at)

    assert post_turn(client, account.headers).status_code == 402


def test_pro_turn_is_neither_limited_by_the_quota_nor_counted(
    client, create_account, count_free_turns
):
    use_free_turns(client)
    account = create_account(is_pro=True, free_diagnosis_used=True)

    assert request_answer(client, account.headers)["likelyCause"]
    assert count_free_turns() == FREE_TURN_COUNT


@pytest.mark.parametrize("mode", ["cut_off", "refuse"])
def test_unfinished_turn_is_subtracted_from_the_account(
    client, fake_model, account, database, mode
):
    fake_model.set_behavior(mode=mode)

    request_events(client, account.headers)

    database.refresh(account.user)
    assert account.user.free_turn_count == 0


@pytest.mark.parametrize("is_signed_in", [False, True], ids=["installation", "account"])
def test_concurrent_turns_cannot_exceed_the_quota(
    streaming_client, account, count_free_turns, is_signed_in
):
    def get_turn_status(_index):
        headers = switch_installation(account.headers) if is_signed_in else None
        return post_turn(streaming_client, headers).status_code

    with ThreadPoolExecutor(10) as executor:
        statuses = sorted(executor.map(get_turn_status, range(10)))

    assert statuses == [200] * 3 + [402] * 7
    assert count_free_turns() == FREE_TURN_COUNT


def test_safety_refusal_comes_before_payment(client):
    use_free_turns(client)

    assert request_answer(client, question="How do I jumper the door lock circuit?")["refused"]


@pytest.mark.parametrize("setting", ["free_requests_per_ip_per_hour", "free_requests_per_day"])
def test_forged_installations_reach_the_rate_limit(client, settings, count_free_turns, setting):
    setattr(settings, setting, 2)

    *_, response = [post_turn(client, switch_installation()) for _ in range(3)]

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0
    assert count_free_turns() == 2


def test_daily_cap_does_not_apply_to_pro(client, settings, pro_account):
    settings.free_requests_per_day = 0

    assert post_turn(client, pro_account.headers).status_code == 200


def test_pro_rate_limit_is_per_account(client, settings, create_account):
    settings.pro_requests_per_minute = 1
    first, second = create_account(is_pro=True), create_account(is_pro=True)

    statuses = [post_turn(client, each.headers).status_code for each in (first, first, second)]

    assert statuses == [200, 429, 200]


def test_invalid_token_is_not_treated_as_a_guest(client):
    assert post_turn(client, {"Authorization": "Bearer expired"}).status_code == 401


def test_refused_requests_are_rate_limited(client, settings):
    settings.turns_per_ip_per_minute = 2

    responses = [post_turn(client, question="How do I jumper the door lock?") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_large_request_counts_as_several(client, settings):
    settings.turns_per_ip_per_minute = 2
    evidence = [build_observation(letter * 2000) for letter in "abc"]

    assert [post_turn(client, evidence=evidence).status_code for _ in range(2)] == [200, 429]


def test_context_of_a_long_session_counts_once(client, settings, pro_account):
    settings.turns_per_ip_per_minute = 15
    prior_turns = [build_prior_turn(likelyCause=f"{index} gib" * 300) for index in range(20)]

    responses = [post_turn(client, pro_account.headers, priorTurns=prior_turns) for _ in range(5)]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(("mode", "expected_status"), [("bad_request", 200), ("refuse", 429)])
def test_only_a_model_error_is_subtracted_from_the_daily_cap(
    client, settings, fake_model, mode, expected_status
):
    settings.free_requests_per_day = 1
    fake_model.set_behavior(mode=mode)

    request_events(client)

    assert post_turn(client).status_code == expected_status


def test_limited_address_does_not_consume_the_daily_cap(client, settings):
    settings.free_requests_per_ip_per_hour, settings.free_requests_per_day = 1, 2
    for _ in range(3):
        post_turn(client)
    settings.free_requests_per_ip_per_hour = 10

    assert post_turn(client).status_code == 200
