"""Asks an app store for the current status of a purchase, then records it.

Call these functions outside a transaction, so that a slow store holds no database connection.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.modules.billing.errors import InvalidPurchaseError, StoreNotConfiguredError
from hoistwise.modules.billing.records import record_status, update_checked_at
from hoistwise.modules.billing.verifiers import Store, StoreVerifier, StoreVerifiers

STORE_THREAD_COUNT = 16

Result = TypeVar("Result")

logger = structlog.get_logger(__name__)
# A separate pool, so that a store outage cannot occupy the threads that sign-in and DNS use.
store_executor = ThreadPoolExecutor(STORE_THREAD_COUNT, thread_name_prefix="store")


async def call_store(
    verifiers: StoreVerifiers, store: Store, operation: Callable[[StoreVerifier], Result]
) -> Result:
    if store not in verifiers:
        raise StoreNotConfiguredError(f"The server has no credentials for store={store}.")
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(store_executor, operation, verifiers[store])


async def claim_purchase(
    database: AsyncSession, verifiers: StoreVerifiers, store: Store, token: str, user_id: UUID
) -> None:
    checked_at = datetime.now(UTC)
    status = await call_store(verifiers, store, lambda verifier: verifier.verify_purchase(token))
    await record_status(database, store, status, checked_at, new_owner_id=user_id)


async def refresh_purchase(
    database: AsyncSession, verifiers: StoreVerifiers, store: Store, purchase_id: str
) -> None:
    checked_at = datetime.now(UTC)
    try:
        status = await call_store(
            verifiers, store, lambda verifier: verifier.fetch_status(purchase_id)
        )
    except InvalidPurchaseError:
        # A retry cannot succeed. The period that is already recorded stays paid for.
        logger.warning("purchase_unknown_to_store", store=store)
        await update_checked_at(database, store, purchase_id, checked_at)
        return
    await record_status(database, store, status, checked_at)


async def process_notification(
    database: AsyncSession,
    verifiers: StoreVerifiers,
    store: Store,
    payload: str,
    bearer_token: str | None = None,
) -> None:
    """Use a notification only as a reason to refetch, so duplicates and reordering are harmless."""
    purchase_id = await call_store(
        verifiers, store, lambda verifier: verifier.verify_notification(payload, bearer_token)
    )
    if purchase_id is not None:
        await refresh_purchase(database, verifiers, store, purchase_id)
