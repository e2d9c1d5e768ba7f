from faunaday.access.context import RequestContext
from faunaday.identity.locations.queries import get_oldest_location
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.location import Location


def get_letterhead(context: RequestContext, location: Location | None = None) -> Letterhead:
    """Describe the sender of a document. location defaults to the organisation's oldest."""
    location = location or get_oldest_location(context)
    return Letterhead(context.organisation.name, location.address, location.timezone)
