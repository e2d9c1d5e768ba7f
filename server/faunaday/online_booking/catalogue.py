"""An organisation's bookable locations, treatment types and staff, and a selection of them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.errors import InvalidFieldError, NotFoundError
from faunaday.models.location import HoursKind, Location
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.organisation import BusinessType, Organisation
from faunaday.models.treatment_type import TreatmentType

MAX_TREATMENT_COUNT = 10


@dataclass(frozen=True)
class Catalogue:
    organisation: Organisation
    locations: Sequence[Location]
    treatment_types: Sequence[TreatmentType]
    staff_user_ids: Sequence[UUID]

    @property
    def path(self) -> str:
        return build_booking_path(self.organisation)

    @property
    def offers_home_visits(self) -> bool:
        return BusinessType.FREELANCE_VET in self.organisation.business_types

    def find_location(self, location_id: UUID | None) -> Location | None:
        """location_id may be omitted when there is only one location."""
        if location_id is None and len(self.locations) == 1:
            return self.locations[0]
        return next((location for location in self.locations if location.id == location_id), None)


@dataclass(frozen=True)
class Selection:
    catalogue: Catalogue
    location: Location
    treatment_types: Sequence[TreatmentType]

    @property
    def total_minutes(self) -> int:
        return sum(treatment_type.default_minutes for treatment_type in self.treatment_types)

    @property
    def duration(self) -> timedelta:
        return timedelta(minutes=self.total_minutes)

    def build_url(self, step_path: str = "", **parameters: str) -> str:
        query = {
            "locationId": self.location.id,
            "treatmentTypeId": [treatment_type.id for treatment_type in self.treatment_types],
            **parameters,
        }
        return f"{self.catalogue.path}{step_path}?{urlencode(query, doseq=True)}"


def build_booking_path(organisation: Organisation) -> str:
    return f"/book/{organisation.booking_slug}"


def load_catalogue(db_session: Session, *, slug: str) -> Catalogue:
    organisation = db_session.scalar(select(Organisation).filter_by(booking_slug=slug))
    if organisation is None:
        raise NotFoundError("not_found", f"No organisation has slug={slug}")

    all_locations = db_session.scalars(
        select(Location)
        .filter_by(org_id=organisation.id, deleted_at=None)
        .order_by(Location.created_at)
    )
    locations = [location for location in all_locations if _has_bookable_hours(location)]
    treatment_types = db_session.scalars(
        select(TreatmentType)
        .filter_by(org_id=organisation.id, deleted_at=None, active=True, is_bookable_online=True)
        .order_by(TreatmentType.created_at, TreatmentType.name)
    ).all()
    staff_user_ids = db_session.scalars(
        select(Membership.user_id)
        .filter_by(org_id=organisation.id, status=MembershipStatus.ACTIVE, is_bookable_online=True)
        .where(Membership.takes_appointments)
        .order_by(Membership.created_at)
    ).all()

    if not all(
        [organisation.is_online_booking_enabled, locations, treatment_types, staff_user_ids]
    ):
        raise NotFoundError(
            "online_booking_closed", f"slug={slug} has online booking off, or nothing to book"
        )
    return Catalogue(organisation, locations, treatment_types, staff_user_ids)


def resolve_selection(
    catalogue: Catalogue, *, location_id: UUID | None, treatment_type_ids: Sequence[UUID]
) -> Selection:
    location = catalogue.find_location(location_id)
    if location is None:
        raise InvalidFieldError("locationId", f"locationId={location_id} is not bookable")

    requested_ids = set(treatment_type_ids)
    if not 1 <= len(requested_ids) <= MAX_TREATMENT_COUNT:
        raise InvalidFieldError(
            "treatmentTypeId", f"treatmentTypeId must have 1 to {MAX_TREATMENT_COUNT} values"
        )
    treatment_types = [row for row in catalogue.treatment_types if row.id in requested_ids]
    if len(treatment_types) < len(requested_ids):
        raise InvalidFieldError("treatmentTypeId", "A treatmentTypeId is not bookable")
    return Selection(catalogue, location, treatment_types)


def _has_bookable_hours(location: Location) -> bool:
    return any(rule["kind"] == HoursKind.BOOKABLE for rule in location.hours_rules)
