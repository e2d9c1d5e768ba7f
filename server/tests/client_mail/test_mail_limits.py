from datetime import timedelta
from uuid import UUID

import pytest

from faunaday.client_mail.reminders.jobs import send_due_reminders
from faunaday.infrastructure.mail.outbox import Mail
from faunaday.records.clients.mail import MAILS_PER_RECIPIENT, ClientMailError, enqueue_client_mail
from tests.requests import post_record


@pytest.fixture
def owner_client(create_owner_client):
    return create_owner_client(is_confirmed=False)


@pytest.fixture
def due_vaccination(owner_client, animal):
    fields = {"name": "Rabies", "givenOn": "2026-05-10", "nextDueOn": "2027-05-10"}
    return post_record(owner_client, "/health-records", animalId=animal["id"], **fields)


@pytest.fixture
def enqueue_as(app_database, app_settings):
    def enqueue_message(sender_client):
        mail = Mail("hannah@example.com", "Hello", ["Text"])
        with app_database.begin_write() as db_session:
            enqueue_client_mail(db_session, app_settings, mail, org_id=UUID(sender_client.org_id))

    return enqueue_message


def test_unconfirmed_owner_sends_no_reminder(owner_client, appointment, deliver_reminders):
    assert [message["To"] for message in deliver_reminders()] == [owner_client.email]


def test_reminder_is_sent_once_the_owner_confirms(owner_client, appointment, deliver_reminders):
    deliver_reminders()

    owner_client.confirm_email()

    assert [message["To"] for message in deliver_reminders()] == ["hannah@example.com"]


def test_daily_limit_postpones_the_least_urgent_reminder(
    owner_client, app_settings, due_vaccination, appointment, deliver_reminders, time_machine
):
    owner_client.confirm_email()
    app_settings.client_mails_per_day = 1

    [first_message] = deliver_reminders()
    time_machine.shift(timedelta(days=1, minutes=1))
    [second_message] = deliver_reminders()

    assert "appointment" in first_message["Subject"]
    assert "vaccination" in second_message["Subject"]


def test_mail_to_one_recipient_is_limited(other_owner_client, enqueue_as):
    for _ in range(MAILS_PER_RECIPIENT.max_attempts):
        enqueue_as(other_owner_client)

    with pytest.raises(ClientMailError, match=MAILS_PER_RECIPIENT.name):
        enqueue_as(other_owner_client)


def test_organisation_cannot_exhaust_the_recipient_limit_of_another(
    owner_client, other_owner_client, enqueue_as, deliver_mail
):
    owner_client.confirm_email()
    for _ in range(MAILS_PER_RECIPIENT.max_attempts):
        enqueue_as(other_owner_client)

    enqueue_as(owner_client)

    assert len(deliver_mail()) == MAILS_PER_RECIPIENT.max_attempts + 1


def test_account_mail_is_sent_before_earlier_client_mail(
    owner_client, app_database, app_settings, appointment, deliver_reminders
):
    owner_client.confirm_email()
    send_due_reminders(app_database, app_settings)

    owner_client.post("/auth/password-reset", json={"email": owner_client.email})

    recipients = [message["To"] for message in deliver_reminders()]
    assert recipients == [owner_client.email, "hannah@example.com"]
