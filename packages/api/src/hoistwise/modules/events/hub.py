"""Routes PostgreSQL notifications to the sockets that this worker holds."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

import psycopg
import structlog

from hoistwise.modules.events.service import NOTIFICATION_CHANNEL, EventType, Notification

LISTENER_APPLICATION_NAME = "hoistwise-events"
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Subscriber:
    """One socket's undelivered events. Repeats are merged, so a slow reader costs no memory."""

    def __init__(self, installation_id: UUID | None) -> None:
        self.installation_id = installation_id
        self._event_types: set[EventType] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self._event_types.add(event_type)
        self._has_events.set()

    async def receive_events(self) -> set[EventType]:
        await self._has_events.wait()
        self._has_events.clear()
        event_types, self._event_types = self._event_types, set()
        return event_types


class EventHub:
    def __init__(self) -> None:
        self.has_started = asyncio.Event()
        self._subscribers_by_user: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def subscribe_to_user(
        self, user_id: UUID, installation_id: UUID | None
    ) -> Iterator[Subscriber]:
        subscriber = Subscriber(installation_id)
        subscribers = self._subscribers_by_user.setdefault(user_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_user[user_id]

    async def listen_for_notifications(self, database_url: str) -> None:
        """Run until cancelled, reconnecting whenever the connection is lost."""
        while True:
            try:
                await self._listen_on_new_connection(database_url)
            except psycopg.OperationalError as error:
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_on_new_connection(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=5,
            # The connection only reads, so TCP keepalives are what detects a vanished server.
            keepalives_idle=30,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            self.has_started.set()
            # Any notification may have been missed while there was no connection.
            self._broadcast_all_events()
            async for message in connection.notifies():
                self._dispatch_notification(Notification.model_validate_json(message.payload))

    def _dispatch_notification(self, notification: Notification) -> None:
        source_id = notification.source_installation_id
        for subscriber in self._subscribers_by_user.get(notification.user_id, ()):
            if source_id is None or subscriber.installation_id != source_id:
                subscriber.add_event(notification.event_type)

    def _broadcast_all_events(self) -> None:
        for subscribers in self._subscribers_by_user.values():
            for subscriber in subscribers:
                for event_type in get_args(EventType):
                    subscriber.add_event(event_type)
