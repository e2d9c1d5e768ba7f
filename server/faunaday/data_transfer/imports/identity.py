"""The keys that decide whether two clients are the same person."""

import re

from faunaday.data_transfer.imports.folding import fold_text

_NON_DIGITS = re.compile(r"\D")
_MIN_PHONE_DIGIT_COUNT = 7
# Few enough to exclude a country code or a trunk zero.
_COMPARED_DIGIT_COUNT = 8


def get_phone_key(phone: str | None) -> str | None:
    """Return None for a filler such as 00000, 999-999-9999 or 1234567890."""
    digits = _NON_DIGITS.sub("", phone or "")
    key = digits[-_COMPARED_DIGIT_COUNT:]
    is_filler = len(set(key)) == 1 or digits in "01234567890"
    return None if len(digits) < _MIN_PHONE_DIGIT_COUNT or is_filler else key


def list_contact_keys(
    first_name: str, last_name: str, email: str | None, phone: str | None
) -> tuple[str, ...]:
    """Return the name with the email, and the name with the phone, where each is real."""
    name_key = _get_name_key(first_name, last_name)
    return tuple(f"{name_key}|{contact}" for contact in (email, get_phone_key(phone)) if contact)


def get_address_key(first_name: str, last_name: str, address: str | None) -> str:
    """Return the key of a client who has no contact keys. The address may be empty."""
    return f"{_get_name_key(first_name, last_name)}||{fold_text(address or '')}"


def _get_name_key(first_name: str, last_name: str) -> str:
    return " ".join(sorted(f"{fold_text(first_name)} {fold_text(last_name)}".split()))
