"""The billing module's switch, currency and rates, which only an owner may change."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.billing.ledger.service import has_entries
from faunaday.billing.settings.rescaling import rescale_prices
from faunaday.core.access_rules import OWNER_ACCESS
from faunaday.core.enums import Module, Permission, Role
from faunaday.core.errors import ConflictError
from faunaday.core.formats import get_timezone_country
from faunaday.core.money import FALLBACK_CURRENCY, find_country_currency
from faunaday.core.time import get_current_time
from faunaday.identity.locations.queries import get_oldest_location
from faunaday.identity.organisations.schemas import OrganisationUpdate
from faunaday.models.invite import Invite
from faunaday.models.membership import Membership
from faunaday.models.organisation import Organisation

_OWNER_FIELDS = {"currency", "night_price_minor", "daycare_price_minor", "are_prices_shown_online"}


def prepare_update(context: RequestContext, update: OrganisationUpdate) -> None:
    """Check the caller's role, and keep the module in a list that omits it unintentionally."""
    if not _OWNER_FIELDS.isdisjoint(update.model_fields_set):
        check_access(context, OWNER_ACCESS)
    # App 0.1.0 drops the modules that it does not know. It sends edit times but no changedKeys.
    is_unaware = "modules" in update.field_timestamps and "modules" not in update.changed_keys
    if is_unaware and update.modules and Module.BILLING in context.organisation.modules:
        update.modules = list(dict.fromkeys([*update.modules, Module.BILLING]))


def apply_update(
    context: RequestContext, *, update: OrganisationUpdate, previous_values: Mapping[str, Any]
) -> None:
    """previous_values is the result of merge_update."""
    organisation = context.organisation
    is_enabled = Module.BILLING in organisation.modules
    if is_enabled != (Module.BILLING in previous_values.get("modules", organisation.modules)):
        check_access(context, OWNER_ACCESS)

    previous_currency = previous_values.get("currency")
    if previous_currency is not None:
        if has_entries(context.db_session, org_id=context.org_id):
            raise ConflictError(
                "currency_locked", f"currency={previous_currency} has charges or payments"
            )
        rescale_prices(context, previous_currency, excluded_fields=update.model_fields_set)

    if organisation.billing_started_at is None:
        if "country_code" in previous_values and "currency" not in update.model_fields_set:
            organisation.currency = find_country_currency(organisation.country_code)
        if is_enabled:
            start_billing(organisation, timezone=get_oldest_location(context).timezone)
            _grant_permission_to_managers(context)


def start_billing(organisation: Organisation, *, timezone: str) -> None:
    """Call it when the module is first enabled."""
    country_code = organisation.country_code or get_timezone_country(timezone)
    organisation.currency = (
        organisation.currency or find_country_currency(country_code) or FALLBACK_CURRENCY
    )
    organisation.billing_started_at = get_current_time()


def _grant_permission_to_managers(context: RequestContext) -> None:
    filters = {"org_id": context.org_id, "role": Role.MANAGER}
    managers: list[Membership | Invite] = [
        *context.db_session.scalars(select(Membership).filter_by(**filters)),
        *context.db_session.scalars(select(Invite).filter_by(**filters)),
    ]
    for manager in managers:
        if Permission.CALENDAR in manager.permissions:
            manager.permissions = list(dict.fromkeys([*manager.permissions, Permission.BILLING]))
