"""The FastAPI application."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from vertecor.analysis.router import router as analysis_router
from vertecor.auth.router import router as auth_router
from vertecor.bug_reports.router import router as bug_reports_router
from vertecor.clinics.router import router as clinics_router
from vertecor.errors import ErrorResponse
from vertecor.images.router import router as images_router
from vertecor.invites.router import router as invites_router
from vertecor.resources import Resources
from vertecor.sync.router import router as sync_router
from vertecor.web.error_handlers import add_error_handlers
from vertecor.web.health import router as health_router
from vertecor.web.middleware import AccessLogMiddleware, JsonErrorMiddleware, NoStoreMiddleware
from vertecor.web.uploads import MAX_JSON_BODY_BYTES

ROUTERS = (
    health_router,
    auth_router,
    invites_router,
    clinics_router,
    analysis_router,
    sync_router,
    images_router,
    bug_reports_router,
)


def create_app(resources: Resources) -> FastAPI:
    app = declare_app()
    app.state.resources = resources
    return app


def render_openapi() -> str:
    return json.dumps(declare_app().openapi(), indent=2, ensure_ascii=False) + "\n"


def declare_app() -> FastAPI:
    """Return the routes and middleware. Serving them needs `app.state.resources`."""
    app = FastAPI(
        title="Vertecor",
        version=version("vertecor"),
        lifespan=_run_listener,
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    # Innermost first. FastAPI's own `max_body_size` would answer outside JsonErrorMiddleware.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(JsonErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app


@asynccontextmanager
async def _run_listener(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    listener_task = asyncio.create_task(resources.notifications.listen())
    yield
    listener_task.cancel()
    with suppress(asyncio.CancelledError):
        await listener_task
