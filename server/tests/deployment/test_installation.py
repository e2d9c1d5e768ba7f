"""Installs the built server outside the checkout. Needs `npm run build` and a package index."""

import subprocess
import sys
import zipfile
from pathlib import Path

import pytest

from tests.deployment.processes import build_environment, create_salon
from tests.requests import post_record

pytestmark = pytest.mark.installation

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
WEB_BUILD_DIRECTORY = REPOSITORY_DIRECTORY / "apps/mobile/dist/web"
DEMO_MARKERS = (b"faunaday-demo", b"maya@example.com", b"development-only")


def find_wheel():
    [wheel_path] = REPOSITORY_DIRECTORY.glob("server/dist/*.whl")
    return wheel_path


@pytest.mark.parametrize("source", ["wheel", "git"])
def test_installed_server_books_an_appointment_and_serves_its_files(
    source, start_server, app_settings, tmp_path, monkeypatch
):
    monkeypatch.chdir(tmp_path)
    requirement = (
        find_wheel()
        if source == "wheel"
        else f"git+{REPOSITORY_DIRECTORY.as_uri()}#subdirectory=server"
    )
    subprocess.run([sys.executable, "-m", "venv", "venv"], check=True)
    subprocess.run(
        [
            "venv/bin/pip",
            "install",
            "--quiet",
            "-r",
            REPOSITORY_DIRECTORY / "server/requirements.txt",
            requirement,
        ],
        check=True,
    )
    variables = {
        "FAUNADAY_DATA_DIRECTORY": "installed",
        "FAUNADAY_WEB_APP_DIRECTORY": str(WEB_BUILD_DIRECTORY),
    }
    subprocess.run(
        ["venv/bin/faunaday", "migrate"],
        env=build_environment(app_settings, **variables),
        check=True,
    )
    http_client = start_server(["venv/bin/faunaday"], **variables).http_client

    appointment = post_record(http_client, "/appointments", **create_salon(http_client))

    assert http_client.get(f"/animals/{appointment['animalId']}/pdf").content.startswith(b"%PDF")
    assert "Suds &amp; Snips" in http_client.get("/book/suds-and-snips").text
    assert "/app/_expo/" in http_client.get("/app/calendar").text


def test_builds_contain_nothing_from_the_dev_directory():
    with zipfile.ZipFile(find_wheel()) as wheel:
        contents = {name: wheel.read(name) for name in wheel.namelist()}
    contents |= {str(path): path.read_bytes() for path in WEB_BUILD_DIRECTORY.rglob("*.js")}

    assert [
        name
        for name, content in contents.items()
        if any(marker in content for marker in DEMO_MARKERS)
    ] == []
