from typing import Annotated

from fastapi import APIRouter, Depends, Request

from hoistwise.database import DatabaseSession
from hoistwise.dependencies import ClientAddress
from hoistwise.modules.auth.dependencies import Credentials, CurrentUser
from hoistwise.modules.auth.schemas import User
from hoistwise.modules.billing import service
from hoistwise.modules.billing.schemas import AppleNotification, GoogleNotification, PurchaseRequest
from hoistwise.modules.billing.verifiers import StoreVerifiers
from hoistwise.rate_limit import MINUTE, enforce_rate_limit

# Each request costs a call to an app store, whose API quota all users share.
PURCHASES_PER_USER_PER_MINUTE = 20
NOTIFICATIONS_PER_ADDRESS_PER_MINUTE = 600

router = APIRouter(prefix="/billing", tags=["billing"])


async def get_verifiers(request: Request) -> StoreVerifiers:
    verifiers: StoreVerifiers = request.app.state.store_verifiers
    return verifiers


async def limit_notifications(address: ClientAddress, database: DatabaseSession) -> None:
    await enforce_rate_limit(
        database, f"store-notification:{address}", NOTIFICATIONS_PER_ADDRESS_PER_MINUTE, MINUTE
    )


Verifiers = Annotated[StoreVerifiers, Depends(get_verifiers)]


@router.post("/purchases")
async def record_purchase(
    body: PurchaseRequest, user: CurrentUser, database: DatabaseSession, verifiers: Verifiers
) -> User:
    """Verify a purchase and move it to this account. An ended purchase grants nothing."""
    await enforce_rate_limit(database, f"purchase:{user.id}", PURCHASES_PER_USER_PER_MINUTE, MINUTE)
    await service.claim_purchase(database, verifiers, body.store, body.purchase_token, user.id)
    return User.model_validate(user)


@router.post("/notifications/apple", status_code=204, dependencies=[Depends(limit_notifications)])
async def receive_apple_notification(
    body: AppleNotification, database: DatabaseSession, verifiers: Verifiers
) -> None:
    """App Store Server Notifications V2, authenticated by the payload's signature."""
    await service.process_notification(database, verifiers, "apple", body.signed_payload)


@router.post("/notifications/google", status_code=204, dependencies=[Depends(limit_notifications)])
async def receive_google_notification(
    body: GoogleNotification,
    credentials: Credentials,
    database: DatabaseSession,
    verifiers: Verifiers,
) -> None:
    """Google Play real-time developer notifications, authenticated by Pub/Sub's push token."""
    bearer_token = credentials.credentials if credentials else None
    await service.process_notification(
        database, verifiers, "google", body.message.data, bearer_token
    )
