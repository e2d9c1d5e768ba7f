from uuid import uuid4

import pytest

from tests.mail_content import get_calendar_lines, get_mail_text

THURSDAY = "2027-05-06T12:00:00Z"


@pytest.fixture
def animal_id(create_client, create_animal):
    return create_animal(clientId=create_client(email="hannah@example.com")["id"])["id"]


@pytest.fixture
def patch_appointment(owner_client):
    return lambda appointment, **fields: owner_client.patch(
        f"/appointments/{appointment['id']}", json={"notifyClient": True, **fields}
    )


@pytest.fixture
def appointment(create_appointment, animal_id):
    return create_appointment(animalId=animal_id)


def test_move_mails_the_new_time(appointment, patch_appointment, deliver_mail):
    patch_appointment(appointment, start=THURSDAY)

    [message] = deliver_mail()
    assert "6 May 2027" in get_mail_text(message)
    assert "DTSTART:20270506T120000Z" in get_calendar_lines(message)


def test_cancellation_supersedes_the_earlier_calendar_entry(
    appointment, patch_appointment, deliver_mail
):
    patch_appointment(appointment, start=THURSDAY)
    deliver_mail()

    patch_appointment(appointment, status="cancelled")

    [message] = deliver_mail()
    expected_lines = {f"UID:{appointment['id']}", "SEQUENCE:2", "STATUS:CANCELLED"}
    assert expected_lines <= set(get_calendar_lines(message))


def test_restoration_supersedes_the_cancellation(appointment, patch_appointment, deliver_mail):
    patch_appointment(appointment, status="cancelled")
    deliver_mail()

    patch_appointment(appointment, status="booked")

    [message] = deliver_mail()
    assert message["Subject"].startswith("Appointment rebooked")
    assert {f"UID:{appointment['id']}", "SEQUENCE:2"} <= set(get_calendar_lines(message))
    assert "STATUS:CANCELLED" not in get_calendar_lines(message)


def test_move_sends_no_mail_unless_requested(appointment, owner_client, deliver_mail):
    owner_client.patch(
        f"/appointments/{appointment['id']}", json={"start": THURSDAY}
    ).raise_for_status()

    assert deliver_mail() == []


def test_repeated_move_sends_one_mail(appointment, patch_appointment, deliver_mail):
    patch_appointment(appointment, start=THURSDAY)

    patch_appointment(appointment, start=THURSDAY)

    assert len(deliver_mail()) == 1


def test_move_is_saved_for_a_client_without_email(create_appointment, patch_appointment):
    assert patch_appointment(create_appointment(), start=THURSDAY).json()["start"] == THURSDAY


def test_one_mail_lists_the_series_from_the_given_time(
    create_appointment, animal_id, patch_appointment, deliver_mail
):
    series_id = str(uuid4())
    _first, second, third = (
        create_appointment(animalId=animal_id, seriesId=series_id, start=f"2027-05-{day}T08:00:00Z")
        for day in (11, 18, 25)
    )

    patch_appointment(third, start="2027-05-26T08:00:00Z", notifySeriesFrom=second["start"])

    [message] = deliver_mail()
    starts = [line for line in get_calendar_lines(message) if line.startswith("DTSTART")]
    assert starts == ["DTSTART:20270518T080000Z", "DTSTART:20270526T080000Z"]
