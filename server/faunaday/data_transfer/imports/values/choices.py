"""Species, sex and yes or no, in the languages of header_terms.py."""

import re
from collections.abc import Callable
from typing import NamedTuple

from faunaday.core.fields import NAME_MAX_LENGTH
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.headers import parse_header
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.errors import UnreadableValueError
from faunaday.models.animal import Sex, Species

_TERMS_BY_SPECIES = {
    Species.DOG: (
        "dog, dogs, canine, puppy, K9, cane, cagna, canino, canina, chien, chienne, chiot, canin, "
        "Hund, Hündin, perro, perra, pup, puppies, cani, chiens, Hunde, perros, hond, cão, "
        "pies, pes"
    ),
    Species.CAT: (
        "cat, cats, feline, kitten, gatto, gatta, felino, felina, chat, chatte, chaton, félin, "
        "Katze, Kater, gato, gata, kittens, gatti, chats, Katzen, gatos, kat, kot, kočka"
    ),
    Species.RABBIT: "rabbit, rabbits, bunny, lagomorph, coniglio, lapin, lapine, Kaninchen, conejo",
    Species.BIRD: (
        "bird, birds, avian, parrot, budgie, canary, uccello, pappagallo, oiseau, perroquet, "
        "Vogel, Papagei, Wellensittich, pájaro, ave, loro"
    ),
    Species.HORSE: (
        "horse, horses, equine, pony, cavallo, cavalla, equino, cheval, poney, équin, Pferd, "
        "caballo, yegua"
    ),
    Species.OTHER: "other, altro, autre, andere, anderes, sonstige, sonstiges, otro, otra",
}
_SPECIES_BY_TERM = {
    term: species for species, terms in _TERMS_BY_SPECIES.items() for term in split_terms(terms)
}

_NEUTERED_MALE_WORDS = split_terms("MN, NM, MC, CM, MK, gelding, castrone, hongre, Wallach")
_NEUTERED_FEMALE_WORDS = split_terms("FS, SF, FN, NF, WK, spayed")
_INTACT_MALE_WORDS = split_terms("MI, ME, stallion, stallone, étalon, Hengst")
_INTACT_FEMALE_WORDS = split_terms("FI, FE")
_MALE_WORDS = (
    split_terms("M, male, boy, maschio, männlich, Rüde, Kater, macho, ♂")
    | split_terms("dog, D, tom, buck, colt, cock, reu, samiec, samec, pes")
    | _NEUTERED_MALE_WORDS
    | _INTACT_MALE_WORDS
)
_FEMALE_WORDS = (
    split_terms("F, female, girl, bitch, mare, femmina, femelle, jument, ♀")
    | split_terms("W, weiblich, Hündin, Stute, H, hembra, yegua")
    | split_terms("B, queen, doe, filly, hen, teef, poes, fêmea, samica, suka, samice, fena")
    | _NEUTERED_FEMALE_WORDS
    | _INTACT_FEMALE_WORDS
)
_NEUTERED_WORDS = (
    split_terms(
        "N, S, neutered, castrated, desexed, castrato, sterilizzato, sterilizzata, castré, "
        "stérilisé, stérilisée, kastriert, castrado, castrada, esterilizado, esterilizada"
    )
    | _NEUTERED_MALE_WORDS
    | _NEUTERED_FEMALE_WORDS
)
_INTACT_WORDS = (
    split_terms("intact, entire, intero, intera, entier, entière, intakt, entero, entera")
    | split_terms("unaltered, unneutered, unspayed")
    | _INTACT_MALE_WORDS
    | _INTACT_FEMALE_WORDS
)
_SEX_WORDS = _MALE_WORDS | _FEMALE_WORDS | _NEUTERED_WORDS | _INTACT_WORDS

_TRUE_TERMS = split_terms(
    "yes, y, true, t, 1, x, ✓, ✔, on, ok, sì, s, vero, oui, vrai, ja, j, wahr, verdadero, "
    "sim, tak, ano"
)
_FALSE_TERMS = split_terms(
    "no, n, false, f, 0, off, falso, non, faux, nein, falsch, nee, não, nie, ne"
)
# These mean the same under "Opted in" as under "Opted out".
_CONSENT_BY_TERM = {
    **dict.fromkeys(split_terms("opt in, opted in, subscribed, granted, given, allowed"), True),
    **dict.fromkeys(split_terms("opt out, opted out, unsubscribed, declined, refused"), False),
    **dict.fromkeys(split_terms("withdrawn, denied, do not contact, do not email"), False),
}
# The end of a text such as "Deceased", "Tango (RIP)", "Tango - died 2021" or "Tango †".
_DEATH_MARK = re.compile(
    r"[ (\[*-]{0,4}(†|\b(deceased|dead|died|passed away|r\.?i\.?p|euthani[sz]ed|pts|put to sleep"
    r"|decedut[oa]|mort[oa]|décédée?|verstorben|gestorben|fall?ecid[oa]|overleden)\b)[\W\d]*$",
    re.IGNORECASE,
)
_YEAR = re.compile(r"\b(19[5-9]|20\d)\d\b")


