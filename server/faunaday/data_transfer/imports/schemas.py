from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any

from pydantic import BeforeValidator, Field
from pydantic_core import from_json

from faunaday.core.schemas import ApiModel
from faunaday.data_transfer.imports.files.limits import MAX_COLUMN_COUNT
from faunaday.models.animal import Sex, Species


class ImportField(StrEnum):
    """What a column holds. A member that fills one model attribute has that attribute's name."""

    FULL_NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    PHONE = auto()
    EMAIL = auto()
    ADDRESS = auto()
    EMERGENCY_CONTACT = auto()
    ACCEPTS_REMINDERS = auto()
    CLIENT_NOTES = auto()
    ANIMAL_NAME = auto()
    ANIMAL_LIST = auto()
    SPECIES = auto()
    BREED = auto()
    SEX = auto()
    IS_NEUTERED = auto()
    BIRTH_DATE = auto()
    MICROCHIP = auto()
    WEIGHT_KG = auto()
    COAT_COLOR = auto()
    ALERT_TEXT = auto()
    VET_CONTACT = auto()
    DECEASED_ON = auto()
    REGISTRATION_NUMBER = auto()
    ANIMAL_NOTES = auto()
    # The animal's notes in a row that is about one animal, and otherwise the client's.
    NOTES = auto()
    IGNORED = auto()
    # The ids in a Faunaday export. They relate its rows to each other, and are not stored.
    CLIENT_REFERENCE = auto()
    ANIMAL_REFERENCE = auto()
    DAM_REFERENCE = auto()
    SIRE_REFERENCE = auto()


class DateOrder(StrEnum):
    DMY = auto()
    MDY = auto()


class WeightUnit(StrEnum):
    KG = auto()
    LB = auto()


class ImportProblemCause(StrEnum):
    AMBIGUOUS_NUMBER = auto()
    CONFLICTING_VALUE = auto()
    DAMAGED_MICROCHIP = auto()
    DAMAGED_PHONE = auto()
    EXTRA_CELLS = auto()
    FUTURE_DATE = auto()
    INVALID_BOOLEAN = auto()
    INVALID_DATE = auto()
    INVALID_EMAIL = auto()
    INVALID_PARENT = auto()
    INVALID_WEIGHT = auto()
    MATCHED_BY_NAME = auto()
    MISSING_ANIMAL_NAME = auto()
    MISSING_CLIENT = auto()
    MISSING_CLIENT_NAME = auto()
    MULTIPLE_NAMES = auto()
    NOTES_TOO_LONG = auto()
    SKIPPED_ROW = auto()
    TEXT_TOO_LONG = auto()
    UNASSIGNED_VALUE = auto()
    UNKNOWN_SEX = auto()
    UNKNOWN_SPECIES = auto()


class ImportQuestionCode(StrEnum):
    """Each is also the error code of an import that lacks the answer."""

    AMBIGUOUS_DATE_ORDER = auto()
    AMBIGUOUS_WEIGHT_UNIT = auto()
    MISSING_SPECIES = auto()


def _decode_json(value: Any) -> Any:
    return from_json(value) if isinstance(value, str) else value


class ImportOptions(ApiModel):
    """The first three apply only to values that the file itself leaves undecided."""

    date_order: DateOrder | None = None
    weight_unit: WeightUnit | None = None
    default_species: Species | None = None
    column_mapping: Annotated[dict[int, ImportField], BeforeValidator(_decode_json)] = Field(
        default_factory=dict,
        max_length=MAX_COLUMN_COUNT,
        description="Overrides the recognised field, by zero-based column index. Sent as JSON.",
    )


class ImportColumn(ApiModel):
    index: int
    header: str
    field: ImportField
    sample_values: list[str]


class ImportProblem(ApiModel):
    row_number: int
    cause: ImportProblemCause
    header: str
    value: str


class ImportQuestion(ApiModel):
    """Something that the file leaves undecided, with the first row that shows it."""

    code: ImportQuestionCode
    row_number: int
    value: str


class ImportSampleAnimal(ApiModel):
    name: str
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    microchip: str | None
    weight_kg: float | None


class ImportSampleClient(ApiModel):
    first_name: str
    last_name: str
    phone: str | None
    email: str | None


class ImportSample(ApiModel):
    """client is null for a breeder's own animals."""

    client: ImportSampleClient | None
    animals: list[ImportSampleAnimal]


class ImportSummary(ApiModel):
    row_count: int
    new_client_count: int
    new_animal_count: int
    existing_client_count: int
    existing_animal_count: int
    problem_count: int
    problems: list[ImportProblem] = Field(description="At most 1,000, in row order.")


class ImportPreview(ImportSummary):
    options: ImportOptions
    columns: list[ImportColumn]
    questions: list[ImportQuestion] = Field(description="Includes those that `options` answers.")
    samples: list[ImportSample]
