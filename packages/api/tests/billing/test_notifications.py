from datetime import UTC, datetime

import pytest

from hoistwise.modules.billing.records import record_status
from hoistwise.modules.billing.verifiers import SubscriptionStatus
from tests.billing.conftest import get_date


@pytest.fixture
def token(store, send_purchase):
    token = store.create_purchase()
    send_purchase(store, token)
    return token


def test_renewal_extends_pro(store, token, send_notification, get_user):
    expires_at = get_date(60)
    store.renew_purchase(token, expires_at)

    response = send_notification(store, store.create_notification(token))

    assert response.status_code == 204
    assert get_user().pro_expires_at == expires_at


def test_refund_ends_pro_with_a_past_expiry(store, token, send_notification, get_user):
    store.refund_purchase(token)

    send_notification(store, store.create_notification(token))

    assert get_user().pro_expires_at <= datetime.now(UTC)


def test_duplicate_notification_changes_nothing(store, token, send_notification, get_user):
    store.refund_purchase(token)
    notification = store.create_notification(token)
    send_notification(store, notification)
    expected_expiry = get_user().pro_expires_at

    response = send_notification(store, notification)

    assert response.status_code == 204
    assert get_user().pro_expires_at == expected_expiry


def test_late_renewal_notification_does_not_undo_a_refund(
    store, token, send_notification, get_user
):
    renewal_notification = store.create_notification(token)
    store.refund_purchase(token)
    send_notification(store, store.create_notification(token))

    send_notification(store, renewal_notification)

    assert not get_user().pro_active


def test_store_outage_asks_for_redelivery(store, token, send_notification, get_user):
    store.error_status = 500

    response = send_notification(store, store.create_notification(token))

    assert response.status_code == 503
    assert get_user().pro_active


def test_notification_for_an_unclaimed_purchase_is_acknowledged(store, send_notification):
    notification = store.create_notification(store.create_purchase())

    assert send_notification(store, notification).status_code == 204


@pytest.mark.anyio
async def test_slow_status_response_does_not_undo_a_refund(session_factory, account, get_user):
    refunded = SubscriptionStatus("token")
    active = SubscriptionStatus("token", get_date(30))

    for status, checked_at in ((refunded, get_date(0)), (active, get_date(-1))):
        async with session_factory.begin() as database:
            await record_status(database, "google", status, checked_at, account.user.id)

    assert not get_user().pro_active
