from uuid import UUID

from fastapi import APIRouter

from faunaday.models.text_conflict import TextConflict
from faunaday.read_schemas.text_conflict import TextConflictRead
from faunaday.resources.contexts import MemberWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_record, mark_deleted

router = APIRouter(prefix="/text-conflicts", tags=["sync"])


@router.delete("/{conflict_id}")
def dismiss_text_conflict(conflict_id: UUID, context: MemberWriteContext) -> TextConflictRead:
    conflict = get_record(context, TextConflict, conflict_id)
    mark_deleted(conflict)
    return complete_write(context, conflict, TextConflictRead)


@router.post("/{conflict_id}/restore")
def restore_text_conflict(conflict_id: UUID, context: MemberWriteContext) -> TextConflictRead:
    conflict = get_record(context, TextConflict, conflict_id)
    # Erasing a client blanks the conflicts of their notes.
    if conflict.text:
        conflict.deleted_at = None
    return complete_write(context, conflict, TextConflictRead)
