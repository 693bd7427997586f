import io
import struct
import wave

import pytest

from hoistwise import limits
from hoistwise.modules.assistant.quota import FREE_TURN_COUNT
from hoistwise_dev.fake_model.server import DEFAULT_TRANSCRIPT
from tests.assistant.support import post_turn


def encode_wav(duration_seconds):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 1, 1000, 0, "NONE", ""))
        writer.writeframes(bytes(1000 * duration_seconds))
    return buffer.getvalue()


def encode_m4a_header(duration_seconds):
    def encode_box(box_type, payload):
        return struct.pack(">I4s", 8 + len(payload), box_type) + payload

    movie_header = struct.pack(">5I", 0, 0, 0, 1000, 1000 * duration_seconds) + bytes(80)
    file_type = encode_box(b"ftyp", b"M4A \0\0\0\0")
    return file_type + encode_box(b"moov", encode_box(b"mvhd", movie_header))


def post_audio(client, filename="recording.wav", content=None, headers=None):
    content = encode_wav(2) if content is None else content
    return client.post("/ai/transcribe", files={"audio": (filename, content)}, headers=headers)


def test_transcript_is_returned_without_using_a_free_turn(client, count_free_turns):
    assert post_audio(client).json() == {"text": DEFAULT_TRANSCRIPT}
    assert count_free_turns() == 0


def test_model_receives_the_vocabulary_and_only_the_file_extension(client, fake_model, settings):
    post_audio(client, "Harbor Tower.M4A", encode_m4a_header(limits.AUDIO_SECONDS))

    form = fake_model.get_last_body()
    assert "sheave" in form["prompt"]
    assert form["file"]["filename"] == "dictation.m4a"
    assert (form["model"], form["response_format"]) == (settings.transcription_model_name, "json")


def test_audio_without_a_readable_duration_is_left_to_the_model(client):
    assert post_audio(client, "recording.webm", b"no header").status_code == 200


@pytest.mark.parametrize(
    ("filename", "content", "expected_code"),
    [
        ("a.wav", b"", "invalid_audio"),
        ("a.3gp", b"audio", "invalid_audio"),
        ("a.wav", encode_wav(180), "audio_too_long"),
        ("a.m4a", encode_m4a_header(180), "audio_too_long"),
        ("a.wav", bytes(limits.AUDIO_BYTES + 1), "payload_too_large"),
    ],
    ids=["empty", "unsupported", "long WAV", "long M4A", "oversize"],
)
def test_unusable_audio_is_not_forwarded(client, fake_model, filename, content, expected_code):
    assert post_audio(client, filename, content).json()["code"] == expected_code
    assert fake_model.list_requests() == []


@pytest.mark.parametrize(
    ("mode", "expected"),
    [
        ("bad_request", (422, "invalid_audio")),
        ("rate_limited", (503, "model_busy")),
        ("server_error", (503, "model_unavailable")),
        ("invalid_json", (503, "model_invalid_answer")),
    ],
)
def test_model_failure_has_its_own_code(client, fake_model, mode, expected):
    fake_model.set_behavior(route="transcription", mode=mode, count=2)

    response = post_audio(client)

    assert (response.status_code, response.json()["code"]) == expected


def test_stalled_model_times_out(client, fake_model, settings):
    settings.model_idle_timeout_seconds = 0.2
    fake_model.set_behavior(route="transcription", mode="stall")

    assert post_audio(client).json()["code"] == "model_unavailable"


def test_caller_who_cannot_send_a_turn_cannot_dictate(client, create_account):
    account = create_account(free_diagnosis_used=True)

    assert post_audio(client, headers=account.headers).status_code == 402


def test_installation_without_free_turns_cannot_dictate(client):
    for _ in range(FREE_TURN_COUNT):
        post_turn(client)

    assert post_audio(client).status_code == 402


def test_free_dictation_is_rate_limited(client, settings):
    settings.free_requests_per_ip_per_hour = 1

    assert [post_audio(client).status_code for _ in range(2)] == [200, 429]


def test_model_error_is_subtracted_from_the_daily_cap(client, settings, fake_model):
    settings.free_requests_per_day = 1
    fake_model.set_behavior(route="transcription", mode="server_error", count=2)

    assert [post_audio(client).status_code for _ in range(2)] == [503, 200]


def test_model_error_stays_counted_for_the_address(client, settings, fake_model):
    settings.free_requests_per_ip_per_hour = 1
    fake_model.set_behavior(route="transcription", mode="server_error", count=2)

    assert [post_audio(client).status_code for _ in range(2)] == [503, 429]
