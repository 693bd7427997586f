"""The interface between the billing service and an app store."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

Store = Literal["apple", "google"]

# The same in App Store Connect, the Play Console and the app's billing service.
PRODUCT_ID = "hoistwise_pro_monthly"


@dataclass(frozen=True)
class SubscriptionStatus:
    """An app store's current status of one subscription."""

    purchase_id: str
    # The end of the paid or grace period; None when the status grants no access.
    expires_at: datetime | None = None
    will_renew: bool = False
    replaced_purchase_id: str | None = None


class StoreVerifier(Protocol):
    """Every method blocks, and raises StoreUnavailableError when the app store fails."""

    def verify_purchase(self, purchase_token: str) -> SubscriptionStatus:
        """Return the current status for a device's token, or raise InvalidPurchaseError."""

    def fetch_status(self, purchase_id: str) -> SubscriptionStatus:
        """Return the current status of purchase_id, or raise InvalidPurchaseError."""

    def verify_notification(self, payload: str, bearer_token: str | None, /) -> str | None:
        """Return the purchase ID that payload names, if any, or raise InvalidNotificationError."""


StoreVerifiers = Mapping[Store, StoreVerifier]
