from faunaday.access.context import RequestContext
from faunaday.boarding.diary.schemas import DiaryEntryCreate, DiaryEntryUpdate
from faunaday.core.errors import ForbiddenError, InvalidFieldError
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.media import Media, MediaKind
from faunaday.models.stay import Stay
from faunaday.resources.merge import merge_update
from faunaday.resources.records import (
    add_record,
    get_active_record,
    get_record,
    mark_deleted,
    select_active_records,
)


def create_diary_entry(context: RequestContext, *, values: DiaryEntryCreate) -> DiaryEntry:
    entry = DiaryEntry(**values.model_dump(), author_id=context.user_id)
    _check_values(context, entry)
    if _is_repeated_meal(context, entry):
        # The row is stored, because the device may have queued a change to its id.
        mark_deleted(entry)
    return add_record(context, entry)


def update_diary_entry(
    context: RequestContext, *, entry: DiaryEntry, update: DiaryEntryUpdate
) -> None:
    _check_author(context, entry)
    merge_update(context, entry, update)
    _check_values(context, entry)


def delete_diary_entry(context: RequestContext, *, entry: DiaryEntry) -> None:
    _check_author(context, entry)
    mark_deleted(entry)


def _is_repeated_meal(context: RequestContext, entry: DiaryEntry) -> bool:
    """Return whether entry only repeats the latest record of its meal, as from a second device."""
    result = entry.round_result
    if result is None or result["care_line_id"] is not None or entry.media_id is not None:
        return False
    latest_entry = context.db_session.scalar(
        select_active_records(context, DiaryEntry)
        .where(
            DiaryEntry.stay_id == entry.stay_id,
            DiaryEntry.round_result["date"].as_string() == result["date"],
            DiaryEntry.round_result["round"].as_string() == str(result["round"]),
            DiaryEntry.round_result["care_line_id"].as_string().is_(None),
        )
        .order_by(DiaryEntry.at.desc())
        .limit(1)
    )
    if latest_entry is None:
        return False
    return latest_entry.round_result == result and latest_entry.text == entry.text


def _check_author(context: RequestContext, entry: DiaryEntry) -> None:
    if context.is_operator and entry.author_id != context.user_id:
        raise ForbiddenError(
            "permission_denied", f"role=operator requires authorId={context.user_id}"
        )


def _check_values(context: RequestContext, entry: DiaryEntry) -> None:
    stay = get_active_record(context, Stay, entry.stay_id)
    if entry.media_id is None:
        if not entry.text:
            raise InvalidFieldError("text", "text or mediaId is required", code="diary_entry_empty")
        return
    # A deleted photo is accepted, so that the entry's text is not lost with it.
    media = get_record(context, Media, entry.media_id)
    if media.kind != MediaKind.PHOTO or media.animal_id != stay.animal_id:
        raise InvalidFieldError("mediaId", f"mediaId must be a photo of animal_id={stay.animal_id}")
