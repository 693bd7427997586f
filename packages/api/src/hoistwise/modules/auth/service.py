"""Sign-in and account lifecycle."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.config import Settings
from hoistwise.modules.auth.codes import redeem_code, send_code
from hoistwise.modules.auth.errors import EmailUnavailableError
from hoistwise.modules.auth.models import SignInCode, User
from hoistwise.modules.auth.tokens import revoke_token
from hoistwise.modules.events.service import publish_event
from hoistwise.rate_limit import HOUR, decrement_request_count, enforce_rate_limit


async def start_sign_in(
    database: AsyncSession, settings: Settings, email: str, client_address: str
) -> None:
    address_limit = settings.codes_per_ip_per_hour
    await enforce_rate_limit(database, f"code:address:{client_address}", address_limit, HOUR)
    email_key = f"code:email:{email}"
    email_limit = settings.codes_per_email_per_hour
    await enforce_rate_limit(database, email_key, email_limit, HOUR)
    try:
        await send_code(database, settings, email)
    except EmailUnavailableError:
        # Retries during an SMTP outage must not block the user after it ends.
        await decrement_request_count(database, email_key)
        await database.commit()
        raise


async def complete_sign_in(
    database: AsyncSession, settings: Settings, email: str, code: str, client_address: str
) -> User:
    address_limit = settings.verifications_per_ip_per_hour
    await enforce_rate_limit(database, f"verify:address:{client_address}", address_limit, HOUR)
    email_limit = settings.verifications_per_email_per_hour
    await enforce_rate_limit(database, f"verify:email:{email}", email_limit, HOUR)
    await redeem_code(database, email, code)
    return await get_or_create_user(database, email)


async def get_or_create_user(database: AsyncSession, email: str) -> User:
    await database.execute(insert(User).values(email=email).on_conflict_do_nothing())
    result = await database.scalars(select(User).where(User.email == email))
    return result.one()


async def sign_out(database: AsyncSession, settings: Settings, user: User, token: str) -> None:
    await revoke_token(database, settings, token)
    await publish_event(database, user.id, "revocation")


async def delete_user(database: AsyncSession, user: User) -> None:
    """Delete `user`. The foreign keys cascade to the tokens, the logbook and the purchases."""
    await database.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await database.execute(delete(User).where(User.id == user.id))
    await publish_event(database, user.id, "revocation")
