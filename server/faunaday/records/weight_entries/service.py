"""The weight log. A write that changes the newest entry also sets the animal's weight_kg."""

from datetime import datetime

from sqlalchemy import Select, func

from faunaday.access.context import RequestContext
from faunaday.core.past_dates import check_past_dates
from faunaday.core.time import clamp_to_now
from faunaday.models.animal import Animal
from faunaday.models.weight_entry import WeightEntry
from faunaday.records.animals.schemas import AnimalUpdate
from faunaday.records.report_lock import check_report_accepts_line, check_unsigned
from faunaday.records.weight_entries.schemas import WeightEntryCreate, WeightEntryUpdate
from faunaday.resources.merge import merge_update
from faunaday.resources.records import (
    add_record,
    get_active_record,
    get_record,
    mark_deleted,
    select_active_records,
)


def create_weight_entry(context: RequestContext, *, values: WeightEntryCreate) -> WeightEntry:
    animal = get_active_record(context, Animal, values.animal_id)
    check_past_dates(values.model_fields_set, measured_on=values.measured_on)
    entry = WeightEntry(**values.model_dump(exclude={"occurred_at"}))
    entry.is_birth_weight = _is_birth_weight(context, animal, values)
    add_record(context, entry)
    check_report_accepts_line(context, entry)
    if find_newest_entry(context, animal) is entry:
        _set_animal_weight(context, animal, entry.weight_kg, edited_at=values.occurred_at)
    return entry


def _is_birth_weight(context: RequestContext, animal: Animal, values: WeightEntryCreate) -> bool:
    return (
        values.measured_on == animal.birth_date
        and values.measured_at is None
        and values.visit_report_id is None
        and not context.db_session.scalar(
            select_newest_first(context, animal).filter_by(is_birth_weight=True)
        )
    )


def update_weight_entry(
    context: RequestContext, *, entry: WeightEntry, update: WeightEntryUpdate
) -> None:
    check_unsigned(entry)
    animal = get_active_record(context, Animal, entry.animal_id)
    was_newest = find_newest_entry(context, animal) is entry
    previous_values = merge_update(context, entry, update)
    check_past_dates(previous_values, measured_on=entry.measured_on)
    if "measured_on" in previous_values:
        entry.is_birth_weight = False
        if "measured_at" not in update.model_fields_set:
            entry.measured_at = None
    newest_entry = find_newest_entry(context, animal)
    if previous_values and newest_entry is not None and (was_newest or newest_entry is entry):
        edited_at = max(update.field_timestamps.values(), default=None)
        _set_animal_weight(context, animal, newest_entry.weight_kg, edited_at=edited_at)


def delete_weight_entry(context: RequestContext, *, entry: WeightEntry) -> None:
    animal = get_record(context, Animal, entry.animal_id)
    was_newest = find_newest_entry(context, animal) is entry
    mark_deleted(entry)
    # A different weight_kg was set on the animal after this entry, so it stays.
    if was_newest and animal.weight_kg == entry.weight_kg:
        newest_entry = find_newest_entry(context, animal)
        _set_animal_weight(context, animal, newest_entry.weight_kg if newest_entry else None)


def select_newest_first(context: RequestContext, animal: Animal) -> Select[WeightEntry]:
    return (
        select_active_records(context, WeightEntry)
        .where(WeightEntry.animal_id == animal.id)
        .order_by(
            WeightEntry.is_birth_weight,
            WeightEntry.measured_on.desc(),
            func.coalesce(WeightEntry.measured_at, WeightEntry.created_at).desc(),
            WeightEntry.id.desc(),
        )
    )


def find_newest_entry(context: RequestContext, animal: Animal) -> WeightEntry | None:
    context.db_session.flush()
    return context.db_session.scalar(select_newest_first(context, animal).limit(1))


def _set_animal_weight(
    context: RequestContext,
    animal: Animal,
    weight_kg: float | None,
    *,
    edited_at: datetime | None = None,
) -> None:
    update = AnimalUpdate(
        weight_kg=weight_kg, field_timestamps={"weightKg": clamp_to_now(edited_at)}
    )
    merge_update(context, animal, update)
