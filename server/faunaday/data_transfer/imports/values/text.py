import re
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from faunaday.core.fields import NAME_MAX_LENGTH, Email
from faunaday.data_transfer.imports.files.rows import NumericText
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.errors import UnreadableValueError

_EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
_PLAIN_EMAIL = re.compile(r"[\w+-]+(?:\.[\w+-]+)*@([a-zA-Z0-9.-]+)", re.ASCII)
_MAX_PLAIN_EMAIL_LENGTH = 64

_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+e\+?|e\+)\d+", re.IGNORECASE)
# Spreadsheets keep digits as text by writing '0770 or ="0770", and number columns append ".0".
_WRAPPED_DIGITS = re.compile(r"""'([+\d][\d ]*)|="([^"]+)"|(\d{6,})[.,]0""")
_GROUPED_MICROCHIP = re.compile(r"\d{3}([,. ]\d{3}){4}")
_ROUNDED_MICROCHIP = re.compile(r"\d{6}0{9}")
_FORMULA_ERROR = re.compile(r"#(N/?[AVD]|[¡¿]?[A-Z/0]{3,12}[!?]|#{3,})")
_BLANK = re.compile(r"[-–—]+|[nN]/[aA]|NULL|null|\\N|0+([/.-])0+\1(0+)( 00:00:00)?")
_UNKNOWN_TERMS = split_terms(
    "?, na, none, unknown, unspecified, U, n.d., sconosciuto, inconnu, unbekannt, desconocido"
)
# Google Contacts joins the values of one label with ":::".
_VALUE_SEPARATOR = re.compile(r":::|[;,\n]| / ")
_MIN_PHONE_LENGTH = 9


def is_formula_error(text: str) -> bool:
    return _FORMULA_ERROR.fullmatch(text) is not None


def is_blank(text: str) -> bool:
    """Whether text stands for an empty cell in any column."""
    return not text or _BLANK.fullmatch(text) is not None or is_formula_error(text)


def is_unknown(text: str) -> bool:
    """Whether text stands for an empty cell in a column where it is no valid value."""
    return is_blank(text) or fold_text(text) in _UNKNOWN_TERMS


def limit_text(text: str, max_length: int = NAME_MAX_LENGTH) -> str:
    if len(text) > max_length:
        raise UnreadableValueError(ImportProblemCause.TEXT_TOO_LONG, text[:max_length].rstrip())
    return str(text)


def parse_reference(text: str) -> str:
    """One sheet may store the id 007 as text, and another as the number 7."""
    return limit_text(text).upper().removesuffix(".0").lstrip("0") or "0"


def parse_phone(text: str) -> str | None:
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise UnreadableValueError(ImportProblemCause.DAMAGED_PHONE)
    first_phone, *other_phones = map(str.strip, _VALUE_SEPARATOR.split(limit_text(text)))
    if any(other_phones) and sum(map(str.isdigit, first_phone)) >= _MIN_PHONE_LENGTH:
        raise UnreadableValueError(ImportProblemCause.MULTIPLE_VALUES, first_phone)
    return None if is_unknown(text) else str(_unwrap_digits(text))


def parse_microchip(text: str) -> str | None:
    # A workbook stores 9.99E+14 as the number 999000000000000.
    is_rounded = isinstance(text, NumericText) and _ROUNDED_MICROCHIP.fullmatch(text)
    if is_rounded or _SCIENTIFIC_NOTATION.fullmatch(text):
        raise UnreadableValueError(ImportProblemCause.DAMAGED_MICROCHIP)
    if _GROUPED_MICROCHIP.fullmatch(text):
        return re.sub(r"\D", "", text)
    return None if is_unknown(text) else limit_text(_unwrap_digits(text))


def _unwrap_digits(text: str) -> str:
    match = _WRAPPED_DIGITS.fullmatch(text)
    return "".join(match.groups("")) if match else text


def parse_email(text: str) -> str:
    # Validating a domain takes longer than reading the rest of a row, so it is done once each.
    match = len(text) <= _MAX_PLAIN_EMAIL_LENGTH and _PLAIN_EMAIL.fullmatch(text)
    email = text.lower() if match and _is_valid_domain(match[1]) else _validate_email(text)
    if email is None:
        if first_email := _validate_email(_VALUE_SEPARATOR.split(text)[0].strip()):
            raise UnreadableValueError(ImportProblemCause.MULTIPLE_VALUES, first_email)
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
