"""Signs a browser in to the support pages: a user by a ticket, an agent by a password."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from faunaday.core.errors import ForbiddenError, UnauthorisedError
from faunaday.core.time import get_current_time
from faunaday.core.tokens import generate_opaque_token, hash_token
from faunaday.models.auth_session import AuthSession
from faunaday.models.support_credential import SupportCredential, SupportSession, SupportTicket
from faunaday.models.support_message import SupportRole
from faunaday.models.user import User
from faunaday.support.agents import is_support_agent

TICKET_LIFETIME = timedelta(minutes=2)
SESSION_LIFETIME = timedelta(hours=12)


@dataclass(frozen=True)
class Participant:
    user: User
    role: SupportRole
    auth_session_id: UUID


def issue_ticket(db_session: Session, *, auth_session_id: UUID) -> str:
    return _add_credential(
        db_session, SupportTicket(auth_session_id=auth_session_id), TICKET_LIFETIME
    )


def redeem_ticket(db_session: Session, *, ticket: str) -> str:
    """Exchange ticket for a session token. Only one caller can delete its row."""
    auth_session_id = db_session.scalar(
        delete(SupportTicket)
        .where(
            SupportTicket.token_hash == hash_token(ticket),
            SupportTicket.expires_at > get_current_time(),
        )
        .returning(SupportTicket.auth_session_id)
    )
    if auth_session_id is None:
        raise UnauthorisedError("invalid_token", "ticket is unknown, used or expired")
    support_session = SupportSession(auth_session_id=auth_session_id, role=SupportRole.USER)
    return _add_credential(db_session, support_session, SESSION_LIFETIME)


def start_agent_session(db_session: Session, *, user: User) -> str:
    """The session has an AuthSession of its own, so that a password change ends it too."""
    if not is_support_agent(db_session, user_id=user.id):
        raise ForbiddenError("permission_denied", f"user_id={user.id} is not a support agent")
    auth_session = AuthSession(id=uuid4(), user_id=user.id)
    db_session.add(auth_session)
    support_session = SupportSession(auth_session_id=auth_session.id, role=SupportRole.AGENT)
    return _add_credential(db_session, support_session, SESSION_LIFETIME)


def end_agent_session(db_session: Session, *, agent: Participant) -> None:
    db_session.execute(delete(AuthSession).filter_by(id=agent.auth_session_id))


def find_participant(db_session: Session, *, role: SupportRole, token: str) -> Participant | None:
    row = db_session.execute(
        select(User, AuthSession.id)
        .join(AuthSession, AuthSession.user_id == User.id)
        .join(SupportSession, SupportSession.auth_session_id == AuthSession.id)
        .where(
            SupportSession.token_hash == hash_token(token),
            SupportSession.role == role,
            SupportSession.expires_at > get_current_time(),
        )
    ).first()
    if row is None:
        return None
    user, auth_session_id = row
    if role == SupportRole.AGENT and not is_support_agent(db_session, user_id=user.id):
        return None
    return Participant(user, role, auth_session_id)


def get_participant(db_session: Session, *, role: SupportRole, token: str) -> Participant:
    participant = find_participant(db_session, role=role, token=token)
    if participant is None:
        raise UnauthorisedError("invalid_token", f"There is no support session with role={role}")
    return participant


def _add_credential(db_session: Session, credential: SupportCredential, lifetime: timedelta) -> str:
    token = generate_opaque_token()
    credential.token_hash = hash_token(token)
    credential.expires_at = get_current_time() + lifetime
    db_session.add(credential)
    return token
