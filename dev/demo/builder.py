"""Building blocks for the demo organisations. Dates are relative to today."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from functools import cache
from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.letterheads import CREDENTIALS_BY_EMAIL, add_letterhead
from faunaday.access.permissions import get_default_permissions
from faunaday.core.enums import Permission, Role
from faunaday.core.models import SyncedRecord
from faunaday.core.time import get_current_time, to_instant, to_local_date
from faunaday.identity.auth.passwords import hash_password
from faunaday.identity.auth.users import create_user, find_user
from faunaday.identity.locations.rules import parse_clock_time
from faunaday.identity.locations.schemas import LocationCreate
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentItem, AppointmentStatus
from faunaday.models.client import Client
from faunaday.models.location import HoursKind, Location
from faunaday.models.membership import Membership
from faunaday.models.organisation import BusinessType
from faunaday.models.treatment_type import TreatmentType
from faunaday.models.user import User
from faunaday.scheduling.appointments.rules import calculate_end
from faunaday.workflows.onboarding.schemas import OrganisationCreate
from faunaday.workflows.onboarding.service import create_organisation

DEMO_PASSWORD = "faunaday-demo"
DEMO_TIMEZONE = "Europe/London"
DEFAULT_HOURS = [(HoursKind.OPENING, "08:00", "19:00"), (HoursKind.BOOKABLE, "09:00", "18:00")]

RecordT = TypeVar("RecordT", bound=SyncedRecord)


@cache
def _get_password_hash() -> str:
    return hash_password(DEMO_PASSWORD, rounds=4)


def get_or_create_user(db_session: Session, display_name: str, email: str) -> User:
    user = find_user(db_session, email=email) or create_user(
        db_session, email=email, display_name=display_name, password_hash=_get_password_hash()
    )
    user.is_email_confirmed = True
    return user


class DemoOrganisation:
    def __init__(
        self,
        db_session: Session,
        *,
        name: str,
        business_types: list[BusinessType],
        location_name: str,
        address: str,
        owner: User,
    ) -> None:
        self.db_session = db_session
        self.today = to_local_date(get_current_time(), DEMO_TIMEZONE)
        location = LocationCreate(name=location_name, timezone=DEMO_TIMEZONE, address=address)
        values = OrganisationCreate(
            name=name, country_code="GB", business_types=business_types, location=location
        )
        self.organisation = create_organisation(db_session, owner=owner, values=values)
        add_letterhead(self.organisation)
        membership = db_session.scalars(select(Membership).filter_by(org_id=values.id)).one()
        membership.credentials = CREDENTIALS_BY_EMAIL.get(owner.email)
        # An established business, which no longer sees the set-up list.
        self.organisation.created_at = self.get_instant(-400, "09:00")
        self.location = db_session.scalars(select(Location).filter_by(org_id=values.id)).one()
        self.treatment_types = {
            treatment_type.name: treatment_type
            for treatment_type in db_session.scalars(
                select(TreatmentType).filter_by(org_id=values.id)
            )
        }
        self.set_daily_hours(DEFAULT_HOURS)

    def set_daily_hours(self, hours: Sequence[tuple[HoursKind, str, str]]) -> None:
        """Every weekday is open, because the demo's today can be any of them."""
        self.location.hours_rules = [
            {"kind": kind, "weekday": weekday, "from": from_time, "to": to_time}
            for weekday in range(7)
            for kind, from_time, to_time in hours
        ]

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, clock_time: str) -> datetime:
        return to_instant(self.get_date(day_offset), parse_clock_time(clock_time), DEMO_TIMEZONE)

    def add_record(self, record: RecordT) -> RecordT:
        record.id = uuid4()
        record.org_id = self.organisation.id
        self.db_session.add(record)
        return record

    def add_member(
        self,
        display_name: str,
        email: str,
        role: Role,
        extra_permissions: Sequence[Permission] = (),
        **fields: Any,
    ) -> User:
        user = get_or_create_user(self.db_session, display_name, email)
        permissions = [
            *get_default_permissions(role, self.organisation.modules),
            *extra_permissions,
        ]
        self.add_record(
            Membership(
                user_id=user.id,
                display_name=display_name,
                email=email,
                is_email_confirmed=True,
                role=role,
                permissions=permissions,
                **fields,
            )
        )
        return user

    def add_client(self, full_name: str, phone: str, **fields: Any) -> Client:
        first_name, last_name = full_name.split(" ", 1)
        return self.add_record(
            Client(first_name=first_name, last_name=last_name, phone=phone, **fields)
        )

    def add_appointment(
        self,
        animal: Animal,
        staff_user: User,
        start: datetime,
        treatment_names: Sequence[str],
        **fields: Any,
    ) -> Appointment:
        treatment_types = [self.treatment_types[name] for name in treatment_names]
        items = [
            AppointmentItem(
                treatment_type_id=treatment_type.id,
                minutes=treatment_type.default_minutes,
                order=index,
                price_minor=treatment_type.price_minor,
            )
            for index, treatment_type in enumerate(treatment_types)
        ]
        end = calculate_end(start, (item.minutes for item in items))
        fields.setdefault(
            "status",
            AppointmentStatus.DONE if end < get_current_time() else AppointmentStatus.BOOKED,
        )
        fields.setdefault("client_id", animal.client_id)
        return self.add_record(
            Appointment(
                location_id=self.location.id,
                animal_id=animal.id,
                staff_user_id=staff_user.id,
                start=start,
                end=end,
                items=items,
                **fields,
            )
        )
