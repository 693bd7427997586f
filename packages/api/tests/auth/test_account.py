from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import func, select

from hoistwise.database import Base
from hoistwise.modules.auth.models import User
from hoistwise_dev.seed import PRO_EMAIL, seed_database


def get_status_code(client, headers):
    return client.get("/me", headers=headers).status_code


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer invalid", "Basic YTpi"])
def test_missing_or_malformed_token_is_401(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_401(client, account, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, key, algorithm)

    assert get_status_code(client, {"Authorization": f"Bearer {forged_token}"}) == 401


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 401)])
def test_token_lasts_90_days(client, sign_in, day_count, expected_status):
    headers = sign_in()

    with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
        assert get_status_code(client, headers) == expected_status


def test_sign_out_revokes_only_its_own_token(client, sign_in):
    devices = [sign_in(), sign_in()]

    client.post("/auth/sign-out", headers=devices[0])

    assert [get_status_code(client, headers) for headers in devices] == [401, 200]


@pytest.mark.parametrize(("year", "expected"), [(2020, False), (2999, True)])
def test_pro_is_active_until_it_expires(client, create_account, year, expected):
    account = create_account(pro_expires_at=datetime(year, 1, 2, tzinfo=UTC))

    user = client.get("/me", headers=account.headers).json()

    assert (user["proActive"], user["proExpiresAt"]) == (expected, f"{year}-01-02T00:00:00.000Z")


def test_free_diagnosis_flag_never_returns_to_false(client, account):
    for value in (True, False):
        client.patch("/me", json={"freeDiagnosisUsed": value}, headers=account.headers)

    assert client.get("/me", headers=account.headers).json()["freeDiagnosisUsed"] is True


def test_client_cannot_grant_itself_pro(client, account):
    body = {"freeDiagnosisUsed": True, "proActive": True, "proExpiresAt": "2999-01-01T00:00:00Z"}

    assert client.patch("/me", json=body, headers=account.headers).json()["proActive"] is False


def test_account_deletion_revokes_every_token(client, sign_in):
    devices = [sign_in(), sign_in()]

    client.delete("/me", headers=devices[0])

    assert [get_status_code(client, headers) for headers in devices] == [401, 401]


def test_account_deletion_keeps_other_accounts(client, account, pro_account):
    client.delete("/me", headers=account.headers)

    assert get_status_code(client, pro_account.headers) == 200


@pytest.mark.anyio
async def test_account_deletion_erases_all_rows(
    client, settings, database, request_code, verify_code
):
    await seed_database(settings)
    token = verify_code(request_code(PRO_EMAIL), PRO_EMAIL).json()["token"]
    request_code(PRO_EMAIL)

    client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    nonempty_table_names = [
        table.name
        for table in Base.metadata.sorted_tables
        if database.scalar(select(func.count()).select_from(table))
    ]
    assert nonempty_table_names == ["rate_limit_counters"]


def test_every_reference_to_a_user_cascades_on_delete():
    delete_actions = {
        foreign_key.ondelete
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
    }

    assert delete_actions == {"CASCADE"}
