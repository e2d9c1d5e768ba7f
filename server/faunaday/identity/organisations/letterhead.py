from dataclasses import replace

from faunaday.access.context import RequestContext
from faunaday.identity.locations.queries import get_oldest_location
from faunaday.infrastructure.documents.letterhead import Letterhead, build_letterhead
from faunaday.models.location import Location
from faunaday.models.logo import Logo


def get_letterhead(context: RequestContext, location: Location | None = None) -> Letterhead:
    """For a PDF. location defaults to the organisation's oldest."""
    organisation = context.organisation
    letterhead = build_letterhead(organisation, location or get_oldest_location(context))
    logo = context.db_session.get(Logo, organisation.logo_id) if organisation.logo_id else None
    return replace(
        letterhead,
        # A PDF's formats never follow the time zone's country.
        formats=replace(letterhead.formats, country_code=organisation.country_code),
        logo_content=logo.content if logo else None,
    )
