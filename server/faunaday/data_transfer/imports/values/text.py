import re
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from faunaday.core.fields import NAME_MAX_LENGTH, Email
from faunaday.data_transfer.imports.files.rows import NumericText
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.errors import UnreadableValueError

_EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
_PLAIN_EMAIL = re.compile(r"[\w+-]+(?:\.[\w+-]+)*@([a-zA-Z0-9.-]+)", re.ASCII)
_MAX_PLAIN_EMAIL_LENGTH = 64

_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+e\+?|e\+)\d+", re.IGNORECASE)
# Spreadsheets keep digits as text by writing '0770 or ="0770", and number columns append ".0".
_WRAPPED_DIGITS = re.compile(r"""'([+\d][\d ]*)|="([^"]+)"|(\d{6,})[.,]0""")
_GROUPED_MICROCHIP = re.compile(r"\d{3}([,.]\d{3}){4}")
_ROUNDED_MICROCHIP = re.compile(r"\d{6}0{9}")


def limit_text(text: str, max_length: int = NAME_MAX_LENGTH) -> str:
    if len(text) > max_length:
        raise UnreadableValueError(ImportProblemCause.TEXT_TOO_LONG, text[:max_length].rstrip())
    return str(text)


def split_full_name(full_name: str) -> tuple[str, str]:
    """Return the first and last name of "Hannah Clarke" or "Clarke, Hannah"."""
    if full_name.count(",") == 1:
        last_name, first_name = (part.strip() for part in full_name.split(","))
        if first_name and last_name:
            return first_name, last_name
    first_name, *other_names = full_name.split()
    return first_name, " ".join(other_names)


def parse_phone(text: str) -> str:
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise UnreadableValueError(ImportProblemCause.DAMAGED_PHONE)
    return limit_text(_unwrap_digits(text))


def parse_microchip(text: str) -> str:
    # A workbook stores 9.99E+14 as the number 999000000000000.
    is_rounded = isinstance(text, NumericText) and _ROUNDED_MICROCHIP.fullmatch(text)
    if is_rounded or _SCIENTIFIC_NOTATION.fullmatch(text):
        raise UnreadableValueError(ImportProblemCause.DAMAGED_MICROCHIP)
    if _GROUPED_MICROCHIP.fullmatch(text):
        return re.sub(r"\D", "", text)
    return limit_text(_unwrap_digits(text))


def _unwrap_digits(text: str) -> str:
    match = _WRAPPED_DIGITS.fullmatch(text)
    return "".join(match.groups("")) if match else text


def parse_email(text: str) -> str:
    # Validating a domain takes longer than reading the rest of a row, so it is done once each.
    match = len(text) <= _MAX_PLAIN_EMAIL_LENGTH and _PLAIN_EMAIL.fullmatch(text)
    email = text.lower() if match and _is_valid_domain(match[1]) else _validate_email(text)
    if email is None:
        raise UnreadableValueError(ImportProblemCause.INVALID_EMAIL)
    return email


@lru_cache(maxsize=1024)
def _is_valid_domain(domain: str) -> bool:
    return _validate_email(f"name@{domain}") is not None


def _validate_email(text: str) -> str | None:
    try:
        return _EMAIL_ADAPTER.validate_python(text)
    except ValidationError:
        return None
