from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import psycopg
import pytest
from sqlalchemy import delete

from hoistwise.modules.auth.models import User
from hoistwise.modules.billing.router import PURCHASES_PER_USER_PER_MINUTE
from hoistwise.modules.events.service import NOTIFICATION_CHANNEL, Notification
from tests.billing.conftest import get_date


def test_active_purchase_grants_pro_until_its_expiry(store, send_purchase):
    expires_at = get_date(30)

    user = send_purchase(store, store.create_purchase(expires_at)).json()

    assert user["proActive"] is True
    assert datetime.fromisoformat(user["proExpiresAt"]) == expires_at


def test_purchase_requires_sign_in(client, apple):
    body = {"store": "apple", "purchaseToken": apple.create_purchase()}

    assert client.post("/billing/purchases", json=body).status_code == 401


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "..", "a/../b", "a?b", "é"])
def test_malformed_token_is_rejected(store, send_purchase, token):
    response = send_purchase(store, token)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")


@pytest.mark.parametrize("field", ["bundleId", "productId"])
def test_purchase_of_another_app_or_product_grants_nothing(store, send_purchase, get_user, field):
    response = send_purchase(store, store.create_purchase(**{field: "com.example.other"}))

    assert response.json()["code"] == "invalid_purchase"
    assert not get_user().pro_active


@pytest.mark.parametrize("change", ["expire_purchase", "refund_purchase", "start_billing_retry"])
def test_ended_purchase_grants_nothing(store, send_purchase, change):
    token = store.create_purchase()
    getattr(store, change)(token)

    assert send_purchase(store, token).json()["proActive"] is False


def test_active_status_with_a_past_expiry_grants_nothing(store, send_purchase):
    assert send_purchase(store, store.create_purchase(get_date(-1))).json()["proActive"] is False


def test_cancelled_purchase_grants_pro_until_its_expiry(store, send_purchase):
    token = store.create_purchase()
    store.cancel_renewal(token)

    assert send_purchase(store, token).json()["proActive"] is True


def test_grace_period_grants_pro_until_it_ends(store, send_purchase, get_user):
    token = store.create_purchase(get_date(-1))
    expires_at = get_date(15)
    store.start_grace_period(token, expires_at)

    send_purchase(store, token)

    assert get_user().pro_expires_at == expires_at


def test_old_token_of_a_renewed_subscription_grants_pro(store, send_purchase):
    token = store.create_purchase(get_date(-1))
    store.renew_purchase(token, get_date(29))

    assert send_purchase(store, token).json()["proActive"] is True


def test_replayed_token_does_not_undo_a_refund(store, send_purchase, send_notification):
    token = store.create_purchase()
    send_purchase(store, token)
    store.refund_purchase(token)
    send_notification(store, store.create_notification(token))

    assert send_purchase(store, token).json()["proActive"] is False


def test_restore_into_another_account_moves_pro(store, send_purchase, get_user, create_account):
    token = store.create_purchase()
    send_purchase(store, token)

    response = send_purchase(store, token, create_account())

    assert response.json()["proActive"] is True
    assert not get_user().pro_active


def test_concurrent_restores_leave_one_owner(google, send_purchase, get_user, create_account):
    token = google.create_purchase()
    accounts = [create_account() for _ in range(6)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda owner: send_purchase(google, token, owner), accounts))

    assert {response.status_code for response in responses} == {200}
    assert sum(get_user(owner).pro_active for owner in accounts) == 1


def test_refund_in_one_store_keeps_the_other_subscription(apple, google, send_purchase, get_user):
    expires_at = get_date(10)
    send_purchase(google, google.create_purchase(expires_at))
    token = apple.create_purchase()
    send_purchase(apple, token)
    apple.refund_purchase(token)

    send_purchase(apple, token)

    assert get_user().pro_expires_at == expires_at


@pytest.mark.parametrize("error_status", [401, 429, 500])
def test_store_error_keeps_paid_access(store, send_purchase, get_user, error_status):
    token = store.create_purchase()
    send_purchase(store, token)
    store.error_status = error_status

    response = send_purchase(store, token)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")
    assert get_user().pro_active


def test_unreachable_store_is_a_retryable_error(
    store, send_purchase, store_server, closed_port, monkeypatch
):
    monkeypatch.setattr(store_server, "url", f"http://127.0.0.1:{closed_port}")

    assert send_purchase(store, store.create_purchase()).status_code == 503


def test_move_publishes_one_event_to_each_account(
    google, send_purchase, account, create_account, database_url
):
    token = google.create_purchase()
    send_purchase(google, token)
    new_owner = create_account()

    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
        send_purchase(google, token, new_owner)
        messages = list(connection.notifies(timeout=10, stop_after=2))

    events = [Notification.model_validate_json(message.payload) for message in messages]
    assert {(event.user_id, event.event_type) for event in events} == {
        (account.user.id, "subscription"),
        (new_owner.user.id, "subscription"),
    }


def test_purchases_are_rate_limited(google, send_purchase):
    for _ in range(PURCHASES_PER_USER_PER_MINUTE):
        send_purchase(google, "..")

    assert send_purchase(google, "..").status_code == 429


def test_account_deleted_during_verification_is_unauthorized(
    google, store_verifiers, send_purchase, engine, monkeypatch
):
    verify_purchase = store_verifiers["google"].verify_purchase

    def delete_account_and_verify(token):
        with engine.begin() as connection:
            connection.execute(delete(User))
        return verify_purchase(token)

    monkeypatch.setattr(store_verifiers["google"], "verify_purchase", delete_account_and_verify)

    assert send_purchase(google, google.create_purchase()).status_code == 401
