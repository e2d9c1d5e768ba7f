import re
import string
import unicodedata

_ACCENTS_AND_APOSTROPHES = re.compile(r"[\u0300-\u036f'’‘]")
_PUNCTUATION = re.compile(rf"[{re.escape(string.punctuation)}°\u2010-\u2027]")


def fold_text(text: str) -> str:
    """Return text for comparison: lower case, without accents or punctuation."""
    if text.isascii() and text.isalnum():
        return text.lower()
    letters = _ACCENTS_AND_APOSTROPHES.sub("", unicodedata.normalize("NFKD", text).casefold())
    return " ".join(_PUNCTUATION.sub(" ", letters).split())


def split_terms(terms: str) -> frozenset[str]:
    """Return the folded terms of a comma-separated list."""
    return frozenset(fold_text(term) for term in terms.split(","))
