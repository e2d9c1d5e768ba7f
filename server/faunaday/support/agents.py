from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from faunaday.identity.auth.users import get_user
from faunaday.models.support_agent import SupportAgent
from faunaday.models.user import User


def grant_support_agent(db_session: Session, *, email: str) -> None:
    user_id = get_user(db_session, email=email).id
    if not is_support_agent(db_session, user_id=user_id):
        db_session.add(SupportAgent(user_id=user_id))


def revoke_support_agent(db_session: Session, *, email: str) -> None:
    db_session.execute(delete(SupportAgent).filter_by(user_id=get_user(db_session, email=email).id))


def is_support_agent(db_session: Session, *, user_id: UUID) -> bool:
    return db_session.scalar(select(SupportAgent.id).filter_by(user_id=user_id)) is not None


def list_agent_emails(db_session: Session) -> Sequence[str]:
    return db_session.scalars(select(User.email).join(SupportAgent).order_by(User.email)).all()
