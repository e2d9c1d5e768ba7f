from sqlalchemy import exists, select

from faunaday.access.context import RequestContext
from faunaday.models.appointment import AppointmentItem
from faunaday.models.treatment_type import TreatmentType
from faunaday.resources.merge import merge_update
from faunaday.resources.records import mark_deleted
from faunaday.scheduling.treatment_types.schemas import TreatmentTypeUpdate


def delete_treatment_type(context: RequestContext, *, treatment_type: TreatmentType) -> None:
    """A type that any appointment uses is deactivated instead."""
    is_in_use = context.db_session.scalar(
        select(exists().where(AppointmentItem.treatment_type_id == treatment_type.id))
    )
    if is_in_use:
        merge_update(context, treatment_type, TreatmentTypeUpdate(active=False))
    else:
        mark_deleted(treatment_type)
