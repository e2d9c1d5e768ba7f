"""Keeps at most one unvoided charge for each source. The caller needs no billing permission.

An existing charge follows its source, even while the module is off. A source without one is charged
only when it is finished or repriced: it may predate the module, or have a manually voided charge.
"""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import ColumnElement, select

from faunaday.access.context import RequestContext
from faunaday.billing.ledger.service import add_entry, void_entry
from faunaday.billing.pricing.rules import count_billable_units
from faunaday.core.enums import Module
from faunaday.core.time import clamp_to_now
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.box import Box
from faunaday.models.charge import Charge, ChargeKind
from faunaday.models.location import Location
from faunaday.models.stay import Stay, StayKind, StayStatus
from faunaday.models.treatment_type import TreatmentType

_COMPARED_FIELDS = ("amount_minor", "client_id", "animal_id", "staff_user_id", "location_id")


def update_appointment_charge(
    context: RequestContext, *, appointment: Appointment, previous_values: Mapping[str, object]
) -> None:
    """previous_values has a key for each changed field, total_minor included."""
    current_charge = _find_unvoided_charge(context, Charge.appointment_id == appointment.id)
    is_billable_edit = "status" in previous_values or "total_minor" in previous_values
    if appointment.status != AppointmentStatus.DONE:
        if current_charge is not None:
            void_entry(context, current_charge, reason="No longer marked as done")
    elif current_charge or (is_billable_edit and _is_billing_enabled(context)):
        _replace_charge(context, current_charge, _build_appointment_charge(context, appointment))


def update_stay_charge(
    context: RequestContext,
    *,
    stay: Stay,
    previous_status: StayStatus,
    previous_price_minor: int | None,
) -> None:
    if stay.status != StayStatus.OUT:
        return
    is_check_out = previous_status != StayStatus.OUT
    is_billable_edit = is_check_out or stay.price_minor != previous_price_minor
    current_charge = _find_unvoided_charge(context, Charge.stay_id == stay.id)
    if current_charge or (is_billable_edit and _is_billing_enabled(context)):
        if is_check_out and stay.rate_minor is None:
            stay.rate_minor = context.organisation.get_stay_rate(stay.kind)
        if charge := _build_stay_charge(context, stay):
            _replace_charge(context, current_charge, charge)


def transfer_stay_price(context: RequestContext, *, source: Stay, target: Stay) -> None:
    """Make source free and price target as the whole booking, so that it is charged once."""
    if source.rate_minor is not None:
        target.rate_minor = source.rate_minor
    target.price_minor = source.price_minor
    target.priced_from = source.priced_from or source.checked_in_at
    source.price_minor = 0
    if charge := _find_unvoided_charge(context, Charge.stay_id == source.id):
        void_entry(context, charge, reason="Stay continued")


def describe_stay(kind: StayKind, unit_count: int) -> str:
    if kind == StayKind.DAYCARE:
        return "Daycare"
    return f"Boarding, {unit_count} {'night' if unit_count == 1 else 'nights'}"


def _is_billing_enabled(context: RequestContext) -> bool:
    return Module.BILLING in context.organisation.modules


def _build_stay_charge(context: RequestContext, stay: Stay) -> Charge | None:
    """Return an unsaved charge, whose amount may be 0, or None before the check-out."""
    if stay.checked_in_at is None or stay.checked_out_at is None:
        return None
    box = context.db_session.get_one(Box, stay.box_id)
    timezone = context.db_session.get_one(Location, box.location_id).timezone
    start = stay.priced_from or stay.checked_in_at
    unit_count = count_billable_units(stay.kind, start, stay.checked_out_at, timezone)
    standard_total = unit_count * (stay.rate_minor or 0)
    return Charge(
        kind=ChargeKind(stay.kind),
        stay_id=stay.id,
        client_id=stay.client_id,
        animal_id=stay.animal_id,
        location_id=box.location_id,
        description=describe_stay(stay.kind, unit_count),
        amount_minor=standard_total if stay.price_minor is None else stay.price_minor,
        charged_at=stay.checked_out_at,
    )


def _build_appointment_charge(context: RequestContext, appointment: Appointment) -> Charge:
    treatment_names = [
        context.db_session.get_one(TreatmentType, item.treatment_type_id).name
        for item in appointment.items
    ]
    edit_time = appointment.field_timestamps.get("status")
    finished_at = clamp_to_now(datetime.fromisoformat(edit_time) if edit_time else None)
    return Charge(
        kind=ChargeKind.APPOINTMENT,
        appointment_id=appointment.id,
        client_id=appointment.client_id,
        animal_id=appointment.animal_id,
        location_id=appointment.location_id,
        staff_user_id=appointment.staff_user_id,
        description=", ".join(treatment_names),
        amount_minor=appointment.total_minor,
        # Work that is marked as done on a later day counts on its own day.
        charged_at=min(finished_at, appointment.end),
    )


def _find_unvoided_charge(context: RequestContext, condition: ColumnElement[bool]) -> Charge | None:
    return context.db_session.scalar(select(Charge).where(condition, Charge.voided_at.is_(None)))


def _replace_charge(context: RequestContext, current_charge: Charge | None, charge: Charge) -> None:
    if current_charge is not None:
        if all(getattr(current_charge, name) == getattr(charge, name) for name in _COMPARED_FIELDS):
            return
        is_repriced = current_charge.amount_minor != charge.amount_minor
        reason = "Price changed" if is_repriced else "Appointment changed"
        void_entry(context, current_charge, reason=reason)
    if charge.amount_minor > 0 and charge.client_id:
        add_entry(context, charge)
