"""Stores the status of purchases and derives each owner's `pro_expires_at` from them."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.errors import UnauthorizedError
from hoistwise.modules.auth.models import User
from hoistwise.modules.billing.models import Purchase
from hoistwise.modules.billing.verifiers import Store, SubscriptionStatus
from hoistwise.modules.events.service import publish_event


async def record_status(
    database: AsyncSession,
    store: Store,
    status: SubscriptionStatus,
    checked_at: datetime,
    new_owner_id: UUID | None = None,
) -> None:
    """Record status, and move the purchase to new_owner_id if given.

    Without new_owner_id, a purchase keeps its owner or inherits the owner of the one it replaces.
    If it has neither, it is ignored: the app sends it when the user next opens it.
    """
    owner_id = (
        new_owner_id
        or await find_owner_id(database, store, status.purchase_id)
        or await find_owner_id(database, store, status.replaced_purchase_id)
    )
    if owner_id is None or not await lock_account_key(database, owner_id):
        if new_owner_id:
            raise UnauthorizedError
        return

    purchase = await lock_purchase(database, store, status.purchase_id, owner_id, checked_at)
    affected_user_ids = {purchase.user_id, owner_id}
    purchase.user_id = new_owner_id or purchase.user_id
    # A slow response must not overwrite the result of a later request, such as a refund.
    if checked_at >= purchase.checked_at and not purchase.is_replaced:
        apply_status(purchase, status, checked_at)

    if replaced_id := status.replaced_purchase_id:
        replaced = await lock_purchase(database, store, replaced_id, owner_id, checked_at)
        apply_status(replaced, SubscriptionStatus(replaced_id), checked_at)
        replaced.is_replaced = True
        affected_user_ids.add(replaced.user_id)

    await update_pro_expiry(database, affected_user_ids)


async def lock_account_key(database: AsyncSession, user_id: UUID) -> bool:
    """Block the account's deletion until the transaction ends; False if it is already deleted."""
    query = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    return await database.scalar(query) is not None


async def update_checked_at(
    database: AsyncSession, store: Store, purchase_id: str, checked_at: datetime
) -> None:
    await database.execute(
        update(Purchase)
        .where(Purchase.store == store, Purchase.purchase_id == purchase_id)
        .where(Purchase.checked_at < checked_at)
        .values(checked_at=checked_at)
    )


def apply_status(purchase: Purchase, status: SubscriptionStatus, checked_at: datetime) -> None:
    if status.expires_at is not None:
        purchase.expires_at = status.expires_at
    elif purchase.expires_at is not None:
        # A past date, not None, tells the app that the user is a former subscriber.
        purchase.expires_at = min(purchase.expires_at, checked_at)
    purchase.will_renew = status.will_renew
    purchase.is_renewal_unconfirmed = False
    purchase.checked_at = checked_at


async def find_owner_id(
    database: AsyncSession, store: Store, purchase_id: str | None
) -> UUID | None:
    return await database.scalar(
        select(Purchase.user_id).where(Purchase.store == store, Purchase.purchase_id == purchase_id)
    )


async def lock_purchase(
    database: AsyncSession, store: Store, purchase_id: str, owner_id: UUID, checked_at: datetime
) -> Purchase:
    """Lock the purchase's row, after inserting it for owner_id if it does not exist."""
    await database.execute(
        insert(Purchase)
        .values(store=store, purchase_id=purchase_id, user_id=owner_id, checked_at=checked_at)
        .on_conflict_do_nothing()
    )
    return await database.get_one(
        Purchase, (store, purchase_id), with_for_update=True, populate_existing=True
    )


async def update_pro_expiry(database: AsyncSession, user_ids: Iterable[UUID]) -> None:
    # The fixed order prevents deadlocks. FOR NO KEY UPDATE does not wait for foreign key checks.
    users = await database.scalars(
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for user in users:
        purchases = await database.scalars(select(Purchase).where(Purchase.user_id == user.id))
        expiry_dates = (purchase.access_expires_at for purchase in purchases)
        pro_expires_at = max(filter(None, expiry_dates), default=None)
        if pro_expires_at != user.pro_expires_at:
            user.pro_expires_at = pro_expires_at
            await publish_event(database, user.id, "subscription")
