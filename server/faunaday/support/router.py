from fastapi import APIRouter

from faunaday.access.authorisation import get_current_user
from faunaday.access.dependencies import CurrentClaims
from faunaday.core.dependencies import AppSettings, WriteDatabase
from faunaday.support import agent_pages, chat_page, websocket
from faunaday.support.conversations import ensure_conversation
from faunaday.support.schemas import SupportLink
from faunaday.support.sessions import issue_ticket

router = APIRouter(tags=["support"])
router.include_router(chat_page.router)
router.include_router(agent_pages.router)
router.include_router(websocket.router)


@router.post("/support/tickets", status_code=201)
def create_support_ticket(
    claims: CurrentClaims, database: WriteDatabase, settings: AppSettings
) -> SupportLink:
    """Return a link that signs a browser in to the user's chat, once and within two minutes."""
    with database.begin_write() as db_session:
        ensure_conversation(db_session, user=get_current_user(db_session, claims))
        ticket = issue_ticket(db_session, auth_session_id=claims.auth_session_id)
    return SupportLink(url=f"{settings.public_url}{chat_page.CHAT_PATH}?ticket={ticket}")
