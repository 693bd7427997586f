from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hoistwise.database import DatabaseSession
from hoistwise.dependencies import AppSettings
from hoistwise.errors import UnauthorizedError
from hoistwise.modules.auth.models import User
from hoistwise.modules.auth.tokens import authenticate_token

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(
    token: BearerToken, database: DatabaseSession, settings: AppSettings
) -> User:
    return await authenticate_token(database, settings, token)


async def get_optional_user(
    credentials: Credentials, database: DatabaseSession, settings: AppSettings
) -> User | None:
    """Return None without a token. An invalid token is an error, so the app can ask to sign in."""
    if credentials is None:
        return None
    return await authenticate_token(database, settings, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
