from sqlalchemy.orm import Session


def create_kennel(db_session: Session) -> None:
    pass
