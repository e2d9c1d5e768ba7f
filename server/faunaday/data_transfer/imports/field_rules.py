"""The scoring rules of each field. A column whose scores are all below NOTES_SCORE is notes."""

from collections.abc import Mapping
from typing import NamedTuple

from faunaday.data_transfer.imports.schemas import ImportField as Field

NOTES_SCORE = 3


class FieldRule(NamedTuple):
    field: Field
    base_score: float
    # Space-separated keys of WORDS_BY_TERM: those that the header must have, and may also have.
    required_terms: str
    optional_terms: str = ""
    # What each kind in values/kinds.py adds to the score if every value is of that kind.
    value_scores: Mapping[str, float] = {}
    # True if the required terms are unspecific, so an additional word lowers the score more.
    is_generic: bool = False
    # The rule applies only when another column has one of these fields.
    related_fields: tuple[Field, ...] = ()


_TEXT = {"boolean": -5, "date": -5, "email": -5}
_NAME = {"boolean": -9, "date": -9, "email": -9, "number": -9}
_ID = {"number": 4, "phone": -4, "microchip": -4}
_DATE = {"date": 3, "serial_date": 3}
# Under a header such as "Rabies", a five-digit number is either a date or a tag number.
_VACCINE_DATE = {"date": 6, "serial_date": NOTES_SCORE}
_ANIMAL_AGE = {"date": 3, "under_15_years": 2, "over_20_years": -2, "over_35_years": -3}
_CONTACT = "contact number primary secondary"
_PERSON = f"{_CONTACT} name first last forename surname phone"
_VACCINE = (Field.VACCINE_NAME, Field.VACCINE_GIVEN_ON)

