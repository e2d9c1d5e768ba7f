"""An organisation's bookable locations, treatment types and staff, and a selection of them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.enums import Module
from faunaday.core.errors import InvalidFieldError, NotFoundError
from faunaday.models.box import Box
from faunaday.models.location import HoursKind, Location
from faunaday.models.organisation import BusinessType, Organisation
from faunaday.models.stay import StayKind
from faunaday.models.treatment_type import TreatmentType
from faunaday.online_booking.bookable_staff import BookableMember, list_bookable_staff

MAX_TREATMENT_COUNT = 10


@dataclass(frozen=True)
class Catalogue:
    organisation: Organisation
    # The locations that take appointments. Empty if no treatment type or no member is bookable.
    locations: Sequence[Location]
    treatment_types: Sequence[TreatmentType]
    staff: Sequence[BookableMember]
    stay_locations: Sequence[Location]

    @property
    def path(self) -> str:
        return build_booking_path(self.organisation)

    @property
    def stay_kinds(self) -> list[StayKind]:
        offered_kinds = self.organisation.booking_stay_kinds if self.stay_locations else []
        return [kind for kind in StayKind if kind in offered_kinds]

    @property
    def offers_home_visits(self) -> bool:
        return BusinessType.FREELANCE_VET in self.organisation.business_types

    def describe_price(self, price_minor: int | None) -> str:
        """Return a suffix for a list item's subtitle. Empty unless the owner shows prices."""
        organisation = self.organisation
        is_shown = organisation.are_prices_shown_online and Module.BILLING in organisation.modules
        if not (is_shown and price_minor):
            return ""
        return f" · from {organisation.format_amount(price_minor)}"

    def find_location(self, location_id: UUID | None) -> Location | None:
        """location_id may be omitted when there is only one location."""
        if location_id is None and len(self.locations) == 1:
            return self.locations[0]
        return next((location for location in self.locations if location.id == location_id), None)

    def get_location_name(self, location: Location) -> str:
        """A location's own name is shown only if the visitor has a choice of locations."""
        return location.name if len(self.locations) > 1 else self.organisation.name

    def find_member(self, membership_id: UUID | None) -> BookableMember | None:
        return next(
            (member for member in self.staff if member.membership_id == membership_id), None
        )


@dataclass(frozen=True)
class Selection:
    catalogue: Catalogue
    location: Location
    treatment_types: Sequence[TreatmentType]
    # Those of a second animal, whose appointment follows the first with the same member.
    second_treatment_types: Sequence[TreatmentType] = ()
    # None if the visitor accepts anyone.
    member: BookableMember | None = None

    @property
    def staff_user_ids(self) -> list[UUID]:
        members = [self.member] if self.member else self.catalogue.staff
        return [member.user_id for member in members]

    @property
    def treatment_types_per_animal(self) -> list[Sequence[TreatmentType]]:
        return [rows for rows in (self.treatment_types, self.second_treatment_types) if rows]

    @property
    def total_minutes(self) -> int:
        treatment_types = [*self.treatment_types, *self.second_treatment_types]
        return sum(treatment_type.default_minutes for treatment_type in treatment_types)

    @property
    def duration(self) -> timedelta:
        return timedelta(minutes=self.total_minutes)

    def build_url(self, step_path: str = "", **parameters: str | UUID | None) -> str:
        """parameters replace those of the selection, and None removes one."""
        values = {
            "locationId": self.location.id,
            "treatmentTypeId": [treatment_type.id for treatment_type in self.treatment_types],
            "secondTreatmentTypeId": [row.id for row in self.second_treatment_types],
            "staffId": self.member.membership_id if self.member else None,
            **parameters,
        }
        query = {name: value for name, value in values.items() if value is not None}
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
    ).all()
    treatment_types = db_session.scalars(
        select(TreatmentType)
        .filter_by(org_id=organisation.id, deleted_at=None, active=True, is_bookable_online=True)
        .order_by(TreatmentType.created_at, TreatmentType.name)
    ).all()
    staff = list_bookable_staff(db_session, org_id=organisation.id)
    locations = [location for location in all_locations if _has_bookable_hours(location)]
    catalogue = Catalogue(
        organisation,
        locations if treatment_types and staff else [],
        treatment_types,
        staff,
        _list_stay_locations(db_session, organisation, all_locations),
    )
    has_offer = catalogue.locations or catalogue.stay_kinds
    if not (organisation.is_online_booking_enabled and has_offer):
        raise NotFoundError(
            "online_booking_closed", f"slug={slug} has online booking off, or nothing to book"
        )
    return catalogue


def resolve_selection(
    catalogue: Catalogue,
    *,
    location_id: UUID | None,
    treatment_type_ids: Sequence[UUID],
    second_treatment_type_ids: Sequence[UUID],
    staff_id: UUID | None,
) -> Selection:
    location = catalogue.find_location(location_id)
    if location is None:
        raise InvalidFieldError("locationId", f"locationId={location_id} is not bookable")
    member = catalogue.find_member(staff_id)
    if staff_id is not None and member is None:
        raise InvalidFieldError("staffId", f"staffId={staff_id} is not bookable")
    if not treatment_type_ids:
        raise InvalidFieldError("treatmentTypeId", "treatmentTypeId is required")
    return Selection(
        catalogue,
        location,
        _resolve_treatment_types(catalogue, "treatmentTypeId", treatment_type_ids),
        _resolve_treatment_types(catalogue, "secondTreatmentTypeId", second_treatment_type_ids),
        member,
    )


def _resolve_treatment_types(
    catalogue: Catalogue, field_name: str, treatment_type_ids: Sequence[UUID]
) -> list[TreatmentType]:
    requested_ids = set(treatment_type_ids)
    if len(requested_ids) > MAX_TREATMENT_COUNT:
        raise InvalidFieldError(field_name, f"{field_name} exceeds max_count={MAX_TREATMENT_COUNT}")
    treatment_types = [row for row in catalogue.treatment_types if row.id in requested_ids]
    if len(treatment_types) < len(requested_ids):
        raise InvalidFieldError(field_name, f"A {field_name} is not bookable")
    return treatment_types


def _list_stay_locations(
    db_session: Session, organisation: Organisation, locations: Sequence[Location]
) -> list[Location]:
    if Module.BOARDING not in organisation.modules:
        return []
    boxes = select(Box.location_id).filter_by(org_id=organisation.id, deleted_at=None, active=True)
    location_ids = set(db_session.scalars(boxes))
    return [location for location in locations if location.id in location_ids]


def _has_bookable_hours(location: Location) -> bool:
    return any(rule["kind"] == HoursKind.BOOKABLE for rule in location.hours_rules)
