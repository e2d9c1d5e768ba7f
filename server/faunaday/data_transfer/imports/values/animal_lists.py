"""Cells that list a client's animals, such as "Pip (Cockapoo), Nell (cat, Siamese)"."""

import re
from typing import NamedTuple

from faunaday.data_transfer.imports.values.choices import find_species
from faunaday.models.animal import Species

_BRACKET_OR_SEPARATOR = re.compile(r"([()\[\],;|&\n]|(?<!\d)/| (?:and|e|et|und|y|\+) )")
_NAME_AND_DETAILS = re.compile(r"([^(\[]+)[(\[](.*)[)\]]", re.DOTALL)


class ListedAnimal(NamedTuple):
    name: str
    species: Species | None = None
    breed: str = ""


def split_list(text: str) -> list[str]:
    """Split at the separators that are outside brackets."""
    items: list[list[str]] = [[]]
    bracket_depth = 0
    for index, token in enumerate(_BRACKET_OR_SEPARATOR.split(text)):
        is_delimiter = index % 2 == 1
        if token in ("(", "["):
            bracket_depth += 1
        elif token in (")", "]"):
            bracket_depth = max(0, bracket_depth - 1)
        elif is_delimiter and bracket_depth == 0:
            items.append([])
            continue
        items[-1].append(token)
    return [item for tokens in items if (item := "".join(tokens).strip())]


def parse_listed_animal(text: str) -> ListedAnimal:
    match = _NAME_AND_DETAILS.fullmatch(text)
    if match is None:
        return ListedAnimal(text)
    name, details = match[1].strip(), match[2].strip()
    first_detail, _, other_details = details.partition(",")
    species = find_species(first_detail)
    return ListedAnimal(name, species, other_details.strip() if species else details)
