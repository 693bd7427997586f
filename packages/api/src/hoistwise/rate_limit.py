"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import math
import time
from collections import Counter
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from hoistwise.database import Base
from hoistwise.errors import RateLimitedError

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def hash_key(key: str) -> str:
    # Keys contain email and IP addresses, which should not be stored as plain text.
    return hashlib.sha256(key.encode()).hexdigest()


async def count_request(database: AsyncSession, key: str, limit: int, window: timedelta) -> None:
    """Count a request for `key`, and raise `RateLimitedError` above `limit` per `window`.

    Does not commit `database`, so that several counters can share one transaction.
    """
    now = datetime.now(UTC)
    is_expired = RateLimitCounter.expires_at <= now
    result = await database.execute(
        insert(RateLimitCounter)
        .values(key_hash=hash_key(key), request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


async def enforce_rate_limit(
    database: AsyncSession, key: str, limit: int, window: timedelta
) -> None:
    """Call `count_request` and commit, so that the request counts even if it fails later."""
    await count_request(database, key, limit, window)
    await database.commit()


async def decrement_request_count(database: AsyncSession, key: str) -> None:
    """Subtract a request for `key` that failed because of the server. Does not commit."""
    await database.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == hash_key(key), RateLimitCounter.request_count > 0)
        .values(request_count=RateLimitCounter.request_count - 1)
    )


async def purge_expired_counters(database: AsyncSession) -> None:
    await database.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= datetime.now(UTC))
    )


class WorkerRateLimiter:
    """A fixed-window limit in one worker's memory, which protects its CPU without a query."""

    def __init__(self, window: timedelta) -> None:
        self._window_seconds = window.total_seconds()
        self._expires_at = -math.inf
        self._counts: Counter[str] = Counter()

    def count_request(self, key: str, limit: int, weight: int) -> None:
        """Add `weight` to the count of `key`; raise `RateLimitedError` if it is at `limit`."""
        now = time.monotonic()
        if now >= self._expires_at:
            self._counts.clear()
            self._expires_at = now + self._window_seconds
        if self._counts[key] >= limit:
            raise RateLimitedError(math.ceil(self._expires_at - now))
        self._counts[key] += weight
