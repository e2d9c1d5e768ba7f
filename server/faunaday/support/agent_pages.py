from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request, Response
from pydantic import ValidationError

from faunaday.core.dependencies import AppSettings, ClientAddress, TaskDatabase
from faunaday.core.errors import ForbiddenError, RateLimitError, UnauthorisedError
from faunaday.identity.auth.credentials import authenticate_user, lock_authenticated_user
from faunaday.identity.auth.schemas import LoginRequest
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import FormValues, create_page_router, redirect_to_page
from faunaday.models.support_message import SupportRole
from faunaday.models.user import User
from faunaday.support import sessions
from faunaday.support.conversations import get_conversation
from faunaday.support.cookies import check_origin, get_session_token, set_session_cookie
from faunaday.support.inbox import INBOX_PATH, load_inbox_page
from faunaday.support.schemas import MESSAGE_MAX_LENGTH

SIGN_IN_PATH = f"{INBOX_PATH}/sign-in"
MAX_PAGE_NUMBER = 100_000

router = create_page_router(INBOX_PATH)


def find_agent(request: Request, database: TaskDatabase) -> sessions.Participant | None:
    token = get_session_token(request, SupportRole.AGENT)
    with database.begin_read() as db_session:
        return sessions.find_participant(db_session, role=SupportRole.AGENT, token=token)


OptionalAgent = Annotated[sessions.Participant | None, Depends(find_agent)]


@router.get("/sign-in")
def show_sign_in_form() -> Response:
    return render_page("support/sign_in.html", email="", error_code=None)


@router.post("/sign-in", dependencies=[Depends(check_origin)])
def sign_in_agent(
    values: FormValues, client_address: ClientAddress, database: TaskDatabase, settings: AppSettings
) -> Response:
    try:
        login = LoginRequest.model_validate(values)
        authenticated_user = authenticate_user(
            database,
            settings,
            email=login.email,
            password=login.password,
            client_address=client_address,
        )
        with database.begin_write() as db_session:
            user = lock_authenticated_user(db_session, authenticated_user)
            token = sessions.start_agent_session(db_session, user=user)
    except ValidationError:
        return _render_sign_in_error(values, 422, "invalid_credentials")
    except (UnauthorisedError, ForbiddenError, RateLimitError) as error:
        error_response = _render_sign_in_error(values, error.status_code, error.body.code)
        error_response.headers.update(error.headers or {})
        return error_response

    response = redirect_to_page(INBOX_PATH)
    set_session_cookie(response, settings, role=SupportRole.AGENT, token=token)
    return response


@router.post("/sign-out", dependencies=[Depends(check_origin)])
def sign_out_agent(agent: OptionalAgent, database: TaskDatabase) -> Response:
    if agent is not None:
        with database.begin_write() as db_session:
            sessions.end_agent_session(db_session, agent=agent)
    return redirect_to_page(SIGN_IN_PATH)


@router.get("")
def show_inbox(
    agent: OptionalAgent,
    database: TaskDatabase,
    page_number: Annotated[int, Query(alias="page", ge=1, le=MAX_PAGE_NUMBER)] = 1,
) -> Response:
    if agent is None:
        return redirect_to_page(SIGN_IN_PATH)
    with database.begin_read() as db_session:
        page = load_inbox_page(db_session, page_number=page_number)
    return render_page("support/inbox.html", agent=agent, page=page, theme=agent.user.theme)


@router.get("/{conversation_id}")
def show_conversation(
    conversation_id: UUID, agent: OptionalAgent, database: TaskDatabase
) -> Response:
    if agent is None:
        return redirect_to_page(SIGN_IN_PATH)
    with database.begin_read() as db_session:
        conversation = get_conversation(db_session, agent, conversation_id)
        user = db_session.get_one(User, conversation.user_id)
    return render_page(
        "support/agent_chat.html",
        participant=agent,
        conversation=conversation,
        user=user,
        theme=agent.user.theme,
        message_max_length=MESSAGE_MAX_LENGTH,
    )


def _render_sign_in_error(values: dict[str, str], status_code: int, error_code: str) -> Response:
    return render_page(
        "support/sign_in.html",
        status_code=status_code,
        email=values.get("email", ""),
        error_code=error_code,
    )
