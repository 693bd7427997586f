"""One device's WebSocket, from authentication to disconnection."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from hoistwise.modules.events.hub import Subscriber
from hoistwise.modules.events.schemas import SubscribeMessage

SUBSCRIBE_TIMEOUT_SECONDS = 10
# JavaScript cannot observe ping frames, so the app detects a dead connection by missing messages.
HEARTBEAT_INTERVAL_SECONDS = 25


async def receive_subscription(websocket: WebSocket) -> SubscribeMessage:
    """Return the first message, or raise `TimeoutError` or `ValidationError`."""
    message = await asyncio.wait_for(websocket.receive(), SUBSCRIBE_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return SubscribeMessage.model_validate_json(message.get("text") or "")


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    # The device may have closed it first, as it does on sign-out.
    if websocket.client_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(code, reason)


async def relay_events(
    websocket: WebSocket, subscriber: Subscriber, authenticate: Callable[[], Awaitable[UUID]]
) -> None:
    """Send events until the device disconnects or `authenticate` raises."""
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(send_events, websocket, subscriber, authenticate)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


async def send_events(
    websocket: WebSocket, subscriber: Subscriber, authenticate: Callable[[], Awaitable[UUID]]
) -> None:
    await websocket.send_json({"type": "ready"})
    while True:
        try:
            event_types = await asyncio.wait_for(
                subscriber.receive_events(), HEARTBEAT_INTERVAL_SECONDS
            )
        except TimeoutError:
            await websocket.send_json({"type": "heartbeat"})
            continue
        # The token may have expired or been revoked since the last event. The shield lets the
        # query return its connection to the pool when the device disconnects meanwhile.
        with anyio.CancelScope(shield=True):
            await authenticate()
        for event_type in sorted(event_types - {"revocation"}):
            await websocket.send_json({"type": event_type})
