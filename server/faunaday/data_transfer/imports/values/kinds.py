"""Classifies a column's values, as evidence of what the column holds."""

import re
from collections import Counter
from collections.abc import Sequence

from faunaday.core.fields import NAME_MAX_LENGTH
from faunaday.core.time import get_current_time
from faunaday.data_transfer.imports.values.animal_lists import parse_listed_animal, split_list
from faunaday.data_transfer.imports.values.choices import find_boolean, find_sex, find_species
from faunaday.data_transfer.imports.values.dates import list_readings
from faunaday.data_transfer.imports.values.text import is_unknown
from faunaday.models.animal import Sex

_SAMPLE_SIZE = 60
# Words for a species or a sex that are also common as an animal's name.
_NAME_WORDS = ("pup", "puppy", "kitten", "tom", "buck", "colt", "queen")
_EMAIL = re.compile(r"\S@\S+\.\w")
_PHONE = re.compile(r"'?\+?(?:[ ()./-]*\d){9,14}")
_MICROCHIP = re.compile(r"(?:\d[ .-]?){15}")


def measure_value_kinds(texts: Sequence[str]) -> dict[str, float]:
    """Return the share of each kind in an evenly spaced sample. A text may have several kinds."""
    sample = [text for text in texts[:: len(texts) // _SAMPLE_SIZE + 1] if not is_unknown(text)]
    counts = Counter(kind for text in sample for kind in _list_kinds(text[:NAME_MAX_LENGTH]))
    return {kind: count / len(sample) for kind, count in counts.items()}


def _list_kinds(text: str) -> list[str]:
    # A five-digit number is more often an id or a postcode than a spreadsheet's serial date.
    if len(text) > 5 and (readings := list_readings(text)):
        age_years = (get_current_time().date() - min(readings.values())).days / 365
        matches = {
            "date": True,
            "future_date": age_years < 0,
            "under_15_years": age_years < 15,
            "over_20_years": age_years > 20,
            "over_35_years": age_years > 35,
        }
    else:
        is_species = find_species(text) is not None
        is_name = text.lower() in _NAME_WORDS
        matches = {
            "boolean": find_boolean(text) is not None,
            "email": bool(_EMAIL.search(text)),
            "list": len(split_list(text)) > 1,
            "name_with_details": parse_listed_animal(text).name != text,
            "microchip": bool(_MICROCHIP.fullmatch(text)),
            "number": not any(map(str.isalpha, text)),
            "phone": bool(_PHONE.fullmatch(text)),
            "serial_date": bool(list_readings(text)),
            "sex": not (is_species or is_name) and find_sex(text).sex != Sex.UNKNOWN,
            "species": is_species and not is_name,
            "several_words" if " " in text else "one_word": True,
        }
    return [kind for kind, is_match in matches.items() if is_match]
