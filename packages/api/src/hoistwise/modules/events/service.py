"""Publishes events to every API worker through PostgreSQL NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

NOTIFICATION_CHANNEL = "hoistwise_events"

# "revocation" never reaches a device: it makes the user's sockets check their tokens again.
EventType = Literal["logbook", "subscription", "revocation"]


class Notification(BaseModel):
    user_id: UUID
    event_type: EventType
    source_installation_id: UUID | None = None


async def publish_event(
    database: AsyncSession,
    user_id: UUID,
    event_type: EventType,
    source_installation_id: UUID | None = None,
) -> None:
    """Notify the user's devices, except source_installation_id, when the transaction commits."""
    notification = Notification(
        user_id=user_id, event_type=event_type, source_installation_id=source_installation_id
    )
    await database.execute(
        select(func.pg_notify(NOTIFICATION_CHANNEL, notification.model_dump_json()))
    )
