import re
from typing import NamedTuple

from faunaday.core.text import collapse_whitespace, join_names

_TITLE_WORD = (
    r"(?:mrs?|ms|mx|miss|dr|prof|rev|sir|herrn?|frau|mme|mlle|madame|monsieur|sig(?:\.ra|nora?)?"
    r"|dott(?:\.ssa)?|sra?|srta|dra|dhr|mevr)\b\.?"
)
_TITLE = re.compile(rf"(?:{_TITLE_WORD}\s*(?:(?:&|and|und|et|/)\s*(?={_TITLE_WORD}))?)+", re.I)
# "Ida", or "Ida & Tom".
_FIRST_NAME = re.compile(r"\S*(?: (?:&|and|und|et) \S+(?= ))?")


class PersonName(NamedTuple):
    first_name: str
    last_name: str
    # The title, and any part that is neither name, for the notes.
    notes: list[str]


def parse_person_name(full_name: str, first_name: str, last_name: str) -> PersonName:
    """Combine a row's name columns. A single name is the first name, which the API requires."""
    notes = []
    name_words = _list_words(f"{first_name} {last_name}")
    if full_name and not (first_name and last_name) and name_words <= _list_words(full_name):
        first_name, last_name = _split_full_name(full_name)
    elif not first_name:
        first_name = full_name
    elif full_name and name_words != _list_words(full_name):
        notes.append(full_name)

    title, given_name = split_title(first_name)
    if not (given_name and last_name):
        # "Mrs Marsh" stays whole, because mail greets a client by the first name.
        return PersonName(join_names(first_name, last_name), "", notes)
    return PersonName(given_name, last_name, [f"Title: {title}", *notes] if title else notes)


def _split_full_name(full_name: str) -> tuple[str, str]:
    """Split "Hannah Clarke" or "Clarke, Hannah". A title stays with the first name."""
    if full_name.count(",") == 1:
        last_name, first_name = (part.strip() for part in full_name.split(","))
        if first_name and last_name:
            return first_name, last_name
    title, name = split_title(collapse_whitespace(full_name))
    first_name = _FIRST_NAME.findall(name)[0]
    return f"{title} {first_name}".strip(), name.removeprefix(first_name).strip()


def split_title(name: str) -> tuple[str, str]:
    title_length = match.end() if (match := _TITLE.match(name)) else 0
    return name[:title_length].strip(), name[title_length:]


def _list_words(name: str) -> set[str]:
    return set(name.replace(",", " ").casefold().split())
