from sqlalchemy import func, insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from faunaday.access.permissions import get_default_permissions
from faunaday.billing.settings.service import start_billing
from faunaday.core.enums import Module, Role
from faunaday.core.errors import ConflictError, ServiceUnavailableError
from faunaday.core.money import find_country_currency
from faunaday.identity.organisations.modules import get_default_modules
from faunaday.identity.organisations.queries import list_organisations
from faunaday.models.location import Location
from faunaday.models.membership import Membership
from faunaday.models.organisation import BusinessType, Organisation
from faunaday.models.user import User
from faunaday.workflows.onboarding.booking_slug import generate_booking_slug
from faunaday.workflows.onboarding.schemas import OrganisationCreate
from faunaday.workflows.onboarding.starter_data import (
    build_starter_hours,
    build_starter_treatment_types,
    list_starter_booking_species,
)

MAX_ORGANISATIONS_PER_USER = 10


def create_organisation(
    db_session: Session, *, owner: User, values: OrganisationCreate
) -> Organisation:
    """Create the organisation with its owner, first location and starter data.

    Repeating a request with the same values.id returns the organisation that it created.
    """
    existing_organisation = db_session.get(Organisation, values.id)
    if existing_organisation is not None:
        if existing_organisation not in list_organisations(db_session, user_id=owner.id):
            raise ConflictError("duplicate_id", f"Organisation id={values.id} is already in use")
        return existing_organisation
    if db_session.get(Location, values.location.id) is not None:
        raise ConflictError("duplicate_id", f"Location id={values.location.id} is already in use")
    _check_organisation_count(db_session, owner=owner)

    organisation = _insert_organisation(db_session, owner=owner, values=values)
    if values.is_billing_enabled:
        organisation.modules = [*organisation.modules, Module.BILLING]
        start_billing(organisation, timezone=values.location.timezone)
    db_session.add(
        Membership(
            org_id=organisation.id,
            user_id=owner.id,
            display_name=owner.display_name,
            email=owner.email,
            is_email_confirmed=owner.is_email_confirmed,
            role=Role.OWNER,
            permissions=get_default_permissions(Role.OWNER),
        )
    )
    db_session.add(
        Location(
            org_id=organisation.id,
            hours_rules=build_starter_hours(values.business_types),
            **values.location.model_dump(),
        )
    )
    db_session.add_all(build_starter_treatment_types(organisation.id, values.business_types))
    return organisation


def _check_organisation_count(db_session: Session, *, owner: User) -> None:
    statement = select(func.count()).select_from(Organisation).filter_by(created_by=owner.id)
    if db_session.scalars(statement).one() >= MAX_ORGANISATIONS_PER_USER:
        raise ConflictError(
            "organisation_limit_reached",
            f"user_id={owner.id} has created max_count={MAX_ORGANISATIONS_PER_USER} organisations",
        )


def _insert_organisation(
    db_session: Session, *, owner: User, values: OrganisationCreate
) -> Organisation:
    # The flush listener takes versions from this row, so the row cannot be created by a flush.
    statement = insert(Organisation).values(
        id=values.id,
        org_id=values.id,
        sync_version=1,
        latest_sync_version=1,
        name=values.name,
        country_code=values.country_code,
        currency=find_country_currency(values.country_code),
        business_types=values.business_types,
        modules=get_default_modules(values.business_types),
        booking_slug=generate_booking_slug(db_session, name=values.name),
        is_online_booking_enabled=BusinessType.GROOMING in values.business_types,
        booking_species=list_starter_booking_species(values.business_types),
        created_by=owner.id,
    )
    try:
        return db_session.scalars(statement.returning(Organisation)).one()
    except IntegrityError as error:
        raise ServiceUnavailableError(
            "database_unavailable", f"A concurrent request took id={values.id} or its booking slug"
        ) from error
