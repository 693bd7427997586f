"""A mock of the App Store Server API and of Apple's OCSP responder."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509 import ocsp
from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse

from hoistwise.modules.billing.verifiers import PRODUCT_ID
from tests.billing.certificates import CertificateChain

BUNDLE_ID = "com.example.hoistwise"
APP_ID = 1234
ENVIRONMENTS_BY_HOST = {
    "api.storekit.apple.com": "Production",
    "api.storekit-sandbox.apple.com": "Sandbox",
}


def convert_to_milliseconds(value):
    return int(value.timestamp() * 1000)


class MockApple:
    name = "apple"

    def __init__(self):
        self.chain = CertificateChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.subscriptions = {}
        self.error_status = None
        self.is_leaf_revoked = False
        self.is_ocsp_available = True
        self.router = APIRouter()
        self.router.get("/inApps/v1/subscriptions/{transaction_id}")(self.get_statuses)
        self.router.post("/ocsp")(self.get_ocsp_status)

    def create_purchase(self, expires_at=None, **fields):
        """Store an active subscription and return its signed transaction."""
        expires_at = expires_at or datetime.now(UTC) + timedelta(days=30)
        transaction = {
            "originalTransactionId": str(1000 + len(self.subscriptions)),
            "bundleId": BUNDLE_ID,
            "productId": PRODUCT_ID,
            "environment": "Production",
            "expiresDate": convert_to_milliseconds(expires_at),
            **fields,
        }
        self.subscriptions[transaction["originalTransactionId"]] = {
            "status": Status.ACTIVE,
            "transaction": transaction,
            "renewal": {"environment": transaction["environment"], "autoRenewStatus": 1},
        }
        return self.chain.sign_payload(transaction)

    def get_subscription(self, token):
        claims = jwt.decode(token, options={"verify_signature": False})
        return self.subscriptions[claims["originalTransactionId"]]

    def renew_purchase(self, token, expires_at):
        subscription = self.get_subscription(token)
        subscription["status"] = Status.ACTIVE
        subscription["transaction"]["expiresDate"] = convert_to_milliseconds(expires_at)

    def cancel_renewal(self, token):
        self.get_subscription(token)["renewal"]["autoRenewStatus"] = 0

    def start_grace_period(self, token, expires_at):
        subscription = self.get_subscription(token)
        subscription["status"] = Status.BILLING_GRACE_PERIOD
        subscription["renewal"]["gracePeriodExpiresDate"] = convert_to_milliseconds(expires_at)

    def start_billing_retry(self, token):
        self.get_subscription(token)["status"] = Status.BILLING_RETRY

    def expire_purchase(self, token):
        self.get_subscription(token)["status"] = Status.EXPIRED

    def refund_purchase(self, token):
        subscription = self.get_subscription(token)
        subscription["status"] = Status.REVOKED
        subscription["transaction"]["revocationDate"] = convert_to_milliseconds(datetime.now(UTC))

    def create_notification(self, token, chain=None, **data_fields):
        """Return the request arguments of a notification about token."""
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_ID,
            "environment": "Production",
            "signedTransactionInfo": token,
            **data_fields,
        }
        payload = {
            "notificationType": "DID_RENEW",
            "notificationUUID": str(uuid4()),
            "data": {name: value for name, value in data.items() if value is not None},
        }
        return {"json": {"signedPayload": (chain or self.chain).sign_payload(payload)}}

    def get_statuses(self, transaction_id: str, request: Request):
        bearer_token = request.headers["Authorization"].removeprefix("Bearer ")
        public_key = jwt.Key.load(self.api_key.public_key(), "ES256")
        jwt.decode(bearer_token, public_key, ["ES256"], audience="appstoreconnect-v1")
        if self.error_status:
            return Response(status_code=self.error_status)
        subscription = self.subscriptions.get(transaction_id)
        environment = ENVIRONMENTS_BY_HOST[request.headers["Host"]]
        if subscription is None or subscription["transaction"]["environment"] != environment:
            error = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
            return JSONResponse(error, status_code=404)
        item = {
            "originalTransactionId": transaction_id,
            "status": subscription["status"],
            "signedTransactionInfo": self.chain.sign_payload(subscription["transaction"]),
            "signedRenewalInfo": self.chain.sign_payload(subscription["renewal"]),
        }
        return {"environment": environment, "data": [{"lastTransactions": [item]}]}

    async def get_ocsp_status(self, request: Request):
        if not self.is_ocsp_available:
            return Response(status_code=503)
        serial_number = ocsp.load_der_ocsp_request(await request.body()).serial_number
        if serial_number == self.chain.leaf.x509.serial_number:
            return Response(self.chain.leaf.create_ocsp_response(self.is_leaf_revoked))
        return Response(self.chain.intermediate.create_ocsp_response(is_revoked=False))
