"""The routes of the fake model."""

import asyncio
import json

from aiohttp import web

from hoistwise_dev.fake_model.completion import stream_completion
from hoistwise_dev.fake_model.control import Controller, Mode

DEFAULT_TRANSCRIPT = "Car stalls between floors 3 and 4"
MAX_BODY_BYTES = 25_000_000
RECORDED_AUDIO_BYTES = 200

HTTP_ERRORS: dict[Mode, tuple[int, str]] = {
    "bad_request": (400, "invalid_request_error"),
    "rate_limited": (429, "rate_limit_exceeded"),
    "insufficient_quota": (429, "insufficient_quota"),
    "server_error": (500, "server_error"),
}


def create_error_response(mode: Mode) -> web.Response:
    status, code = HTTP_ERRORS[mode]
    return web.json_response(
        {"error": {"message": f"Injected {mode}", "type": code, "param": None, "code": code}},
        status=status,
        headers={"retry-after-ms": "20"},
    )


async def describe_form(request: web.Request) -> str:
    """Return the multipart fields as JSON, with a file reduced to its name and first bytes."""
    fields: dict[str, object] = {}
    for name, value in (await request.post()).items():
        if isinstance(value, web.FileField):
            with value.file:
                prefix = value.file.read(RECORDED_AUDIO_BYTES).decode("latin-1")
            fields[name] = {"filename": value.filename, "prefix": prefix}
        else:
            fields[name] = str(value)
    return json.dumps(fields, ensure_ascii=False)


async def list_models(_request: web.Request) -> web.Response:
    model = {"id": "fake-model", "object": "model", "created": 0, "owned_by": "hoistwise-dev"}
    return web.json_response({"object": "list", "data": [model]})


def create_fake_model(default_tokens_per_second: float) -> web.Application:
    controller = Controller()

    async def create_completion(request: web.Request) -> web.StreamResponse:
        body = await request.text()
        recorded_request = controller.record_request("chat", body)
        behavior = controller.take_behavior("chat", body)
        if behavior.mode in HTTP_ERRORS:
            return create_error_response(behavior.mode)
        if behavior.tokens_per_second is None:
            behavior.tokens_per_second = default_tokens_per_second
        try:
            return await stream_completion(request, json.loads(body), behavior)
        except ConnectionResetError:
            recorded_request.is_aborted = True
            return web.Response()
        except asyncio.CancelledError:
            recorded_request.is_aborted = True
            raise

    async def create_transcription(request: web.Request) -> web.Response:
        body = await describe_form(request)
        controller.record_request("transcription", body)
        behavior = controller.take_behavior("transcription", body)
        if behavior.mode in HTTP_ERRORS:
            return create_error_response(behavior.mode)
        if behavior.mode == "stall":
            await asyncio.Event().wait()
        if behavior.mode == "invalid_json":
            return web.Response(text="<html>Bad gateway</html>", content_type="text/html")
        transcript = DEFAULT_TRANSCRIPT if behavior.text is None else behavior.text
        return web.json_response({"text": transcript})

    application = web.Application(client_max_size=MAX_BODY_BYTES)
    application.add_routes(
        [
            web.get("/v1/models", list_models),
            web.post("/v1/chat/completions", create_completion),
            web.post("/v1/audio/transcriptions", create_transcription),
            web.post("/control/behaviors", controller.add_behavior),
            web.get("/control/requests", controller.list_requests),
            web.delete("/control", controller.reset_state),
        ]
    )
    return application
