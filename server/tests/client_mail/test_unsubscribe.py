import pytest

from tests.mail_content import get_link_path


@pytest.fixture
def reminder_message(appointment, deliver_reminders):
    return deliver_reminders()[0]


def test_unsubscribed_client_gets_no_further_reminder(
    anonymous_client, reminder_message, animal, create_appointment, deliver_reminders
):
    create_appointment(animalId=animal["id"], start="2027-05-04T13:00:00Z")

    anonymous_client.post(get_link_path(reminder_message))

    assert deliver_reminders() == []


def test_get_request_does_not_unsubscribe(anonymous_client, owner_client, reminder_message, animal):
    anonymous_client.get(get_link_path(reminder_message)).raise_for_status()

    assert owner_client.get(f"/clients/{animal['clientId']}").json()["acceptsReminders"] is True


def test_unsubscribe_header_holds_the_plain_link(reminder_message):
    url = f"https://faunaday.example.com{get_link_path(reminder_message)}"

    assert f"List-Unsubscribe: <{url}>".encode() in reminder_message.as_bytes()


def test_invalid_token_is_rejected(anonymous_client):
    assert anonymous_client.post("/unsubscribe/invalid").status_code == 404


def test_link_of_a_merged_client_unsubscribes_the_kept_one(
    anonymous_client, owner_client, reminder_message, animal, create_client
):
    kept_id = create_client()["id"]
    owner_client.post(f"/clients/{animal['clientId']}/merge", json={"intoId": kept_id})

    anonymous_client.post(get_link_path(reminder_message))

    assert owner_client.get(f"/clients/{kept_id}").json()["acceptsReminders"] is False
