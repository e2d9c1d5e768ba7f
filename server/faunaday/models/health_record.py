from datetime import date
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column, validates

from faunaday.core.models import create_scoped_index
from faunaday.core.text import collapse_whitespace
from faunaday.models.report_line import ReportLine


class HealthRecordKind(StrEnum):
    VACCINATION = auto()
    PARASITE_TREATMENT = auto()
    HEAT = auto()
    HEALTH_TEST = auto()


# Only these have a next_due_on.
DOSE_KINDS = (HealthRecordKind.VACCINATION, HealthRecordKind.PARASITE_TREATMENT)


def normalise_name(name: str) -> str:
    return collapse_whitespace(name.lower())


class HealthRecord(ReportLine):
    __tablename__ = "health_records"
    __table_args__ = (
        create_scoped_index("sync_version"),
        create_scoped_index("animal_id", "normalised_name"),
        create_scoped_index("next_due_on"),
    )

    kind: Mapped[HealthRecordKind]
    name: Mapped[str]
    # Stored, because SQLite's lower() converts only ASCII letters.
    normalised_name: Mapped[str]
    given_on: Mapped[date]
    batch_number: Mapped[str | None]
    next_due_on: Mapped[date | None]
    # A health test's outcome. Unlike notes, it is printed for buyers.
    result: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")

    @validates("name")
    def _store_normalised_name(self, _attribute_name: str, name: str) -> str:
        self.normalised_name = normalise_name(name)
        return name
