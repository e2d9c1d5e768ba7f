from sqlalchemy.orm import Session

from dev.demo.builder import get_or_create_user
from faunaday.support.agents import grant_support_agent

SUPPORT_AGENT_EMAIL = "support@example.com"


def add_support_agent(db_session: Session) -> None:
    get_or_create_user(db_session, "Robin Hale", SUPPORT_AGENT_EMAIL)
    grant_support_agent(db_session, email=SUPPORT_AGENT_EMAIL)
