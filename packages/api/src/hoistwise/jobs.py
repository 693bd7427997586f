"""Periodic maintenance. Every job is idempotent, because the broker can lose or repeat a task."""

from sqlalchemy import NullPool, create_engine, text

from hoistwise.config import Settings
from hoistwise.database import create_session_factory
from hoistwise.modules.assistant.feedback import purge_expired_feedback
from hoistwise.modules.auth.codes import purge_expired_codes
from hoistwise.modules.auth.tokens import purge_expired_tokens
from hoistwise.modules.billing.refresh import refresh_subscriptions
from hoistwise.modules.billing.verifiers import StoreVerifiers
from hoistwise.rate_limit import purge_expired_counters

SQL_BROKER_PREFIX = "sqla+"


async def purge_expired_rows(settings: Settings) -> None:
    async with create_session_factory(settings) as factory, factory.begin() as database:
        await purge_expired_codes(database)
        await purge_expired_tokens(database)
        await purge_expired_counters(database)
        await purge_expired_feedback(database, settings)


async def refresh_store_subscriptions(settings: Settings, verifiers: StoreVerifiers) -> None:
    async with create_session_factory(settings) as factory:
        await refresh_subscriptions(factory, verifiers)


def purge_consumed_messages(settings: Settings) -> None:
    """Delete the consumed rows that Celery's SQL transport keeps. Other brokers keep none."""
    broker_url = settings.celery_broker_url.get_secret_value()
    if not broker_url.startswith(SQL_BROKER_PREFIX):
        return
    engine = create_engine(broker_url.removeprefix(SQL_BROKER_PREFIX), poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
