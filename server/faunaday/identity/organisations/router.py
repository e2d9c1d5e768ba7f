from fastapi import APIRouter

from faunaday.access.authorisation import get_current_user
from faunaday.access.dependencies import CurrentClaims
from faunaday.core.dependencies import ReadDatabase
from faunaday.identity.organisations import queries
from faunaday.read_schemas.organisation import OrganisationRead
from faunaday.resources.pagination import Page
from faunaday.resources.serialisation import serialise_record

router = APIRouter(prefix="/organisations", tags=["organisations"])


@router.get("")
def list_organisations(claims: CurrentClaims, database: ReadDatabase) -> Page[OrganisationRead]:
    with database.begin_read() as db_session:
        user = get_current_user(db_session, claims)
        organisations = queries.list_organisations(db_session, user_id=user.id)
    return Page(
        items=[
            serialise_record(None, organisation, OrganisationRead) for organisation in organisations
        ],
        next_cursor=None,
    )
