from dataclasses import replace

from faunaday.access.context import RequestContext
from faunaday.core.formats import Formats, get_timezone_country
from faunaday.identity.locations.queries import get_oldest_location
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.location import Location
from faunaday.models.logo import Logo
from faunaday.models.organisation import Organisation


def build_formats(organisation: Organisation, timezone: str) -> Formats:
    """For mail and pages. Until organisation has a country, they follow that of timezone."""
    country_code = organisation.country_code or get_timezone_country(timezone)
    return Formats(timezone, country_code, organisation.get_weight_unit())


def build_letterhead(organisation: Organisation, location: Location | None = None) -> Letterhead:
    """For mail and pages. Without a location it has no address, and its times are in UTC."""
    logo_id = organisation.logo_id
    return Letterhead(
        organisation.name,
        location.address if location else None,
        build_formats(organisation, location.timezone if location else "UTC"),
        phone=organisation.phone,
        email=organisation.email,
        footer=organisation.document_footer,
        logo_path=f"/organisations/{organisation.id}/logo?version={logo_id}" if logo_id else None,
    )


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
