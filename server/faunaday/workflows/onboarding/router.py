from fastapi import APIRouter

from faunaday.access.dependencies import CurrentClaims
from faunaday.core.dependencies import WriteDatabase
from faunaday.identity.auth.credentials import lock_current_user
from faunaday.read_schemas.organisation import OrganisationRead
from faunaday.resources.serialisation import serialise_record
from faunaday.workflows.onboarding import service
from faunaday.workflows.onboarding.schemas import OrganisationCreate

router = APIRouter(tags=["organisations"])


@router.post("/organisations", status_code=201)
def create_organisation(
    body: OrganisationCreate, claims: CurrentClaims, database: WriteDatabase
) -> OrganisationRead:
    with database.begin_write() as db_session:
        owner = lock_current_user(db_session, claims)
        organisation = service.create_organisation(db_session, owner=owner, values=body)
    return serialise_record(None, organisation, OrganisationRead)
