from sqlalchemy import select

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.online_booking.service import expire_request


def expire_booking_requests(database: Database, settings: Settings) -> None:
    with database.begin_read() as db_session:
        request_ids = db_session.scalars(
            select(BookingRequest.id).where(
                BookingRequest.status == BookingRequestStatus.PENDING,
                BookingRequest.expires_at <= get_current_time(),
            )
        ).all()
    for request_id in request_ids:
        with database.begin_write() as db_session:
            if (request := db_session.get(BookingRequest, request_id)) is not None:
                expire_request(db_session, settings, request=request)
