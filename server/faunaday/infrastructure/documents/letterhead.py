from dataclasses import dataclass

from faunaday.core.formats import Formats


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
