from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, StringConstraints, ValidationError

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

_ERROR_TEXTS = {
    "firstName": "Enter your first name.",
    "email": "Enter an email address such as name@example.com.",
    "animalName": "Enter your animal’s name.",
    "species": "Choose the kind of animal.",
}


def _normalise_line_breaks(text: str) -> str:
    # A browser counts a line break as one character, but submits it as two.
    return text.replace("\r\n", "\n")


class VisitorDetails(ApiModel):
    # The form also holds its key and the chosen time.
    model_config = ConfigDict(extra="ignore")

    first_name: Name
    last_name: ShortText = ""
    email: Email
    phone: OptionalShortText = None
    address: OptionalLineText = None
    animal_name: Name
    species: Species
    breed: OptionalShortText = None
    notes: Annotated[
        str,
        StringConstraints(strip_whitespace=True, max_length=NOTES_MAX_LENGTH),
        WithoutNul,
        BeforeValidator(_normalise_line_breaks),
    ] = ""


def describe_field_errors(error: ValidationError) -> dict[str, str]:
    """Return the text that the visitor sees under each invalid field, by the field's name."""
    error_texts = {}
    for detail in error.errors():
        field_name = str(detail["loc"][0])
        if detail["type"] == "string_too_long":
            error_texts[field_name] = f"Use at most {detail['ctx']['max_length']} characters."
        else:
            error_texts[field_name] = _ERROR_TEXTS.get(field_name, "Check this and try again.")
    return error_texts
