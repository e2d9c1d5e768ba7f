"""Proves that a user reads the mail sent to their address."""

from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import NotFoundError
from faunaday.identity.memberships.queries import lock_memberships
from faunaday.infrastructure.mail.outbox import Mail, MailLink, enqueue_mail
from faunaday.infrastructure.pages.link_tokens import create_link_token, decode_link_token
from faunaday.infrastructure.rate_limits.limiter import DAY, RateLimit, consume_attempt
from faunaday.models.user import User

CONFIRMATION_MAILS_PER_EMAIL = RateLimit("confirmation_email", 5, DAY, "recipient_limit_reached")
_AUDIENCE = "confirm-email"


def send_confirmation_link(db_session: Session, settings: Settings, *, user: User) -> None:
    """The address is unverified, so the mail repeats nothing that the user typed."""
    if user.is_email_confirmed:
        return
    consume_attempt(db_session, CONFIRMATION_MAILS_PER_EMAIL, user.email)
    token = create_link_token(user.id, settings, audience=_AUDIENCE)
    mail = Mail(
        recipient=user.email,
        subject="Confirm your email address for Faunaday",
        paragraphs=[
            "Once you confirm, Faunaday can email reminders and booking answers to your clients.",
            "If you didn’t create a Faunaday account, ignore this email.",
        ],
        action=MailLink("Confirm my address", f"{settings.public_url}/confirm-email/{token}"),
    )
    enqueue_mail(db_session, mail)


def get_linked_user(db_session: Session, settings: Settings, *, token: str) -> User:
    user_id = decode_link_token(token, settings, audience=_AUDIENCE)
    user = db_session.get(User, user_id)
    if user is None:
        raise NotFoundError("not_found", f"User id={user_id} does not exist")
    return user


def confirm_email(db_session: Session, *, user: User) -> None:
    user.is_email_confirmed = True
    for membership in lock_memberships(db_session, user=user):
        membership.is_email_confirmed = True
