"""Splits a header into words and looks up their meanings."""

import re
from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache
from typing import Literal, NamedTuple

from faunaday.data_transfer.imports.files.limits import MAX_COLUMN_COUNT, MAX_HEADER_LENGTH
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.header_terms import WORDS_BY_TERM

Subject = Literal["client", "animal"]


def _index_terms_by_word() -> dict[str, frozenset[str]]:
    terms_by_word: dict[str, frozenset[str]] = defaultdict(frozenset)
    for term, words in WORDS_BY_TERM.items():
        for word in fold_text(words).split():
            terms_by_word[word] |= {term}
    return dict(terms_by_word)


_TERMS_BY_WORD = _index_terms_by_word()
_WORD_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z])|['’](?!t\b)|(?i:\by(es)? ?/ ?no?\b)")
_OPENING_BRACKET = re.compile(r"[(\[（]")
_LETTERS_OR_DIGITS = re.compile(r"[0-9]+|[^0-9]+")
_SUFFIXES = ("", "s", "e", "n", "es", "en")
_MIN_STEM_LENGTH = 3
_NUMBERS_BY_ORDINAL = {"primer": "1", "second": "2", "segundo": "2", "third": "3"}
_NUMBERS_BY_ORDINAL |= {"1st": "1", "2nd": "2", "3rd": "3"}
_POSSESSIVE_WORDS = frozenset({"of", "di", "del", "dell", "de", "du", "des", "do", "van"})


class Word(NamedTuple):
    text: str
    # The keys of WORDS_BY_TERM that list it. Empty for an unknown word.
    terms: frozenset[str] = frozenset()


class Header(NamedTuple):
    words: tuple[Word, ...]
    terms: frozenset[str]
    subject: Subject | None
    # The 2 of "Breed 2" or "Second pet".
    number: int | None


@lru_cache(maxsize=4096)
def parse_header(text: str) -> Header:
    label, *remarks = _OPENING_BRACKET.split(text[:MAX_HEADER_LENGTH])
    # An unknown word in brackets, as in "Phone (after six)", does not change the meaning.
    all_words = _split_words(label) + [
        word for word in _split_words(" ".join(remarks)) if word.terms or word.text.isdecimal()
    ]
    numbers = [int(word.text) for word in all_words if word.text.isdecimal()]
    words = [word for word in all_words if "filler" not in word.terms and not word.text.isdecimal()]
    terms = frozenset(term for word in words for term in word.terms)
    return Header(tuple(words), terms, _find_subject(all_words), numbers[0] if numbers else None)


def count_known_headers(cells: Sequence[str]) -> int:
    headers = map(parse_header, {cell[:MAX_HEADER_LENGTH] for cell in cells[:MAX_COLUMN_COUNT]})
    return sum(
        all(word.terms for word in header.words) and not header.terms <= {"negation", "number"}
        for header in headers
    )


def is_export_header(text: str) -> bool:
    """Whether text heads one of the id columns of a Faunaday export."""
    return text.casefold().startswith("faunaday ")


def _find_subject(words: list[Word]) -> Subject | None:
    """The subject of "Pet owner" and of "Owner of pet" is the client."""
    subjects: list[Subject] = [
        "client" if "client" in word.terms else "animal"
        for word in words
        if word.terms & {"client", "animal"}
    ]
    is_first = any(word.text in _POSSESSIVE_WORDS for word in words)
    return subjects[0 if is_first else -1] if subjects else None


def _split_words(text: str) -> list[Word]:
    tokens = fold_text(_WORD_BOUNDARY.sub(" ", text)).split()
    words: list[Word] = []
    while tokens:
        # "D.O.B." and "E-mail" are each one word.
        length = next((size for size in (3, 2) if "".join(tokens[:size]) in _TERMS_BY_WORD), 1)
        token, tokens = "".join(tokens[:length]), tokens[length:]
        token = _NUMBERS_BY_ORDINAL.get(token, token)
        for part in [token] if token in _TERMS_BY_WORD else _LETTERS_OR_DIGITS.findall(token):
            words += _split_compound(part) or [Word(part)]
    return words


@lru_cache(maxsize=4096)
def _split_compound(text: str) -> tuple[Word, ...]:
    """Return the known words that make up text, such as "animaldob". Empty if there are none."""
    if word := _find_word(text):
        return (word,)
    for length in range(len(text) - 2, 1, -1):
        if (word := _find_word(text[:length])) and (other_words := _split_compound(text[length:])):
            return (word, *other_words)
    return ()


def _find_word(text: str) -> Word | None:
    for suffix in _SUFFIXES:
        stem = text.removesuffix(suffix)
        if stem in _TERMS_BY_WORD and (stem == text or len(stem) >= _MIN_STEM_LENGTH):
            return Word(text, _TERMS_BY_WORD[stem])
    return None
