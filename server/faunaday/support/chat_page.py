from fastapi import Request, Response

from faunaday.core.dependencies import AppSettings, TaskDatabase
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import create_page_router, redirect_to_page
from faunaday.models.support_message import SupportRole
from faunaday.support.conversations import get_user_conversation
from faunaday.support.cookies import get_session_token, set_session_cookie
from faunaday.support.schemas import MESSAGE_MAX_LENGTH
from faunaday.support.sessions import get_participant, redeem_ticket

CHAT_PATH = "/support"

router = create_page_router(CHAT_PATH)


@router.get("")
def show_chat(
    request: Request, database: TaskDatabase, settings: AppSettings, ticket: str | None = None
) -> Response:
    """A ticket is exchanged for a cookie, and the redirect removes it from the URL."""
    if ticket is not None:
        with database.begin_write() as db_session:
            token = redeem_ticket(db_session, ticket=ticket)
        response = redirect_to_page(CHAT_PATH)
        set_session_cookie(response, settings, role=SupportRole.USER, token=token)
        return response

    token = get_session_token(request, SupportRole.USER)
    with database.begin_read() as db_session:
        participant = get_participant(db_session, role=SupportRole.USER, token=token)
        conversation = get_user_conversation(db_session, user_id=participant.user.id)
    return render_page(
        "support/user_chat.html",
        participant=participant,
        conversation=conversation,
        theme=participant.user.theme,
        message_max_length=MESSAGE_MAX_LENGTH,
    )
