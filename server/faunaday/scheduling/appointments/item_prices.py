from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.enums import Permission
from faunaday.models.appointment import Appointment, AppointmentItem
from faunaday.models.treatment_type import TreatmentType
from faunaday.resources.records import get_record
from faunaday.scheduling.appointments.schemas import AppointmentItemInput


def resolve_item_prices(
    context: RequestContext,
    items: Sequence[AppointmentItemInput],
    *,
    animal_id: UUID,
    stored_items: Sequence[AppointmentItemInput] = (),
) -> list[AppointmentItemInput]:
    """An item has the sent price, or else its stored price, or else, if it is new, its type's.

    A price from a caller without the billing permission is ignored, so their booking still saves.
    Their copy of a custom price has only is_custom_price, and gets the latest one of animal_id.
    """
    unmatched_items = list(stored_items)
    resolved_items = []
    for item in items:
        # A deactivated or deleted type is accepted: a device may have booked it while offline.
        standard_price = get_record(context, TreatmentType, item.treatment_type_id).price_minor
        stored_item = _pop_matching_item(unmatched_items, item)
        sent_price = item.price_minor if Permission.BILLING in context.permissions else None

        if stored_item is not None and sent_price in (None, stored_item.price_minor):
            price, is_custom = stored_item.price_minor, stored_item.is_custom_price
        elif sent_price is None and (source := _find_copied_item(context, item, animal_id)):
            price, is_custom = source.price_minor, True
        elif sent_price is None:
            price, is_custom = standard_price, None
        else:
            price = sent_price
            is_custom = sent_price != standard_price and item.is_custom_price is not False
        resolved_items.append(
            item.model_copy(update={"price_minor": price, "is_custom_price": is_custom})
        )
    return resolved_items


def _find_copied_item(
    context: RequestContext, item: AppointmentItemInput, animal_id: UUID
) -> AppointmentItem | None:
    if not item.is_custom_price:
        return None
    return context.db_session.scalar(
        select(AppointmentItem)
        .join_from(Appointment, Appointment.items)
        .where(
            Appointment.org_id == context.org_id,
            Appointment.animal_id == animal_id,
            Appointment.deleted_at.is_(None),
            AppointmentItem.treatment_type_id == item.treatment_type_id,
            AppointmentItem.is_custom_price.is_(True),
        )
        .order_by(Appointment.start.desc())
        .limit(1)
    )


def _pop_matching_item(
    stored_items: list[AppointmentItemInput], item: AppointmentItemInput
) -> AppointmentItemInput | None:
    for index, stored_item in enumerate(stored_items):
        if stored_item.treatment_type_id == item.treatment_type_id:
            return stored_items.pop(index)
    return None
