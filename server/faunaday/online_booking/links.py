"""The private link with which a visitor views or cancels one booking."""

from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import NotFoundError
from faunaday.infrastructure.pages.link_tokens import create_link_token, decode_link_token
from faunaday.models.booking_request import BookingRequest

_AUDIENCE = "booking"


def build_status_path(request: BookingRequest, settings: Settings) -> str:
    return f"/bookings/{create_link_token(request.id, settings, audience=_AUDIENCE)}"


def get_linked_request(db_session: Session, settings: Settings, *, token: str) -> BookingRequest:
    request_id = decode_link_token(token, settings, audience=_AUDIENCE)
    request = db_session.get(BookingRequest, request_id)
    if request is None or request.deleted_at is not None:
        raise NotFoundError("not_found", f"BookingRequest id={request_id} does not exist")
    return request
