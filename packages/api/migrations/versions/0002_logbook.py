"""Create sessions, turns, evidence and session tombstones."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def create_version_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    ]


def create_session_child_items() -> list[sa.schema.SchemaItem]:
    return [
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("session_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"], ["sessions.user_id", "sessions.id"], ondelete="CASCADE"
        ),
    ]


def upgrade() -> None:
    op.create_table(
        "sessions",
        *create_version_columns(),
        sa.Column("equipment_type", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("findings", sa.Text(), nullable=False),
        sa.Column("resolution", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_name", sa.Text()),
        sa.Column("equipment_label", sa.Text()),
        sa.Column("drive_type", sa.Text()),
        sa.Column("controller_model", sa.Text()),
        sa.Column("conflict_of_id", sa.Uuid()),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Index(None, "user_id", "revision", unique=True),
    )
    op.create_table(
        "session_tombstones",
        *create_version_columns(),
        sa.Index(None, "user_id", "revision", unique=True),
    )
    op.create_table(
        "turns",
        *create_session_child_items(),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("likely_cause", sa.Text(), nullable=False),
        sa.Column("checks", JSONB(), nullable=False),
        sa.Column("follow_ups", JSONB(), nullable=False),
        sa.Column("raw_text", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("safety_note", sa.Text()),
        sa.Column("alternative_causes", JSONB()),
        sa.Column("calculation", JSONB()),
        sa.Column("withheld_check_count", sa.Integer()),
        sa.Column("history_visit_count", sa.Integer()),
    )
    op.create_table(
        "evidence",
        *create_session_child_items(),
        sa.Column("turn_index", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("name", sa.Text()),
        sa.Column("value", sa.Double()),
        sa.Column("unit", sa.Text()),
        sa.Column("follow_up_question", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    for table_name in ("evidence", "turns", "session_tombstones", "sessions"):
        op.drop_table(table_name)
