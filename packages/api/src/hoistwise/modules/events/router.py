from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import anyio
import structlog
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from hoistwise.database import SessionFactory
from hoistwise.dependencies import AppSettings
from hoistwise.errors import UnauthorizedError
from hoistwise.modules.auth.tokens import authenticate_token
from hoistwise.modules.events.connection import close_socket, receive_subscription, relay_events
from hoistwise.modules.events.hub import EventHub

UNAUTHORIZED_CLOSE_CODE = 4401

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub()
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(hub.listen_for_notifications, app.state.settings.database_url)
        yield
        task_group.cancel_scope.cancel()


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, session_factory: SessionFactory, settings: AppSettings
) -> None:
    """Tell a device when its account's logbook or subscription changes. See docs/sync.md."""
    await websocket.accept()
    try:
        await serve_device(websocket, session_factory, settings)
    except* WebSocketDisconnect:
        logger.debug("event_socket_disconnected")
    except* UnauthorizedError:
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE, UnauthorizedError.message)
    except* (TimeoutError, ValidationError):
        reason = "The first message must be {token, installationId}."
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION, reason)
    except* SQLAlchemyError as errors:
        logger.error("database_unavailable", exc_info=errors.exceptions[0])
        await close_socket(
            websocket, status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable."
        )


async def serve_device(
    websocket: WebSocket, session_factory: SessionFactory, settings: AppSettings
) -> None:
    hub: EventHub = websocket.app.state.event_hub
    subscription = await receive_subscription(websocket)

    async def authenticate() -> UUID:
        async with session_factory() as database:
            return (await authenticate_token(database, settings, subscription.token)).id

    user_id = await authenticate()
    await hub.has_started.wait()
    with hub.subscribe_to_user(user_id, subscription.installation_id) as subscriber:
        await relay_events(websocket, subscriber, authenticate)
