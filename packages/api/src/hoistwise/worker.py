"""Assembly of the Celery application and its schedule."""

import asyncio

from celery import Celery, signals
from celery.schedules import crontab

from hoistwise import jobs
from hoistwise.config import Settings
from hoistwise.logs import configure_logging
from hoistwise.modules.billing.verifiers import StoreVerifiers

BEAT_SCHEDULE = {
    "purge_expired_rows": {"task": "purge_expired_rows", "schedule": crontab(minute="*/10")},
    "refresh_subscriptions": {"task": "refresh_subscriptions", "schedule": crontab(minute="*/15")},
    "purge_consumed_messages": {"task": "purge_consumed_messages", "schedule": crontab(minute=5)},
}


@signals.setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging()


def create_worker(settings: Settings, store_verifiers: StoreVerifiers) -> Celery:
    worker = Celery("hoistwise", broker=settings.celery_broker_url.get_secret_value())
    worker.conf.update(beat_schedule=BEAT_SCHEDULE, task_ignore_result=True)

    @worker.task(name="purge_expired_rows", shared=False)
    def purge_expired_rows() -> None:
        asyncio.run(jobs.purge_expired_rows(settings))

    @worker.task(name="refresh_subscriptions", shared=False)
    def refresh_subscriptions() -> None:
        asyncio.run(jobs.refresh_store_subscriptions(settings, store_verifiers))

    @worker.task(name="purge_consumed_messages", shared=False)
    def purge_consumed_messages() -> None:
        jobs.purge_consumed_messages(settings)

    return worker
