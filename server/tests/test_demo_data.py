"""The demo data is written without the services, so these tests check it against their rules."""

from collections import Counter, defaultdict
from datetime import datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select
from time_machine import travel

from dev.demo.builder import DEMO_TIMEZONE
from dev.demo.seed import seed_demo_data
from faunaday.core.database import Database
from faunaday.core.time import to_local_date
from faunaday.identity.locations.rules import list_hours_intervals
from faunaday.models.appointment import Appointment
from faunaday.models.booking_request import BookingRequest
from faunaday.models.charge import Charge
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord
from faunaday.models.location import HoursKind, Location
from faunaday.models.organisation import Organisation
from faunaday.models.payment import Payment
from faunaday.models.stay import Stay
from tests.fixtures.databases import copy_database, requires_sqlite

pytestmark = requires_sqlite

SUNDAY_EVENING = "2027-03-28 23:30"
OTHER_TIMES = ["2027-01-04 00:10", "2027-05-04 10:20", "2027-10-30 15:00"]


@pytest.fixture(
    scope="module",
    params=[
        SUNDAY_EVENING,
        *(pytest.param(time, marks=pytest.mark.extended) for time in OTHER_TIMES),
    ],
)
def now(request):
    return datetime.fromisoformat(request.param).replace(tzinfo=ZoneInfo(DEMO_TIMEZONE))


@pytest.fixture(scope="module")
def db_session(now, tmp_path_factory, template_settings):
    with copy_database(template_settings, tmp_path_factory.mktemp("demo") / "data") as settings:
        database = Database(settings.get_database_url())
        with travel(now.timestamp()):
            seed_demo_data(database, settings)
        with database.begin_read() as db_session:
            yield db_session
        database.engine.dispose()


@pytest.fixture
def list_oakfield_records(db_session):
    org_id = db_session.scalars(select(Organisation.id).filter_by(name="Oakfield Pets")).one()
    return lambda model: db_session.scalars(select(model).filter_by(org_id=org_id)).all()


def to_date(instant):
    return to_local_date(instant, DEMO_TIMEZONE)


def list_overlaps(keyed_intervals):
    """Return the key of each (key, start, end) that overlaps the next one with the same key."""
    return [
        key
        for (key, _, end), (next_key, next_start, _) in pairwise(sorted(keyed_intervals))
        if key == next_key and next_start < end
    ]


def test_oakfield_has_15_appointments_today(list_oakfield_records, now):
    counts_by_date = Counter(to_date(row.start) for row in list_oakfield_records(Appointment))

    assert counts_by_date[now.date()] == 15


@pytest.mark.parametrize("organisation_name", ["Suds & Snips", "Haddad Vet", "Stride Physio"])
def test_small_business_has_at_least_5_appointments_today(db_session, now, organisation_name):
    starts = db_session.scalars(
        select(Appointment.start)
        .join(Organisation, Organisation.id == Appointment.org_id)
        .where(Organisation.name == organisation_name)
    )

    assert Counter(map(to_date, starts))[now.date()] >= 5


def test_oakfield_has_18_arrivals_today(list_oakfield_records, now):
    counts_by_date = Counter(to_date(stay.planned_in) for stay in list_oakfield_records(Stay))

    assert counts_by_date[now.date()] == 18


def test_oakfield_daycare_count_differs_by_weekday(list_oakfield_records):
    stays = [stay for stay in list_oakfield_records(Stay) if stay.kind == "daycare"]
    counts_by_date = Counter(to_date(stay.planned_in) for stay in stays)

    assert len(set(counts_by_date.values())) == 7


def test_oakfield_has_one_overdue_guest(list_oakfield_records, now):
    guests = [stay for stay in list_oakfield_records(Stay) if stay.status == "in"]

    assert sum(to_date(stay.planned_out) < now.date() for stay in guests) == 1


def test_oakfield_has_pending_appointment_and_stay_requests(list_oakfield_records):
    requests = list_oakfield_records(BookingRequest)

    assert {(row.status, row.stay_kind) for row in requests} == {
        ("pending", None),
        ("pending", "boarding"),
    }


def test_oakfield_has_one_expired_vaccination(list_oakfield_records, now):
    assert sum(row.next_due_on < now.date() for row in list_oakfield_records(HealthRecord)) == 1


def test_boarders_of_different_clients_never_share_a_box(db_session):
    client_ids_by_box_date = defaultdict(set)
    for stay in db_session.scalars(select(Stay).filter_by(kind="boarding")):
        first_date, last_date = to_date(stay.planned_in), to_date(stay.planned_out)
        for day_index in range((last_date - first_date).days + 1):
            client_ids_by_box_date[stay.box_id, first_date + timedelta(day_index)].add(
                stay.client_id
            )

    assert {len(client_ids) for client_ids in client_ids_by_box_date.values()} == {1}


def test_stays_of_one_animal_do_not_overlap(db_session):
    rows = db_session.execute(select(Stay.animal_id, Stay.planned_in, Stay.planned_out))

    assert list_overlaps(rows) == []


@pytest.mark.parametrize("key_column", [Appointment.staff_user_id, Appointment.animal_id], ids=str)
def test_appointments_do_not_overlap(db_session, key_column):
    rows = db_session.execute(select(key_column, Appointment.start, Appointment.end))

    assert list_overlaps(rows) == []


def test_appointments_are_inside_opening_hours(db_session):
    statement = select(Appointment, Location).join(Location, Location.id == Appointment.location_id)
    for appointment, location in db_session.execute(statement):
        intervals = list_hours_intervals(location, HoursKind.OPENING, to_date(appointment.start))

        assert any(
            start <= appointment.start and appointment.end <= end for start, end in intervals
        )


def test_balances_equal_charges_minus_payments(db_session):
    balances = Counter()
    for model, sign in ((Charge, 1), (Payment, -1)):
        for entry in db_session.scalars(select(model)):
            balances[entry.client_id] += sign * entry.amount_minor

    expected = {client_id: balance for client_id, balance in balances.items() if balance}
    clients = db_session.scalars(select(Client).where(Client.balance_minor != 0))
    assert {client.id: client.balance_minor for client in clients} == expected != {}