class SexDescription(NamedTuple):
    sex: Sex = Sex.UNKNOWN
    is_neutered: bool | None = None


def find_species(text: str) -> Species | None:
    """Every word has to name the same species, as in "Canine (dog)"."""
    species = {_SPECIES_BY_TERM.get(word) for word in fold_text(text).split()}
    return species.pop() if len(species) == 1 else None


def find_named_species(title: str) -> Species | None:
    """Return the species that a header or a sheet's name states, unless it states several."""
    species = {find_species(word.text) for word in parse_header(title).words}
    species -= {None, Species.OTHER}
    return species.pop() if len(species) == 1 else None


def parse_species(text: str) -> Species:
    species = find_species(text)
    if species is None:
        raise UnreadableValueError(ImportProblemCause.UNKNOWN_SPECIES, Species.OTHER)
    return species


def find_sex(text: str) -> SexDescription:
    """Read what "F", "FS", "Male (entire)" or "Neutered" states. Other text states nothing."""
    words = set(fold_text(text).replace("not ", "un").split())
    is_female = bool(words & _FEMALE_WORDS)
    is_male = bool((words - {"dog"} if is_female else words) & _MALE_WORDS)
    is_neutered, is_intact = bool(words & _NEUTERED_WORDS), bool(words & _INTACT_WORDS)
    if (is_male and is_female) or (is_neutered and is_intact) or not words <= _SEX_WORDS:
        return SexDescription()
    sex = Sex.MALE if is_male else Sex.FEMALE if is_female else Sex.UNKNOWN
    return SexDescription(sex, is_neutered if is_neutered or is_intact else None)


def parse_sex(text: str) -> SexDescription:
    description = find_sex(text)
    if description == SexDescription():
        raise UnreadableValueError(ImportProblemCause.UNKNOWN_SEX)
    return description


def find_boolean(text: str, *, is_negated: bool = False) -> bool | None:
    """is_negated inverts a yes or no, for a header such as "Do not email"."""
    term = fold_text(text)
    if term in _TRUE_TERMS or term in _FALSE_TERMS:
        return (term in _TRUE_TERMS) != is_negated
    return _CONSENT_BY_TERM.get(term)


def parse_neutered(text: str, *, is_negated: bool) -> bool:
    for answer in find_boolean(text, is_negated=is_negated), find_sex(text).is_neutered:
        if answer is not None:
            return answer
    raise UnreadableValueError(ImportProblemCause.INVALID_BOOLEAN)


def parse_consent(text: str, *, is_negated: bool) -> bool:
    answer = find_boolean(text, is_negated=is_negated)
    if answer is None:
        raise UnreadableValueError(ImportProblemCause.INVALID_CONSENT, fallback=False)
    return answer


def parse_death(text: str, *, parse_date: Callable[[str], object], is_negated: bool) -> object:
    """Return the date of death, True for a death without a date, or None for a living animal."""
    answer = find_boolean(text, is_negated=is_negated)
    if answer is not None or fold_text(text) in ("alive", "living", "active"):
        return answer or None
    if is_death_status(text) and not _YEAR.search(text):
        return True
    try:
        return parse_date(text)
    except UnreadableValueError as error:
        # "Spring 2019" is no date, but it states a death.
        raise UnreadableValueError(error.cause, bool(_YEAR.search(text)) or None) from error


def is_death_status(text: str) -> bool:
    """True for "Deceased" or "Inactive - deceased", and not for a remark such as "Sister died"."""
    prefix, has_death_mark = split_death_mark(text)
    return has_death_mark and fold_text(prefix) in ("", "inactive", "archived", "pet", "patient")


def split_death_mark(text: str) -> tuple[str, bool]:
    """Return text without a closing mark such as "(deceased)", and whether it had one."""
    match = _DEATH_MARK.search(text) if len(text) <= NAME_MAX_LENGTH else None
    return (text[: match.start()].strip(), True) if match else (text, False)
