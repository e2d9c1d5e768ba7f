"""Puts characters in the order and form in which they are drawn, which reportlab does not do.

It forms no ligatures, so a Devanagari conjunct is drawn with a visible virama.
"""

import re
import unicodedata

# The vowel sign I follows its consonant in text, and is drawn to its left.
_DEVANAGARI_SIGN_I = re.compile("([\u0915-\u0939]\u093c?)(\u093f)")
# Hebrew and Arabic, without the Arabic digits, which run from left to right.
_RIGHT_TO_LEFT_WORD = "[\u0590-\u065f\u066e-\u06ef\u06fa-\u06ff]+"
_RIGHT_TO_LEFT_PHRASE = re.compile(f"{_RIGHT_TO_LEFT_WORD}(?:[ ,.-]+{_RIGHT_TO_LEFT_WORD})*")


def shape_text(line: str) -> str:
    line = _DEVANAGARI_SIGN_I.sub(r"\2\1", line)
    return _RIGHT_TO_LEFT_PHRASE.sub(lambda match: _join_arabic_letters(match[0])[::-1], line)


def _join_arabic_letters(phrase: str) -> str:
    """Choose each letter's contextual form. Vowel marks, which are optional, are dropped."""
    letters = [letter for letter in phrase if not unicodedata.combining(letter)]
    forms = []
    for previous, letter, following in zip(
        [" ", *letters], letters, [*letters[1:], " "], strict=False
    ):
        if _can_join(previous, letter):
            form_name = "MEDIAL" if _can_join(letter, following) else "FINAL"
        else:
            form_name = "INITIAL" if _can_join(letter, following) else "ISOLATED"
        forms.append(_find_form(letter, form_name) or letter)
    return "".join(forms)


def _can_join(letter: str, next_letter: str) -> bool:
    return bool(_find_form(letter, "INITIAL") and _find_form(next_letter, "FINAL"))


def _find_form(letter: str, form_name: str) -> str | None:
    try:
        return unicodedata.lookup(f"{unicodedata.name(letter, '')} {form_name} FORM")
    except KeyError:
        return None
