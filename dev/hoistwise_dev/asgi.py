"""Development entry point: fake store verifiers, and CORS for the app's browser build."""

from fastapi.middleware.cors import CORSMiddleware

from hoistwise.application import create_app
from hoistwise.config import Settings
from hoistwise.logs import configure_logging
from hoistwise_dev.fake_verifiers import create_fake_verifiers

configure_logging()

# Wrapping the whole application adds the CORS headers to responses with status 500 too.
app = CORSMiddleware(
    create_app(Settings(), create_fake_verifiers()),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
