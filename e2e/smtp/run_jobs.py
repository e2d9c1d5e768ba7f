"""Runs the jobs that send mail once, with the clock at the instant in the first argument."""

import sys
from datetime import datetime

import time_machine

from faunaday.client_mail.reminders.jobs import send_due_reminders
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.infrastructure.mail.delivery import deliver_pending_mail
from faunaday.infrastructure.mail.smtp import create_smtp_sender
from faunaday.online_booking.jobs import expire_booking_requests
from faunaday.support.jobs import send_unread_message_mail

settings = Settings()
database = Database(settings.get_database_url())
with time_machine.travel(datetime.fromisoformat(sys.argv[1])):
    for job in (send_due_reminders, expire_booking_requests, send_unread_message_mail):
        job(database, settings)
    deliver_pending_mail(database, create_smtp_sender(settings))
