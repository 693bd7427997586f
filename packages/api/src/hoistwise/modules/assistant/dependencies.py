"""Access checks. They run as dependencies because a stream cannot change its status code."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

import anyio
import structlog
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from hoistwise.database import DatabaseSession, SessionFactory
from hoistwise.dependencies import AppSettings, ClientAddress, InstallationId
from hoistwise.modules.assistant.model_client import ModelClient
from hoistwise.modules.assistant.quota import (
    Caller,
    authorize_model_request,
    decrement_daily_count,
    decrement_free_turn_count,
)
from hoistwise.modules.assistant.request_screening import (
    SafeTextCache,
    find_unsafe_texts,
    remove_unsafe_context,
    should_refuse_turn,
)
from hoistwise.modules.assistant.schemas import TurnRequest
from hoistwise.modules.auth.dependencies import OptionalUser
from hoistwise.rate_limit import WorkerRateLimiter

# The filter needs at most about 60 ms for this many characters.
LARGE_TURN_LENGTH = 4_000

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
    # The caller without Pro whose counters include this turn.
    free_caller: Caller | None = None
    is_refused: bool = False
    is_complete: bool = False
    has_model_error: bool = False


async def screen_turn(
    turn: TurnRequest,
    request: Request,
    caller: CurrentCaller,
    database: DatabaseSession,
    settings: AppSettings,
) -> Admission:
    """Apply the request filter. It runs before the quota, so it has its own rate limit."""
    cache: SafeTextCache = request.app.state.safe_text_cache
    limiter: WorkerRateLimiter = request.app.state.turn_rate_limiter
    texts = cache.find_unscreened_texts(turn)
    text_length = sum(map(len, texts))
    weight = 1 + text_length // LARGE_TURN_LENGTH
    limiter.count_request(caller.address, settings.turns_per_ip_per_minute, weight)
    if text_length < LARGE_TURN_LENGTH:
        unsafe_texts = find_unsafe_texts(texts)
    else:
        # Release the connection that authentication used.
        await database.commit()
        unsafe_texts = await run_in_threadpool(find_unsafe_texts, texts)
    cache.add_texts(texts - unsafe_texts)
    if not unsafe_texts:
        return Admission(turn)
    if should_refuse_turn(turn, unsafe_texts):
        return Admission(turn, is_refused=True)
    return Admission(remove_unsafe_context(turn, unsafe_texts))


async def admit_turn(
    admission: Annotated[Admission, Depends(screen_turn)],
    caller: CurrentCaller,
    database: DatabaseSession,
    settings: AppSettings,
) -> Admission:
    if not admission.is_refused:
        await authorize_model_request(database, settings, caller, is_turn=True)
        admission.free_caller = None if caller.is_pro else caller
    return admission


async def decrement_counts_unless_complete(
    admission: Annotated[Admission, Depends(admit_turn)], session_factory: SessionFactory
) -> AsyncIterator[Admission]:
    """Subtract the free turn after the response, however it ends, unless the turn completed."""
    try:
        yield admission
    finally:
        if admission.free_caller and not admission.is_complete:
            try:
                with anyio.CancelScope(shield=True):
                    async with session_factory() as database:
                        await decrement_free_turn_count(database, admission.free_caller)
                        if admission.has_model_error:
                            await decrement_daily_count(database)
            except SQLAlchemyError:
                # The response has been sent, and the quota's margin absorbs the turn.
                logger.exception("free_turn_decrement_failed")


AdmittedTurn = Annotated[Admission, Depends(decrement_counts_unless_complete)]
