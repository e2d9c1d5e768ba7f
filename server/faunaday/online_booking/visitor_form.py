from collections.abc import Mapping, Sequence
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
    ValidationError,
    ValidationInfo,
)

from faunaday.core.fields import (
    Email,
    Name,
    OptionalLineText,
    OptionalShortText,
    ShortText,
    WithoutNul,
)
from faunaday.core.schemas import ApiModel
from faunaday.models.animal import Species

NOTES_MAX_LENGTH = 1000

# The text that the visitor sees under each invalid field, by the field's name.
FieldErrors = dict[str, str]

_ERROR_TEXTS = {
    "firstName": "Enter your first name.",
    "email": "Enter an email address such as name@example.com.",
    "phone": "Enter a number that we can call.",
    "arrivalDate": "Choose a date.",
    "departureDate": "Choose a date.",
    "animalName": "Enter your animal’s name.",
    "species": "Choose the kind of animal.",
    "secondAnimalName": "Enter your second animal’s name.",
    "secondSpecies": "Choose the kind of animal.",
}


def _normalise_line_breaks(text: str) -> str:
    # A browser counts a line break as one character, but submits it as two.
    return text.replace("\r\n", "\n")


def _check_species_is_offered(species: Species, info: ValidationInfo) -> Species:
    """The validation context, if there is one, is the list of offered species."""
    if info.context is not None and species not in info.context:
        raise ValueError(f"species={species} is not offered")
    return species


OfferedSpecies = Annotated[Species, AfterValidator(_check_species_is_offered)]


class VisitorDetails(ApiModel):
    # The form also holds its key and the chosen time.
    model_config = ConfigDict(extra="ignore")

    first_name: Name
    last_name: ShortText = ""
    email: Email
    phone: OptionalShortText = None
    address: OptionalLineText = None
    animal_name: Name
    species: OfferedSpecies
    breed: OptionalShortText = None
    notes: Annotated[
        str,
        StringConstraints(strip_whitespace=True, max_length=NOTES_MAX_LENGTH),
        WithoutNul,
        BeforeValidator(_normalise_line_breaks),
    ] = ""


class _TwoAnimalDetails(VisitorDetails):
    second_animal_name: Name
    second_species: OfferedSpecies
    second_breed: OptionalShortText = None


def parse_visitor_form(
    values: Mapping[str, str], *, offered_species: Sequence[Species], has_second_animal: bool
) -> list[VisitorDetails]:
    """Return the details of each animal's request. Raises ValidationError."""
    if not has_second_animal:
        return [VisitorDetails.model_validate(values, context=offered_species)]
    form = _TwoAnimalDetails.model_validate(values, context=offered_species)
    first_details = VisitorDetails.model_validate(values)
    second_animal = {
        "animal_name": form.second_animal_name,
        "species": form.second_species,
        "breed": form.second_breed,
    }
    return [first_details, first_details.model_copy(update=second_animal)]


def describe_field_errors(error: ValidationError) -> FieldErrors:
    error_texts = {}
    for detail in error.errors():
        field_name = str(detail["loc"][0])
        if detail["type"] == "string_too_long":
            error_texts[field_name] = f"Use at most {detail['ctx']['max_length']} characters."
        else:
            error_texts[field_name] = _ERROR_TEXTS.get(field_name, "Check this and try again.")
    return error_texts
