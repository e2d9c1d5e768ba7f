import os
import re
import signal
import socket

import pytest

from tests.deployment.processes import create_salon, wait_until


@pytest.mark.parametrize("secret_key", ["", "too-short"])
def test_serve_rejects_a_missing_or_short_secret_key(run_command, secret_key):
    result = run_command("serve", FAUNADAY_SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert "FAUNADAY_SECRET_KEY" in result.output


def test_serve_rejects_pending_migrations(run_command, tmp_path):
    result = run_command(
        "serve", FAUNADAY_DATA_DIRECTORY=str(tmp_path / "new"), FAUNADAY_DATABASE_URL=""
    )

    assert result.exit_code == 1
    assert "faunaday migrate" in result.output


def test_serve_warns_when_mail_is_not_configured(start_server):
    assert "FAUNADAY_SMTP_URL" in start_server().log_path.read_text()


def test_request_log_holds_route_templates_and_no_request_data(start_server):
    server = start_server()
    animal_id = create_salon(server.http_client)["animalId"]

    server.http_client.get(f"/animals/{animal_id}?name=Hannah")

    log_text = server.log_path.read_text()
    assert "GET /animals/{animal_id} 200" in log_text
    assert [text for text in (animal_id, "Hannah", "owner@", "Bearer") if text in log_text] == []


def test_responses_have_security_headers(anonymous_client):
    headers = anonymous_client.get("/missing").headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert "Strict-Transport-Security" in headers


def test_no_other_origin_is_allowed_by_default(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_granting_support_access_to_an_unknown_email_fails(run_command):
    assert run_command("grant-support-agent", "unknown@example.com").exit_code == 1


def test_request_log_holds_the_request_id_and_the_organisation_id(start_server):
    server = start_server()
    create_salon(server.http_client)

    request_id = server.http_client.get("/clients").headers["X-Request-Id"]

    org_id = server.http_client.headers["X-Organisation-Id"]
    assert f"request_id={request_id} org_id={org_id}: GET /clients" in server.log_path.read_text()


def test_worker_termination_is_logged(start_server):
    server = start_server(worker_count=2)
    process_id = re.search(r"process_id=(\d+)", server.log_path.read_text())[1]

    os.kill(int(process_id), signal.SIGKILL)

    wait_until(lambda: f"[{process_id}] died" in server.log_path.read_text())


def test_server_stops_during_a_request_that_never_ends(start_server):
    server = start_server()
    with socket.create_connection(("127.0.0.1", server.port)) as connection:
        connection.sendall(b"POST /clients HTTP/1.1\r\nHost: test\r\nContent-Length: 9\r\n\r\n{")
        wait_until(server.is_healthy)

        server.process.terminate()

        wait_until(lambda: server.process.poll() is not None)
