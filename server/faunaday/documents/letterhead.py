from dataclasses import dataclass

from faunaday.access.context import RequestContext
from faunaday.access.records import select_active_records
from faunaday.locations.models import Location


@dataclass(frozen=True)
class Letterhead:
    organisation_name: str
    address: str | None
    # The time zone in which the document states its dates and times.
    timezone: str


def get_letterhead(context: RequestContext, location: Location | None = None) -> Letterhead:
    """Describe the sender of a document. location defaults to the organisation's oldest."""
    if location is None:
        statement = select_active_records(context, Location).order_by(Location.created_at).limit(1)
        location = context.db_session.scalars(statement).one()
    return Letterhead(context.organisation.name, location.address, location.timezone)
