from datetime import timedelta
from queue import SimpleQueue

import pytest
from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED
from time_machine import travel

from faunaday.core.time import get_current_time
from faunaday.jobs import create_scheduler
from tests.fixtures.application import RecordingMailSender

JOB_NAMES = [
    "clean_up_media",
    "delete_expired_attempts",
    "delete_expired_credentials",
    "delete_expired_invites",
    "delete_expired_mail",
    "delete_expired_support_sessions",
    "delete_old_sent_reminders",
    "deliver_pending_mail",
    "expire_booking_requests",
    "release_held_mail",
    "send_due_reminders",
    "send_unread_message_mail",
    "update_planner_statistics",
]
JOB_TIMEOUT_SECONDS = 60


@pytest.fixture
def paused_scheduler(scenario):
    state = scenario.anonymous_client.app.state
    scheduler = create_scheduler(state.database, state.settings, RecordingMailSender())
    scheduler.start(paused=True)
    yield scheduler
    scheduler.shutdown()


def run_due_jobs(scheduler):
    """Wait for one run of every job, and return each job's exception, or None, by its name."""
    job_names = {job.id: job.name for job in scheduler.get_jobs()}
    event_queue = SimpleQueue()
    scheduler.add_listener(event_queue.put, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
    scheduler.resume()
    events = [event_queue.get(timeout=JOB_TIMEOUT_SECONDS) for _ in job_names]
    return {job_names[event.job_id]: event.exception for event in events}


def test_every_job_runs_without_error_within_a_minute_of_startup(paused_scheduler):
    with travel(get_current_time() + timedelta(minutes=1), tick=False):
        exceptions_by_job_name = run_due_jobs(paused_scheduler)

    assert exceptions_by_job_name == dict.fromkeys(JOB_NAMES)


def test_delivery_is_not_scheduled_without_a_mail_sender(app_database, app_settings):
    scheduler = create_scheduler(app_database, app_settings, mail_sender=None)

    assert "deliver_pending_mail" not in [job.name for job in scheduler.get_jobs()]
