"""A stateless stand-in for both app stores.

The token "fake:<id>" is a subscription that always has 30 days left.
The token "fake:<id>:expired" ends that subscription permanently.
"""

import re
from datetime import UTC, datetime, timedelta

from hoistwise.modules.billing.errors import InvalidNotificationError, InvalidPurchaseError
from hoistwise.modules.billing.verifiers import StoreVerifiers, SubscriptionStatus

TOKEN_PATTERN = re.compile(r"(?P<active_token>fake:[\w@.+-]{1,200})(?P<expired>:expired)?")


class FakeVerifier:
    def verify_purchase(self, purchase_token: str) -> SubscriptionStatus:
        return self.fetch_status(purchase_token)

    def fetch_status(self, purchase_id: str) -> SubscriptionStatus:
        match = TOKEN_PATTERN.fullmatch(purchase_id)
        if match is None:
            raise InvalidPurchaseError("purchaseToken must be fake:<id> or fake:<id>:expired")
        if match["expired"]:
            return SubscriptionStatus(purchase_id, replaced_purchase_id=match["active_token"])
        expires_at = datetime.now(UTC) + timedelta(days=30)
        return SubscriptionStatus(purchase_id, expires_at, will_renew=True)

    def verify_notification(self, _payload: str, _bearer_token: str | None, /) -> str | None:
        raise InvalidNotificationError("The fake store sends no notifications")


def create_fake_verifiers() -> StoreVerifiers:
    return {"apple": FakeVerifier(), "google": FakeVerifier()}
