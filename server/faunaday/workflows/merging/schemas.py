from typing import Literal
from uuid import UUID

from pydantic import Field

from faunaday.core.schemas import ApiModel

ClientField = Literal["firstName", "lastName", "phone", "email", "address", "emergencyContact"]
AnimalField = Literal[
    "name",
    "species",
    "breed",
    "sex",
    "birthDate",
    "microchip",
    "isNeutered",
    "coatColor",
    "vetContact",
    "keptAtAddress",
    "deceasedOn",
    "registrationNumber",
]

_DESCRIPTION = "These replace the values of intoId, whose empty fields are always filled."


class ClientMerge(ApiModel):
    into_id: UUID
    preferred_fields: list[ClientField] = Field(
        default_factory=list, max_length=20, description=_DESCRIPTION
    )


class AnimalMerge(ApiModel):
    into_id: UUID
    preferred_fields: list[AnimalField] = Field(
        default_factory=list, max_length=20, description=_DESCRIPTION
    )
