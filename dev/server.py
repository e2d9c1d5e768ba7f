"""The development entry point: the real application, with stand-ins handed in."""

import tempfile
from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr

from dev.console import create_console_router
from dev.demo.builder import DEMO_PASSWORD
from dev.demo.seed import list_demo_logins, seed_demo_data
from dev.faults import FaultMiddleware, FaultSwitches
from dev.mailbox import CapturingMailSender
from faunaday.app import create_app
from faunaday.config import Settings
from faunaday.migrations.runner import upgrade_database

DATA_DIRECTORY = Path(__file__).parent / ".data"
SECRET_KEY = SecretStr("development-only-secret-key-0123456789")


def create_dev_app(settings: Settings) -> FastAPI:
    mail_sender = CapturingMailSender()
    app = create_app(settings, mail_sender)
    app.state.fault_switches = FaultSwitches()
    app.add_middleware(FaultMiddleware)
    app.include_router(create_console_router(mail_sender))

    settings.data_directory.mkdir(exist_ok=True)
    upgrade_database(app.state.database.engine)
    seed_demo_data(app.state.database, settings)
    return app


def run_dev_server(
    host: str = "localhost",
    port: int = 8000,
    in_memory: bool = False,
    web_app_directory: Path | None = None,
) -> None:
    with tempfile.TemporaryDirectory() as temporary_directory:
        settings = Settings(
            secret_key=SECRET_KEY,
            data_directory=Path(temporary_directory) if in_memory else DATA_DIRECTORY,
            database_url="sqlite://" if in_memory else None,
            public_url=f"http://{host}:{port}",
            web_app_directory=web_app_directory,
            cors_origins=["*"],
            password_hash_rounds=4,
            # The end-to-end tests create all their accounts from one address.
            sign_ups_per_day=100_000,
        )
        app = create_dev_app(settings)
        typer.echo(f"API: {settings.public_url}")
        typer.echo(f"Mail and fault switches: {settings.public_url}/dev")
        typer.echo(f"Test logins (password {DEMO_PASSWORD}):")
        for login in list_demo_logins(app.state.database):
            typer.echo(f"  {login}")
        uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(run_dev_server)
