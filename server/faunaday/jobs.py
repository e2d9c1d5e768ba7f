"""Scheduled jobs. Every worker process runs all of them, so each job claims the rows it handles."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC, timedelta
from threading import Event

from apscheduler.schedulers.background import BackgroundScheduler

from faunaday.client_mail.reminders.jobs import delete_old_sent_reminders, send_due_reminders
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.planner_statistics import update_planner_statistics
from faunaday.core.time import get_current_time
from faunaday.identity.auth.jobs import delete_expired_credentials
from faunaday.identity.invites.jobs import delete_expired_invites
from faunaday.infrastructure.mail.delivery import delete_expired_mail, deliver_pending_mail
from faunaday.infrastructure.mail.sender import MailSender
from faunaday.infrastructure.rate_limits.limiter import delete_expired_attempts
from faunaday.online_booking.jobs import expire_booking_requests
from faunaday.records.clients.mail import release_held_mail
from faunaday.records.media.jobs import clean_up_media
from faunaday.support.jobs import delete_expired_support_sessions, send_unread_message_mail

HOUR = timedelta(hours=1)
# Bounds the first delay, so that frequent restarts cannot starve a job.
MAX_FIRST_RUN_DELAY = timedelta(minutes=1)
# A job that is still running after this ends with the process, and runs again at the next start.
STOP_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def run_scheduler(
    database: Database, settings: Settings, mail_sender: MailSender | None
) -> AsyncIterator[None]:
    stop_event = Event()
    scheduler = create_scheduler(database, settings, mail_sender, stop_event)
    scheduler.start(paused=not settings.run_jobs)
    yield
    stop_event.set()
    with suppress(TimeoutError):
        await asyncio.wait_for(asyncio.to_thread(scheduler.shutdown), STOP_TIMEOUT_SECONDS)


def create_scheduler(
    database: Database,
    settings: Settings,
    mail_sender: MailSender | None,
    stop_event: Event | None = None,
) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=UTC,
        executors={"default": {"type": "threadpool", "max_workers": 2}},
        job_defaults={"misfire_grace_time": None},
    )

    def add_job(interval: timedelta, job: Callable[..., None], *arguments: object) -> None:
        first_run_time = get_current_time() + min(interval, MAX_FIRST_RUN_DELAY)
        scheduler.add_job(
            job, "interval", arguments, seconds=interval.total_seconds(), start_date=first_run_time
        )

    if mail_sender is not None:
        add_job(timedelta(seconds=2), deliver_pending_mail, database, mail_sender, stop_event)
    add_job(timedelta(seconds=30), send_unread_message_mail, database, settings)
    add_job(timedelta(minutes=1), expire_booking_requests, database, settings)
    add_job(timedelta(minutes=1), release_held_mail, database, settings)
    add_job(timedelta(minutes=5), send_due_reminders, database, settings)
    add_job(HOUR, clean_up_media, database, settings)
    add_job(HOUR, delete_expired_attempts, database)
    add_job(HOUR, delete_expired_credentials, database)
    add_job(HOUR, delete_expired_invites, database)
    add_job(HOUR, delete_expired_mail, database)
    add_job(HOUR, delete_expired_support_sessions, database)
    add_job(HOUR, delete_old_sent_reminders, database)
    add_job(HOUR, update_planner_statistics, database)
    return scheduler
