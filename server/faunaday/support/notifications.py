"""Enqueues at most one notification mail per recipient until the messages are read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.infrastructure.mail.outbox import Mail, MailLink, enqueue_mail
from faunaday.models.outbox_message import MailPriority
from faunaday.models.support_conversation import SupportConversation
from faunaday.models.support_message import MessageStatus, SupportMessage, SupportRole
from faunaday.models.user import User
from faunaday.support.agents import list_agent_emails
from faunaday.support.inbox import INBOX_PATH

MAX_QUOTED_MESSAGES = 5


def notify_of_unread_messages(
    db_session: Session, settings: Settings, *, conversation_id: UUID, author_role: SupportRole
) -> None:
    # The lock makes other workers see these messages as notified.
    conversation = db_session.get(SupportConversation, conversation_id, with_for_update=True)
    messages = db_session.scalars(
        select(SupportMessage)
        .filter_by(conversation_id=conversation_id, author_role=author_role)
        .where(SupportMessage.status != MessageStatus.READ)
        .order_by(SupportMessage.sequence)
        .with_for_update()
    ).all()
    if conversation is None or not messages:
        return

    if all(message.status == MessageStatus.UNREAD for message in messages):
        user = db_session.get_one(User, conversation.user_id)
        texts = [message.text for message in messages[:MAX_QUOTED_MESSAGES]]
        if author_role == SupportRole.AGENT:
            _enqueue_user_mail(db_session, user, texts)
        else:
            conversation_url = f"{settings.public_url}{INBOX_PATH}/{conversation.id}"
            _enqueue_agent_mail(db_session, user, texts, conversation_url)
    for message in messages:
        message.status = MessageStatus.NOTIFIED


def _enqueue_user_mail(db_session: Session, user: User, texts: Sequence[str]) -> None:
    paragraphs = [*texts, "To answer, open Faunaday, go to Settings and choose Support."]
    enqueue_mail(db_session, Mail(user.email, "Faunaday support has answered", paragraphs))


def _enqueue_agent_mail(
    db_session: Session, user: User, texts: Sequence[str], conversation_url: str
) -> None:
    subject = f"Support message from {user.display_name}"
    action = MailLink("Open the conversation", conversation_url)
    for email in list_agent_emails(db_session):
        enqueue_mail(
            db_session, Mail(email, subject, texts, action=action), priority=MailPriority.STAFF
        )
