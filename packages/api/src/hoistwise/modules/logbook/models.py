"""Logbook tables. Every primary key starts with user_id, so IDs cannot collide across users."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hoistwise.database import Base


class VersionColumns:
    """What sync knows about the last write to a session ID."""

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    installation_id: Mapped[UUID]
    updated_at: Mapped[datetime]


class SessionChildColumns:
    user_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    session_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # The index in the list that the device sent, which a read reproduces.
    list_index: Mapped[int]


def create_session_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["user_id", "session_id"], ["sessions.user_id", "sessions.id"], ondelete="CASCADE"
    )


class TurnRow(SessionChildColumns, Base):
    __tablename__ = "turns"
    __table_args__ = (create_session_foreign_key(),)

    index: Mapped[int]
    question: Mapped[str]
    likely_cause: Mapped[str]
    checks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    follow_ups: Mapped[list[str]] = mapped_column(JSONB)
    raw_text: Mapped[str]
    state: Mapped[str]
    created_at: Mapped[datetime]
    safety_note: Mapped[str | None]
    alternative_causes: Mapped[list[dict[str, Any]] | None] = mapped_column(
        JSONB(none_as_null=True)
    )
    calculation: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    withheld_check_count: Mapped[int | None]
    history_visit_count: Mapped[int | None]


class EvidenceRow(SessionChildColumns, Base):
    __tablename__ = "evidence"
    __table_args__ = (create_session_foreign_key(),)

    turn_index: Mapped[int]
    kind: Mapped[str]
    note: Mapped[str | None]
    name: Mapped[str | None]
    value: Mapped[float | None]
    unit: Mapped[str | None]
    follow_up_question: Mapped[str | None]
    created_at: Mapped[datetime | None]


class SessionRow(VersionColumns, Base):
    __tablename__ = "sessions"
    __table_args__ = (Index(None, "user_id", "revision", unique=True),)

    equipment_type: Mapped[str]
    kind: Mapped[str]
    title: Mapped[str]
    status: Mapped[str]
    findings: Mapped[str]
    resolution: Mapped[str]
    created_at: Mapped[datetime]
    site_name: Mapped[str | None]
    equipment_label: Mapped[str | None]
    drive_type: Mapped[str | None]
    controller_model: Mapped[str | None]
    conflict_of_id: Mapped[UUID | None]
    # The size of the session's JSON, which bounds a sync page before its content is read.
    byte_count: Mapped[int]


class TombstoneRow(VersionColumns, Base):
    __tablename__ = "session_tombstones"
    __table_args__ = (Index(None, "user_id", "revision", unique=True),)
