from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.models.location import Location
from faunaday.models.organisation import Organisation


def load_public_name(db_session: Session, location: Location) -> str:
    """Return the name that clients see. An organisation's only location goes by its name."""
    other_locations = (
        select(Location.id)
        .filter_by(org_id=location.org_id, deleted_at=None)
        .where(Location.id != location.id)
    )
    if db_session.scalar(select(other_locations.exists())):
        return location.name
    return db_session.get_one(Organisation, location.org_id).name
