"""Validates a recording and forwards it to the transcription model. Nothing is stored."""

import asyncio
import io
from dataclasses import dataclass
from pathlib import PurePosixPath

import openai
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from tinytag import TinyTag, TinyTagException

from hoistwise import limits
from hoistwise.errors import PayloadTooLargeError
from hoistwise.modules.assistant.errors import (
    AudioTooLongError,
    InvalidAnswerError,
    InvalidAudioError,
)
from hoistwise.modules.assistant.model_client import ModelClient, translate_request_errors
from hoistwise.modules.assistant.schemas import Transcript

AUDIO_EXTENSIONS = {".flac", ".m4a", ".mp3", ".mp4", ".mpeg", ".mpga", ".ogg", ".wav", ".webm"}
# A recorder that is stopped at the limit writes slightly more.
DURATION_TOLERANCE_SECONDS = 5

VOCABULARY_HINT = (
    "An elevator mechanic describes a fault. Hoistway, sheave, brake, interlock, gate switch, gib, "
    "sill, clutch, pickup roller, governor, counterweight, selector, relevel, contactor, encoder, "
    "megger, COP, traveling cable, jack packing, bypass, jumper, pawl, reeving, retiring cam, "
    "comb plate, newel, pallet, skirt, handrail, LULA, dumbwaiter, Otis, KONE, Schindler, TKE, "
    "Dover, MCE, GAL, Peelle, Smartrise, Maxton, fpm, psi, VDC."
)


@dataclass(frozen=True)
class Recording:
    filename: str
    content: bytes


def read_duration_seconds(recording: Recording) -> float | None:
    """Return the duration in the file's header, or None if it has none that can be read."""
    try:
        tag = TinyTag.get(recording.filename, file_obj=io.BytesIO(recording.content), tags=False)
    except TinyTagException:
        return None
    return tag.duration


async def read_recording(audio: UploadFile) -> Recording:
    extension = PurePosixPath(audio.filename or "").suffix.lower()
    # The endpoint detects the format by the extension; the rest of the name stays private.
    recording = Recording(f"dictation{extension}", await audio.read(limits.AUDIO_BYTES + 1))
    if len(recording.content) > limits.AUDIO_BYTES:
        raise PayloadTooLargeError(f"audio exceeds {limits.AUDIO_BYTES} bytes.")
    if not recording.content or extension not in AUDIO_EXTENSIONS:
        raise InvalidAudioError
    duration_seconds = await run_in_threadpool(read_duration_seconds, recording)
    if (duration_seconds or 0) > limits.AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise AudioTooLongError
    return recording


async def transcribe_recording(
    client: ModelClient, model_name: str, recording: Recording
) -> Transcript:
    with translate_request_errors():
        try:
            async with asyncio.timeout(client.settings.model_idle_timeout_seconds):
                response = await client.sdk.audio.transcriptions.with_raw_response.create(
                    model=model_name,
                    file=(recording.filename, recording.content),
                    prompt=VOCABULARY_HINT,
                    response_format="json",
                )
        except openai.BadRequestError as error:
            raise InvalidAudioError("The transcription model rejected audio.") from error
    try:
        transcript = Transcript.model_validate_json(response.content)
    except ValidationError as error:
        raise InvalidAnswerError("The transcription response has no text.") from error
    return Transcript(text=transcript.text.strip())
