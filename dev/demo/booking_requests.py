from sqlalchemy.orm import Session


def add_booking_requests(db_session: Session) -> None:
    pass
