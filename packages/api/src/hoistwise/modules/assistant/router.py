from collections.abc import AsyncIterable, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from http import HTTPStatus

from fastapi import APIRouter, FastAPI, UploadFile
from fastapi.sse import EventSourceResponse

from hoistwise.database import DatabaseSession
from hoistwise.dependencies import AppSettings
from hoistwise.modules.assistant.dependencies import AdmittedTurn, AppModelClient, CurrentCaller
from hoistwise.modules.assistant.errors import ModelError
from hoistwise.modules.assistant.feedback import store_feedback
from hoistwise.modules.assistant.model_client import open_model_client
from hoistwise.modules.assistant.quota import authorize_model_request, decrement_daily_count
from hoistwise.modules.assistant.request_screening import SafeTextCache
from hoistwise.modules.assistant.schemas import ErrorEvent, FeedbackRequest, ResultEvent, Transcript
from hoistwise.modules.assistant.transcription import read_recording, transcribe_recording
from hoistwise.modules.assistant.turns import REFUSED_EVENT, TurnEvent, stream_turn_events
from hoistwise.rate_limit import MINUTE, WorkerRateLimiter


@asynccontextmanager
async def manage_assistant_state(app: FastAPI) -> AsyncIterator[None]:
    app.state.safe_text_cache = SafeTextCache()
    app.state.turn_rate_limiter = WorkerRateLimiter(MINUTE)
    async with open_model_client(app.state.settings) as model_client:
        app.state.model_client = model_client
        yield


router = APIRouter(prefix="/ai", tags=["assistant"], lifespan=manage_assistant_state)


@router.post("/turn", response_class=EventSourceResponse)
async def stream_turn(admission: AdmittedTurn, client: AppModelClient) -> AsyncIterable[TurnEvent]:
    """Stream the lines of an answer, then one result or one error."""
    if admission.is_refused:
        yield REFUSED_EVENT
        return
    async with aclosing(stream_turn_events(client, admission.turn)) as events:
        async for event in events:
            admission.has_model_error = isinstance(event, ErrorEvent)
            yield event
            if isinstance(event, ResultEvent) and not event.answer.refused:
                admission.is_complete = True


@router.post("/transcribe")
async def transcribe_audio(
    audio: UploadFile,
    caller: CurrentCaller,
    client: AppModelClient,
    database: DatabaseSession,
    settings: AppSettings,
) -> Transcript:
    """Turn a dictation into text. Available to whoever may send a turn."""
    recording = await read_recording(audio)
    await authorize_model_request(database, settings, caller, is_turn=False)
    try:
        return await transcribe_recording(client, settings.transcription_model_name, recording)
    except ModelError:
        if not caller.is_pro:
            await decrement_daily_count(database)
        raise


@router.post("/feedback", status_code=HTTPStatus.NO_CONTENT)
async def submit_feedback(
    feedback: FeedbackRequest,
    caller: CurrentCaller,
    database: DatabaseSession,
    settings: AppSettings,
) -> None:
    """Report an answer as wrong, unsafe or offensive."""
    await store_feedback(database, settings, caller, feedback)
