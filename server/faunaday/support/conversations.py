from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from faunaday.core.errors import ConflictError, NotFoundError
from faunaday.infrastructure.rate_limits.limiter import RateLimit, consume_attempt
from faunaday.models.support_conversation import SupportConversation
from faunaday.models.support_message import MessageStatus, SupportMessage, SupportRole
from faunaday.models.user import User
from faunaday.support.sessions import Participant

MESSAGE_LIMIT = RateLimit("support_message", max_attempts=60, window=timedelta(minutes=5))
MESSAGE_BATCH_SIZE = 500


def ensure_conversation(db_session: Session, *, user: User) -> None:
    # The lock keeps two concurrent requests from both inserting.
    db_session.refresh(user, with_for_update=True)
    if db_session.scalar(select(SupportConversation.id).filter_by(user_id=user.id)) is None:
        db_session.add(SupportConversation(user_id=user.id))


def get_user_conversation(db_session: Session, *, user_id: UUID) -> SupportConversation:
    return db_session.scalars(select(SupportConversation).filter_by(user_id=user_id)).one()


def get_conversation(
    db_session: Session, participant: Participant, conversation_id: UUID
) -> SupportConversation:
    """An agent can access every conversation, and a user only their own."""
    conversation = db_session.get(SupportConversation, conversation_id)
    is_agent = participant.role == SupportRole.AGENT
    if conversation is None or not (is_agent or conversation.user_id == participant.user.id):
        raise NotFoundError("not_found", f"SupportConversation id={conversation_id} does not exist")
    return conversation


def list_messages(
    db_session: Session, conversation: SupportConversation, *, after_sequence: int
) -> Sequence[SupportMessage]:
    return db_session.scalars(
        select(SupportMessage)
        .filter_by(conversation_id=conversation.id)
        .where(SupportMessage.sequence > after_sequence)
        .order_by(SupportMessage.sequence)
        .limit(MESSAGE_BATCH_SIZE)
    ).all()


def add_message(
    db_session: Session,
    conversation: SupportConversation,
    *,
    author: Participant,
    message_id: UUID,
    text: str,
) -> None:
    # The lock makes messages commit in order of sequence, so a reader never skips one.
    db_session.refresh(conversation, with_for_update=True)
    if (stored_message := db_session.get(SupportMessage, message_id)) is not None:
        if stored_message.conversation_id != conversation.id:
            raise ConflictError("duplicate_id", f"SupportMessage id={message_id} is already in use")
        return

    consume_attempt(db_session, MESSAGE_LIMIT, str(author.user.id))
    conversation.message_count += 1
    db_session.add(
        SupportMessage(
            id=message_id,
            conversation_id=conversation.id,
            sequence=conversation.message_count,
            author_role=author.role,
            author_name=author.user.display_name,
            text=text,
        )
    )


def mark_messages_read(
    db_session: Session, conversation: SupportConversation, *, reader: Participant, sequence: int
) -> None:
    """Mark the messages from the other role, up to and including sequence."""
    db_session.execute(
        update(SupportMessage)
        .where(
            SupportMessage.conversation_id == conversation.id,
            SupportMessage.sequence <= sequence,
            SupportMessage.author_role != reader.role,
            SupportMessage.status != MessageStatus.READ,
        )
        .values(status=MessageStatus.READ)
    )
