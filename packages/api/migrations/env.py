"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import hoistwise.application  # noqa: F401  Registers every module's tables.
from hoistwise.config import DatabaseSettings
from hoistwise.database import Base, get_driver_url

# Celery's PostgreSQL transport creates and owns these tables.
BROKER_TABLE_NAMES = frozenset({"kombu_queue", "kombu_message"})

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=lambda name, _type, _parent_names: name not in BROKER_TABLE_NAMES,
    )
    with context.begin_transaction():
        context.run_migrations()
