from sqlalchemy.orm import Session


def add_health_records(db_session: Session) -> None:
    pass
