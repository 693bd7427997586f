"""Access checks. They run as dependencies because a stream cannot change its status code."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

import anyio
import structlog
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.database import DatabaseSession, SessionFactory
from hoistwise.dependencies import AppSettings, ClientAddress, InstallationId
from hoistwise.modules.assistant.model_client import ModelClient
from hoistwise.modules.assistant.quota import (
    Caller,
    authorize_model_request,
    refund_free_turn,
)
from hoistwise.modules.assistant.schemas import TurnRequest
from hoistwise.modules.assistant.screening import contains_unsafe_request, list_unscreened_text
from hoistwise.modules.auth.dependencies import OptionalUser
from hoistwise.rate_limit import MINUTE, enforce_rate_limit

LARGE_TURN_LENGTH = 4_000
LARGE_TURNS_PER_IP_PER_MINUTE = 10

logger = structlog.get_logger()


async def get_model_client(request: Request) -> ModelClient:
    model_client: ModelClient = request.app.state.model_client
    return model_client


async def get_caller(
    installation_id: InstallationId, address: ClientAddress, user: OptionalUser
) -> Caller:
    return Caller(installation_id, address, user, is_pro=user is not None and user.pro_active)


AppModelClient = Annotated[ModelClient, Depends(get_model_client)]
CurrentCaller = Annotated[Caller, Depends(get_caller)]


@dataclass
class Admission:
    turn: TurnRequest
    is_refused: bool = False
    # The caller whose free turn is refunded when the request ends; None once the turn completes.
    refund_to: Caller | None = None


async def is_unsafe_turn(database: AsyncSession, caller: Caller, turn: TurnRequest) -> bool:
    texts = list_unscreened_text(turn)
    if sum(map(len, texts)) <= LARGE_TURN_LENGTH:
        return contains_unsafe_request(texts)
    # The filter runs before the quota, and needs over a second of CPU for the largest request.
    key = f"screening:address:{caller.address}"
    await enforce_rate_limit(database, key, LARGE_TURNS_PER_IP_PER_MINUTE, MINUTE)
    return await run_in_threadpool(contains_unsafe_request, texts)


async def admit_turn(
    turn: TurnRequest, caller: CurrentCaller, database: DatabaseSession, settings: AppSettings
) -> Admission:
    if await is_unsafe_turn(database, caller, turn):
        return Admission(turn, is_refused=True)
    await authorize_model_request(database, settings, caller, is_turn=True)
    return Admission(turn, refund_to=None if caller.is_pro else caller)


async def settle_admission(
    admission: Annotated[Admission, Depends(admit_turn)], session_factory: SessionFactory
) -> AsyncIterator[Admission]:
    """Refund the free turn after the response, however it ends, unless the turn completed."""
    try:
        yield admission
    finally:
        if admission.refund_to:
            try:
                with anyio.CancelScope(shield=True):
                    async with session_factory() as database:
                        await refund_free_turn(database, admission.refund_to)
            except SQLAlchemyError:
                # The response has been sent, and the quota's margin absorbs the turn.
                logger.exception("free_turn_refund_failed")


AdmittedTurn = Annotated[Admission, Depends(settle_admission)]
