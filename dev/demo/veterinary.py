from sqlalchemy.orm import Session


def create_veterinary_practices(db_session: Session) -> None:
    pass
