import pytest
from typer.testing import CliRunner

from faunaday.cli import cli
from tests.deployment.processes import (
    CHECKOUT_COMMAND,
    ServerProcess,
    build_environment,
    wait_until,
)
from tests.fixtures.databases import copy_database


@pytest.fixture
def app_settings(tmp_path, template_settings):
    """These tests kill processes and replace database files, so each has its own database."""
    with copy_database(template_settings, tmp_path / "data") as settings:
        yield settings


@pytest.fixture
def start_server(app_settings, tmp_path):
    servers = []

    def start_process(command=CHECKOUT_COMMAND, worker_count=1, **variables):
        server = ServerProcess(
            build_environment(app_settings, **variables),
            tmp_path / "server.log",
            command,
            worker_count,
        )
        servers.append(server)
        wait_until(server.is_healthy)
        return server

    yield start_process
    for server in servers:
        server.kill_process()
        server.http_client.close()


@pytest.fixture
def run_command(app_settings):
    def invoke_cli(*arguments, **variables):
        return CliRunner().invoke(
            cli,
            list(map(str, arguments)),
            env=build_environment(app_settings, **variables),
            catch_exceptions=False,
        )

    return invoke_cli
