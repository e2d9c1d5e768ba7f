from dataclasses import dataclass

from faunaday.core.formats import Formats, get_timezone_country
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation


@dataclass(frozen=True)
class Letterhead:
    """The sender of a PDF, an email or a public page."""

    organisation_name: str
    address: str | None
    formats: Formats
    phone: str | None = None
    email: str | None = None
    footer: str | None = None
    # The logo's URL without the origin, for mail and pages.
    logo_path: str | None = None
    # The logo's JPEG, for PDFs.
    logo_content: bytes | None = None

    @property
    def timezone(self) -> str:
        return self.formats.timezone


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
