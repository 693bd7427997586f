"""The client of the OpenAI-compatible model endpoint."""

import asyncio
import time
from collections.abc import AsyncGenerator, AsyncIterator, Iterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager, contextmanager
from dataclasses import dataclass
from http import HTTPStatus

import httpx2
import openai
from openai.types.chat import ChatCompletionMessageParam

from hoistwise.config import ModelSettings
from hoistwise.modules.assistant.completion_stream import CompletionDecoder
from hoistwise.modules.assistant.errors import (
    IncompleteAnswerError,
    ModelBusyError,
    ModelUnavailableError,
)
from hoistwise.modules.assistant.model_answer import RESPONSE_FORMAT

CONNECT_TIMEOUT_SECONDS = 5
MAX_RETRY_COUNT = 1
MAX_CONNECTION_COUNT = 4_000
QUOTA_ERROR_CODE = "insufficient_quota"


async def prevent_retry_without_quota(response: httpx2.Response) -> None:
    """The SDK retries every 429, but an exhausted billing quota does not recover."""
    if (
        response.status_code == HTTPStatus.TOO_MANY_REQUESTS
        and QUOTA_ERROR_CODE.encode() in await response.aread()
    ):
        response.headers["x-should-retry"] = "false"


@contextmanager
def translate_request_errors() -> Iterator[None]:
    try:
        yield
    except openai.APIStatusError as error:
        if error.code == QUOTA_ERROR_CODE:
            raise ModelUnavailableError("The model endpoint's quota is exhausted.") from error
        if error.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise ModelBusyError from error
        raise ModelUnavailableError(
            f"The model endpoint returned status {error.status_code}."
        ) from error
    except (TimeoutError, openai.APIConnectionError) as error:
        raise ModelUnavailableError("The model endpoint did not respond.") from error


@dataclass(frozen=True)
class ModelClient:
    sdk: openai.AsyncOpenAI
    settings: ModelSettings

    async def stream_content(
        self, messages: list[ChatCompletionMessageParam]
    ) -> AsyncGenerator[str]:
        """Yield the model's output. Ends normally only after `finish_reason` "stop"."""
        deadline = time.monotonic() + self.settings.model_deadline_seconds
        # The raw response costs less than half the CPU of the SDK's typed stream.
        request = self.sdk.chat.completions.with_streaming_response.create(
            model=self.settings.model_name,
            messages=messages,
            response_format=RESPONSE_FORMAT,
            max_completion_tokens=self.settings.model_max_completion_tokens,
            stream=True,
        )
        decoder = CompletionDecoder()
        async with AsyncExitStack() as stack:
            with translate_request_errors():
                async with asyncio.timeout(self.settings.model_idle_timeout_seconds):
                    response = await stack.enter_async_context(request)
            chunks = await stack.enter_async_context(aclosing(response.http_response.aiter_bytes()))
            try:
                async for chunk in chunks:
                    if content := "".join(decoder.decode_chunk(chunk)):
                        yield content
                    if decoder.is_done:
                        break
                    if time.monotonic() > deadline:
                        raise IncompleteAnswerError("The model exceeded MODEL_DEADLINE_SECONDS.")
            except httpx2.RequestError as error:
                raise IncompleteAnswerError("The model stream broke or timed out.") from error
        decoder.require_stop()


@asynccontextmanager
async def open_model_client(settings: ModelSettings) -> AsyncIterator[ModelClient]:
    http_client = openai.DefaultAioHttpClient(
        limits=httpx2.Limits(max_connections=MAX_CONNECTION_COUNT),
        event_hooks={"response": [prevent_retry_without_quota]},
    )
    async with openai.AsyncOpenAI(
        base_url=str(settings.model_base_url),
        api_key=settings.model_api_key.get_secret_value(),
        timeout=httpx2.Timeout(
            settings.model_idle_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS
        ),
        max_retries=MAX_RETRY_COUNT,
        http_client=http_client,
    ) as sdk:
        yield ModelClient(sdk, settings)
