"""Creation and redemption of sign-in codes."""

import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise import limits
from hoistwise.config import Settings
from hoistwise.modules.auth.errors import ExpiredCodeError, InvalidCodeError, LockedCodeError
from hoistwise.modules.auth.mail import send_code_email
from hoistwise.modules.auth.models import SignInCode

CODE_LIFETIME = timedelta(minutes=limits.SIGN_IN_CODE_MINUTES)

# OWASP's minimum argon2id parameters.
code_hasher = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


def generate_code() -> str:
    return str(secrets.randbelow(10**limits.SIGN_IN_CODE_LENGTH)).zfill(limits.SIGN_IN_CODE_LENGTH)


async def send_code(database: AsyncSession, settings: Settings, email: str) -> None:
    code = generate_code()
    code_hash = await run_in_threadpool(code_hasher.hash, code)
    # Sending first leaves no undelivered code to guess, and holds no connection during SMTP.
    await send_code_email(settings, email, code)
    expires_at = datetime.now(UTC) + CODE_LIFETIME
    database.add(SignInCode(email=email, code_hash=code_hash, expires_at=expires_at))


def is_locked(stored_code: SignInCode) -> bool:
    return stored_code.failed_attempt_count >= limits.SIGN_IN_ATTEMPT_COUNT


def find_matching_code(code: str, stored_codes: Sequence[SignInCode]) -> SignInCode | None:
    return next((row for row in stored_codes if code_hasher.verify(code, row.code_hash)), None)


async def redeem_code(database: AsyncSession, email: str, code: str) -> None:
    """Delete the stored code that matches `code`, or record a failed attempt and raise."""
    # The row locks serialize parallel attempts, so they cannot exceed the attempt limit.
    result = await database.scalars(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > datetime.now(UTC))
        .order_by(SignInCode.expires_at.desc(), SignInCode.id)
        .with_for_update()
    )
    unexpired_codes = result.all()
    active_codes = [row for row in unexpired_codes if not is_locked(row)]
    if not active_codes:
        raise LockedCodeError if unexpired_codes else ExpiredCodeError

    matching_code = await run_in_threadpool(find_matching_code, code, active_codes)
    if matching_code is not None:
        await database.delete(matching_code)
        return

    # All active codes share one count, so a resend does not reset it.
    failed_attempt_count = max(row.failed_attempt_count for row in active_codes) + 1
    for row in active_codes:
        row.failed_attempt_count = failed_attempt_count
    await database.commit()
    raise LockedCodeError if is_locked(active_codes[0]) else InvalidCodeError


async def purge_expired_codes(database: AsyncSession) -> None:
    await database.execute(delete(SignInCode).where(SignInCode.expires_at <= datetime.now(UTC)))
