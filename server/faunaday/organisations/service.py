from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.access.context import RequestContext
from faunaday.access.merge import merge_update
from faunaday.memberships.models import Membership, MembershipStatus
from faunaday.organisations.models import Organisation
from faunaday.organisations.modules import get_default_modules, normalise_modules
from faunaday.organisations.schemas import OrganisationUpdate


def list_organisations(db_session: Session, *, user_id: UUID) -> Sequence[Organisation]:
    return db_session.scalars(
        select(Organisation)
        .join(Membership, Membership.org_id == Organisation.id)
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.created_at)
    ).all()


def update_organisation(
    context: RequestContext, *, organisation: Organisation, update: OrganisationUpdate
) -> None:
    """A newly added business type turns its module on, unless the update lists the modules."""
    previous_values = merge_update(context, organisation, update)
    if "business_types" in previous_values and "modules" not in update.model_fields_set:
        added_types = set(organisation.business_types) - set(previous_values["business_types"])
        organisation.modules = normalise_modules(
            [*organisation.modules, *get_default_modules(added_types)]
        )
