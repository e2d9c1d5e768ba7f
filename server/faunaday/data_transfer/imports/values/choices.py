"""Species, sex and yes or no, in English, Italian, French, German and Spanish."""

from typing import NamedTuple

from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.errors import UnreadableValueError
from faunaday.models.animal import Sex, Species

_TERMS_BY_SPECIES = {
    Species.DOG: (
        "dog, dogs, canine, puppy, K9, cane, cagna, canino, canina, chien, chienne, chiot, canin, "
        "Hund, Hündin, perro, perra"
    ),
    Species.CAT: (
        "cat, cats, feline, kitten, gatto, gatta, felino, felina, chat, chatte, chaton, félin, "
        "Katze, Kater, gato, gata"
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
    | _NEUTERED_MALE_WORDS
    | _INTACT_MALE_WORDS
)
_FEMALE_WORDS = (
    split_terms("F, female, girl, bitch, mare, femmina, femelle, jument, ♀")
    | split_terms("W, weiblich, Hündin, Stute, H, hembra, yegua")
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
    | _INTACT_MALE_WORDS
    | _INTACT_FEMALE_WORDS
)
_SEX_WORDS = _MALE_WORDS | _FEMALE_WORDS | _NEUTERED_WORDS | _INTACT_WORDS

_TRUE_TERMS = split_terms("yes, y, true, 1, x, sì, s, vero, oui, vrai, ja, j, wahr, verdadero")
_FALSE_TERMS = split_terms("no, n, false, 0, falso, non, faux, nein, falsch")


class SexDescription(NamedTuple):
    sex: Sex = Sex.UNKNOWN
    is_neutered: bool | None = None


def find_species(text: str) -> Species | None:
    return _SPECIES_BY_TERM.get(fold_text(text))


def parse_species(text: str) -> Species:
    species = find_species(text)
    if species is None:
        raise UnreadableValueError(ImportProblemCause.UNKNOWN_SPECIES, Species.OTHER)
    return species


def parse_sex(text: str) -> SexDescription:
    """Parse a sex, with the neuter status that "FS" or "Male (entire)" also states."""
    words = set(fold_text(text).split())
    is_male, is_female = bool(words & _MALE_WORDS), bool(words & _FEMALE_WORDS)
    is_neutered, is_intact = bool(words & _NEUTERED_WORDS), bool(words & _INTACT_WORDS)
    if is_male == is_female or (is_neutered and is_intact) or not words <= _SEX_WORDS:
        raise UnreadableValueError(ImportProblemCause.UNKNOWN_SEX)
    return SexDescription(
        Sex.MALE if is_male else Sex.FEMALE, is_neutered if is_neutered or is_intact else None
    )


def parse_boolean(text: str) -> bool:
    term = fold_text(text)
    if term not in _TRUE_TERMS and term not in _FALSE_TERMS:
        raise UnreadableValueError(ImportProblemCause.INVALID_BOOLEAN)
    return term in _TRUE_TERMS
