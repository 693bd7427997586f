"""Stores a Pro account with a sample logbook in DATABASE_URL. Safe to run repeatedly."""

import asyncio
from datetime import UTC, datetime, timedelta

from hoistwise.config import DatabaseSettings
from hoistwise.database import create_session_factory
from hoistwise.modules.auth.service import get_or_create_user
from hoistwise_dev.sample_logbook import seed_sample_logbook

PRO_EMAIL = "pro@example.com"
PRO_DURATION = timedelta(days=365)


async def seed_database(settings: DatabaseSettings) -> None:
    async with create_session_factory(settings) as factory, factory.begin() as database:
        user = await get_or_create_user(database, PRO_EMAIL)
        user.pro_expires_at = datetime.now(UTC) + PRO_DURATION
        user.free_diagnosis_used = True
        await seed_sample_logbook(database, user.id)


if __name__ == "__main__":
    asyncio.run(seed_database(DatabaseSettings()))
