import random
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.demo.builder import DemoOrganisation
from dev.demo.oakfield.boarding import BoardingStay
from dev.demo.oakfield.day_plan import (
    BOARDER_SLOTS,
    Slot,
    plan_active_bookings,
    plan_lapsed_bookings,
)
from dev.demo.oakfield.households import Households
from dev.demo.oakfield.period import DAY_OFFSETS
from dev.demo.oakfield.staff import HOLIDAYS, Staff
from dev.demo.visit_progress import set_visit_progress
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus

MIN_INTERVAL_BEFORE_DEPARTURE = timedelta(minutes=90)
# For each weekday, starting with today's: the share of a full day's slots that is booked.
BOOKED_SHARES = [1, 0.75, 0.9, 0.65, 0.85, 0.95, 0.8]
PAST_STATUS_WEIGHTS = {
    AppointmentStatus.DONE: 96,
    AppointmentStatus.CANCELLED: 2,
    AppointmentStatus.NOSHOW: 2,
}
NOTES_BY_TREATMENT_NAME = {
    "Full groom": [
        "10 mm body, round face, ears left long.",
        "13 mm all over, teddy bear head.",
        "Matted under the legs, so 6 mm this time.",
    ],
    "Cut": ["7 mm body, legs scissored.", "Same length as last time, shorter round the eyes."],
    "Deshed": ["Heavy moult.", "Coat in good condition.", "", ""],
    "Brush-out": ["Some knots behind the ears.", "", "", "", ""],
}


class Visit(NamedTuple):
    animal: Animal
    slot: Slot
    day_offset: int


def add_appointments(
    business: DemoOrganisation,
    staff: Staff,
    households: Households,
    boarding_stays: list[BoardingStay],
) -> None:
    bookings = plan_active_bookings(households.active) + plan_lapsed_bookings(households.lapsed)
    visits = [
        Visit(animal, slot, day_offset)
        for animal, slot, day_offsets in bookings
        for day_offset in day_offsets
    ]
    series_ids = {(animal, slot): uuid4() for animal, slot, _day_offsets in bookings}
    generator = random.Random(6)
    for animal, slot, day_offset in visits + _plan_boarder_visits(business, boarding_stays, visits):
        is_booked = generator.random() < BOOKED_SHARES[day_offset % 7]
        if not is_booked or day_offset in HOLIDAYS[slot.groomer_name]:
            continue
        appointment = business.add_appointment(
            animal,
            staff.groomers_by_name[slot.groomer_name],
            business.get_instant(day_offset, slot.clock_time),
            slot.treatment_names,
            series_id=series_ids.get((animal, slot)),
        )
        if day_offset < 0:
            _set_outcome(generator, appointment, slot)
        if appointment.status in (AppointmentStatus.BOOKED, AppointmentStatus.DONE):
            set_visit_progress(appointment)


def _plan_boarder_visits(
    business: DemoOrganisation, boarding_stays: list[BoardingStay], regular_visits: list[Visit]
) -> list[Visit]:
    """Give each boarder the latest free slot after its arrival date and before its departure."""
    booked_days = {(visit.animal, visit.day_offset) for visit in regular_visits}
    free_slots = {day_offset: list(BOARDER_SLOTS) for day_offset in DAY_OFFSETS}
    visits = []
    for stay, animal, day_offsets in sorted(boarding_stays, key=lambda stay: len(stay.day_offsets)):
        latest_start = stay.planned_out - MIN_INTERVAL_BEFORE_DEPARTURE
        for day_offset in reversed(day_offsets[1:]):
            slots = [
                slot
                for slot in free_slots.get(day_offset, [])
                if business.get_instant(day_offset, slot.clock_time) <= latest_start
            ]
            if slots and (animal, day_offset) not in booked_days:
                free_slots[day_offset].remove(slots[0])
                visits.append(Visit(animal, slots[0], day_offset))
                break
    return visits


def _set_outcome(generator: random.Random, appointment: Appointment, slot: Slot) -> None:
    [appointment.status] = generator.choices(
        list(PAST_STATUS_WEIGHTS), list(PAST_STATUS_WEIGHTS.values())
    )
    for name in slot.treatment_names:
        if appointment.status == AppointmentStatus.DONE and name in NOTES_BY_TREATMENT_NAME:
            appointment.notes = generator.choice(NOTES_BY_TREATMENT_NAME[name])
