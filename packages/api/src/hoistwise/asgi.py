"""Production entry point: `uvicorn hoistwise.asgi:app`."""

from hoistwise.application import create_app
from hoistwise.config import Settings
from hoistwise.logs import configure_logging
from hoistwise.modules.billing.config import create_store_verifiers

configure_logging()
app = create_app(Settings(), create_store_verifiers())
