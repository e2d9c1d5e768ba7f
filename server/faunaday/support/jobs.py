from datetime import timedelta

from sqlalchemy import delete, select

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.models.auth_session import AuthSession
from faunaday.models.support_credential import SupportSession, SupportTicket
from faunaday.models.support_message import MessageStatus, SupportMessage, SupportRole
from faunaday.support.notifications import notify_of_unread_messages

# A recipient who has the chat open reads a message within this time, and gets no mail.
NOTIFICATION_DELAY = timedelta(minutes=1)


def send_unread_message_mail(database: Database, settings: Settings) -> None:
    with database.begin_read() as db_session:
        rows = db_session.execute(
            select(SupportMessage.conversation_id, SupportMessage.author_role)
            .where(
                SupportMessage.status == MessageStatus.UNREAD,
                SupportMessage.created_at <= get_current_time() - NOTIFICATION_DELAY,
            )
            .distinct()
        ).all()
    for conversation_id, author_role in rows:
        with database.begin_write() as db_session:
            notify_of_unread_messages(
                db_session, settings, conversation_id=conversation_id, author_role=author_role
            )


def delete_expired_support_sessions(database: Database) -> None:
    now = get_current_time()
    agent_auth_session_ids = select(SupportSession.auth_session_id).where(
        SupportSession.role == SupportRole.AGENT, SupportSession.expires_at <= now
    )
    with database.begin_write() as db_session:
        db_session.execute(delete(AuthSession).where(AuthSession.id.in_(agent_auth_session_ids)))
        db_session.execute(delete(SupportSession).where(SupportSession.expires_at <= now))
        db_session.execute(delete(SupportTicket).where(SupportTicket.expires_at <= now))
