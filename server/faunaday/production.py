"""The production entry point: configuration from the environment, and mail by SMTP."""

import gc
import logging
import sys

from fastapi import FastAPI

from faunaday.app import create_app
from faunaday.config import Settings
from faunaday.mail.smtp import create_smtp_sender


def configure_logging() -> None:
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("faunaday").setLevel(logging.INFO)


def tune_interpreter() -> None:
    """Keep short requests quick while an import or an export runs in another thread."""
    gc.set_threshold(50_000)
    sys.setswitchinterval(0.001)


def create_production_app() -> FastAPI:
    """Each worker process calls this."""
    configure_logging()
    tune_interpreter()
    settings = Settings()
    return create_app(settings, create_smtp_sender(settings))
