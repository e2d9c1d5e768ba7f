from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from faunaday.core.access_rules import MANAGER_ACCESS
from faunaday.core.dependencies import ReadDatabase
from faunaday.core.errors import NotFoundError
from faunaday.models.logo import Logo
from faunaday.models.organisation import Organisation
from faunaday.read_schemas.organisation import OrganisationRead
from faunaday.records.logos import service
from faunaday.records.logos.schemas import LogoReplacement
from faunaday.records.media.storage import translate_image_errors
from faunaday.records.media.storage_limits import check_free_space
from faunaday.records.media.thumbnails import create_thumbnail
from faunaday.resources.contexts import open_read_context, open_write_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record
from faunaday.resources.task_runners import TaskContext

router = APIRouter(prefix="/organisations/{organisation_id}/logo", tags=["organisations"])


@router.get("", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
def get_logo(organisation_id: UUID, database: ReadDatabase) -> Response:
    """Public, because emails and the booking page show it."""
    with database.begin_read() as db_session:
        content = db_session.scalar(select(Logo.content).filter_by(org_id=organisation_id))
    if content is None:
        raise NotFoundError("not_found", f"Organisation id={organisation_id} has no logo")
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": "max-age=86400"})


@router.put("")
async def replace_logo(
    organisation_id: UUID, body: LogoReplacement, heavy_work: HeavyWork
) -> OrganisationRead:
    return await heavy_work.run_task(_replace_logo, organisation_id, body)


def _replace_logo(
    task: TaskContext, organisation_id: UUID, body: LogoReplacement
) -> OrganisationRead:
    with open_read_context(task.database, task.caller, MANAGER_ACCESS) as context:
        get_active_record(context, Organisation, organisation_id)
    with translate_image_errors():
        content = None if body.content is None else create_thumbnail(body.content)
    if content is not None:
        check_free_space(task.settings, size_bytes=len(content))
    with open_write_context(task.database, task.caller, MANAGER_ACCESS) as context:
        service.replace_logo(context, content=content)
        return complete_write(context, context.organisation, OrganisationRead)
