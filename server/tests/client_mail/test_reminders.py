from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from faunaday.client_mail.reminders.jobs import delete_old_sent_reminders, send_due_reminders
from faunaday.core.database import Database
from tests.mail_content import get_mail_text
from tests.requests import post_record


@pytest.fixture
def reserved_stay(owner_client, animal):
    box = post_record(owner_client, "/boxes", locationId=owner_client.location_id, name="Box 1")
    return post_record(
        owner_client,
        "/stays",
        animalId=animal["id"],
        boxId=box["id"],
        kind="boarding",
        plannedIn="2027-05-04T07:00:00Z",
        plannedOut="2027-05-06T15:00:00Z",
    )


@pytest.fixture
def create_vaccination(owner_client, animal):
    defaults = {"animalId": animal["id"], "name": "Rabies", "givenOn": "2026-05-01"}
    return lambda **fields: post_record(owner_client, "/health-records", **{**defaults, **fields})


def test_reminders_are_off_by_default(appointment, app_database, app_settings, deliver_mail):
    send_due_reminders(app_database, app_settings)

    assert deliver_mail() == []


def test_appointment_reminder_names_the_local_time(appointment, deliver_reminders):
    [message] = deliver_reminders()

    assert message["To"] == "hannah@example.com"
    assert "Biscuit has an appointment on Tuesday, 4 May 2027 at 10:00" in get_mail_text(message)


def test_visit_reminder_goes_to_the_visitor(
    create_client, create_appointment, animal, deliver_reminders
):
    visitor = create_client(email="freya@example.com")
    create_appointment(animalId=animal["id"], clientId=visitor["id"])

    assert [message["To"] for message in deliver_reminders()] == ["freya@example.com"]


def test_reply_to_header_is_the_owner_email(owner_client, appointment, deliver_reminders):
    assert deliver_reminders()[0]["Reply-To"] == owner_client.email


@pytest.mark.parametrize(
    ("utc_time", "expected_count"),
    [("02T10:00", 0), ("03T05:50", 0), ("03T06:00", 1), ("03T21:50", 1), ("04T06:30", 0)],
)
def test_reminder_is_due_from_08_00_on_the_previous_date(
    appointment, deliver_reminders, time_machine, utc_time, expected_count
):
    time_machine.move_to(datetime.fromisoformat(f"2027-05-{utc_time}Z"))

    assert len(deliver_reminders()) == expected_count


def test_reminder_is_sent_once(appointment, deliver_reminders):
    assert [len(deliver_reminders()) for _ in range(2)] == [1, 0]


def test_concurrent_workers_send_one_reminder(
    appointment, deliver_reminders, app_settings, deliver_mail
):
    def run_worker(_index):
        database = Database(app_settings.get_database_url())
        send_due_reminders(database, app_settings)
        database.engine.dispose()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_worker, range(4)))

    assert len(deliver_mail()) == 1


def test_appointment_moved_to_another_day_is_reminded_again(
    owner_client, appointment, deliver_reminders, time_machine
):
    deliver_reminders()
    owner_client.patch(f"/appointments/{appointment['id']}", json={"start": "2027-05-05T08:00:00Z"})

    time_machine.shift(timedelta(days=1))

    assert len(deliver_reminders()) == 1


def test_two_animals_of_a_client_share_one_mail(
    animal, appointment, create_animal, create_appointment, deliver_reminders
):
    other_animal = create_animal(clientId=animal["clientId"], name="Olive")
    create_appointment(animalId=other_animal["id"], start="2027-05-04T09:00:00Z")

    [message] = deliver_reminders()

    assert get_mail_text(message).count("has an appointment") == 2


def test_cancelled_appointment_gets_no_reminder(owner_client, appointment, deliver_reminders):
    owner_client.patch(f"/appointments/{appointment['id']}", json={"status": "cancelled"})

    assert deliver_reminders() == []


def test_deceased_animal_gets_no_reminder(
    owner_client, animal, appointment, reserved_stay, create_vaccination, deliver_reminders
):
    create_vaccination(nextDueOn="2027-05-10")

    owner_client.patch(f"/animals/{animal['id']}", json={"deceasedOn": "2027-05-02"})

    assert deliver_reminders() == []


def test_deleted_animal_gets_no_reminder(
    owner_client, animal, appointment, reserved_stay, create_vaccination, deliver_reminders
):
    create_vaccination(nextDueOn="2027-05-10")

    owner_client.delete(f"/animals/{animal['id']}")

    assert deliver_reminders() == []


def test_client_without_an_email_gets_no_reminder(create_appointment, deliver_reminders):
    create_appointment()

    assert deliver_reminders() == []


def test_arrival_is_reminded(reserved_stay, deliver_reminders):
    [message] = deliver_reminders()

    assert "Biscuit for boarding on Tuesday, 4 May 2027 at 09:00" in get_mail_text(message)


def test_cancelled_stay_gets_no_reminder(owner_client, reserved_stay, deliver_reminders):
    owner_client.post(f"/stays/{reserved_stay['id']}/cancel", json={})

    assert deliver_reminders() == []


@pytest.mark.parametrize(
    ("next_due_on", "expected_count"),
    [("2027-05-02", 0), ("2027-05-03", 1), ("2027-05-17", 1), ("2027-05-18", 0)],
)
def test_vaccination_is_reminded_within_two_weeks_of_its_due_date(
    create_vaccination, deliver_reminders, next_due_on, expected_count
):
    create_vaccination(nextDueOn=next_due_on)

    assert len(deliver_reminders()) == expected_count


def test_renewed_vaccination_gets_no_reminder(create_vaccination, deliver_reminders):
    create_vaccination(nextDueOn="2027-05-10")
    create_vaccination(givenOn="2027-05-01", nextDueOn="2028-05-01")

    assert deliver_reminders() == []


def test_cleanup_does_not_cause_a_second_reminder(
    create_vaccination, deliver_reminders, app_database, time_machine
):
    create_vaccination(nextDueOn="2027-05-17")
    deliver_reminders()
    time_machine.shift(timedelta(days=14))

    delete_old_sent_reminders(app_database)

    assert deliver_reminders() == []
