import pytest

from tests.billing.conftest import get_date
from tests.billing.mock_google import SERVICE_ACCOUNT_KEY


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED", "PAUSED", "UNSPECIFIED"])
def test_unpaid_state_grants_nothing(google, send_purchase, state):
    token = google.create_purchase()
    google.set_state(token, state)

    assert send_purchase(google, token).json()["proActive"] is False


def test_replaced_token_grants_nothing_to_another_account(google, send_purchase, create_account):
    replaced_token = google.create_purchase()
    send_purchase(google, google.create_purchase(linkedPurchaseToken=replaced_token))

    assert send_purchase(google, replaced_token, create_account()).json()["proActive"] is False


def test_pending_replacement_keeps_the_current_purchase(google, send_purchase):
    current_token = google.create_purchase()
    send_purchase(google, current_token)
    pending_token = google.create_purchase(linkedPurchaseToken=current_token)
    google.set_state(pending_token, "PENDING")

    assert send_purchase(google, pending_token).json()["proActive"] is True


def test_replacement_inherits_the_owner(google, send_purchase, send_notification, get_user):
    replaced_token = google.create_purchase()
    send_purchase(google, replaced_token)
    expires_at = get_date(60)
    token = google.create_purchase(expires_at, linkedPurchaseToken=replaced_token)

    send_notification(google, google.create_notification(token))

    assert get_user().pro_expires_at == expires_at


def test_voided_purchase_notification_ends_pro(google, send_purchase, send_notification, get_user):
    token = google.create_purchase()
    send_purchase(google, token)
    google.refund_purchase(token)

    send_notification(google, google.create_notification(token, "voidedPurchaseNotification"))

    assert not get_user().pro_active


@pytest.mark.parametrize(
    "overrides",
    [
        {"key": SERVICE_ACCOUNT_KEY},
        {"aud": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"iss": "https://other.example.com"},
        {"exp": 1},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_notification_with_an_invalid_push_token_is_rejected(google, send_notification, overrides):
    notification = google.create_notification(google.create_purchase(), **overrides)

    assert send_notification(google, notification).status_code == 401


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer a.b.c"}])
def test_notification_without_a_push_token_is_rejected(google, send_notification, headers):
    notification = google.create_notification(google.create_purchase()) | {"headers": headers}

    assert send_notification(google, notification).status_code == 401


def test_test_notification_is_acknowledged(google, send_notification):
    notification = google.create_notification(None, "testNotification")

    assert send_notification(google, notification).status_code == 204


def test_notification_with_malformed_data_is_rejected(google, send_notification):
    notification = google.create_notification(None) | {"json": {"message": {"data": "é"}}}

    assert send_notification(google, notification).status_code == 422
