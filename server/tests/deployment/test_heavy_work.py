"""The production server runs heavy work in a subprocess, which the other tests do not."""

from io import BytesIO
from zipfile import ZipFile

import pytest

from faunaday.resources.task_runners import run_in_subprocess
from tests.requests import get_error
from tests.scenario.openapi import OPERATIONS
from tests.scenario.requests import build_request, send_request

PDF_OPERATIONS = [
    operation
    for operation, definition in OPERATIONS.items()
    if "application/pdf" in str(definition["responses"])
]


@pytest.fixture
def send_operation(scenario, monkeypatch):
    monkeypatch.setattr(scenario.anonymous_client.app.state, "task_runner", run_in_subprocess)
    return lambda operation, **parts: send_request(
        scenario.team.owner, {**build_request(operation, scenario.team.values), **parts}
    )


@pytest.mark.parametrize("operation", PDF_OPERATIONS)
def test_pdf_is_heavy_work(scenario, send_operation, monkeypatch, operation):
    tasks = []

    async def record_task(function, task):
        tasks.append(task)
        return await run_in_subprocess(function, task)

    monkeypatch.setattr(scenario.anonymous_client.app.state, "task_runner", record_task)

    assert send_operation(operation).content.startswith(b"%PDF")
    assert len(tasks) == 1


def test_export_streams_from_the_subprocess(send_operation):
    archive = ZipFile(BytesIO(send_operation("GET /export").content))

    assert archive.testzip() is None


def test_import_reports_its_sync_version(send_operation):
    assert "X-Sync-Version" in send_operation("POST /imports").headers


def test_rejection_in_the_subprocess_keeps_its_code(scenario, send_operation):
    path = {"animal_id": scenario.other_team.values["animal_id"]}

    response = send_operation("GET /animals/{animal_id}/pdf", path=path)

    assert get_error(response) == (404, "not_found")
