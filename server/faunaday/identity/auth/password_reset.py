from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import InvalidFieldError
from faunaday.core.time import get_current_time
from faunaday.identity.auth.codes import generate_code, hash_code
from faunaday.identity.auth.email_confirmation import confirm_email
from faunaday.identity.auth.limits import RESET_REQUESTS_PER_ADDRESS, RESET_REQUESTS_PER_EMAIL
from faunaday.identity.auth.users import check_not_suspended, find_user, replace_password
from faunaday.infrastructure.mail.outbox import Mail, MailLink, enqueue_mail
from faunaday.infrastructure.rate_limits.limiter import consume_attempt
from faunaday.models.password_reset_code import PasswordResetCode
from faunaday.models.user import User

RESET_CODE_LIFETIME_MINUTES = 60


def send_reset_code(
    db_session: Session, settings: Settings, *, email: str, client_address: str
) -> None:
    """Earlier codes stay valid, so an unauthenticated request cannot invalidate them."""
    consume_attempt(db_session, RESET_REQUESTS_PER_EMAIL, email)
    consume_attempt(db_session, RESET_REQUESTS_PER_ADDRESS, client_address)
    user = find_user(db_session, email=email)
    if user is None:
        return

    code = generate_code()
    expires_at = get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    db_session.add(
        PasswordResetCode(user_id=user.id, code_hash=hash_code(code), expires_at=expires_at)
    )
    mail = Mail(
        recipient=email,
        subject="Reset your Faunaday password",
        paragraphs=[
            "Open the link below, or enter the code in the Faunaday app. It works once, and "
            f"expires in {RESET_CODE_LIFETIME_MINUTES} minutes.",
            "If you didn’t ask for this, ignore it. Your password stays the same.",
        ],
        code=code,
        action=MailLink(
            "Choose a new password", f"{settings.public_url}/app/reset-password?code={code}"
        ),
    )
    enqueue_mail(db_session, mail)


def reset_password(db_session: Session, *, code: str, password_hash: str) -> User:
    user = db_session.scalar(
        select(User)
        .join(PasswordResetCode)
        .where(
            PasswordResetCode.code_hash == hash_code(code),
            PasswordResetCode.expires_at > get_current_time(),
        )
        .with_for_update()
    )
    if user is None:
        raise InvalidFieldError(
            "code", "code is unknown, used or expired", code="invalid_reset_code"
        )
    check_not_suspended(user)
    # The code was sent only to the user's address.
    confirm_email(db_session, user=user)
    replace_password(
        db_session, user=user, password_hash=password_hash, current_auth_session_id=None
    )
    return user
