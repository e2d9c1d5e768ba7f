from collections.abc import Set

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.money import MAX_AMOUNT_MINOR, get_decimal_count, to_major_units
from faunaday.models.appointment import Appointment, AppointmentItem
from faunaday.models.stay import Stay
from faunaday.models.treatment_type import TreatmentType


def rescale_prices(
    context: RequestContext, previous_currency: str, *, excluded_fields: Set[str]
) -> None:
    """Keep each price's figure when the minor unit changes: 48.00 GBP becomes 48 JPY.

    excluded_fields are the organisation's fields that are already in the new currency.
    """
    db_session, organisation = context.db_session, context.organisation
    decimal_count = get_decimal_count(organisation.get_currency())
    if decimal_count == get_decimal_count(previous_currency):
        return

    def rescale_fields(row: object, field_names: Set[str]) -> None:
        for field_name in field_names:
            if (amount_minor := getattr(row, field_name)) is not None:
                amount = to_major_units(amount_minor, previous_currency).scaleb(decimal_count)
                setattr(row, field_name, min(round(amount), MAX_AMOUNT_MINOR))

    rescale_fields(organisation, {"night_price_minor", "daycare_price_minor"} - excluded_fields)
    for row in db_session.scalars(select(TreatmentType).filter_by(org_id=context.org_id)):
        rescale_fields(row, {"price_minor"})
    priced_stays = select(Stay).where(Stay.price_minor.is_not(None) | Stay.rate_minor.is_not(None))
    for stay in db_session.scalars(priced_stays.filter_by(org_id=context.org_id)):
        rescale_fields(stay, {"price_minor", "rate_minor"})
    priced_appointments = select(Appointment).where(
        Appointment.org_id == context.org_id,
        Appointment.items.any(AppointmentItem.price_minor.is_not(None)),
    )
    for appointment in db_session.scalars(priced_appointments):
        for item in appointment.items:
            rescale_fields(item, {"price_minor"})
        appointment.mark_items_changed()
