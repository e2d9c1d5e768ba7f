import os
import random
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2

from tests.deployment.processes import create_salon, upload_document, wait_until

KILL_COUNT = int(os.environ.get("FAUNADAY_TEST_KILL_COUNT", "5"))


def write_client(http_client, _animal_id):
    response = http_client.post("/clients", json={"firstName": "Hannah"}).raise_for_status()
    return f"/clients/{response.json()['id']}", response.content


def write_document(http_client, animal_id):
    content = b"%PDF-1.4\n" + os.urandom(300_000)
    return f"/media/{upload_document(http_client, animal_id, content)['id']}", content


def kill_during_writes(server, animal_id, write_count):
    """Send SIGKILL after write_count writes, and return the acknowledged content by path."""
    content_by_path = {}

    def write_until_killed(write_record):
        with suppress(httpx2.TransportError):
            while True:
                path, content = write_record(server.http_client, animal_id)
                content_by_path[path] = content

    def has_enough_writes():
        paths = list(content_by_path)
        return len(paths) >= write_count and any(path.startswith("/media") for path in paths)

    with ThreadPoolExecutor(4) as executor:
        results = executor.map(write_until_killed, [write_client, write_document] * 2)
        try:
            wait_until(has_enough_writes)
        finally:
            server.kill_process()
        list(results)
    return content_by_path


def test_every_acknowledged_write_and_file_survives_sigkill(start_server):
    generator = random.Random(0)
    server = start_server()
    animal_id = create_salon(server.http_client)["animalId"]
    headers = server.http_client.headers
    content_by_path = {}

    for _ in range(KILL_COUNT):
        content_by_path |= kill_during_writes(server, animal_id, generator.randint(4, 20))
        server = start_server()
        server.http_client.headers = headers

    assert [
        path
        for path, content in content_by_path.items()
        if server.http_client.get(path).content != content
    ] == []
