import unicodedata

import bcrypt

BCRYPT_MAX_BYTES = 72


def _encode_password(password: str) -> bytes:
    # Keyboards differ in whether they send "é" as one code point or two.
    return unicodedata.normalize("NFC", password).encode()


def check_password_length(password: str) -> str:
    byte_count = len(_encode_password(password))
    if byte_count > BCRYPT_MAX_BYTES:
        raise ValueError(f"password has {byte_count} bytes; the limit is {BCRYPT_MAX_BYTES}")
    return password


def hash_password(password: str, *, rounds: int) -> str:
    """Slow by design: never call it inside a write transaction."""
    return bcrypt.hashpw(_encode_password(password), bcrypt.gensalt(rounds)).decode()


def verify_password(password: str, password_hash: str | None, *, rounds: int) -> bool:
    """Takes as long for password_hash=None, so timing does not reveal whether a user exists."""
    encoded_password = _encode_password(password)
    if password_hash is None or len(encoded_password) > BCRYPT_MAX_BYTES:
        hash_password("", rounds=rounds)
        return False
    return bcrypt.checkpw(encoded_password, password_hash.encode())
