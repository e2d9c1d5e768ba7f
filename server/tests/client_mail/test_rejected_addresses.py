import pytest

from faunaday.client_mail.reminders.jobs import send_due_reminders
from faunaday.infrastructure.mail.delivery import deliver_pending_mail
from faunaday.infrastructure.mail.replies import BadRecipientError


class RejectingMailSender:
    def send_message(self, message):
        raise BadRecipientError("reply_code=550")


@pytest.fixture
def client_path(animal):
    return f"/clients/{animal['clientId']}"


@pytest.fixture
def reject_reminder(app_database, app_settings, appointment, deliver_reminders):
    send_due_reminders(app_database, app_settings)
    return lambda: deliver_pending_mail(app_database, RejectingMailSender())


def test_rejection_is_stored_on_the_client(owner_client, client_path, reject_reminder):
    reject_reminder()

    assert owner_client.get(client_path).json()["rejectedEmail"] == "hannah@example.com"


def test_new_address_clears_the_rejection(owner_client, client_path, reject_reminder):
    reject_reminder()

    response = owner_client.patch(client_path, json={"email": "hannah@example.org"})

    assert response.json()["rejectedEmail"] is None


def test_rejection_of_a_former_address_is_ignored(owner_client, client_path, reject_reminder):
    owner_client.patch(client_path, json={"email": "hannah@example.org"})

    reject_reminder()

    assert owner_client.get(client_path).json()["rejectedEmail"] is None


def test_later_delivery_clears_the_rejection(
    owner_client, client_path, animal, create_appointment, reject_reminder, deliver_reminders
):
    reject_reminder()
    create_appointment(animalId=animal["id"], start="2027-05-04T10:00:00Z")

    deliver_reminders()

    assert owner_client.get(client_path).json()["rejectedEmail"] is None
