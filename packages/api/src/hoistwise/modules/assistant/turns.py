"""Runs one turn against the model and produces its events."""

import asyncio
from collections.abc import AsyncGenerator, Iterator
from contextlib import aclosing

import structlog

from hoistwise.modules.assistant.answer_screening import AnswerScreen
from hoistwise.modules.assistant.errors import ModelError, RefusalError
from hoistwise.modules.assistant.model_answer import AnswerParser
from hoistwise.modules.assistant.model_client import ModelClient
from hoistwise.modules.assistant.prompt import build_messages
from hoistwise.modules.assistant.schemas import (
    Answer,
    ErrorEvent,
    LineEvent,
    ResultEvent,
    Section,
    TurnRequest,
)

TurnEvent = LineEvent | ResultEvent | ErrorEvent

# Waking this task for every token costs more CPU than parsing it. After the first line, tokens
# are read in batches, unless a long batch shows that the reader is behind the model.
BATCH_INTERVAL_SECONDS = 0.2
LONG_BATCH_LENGTH = 250

REFUSED_EVENT = ResultEvent(
    type="result", answer=Answer(refused=True, likely_cause="", checks=[], follow_ups=[])
)

logger = structlog.get_logger()


def list_lines(answer: Answer) -> dict[Section, list[str]]:
    return {
        "likelyCause": [answer.likely_cause] if answer.likely_cause else [],
        "safetyNote": [answer.safety_note] if answer.safety_note else [],
        "checks": answer.checks,
        "alternativeCauses": [
            f"{item.cause.rstrip('. ')}. {item.distinguishing_sign}".strip()
            for item in answer.alternative_causes or []
        ],
        "followUps": answer.follow_ups,
    }


def take_unsent_lines(answer: Answer, sent_counts: dict[Section, int]) -> Iterator[LineEvent]:
    for section, lines in list_lines(answer).items():
        for text in lines[sent_counts.setdefault(section, 0) :]:
            sent_counts[section] += 1
            yield LineEvent(type="line", section=section, text=text)


async def stream_turn_events(client: ModelClient, turn: TurnRequest) -> AsyncGenerator[TurnEvent]:
    """Yield each line as the model completes it, then exactly one result or error."""
    parser = AnswerParser()
    screen = AnswerScreen(turn)
    sent_counts: dict[Section, int] = {}
    try:
        async with aclosing(client.stream_content(build_messages(turn))) as contents:
            async for content in contents:
                if draft := parser.parse_content(content):
                    for line in take_unsent_lines(screen.screen_draft(draft), sent_counts):
                        yield line
                if any(sent_counts.values()) and len(content) < LONG_BATCH_LENGTH:
                    await asyncio.sleep(BATCH_INTERVAL_SECONDS)
        answer = screen.finalize_answer(parser.parse_complete_output())
    except RefusalError:
        yield REFUSED_EVENT
    except ModelError as error:
        logger.warning("turn_failed", code=error.code, reason=error.message)
        yield ErrorEvent(type="error", code=error.code, message=error.message)
    else:
        for line in take_unsent_lines(answer, sent_counts):
            yield line
        yield ResultEvent(type="result", answer=answer)
