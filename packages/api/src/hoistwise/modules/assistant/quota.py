"""Who may use the model: the free-turn quota and the rate limits."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.config import Settings
from hoistwise.errors import PaymentRequiredError
from hoistwise.modules.assistant.models import Installation
from hoistwise.modules.auth.models import User
from hoistwise.rate_limit import DAY, HOUR, MINUTE, count_request, decrement_request_count

# The app allows one. The margin covers a result that is sent but lost on a weak connection.
FREE_TURN_COUNT = 3
DAILY_CAP_KEY = "model:free"


@dataclass(frozen=True)
class Caller:
    installation_id: UUID
    address: str
    user: User | None
    # Evaluated once, so that a subscription cannot expire between two steps of a request.
    is_pro: bool


async def disable_synchronous_commit(database: AsyncSession) -> None:
    # All free requests lock the daily cap's row, so waiting for the disk would serialize them.
    # A database crash can lose the counts of its last moments, which is harmless.
    await database.execute(text("SET LOCAL synchronous_commit TO OFF"))


async def authorize_model_request(
    database: AsyncSession, settings: Settings, caller: Caller, *, is_turn: bool
) -> None:
    """Count a turn or a transcription and commit, or raise 402 or 429 and count nothing."""
    await disable_synchronous_commit(database)
    if caller.user and caller.is_pro:
        key = f"model:user:{caller.user.id}"
        await count_request(database, key, settings.pro_requests_per_minute, MINUTE)
    else:
        check_quota = count_free_turn if is_turn else has_free_turn
        if (caller.user and caller.user.free_diagnosis_used) or not await check_quota(
            database, caller
        ):
            raise PaymentRequiredError
        key = f"model:address:{caller.address}"
        await count_request(database, key, settings.free_requests_per_ip_per_hour, HOUR)
        await count_request(database, DAILY_CAP_KEY, settings.free_requests_per_day, DAY)
    await database.commit()


async def has_free_turn(database: AsyncSession, caller: Caller) -> bool:
    installation_count = await database.scalar(
        select(Installation.free_turn_count).where(Installation.id == caller.installation_id)
    )
    account_count = caller.user.free_turn_count if caller.user else 0
    return max(installation_count or 0, account_count) < FREE_TURN_COUNT


async def count_free_turn(database: AsyncSession, caller: Caller) -> bool:
    """Count a turn against the installation and the account; False if either has none left."""
    counted_id = await database.scalar(
        insert(Installation)
        .values(id=caller.installation_id, free_turn_count=1)
        .on_conflict_do_update(
            index_elements=[Installation.id],
            set_={"free_turn_count": Installation.free_turn_count + 1},
            where=Installation.free_turn_count < FREE_TURN_COUNT,
        )
        .returning(Installation.id)
    )
    if counted_id and caller.user:
        counted_id = await database.scalar(
            update(User)
            .where(User.id == caller.user.id, User.free_turn_count < FREE_TURN_COUNT)
            .values(free_turn_count=User.free_turn_count + 1)
            .returning(User.id)
        )
    return counted_id is not None


async def decrement_free_turn_count(database: AsyncSession, caller: Caller) -> None:
    await database.execute(
        update(Installation)
        .where(Installation.id == caller.installation_id)
        .values(free_turn_count=Installation.free_turn_count - 1)
    )
    if caller.user:
        await database.execute(
            update(User)
            .where(User.id == caller.user.id)
            .values(free_turn_count=User.free_turn_count - 1)
        )
    await database.commit()


async def decrement_daily_count(database: AsyncSession) -> None:
    """Subtract a request that the model failed, so that an outage does not exhaust the daily cap.

    It stays counted for its address, which bounds a caller who provokes failures.
    """
    await disable_synchronous_commit(database)
    await decrement_request_count(database, DAILY_CAP_KEY)
    await database.commit()
