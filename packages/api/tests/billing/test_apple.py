import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.billing.certificates import CertificateChain

FORGERIES = {
    "unpinned root": lambda chain, claims: CertificateChain().sign_payload(claims),
    "leaf without Apple's OID": lambda chain, claims: CertificateChain(
        chain.root, leaf_oid=None
    ).sign_payload(claims),
    "key other than the leaf's": lambda chain, claims: chain.sign_payload(
        claims, ec.generate_private_key(ec.SECP256R1())
    ),
    "no certificates": lambda chain, claims: jwt.encode(
        claims, jwt.Key.load(chain.leaf.key, "ES256"), "ES256"
    ),
    "no signature": lambda chain, claims: jwt.encode(claims, None, "none"),
    "unsigned Xcode transaction": lambda chain, claims: jwt.encode(
        claims | {"environment": "Xcode"}, None, "none"
    ),
}


@pytest.mark.parametrize("forgery", FORGERIES)
def test_forged_transaction_grants_nothing(apple, send_purchase, get_user, forgery):
    claims = apple.get_subscription(apple.create_purchase())["transaction"]

    response = send_purchase(apple, FORGERIES[forgery](apple.chain, claims))

    assert response.json()["code"] == "invalid_purchase"
    assert not get_user().pro_active


def test_revoked_signing_certificate_is_rejected(apple, send_purchase):
    apple.is_leaf_revoked = True

    assert send_purchase(apple, apple.create_purchase()).json()["code"] == "invalid_purchase"


def test_ocsp_outage_is_a_retryable_error(apple, send_purchase):
    apple.is_ocsp_available = False

    assert send_purchase(apple, apple.create_purchase()).status_code == 503


def test_sandbox_purchase_is_checked_on_the_sandbox_host(apple, send_purchase):
    token = apple.create_purchase(environment="Sandbox")

    assert send_purchase(apple, token).json()["proActive"] is True


def test_transaction_unknown_to_the_app_store_is_rejected(apple, send_purchase):
    token = apple.create_purchase()
    apple.subscriptions.clear()

    assert send_purchase(apple, token).json()["code"] == "invalid_purchase"


def test_revocation_date_overrides_an_active_status(apple, send_purchase):
    token = apple.create_purchase(revocationDate=1)

    assert send_purchase(apple, token).json()["proActive"] is False


def test_notification_signed_by_another_chain_is_rejected(apple, send_notification):
    notification = apple.create_notification(apple.create_purchase(), CertificateChain())

    assert send_notification(apple, notification).status_code == 401


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"appAppleId": 1}])
def test_notification_for_another_app_is_rejected(apple, send_notification, fields):
    notification = apple.create_notification(apple.create_purchase(), **fields)

    assert send_notification(apple, notification).status_code == 401


def test_sandbox_notification_needs_no_app_id(apple, send_purchase, send_notification, get_user):
    token = apple.create_purchase(environment="Sandbox")
    send_purchase(apple, token)
    apple.refund_purchase(token)

    send_notification(
        apple, apple.create_notification(token, environment="Sandbox", appAppleId=None)
    )

    assert not get_user().pro_active


def test_notification_without_a_transaction_is_acknowledged(apple, send_notification):
    assert send_notification(apple, apple.create_notification(None)).status_code == 204
