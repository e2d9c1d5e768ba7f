from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from faunaday.core.errors import NotFoundError
from faunaday.models.support_agent import SupportAgent
from faunaday.models.user import User


def grant_support_agent(db_session: Session, *, email: str) -> None:
    user_id = _get_user_id(db_session, email)
    if not is_support_agent(db_session, user_id=user_id):
        db_session.add(SupportAgent(user_id=user_id))


def revoke_support_agent(db_session: Session, *, email: str) -> None:
    db_session.execute(delete(SupportAgent).filter_by(user_id=_get_user_id(db_session, email)))


def is_support_agent(db_session: Session, *, user_id: UUID) -> bool:
    return db_session.scalar(select(SupportAgent.id).filter_by(user_id=user_id)) is not None


def list_agent_emails(db_session: Session) -> Sequence[str]:
    return db_session.scalars(select(User.email).join(SupportAgent).order_by(User.email)).all()


def _get_user_id(db_session: Session, email: str) -> UUID:
    user_id = db_session.scalar(select(User.id).filter_by(email=email.strip().lower()))
    if user_id is None:
        raise NotFoundError("not_found", f"No user has email={email}; sign up in the app first")
    return user_id
