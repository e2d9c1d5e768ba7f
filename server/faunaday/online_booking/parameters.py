"""The parameters that the booking pages share with the slots endpoint."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy.orm import Session

from faunaday.core.fields import Name
from faunaday.online_booking.catalogue import Selection, load_catalogue, resolve_selection

# Above MAX_TREATMENT_COUNT, so that a visitor who selects too many sees the form again.
MAX_QUERY_ID_COUNT = 200


@dataclass(frozen=True)
class SelectionParameters:
    slug: str
    location_id: UUID | None
    treatment_type_ids: list[UUID]
    second_treatment_type_ids: list[UUID]
    staff_id: UUID | None


async def get_selection_parameters(
    slug: Name,
    location_id: Annotated[UUID | None, Query(alias="locationId")] = None,
    treatment_type_ids: Annotated[
        list[UUID] | None, Query(alias="treatmentTypeId", max_length=MAX_QUERY_ID_COUNT)
    ] = None,
    second_treatment_type_ids: Annotated[
        list[UUID] | None, Query(alias="secondTreatmentTypeId", max_length=MAX_QUERY_ID_COUNT)
    ] = None,
    staff_id: Annotated[UUID | None, Query(alias="staffId", description="A membership id.")] = None,
) -> SelectionParameters:
    return SelectionParameters(
        slug.lower(),
        location_id,
        treatment_type_ids or [],
        second_treatment_type_ids or [],
        staff_id,
    )


SelectionQuery = Annotated[SelectionParameters, Depends(get_selection_parameters)]


def load_selection(db_session: Session, parameters: SelectionParameters) -> Selection:
    return resolve_selection(
        load_catalogue(db_session, slug=parameters.slug),
        location_id=parameters.location_id,
        treatment_type_ids=parameters.treatment_type_ids,
        second_treatment_type_ids=parameters.second_treatment_type_ids,
        staff_id=parameters.staff_id,
    )
