from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select, text

from hoistwise.modules.auth.models import AuthToken, SignInCode
from hoistwise.rate_limit import RateLimitCounter
from hoistwise.worker import create_worker


@pytest.fixture
def worker(settings, store_verifiers):
    with create_worker(settings, store_verifiers) as worker:
        yield worker


def run_task(worker, name):
    return worker.tasks[name].apply(throw=True)


def test_every_scheduled_task_runs(worker):
    worker.send_task("purge_expired_rows")  # The first message creates the broker's tables.

    states = {run_task(worker, entry["task"]).state for entry in worker.conf.beat_schedule.values()}

    assert states == {"SUCCESS"}


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(89, 1), (91, 0)])
def test_purge_deletes_only_expired_rows(worker, database, account, day_count, expected_row_count):
    now = datetime.now(UTC)
    expires_at = now + timedelta(days=90)
    database.add(SignInCode(email=account.user.email, code_hash="hash", expires_at=expires_at))
    database.add(RateLimitCounter(key_hash="hash", request_count=1, expires_at=expires_at))
    database.commit()

    with time_machine.travel(now + timedelta(days=day_count)):
        run_task(worker, "purge_expired_rows")

    for model in (SignInCode, RateLimitCounter, AuthToken):
        assert database.scalar(select(func.count()).select_from(model)) == expected_row_count


def test_broker_purge_deletes_consumed_messages_and_keeps_queued_ones(worker, database):
    with worker.connection() as connection, connection.SimpleQueue("purge-test") as queue:
        queue.put("consumed")
        queue.put("queued")
        queue.get(block=False).ack()

        run_task(worker, "purge_consumed_messages")

        assert database.scalar(text("SELECT count(*) FROM kombu_message WHERE NOT visible")) == 0
        assert queue.get(block=False).payload == "queued"


def test_broker_purge_skips_other_brokers(worker, settings):
    settings.celery_broker_url = "memory://"

    assert run_task(worker, "purge_consumed_messages").successful()
