from operator import itemgetter
from typing import Any

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.identity.organisations.modules import get_default_modules, normalise_modules
from faunaday.identity.organisations.schemas import OrganisationUpdate
from faunaday.models.organisation import Organisation
from faunaday.resources.merge import merge_update


def update_organisation(
    context: RequestContext, *, organisation: Organisation, update: OrganisationUpdate
) -> dict[str, Any]:
    """Return the result of merge_update.

    A newly added business type turns its module on, unless the update lists the modules.
    """
    previous_values = merge_update(
        context,
        organisation,
        update,
        item_keys={
            "business_types": str,
            "modules": str,
            "booking_species": str,
            "booking_stay_kinds": str,
            "required_vaccinations": itemgetter("species"),
        },
    )
    if not organisation.business_types:
        raise ConflictError("last_business_type", "the merged businessTypes would be empty")
    if not organisation.booking_species:
        raise ConflictError("last_booking_species", "the merged bookingSpecies would be empty")
    organisation.modules = normalise_modules(organisation.modules)
    if "business_types" in previous_values and "modules" not in update.model_fields_set:
        added_types = set(organisation.business_types) - set(previous_values["business_types"])
        organisation.modules = normalise_modules(
            [*organisation.modules, *get_default_modules(added_types)]
        )
    return previous_values
