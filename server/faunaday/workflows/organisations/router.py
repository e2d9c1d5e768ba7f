from uuid import UUID

from fastapi import APIRouter

from faunaday.billing.settings import service as billing_settings
from faunaday.identity.organisations import service
from faunaday.identity.organisations.schemas import OrganisationUpdate
from faunaday.models.organisation import Organisation
from faunaday.read_schemas.organisation import OrganisationRead
from faunaday.resources.contexts import ManagerWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record

router = APIRouter(prefix="/organisations", tags=["organisations"])


@router.patch("/{organisation_id}")
def update_organisation(
    organisation_id: UUID, body: OrganisationUpdate, context: ManagerWriteContext
) -> OrganisationRead:
    organisation = get_active_record(context, Organisation, organisation_id)
    billing_settings.prepare_update(context, body)
    previous_values = service.update_organisation(context, organisation=organisation, update=body)
    billing_settings.apply_update(context, update=body, previous_values=previous_values)
    return complete_write(context, organisation, OrganisationRead)
