import asyncio
from contextlib import contextmanager

from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal


@contextmanager
def serve_smtp(handler, implicit_tls_context=None, **smtp_options):
    """Run an SMTP server on an ephemeral loopback port, and yield the port."""

    async def start_server():
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, hostname="localhost", **smtp_options),
            "127.0.0.1",
            0,
            ssl=implicit_tls_context,
        )

    with start_blocking_portal() as portal:
        server = portal.call(start_server)
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            portal.call(server.close)
