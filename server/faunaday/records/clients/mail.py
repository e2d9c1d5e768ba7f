"""The one way to mail someone who has no account: a client, or a visitor to the booking page."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.errors import ConflictError, RateLimitError
from faunaday.core.sync_versions import lock_organisation
from faunaday.identity.memberships.owner_emails import build_reply_headers, has_confirmed_owner
from faunaday.infrastructure.documents.letterhead import build_letterhead
from faunaday.infrastructure.mail.outbox import Mail, enqueue_mail
from faunaday.infrastructure.rate_limits.limiter import DAY, RateLimit, consume_attempts
from faunaday.models.organisation import Organisation
from faunaday.models.outbox_message import MailPriority, OutboxMessage

MAILS_PER_RECIPIENT = RateLimit("client_mail_recipient", 20, DAY, "recipient_limit_reached")
MAX_HELD_MAIL_COUNT = 1000


class ClientMailError(ConflictError):
    """Not a 429, because a device retries that and holds back the rest of its queue."""


def enqueue_client_mail(
    db_session: Session,
    settings: Settings,
    mail: Mail,
    *,
    org_id: UUID,
    client_id: UUID | None = None,
) -> None:
    """Raises ClientMailError, and writes nothing, without a confirmed owner or at a limit."""
    _consume_mail_quota(db_session, settings, org_id=org_id, recipient=mail.recipient)
    _add_message(db_session, settings, mail, org_id=org_id, client_id=client_id)


def enqueue_or_hold_client_mail(
    db_session: Session,
    settings: Settings,
    mail: Mail,
    *,
    org_id: UUID,
    client_id: UUID | None = None,
) -> None:
    """Where enqueue_client_mail would raise, mail stays in the outbox until it is allowed.

    Raises ClientMailError only if the organisation already has MAX_HELD_MAIL_COUNT held messages.
    """
    if len(_list_held_recipients(db_session, org_id)) >= MAX_HELD_MAIL_COUNT:
        raise ClientMailError(
            "mail_limit_reached", f"org_id={org_id} has held_count={MAX_HELD_MAIL_COUNT}"
        )
    # Every message starts as held, so that none is sent before an earlier one to its recipient.
    message = _add_message(db_session, settings, mail, org_id=org_id, client_id=client_id)
    message.is_held = True
    _release_messages(db_session, settings, org_id)


def release_held_mail(database: Database, settings: Settings) -> None:
    held_org_ids = select(OutboxMessage.org_id).filter_by(is_held=True)
    with database.begin_read() as db_session:
        statement = select(Organisation.id).where(Organisation.id.in_(held_org_ids))
        org_ids = db_session.scalars(statement).all()
    for org_id in org_ids:
        with database.begin_write() as db_session:
            lock_organisation(db_session, org_id)
            _release_messages(db_session, settings, org_id)


def _list_held_recipients(db_session: Session, org_id: UUID) -> dict[UUID, str]:
    """Return the recipient of each held message by its id, oldest first."""
    statement = (
        select(OutboxMessage.id, OutboxMessage.recipient)
        .filter_by(org_id=org_id, is_held=True)
        .order_by(OutboxMessage.created_at)
    )
    return {row.id: row.recipient for row in db_session.execute(statement)}


def _release_messages(db_session: Session, settings: Settings, org_id: UUID) -> None:
    limited_recipients = set()
    for message_id, recipient in _list_held_recipients(db_session, org_id).items():
        if recipient in limited_recipients:
            continue
        try:
            _consume_mail_quota(db_session, settings, org_id=org_id, recipient=recipient)
        except ClientMailError as error:
            if error.body.code != MAILS_PER_RECIPIENT.error_code:
                return
            limited_recipients.add(recipient)
        else:
            db_session.execute(update(OutboxMessage).filter_by(id=message_id).values(is_held=False))


def _consume_mail_quota(
    db_session: Session, settings: Settings, *, org_id: UUID, recipient: str
) -> None:
    if not has_confirmed_owner(db_session, org_id=org_id):
        raise ClientMailError("owner_unconfirmed", f"org_id={org_id} has no confirmed owner")
    organisation_limit = RateLimit(
        "client_mail_organisation", settings.client_mails_per_day, DAY, "mail_limit_reached"
    )
    try:
        consume_attempts(
            db_session,
            {organisation_limit: str(org_id), MAILS_PER_RECIPIENT: f"{org_id} {recipient}"},
        )
    except RateLimitError as error:
        raise ClientMailError(error.body.code, error.body.message) from error


def _add_message(
    db_session: Session, settings: Settings, mail: Mail, *, org_id: UUID, client_id: UUID | None
) -> OutboxMessage:
    """Add mail with the letterhead. Replies go to its email, or to the first owner's."""
    letterhead = build_letterhead(db_session.get_one(Organisation, org_id))
    if letterhead.email:
        reply_headers = {"Reply-To": letterhead.email}
    else:
        # A visitor whom the staff have not accepted does not learn the owner's address.
        reply_headers = build_reply_headers(db_session, org_id=org_id) if client_id else {}
    return enqueue_mail(
        db_session,
        replace(
            mail,
            headers={**reply_headers, **mail.headers},
            letterhead=letterhead,
            logo_url=letterhead.logo_path and f"{settings.public_url}{letterhead.logo_path}",
        ),
        priority=MailPriority.CLIENT,
        org_id=org_id,
        client_id=client_id,
    )
