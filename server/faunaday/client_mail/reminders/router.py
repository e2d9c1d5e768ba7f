"""The unsubscribe page. Only a POST unsubscribes: mail scanners follow links."""

from fastapi import Response
from sqlalchemy.orm import Session

from faunaday.client_mail.reminders import service
from faunaday.core.dependencies import AppSettings, ReadDatabase, WriteDatabase
from faunaday.infrastructure.documents.letterhead import build_letterhead
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import create_page_router
from faunaday.models.client import Client
from faunaday.models.organisation import Organisation

router = create_page_router("/unsubscribe/{token}")


@router.get("")
def show_unsubscribe_form(token: str, database: ReadDatabase, settings: AppSettings) -> Response:
    with database.begin_read() as db_session:
        client = service.get_linked_client(db_session, settings, token=token)
        return _render_unsubscribe_page(db_session, client)


@router.post("")
def submit_unsubscribe_form(token: str, database: WriteDatabase, settings: AppSettings) -> Response:
    with database.begin_write() as db_session:
        client = service.get_linked_client(db_session, settings, token=token)
        service.unsubscribe_client(db_session, client=client)
        return _render_unsubscribe_page(db_session, client)


def _render_unsubscribe_page(db_session: Session, client: Client) -> Response:
    return render_page(
        "reminders/unsubscribe.html",
        letterhead=build_letterhead(db_session.get_one(Organisation, client.org_id)),
        is_subscribed=client.accepts_reminders,
    )
