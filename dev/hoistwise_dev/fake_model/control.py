"""The control API: queued behaviors and the log of received requests."""

from collections import deque
from typing import Literal

from aiohttp import web
from pydantic import BaseModel, ConfigDict, NonNegativeFloat, PositiveInt, ValidationError
from pydantic.alias_generators import to_camel

MAX_ENTRY_COUNT = 500

Route = Literal["chat", "transcription"]
Mode = Literal[
    "answer",
    "stall",
    "stall_after_cause",
    "cut_off",
    "refuse",
    "refusal_delta",
    "invalid_json",
    "endless",
    "endless_reasoning",
    "unsafe_check",
    "length",
    "content_filter",
    "error_event",
    "no_finish_reason",
    "bad_request",
    "rate_limited",
    "insufficient_quota",
    "server_error",
]


class ControlModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class Behavior(ControlModel):
    """How to answer the next `count` requests to `route` whose body contains `match`."""

    match: str = ""
    route: Route = "chat"
    mode: Mode = "answer"
    count: PositiveInt = 1
    tokens_per_second: NonNegativeFloat | None = None
    token_count: PositiveInt | None = None
    text: str | None = None


class RecordedRequest(ControlModel):
    route: Route
    body: str
    is_aborted: bool = False


class Controller:
    def __init__(self) -> None:
        self._behaviors: deque[Behavior] = deque(maxlen=MAX_ENTRY_COUNT)
        self._requests: deque[RecordedRequest] = deque(maxlen=MAX_ENTRY_COUNT)

    def record_request(self, route: Route, body: str) -> RecordedRequest:
        recorded_request = RecordedRequest(route=route, body=body)
        self._requests.append(recorded_request)
        return recorded_request

    def take_behavior(self, route: Route, body: str) -> Behavior:
        for behavior in self._behaviors:
            if behavior.route == route and behavior.match in body:
                behavior.count -= 1
                if behavior.count == 0:
                    self._behaviors.remove(behavior)
                return behavior
        return Behavior()

    async def add_behavior(self, request: web.Request) -> web.Response:
        try:
            self._behaviors.append(Behavior.model_validate_json(await request.read()))
        except ValidationError as error:
            raise web.HTTPUnprocessableEntity(text=str(error)) from error
        return web.Response(status=204)

    async def reset_state(self, _request: web.Request) -> web.Response:
        self._behaviors.clear()
        self._requests.clear()
        return web.Response(status=204)

    async def list_requests(self, request: web.Request) -> web.Response:
        match = request.query.get("match", "")
        return web.json_response(
            [entry.model_dump(by_alias=True) for entry in self._requests if match in entry.body]
        )
