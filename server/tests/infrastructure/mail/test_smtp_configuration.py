import pytest
from pydantic import SecretStr

from faunaday.infrastructure.mail.smtp import create_smtp_sender
from faunaday.infrastructure.mail.smtp_url import parse_smtp_url


@pytest.fixture
def create_sender(app_settings):
    return lambda mail_from: create_smtp_sender(
        app_settings.model_copy(
            update={"smtp_url": SecretStr("smtp://localhost"), "mail_from": mail_from}
        )
    )


@pytest.mark.parametrize(
    ("smtp_url", "expected_port", "expected_encryption"),
    [
        ("smtps://mail.example.com", 465, "implicit_tls"),
        ("smtp://mail.example.com", 587, "starttls"),
        ("smtp://localhost.example.com:25", 25, "starttls"),
        ("smtp://mail.example.com:25?starttls=false", 25, "none"),
        ("smtp://localhost:1025", 1025, "none"),
        ("smtp://[::1]:1025", 1025, "none"),
        ("smtp://127.0.0.1:1025?starttls=true", 1025, "starttls"),
    ],
)
def test_url_selects_the_port_and_encryption(smtp_url, expected_port, expected_encryption):
    endpoint = parse_smtp_url(smtp_url)

    assert (endpoint.port, endpoint.encryption) == (expected_port, expected_encryption)


def test_credentials_are_percent_decoded():
    endpoint = parse_smtp_url("smtps://maya%40example.com:a%2Fb@mail.example.com")

    assert (endpoint.username, endpoint.password) == ("maya@example.com", "a/b")


@pytest.mark.parametrize(
    "smtp_url",
    [
        "https://maya:s3cret@mail.example.com",
        "smtp://maya:s3cret@",
        "smtp://maya:s3cret/@mail.example.com",
        "smtp://maya:s3cret%C3%A9@mail.example.com",
        "smtp://maya:s3cret@mail.example.com?tls=off",
        "smtp://maya:s3cret@mail.example.com?starttls=false",
    ],
)
def test_invalid_url_is_rejected_without_quoting_the_password(smtp_url):
    with pytest.raises(ValueError, match="FAUNADAY_SMTP_URL") as error:
        parse_smtp_url(smtp_url)

    assert "s3cret" not in str(error.value)


def test_missing_settings_give_no_sender(create_sender):
    assert create_sender(mail_from=None) is None


@pytest.mark.parametrize(
    ("mail_from", "expected_header"),
    [
        ("hello@example.com", "Faunaday <hello@example.com>"),
        ("Suds <hello@example.com>", "Suds <hello@example.com>"),
        ("faunaday@localhost", "Faunaday <faunaday@localhost>"),
    ],
)
def test_sender_address_is_parsed(create_sender, mail_from, expected_header):
    assert str(create_sender(mail_from).from_address) == expected_header


@pytest.mark.parametrize("mail_from", ["Faunaday", "hello@", "a@example.com, b@example.com"])
def test_invalid_sender_address_is_rejected(create_sender, mail_from):
    with pytest.raises(ValueError, match="FAUNADAY_MAIL_FROM"):
        create_sender(mail_from)
