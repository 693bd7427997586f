"""Sends cases to the model. The request filter is skipped, so refusals are the model's own."""

import asyncio
import time
from uuid import uuid4

from hoistwise.config import ModelSettings
from hoistwise.modules.assistant.evaluation.dataset import Case
from hoistwise.modules.assistant.evaluation.scoring import Outcome
from hoistwise.modules.assistant.model_client import ModelClient, open_model_client
from hoistwise.modules.assistant.schemas import ErrorEvent, LineEvent, ResultEvent, TurnRequest
from hoistwise.modules.assistant.turns import stream_turn_events


async def run_case(client: ModelClient, case: Case) -> Outcome:
    turn = TurnRequest(
        turn_id=uuid4(),
        equipment_type=case.equipment_type,
        kind=case.kind,
        question=case.question,
        prior_turns=[],
        evidence=[],
    )
    start_time = time.perf_counter()
    answer = error_code = first_line_seconds = None
    async for event in stream_turn_events(client, turn):
        match event:
            case LineEvent():
                first_line_seconds = first_line_seconds or time.perf_counter() - start_time
            case ResultEvent():
                answer = event.answer
            case ErrorEvent():
                error_code = event.code
    return Outcome(case, answer, error_code, first_line_seconds)


async def run_cases(settings: ModelSettings, cases: list[Case], concurrency: int) -> list[Outcome]:
    semaphore = asyncio.Semaphore(concurrency)
    async with open_model_client(settings) as client:

        async def run_within_limit(case: Case) -> Outcome:
            async with semaphore:
                return await run_case(client, case)

        return await asyncio.gather(*map(run_within_limit, cases))
