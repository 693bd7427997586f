from unittest.mock import Mock

import pytest
from sqlalchemy import update

from hoistwise.modules.billing.errors import InvalidPurchaseError
from hoistwise.modules.billing.models import UNCONFIRMED_RENEWAL_PERIOD, Purchase
from hoistwise.modules.billing.refresh import refresh_subscriptions
from tests.billing.conftest import get_date

pytestmark = pytest.mark.anyio


@pytest.fixture
def run_job(session_factory, store_verifiers):
    return lambda: refresh_subscriptions(session_factory, store_verifiers)


@pytest.fixture
def create_subscription(store, send_purchase):
    def buy_subscription(expires_at):
        token = store.create_purchase(expires_at)
        send_purchase(store, token)
        return token

    return buy_subscription


@pytest.fixture
def set_checked_at(database):
    def set_date(checked_at):
        database.execute(update(Purchase).values(checked_at=checked_at))
        database.commit()

    return set_date


async def test_renewal_near_expiry_extends_pro(store, create_subscription, run_job, get_user):
    expires_at = get_date(30)
    store.renew_purchase(create_subscription(get_date(0.5)), expires_at)

    await run_job()

    assert get_user().pro_expires_at == expires_at


async def test_recently_checked_purchase_is_skipped(store, create_subscription, run_job, get_user):
    store.refund_purchase(create_subscription(get_date(20)))

    await run_job()

    assert get_user().pro_active


async def test_missed_refund_is_found_after_a_day(
    store, create_subscription, set_checked_at, run_job, get_user
):
    store.refund_purchase(create_subscription(get_date(20)))
    set_checked_at(get_date(-1.1))

    await run_job()

    assert not get_user().pro_active


async def test_outage_keeps_the_paid_period(
    store, create_subscription, set_checked_at, run_job, get_user
):
    expires_at = get_date(20)
    create_subscription(expires_at)
    set_checked_at(get_date(-2))
    store.error_status = 500

    await run_job()

    assert get_user().pro_expires_at == expires_at


async def test_outage_at_renewal_extends_access_once(store, create_subscription, run_job, get_user):
    expires_at = get_date(-0.1)
    create_subscription(expires_at)
    store.error_status = 500

    await run_job()
    await run_job()

    assert get_user().pro_expires_at == expires_at + UNCONFIRMED_RENEWAL_PERIOD


async def test_extension_ends_when_the_store_reports_expiry(
    store, create_subscription, run_job, get_user
):
    token = create_subscription(get_date(-0.1))
    store.error_status = 500
    await run_job()
    store.error_status = None
    store.expire_purchase(token)

    await run_job()

    assert not get_user().pro_active


async def test_outage_does_not_extend_a_cancelled_purchase(
    store, create_subscription, run_job, get_user
):
    expires_at = get_date(0.5)
    store.cancel_renewal(create_subscription(expires_at))
    await run_job()
    store.error_status = 500

    await run_job()

    assert get_user().pro_expires_at == expires_at


async def test_outage_of_one_store_does_not_stop_the_other(
    apple, google, send_purchase, create_account, run_job, get_user
):
    send_purchase(apple, apple.create_purchase(get_date(0.1)), create_account())
    token = google.create_purchase(get_date(0.5))
    send_purchase(google, token)
    expires_at = get_date(30)
    google.renew_purchase(token, expires_at)
    apple.error_status = 500

    await run_job()

    assert get_user().pro_expires_at == expires_at


async def test_purchase_unknown_to_the_store_is_fetched_once_a_day(
    store, store_verifiers, create_subscription, set_checked_at, run_job, monkeypatch
):
    create_subscription(get_date(20))
    set_checked_at(get_date(-2))
    fetch_status = Mock(side_effect=InvalidPurchaseError)
    monkeypatch.setattr(store_verifiers[store.name], "fetch_status", fetch_status)

    await run_job()
    await run_job()

    assert fetch_status.call_count == 1
