"""Reads and writes of logbook rows. Writers hold the user's row lock."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.errors import UnauthorizedError
from hoistwise.modules.auth.models import User
from hoistwise.modules.logbook.conflicts import StoredVersion
from hoistwise.modules.logbook.models import EvidenceRow, SessionRow, TombstoneRow, TurnRow
from hoistwise.modules.logbook.schemas import Session, SessionTombstone

CHILD_TABLES: dict[str, type[TurnRow | EvidenceRow]] = {"turns": TurnRow, "evidence": EvidenceRow}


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
    database: AsyncSession, user_id: UUID, session_ids: list[UUID]
) -> list[Session]:
    """Return the sessions in revision order, in three queries."""
    # Plain rows and one array parameter halve the cost of a page compared with selectinload,
    # whose list of composite keys is slow to plan.
    id_array = literal(session_ids, ARRAY(Uuid))
    result = await database.execute(
        select(SessionRow.__table__)
        .where(SessionRow.user_id == user_id, SessionRow.id == any_(id_array))
        .order_by(SessionRow.revision)
    )
    values_by_id = {row.id: {**row._asdict(), "turns": [], "evidence": []} for row in result}
    for field_name, table in CHILD_TABLES.items():
        result = await database.execute(
            select(table.__table__)
            .where(table.user_id == user_id, table.session_id == any_(id_array))
            .order_by(table.list_index)
        )
        for row in result:
            values_by_id[row.session_id][field_name].append(row._asdict())
    return [Session.model_validate(values) for values in values_by_id.values()]


async def read_session(database: AsyncSession, user_id: UUID, session_id: UUID) -> Session:
    [session] = await read_sessions(database, user_id, [session_id])
    return session


async def write_session(
    database: AsyncSession, user: User, installation_id: UUID, session: Session
) -> Session:
    """Insert `session` under the user's next revision. No row may have its ID."""
    stored = session.model_copy(update={"revision": take_next_revision(user)})
    values: dict[str, Any] = stored.model_dump(by_alias=False)
    children_by_table = {table: values.pop(name) for name, table in CHILD_TABLES.items()}
    values["byte_count"] = len(stored.model_dump_json().encode())
    await database.execute(
        insert(SessionRow), {**values, "user_id": user.id, "installation_id": installation_id}
    )
    for table, children in children_by_table.items():
        rows = [
            {**child, "user_id": user.id, "session_id": session.id, "list_index": index}
            for index, child in enumerate(children)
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
