"""The one way to mail someone who has no account: a client, or a visitor to the booking page."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import ConflictError, RateLimitError
from faunaday.identity.memberships.owner_emails import build_reply_headers, has_confirmed_owner
from faunaday.infrastructure.documents.letterhead import build_letterhead
from faunaday.infrastructure.mail.outbox import Mail, enqueue_mail
from faunaday.infrastructure.rate_limits.limiter import DAY, RateLimit, consume_attempts
from faunaday.models.organisation import Organisation
from faunaday.models.outbox_message import MailPriority

MAILS_PER_RECIPIENT = RateLimit("client_mail_recipient", 20, DAY, "recipient_limit_reached")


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
    """Add mail to the outbox, with the letterhead. Replies go to its email, or the first owner's.

    Raises ClientMailError, and writes nothing, if no owner has confirmed their address or a daily
    limit is reached. A caller whose own work must succeed regardless suppresses it.
    """
    if not has_confirmed_owner(db_session, org_id=org_id):
        raise ClientMailError("owner_unconfirmed", f"org_id={org_id} has no confirmed owner")
    organisation_limit = RateLimit(
        "client_mail_organisation", settings.client_mails_per_day, DAY, "mail_limit_reached"
    )
    try:
        consume_attempts(
            db_session,
            {organisation_limit: str(org_id), MAILS_PER_RECIPIENT: f"{org_id} {mail.recipient}"},
        )
    except RateLimitError as error:
        raise ClientMailError(error.body.code, error.body.message) from error
    letterhead = build_letterhead(db_session.get_one(Organisation, org_id))
    if letterhead.email:
        reply_headers = {"Reply-To": letterhead.email}
    else:
        # A visitor whom the staff have not accepted does not learn the owner's address.
        reply_headers = build_reply_headers(db_session, org_id=org_id) if client_id else {}
    enqueue_mail(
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
