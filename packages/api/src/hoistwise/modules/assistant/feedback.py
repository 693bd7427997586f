"""Stores reports about answers for the retention period."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.config import Settings
from hoistwise.modules.assistant.models import Feedback
from hoistwise.modules.assistant.quota import Caller
from hoistwise.modules.assistant.schemas import FeedbackRequest
from hoistwise.rate_limit import HOUR, enforce_rate_limit


async def store_feedback(
    database: AsyncSession, settings: Settings, caller: Caller, feedback: FeedbackRequest
) -> None:
    """Store `feedback`. A second report on the same turn, such as a retry, replaces the first."""
    limit = settings.feedback_per_ip_per_hour
    await enforce_rate_limit(database, f"feedback:address:{caller.address}", limit, HOUR)
    values = feedback.model_dump(by_alias=False) | {
        "installation_id": caller.installation_id,
        "user_id": caller.user.id if caller.user else None,
        "created_at": datetime.now(UTC),
    }
    await database.execute(
        insert(Feedback)
        .values(values)
        .on_conflict_do_update(
            index_elements=[Feedback.installation_id, Feedback.turn_id], set_=values
        )
    )


async def purge_expired_feedback(database: AsyncSession, settings: Settings) -> None:
    cutoff = datetime.now(UTC) - timedelta(days=settings.feedback_retention_days)
    await database.execute(delete(Feedback).where(Feedback.created_at < cutoff))
