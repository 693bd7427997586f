"""The declarative base, the connection pool and the session dependencies."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from hoistwise.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def get_driver_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def create_session_factory(
    settings: DatabaseSettings,
) -> AsyncIterator[async_sessionmaker[AsyncSession]]:
    """Yield a session factory, and close its connection pool on exit."""
    engine = create_async_engine(
        get_driver_url(settings.database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session_factory(connection: HTTPConnection) -> async_sessionmaker[AsyncSession]:
    session_factory: async_sessionmaker[AsyncSession] = connection.app.state.session_factory
    return session_factory


SessionFactory = Annotated[async_sessionmaker[AsyncSession], Depends(get_session_factory)]


async def open_database_session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the route returns and rolls back when it raises."""
    async with session_factory() as database:
        yield database
        await database.commit()


# Function scope releases the connection before the response, so a stream never holds one.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
