from fastapi import APIRouter, status

from hoistwise.database import DatabaseSession
from hoistwise.dependencies import AppSettings, ClientAddress
from hoistwise.modules.auth import schemas, service, tokens
from hoistwise.modules.auth.dependencies import BearerToken, CurrentUser

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_code(
    body: schemas.CodeRequest,
    database: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> None:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    await service.start_sign_in(database, settings, body.email, client_address)


@router.post("/auth/verify")
async def verify_code(
    body: schemas.VerificationRequest,
    database: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> schemas.SignInResponse:
    """Exchange a code for a bearer token. An unknown email address creates the account."""
    user = await service.complete_sign_in(database, settings, body.email, body.code, client_address)
    token = await tokens.issue_token(database, settings, user.id)
    return schemas.SignInResponse(token=token, user=schemas.User.model_validate(user))


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(
    user: CurrentUser, token: BearerToken, database: DatabaseSession, settings: AppSettings
) -> None:
    """Revoke the request's token. The account's other tokens stay valid."""
    await service.sign_out(database, settings, user, token)


@router.get("/me")
async def get_account(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.patch("/me")
async def update_account(body: schemas.UserUpdate, user: CurrentUser) -> schemas.User:
    """Record that the free diagnosis is used. The flag never returns to false."""
    if body.free_diagnosis_used:
        user.free_diagnosis_used = True
    return schemas.User.model_validate(user)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(user: CurrentUser, database: DatabaseSession) -> None:
    """Erase the account and all of its data. This does not cancel a store subscription."""
    await service.delete_user(database, user)
