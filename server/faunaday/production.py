"""The production entry point: configuration from the environment, and mail by SMTP."""

import logging
import os

from fastapi import FastAPI

from faunaday.app import create_app
from faunaday.config import Settings
from faunaday.infrastructure.mail.smtp import create_smtp_sender

logger = logging.getLogger(__name__)

WORKER_READY_MESSAGE = "Worker is ready"


def configure_logging() -> None:
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("faunaday").setLevel(logging.INFO)


def create_production_app() -> FastAPI:
    """Each worker process calls this."""
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_smtp_sender(settings))
    logger.info("%s: process_id=%d", WORKER_READY_MESSAGE, os.getpid())
    return app
