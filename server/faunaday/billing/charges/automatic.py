"""Keeps at most one unvoided charge for each source. The caller needs no billing permission."""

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
from faunaday.models.stay import Stay, StayKind
from faunaday.models.treatment_type import TreatmentType

_COMPARED_FIELDS = ("amount_minor", "client_id", "staff_user_id", "location_id")


def update_appointment_charge(
    context: RequestContext, *, appointment: Appointment, previous_values: Mapping[str, object]
) -> None:
    """previous_values has a key for each changed field, total_minor included."""
    if Module.BILLING not in context.organisation.modules:
        return
    current_charge = _find_unvoided_charge(context, Charge.appointment_id == appointment.id)
    if appointment.status != AppointmentStatus.DONE:
        if current_charge is not None:
            void_entry(context, current_charge, reason="No longer marked as done")
    # Another edit must not charge work that predates the module, or undo a manual void.
    elif current_charge or "status" in previous_values or "total_minor" in previous_values:
        _replace_charge(context, current_charge, _build_appointment_charge(context, appointment))


def update_stay_charge(
    context: RequestContext, *, stay: Stay, previous_charge: Charge | None
) -> None:
    """previous_charge is the result of build_stay_charge before the stay was changed."""
    if Module.BILLING not in context.organisation.modules or stay.checked_out_at is None:
        return
    if previous_charge is None and stay.rate_minor is None:
        stay.rate_minor = context.organisation.get_stay_rate(stay.kind)
    charge = build_stay_charge(context, stay)
    if charge and (previous_charge is None or charge.amount_minor != previous_charge.amount_minor):
        _replace_charge(context, _find_unvoided_charge(context, Charge.stay_id == stay.id), charge)


def build_stay_charge(context: RequestContext, stay: Stay) -> Charge | None:
    """Return an unsaved charge, whose amount may be 0, or None before the check-out."""
    if stay.checked_in_at is None or stay.checked_out_at is None:
        return None
    box = context.db_session.get_one(Box, stay.box_id)
    timezone = context.db_session.get_one(Location, box.location_id).timezone
    unit_count = count_billable_units(stay.kind, stay.checked_in_at, stay.checked_out_at, timezone)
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


def describe_stay(kind: StayKind, unit_count: int) -> str:
    if kind == StayKind.DAYCARE:
        return "Daycare"
    return f"Boarding, {unit_count} {'night' if unit_count == 1 else 'nights'}"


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
