from faunaday.access.context import RequestContext
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.location import Location
from faunaday.resources.records import select_active_records


def get_letterhead(context: RequestContext, location: Location | None = None) -> Letterhead:
    """Describe the sender of a document. location defaults to the organisation's oldest."""
    if location is None:
        statement = select_active_records(context, Location).order_by(Location.created_at).limit(1)
        location = context.db_session.scalars(statement).one()
    return Letterhead(context.organisation.name, location.address, location.timezone)
