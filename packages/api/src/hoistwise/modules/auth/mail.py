"""Delivery of the sign-in code by SMTP."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
import anyio
import structlog
from pydantic import AnyUrl

from hoistwise import limits
from hoistwise.config import Settings
from hoistwise.modules.auth.errors import EmailRejectedError, EmailUnavailableError

# Below the app's request timeout, so that the app can show the cause of the failure.
SMTP_TIMEOUT_SECONDS = 8
PERMANENT_FAILURE_STATUS = 500
LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "[::1]"})

logger = structlog.get_logger()


def build_code_message(settings: Settings, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.email_from
    message["To"] = email
    message["Subject"] = f"{code} is your Hoistwise sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.email_from)[1].rpartition("@")[2])
    message.set_content(
        f"Your Hoistwise sign-in code is {code}.\n\n"
        f"It works once and expires in {limits.SIGN_IN_CODE_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


def requires_starttls(smtp_url: AnyUrl) -> bool:
    """`smtps://` uses implicit TLS. `smtp://` must upgrade, except to a relay on this host."""
    return smtp_url.scheme == "smtp" and smtp_url.host not in LOOPBACK_HOSTS


def is_recipient_error(error: Exception) -> bool:
    """Return whether `error` is permanent for this address, so that a retry cannot succeed."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(refusal.code >= PERMANENT_FAILURE_STATUS for refusal in error.recipients)
    # Raised for a non-ASCII address when the server lacks SMTPUTF8.
    return isinstance(error, aiosmtplib.SMTPNotSupported)


async def send_code_email(settings: Settings, email: str, code: str) -> None:
    url = settings.smtp_url
    try:
        with anyio.fail_after(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_code_message(settings, email, code),
                hostname=(url.host or "").strip("[]"),
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=url.scheme == "smtps",
                # None upgrades the connection if the server offers STARTTLS.
                start_tls=True if requires_starttls(url) else None,
                # Where plain text is allowed, a self-signed certificate is too.
                validate_certs=url.scheme == "smtps" or requires_starttls(url),
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("smtp_delivery_failed", exc_info=error)
        raise (
            EmailRejectedError if is_recipient_error(error) else EmailUnavailableError
        ) from error
