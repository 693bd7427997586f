"""The periodic job that keeps subscriptions current when a store notification is lost."""

import asyncio
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from hoistwise.modules.billing.errors import StoreUnavailableError
from hoistwise.modules.billing.models import Purchase
from hoistwise.modules.billing.records import update_pro_expiry
from hoistwise.modules.billing.service import STORE_THREAD_COUNT, refresh_purchase
from hoistwise.modules.billing.verifiers import StoreVerifiers

NEAR_EXPIRY_WINDOW = timedelta(days=1)
MAX_STATUS_AGE = timedelta(days=1)
# Both stores retry a failed payment for up to 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)

logger = structlog.get_logger(__name__)


async def refresh_subscriptions(
    session_factory: async_sessionmaker[AsyncSession], verifiers: StoreVerifiers
) -> None:
    """Refresh purchases near expiry on every run, and other recent purchases once a day."""
    now = datetime.now(UTC)
    async with session_factory() as database:
        purchases = await database.scalars(
            select(Purchase)
            .where(
                Purchase.store.in_(verifiers),
                ~Purchase.is_replaced,
                Purchase.expires_at > now - BILLING_RETRY_PERIOD,
                or_(
                    Purchase.expires_at.between(now - NEAR_EXPIRY_WINDOW, now + NEAR_EXPIRY_WINDOW),
                    Purchase.checked_at < now - MAX_STATUS_AGE,
                ),
            )
            .order_by(Purchase.will_renew.desc(), Purchase.expires_at)
        )
        due_purchases = iter(purchases.all())

    async def consume_due_purchases() -> None:
        for purchase in due_purchases:
            try:
                await refresh_due_purchase(session_factory, verifiers, purchase)
            except Exception:
                # One purchase must not stop the others; the next run retries it.
                logger.exception("purchase_refresh_failed", store=purchase.store)

    await asyncio.gather(*(consume_due_purchases() for _ in range(STORE_THREAD_COUNT)))


async def refresh_due_purchase(
    session_factory: async_sessionmaker[AsyncSession], verifiers: StoreVerifiers, purchase: Purchase
) -> None:
    async with session_factory.begin() as database:
        try:
            await refresh_purchase(database, verifiers, purchase.store, purchase.purchase_id)
        except StoreUnavailableError as error:
            logger.warning("store_unavailable", store=purchase.store, reason=error.message)
            await mark_renewal_unconfirmed(database, purchase)


async def mark_renewal_unconfirmed(database: AsyncSession, purchase: Purchase) -> None:
    """Extend access if a renewal is due, because the store may have charged for it already."""
    owner_ids = await database.scalars(
        update(Purchase)
        .where(
            Purchase.store == purchase.store,
            Purchase.purchase_id == purchase.purchase_id,
            Purchase.will_renew,
            Purchase.expires_at < datetime.now(UTC) + NEAR_EXPIRY_WINDOW,
        )
        .values(is_renewal_unconfirmed=True)
        .returning(Purchase.user_id)
    )
    await update_pro_expiry(database, owner_ids.all())
