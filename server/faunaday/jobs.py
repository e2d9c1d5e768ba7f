"""Scheduled jobs. Every worker process runs all of them, so each job claims the rows it handles."""

from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.invites.jobs import delete_expired_invites
from faunaday.mail.delivery import delete_expired_mail, deliver_pending_mail
from faunaday.mail.sender import MailSender
from faunaday.media.jobs import clean_up_media
from faunaday.rate_limits.limiter import delete_expired_attempts


def create_scheduler(
    database: Database, settings: Settings, mail_sender: MailSender | None
) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=UTC,
        executors={"default": {"type": "threadpool", "max_workers": 2}},
        job_defaults={"misfire_grace_time": None},
    )
    if mail_sender is not None:
        scheduler.add_job(deliver_pending_mail, "interval", [database, mail_sender], seconds=2)
    scheduler.add_job(delete_expired_attempts, "interval", [database], hours=1)
    scheduler.add_job(delete_expired_invites, "interval", [database], hours=1)
    scheduler.add_job(delete_expired_mail, "interval", [database], hours=1)
    scheduler.add_job(clean_up_media, "interval", [database, settings], hours=1)
    return scheduler
