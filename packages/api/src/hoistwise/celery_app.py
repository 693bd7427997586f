"""Production entry point: `celery -A hoistwise.celery_app worker`."""

from hoistwise.config import Settings
from hoistwise.modules.billing.config import create_store_verifiers
from hoistwise.worker import create_worker

app = create_worker(Settings(), create_store_verifiers())
