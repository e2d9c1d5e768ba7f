import json
import socketserver
import threading
from collections import Counter

import pytest
from sqlalchemy import func, select
from websockets.sync.client import connect

from faunaday.infrastructure.mail.outbox import Mail, enqueue_mail
from faunaday.models.outbox_message import OutboxMessage
from tests.deployment.processes import TIMEOUT_SECONDS, create_salon, wait_until
from tests.requests import post_concurrently, post_record


class SmtpHandler(socketserver.StreamRequestHandler):
    """Accepts every message, and records its RCPT line."""

    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"RCPT":
                self.server.recipient_lines.append(line)
            if command == b"DATA":
                self.wfile.write(b"354 continue\r\n")
                next(data_line for data_line in self.rfile if data_line == b".\r\n")
            self.wfile.write(b"221 closing\r\n" if command == b"QUIT" else b"250 ok\r\n")


@pytest.fixture
def smtp_server():
    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.recipient_lines = []
        threading.Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture
def start_two_servers(smtp_server, start_server):
    def start_processes():
        smtp_url = f"smtp://127.0.0.1:{smtp_server.server_address[1]}"
        first, second = (
            start_server(FAUNADAY_SMTP_URL=smtp_url, FAUNADAY_MAIL_FROM="mail@example.com")
            for _ in range(2)
        )
        booking_body = create_salon(first.http_client)
        second.http_client.headers = first.http_client.headers
        return first, second, booking_body

    return start_processes


def test_write_to_one_process_reaches_a_websocket_on_the_other(start_two_servers):
    first, second, _booking_body = start_two_servers()
    headers = first.http_client.headers
    with connect(f"ws://127.0.0.1:{second.port}/sync/notifications", proxy=None) as websocket:
        websocket.send(
            json.dumps(
                {
                    "accessToken": headers["Authorization"].removeprefix("Bearer "),
                    "organisationId": headers["X-Organisation-Id"],
                }
            )
        )
        websocket.recv(TIMEOUT_SECONDS)

        client = post_record(first.http_client, "/clients", firstName="Kenji")

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"syncVersion": client["syncVersion"]}


def test_exactly_one_concurrent_write_across_processes_succeeds(start_two_servers):
    first, second, booking_body = start_two_servers()

    responses = post_concurrently(
        "/appointments",
        [(first.http_client, booking_body), (second.http_client, booking_body)] * 10,
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}


def test_each_mail_is_sent_once(start_two_servers, smtp_server, app_database):
    def is_outbox_empty():
        with app_database.begin_read() as db_session:
            return db_session.scalar(select(func.count(OutboxMessage.id))) == 0

    start_two_servers()

    with app_database.begin_write() as db_session:
        for index in range(200):
            enqueue_mail(
                db_session, Mail(f"client-{index}@example.com", "Reminder", ["See you tomorrow."])
            )
    wait_until(is_outbox_empty)

    # The sign-up adds the owner's confirmation mail.
    assert len(smtp_server.recipient_lines) == len(set(smtp_server.recipient_lines)) == 200 + 1
