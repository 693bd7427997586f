"""Create purchases."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "purchases",
        sa.Column("store", sa.Text(), primary_key=True),
        sa.Column("purchase_id", sa.Text(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), index=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column(
            "is_renewal_unconfirmed", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
        sa.Column("is_replaced", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("purchases")
