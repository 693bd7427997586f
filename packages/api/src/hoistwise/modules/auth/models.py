from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, false, func
from sqlalchemy.orm import Mapped, mapped_column

from hoistwise.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    pro_expires_at: Mapped[datetime | None]
    free_diagnosis_used: Mapped[bool] = mapped_column(server_default=false())
    free_turn_count: Mapped[int] = mapped_column(server_default="0")
    logbook_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def pro_active(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > datetime.now(UTC)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class AuthToken(Base):
    """An issued JWT, by its `jti` claim. Deleting the row revokes the token."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
