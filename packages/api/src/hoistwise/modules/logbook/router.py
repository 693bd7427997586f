from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from hoistwise.database import DatabaseSession
from hoistwise.dependencies import InstallationId
from hoistwise.errors import InvalidRequestError
from hoistwise.modules.auth.dependencies import CurrentUser
from hoistwise.modules.logbook import changes, service
from hoistwise.modules.logbook.conflicts import WriteRequest
from hoistwise.modules.logbook.schemas import Revision, Session, SessionTombstone, SyncPage
from hoistwise.schemas import Timestamp

router = APIRouter(tags=["logbook"])


@router.get("/sync")
async def get_sync_page(
    user: CurrentUser, database: DatabaseSession, since: Revision = 0
) -> SyncPage:
    """Return the next page of changes after the cursor `since`."""
    return await changes.read_sync_page(database, user, since)


@router.put("/sessions/{id}")
async def put_session(
    session_id: Annotated[UUID, Path(alias="id")],
    session: Session,
    user: CurrentUser,
    installation_id: InstallationId,
    database: DatabaseSession,
) -> Session | SessionTombstone:
    """Merge a session and return the stored state. The loser of a conflict is kept as a copy."""
    if session.id != session_id:
        raise InvalidRequestError(f"body.id {session.id} differs from path.id {session_id}.")
    return await service.save_session(database, user.id, installation_id, session)


@router.delete("/sessions/{id}")
async def delete_session(
    session_id: Annotated[UUID, Path(alias="id")],
    updated_at: Annotated[Timestamp, Query(alias="updatedAt")],
    user: CurrentUser,
    installation_id: InstallationId,
    database: DatabaseSession,
    revision: Revision | None = None,
) -> Session | SessionTombstone:
    """Delete a session unless another installation has changed it, and return the stored state."""
    request = WriteRequest(revision, updated_at, installation_id)
    return await service.remove_session(database, user.id, session_id, request)
