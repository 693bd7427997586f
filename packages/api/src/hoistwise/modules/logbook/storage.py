"""Reads and writes of logbook rows. Writers hold the user's row lock."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hoistwise.errors import UnauthorizedError
from hoistwise.modules.auth.models import User
from hoistwise.modules.logbook.conflicts import StoredVersion
from hoistwise.modules.logbook.models import EvidenceRow, SessionRow, TombstoneRow, TurnRow
from hoistwise.modules.logbook.schemas import Session, SessionTombstone


async def lock_user(database: AsyncSession, user_id: UUID, *, is_shared: bool = False) -> User:
    """Lock the user's row until the transaction ends, and return its current values."""
    user = await database.get(
        User,
        user_id,
        with_for_update={"read": True} if is_shared else {"key_share": True},
        populate_existing=True,
    )
    if user is None:
        raise UnauthorizedError
    return user


async def find_version(
    database: AsyncSession, user_id: UUID, session_id: UUID
) -> StoredVersion | None:
    for table in (SessionRow, TombstoneRow):
        result = await database.execute(
            select(table.revision, table.updated_at, table.installation_id).where(
                table.user_id == user_id, table.id == session_id
            )
        )
        if row := result.one_or_none():
            return StoredVersion(*row, is_deleted=table is TombstoneRow)
    return None


async def read_sessions(
    database: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> list[Session]:
    rows = await database.scalars(
        select(SessionRow)
        .where(SessionRow.user_id == user_id, condition)
        .order_by(SessionRow.revision)
        .options(selectinload(SessionRow.turns), selectinload(SessionRow.evidence))
        .execution_options(populate_existing=True)
    )
    return [Session.model_validate(row) for row in rows]


async def read_session(database: AsyncSession, user_id: UUID, session_id: UUID) -> Session:
    [session] = await read_sessions(database, user_id, SessionRow.id == session_id)
    return session


async def write_session(
    database: AsyncSession, user: User, installation_id: UUID, session: Session
) -> Session:
    """Insert `session` under the user's next revision. No row may have its ID."""
    stored = session.model_copy(update={"revision": take_next_revision(user)})
    values: dict[str, Any] = stored.model_dump(by_alias=False)
    children_by_table = {TurnRow: values.pop("turns"), EvidenceRow: values.pop("evidence")}
    values["byte_count"] = len(stored.model_dump_json().encode())
    await database.execute(
        insert(SessionRow), {**values, "user_id": user.id, "installation_id": installation_id}
    )
    for table, children in children_by_table.items():
        rows = [
            {**child, "user_id": user.id, "session_id": session.id, "position": position}
            for position, child in enumerate(children)
        ]
        if rows:
            # Without render_nulls, rows with different null columns need separate statements.
            await database.execute(insert(table).execution_options(render_nulls=True), rows)
    return stored


async def write_tombstone(
    database: AsyncSession, user_id: UUID, installation_id: UUID, tombstone: SessionTombstone
) -> None:
    values = tombstone.model_dump(by_alias=False, exclude={"deleted"})
    await database.execute(
        insert(TombstoneRow), {**values, "user_id": user_id, "installation_id": installation_id}
    )


async def erase_version(
    database: AsyncSession, user_id: UUID, session_id: UUID, stored: StoredVersion
) -> None:
    """Delete the tombstone, or the session with its turns and evidence."""
    table = TombstoneRow if stored.is_deleted else SessionRow
    await database.execute(delete(table).where(table.user_id == user_id, table.id == session_id))


def take_next_revision(user: User) -> int:
    user.logbook_revision += 1
    return user.logbook_revision
