"""The page of the mailed link. Only a POST confirms: mail scanners follow links."""

from fastapi import Response

from faunaday.core.dependencies import AppSettings, ReadDatabase, WriteDatabase
from faunaday.identity.auth.email_confirmation import confirm_email, get_linked_user
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import create_page_router

router = create_page_router("/confirm-email/{token}")


@router.get("")
def show_confirmation_form(token: str, database: ReadDatabase, settings: AppSettings) -> Response:
    with database.begin_read() as db_session:
        user = get_linked_user(db_session, settings, token=token)
    return render_page("auth/confirm_email.html", user=user)


@router.post("")
def submit_confirmation_form(
    token: str, database: WriteDatabase, settings: AppSettings
) -> Response:
    with database.begin_write() as db_session:
        user = get_linked_user(db_session, settings, token=token)
        confirm_email(db_session, user=user)
    return render_page("auth/confirm_email.html", user=user)
