import logging
from datetime import timedelta
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime
from threading import Event

from sqlalchemy import delete, select

from faunaday.core.database import Database
from faunaday.core.sync_versions import lock_organisation
from faunaday.core.time import get_current_time
from faunaday.infrastructure.mail.replies import BadRecipientError, DeliveryError
from faunaday.infrastructure.mail.sender import MailSender
from faunaday.models.client import Client
from faunaday.models.outbox_message import OutboxMessage

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_BACKOFF_EXPONENT = 7
# After this duration, every code in a message has expired and a reminder is obsolete.
MAX_MESSAGE_AGE = timedelta(days=7)
# A relay without 8BITMIME may reject or damage an 8-bit body.
_MESSAGE_POLICY = policy.default.clone(refold_source="none", cte_type="7bit")


def deliver_pending_mail(
    database: Database, mail_sender: MailSender, stop_event: Event | None = None
) -> None:
    """Send every due message in order of priority, until stop_event is set."""
    while stop_event is None or not stop_event.is_set():
        outbox_message = _claim_next_message(database)
        if outbox_message is None:
            return
        try:
            mail_sender.send_message(_build_email_message(outbox_message))
        except BadRecipientError as error:
            logger.warning("message_id=%s has a bad recipient: %s", outbox_message.id, error)
            _finish_message(database, outbox_message, is_rejected=True)
        except OSError as error:
            # The text of any other error may hold an address.
            reason = error if isinstance(error, DeliveryError) else type(error).__name__
            logger.warning("Delivery of message_id=%s failed: %s", outbox_message.id, reason)
        else:
            _finish_message(database, outbox_message, is_rejected=False)


def delete_expired_mail(database: Database) -> None:
    oldest_creation_time = get_current_time() - MAX_MESSAGE_AGE
    with database.begin_write() as db_session:
        db_session.execute(
            delete(OutboxMessage).where(OutboxMessage.created_at < oldest_creation_time)
        )


def _claim_next_message(database: Database) -> OutboxMessage | None:
    """Move the message's next attempt into the future, so that no other worker sends it."""
    statement = (
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= get_current_time(), ~OutboxMessage.is_held)
        .order_by(OutboxMessage.priority, OutboxMessage.next_attempt_at)
        .limit(1)
    )
    with database.begin_write() as db_session:
        outbox_message = db_session.scalar(statement.with_for_update(skip_locked=True))
        if outbox_message is not None:
            retry_delay = FIRST_RETRY_DELAY * 2 ** min(
                outbox_message.attempt_count, MAX_BACKOFF_EXPONENT
            )
            outbox_message.next_attempt_at = get_current_time() + retry_delay
            outbox_message.attempt_count += 1
        return outbox_message


def _finish_message(database: Database, message: OutboxMessage, *, is_rejected: bool) -> None:
    """Remove message from the outbox, and store the outcome on its client."""
    with database.begin_write() as db_session:
        if message.org_id is not None and message.client_id is not None:
            lock_organisation(db_session, message.org_id)
            client = db_session.get(Client, message.client_id)
            if client is not None and client.email == message.recipient:
                client.rejected_email = client.email if is_rejected else None
        db_session.execute(delete(OutboxMessage).where(OutboxMessage.id == message.id))


def _build_email_message(outbox_message: OutboxMessage) -> EmailMessage:
    message = EmailMessage(_MESSAGE_POLICY)
    message["To"] = outbox_message.recipient
    message["Subject"] = outbox_message.subject
    message["Date"] = format_datetime(outbox_message.created_at)
    for header_name, header_value in outbox_message.headers.items():
        if header_value.isascii() and header_value.isprintable():
            # Folding would encode a long URL, and mail apps would then ignore it.
            message.set_raw(header_name, header_value)
        else:
            message[header_name] = header_value
    message.set_content(outbox_message.text_body)
    message.add_alternative(outbox_message.html_body, subtype="html")
    if outbox_message.calendar_body is not None:
        message.add_attachment(
            outbox_message.calendar_body, subtype="calendar", filename="appointment.ics"
        )
    if outbox_message.pdf_content is not None:
        message.add_attachment(
            outbox_message.pdf_content,
            maintype="application",
            subtype="pdf",
            filename=outbox_message.pdf_name,
        )
    return message
