"""A mock of the Play Developer API and of Google's OAuth endpoints."""

import json
import time
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Form, Request, Response

from hoistwise.modules.billing.verifiers import PRODUCT_ID

PACKAGE_NAME = "com.example.hoistwise"
PUSH_AUDIENCE = "https://api.example.com/billing/notifications/google"
PUSH_EMAIL = "push@example.com"
TOKEN_URL = "https://oauth2.googleapis.com/token"
HOSTS = ("androidpublisher.googleapis.com", "oauth2.googleapis.com", "www.googleapis.com")
ACCESS_TOKEN = "test-access-token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)
PUSH_KEY = rsa.generate_private_key(65537, 2048)


class MockGoogle:
    name = "google"

    def __init__(self):
        self.subscriptions = {}
        self.error_status = None
        self.router = APIRouter()
        self.router.post("/token")(self.issue_access_token)
        self.router.get("/oauth2/v1/certs")(self.get_certificates)
        self.router.get(
            "/androidpublisher/v3/applications/{package}/purchases/subscriptionsv2/tokens/{token}"
        )(self.get_subscription)

    def create_purchase(self, expires_at=None, **fields):
        """Store an active subscription and return its purchase token."""
        token = f"{uuid4().hex}.AO-J1_Oz"
        self.subscriptions[token] = {
            "packageName": fields.pop("bundleId", PACKAGE_NAME),
            "lineItems": [{"productId": fields.pop("productId", PRODUCT_ID)}],
            **fields,
        }
        self.renew_purchase(token, expires_at or datetime.now(UTC) + timedelta(days=30))
        return token

    def set_state(self, token, state, expires_at=None):
        self.subscriptions[token]["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        if expires_at:
            self.subscriptions[token]["lineItems"][0]["expiryTime"] = expires_at.isoformat()

    def renew_purchase(self, token, expires_at):
        self.set_state(token, "ACTIVE", expires_at)

    def cancel_renewal(self, token):
        self.set_state(token, "CANCELED")

    def start_grace_period(self, token, expires_at):
        self.set_state(token, "IN_GRACE_PERIOD", expires_at)

    def start_billing_retry(self, token):
        self.set_state(token, "ON_HOLD")

    def expire_purchase(self, token):
        self.set_state(token, "EXPIRED")

    def refund_purchase(self, token):
        self.set_state(token, "EXPIRED", datetime.now(UTC))

    def create_notification(self, token, kind="subscriptionNotification", key=PUSH_KEY, **claims):
        """Return the request arguments of a Pub/Sub push about token."""
        data = json.dumps({"packageName": PACKAGE_NAME, kind: {"purchaseToken": token}})
        default_claims = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_EMAIL,
            "email_verified": True,
            "iat": int(time.time()),
            "exp": int(time.time()) + 3600,
        }
        signing_key = jwt.Key.load(key, "RS256")
        push_token = jwt.encode(
            default_claims | claims, signing_key, "RS256", headers={"kid": "push-key"}
        )
        return {
            "json": {"message": {"data": b64encode(data.encode()).decode(), "messageId": "1"}},
            "headers": {"Authorization": f"Bearer {push_token}"},
        }

    def issue_access_token(self, assertion: Annotated[str, Form()]):
        public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        jwt.decode(assertion, public_key, ["RS256"], audience=TOKEN_URL)
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600}

    def get_certificates(self):
        public_key = PUSH_KEY.public_key().public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return {"push-key": public_key.decode()}

    def get_subscription(self, package: str, token: str, request: Request):
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return Response(status_code=401)
        if self.error_status:
            return Response(status_code=self.error_status)
        subscription = self.subscriptions.get(token)
        if subscription is None or subscription["packageName"] != package:
            return Response(status_code=400)
        return subscription
