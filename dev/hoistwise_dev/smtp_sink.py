"""A loopback SMTP server that prints each sign-in code and serves the messages over HTTP."""

import argparse
import asyncio
import email
import email.policy
import re

import uvicorn
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI, HTTPException
from pydantic import BaseModel

HOST = "127.0.0.1"
CODE_PATTERN = re.compile(r"\b\d{6}\b")


class ReceivedMessage(BaseModel):
    recipient: str
    subject: str
    text: str
    code: str | None


class Inbox:
    """An aiosmtpd handler that keeps the latest message of each recipient."""

    def __init__(self) -> None:
        self.latest_messages: dict[str, ReceivedMessage] = {}

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = message.get_content()
        code = match.group() if (match := CODE_PATTERN.search(text)) else None
        for recipient in envelope.rcpt_tos:
            self.latest_messages[recipient.lower()] = ReceivedMessage(
                recipient=recipient, subject=message["Subject"], text=text, code=code
            )
            print(f"Sign-in code for {recipient}: {code}", flush=True)
        return "250 OK"


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/health")
    async def check_health() -> dict[str, str]:
        return {"status": "ok"}

    @app.get("/messages/latest")
    async def get_latest_message(email: str) -> ReceivedMessage:
        if email.lower() not in inbox.latest_messages:
            raise HTTPException(404, f"No message has the recipient {email}.")
        return inbox.latest_messages[email.lower()]

    return app


async def serve_sink(smtp_port: int, http_port: int) -> None:
    inbox = Inbox()
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", enable_SMTPUTF8=True), HOST, smtp_port
    )
    config = uvicorn.Config(create_inbox_app(inbox), HOST, http_port, log_level="warning")
    async with smtp_server:
        await uvicorn.Server(config).serve()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--http-port", type=int, required=True)
    arguments = parser.parse_args()
    try:
        asyncio.run(serve_sink(arguments.port, arguments.http_port))
    except KeyboardInterrupt:
        raise SystemExit(130) from None
