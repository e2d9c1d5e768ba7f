from sqlalchemy.orm import Session


def add_support_agent(db_session: Session) -> None:
    pass