FIELD_RULES = (
    FieldRule(
        Field.FULL_NAME, 4, "name", "contact", {**_NAME, "several_words": 2}, is_generic=True
    ),
    FieldRule(Field.FULL_NAME, 4, "client", "name contact primary", _NAME, is_generic=True),
    FieldRule(
        Field.FULL_NAME, 2, "contact", "primary", {**_NAME, "several_words": 3}, is_generic=True
    ),
    FieldRule(Field.FULL_NAME, 7, "name full", "contact", _NAME, is_generic=True),
    FieldRule(Field.FULL_NAME, 8, "name surname", "first"),
    FieldRule(Field.FULL_NAME, 8, "name forename"),
    FieldRule(Field.FULL_NAME, 8, "forename surname"),
    FieldRule(Field.FULL_NAME, 8, "first last", "name"),
    FieldRule(Field.FIRST_NAME, 7, "forename", "contact primary"),
    FieldRule(Field.FIRST_NAME, 7, "first", "name contact primary", _NAME, is_generic=True),
    FieldRule(
        Field.FIRST_NAME, 9, "name", "", _NAME, is_generic=True, related_fields=(Field.LAST_NAME,)
    ),
    FieldRule(Field.LAST_NAME, 7, "surname", "contact primary secondary"),
    FieldRule(Field.LAST_NAME, 7, "last", "name contact primary", _NAME, is_generic=True),
    FieldRule(
        Field.LAST_NAME, 9, "name", "", _NAME, is_generic=True, related_fields=(Field.FIRST_NAME,)
    ),
    FieldRule(Field.PHONE, 4.5, "phone", _CONTACT, {**_TEXT, "date": 0, "phone": 3}),
    FieldRule(Field.PHONE, -1.5, "", _CONTACT, {"phone": 8}),
    FieldRule(Field.PHONE, 1, "contact", _CONTACT, {"number": 4}),
    FieldRule(Field.EMAIL, 4.5, "email", f"{_CONTACT} address", {"email": 3, "boolean": -5}),
    FieldRule(Field.EMAIL, -1.5, "", _CONTACT, {"email": 9}),
    FieldRule(Field.ADDRESS, 6.5, "address", f"{_CONTACT} locality full name", _TEXT),
    FieldRule(Field.ADDRESS, 6.5, "locality", f"{_CONTACT} address id"),
    FieldRule(Field.IGNORED, 7, "channel label", f"{_CONTACT} name"),
    FieldRule(Field.EMERGENCY_CONTACT, 7.5, "emergency", _PERSON, {"boolean": -6}),
    FieldRule(Field.ACCEPTS_REMINDERS, 5, "email consent", "negation status", {"boolean": 3}),
    FieldRule(
        Field.ACCEPTS_REMINDERS,
        0,
        "email",
        "negation contact status",
        {"boolean": 7},
        is_generic=True,
    ),
    FieldRule(
        Field.ACCEPTS_REMINDERS, 0, "consent", "negation contact", {"boolean": 7}, is_generic=True
    ),
    FieldRule(Field.ACCEPTS_REMINDERS, 0, "negation contact", "", {"boolean": 7}, is_generic=True),
    FieldRule(Field.CLIENT_REFERENCE, 4.5, "id", "contact number", is_generic=True),
    FieldRule(Field.CLIENT_REFERENCE, 4, "client number", "", {"phone": -3}, is_generic=True),
    FieldRule(Field.CLIENT_REFERENCE, -1, "client", "", _ID, is_generic=True),
    FieldRule(Field.CLIENT_REFERENCE, -3.5, "number", "", _ID, is_generic=True),
    FieldRule(
        Field.ANIMAL_NAME, 4, "name", "registered", {**_NAME, "one_word": 2}, is_generic=True
    ),
    FieldRule(
        Field.ANIMAL_NAME, 5, "animal", "name first full", {**_NAME, "species": -3}, is_generic=True
    ),
    FieldRule(Field.ANIMAL_NAME, 8, "call name"),
    FieldRule(Field.ANIMAL_LIST, 7, "animal plural", "", {**_NAME, "species": -5}),
    FieldRule(Field.ANIMAL_LIST, 3, "animal", "name", {**_NAME, "list": 8}, is_generic=True),
    FieldRule(
        Field.ANIMAL_LIST, 0, "animal breed", "name", {"name_with_details": 12}, is_generic=True
    ),
    FieldRule(
        Field.ANIMAL_LIST, 0, "animal species", "name", {"name_with_details": 12}, is_generic=True
    ),
    FieldRule(Field.SPECIES, 6.5, "species", "name type"),
    FieldRule(Field.SPECIES, 3, "animal type", is_generic=True),
    FieldRule(Field.SPECIES, -1.5, "", "type", {"species": 8}),
    FieldRule(Field.BREED, 6.5, "breed", "name type primary", _TEXT),
    FieldRule(Field.SEX, 4.5, "sex", "neutered status", {"sex": 1, "species": 1}),
    FieldRule(Field.SEX, -1.5, "", "", {"sex": 8}),
    FieldRule(Field.IS_NEUTERED, 4.5, "neutered", "status negation", {"boolean": 3, "date": -5}),
    FieldRule(Field.BIRTH_DATE, 4.5, "birth", "date", _ANIMAL_AGE),
    FieldRule(Field.MICROCHIP, 4.5, "chip", "number id", {**_TEXT, "microchip": 3}),
    FieldRule(Field.MICROCHIP, -1.5, "", "number id", {"microchip": 9}),
    FieldRule(Field.WEIGHT_KG, 4.5, "weight", "unit last", {"number": 1.5, "date": -5}),
    FieldRule(Field.WEIGHT_KG, 4.5, "unit", is_generic=True),
    FieldRule(Field.WEIGHED_ON, 0, "weight", "date last", {"date": 7}),
    FieldRule(Field.WEIGHED_ON, 0, "weight date", "last", {"serial_date": 7}),
    FieldRule(Field.WEIGHED_ON, 0, "weighed", "date last", {"serial_date": 7.5}),
    FieldRule(Field.COAT_COLOR, 6, "colour", "coat primary", _TEXT),
    FieldRule(Field.ALERT_TEXT, 7.5, "alert", "notes", {"boolean": -6, "date": -6}),
    FieldRule(Field.VET_CONTACT, 6.5, "vet", f"{_PERSON} practice", _TEXT),
    FieldRule(Field.DECEASED_ON, 4.5, "death", "date status", {**_DATE, "boolean": 3}),
    FieldRule(Field.REGISTRATION_NUMBER, 6.5, "registration", "number id", _TEXT),
    FieldRule(Field.VACCINE_NAME, 5.5, "vaccine", "name type last", _NAME, is_generic=True),
    FieldRule(Field.VACCINE_GIVEN_ON, 1.5, "vaccine given", "date", {"date": 6, "serial_date": 6}),
    FieldRule(Field.VACCINE_GIVEN_ON, 4.5, "vaccine date", "", {**_DATE, "future_date": -8}),
    FieldRule(Field.VACCINE_GIVEN_ON, 0, "vaccine", "", {**_VACCINE_DATE, "future_date": -8}),
    FieldRule(
        Field.VACCINE_GIVEN_ON,
        3,
        "given",
        "date",
        _DATE,
        is_generic=True,
        related_fields=(Field.VACCINE_NAME,),
    ),
    FieldRule(
        Field.VACCINE_GIVEN_ON,
        1.5,
        "date",
        "",
        _DATE,
        is_generic=True,
        related_fields=(Field.VACCINE_NAME,),
    ),
    FieldRule(Field.VACCINE_DUE_ON, 5, "vaccine due", "date", _DATE),
    FieldRule(Field.VACCINE_DUE_ON, -0.5, "vaccine", "date", _VACCINE_DATE),
    FieldRule(Field.VACCINE_DUE_ON, 2.5, "due", "date", _DATE, related_fields=_VACCINE),
    FieldRule(Field.ANIMAL_NOTES, 6, "animal notes"),
    FieldRule(Field.ANIMAL_REFERENCE, 6, "animal id", "number", {"microchip": -3}, is_generic=True),
    FieldRule(Field.ANIMAL_REFERENCE, 4, "animal number", is_generic=True),
    FieldRule(
        Field.ANIMAL_REFERENCE,
        6,
        "id",
        "number",
        is_generic=True,
        related_fields=(Field.ANIMAL_NAME,),
    ),
    FieldRule(
        Field.ANIMAL_REFERENCE,
        -2,
        "number",
        "",
        _ID,
        is_generic=True,
        related_fields=(Field.ANIMAL_NAME,),
    ),
    FieldRule(Field.DAM_REFERENCE, 7, "dam id"),
    FieldRule(Field.SIRE_REFERENCE, 7, "sire id"),
    FieldRule(Field.NOTES, 8, "plural number"),
)
