"""Verifies App Store purchases and notifications with Apple's server library."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import BaseModel, FilePath

from hoistwise.errors import ApiError
from hoistwise.modules.billing.errors import (
    InvalidNotificationError,
    InvalidPurchaseError,
    StoreUnavailableError,
)
from hoistwise.modules.billing.verifiers import PRODUCT_ID, SubscriptionStatus

# App Review buys in the sandbox. Xcode and LocalTesting are absent: they skip signature checks.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
# A sandbox notification has no appAppleId, so the production verifier reports the identifier.
MISMATCH_STATUSES = (
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
)
NOT_FOUND_ERRORS = (APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND)

Payload = TypeVar("Payload")


class AppleSettings(BaseModel):
    bundle_id: str
    app_id: int
    issuer_id: str
    key_id: str
    private_key_file: FilePath


class AppleVerifier:
    """A purchase ID is "<environment>:<originalTransactionId>"."""

    def __init__(self, settings: AppleSettings, root_certificate: bytes) -> None:
        private_key = settings.private_key_file.read_bytes()
        self._verifiers = [
            SignedDataVerifier(
                [root_certificate],
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_id,
            )
            for environment in ENVIRONMENTS
        ]
        self._clients = {
            environment.value: AppStoreServerAPIClient(
                private_key, settings.key_id, settings.issuer_id, settings.bundle_id, environment
            )
            for environment in ENVIRONMENTS
        }

    def verify_purchase(self, purchase_token: str) -> SubscriptionStatus:
        purchase_id = self._decode_purchase_id(purchase_token, InvalidPurchaseError)
        if purchase_id is None:
            raise InvalidPurchaseError
        # The token stays valid after a refund or a renewal, so only the current status counts.
        return self.fetch_status(purchase_id)

    def fetch_status(self, purchase_id: str) -> SubscriptionStatus:
        environment, transaction_id = purchase_id.split(":")
        try:
            response = self._clients[environment].get_all_subscription_statuses(transaction_id)
        except APIException as error:
            if error.api_error in NOT_FOUND_ERRORS:
                raise InvalidPurchaseError from error
            raise StoreUnavailableError(
                f"The App Store returned HTTP status {error.http_status_code}."
            ) from error
        except requests.RequestException as error:
            raise StoreUnavailableError from error

        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == transaction_id:
                    return self._decode_status(purchase_id, item)
        raise InvalidPurchaseError

    def verify_notification(self, payload: str, _bearer_token: str | None, /) -> str | None:
        data = self._decode_payload(
            SignedDataVerifier.verify_and_decode_notification, payload, InvalidNotificationError
        ).data
        if data is None or data.signedTransactionInfo is None:
            return None
        return self._decode_purchase_id(data.signedTransactionInfo, InvalidNotificationError)

    def _decode_purchase_id(self, signed_transaction: str, rejection: type[ApiError]) -> str | None:
        """Return None for a transaction of another product."""
        transaction = self._decode_payload(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction, rejection
        )
        if transaction.productId != PRODUCT_ID:
            return None
        return f"{transaction.rawEnvironment}:{transaction.originalTransactionId}"

    def _decode_status(self, purchase_id: str, item: LastTransactionsItem) -> SubscriptionStatus:
        transaction = self._decode_payload(
            SignedDataVerifier.verify_and_decode_signed_transaction,
            item.signedTransactionInfo or "",
            StoreUnavailableError,
        )
        renewal = self._decode_payload(
            SignedDataVerifier.verify_and_decode_renewal_info,
            item.signedRenewalInfo or "",
            StoreUnavailableError,
        )
        if transaction.productId != PRODUCT_ID or transaction.revocationDate is not None:
            return SubscriptionStatus(purchase_id)
        if item.status == Status.ACTIVE:
            expires_at = parse_milliseconds(transaction.expiresDate)
            return SubscriptionStatus(purchase_id, expires_at, bool(renewal.autoRenewStatus))
        if item.status == Status.BILLING_GRACE_PERIOD:
            expires_at = parse_milliseconds(renewal.gracePeriodExpiresDate)
            return SubscriptionStatus(purchase_id, expires_at)
        return SubscriptionStatus(purchase_id)

    def _decode_payload(
        self,
        decode: Callable[[SignedDataVerifier, str], Payload],
        signed_payload: str,
        rejection: type[ApiError],
    ) -> Payload:
        """Decode signed_payload in the environment that accepts it, or raise rejection."""
        for verifier in self._verifiers:
            try:
                return decode(verifier, signed_payload)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unavailable.") from error
                if error.status not in MISMATCH_STATUSES:
                    raise rejection from error
        raise rejection


def parse_milliseconds(timestamp: int | None) -> datetime | None:
    return None if timestamp is None else datetime.fromtimestamp(timestamp / 1000, UTC)
