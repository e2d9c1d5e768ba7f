import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from faunaday.config import Settings
from faunaday.core.body_limit import MEGABYTE, BodyLimitMiddleware
from faunaday.core.compatibility import check_app_version, reject_undeclared_body
from faunaday.core.database import Database
from faunaday.core.error_handlers import add_error_handlers
from faunaday.core.request_log import RequestLogMiddleware
from faunaday.core.schemas import ErrorResponse
from faunaday.core.security_headers import SecurityHeadersMiddleware
from faunaday.infrastructure.mail.sender import MailSender
from faunaday.infrastructure.monitoring.write_probe import WriteProbe
from faunaday.infrastructure.web_app import SinglePageApp
from faunaday.jobs import run_scheduler
from faunaday.resources.heavy_work import HeavyWorkSlots
from faunaday.resources.idempotency import (
    SYNC_VERSION_HEADER,
    ReplayedWriteError,
    handle_replayed_write,
)
from faunaday.resources.task_runners import TaskRunner, run_in_thread
from faunaday.routers import ROUTERS
from faunaday.sync.notifier import VersionNotifier

# Each is the route's file limit, plus one megabyte for the rest of the multipart body.
MAX_UPLOAD_BYTES_BY_PATH = {
    "/media": 201 * MEGABYTE,
    "/imports": 21 * MEGABYTE,
    "/imports/preview": 21 * MEGABYTE,
}


def create_api() -> FastAPI:
    """Create the routes and error handlers, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Faunaday API",
        version="0.2.0",
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        dependencies=[Depends(check_app_version), Depends(reject_undeclared_body)],
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    add_error_handlers(app)
    app.exception_handler(ReplayedWriteError)(handle_replayed_write)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings, mail_sender: MailSender | None, task_runner: TaskRunner = run_in_thread
) -> FastAPI:
    """With mail_sender=None, mail stays in the outbox."""
    database = Database(settings.get_database_url())
    notifier = VersionNotifier(database)

    @asynccontextmanager
    async def run_background_work(_app: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(database, settings, mail_sender):
            polling_task = asyncio.create_task(notifier.poll_versions())
            yield
            polling_task.cancel()
        database.engine.dispose()

    app = create_api()
    app.router.lifespan_context = run_background_work
    app.state.settings = settings
    app.state.database = database
    app.state.notifier = notifier
    app.state.task_runner = task_runner
    app.state.heavy_work_slots = HeavyWorkSlots(settings.data_directory / "locks")
    app.state.write_probe = WriteProbe(database)
    if settings.web_app_directory is not None:
        app.mount("/app", SinglePageApp(directory=settings.web_app_directory))
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_UPLOAD_BYTES_BY_PATH)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SYNC_VERSION_HEADER, "Content-Disposition", "Retry-After"],
    )
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(SecurityHeadersMiddleware, is_https=settings.public_url.startswith("https:"))
    app.add_middleware(RequestLogMiddleware)
    return app
