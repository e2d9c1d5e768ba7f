"""The merge sets no field timestamps, so an edit that is still queued on a device can win."""

from collections.abc import Collection, Iterable
from typing import get_args

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.billing.ledger.service import update_balance
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.models.animal import BUYER_FIELDS, Animal, Sex
from faunaday.models.client import Client
from faunaday.models.stay import OPEN_STATUSES, Stay
from faunaday.models.text_conflict import TextConflict
from faunaday.records.animals.queries import list_parent_roles
from faunaday.records.weight_entries.service import find_newest_entry
from faunaday.resources.joined_texts import ALERT_FIELD, NOTES_FIELD, JoinedField
from faunaday.resources.records import check_restorable, get_active_record, mark_deleted
from faunaday.resources.references import list_references_to
from faunaday.resources.unseen_changes import check_unchanged
from faunaday.workflows.merging.schemas import AnimalField, AnimalMerge, ClientField, ClientMerge


def merge_client(
    context: RequestContext, *, source: Client, values: ClientMerge, seen_version: int | None
) -> None:
    target = get_active_record(context, Client, values.into_id)
    if source.merged_into_id == target.id:
        return
    _check_pair(context, source, target, seen_version)
    _copy_fields(source, target, get_args(ClientField), values.preferred_fields)
    target.notes = _join_texts(target.notes, source.notes, NOTES_FIELD)
    target.accepts_reminders = target.accepts_reminders and source.accepts_reminders
    _move_references(context, source, target)
    for client in (source, target):
        update_balance(context.db_session, client_id=client.id)


def merge_animal(
    context: RequestContext, *, source: Animal, values: AnimalMerge, seen_version: int | None
) -> None:
    target = get_active_record(context, Animal, values.into_id)
    if source.merged_into_id == target.id:
        return
    _check_pair(context, source, target, seen_version)
    if source.client_id != target.client_id:
        raise ConflictError(
            "merge_different_clients", f"intoId={target.id} has client_id={target.client_id}"
        )
    for animal in (source, target):
        _check_animal_mergeable(context, animal)

    field_names = [*get_args(AnimalField), "weightKg", "profileMediaId"]
    _copy_fields(source, target, field_names, values.preferred_fields)
    if target.buyer_id is None:
        for field_name in ("handed_over_on", *BUYER_FIELDS):
            setattr(target, field_name, getattr(source, field_name))
    target.notes = _join_texts(target.notes, source.notes, NOTES_FIELD)
    target.alert_text = _join_texts(target.alert_text, source.alert_text, ALERT_FIELD) or None
    previous_entry = find_newest_entry(context, target)
    _move_references(context, source, target)
    newest_entry = find_newest_entry(context, target)
    if newest_entry is not None and newest_entry is not previous_entry:
        target.weight_kg = newest_entry.weight_kg


def _check_pair(
    context: RequestContext,
    source: Animal | Client,
    target: Animal | Client,
    seen_version: int | None,
) -> None:
    check_restorable(source)
    if source.deleted_at is not None:
        raise ConflictError("record_deleted", f"id={source.id} is deleted")
    if source is target:
        raise InvalidFieldError("intoId", f"intoId must differ from id={source.id}")
    check_unchanged(context, type(source), [source.id, target.id], seen_version)


def _check_animal_mergeable(context: RequestContext, animal: Animal) -> None:
    if animal.dam_id or animal.sire_id or animal.litter_id or list_parent_roles(context, animal):
        raise ConflictError("merge_pedigree", f"animal_id={animal.id} is in a pedigree")
    open_stays = (
        select(Stay.id)
        .filter_by(org_id=context.org_id, animal_id=animal.id, deleted_at=None)
        .where(Stay.status.in_(OPEN_STATUSES))
    )
    if context.db_session.scalar(open_stays.limit(1)):
        raise ConflictError("merge_open_stay", f"animal_id={animal.id} has an open stay")


def _copy_fields(
    source: Animal | Client,
    target: Animal | Client,
    api_names: Iterable[str],
    preferred_names: Collection[str],
) -> None:
    for api_name in api_names:
        field_name = to_snake(api_name)
        target_value = getattr(target, field_name)
        if api_name in preferred_names or target_value in (None, "") or target_value is Sex.UNKNOWN:
            setattr(target, field_name, getattr(source, field_name))


def _join_texts(first: str | None, second: str | None, field: JoinedField) -> str:
    text = field.separator.join(filter(None, [first] if first == second else [first, second]))
    if len(text) > field.max_length:
        raise ConflictError("merge_text_too_long", f"length={len(text)} exceeds {field.max_length}")
    return text


def _move_references(
    context: RequestContext, source: Animal | Client, target: Animal | Client
) -> None:
    """Records that were merged into source move too, so merged_into_id never forms a chain."""
    db_session = context.db_session
    for reference in list_references_to(type(source)):
        for row in db_session.scalars(select(reference.model).where(reference.column == source.id)):
            setattr(row, reference.column.name, target.id)
    conflicts = select(TextConflict).filter_by(org_id=context.org_id, record_id=source.id)
    for conflict in db_session.scalars(conflicts):
        conflict.record_id = target.id
    source.merged_into_id = target.id
    mark_deleted(source)
