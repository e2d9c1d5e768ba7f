from dataclasses import dataclass

from babel.dates import format_timedelta
from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from faunaday.core.time import get_current_time
from faunaday.models.support_conversation import SupportConversation
from faunaday.models.support_message import MessageStatus, SupportMessage, SupportRole
from faunaday.models.user import User

INBOX_PATH = "/support/inbox"
INBOX_PAGE_SIZE = 50

_IS_UNREAD = and_(
    SupportMessage.author_role == SupportRole.USER, SupportMessage.status != MessageStatus.READ
)


@dataclass(frozen=True)
class InboxEntry:
    user: User
    last_message: SupportMessage
    is_unread: bool

    @property
    def age_text(self) -> str:
        age = self.last_message.created_at - get_current_time()
        return format_timedelta(age, "minute", add_direction=True, format="short", locale="en_GB")


@dataclass(frozen=True)
class InboxPage:
    number: int
    entries: list[InboxEntry]
    has_next_page: bool


def load_inbox_page(db_session: Session, *, page_number: int) -> InboxPage:
    """List the conversations that have a message: unread ones first, then the most recent."""
    is_last_message = and_(
        SupportMessage.conversation_id == SupportConversation.id,
        SupportMessage.sequence == SupportConversation.message_count,
    )
    rows = db_session.execute(
        select(User, SupportMessage, _IS_UNREAD)
        .join(SupportConversation, SupportConversation.user_id == User.id)
        .join(SupportMessage, is_last_message)
        .order_by(_IS_UNREAD.desc(), SupportMessage.created_at.desc())
        .offset((page_number - 1) * INBOX_PAGE_SIZE)
        .limit(INBOX_PAGE_SIZE + 1)
    ).all()
    entries = [InboxEntry(*row) for row in rows[:INBOX_PAGE_SIZE]]
    return InboxPage(page_number, entries, has_next_page=len(rows) > INBOX_PAGE_SIZE)
