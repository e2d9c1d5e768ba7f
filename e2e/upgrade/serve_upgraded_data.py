"""Upgrades a copy of a release's stored data and serves it, with the clock at start_time."""

import shutil
from datetime import datetime
from pathlib import Path

import time_machine
import typer
import uvicorn

from dev.mailbox import CapturingMailSender
from faunaday.app import create_app
from faunaday.migrations.runner import upgrade_database
from tests.formats.dumps import provide_dumped_database


def serve_upgraded_data(
    release_directory: Path, data_directory: Path, port: int, start_time: str
) -> None:
    data_directory.mkdir(parents=True)
    with (
        time_machine.travel(datetime.fromisoformat(start_time)),
        provide_dumped_database(release_directory / "database.sql", data_directory) as settings,
    ):
        shutil.copytree(release_directory / "media", settings.media_directory)
        app = create_app(settings, CapturingMailSender())
        upgrade_database(app.state.database.engine)
        uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(serve_upgraded_data)
