"""The production entry point: configuration from the environment, and mail by SMTP."""

import logging

from fastapi import FastAPI

from faunaday.app import create_app
from faunaday.config import Settings
from faunaday.mail.smtp import create_smtp_sender


def configure_logging() -> None:
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("faunaday").setLevel(logging.INFO)


def create_production_app() -> FastAPI:
    """Each worker process calls this."""
    configure_logging()
    settings = Settings()
    return create_app(settings, create_smtp_sender(settings))
