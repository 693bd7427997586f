"""Applies a device's PUT or DELETE to the logbook."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.modules.auth.models import User
from hoistwise.modules.events.service import publish_event
from hoistwise.modules.logbook import storage
from hoistwise.modules.logbook.conflicts import (
    PutOutcome,
    StoredVersion,
    WriteRequest,
    create_conflict_copy,
    has_same_content,
    resolve_put,
    should_delete,
)
from hoistwise.modules.logbook.schemas import Session, SessionTombstone


async def save_session(
    database: AsyncSession, user_id: UUID, installation_id: UUID, session: Session
) -> Session | SessionTombstone:
    """Merge `session` into the logbook and return the stored state."""
    user = await storage.lock_user(database, user_id)
    stored = await storage.find_version(database, user_id, session.id)
    if stored is not None:
        request = WriteRequest(session.revision, session.updated_at, installation_id)
        outcome = resolve_put(stored, request)
        if outcome is PutOutcome.IGNORE:
            return await read_stored_state(database, user_id, session.id, stored)
        if outcome is PutOutcome.COPY_REQUEST:
            winner = await storage.read_session(database, user_id, session.id)
            await save_conflict_copy(database, user, installation_id, loser=session, winner=winner)
            return winner
        if outcome is PutOutcome.APPLY_AND_COPY_STORED:
            loser = await storage.read_session(database, user_id, session.id)
            await save_conflict_copy(database, user, stored.installation_id, loser, winner=session)
        await storage.erase_version(database, user_id, session.id, stored)
    await publish_event(database, user_id, "logbook", installation_id)
    return await storage.write_session(database, user, installation_id, session)


async def remove_session(
    database: AsyncSession, user_id: UUID, session_id: UUID, request: WriteRequest
) -> Session | SessionTombstone:
    """Replace the session with a tombstone if the rules allow it, and return the stored state."""
    user = await storage.lock_user(database, user_id)
    stored = await storage.find_version(database, user_id, session_id)
    if stored is not None:
        if not should_delete(stored, request):
            return await read_stored_state(database, user_id, session_id, stored)
        await storage.erase_version(database, user_id, session_id, stored)
    # An unknown ID gets a tombstone too, so that a delayed PUT cannot create the session.
    revision = storage.take_next_revision(user)
    tombstone = SessionTombstone(
        id=session_id, deleted=True, revision=revision, updated_at=request.updated_at
    )
    await storage.write_tombstone(database, user_id, request.installation_id, tombstone)
    await publish_event(database, user_id, "logbook", request.installation_id)
    return tombstone


async def save_conflict_copy(
    database: AsyncSession,
    user: User,
    author_installation_id: UUID,
    loser: Session,
    winner: Session,
) -> None:
    if has_same_content(loser, winner):
        return
    copy = create_conflict_copy(loser, author_installation_id)
    if await storage.find_version(database, user.id, copy.id) is None:
        await storage.write_session(database, user, author_installation_id, copy)
        # No device has the copy yet, so none is excluded.
        await publish_event(database, user.id, "logbook")


async def read_stored_state(
    database: AsyncSession, user_id: UUID, session_id: UUID, stored: StoredVersion
) -> Session | SessionTombstone:
    if stored.is_deleted:
        return SessionTombstone(
            id=session_id, deleted=True, revision=stored.revision, updated_at=stored.updated_at
        )
    return await storage.read_session(database, user_id, session_id)
