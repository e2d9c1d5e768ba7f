import os
from datetime import datetime

from sqlalchemy import select
from time_machine import travel

from dev.demo.breeder import create_breeder
from dev.demo.health import add_health_records
from dev.demo.kennel import create_kennel
from dev.demo.mobile_vet import create_mobile_vet
from dev.demo.oakfield.business import create_oakfield
from dev.demo.physiotherapy import create_physiotherapy_centre
from dev.demo.portraits import add_portraits
from dev.demo.salon import create_salon
from dev.demo.salon_media import add_salon_media
from dev.demo.support import SUPPORT_AGENT_EMAIL, add_support_agent
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.models.membership import Membership
from faunaday.models.organisation import Organisation
from faunaday.models.user import User


def seed_demo_data(database: Database, settings: Settings) -> None:
    """Fill an empty database. One that already has users is not modified."""
    with travel(_get_demo_time().timestamp()), database.begin_write() as db_session:
        if db_session.scalar(select(User.id).limit(1)) is None:
            create_salon(db_session)
            create_kennel(db_session)
            create_mobile_vet(db_session)
            create_physiotherapy_centre(db_session, settings)
            create_breeder(db_session)
            add_health_records(db_session)
            add_salon_media(db_session, settings)
            add_portraits(db_session, settings)
            # Follows the three calls above, which would take seconds for its 200 animals.
            create_oakfield(db_session)
            add_support_agent(db_session)


def _get_demo_time() -> datetime:
    """Return the instant that dates and statuses are relative to. The end-to-end tests set it."""
    iso_instant = os.environ.get("FAUNADAY_DEMO_TIME")
    return datetime.fromisoformat(iso_instant) if iso_instant else get_current_time()


def list_demo_logins(database: Database) -> list[str]:
    statement = (
        select(Membership.email, Membership.role, Organisation.name)
        .join(Organisation, Organisation.id == Membership.org_id)
        .where(Membership.email.endswith("@example.com"))
        .order_by(Membership.created_at)
    )
    with database.begin_read() as db_session:
        logins = [
            f"{email:<22} {role:<9} {name}" for email, role, name in db_session.execute(statement)
        ]
    return [*logins, f"{SUPPORT_AGENT_EMAIL:<22} {'agent':<9} Support inbox, at /support/inbox"]
