from dataclasses import dataclass


@dataclass(frozen=True)
class Letterhead:
    organisation_name: str
    address: str | None
    # The time zone in which the document states its dates and times.
    timezone: str
