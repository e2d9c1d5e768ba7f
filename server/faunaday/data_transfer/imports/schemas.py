from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field
from pydantic_core import from_json

from faunaday.core.schemas import ApiModel
from faunaday.core.weights import WeightUnit
from faunaday.data_transfer.imports.files.limits import MAX_SHEET_COUNT, MAX_TOTAL_COLUMN_COUNT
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
    WEIGHED_ON = auto()
    COAT_COLOR = auto()
    ALERT_TEXT = auto()
    VET_CONTACT = auto()
    # A date, or a yes or no.
    DECEASED_ON = auto()
    REGISTRATION_NUMBER = auto()
    VACCINE_NAME = auto()
    VACCINE_GIVEN_ON = auto()
    VACCINE_DUE_ON = auto()
    ANIMAL_NOTES = auto()
    # The animal's notes in a row that is about one animal, and otherwise the client's.
    NOTES = auto()
    IGNORED = auto()
    # Ids that relate the file's rows and sheets to each other.
    CLIENT_REFERENCE = auto()
    ANIMAL_REFERENCE = auto()
    DAM_REFERENCE = auto()
    SIRE_REFERENCE = auto()


class DateOrder(StrEnum):
    DMY = auto()
    MDY = auto()


class ImportEncoding(StrEnum):
    """The Python codecs for text that is not Unicode. The first that fits is the default."""

    CP1252 = auto()
    CP1250 = auto()
    CP1251 = auto()
    CP1253 = auto()
    CP1254 = auto()
    CP1255 = auto()
    CP1256 = auto()
    CP1257 = auto()
    ISO8859_2 = auto()
    MAC_ROMAN = auto()


class SheetStatus(StrEnum):
    """Every member but READ is a reason why a sheet was skipped."""

    READ = auto()
    DESELECTED = auto()
    EMPTY = auto()
    EXPORT_DETAIL = auto()
    HIDDEN = auto()
    NOT_A_LIST = auto()


class MatchStatus(StrEnum):
    NEW = auto()
    MATCHED = auto()
    # It is added, although another record has its name, phone, email or microchip.
    POSSIBLE_DUPLICATE = auto()


class ImportProblemCause(StrEnum):
    AMBIGUOUS_NUMBER = auto()
    CONFLICTING_VALUE = auto()
    DAMAGED_MICROCHIP = auto()
    DAMAGED_PHONE = auto()
    EXTRA_CELLS = auto()
    FORMULA_ERROR = auto()
    FUTURE_DATE = auto()
    INVALID_BOOLEAN = auto()
    INVALID_CONSENT = auto()
    INVALID_DATE = auto()
    INVALID_EMAIL = auto()
    INVALID_PARENT = auto()
    INVALID_VACCINATION = auto()
    INVALID_WEIGHT = auto()
    MATCHED_BY_NAME = auto()
    MISSING_ANIMAL_NAME = auto()
    MISSING_CLIENT = auto()
    MISSING_CLIENT_NAME = auto()
    MISSING_DEATH_DATE = auto()
    MULTIPLE_NAMES = auto()
    MULTIPLE_VALUES = auto()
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
    """The first four apply only to values that the file itself leaves undecided."""

    date_order: DateOrder | None = None
    weight_unit: WeightUnit | None = None
    default_species: Species | None = None
    encoding: ImportEncoding | None = None
    column_mapping: Annotated[dict[int, ImportField], BeforeValidator(_decode_json)] = Field(
        default_factory=dict,
        max_length=MAX_TOTAL_COLUMN_COUNT,
        description="Overrides the recognised field, by the column's `index`. Sent as JSON.",
    )
    sheet_selection: Annotated[dict[int, bool], BeforeValidator(_decode_json)] = Field(
        default_factory=dict,
        max_length=MAX_SHEET_COUNT,
        description="Overrides whether a sheet is read, by its `index`. Sent as JSON.",
    )
    id: UUID | None = Field(
        default=None, description="Requests with the same id are one import, with one result."
    )


class ImportEncodingChoice(ApiModel):
    encoding: ImportEncoding
    sample: str


class ImportSheet(ApiModel):
    index: int
    name: str
    status: SheetStatus
    row_count: int


class ImportColumn(ApiModel):
    index: int = Field(description="Zero-based, and counted through all the sheets that are read.")
    sheet_name: str
    header: str
    field: ImportField
    close_fields: list[ImportField] = Field(description="Readings to ask about, or else empty.")
    sample_values: list[str]


class ImportProblem(ApiModel):
    """sheet_name is omitted if only one sheet is read."""

    sheet_name: str | None = Field(default=None, exclude_if=lambda name: name is None)
    row_number: int
    cause: ImportProblemCause
    header: str
    value: str


class ImportQuestion(ApiModel):
    """Something that the file leaves undecided, with the first row that shows it."""

    code: ImportQuestionCode
    row_number: int
    value: str


# A preview holds up to 150,000 of the next four, and a model takes several times their memory.
@dataclass(slots=True)
class ImportVaccination:
    name: str
    given_on: date
    next_due_on: date | None
    is_estimated: bool


@dataclass(slots=True)
class ImportSampleAnimal:
    status: MatchStatus
    similar_name: str | None
    name: str
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    microchip: str | None
    weight_kg: float | None
    deceased_on: date | None
    vaccinations: list[ImportVaccination]


@dataclass(slots=True)
class ImportSampleClient:
    status: MatchStatus
    similar_name: str | None
    first_name: str
    last_name: str
    phone: str | None
    email: str | None
    address: str | None
    accepts_reminders: bool


@dataclass(slots=True)
class ImportSample:
    """client is null for a breeder's own animals."""

    client: ImportSampleClient | None
    animals: list[ImportSampleAnimal]


class ImportSummary(ApiModel):
    row_count: int
    sheets: list[ImportSheet]
    new_client_count: int
    new_animal_count: int
    new_vaccination_count: int
    existing_client_count: int
    existing_animal_count: int
    problem_count: int
    problems: list[ImportProblem] = Field(description="At most 1,000, in row order.")


class ImportPreview(ImportSummary):
    options: ImportOptions
    columns: list[ImportColumn]
    encoding_choices: list[ImportEncodingChoice] = Field(description="Empty for Unicode text.")
    questions: list[ImportQuestion] = Field(description="Includes those that `options` answers.")
    samples: list[ImportSample] = Field(description="Every client and animal of the file.")


class ImportResult(ImportSummary):
    import_id: UUID


class RecentImport(ApiModel):
    id: UUID
    created_at: datetime
    file_name: str
    client_count: int
    animal_count: int
    vaccination_count: int


class RecentImports(ApiModel):
    items: list[RecentImport]


class ImportKeptRecord(ApiModel):
    """It has been edited since the import or, if not, another record refers to it."""

    id: UUID
    kind: Literal["client", "animal", "vaccination"]
    name: str
    is_edited: bool


class ImportUndoResult(ApiModel):
    removed_client_count: int
    removed_animal_count: int
    removed_vaccination_count: int
    kept_records: list[ImportKeptRecord]
