"""Input types. Their bounds are the API's stated limits."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)

MIN_YEAR = 1900
MAX_YEAR = 2199
NAME_MAX_LENGTH = 120
EMAIL_MAX_LENGTH = 254
LINE_MAX_LENGTH = 500
LONG_TEXT_MAX_LENGTH = 20_000


def _reject_nul(text: str) -> str:
    # PostgreSQL cannot store NUL in a text column.
    if "\x00" in text:
        raise ValueError("text must not contain the character U+0000")
    return text


def _reject_encoded_word(email: str) -> str:
    # A mail header would decode an RFC 2047 encoded word into other recipients.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


WithoutNul = AfterValidator(_reject_nul)
WithinYearRange = AfterValidator(_check_year)
BlankAsNone = BeforeValidator(_convert_blank_to_none)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=NAME_MAX_LENGTH),
    WithoutNul,
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=NAME_MAX_LENGTH), WithoutNul
]
LineText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=LINE_MAX_LENGTH), WithoutNul
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=LONG_TEXT_MAX_LENGTH), WithoutNul
]
Email = Annotated[
    EmailStr,
    Field(max_length=EMAIL_MAX_LENGTH),
    AfterValidator(_reject_encoded_word),
    AfterValidator(str.lower),
]

OptionalShortText = Annotated[ShortText | None, BlankAsNone]
OptionalLineText = Annotated[LineText | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]

# The first check keeps the conversion from overflowing, and the second bounds the stored value.
Instant = Annotated[
    AwareDatetime, WithinYearRange, AfterValidator(_convert_to_utc), WithinYearRange
]
LocalDate = Annotated[date, WithinYearRange]
WeightKg = Annotated[float, Field(gt=0, le=5000, allow_inf_nan=False)]
EventClientId = Annotated[UUID | None, Field(description="Null means the animal's client.")]
