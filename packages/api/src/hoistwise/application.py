"""Assembly of the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from hoistwise.config import Settings
from hoistwise.database import create_session_factory
from hoistwise.exception_handlers import add_exception_handlers
from hoistwise.middleware import BodyLimitMiddleware, RequestLogMiddleware
from hoistwise.modules.assistant.router import router as assistant_router
from hoistwise.modules.auth.router import router as auth_router
from hoistwise.modules.billing.router import router as billing_router
from hoistwise.modules.billing.verifiers import StoreVerifiers
from hoistwise.modules.events.router import router as events_router
from hoistwise.modules.health.router import router as health_router
from hoistwise.modules.logbook.router import router as logbook_router
from hoistwise.schemas import ErrorResponse

ROUTERS = (
    health_router,
    auth_router,
    assistant_router,
    logbook_router,
    events_router,
    billing_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A full collection would otherwise scan every imported module, and stall all open streams.
    gc.freeze()
    async with create_session_factory(app.state.settings) as session_factory:
        app.state.session_factory = session_factory
        yield


def create_unconfigured_app() -> FastAPI:
    """Create the routes without settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Hoistwise API",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    add_exception_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, store_verifiers: StoreVerifiers) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.store_verifiers = store_verifiers
    return app
