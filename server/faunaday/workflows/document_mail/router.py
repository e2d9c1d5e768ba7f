from uuid import UUID

from fastapi import APIRouter

from faunaday.models.animal import Animal
from faunaday.read_schemas.animal import AnimalRead
from faunaday.resources.contexts import open_read_context, open_write_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.idempotency import complete_write, raise_if_replayed
from faunaday.resources.records import get_undeleted_record
from faunaday.resources.task_runners import TaskContext
from faunaday.workflows.document_mail import service
from faunaday.workflows.document_mail.kinds import DOCUMENT_TYPES
from faunaday.workflows.document_mail.schemas import DocumentEmail

router = APIRouter(tags=["animals"])


@router.post("/animals/{animal_id}/email-document")
async def email_document(animal_id: UUID, body: DocumentEmail, heavy_work: HeavyWork) -> AnimalRead:
    """Email a PDF to the client whom it is for. It requires the same access as its download."""
    return await heavy_work.run_task(_render_and_enqueue, animal_id, body)


def _render_and_enqueue(task: TaskContext, animal_id: UUID, body: DocumentEmail) -> AnimalRead:
    document_type = DOCUMENT_TYPES[body.kind]
    # Rendering is slow, so it precedes the transaction that locks the organisation.
    with open_read_context(task.database, task.caller, document_type.access_rule) as context:
        raise_if_replayed(context)
        document = document_type.render_document(context, task.settings, body.record_id)
    with open_write_context(task.database, task.caller, document_type.access_rule) as context:
        animal = get_undeleted_record(context, Animal, animal_id)
        service.email_document(
            context, task.settings, document=document, animal=animal, client_id=body.client_id
        )
        return complete_write(context, animal, AnimalRead)
