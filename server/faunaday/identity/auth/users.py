from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from faunaday.core.errors import ConflictError, ForbiddenError, NotFoundError
from faunaday.models.auth_session import AuthSession
from faunaday.models.password_reset_code import PasswordResetCode
from faunaday.models.user import User


def find_user(db_session: Session, *, email: str) -> User | None:
    return db_session.scalar(select(User).where(User.email == email))


def get_user(db_session: Session, *, email: str) -> User:
    """Look up an email that the server's operator typed."""
    user = find_user(db_session, email=email.strip().lower())
    if user is None:
        raise NotFoundError("not_found", f"No user has email={email}")
    return user


def check_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise ForbiddenError("account_suspended", f"user_id={user.id} is suspended")


def create_user(db_session: Session, *, email: str, display_name: str, password_hash: str) -> User:
    user = User(email=email, display_name=display_name, password_hash=password_hash)
    db_session.add(user)
    try:
        db_session.flush()
    except IntegrityError as error:
        message = "A user with this email already exists"
        raise ConflictError("email_taken", message, field_errors={"email": message}) from error
    return user


def replace_password(
    db_session: Session, *, user: User, password_hash: str, current_auth_session_id: UUID | None
) -> None:
    """Also invalidates the user's reset codes, and every sign-in but current_auth_session_id."""
    user.password_hash = password_hash
    db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    db_session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(current_auth_session_id)
        )
    )
