"""Development entry point of the Celery worker, with fake store verifiers."""

from hoistwise.config import Settings
from hoistwise.worker import create_worker
from hoistwise_dev.fake_verifiers import create_fake_verifiers

app = create_worker(Settings(), create_fake_verifiers())
