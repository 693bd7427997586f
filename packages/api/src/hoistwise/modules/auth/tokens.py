"""Issue, validation and revocation of bearer tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.config import Settings
from hoistwise.errors import UnauthorizedError
from hoistwise.modules.auth.models import AuthToken, User

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


async def issue_token(database: AsyncSession, settings: Settings, user_id: UUID) -> str:
    auth_token = AuthToken(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    database.add(auth_token)
    await database.flush()
    return encode_token(settings, auth_token)


def encode_token(settings: Settings, auth_token: AuthToken) -> str:
    claims = {
        "jti": str(auth_token.id),
        "sub": str(auth_token.user_id),
        "exp": auth_token.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_token_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["jti", "exp"]},
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError from error


async def authenticate_token(database: AsyncSession, settings: Settings, token: str) -> User:
    """Return the user of `token`, or raise `UnauthorizedError`."""
    token_id = decode_token_id(settings, token)
    user = await database.scalar(select(User).join(AuthToken).where(AuthToken.id == token_id))
    if user is None:
        raise UnauthorizedError
    return user


async def revoke_token(database: AsyncSession, settings: Settings, token: str) -> None:
    token_id = decode_token_id(settings, token)
    await database.execute(delete(AuthToken).where(AuthToken.id == token_id))


async def purge_expired_tokens(database: AsyncSession) -> None:
    await database.execute(delete(AuthToken).where(AuthToken.expires_at <= datetime.now(UTC)))
