from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from hoistwise.modules.auth.models import SignInCode
from tests.auth.conftest import EMAIL


def create_wrong_code(*valid_codes):
    return next(code for code in ("000000", "111111", "222222") if code not in valid_codes)


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_unknown_email_creates_a_free_account(request_code, verify_code):
    user = verify_code(request_code()).json()["user"]

    assert user == {
        "id": user["id"],
        "email": EMAIL,
        "proActive": False,
        "proExpiresAt": None,
        "freeDiagnosisUsed": False,
    }


def test_email_case_and_surrounding_spaces_are_ignored(create_account, request_code, verify_code):
    account = create_account(email=EMAIL)

    response = verify_code(request_code(" Mechanic@Example.COM "), "MECHANIC@example.com")

    assert response.json()["user"]["id"] == str(account.user.id)


@pytest.mark.parametrize("separator", [" ", "-"])
def test_code_is_accepted_with_a_separator(request_code, verify_code, separator):
    code = request_code()

    assert verify_code(f"{code[:3]}{separator}{code[3:]}").status_code == 200


@pytest.mark.parametrize("email", ["", "mechanic", "a@b", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_email_is_rejected_without_a_message(client, inbox, email):
    response = client.post("/auth/code", json={"email": email})

    assert (response.status_code, inbox.latest_messages) == (422, {})


def test_code_is_stored_only_as_an_argon2id_hash(request_code, database):
    request_code()

    assert database.scalar(select(SignInCode.code_hash)).startswith("$argon2id$")


def test_responses_do_not_reveal_whether_an_account_exists(client, inbox, account):
    def get_responses(email):
        responses = [
            client.post("/auth/verify", json={"email": email, "code": "000000"}),
            client.post("/auth/code", json={"email": email}),
        ]
        return [(response.status_code, response.text) for response in responses]

    assert get_responses(account.user.email) == get_responses("unknown@example.com")


def test_code_works_once(request_code, verify_code):
    code = request_code()

    assert [verify_code(code).status_code for _ in range(2)] == [200, 400]


def test_parallel_requests_redeem_a_code_once(request_code, verify_code):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(verify_code, [request_code()] * 8))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 7}


def test_earlier_code_works_after_a_resend(request_code, verify_code):
    first_code = request_code()
    request_code()

    assert verify_code(first_code).status_code == 200


def test_code_does_not_work_for_another_email(request_code, verify_code):
    assert verify_code(request_code(), "other@example.com").status_code == 400


def test_code_works_just_before_ten_minutes(request_code, verify_code):
    code = request_code()

    with advance_clock(minutes=9, seconds=30):
        assert verify_code(code).status_code == 200


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()

    with advance_clock(minutes=10):
        assert verify_code(code).json()["code"] == "code_expired"


def test_code_works_after_four_failed_attempts(request_code, verify_code):
    code = request_code()
    for _ in range(4):
        verify_code(create_wrong_code(code))

    assert verify_code(code).status_code == 200


def test_five_failed_attempts_across_a_resend_invalidate_all_codes(request_code, verify_code):
    codes = [request_code()]
    for _ in range(3):
        verify_code(create_wrong_code(*codes))
    codes.append(request_code())
    for _ in range(2):
        verify_code(create_wrong_code(*codes))

    assert [verify_code(code).json()["code"] for code in codes] == ["code_locked"] * 2


def test_new_code_works_after_a_lock(request_code, verify_code):
    wrong_code = create_wrong_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)

    assert verify_code(request_code()).status_code == 200


def test_parallel_guesses_cannot_exceed_five_attempts(request_code, verify_code, database):
    with ThreadPoolExecutor(30) as executor:
        responses = list(executor.map(verify_code, [create_wrong_code(request_code())] * 30))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"invalid_code": 4, "code_locked": 26}
    assert database.scalar(select(SignInCode.failed_attempt_count)) == 5


@pytest.mark.parametrize(
    ("path", "setting_name", "second_email"),
    [
        ("/auth/code", "codes_per_email_per_hour", EMAIL.upper()),
        ("/auth/code", "codes_per_ip_per_hour", "other@example.com"),
        ("/auth/verify", "verifications_per_email_per_hour", EMAIL.upper()),
        ("/auth/verify", "verifications_per_ip_per_hour", "other@example.com"),
    ],
)
def test_requests_are_rate_limited(client, inbox, settings, path, setting_name, second_email):
    setattr(settings, setting_name, 1)
    client.post(path, json={"email": EMAIL, "code": "000000"})

    response = client.post(path, json={"email": second_email, "code": "000000"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
