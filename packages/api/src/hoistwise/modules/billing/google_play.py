"""Verifies Google Play purchases and notifications with the Play Developer API."""

import re
from base64 import b64decode
from functools import partial
from http import HTTPStatus

import requests
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token, service_account
from pydantic import AwareDatetime, BaseModel, FilePath

from hoistwise.errors import InvalidRequestError
from hoistwise.modules.billing.errors import (
    InvalidNotificationError,
    InvalidPurchaseError,
    StoreUnavailableError,
)
from hoistwise.modules.billing.verifiers import PRODUCT_ID, SubscriptionStatus
from hoistwise.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 30
# The token becomes a URL path segment, so it must not be able to name another resource.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
NOT_FOUND_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

ACTIVE_STATE = "SUBSCRIPTION_STATE_ACTIVE"
# A cancelled subscription has stopped renewing, but is paid for until its expiry time.
ACCESS_STATES = (ACTIVE_STATE, "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED")
UNPAID_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")


class GoogleSettings(BaseModel):
    package_name: str
    service_account_file: FilePath
    push_audience: str
    push_email: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None


class PurchaseReference(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


class GoogleVerifier:
    """A purchase ID is the purchase token."""

    def __init__(self, settings: GoogleSettings) -> None:
        self._settings = settings
        self._credentials = service_account.Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.service_account_file, scopes=[API_SCOPE]
        )

    def verify_purchase(self, purchase_token: str) -> SubscriptionStatus:
        return self.fetch_status(purchase_token)

    def fetch_status(self, purchase_id: str) -> SubscriptionStatus:
        purchase = self._fetch_purchase(purchase_id)
        item = next((item for item in purchase.line_items if item.product_id == PRODUCT_ID), None)
        if item is None:
            raise InvalidPurchaseError
        state = purchase.subscription_state
        return SubscriptionStatus(
            purchase_id,
            expires_at=item.expiry_time if state in ACCESS_STATES else None,
            will_renew=state == ACTIVE_STATE,
            replaced_purchase_id=None if state in UNPAID_STATES else purchase.linked_purchase_token,
        )

    def verify_notification(self, payload: str, bearer_token: str | None, /) -> str | None:
        self._verify_push_token(bearer_token)
        try:
            notification = DeveloperNotification.model_validate_json(b64decode(payload))
        except ValueError as error:
            raise InvalidRequestError("message.data is not a developer notification.") from error
        # Several apps can share one Pub/Sub topic.
        if notification.package_name != self._settings.package_name:
            return None
        reference = (
            notification.subscription_notification or notification.voided_purchase_notification
        )
        return reference.purchase_token if reference else None

    def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidPurchaseError
        path = f"{self._settings.package_name}/purchases/subscriptionsv2/tokens/{purchase_token}"
        try:
            if not self._credentials.valid:
                self._credentials.refresh(create_transport())
            response = requests.get(
                f"{API_URL}/{path}",
                headers={"Authorization": f"Bearer {self._credentials.token}"},
                timeout=TIMEOUT_SECONDS,
            )
            if response.status_code in NOT_FOUND_STATUSES:
                raise InvalidPurchaseError
            if not response.ok:
                raise StoreUnavailableError(
                    f"Google Play returned HTTP status {response.status_code}."
                )
            return SubscriptionPurchase.model_validate_json(response.content)
        except (GoogleAuthError, requests.RequestException, ValueError) as error:
            raise StoreUnavailableError from error

    def _verify_push_token(self, bearer_token: str | None) -> None:
        if bearer_token is None:
            raise InvalidNotificationError
        try:
            claims = id_token.verify_oauth2_token(  # type: ignore[no-untyped-call]
                bearer_token, create_transport(), self._settings.push_audience, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise StoreUnavailableError("Google's signing certificates are unavailable.") from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidNotificationError from error
        # Any Google account can get a token for any audience; the email identifies the sender.
        if claims.get("email") != self._settings.push_email or not claims.get("email_verified"):
            raise InvalidNotificationError


def create_transport() -> partial[object]:
    # google-auth's default timeout is 120 seconds.
    return partial(Request(), timeout=TIMEOUT_SECONDS)
