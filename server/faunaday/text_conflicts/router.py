from uuid import UUID

from fastapi import APIRouter

from faunaday.access.dependencies import MemberWriteContext
from faunaday.access.idempotency import complete_write
from faunaday.access.records import get_record, mark_deleted
from faunaday.text_conflicts.models import TextConflict
from faunaday.text_conflicts.schemas import TextConflictRead

router = APIRouter(prefix="/text-conflicts", tags=["sync"])


@router.delete("/{conflict_id}")
def dismiss_text_conflict(conflict_id: UUID, context: MemberWriteContext) -> TextConflictRead:
    conflict = get_record(context, TextConflict, conflict_id)
    mark_deleted(conflict)
    return complete_write(context, conflict, TextConflictRead)
