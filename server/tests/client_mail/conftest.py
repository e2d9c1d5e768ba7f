from datetime import UTC, datetime

import pytest

from faunaday.client_mail.reminders.jobs import send_due_reminders
from tests.requests import patch_organisation


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    """Monday at 12:00 in Rome, the day before the default appointment."""
    time_machine.move_to(datetime(2027, 5, 3, 10, tzinfo=UTC))


@pytest.fixture
def animal(create_client, create_animal):
    return create_animal(clientId=create_client(email="hannah@example.com")["id"])


@pytest.fixture
def appointment(create_appointment, animal):
    return create_appointment(animalId=animal["id"])


@pytest.fixture
def deliver_reminders(owner_client, app_database, app_settings, deliver_mail):
    """Turns reminders on. Each call runs the job and returns the mail that it sent."""
    patch_organisation(owner_client, areRemindersEnabled=True)

    def run_job():
        send_due_reminders(app_database, app_settings)
        return deliver_mail()

    return run_job
