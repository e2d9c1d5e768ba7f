from sqlalchemy.orm import Session


def create_breeder(db_session: Session) -> None:
    pass
