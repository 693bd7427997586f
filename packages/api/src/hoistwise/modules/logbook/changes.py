"""Pages of the changes after a cursor."""

from collections.abc import Sequence
from itertools import accumulate
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import false, literal, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.modules.auth.models import User
from hoistwise.modules.logbook import storage
from hoistwise.modules.logbook.models import SessionRow, TombstoneRow
from hoistwise.modules.logbook.schemas import SyncPage

PAGE_CHANGE_COUNT = 200
# Small enough to arrive within the app's request timeout on a weak connection.
PAGE_BYTE_COUNT = 500_000


class Change(NamedTuple):
    session_id: UUID
    revision: int
    byte_count: int
    is_deletion: bool


async def read_sync_page(database: AsyncSession, user: User, since: int) -> SyncPage:
    if user.logbook_revision <= since:
        return SyncPage(sessions=[], deleted_ids=[], cursor=since, has_more=False)
    # The lock excludes writers, so the queries below all see the same logbook.
    await storage.lock_user(database, user.id, is_shared=True)
    candidates = await list_changes(database, user.id, since)
    changes = limit_to_page(candidates)
    has_more = len(changes) < len(candidates)
    cursor = changes[-1].revision if has_more else user.logbook_revision
    written_ids = [change.session_id for change in changes if not change.is_deletion]
    return SyncPage(
        sessions=await storage.read_sessions(database, user.id, written_ids),
        deleted_ids=[change.session_id for change in changes if change.is_deletion],
        cursor=cursor,
        has_more=has_more,
    )


async def list_changes(database: AsyncSession, user_id: UUID, since: int) -> list[Change]:
    """Return the changes after `since` in revision order, one more than a page holds."""
    writes = select(SessionRow.id, SessionRow.revision, SessionRow.byte_count, false()).where(
        SessionRow.user_id == user_id, SessionRow.revision > since
    )
    deletions = select(TombstoneRow.id, TombstoneRow.revision, literal(0), true()).where(
        TombstoneRow.user_id == user_id, TombstoneRow.revision > since
    )
    # Limiting each side lets PostgreSQL stop its index scan instead of sorting the whole logbook.
    limit = PAGE_CHANGE_COUNT + 1
    sides = [query.order_by("revision").limit(limit) for query in (writes, deletions)]
    rows = await database.execute(union_all(*sides).order_by("revision").limit(limit))
    return [Change(*row) for row in rows]


def limit_to_page(changes: Sequence[Change]) -> Sequence[Change]:
    """Return the leading changes that fit a page, and always the first, however large."""
    totals = accumulate(change.byte_count for change in changes[:PAGE_CHANGE_COUNT])
    return changes[: max(1, sum(total <= PAGE_BYTE_COUNT for total in totals))]
