"""Applies a changed prescription to the care lines of stays that already exist."""

from collections.abc import Sequence

from faunaday.access.context import RequestContext
from faunaday.core.time import to_local_date
from faunaday.models.box import Box
from faunaday.models.health_record import normalise_name
from faunaday.models.location import Location
from faunaday.models.medicine import Medicine
from faunaday.models.stay import OPEN_STATUSES, CareKind, Stay, StoredCareLine
from faunaday.resources.records import select_active_records


def offer_medicine(context: RequestContext, *, medicine: Medicine) -> None:
    """Replace the medicine's lines with unconfirmed ones, in each open stay during its course."""
    steps = _list_dose_steps(context, medicine)
    for stay in _list_open_stays(context, medicine):
        remaining_steps = [step for step in steps if not _ends_before_arrival(context, step, stay)]
        if remaining_steps:
            stay.care_lines = _replace_lines(stay.care_lines, remaining_steps)


def unconfirm_medicine(context: RequestContext, *, medicine: Medicine) -> None:
    """Require a new confirmation before the round accepts another dose."""
    for stay in _list_open_stays(context, medicine):
        stay.care_lines = [
            {**line, "confirmed_at": None} if _is_same_medicine(line, medicine) else line
            for line in stay.care_lines
        ]


def _list_open_stays(context: RequestContext, medicine: Medicine) -> Sequence[Stay]:
    return context.db_session.scalars(
        select_active_records(context, Stay).where(
            Stay.animal_id == medicine.animal_id, Stay.status.in_(OPEN_STATUSES)
        )
    ).all()


def _list_dose_steps(context: RequestContext, medicine: Medicine) -> list[Medicine]:
    """A report's medicines of one name are the steps of a tapering dose."""
    report_medicines = context.db_session.scalars(
        select_active_records(context, Medicine)
        .filter_by(
            animal_id=medicine.animal_id, visit_report_id=medicine.visit_report_id, stopped_on=None
        )
        .order_by(Medicine.starts_on, Medicine.id)
    )
    name = normalise_name(medicine.name)
    return [other for other in report_medicines if normalise_name(other.name) == name]


def _ends_before_arrival(context: RequestContext, medicine: Medicine, stay: Stay) -> bool:
    if medicine.ends_on is None:
        return False
    box = context.db_session.get_one(Box, stay.box_id)
    timezone = context.db_session.get_one(Location, box.location_id).timezone
    return medicine.ends_on < to_local_date(stay.checked_in_at or stay.planned_in, timezone)


def _is_same_medicine(line: StoredCareLine, medicine: Medicine) -> bool:
    has_same_name = normalise_name(line["name"]) == normalise_name(medicine.name)
    return line["kind"] == CareKind.MEDICINE and (has_same_name or line["id"] == str(medicine.id))


def _replace_lines(lines: list[StoredCareLine], steps: list[Medicine]) -> list[StoredCareLine]:
    """A replaced line's id is reused, so that a dose already given is not due again."""
    replaced_ids = [
        line["id"] for line in lines if any(_is_same_medicine(line, step) for step in steps)
    ]
    available_ids = dict.fromkeys([*replaced_ids, *(str(step.id) for step in steps)])
    return [
        *(line for line in lines if line["id"] not in replaced_ids),
        *map(_build_unconfirmed_line, available_ids, steps),
    ]


def _build_unconfirmed_line(line_id: str, medicine: Medicine) -> StoredCareLine:
    return {
        "id": line_id,
        "kind": CareKind.MEDICINE,
        "name": medicine.name,
        "directions": medicine.directions or "",
        "rounds": [],
        "confirmed_at": None,
    }
