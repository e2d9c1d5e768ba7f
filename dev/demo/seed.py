from sqlalchemy import select

from dev.demo.salon import create_salon
from faunaday.auth.models import User
from faunaday.core.database import Database
from faunaday.memberships.models import Membership
from faunaday.organisations.models import Organisation


def seed_demo_data(database: Database) -> None:
    """Fill an empty database. One that already has users is left alone."""
    with database.begin_write() as db_session:
        if db_session.scalar(select(User.id).limit(1)) is None:
            create_salon(db_session)


def list_demo_logins(database: Database) -> list[str]:
    statement = (
        select(Membership.email, Membership.role, Organisation.name)
        .join(Organisation, Organisation.id == Membership.org_id)
        .where(Membership.email.endswith("@example.com"))
        .order_by(Membership.created_at)
    )
    with database.begin_read() as db_session:
        return [
            f"{email:<22} {role:<9} {name}" for email, role, name in db_session.execute(statement)
        ]
