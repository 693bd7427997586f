from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hoistwise.database import Base


class Installation(Base):
    """An installation that has started a free turn."""

    __tablename__ = "installations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    free_turn_count: Mapped[int]


class Feedback(Base):
    """An installation's report about one answer."""

    __tablename__ = "feedback"

    installation_id: Mapped[UUID] = mapped_column(primary_key=True)
    turn_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[str]
    comment: Mapped[str | None]
    question: Mapped[str]
    answer_text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
