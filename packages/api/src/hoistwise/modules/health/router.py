from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from hoistwise.database import DatabaseSession
from hoistwise.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(database: DatabaseSession) -> Health:
    """Respond with 200 when the database is reachable, and with 503 otherwise."""
    await database.execute(select(1))
    return Health(status="ok")
