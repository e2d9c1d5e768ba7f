import socket
import threading
from email import message_from_bytes
from email.headerregistry import Address
from email.message import EmailMessage
from socketserver import StreamRequestHandler, TCPServer

import pytest

from faunaday.infrastructure.mail import smtp
from faunaday.infrastructure.mail.replies import BadRecipientError
from faunaday.infrastructure.mail.smtp import SmtpSender
from faunaday.infrastructure.mail.smtp_url import parse_smtp_url

END_OF_DATA = "."


class ScriptedSmtpHandler(StreamRequestHandler):
    """Answers each command from server.replies, and with 250 by default."""

    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line.split()[0].decode().upper()
            self.send_reply(command)
            if command == "DATA":
                message_bytes = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(message_bytes))
                self.send_reply(END_OF_DATA)

    def send_reply(self, command):
        self.server.commands.append(command)
        self.wfile.write(f"{self.server.replies.get(command, '250 OK')}\r\n".encode())


@pytest.fixture
def smtp_server():
    with TCPServer(("127.0.0.1", 0), ScriptedSmtpHandler) as server:
        server.replies = {"EHLO": "250-Hello\r\n250 AUTH PLAIN", "DATA": "354 Continue"}
        server.commands = []
        server.messages = []
        server.port = server.server_address[1]
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def send_message(smtp_url, recipient="tom@example.com"):
    message = EmailMessage()
    message["To"] = recipient
    message.set_content("Hello")
    sender = SmtpSender(parse_smtp_url(smtp_url), Address("Faunaday", "hello", "example.com"))
    sender.send_message(message)


def test_sender_adds_from_and_message_id(smtp_server):
    send_message(f"smtp://127.0.0.1:{smtp_server.port}")

    [message] = smtp_server.messages
    assert message["From"] == "Faunaday <hello@example.com>"
    assert message["Message-ID"].endswith("@example.com>")


@pytest.mark.parametrize(
    ("command", "reply", "is_permanent"),
    [
        ("RCPT", "550 5.1.1 <tom@example.com>: Recipient address rejected", True),
        ("RCPT", "556 5.1.10 The domain has a null MX", True),
        ("RCPT", "550 No such user here", True),
        (END_OF_DATA, "550 5.1.1 No mailbox", True),
        ("RCPT", "550 5.4.5 Daily quota exceeded", False),
        ("RCPT", "554 5.7.1 <tom@example.com>: Relay access denied", False),
        ("RCPT", "550 relay not permitted", False),
        ("RCPT", "550 5.1.1 Sender address rejected: User unknown", False),
        ("RCPT", "450 4.1.1 Try again later", False),
        ("RCPT", "530 Authentication required", False),
        (END_OF_DATA, "550 5.4.5 Daily quota exceeded", False),
        (END_OF_DATA, "554 Rejected", False),
        ("MAIL", "550 5.1.1 No such user", False),
    ],
)
def test_rejection_is_classified(smtp_server, command, reply, is_permanent):
    smtp_server.replies[command] = reply

    with pytest.raises(OSError, match=f"reply_code={reply[:3]}") as error:
        send_message(f"smtp://127.0.0.1:{smtp_server.port}")

    assert isinstance(error.value, BadRecipientError) == is_permanent


def test_unicode_recipient_is_permanently_rejected_without_smtputf8(smtp_server):
    with pytest.raises(BadRecipientError):
        send_message(f"smtp://127.0.0.1:{smtp_server.port}", recipient="łucja@example.com")


def test_nothing_is_sent_when_the_server_lacks_starttls(smtp_server):
    with pytest.raises(OSError, match="STARTTLS"):
        send_message(f"smtp://maya:secret@127.0.0.1:{smtp_server.port}?starttls=true")

    assert smtp_server.commands == ["EHLO"]


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr(smtp, "TIMEOUT_SECONDS", 0.01)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(OSError, match="timed out"),
    ):
        send_message(f"smtp://127.0.0.1:{listener.getsockname()[1]}")
