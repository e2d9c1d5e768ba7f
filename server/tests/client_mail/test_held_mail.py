from datetime import timedelta

import pytest

from faunaday.records.clients import mail
from tests.requests import get_error


@pytest.fixture
def owner_client(create_owner_client):
    return create_owner_client(is_confirmed=False)


@pytest.fixture
def set_status(owner_client, appointment):
    return lambda status: owner_client.patch(
        f"/appointments/{appointment['id']}", json={"status": status, "notifyClient": True}
    )


@pytest.fixture
def deliver_subjects(app_database, app_settings, deliver_mail):
    def list_subjects():
        mail.release_held_mail(app_database, app_settings)
        messages = [message for message in deliver_mail() if message["To"] == "hannah@example.com"]
        return [message["Subject"].split(":")[0] for message in messages]

    return list_subjects


def test_notice_is_held_while_the_owner_is_unconfirmed(set_status, deliver_subjects):
    set_status("cancelled").raise_for_status()

    assert deliver_subjects() == []


def test_held_notice_is_sent_once_the_owner_confirms(owner_client, set_status, deliver_subjects):
    set_status("cancelled")

    owner_client.confirm_email()

    assert deliver_subjects() == ["Appointment cancelled"]


def test_daily_limit_postpones_a_notice(
    owner_client, app_settings, set_status, deliver_subjects, time_machine
):
    owner_client.confirm_email()
    app_settings.client_mails_per_day = 1
    set_status("cancelled")
    set_status("booked")

    assert deliver_subjects() == ["Appointment cancelled"]
    time_machine.shift(timedelta(days=1, minutes=1))
    assert deliver_subjects() == ["Appointment rebooked"]


def test_change_is_rejected_if_its_notice_cannot_be_held(set_status, monkeypatch):
    monkeypatch.setattr(mail, "MAX_HELD_MAIL_COUNT", 1)
    set_status("cancelled")

    assert get_error(set_status("booked")) == (409, "mail_limit_reached")
