"""Runs the server as its operator would: a separate process, configured by the environment."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress

import httpx2

from tests.fixtures.databases import SECRET_KEY
from tests.fixtures.members import PASSWORD
from tests.requests import post_record

CHECKOUT_COMMAND = (sys.executable, "-m", "faunaday")
TIMEOUT_SECONDS = 120


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after timeout={TIMEOUT_SECONDS}s"
        time.sleep(0.01)


def build_environment(settings, **variables):
    return {
        **{name: value for name, value in os.environ.items() if not name.startswith("FAUNADAY_")},
        "FAUNADAY_SECRET_KEY": SECRET_KEY,
        "FAUNADAY_DATA_DIRECTORY": str(settings.data_directory),
        "FAUNADAY_DATABASE_URL": settings.database_url or "",
        "FAUNADAY_PASSWORD_HASH_ROUNDS": "4",
        # Without cached bytecode, each process would compile the whole server.
        "PYTHONDONTWRITEBYTECODE": "",
        **variables,
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    def __init__(self, environment, log_path, command=CHECKOUT_COMMAND, worker_count=1):
        self.port = find_free_port()
        self.log_path = log_path
        self.http_client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        with log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [*command, "serve", "--port", str(self.port), "--workers", str(worker_count)],
                env=environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def is_healthy(self):
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return self.http_client.get("/health").is_success
        except httpx2.TransportError:
            return False

    def kill_process(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


def create_salon(http_client):
    """Sign http_client in as the owner of a new salon, and return a body that books its animal."""
    tokens = post_record(
        http_client,
        "/auth/signup",
        email="owner@example.com",
        password=PASSWORD,
        displayName="Maya Ortiz",
    )
    http_client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    location = {"name": "Harbour Street", "timezone": "Europe/Rome"}
    organisation = post_record(
        http_client,
        "/organisations",
        name="Suds & Snips",
        businessTypes=["grooming"],
        location=location,
    )
    http_client.headers["X-Organisation-Id"] = organisation["id"]
    client = post_record(http_client, "/clients", firstName="Hannah")
    return {
        "animalId": post_record(
            http_client, "/animals", clientId=client["id"], name="Biscuit", species="dog"
        )["id"],
        "locationId": http_client.get("/locations").json()["items"][0]["id"],
        "staffUserId": tokens["user"]["id"],
        "start": "2027-05-04T08:00:00Z",
        "items": [
            {
                "treatmentTypeId": http_client.get("/treatment-types").json()["items"][0]["id"],
                "minutes": 30,
            }
        ],
    }


def upload_document(http_client, animal_id, content):
    response = http_client.post(
        "/media", data={"animalId": animal_id}, files={"file": ("scan.pdf", content)}
    )
    return response.raise_for_status().json()
