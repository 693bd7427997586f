from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from hoistwise.modules.assistant.feedback import purge_expired_feedback
from hoistwise.modules.assistant.models import Feedback


def post_feedback(client, headers=None, **fields):
    defaults = {"reason": "wrong", "question": "car stalls", "answerText": "Worn gib."}
    body = {"turnId": str(uuid4()), **defaults, **fields}
    return client.post("/ai/feedback", json=body, headers=headers)


def list_reasons(database):
    return database.scalars(select(Feedback.reason)).all()


def test_guest_feedback_is_stored(client, database):
    assert post_feedback(client, comment="It was the encoder").status_code == 204

    feedback = database.scalars(select(Feedback)).one()
    assert (feedback.answer_text, feedback.comment) == ("Worn gib.", "It was the encoder")


def test_second_report_on_a_turn_replaces_the_first(client, database):
    turn_id = str(uuid4())

    post_feedback(client, turnId=turn_id, reason="wrong")
    post_feedback(client, turnId=turn_id, reason="unsafe")

    assert list_reasons(database) == ["unsafe"]


def test_feedback_is_rate_limited(client, settings):
    settings.feedback_per_ip_per_hour = 1

    assert [post_feedback(client).status_code for _ in range(2)] == [204, 429]


def test_feedback_is_deleted_with_the_account(client, database, account):
    post_feedback(client, account.headers, reason="wrong")
    post_feedback(client, reason="other")

    client.delete("/me", headers=account.headers).raise_for_status()

    assert list_reasons(database) == ["other"]


@pytest.mark.anyio
async def test_only_expired_feedback_is_purged(client, database, settings, session_factory):
    post_feedback(client, reason="wrong")
    expired_at = datetime.now(UTC) - timedelta(days=settings.feedback_retention_days + 1)
    database.execute(update(Feedback).values(created_at=expired_at))
    database.commit()
    post_feedback(client, reason="other")

    async with session_factory.begin() as session:
        await purge_expired_feedback(session, settings)

    assert list_reasons(database) == ["other"]
