from operator import itemgetter

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.schedule_checks import check_schedule
from faunaday.boarding.stays.schemas import StayCreate, StayUpdate
from faunaday.core.enums import Permission
from faunaday.core.errors import ConflictError
from faunaday.core.time import clamp_to_now
from faunaday.models.stay import OPEN_STATUSES, Stay, StayStatus
from faunaday.records.animals.event_links import link_animal_and_client
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, mark_deleted

_SCHEDULE_FIELDS = {"box_id", "kind", "planned_in", "planned_out"}


def create_stay(context: RequestContext, *, values: StayCreate) -> Stay:
    _check_status_unchanged(StayStatus.RESERVED, values.status)
    stay = Stay(
        **values.model_dump(include=set(StayCreate.model_fields) - _list_ignored_fields(context))
    )
    _set_rate(context, stay, values.rate_minor)
    link_animal_and_client(context, stay)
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
        box_moves=stay.box_moves,
    )
    previous_values = merge_update(
        context,
        stay,
        update,
        exclude={"status", "rate_minor", *_list_ignored_fields(context)},
        item_keys={"care_lines": itemgetter("id")},
    )
    if _SCHEDULE_FIELDS.isdisjoint(previous_values):
        return
    if stay.status not in OPEN_STATUSES:
        raise ConflictError(
            "stay_closed", f"stay_id={stay.id} has status={stay.status}; its schedule is fixed"
        )
    if "kind" in previous_values:
        _set_rate(context, stay, update.rate_minor)
    if stay.checked_in_at is not None and stay.checked_in_at < stay.planned_out <= stay.planned_in:
        # An early arrival may depart before its planned arrival.
        stay.planned_in = stay.checked_in_at
    check_schedule(context, stay, saved_stay=saved_stay)
    if stay.checked_in_at is not None and stay.box_id != saved_stay.box_id:
        # An edit that was made offline may be older than the check-in.
        moved_at = max(clamp_to_now(update.field_timestamps.get("boxId")), stay.checked_in_at)
        stay.box_moves = [
            *stay.box_moves,
            {"from_box_id": str(saved_stay.box_id), "moved_at": moved_at.isoformat()},
        ]


def delete_stay(*, stay: Stay) -> None:
    if stay.checked_in_at is not None:
        raise ConflictError("stay_in_register", f"stay_id={stay.id} has a recorded check-in")
    mark_deleted(stay)


def _set_rate(context: RequestContext, stay: Stay, sent_rate_minor: int | None) -> None:
    if sent_rate_minor is not None and Permission.BILLING in context.permissions:
        stay.rate_minor = sent_rate_minor
    else:
        stay.rate_minor = context.organisation.get_stay_rate(stay.kind)


def _list_ignored_fields(context: RequestContext) -> set[str]:
    """A caller without the billing permission holds null in place of the price."""
    return set() if Permission.BILLING in context.permissions else {"price_minor"}


def _check_status_unchanged(status: StayStatus, requested_status: StayStatus | None) -> None:
    if requested_status not in (None, status):
        raise ConflictError(
            "invalid_stay_transition",
            f"status={requested_status} is set only by the check-in, check-out and cancel routes",
        )
