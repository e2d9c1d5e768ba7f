from uuid import uuid4

from sqlalchemy.orm import Session

from dev.demo.billing import DemoPrices, add_ledger, enable_billing
from dev.demo.booking_requests import DemoRequest, add_booking_requests
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.oakfield.appointments import add_appointments
from dev.demo.oakfield.boarding import add_boarding
from dev.demo.oakfield.care import add_care_records
from dev.demo.oakfield.daycare import add_daycare
from dev.demo.oakfield.households import add_households
from dev.demo.oakfield.staff import add_staff, add_time_off
from dev.demo.oakfield.treatments import add_treatment_types
from dev.demo.oakfield.vaccinations import add_vaccinations
from faunaday.core.intervals import TimeInterval
from faunaday.models.animal import Species
from faunaday.models.organisation import BusinessType
from faunaday.models.stay import StayKind
from faunaday.online_booking.creation import create_stay_requests
from faunaday.online_booking.stay_form import RequestedStay
from faunaday.online_booking.visitor_form import VisitorDetails

RETURNING_VISITOR = VisitorDetails(
    first_name="Hannah",
    last_name="Clarke",
    email="hannah.clarke@example.org",
    animal_name="Crumble",
    species=Species.DOG,
    breed="Cockapoo",
    notes="She rolled in something on our walk.",
)
NEW_VISITOR = VisitorDetails(
    first_name="Tomasz",
    last_name="Wójcik",
    email="tomasz@example.org",
    phone="07700 900991",
    animal_name="Rocky",
    species=Species.DOG,
    breed="German Shepherd",
)
PRICES = DemoPrices(
    {
        "Bath": 2000,
        "Cut": 3200,
        "Nails": 800,
        "Deshed": 3500,
        "Full groom": 4800,
        "Tidy-up": 2200,
        "Brush-out": 1800,
    },
    night=2500,
    daycare=2000,
)
REQUESTS = [
    DemoRequest(RETURNING_VISITOR, {"Bath", "Nails"}, day_offset=1, clock_time="12:00"),
    DemoRequest(NEW_VISITOR, {"Deshed"}, day_offset=3, clock_time="16:45"),
]
BOARDING_VISITOR = VisitorDetails(
    first_name="Imogen",
    last_name="Hartley",
    email="imogen@example.org",
    phone="07700 900992",
    animal_name="Fern",
    species=Species.DOG,
    breed="Whippet",
    notes="They sleep in one bed, and we’ll bring their food.",
)


def create_oakfield(db_session: Session) -> None:
    owner = get_or_create_user(db_session, "Anna Whitfield", "anna@example.com")
    business = DemoOrganisation(
        db_session,
        name="Oakfield Pets",
        business_types=[BusinessType.GROOMING, BusinessType.BOARDING],
        location_name="Oakfield Lane",
        address="Oakfield Lane, Boughton Lees, Ashford",
        owner=owner,
    )
    add_treatment_types(business)
    enable_billing(business, PRICES)
    staff = add_staff(business, owner)
    households = add_households(business)
    boarding_stays = add_boarding(business, households.boarders)
    add_daycare(business, households.daycare_regulars)
    add_care_records(business, boarding_stays, authors=staff.kennel_hands)
    add_vaccinations(business, households.list_animals(), boarding_stays)
    add_time_off(business, staff)
    add_appointments(business, staff, households, boarding_stays)
    add_booking_requests(business, REQUESTS)
    add_ledger(business, unpaid_indexes={24, 47, 66, 90})
    _add_stay_request(business)


def _add_stay_request(business: DemoOrganisation) -> None:
    stay = RequestedStay(
        StayKind.BOARDING,
        business.location,
        TimeInterval(business.get_instant(20, "09:00"), business.get_instant(23, "17:00")),
        [BOARDING_VISITOR, BOARDING_VISITOR.model_copy(update={"animal_name": "Moss"})],
    )
    create_stay_requests(business.db_session, request_id=uuid4(), stay=stay)
