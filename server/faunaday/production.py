"""The production entry point: configuration from the environment, and mail by SMTP."""

import logging
import os

import uvicorn
from fastapi import FastAPI

from faunaday.app import create_app
from faunaday.config import Settings
from faunaday.core.request_log import add_request_ids
from faunaday.infrastructure.mail.smtp import create_smtp_sender
from faunaday.resources.task_runners import run_in_subprocess

logger = logging.getLogger(__name__)

WORKER_READY_MESSAGE = "Worker is ready"
MAX_WEBSOCKET_MESSAGE_BYTES = 128 * 1024
# A request that is sent while the server closes its connection fails. This exceeds the 60 seconds
# after which most proxies drop an idle connection, so they close first. uvicorn's default is 5.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# On a loaded host, a healthy worker can exceed uvicorn's default of 5 seconds. A worker that dies
# during a check is replaced only after this timeout.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 30
# Requests that are still running after this are cancelled. A device sends them again.
SHUTDOWN_TIMEOUT_SECONDS = 10


def run_server(settings: Settings, *, host: str, port: int, worker_count: int) -> None:
    # uvicorn's supervisor reports a worker's death at the info level.
    configure_logging(uvicorn_level=logging.INFO)
    uvicorn.run(
        "faunaday.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        server_header=False,
        access_log=False,
        log_config=None,
    )


def create_production_app() -> FastAPI:
    """Each worker process calls this."""
    # At the info level a worker logs the client address and full URL of each WebSocket.
    configure_logging(uvicorn_level=logging.WARNING)
    settings = Settings()
    app = create_app(settings, create_smtp_sender(settings), run_in_subprocess)
    logger.info("%s: process_id=%d", WORKER_READY_MESSAGE, os.getpid())
    return app


def configure_logging(*, uvicorn_level: int) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_ids)
    logging.basicConfig(
        level=logging.WARNING,
        format="%(asctime)s %(levelname)s %(name)s%(request_ids)s: %(message)s",
        handlers=[handler],
    )
    logging.getLogger("faunaday").setLevel(logging.INFO)
    logging.getLogger("uvicorn").setLevel(uvicorn_level)
