"""The keys that decide whether two clients are the same person."""

import re
from hashlib import blake2b
from typing import NamedTuple, Self

from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.values.names import split_title

# Keeps matching linear when thousands of records share a key.
MAX_CANDIDATE_COUNT = 20

_NON_DIGITS = re.compile(r"\D")
_MIN_PHONE_DIGIT_COUNT = 7
# Few enough to exclude a country code or a trunk zero.
_COMPARED_DIGIT_COUNT = 8


class ClientIdentity(NamedTuple):
    """Each value is normalised for comparison, and empty if it is missing."""

    name: str
    email: str
    phone: str
    address: str

    @classmethod
    def from_details(
        cls, name: str, email: str | None, phone: str | None, address: str | None
    ) -> Self:
        _, untitled_name = split_title(name)
        name_words = fold_text(untitled_name if " " in untitled_name else name).split()
        name_key = " ".join(sorted(name_words))
        return cls(name_key, email or "", get_phone_key(phone), fold_text(address or ""))

    @property
    def has_contact(self) -> bool:
        return bool(self.email or self.phone)

    def list_contact_keys(self) -> list[str]:
        """Return the name with the email and with the phone or, lacking both, with the address."""
        details = (self.email, self.phone) if self.has_contact else (self.address,)
        return [f"{self.name}|{detail}" for detail in details if detail]

    def list_duplicate_keys(self) -> list[str]:
        """A client who shares any one of these with another is a possible duplicate."""
        return [self.name, self.email, self.phone]

    def has_conflict(self, other: Self) -> bool:
        return any(all(pair) and pair[0] != pair[1] for pair in zip(self, other, strict=True))


def get_phone_key(phone: str | None) -> str:
    """Return an empty key for a filler such as 00000, 999-999-9999 or 1234567890."""
    digits = _NON_DIGITS.sub("", phone or "")
    key = digits[-_COMPARED_DIGIT_COUNT:]
    is_filler = len(set(key)) == 1 or digits in "01234567890"
    return "" if len(digits) < _MIN_PHONE_DIGIT_COUNT or is_filler else key


def hash_values(*values: object) -> str:
    """The result is stored as ImportedRecord.source_key, so it must not change."""
    text = "\x1f".join(str(value or "") for value in values)
    return blake2b(text.encode(), digest_size=8).hexdigest()
