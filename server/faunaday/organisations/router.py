from uuid import UUID

from fastapi import APIRouter

from faunaday.access.authorisation import get_current_user
from faunaday.access.dependencies import CurrentClaims, ManagerWriteContext
from faunaday.access.idempotency import complete_write
from faunaday.access.pagination import Page
from faunaday.access.records import get_active_record
from faunaday.core.dependencies import ReadDatabase
from faunaday.organisations import queries, service
from faunaday.organisations.models import Organisation
from faunaday.organisations.schemas import OrganisationRead, OrganisationUpdate

router = APIRouter(prefix="/organisations", tags=["organisations"])


@router.get("")
def list_organisations(claims: CurrentClaims, database: ReadDatabase) -> Page[OrganisationRead]:
    with database.begin_read() as db_session:
        user = get_current_user(db_session, claims)
        organisations = queries.list_organisations(db_session, user_id=user.id)
    return Page(
        items=[OrganisationRead.model_validate(organisation) for organisation in organisations],
        next_cursor=None,
    )


@router.patch("/{organisation_id}")
def update_organisation(
    organisation_id: UUID, body: OrganisationUpdate, context: ManagerWriteContext
) -> OrganisationRead:
    organisation = get_active_record(context, Organisation, organisation_id)
    service.update_organisation(context, organisation=organisation, update=body)
    return complete_write(context, organisation, OrganisationRead)
