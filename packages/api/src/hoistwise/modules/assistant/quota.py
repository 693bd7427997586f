"""Who may use the model: the free-turn quota and the rate limits."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.config import Settings
from hoistwise.errors import PaymentRequiredError
from hoistwise.modules.assistant.models import Installation
from hoistwise.modules.auth.models import User
from hoistwise.rate_limit import DAY, HOUR, MINUTE, enforce_rate_limit

# The app allows one. The margin covers a result that is sent but lost on a weak connection.
FREE_TURN_COUNT = 3


@dataclass(frozen=True)
class Caller:
    installation_id: UUID
    address: str
    user: User | None

    @property
    def is_pro(self) -> bool:
        return self.user is not None and self.user.pro_active


async def authorize_model_request(
    database: AsyncSession, settings: Settings, caller: Caller
) -> None:
    """Raise 402 or 429 unless `caller` may send a turn or a transcription. Commits `database`."""
    user = caller.user
    if user and user.pro_active:
        pro_limit = settings.pro_requests_per_minute
        await enforce_rate_limit(database, f"model:user:{user.id}", pro_limit, MINUTE)
        return

    if user and (user.free_diagnosis_used or user.free_turn_count >= FREE_TURN_COUNT):
        raise PaymentRequiredError
    installation_turn_count = await database.scalar(
        select(Installation.free_turn_count).where(Installation.id == caller.installation_id)
    )
    if (installation_turn_count or 0) >= FREE_TURN_COUNT:
        raise PaymentRequiredError
    # The address is checked first, so that one address cannot exhaust the daily cap.
    address_limit = settings.free_requests_per_ip_per_hour
    await enforce_rate_limit(database, f"model:address:{caller.address}", address_limit, HOUR)
    await enforce_rate_limit(database, "model:free", settings.free_requests_per_day, DAY)


async def count_free_turn(database: AsyncSession, caller: Caller) -> None:
    """Count a turn against the installation and the account, both or neither, and commit."""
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
    if counted_id is None:
        await database.rollback()
        raise PaymentRequiredError
    await database.commit()


async def refund_free_turn(database: AsyncSession, caller: Caller) -> None:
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
