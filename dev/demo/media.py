from sqlalchemy.orm import Session

from faunaday.config import Settings


def add_media(db_session: Session, settings: Settings) -> None:
    pass
