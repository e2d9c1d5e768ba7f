"""The production entry point: configuration from the environment, and mail by SMTP."""

import gc
import logging
import os
import sys

from fastapi import FastAPI
from fastapi.routing import iter_route_contexts
from sqlalchemy.orm import configure_mappers

from faunaday.app import create_app
from faunaday.config import Settings
from faunaday.core.connection_balancing import ConnectionBalancingMiddleware
from faunaday.core.database import READ_SLOT_COUNT
from faunaday.infrastructure.mail.smtp import create_smtp_sender

logger = logging.getLogger(__name__)

WORKER_READY_MESSAGE = "Worker is ready"


def configure_logging() -> None:
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("faunaday").setLevel(logging.INFO)


def tune_interpreter() -> None:
    """Keep short requests quick while an import or an export runs in another thread."""
    gc.set_threshold(50_000)
    sys.setswitchinterval(0.001)


def warm_up_app(app: FastAPI) -> None:
    """Do the analysis that FastAPI and SQLAlchemy would otherwise leave to the first requests."""
    list(iter_route_contexts(app.routes))
    configure_mappers()
    # The garbage collector then skips these objects, which live as long as the process.
    gc.collect()
    gc.freeze()


def create_production_app() -> FastAPI:
    """Each worker process calls this."""
    configure_logging()
    tune_interpreter()
    settings = Settings()
    app = create_app(settings, create_smtp_sender(settings))
    app.add_middleware(ConnectionBalancingMiddleware, max_active_requests=READ_SLOT_COUNT)
    warm_up_app(app)
    logger.info("%s: process_id=%d", WORKER_READY_MESSAGE, os.getpid())
    return app
