"""Single-use codes, sent by mail and suitable for manual entry."""

import secrets

from faunaday.core.tokens import hash_token

# Omits 0, 1, I, L and O, which are easily confused. Twelve characters hold 59 bits.
_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
_GROUP_COUNT = 3
_GROUP_LENGTH = 4


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(_ALPHABET) for _ in range(_GROUP_LENGTH))
        for _ in range(_GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """Letter case, spaces and dashes do not affect the result."""
    return hash_token("".join(filter(str.isalnum, code)).upper())
