from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Text, false
from sqlalchemy.orm import Mapped, mapped_column

from hoistwise.database import Base
from hoistwise.modules.billing.verifiers import Store

UNCONFIRMED_RENEWAL_PERIOD = timedelta(days=3)


class Purchase(Base):
    """One subscription in one app store, with its last known status."""

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # None when the purchase has never granted access.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    will_renew: Mapped[bool] = mapped_column(server_default=false())
    # A renewal was due while the app store was unavailable.
    is_renewal_unconfirmed: Mapped[bool] = mapped_column(server_default=false())
    is_replaced: Mapped[bool] = mapped_column(server_default=false())
    # When the request that returned the stored status was sent.
    checked_at: Mapped[datetime]

    @property
    def access_expires_at(self) -> datetime | None:
        if self.expires_at is not None and self.is_renewal_unconfirmed:
            return self.expires_at + UNCONFIRMED_RENEWAL_PERIOD
        return self.expires_at
