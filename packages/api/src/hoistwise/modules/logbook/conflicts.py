"""The rules that decide what a PUT or DELETE does to the stored session. See docs/sync.md."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from uuid import UUID, uuid5

from hoistwise.modules.logbook.schemas import Session


@dataclass(frozen=True)
class StoredVersion:
    revision: int
    updated_at: datetime
    installation_id: UUID
    is_deleted: bool


@dataclass(frozen=True)
class WriteRequest:
    base_revision: int | None
    updated_at: datetime
    installation_id: UUID


class PutOutcome(Enum):
    APPLY = auto()
    IGNORE = auto()
    APPLY_AND_COPY_STORED = auto()
    COPY_REQUEST = auto()


def is_concurrent(stored: StoredVersion, request: WriteRequest) -> bool:
    # An installation that lost the response to its own write still sends the older revision.
    return (
        stored.revision != request.base_revision
        and stored.installation_id != request.installation_id
    )


def resolve_put(stored: StoredVersion, request: WriteRequest) -> PutOutcome:
    is_later = request.updated_at > stored.updated_at
    if not is_concurrent(stored, request):
        return PutOutcome.APPLY if is_later else PutOutcome.IGNORE
    if stored.is_deleted:
        return PutOutcome.APPLY
    return PutOutcome.APPLY_AND_COPY_STORED if is_later else PutOutcome.COPY_REQUEST


def should_delete(stored: StoredVersion, request: WriteRequest) -> bool:
    if stored.is_deleted or is_concurrent(stored, request):
        return False
    return request.updated_at > stored.updated_at


def has_same_content(first: Session, second: Session) -> bool:
    version_fields = {"revision", "updated_at"}
    return first.model_dump(exclude=version_fields) == second.model_dump(exclude=version_fields)


def create_conflict_copy(loser: Session, installation_id: UUID) -> Session:
    """Return `loser` under an ID that a retry of the same write derives again."""
    # The content is included because updatedAt can repeat after a restore over a tombstone.
    content = loser.model_dump_json(exclude={"revision"})
    copy_id = uuid5(loser.id, f"{installation_id} {content}")
    return loser.model_copy(update={"id": copy_id, "conflict_of_id": loser.id})
