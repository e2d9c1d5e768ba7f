from datetime import datetime

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.rules import is_transition_allowed
from faunaday.boarding.stays.schedule_checks import check_schedule
from faunaday.boarding.stays.schemas import StayCreate, StayUpdate
from faunaday.core.errors import ConflictError
from faunaday.core.time import clamp_to_now
from faunaday.models.animal import Animal
from faunaday.models.stay import OPEN_STATUSES, Stay, StayStatus
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record, mark_deleted

_SCHEDULE_FIELDS = {"box_id", "kind", "planned_in", "planned_out"}


def create_stay(context: RequestContext, *, values: StayCreate) -> Stay:
    _check_status_unchanged(StayStatus.RESERVED, values.status)
    get_active_record(context, Animal, values.animal_id)
    stay = Stay(**values.model_dump())
    check_schedule(context, stay, saved_stay=None)
    return add_record(context, stay)


def update_stay(context: RequestContext, *, stay: Stay, update: StayUpdate) -> None:
    _check_status_unchanged(stay.status, update.status)
    saved_stay = Stay(
        box_id=stay.box_id,
        planned_in=stay.planned_in,
        planned_out=stay.planned_out,
        checked_in_at=stay.checked_in_at,
        status=stay.status,
    )
    previous_values = merge_update(context, stay, update, exclude={"status"})
    if _SCHEDULE_FIELDS.isdisjoint(previous_values):
        return
    if stay.status not in OPEN_STATUSES:
        raise ConflictError(
            "stay_closed", f"stay_id={stay.id} has status={stay.status}; only careNotes may change"
        )
    check_schedule(context, stay, saved_stay=saved_stay)


def check_in_stay(*, stay: Stay, occurred_at: datetime | None) -> None:
    _change_status(stay, StayStatus.IN)
    stay.checked_in_at = clamp_to_now(occurred_at)


def check_out_stay(*, stay: Stay, occurred_at: datetime | None) -> None:
    _change_status(stay, StayStatus.OUT)
    checked_out_at = clamp_to_now(occurred_at)
    # The two times may come from devices whose clocks disagree.
    stay.checked_out_at = max(checked_out_at, stay.checked_in_at or checked_out_at)


def cancel_stay(*, stay: Stay) -> None:
    _change_status(stay, StayStatus.CANCELLED)


def delete_stay(*, stay: Stay) -> None:
    if stay.checked_in_at is not None:
        raise ConflictError("stay_in_register", f"stay_id={stay.id} has a recorded check-in")
    mark_deleted(stay)


def _change_status(stay: Stay, next_status: StayStatus) -> None:
    if not is_transition_allowed(stay.status, next_status):
        raise ConflictError(
            "invalid_stay_transition",
            f"stay_id={stay.id} cannot move from status={stay.status} to status={next_status}",
        )
    stay.status = next_status


def _check_status_unchanged(status: StayStatus, requested_status: StayStatus | None) -> None:
    if requested_status not in (None, status):
        raise ConflictError(
            "invalid_stay_transition",
            f"status={requested_status} is set only by the check-in, check-out and cancel routes",
        )
