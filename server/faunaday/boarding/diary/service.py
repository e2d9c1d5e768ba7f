from faunaday.access.context import RequestContext
from faunaday.boarding.diary.schemas import DiaryEntryCreate, DiaryEntryUpdate
from faunaday.core.errors import ForbiddenError, InvalidFieldError
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.media import Media, MediaKind
from faunaday.models.stay import Stay
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record, get_record, mark_deleted


def create_diary_entry(context: RequestContext, *, values: DiaryEntryCreate) -> DiaryEntry:
    entry = DiaryEntry(**values.model_dump(), author_id=context.user_id)
    _check_values(context, entry)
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
