"""A sample logbook, dated relative to now. Its content is model-written and not field advice."""

import json
from datetime import UTC, datetime, timedelta
from itertools import zip_longest
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from hoistwise.modules.logbook import storage
from hoistwise.modules.logbook.schemas import Session

Sample = dict[str, Any]

SAMPLES: list[Sample] = json.loads(Path(__file__).with_suffix(".json").read_bytes())
TURN_INTERVAL = timedelta(minutes=18)


def build_turn(sample: Sample, question: str) -> Sample:
    checks = [
        {"id": str(uuid4()), "text": text, "done": result is not None, "result": result}
        for text, result in zip_longest(sample["checks"], sample.get("results", []))
    ]
    defaults = {"question": question, "followUps": [], "rawText": "", "state": "complete"}
    return {**defaults, **sample, "checks": checks}


def build_session(sample: Sample, session_id: UUID, created_at: datetime) -> Session:
    turn_samples = sample.get("turns", [])

    def create_child_fields(turn_index: int) -> Sample:
        child_created_at = created_at + TURN_INTERVAL * turn_index
        return {"id": uuid4(), "sessionId": session_id, "createdAt": child_created_at}

    turns = [
        {**build_turn(turn, sample["title"]), **create_child_fields(index), "index": index}
        for index, turn in enumerate(turn_samples)
    ]
    # A turn lists the evidence that it was sent with; the session lists any that came later.
    evidence = [
        {**item, **create_child_fields(index), "turnIndex": index}
        for index, owner in enumerate([*turn_samples, sample])
        for item in owner.get("evidence", [])
    ]
    return Session.model_validate(
        {
            "kind": "diagnose",
            "findings": "",
            "resolution": "",
            **sample,
            "id": session_id,
            "createdAt": created_at,
            "updatedAt": created_at + TURN_INTERVAL * len(turns),
            "turns": turns,
            "evidence": evidence,
        }
    )


async def seed_sample_logbook(database: AsyncSession, user_id: UUID) -> None:
    """Store each sample that the user has never had, so that edits and deletions survive."""
    user = await storage.lock_user(database, user_id)
    installation_id = uuid4()
    for sample in reversed(SAMPLES):
        session_id = uuid5(user_id, sample["title"])
        if await storage.find_version(database, user_id, session_id) is None:
            created_at = datetime.now(UTC) - timedelta(hours=sample["hoursAgo"])
            session = build_session(sample, session_id, created_at)
            await storage.write_session(database, user, installation_id, session)
