from sqlalchemy import exists, select

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.core.access_rules import OWNER_ACCESS
from faunaday.core.time import get_current_time
from faunaday.models.appointment import (
    MAX_APPOINTMENT_DURATION,
    Appointment,
    AppointmentItem,
    AppointmentStatus,
)
from faunaday.models.treatment_type import TreatmentType
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, mark_deleted
from faunaday.scheduling.treatment_types.schemas import TreatmentTypeCreate, TreatmentTypeUpdate


def create_treatment_type(context: RequestContext, *, values: TreatmentTypeCreate) -> TreatmentType:
    if values.price_minor is not None:
        check_access(context, OWNER_ACCESS)
    return add_record(context, TreatmentType(**values.model_dump()))


def update_treatment_type(
    context: RequestContext, *, treatment_type: TreatmentType, update: TreatmentTypeUpdate
) -> None:
    if "price_minor" in update.model_fields_set:
        check_access(context, OWNER_ACCESS)
    merge_update(context, treatment_type, update, exclude={"prices_open_bookings"})
    if update.prices_open_bookings and treatment_type.price_minor is not None:
        check_access(context, OWNER_ACCESS)
        _price_open_bookings(context, treatment_type)


def delete_treatment_type(context: RequestContext, *, treatment_type: TreatmentType) -> None:
    """A type that any appointment uses is deactivated instead."""
    is_in_use = context.db_session.scalar(
        select(exists().where(AppointmentItem.treatment_type_id == treatment_type.id))
    )
    if is_in_use:
        merge_update(context, treatment_type, TreatmentTypeUpdate(active=False))
    else:
        mark_deleted(treatment_type)


def _price_open_bookings(context: RequestContext, treatment_type: TreatmentType) -> None:
    statement = (
        select(Appointment, AppointmentItem)
        .join(Appointment.items)
        .where(
            Appointment.org_id == context.org_id,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.start > get_current_time() - MAX_APPOINTMENT_DURATION,
            AppointmentItem.treatment_type_id == treatment_type.id,
            AppointmentItem.price_minor.is_(None),
        )
    )
    for appointment, item in context.db_session.execute(statement).all():
        item.price_minor = treatment_type.price_minor
        appointment.mark_items_changed()
