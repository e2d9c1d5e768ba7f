from functools import partial
from typing import NamedTuple

from dev.demo.builder import DemoOrganisation
from faunaday.core.enums import Permission, Role
from faunaday.models.time_off import TimeOff
from faunaday.models.user import User

# Groomer -> the day offsets of their holiday, on which they have no appointment.
HOLIDAYS = {"Anna": range(-38, -33), "Ben": range(-24, -19), "Cara": range(9, 13)}
LATE_START_HOURS = [{"weekday": weekday, "from": "10:00", "to": "18:00"} for weekday in range(7)]


class Staff(NamedTuple):
    groomers_by_name: dict[str, User]
    kennel_hands: list[User]


def add_staff(business: DemoOrganisation, owner: User) -> Staff:
    """Only the members with an example.com address are listed as test logins."""
    ben = business.add_member(
        "Ben Carter", "ben@example.com", Role.OPERATOR, [Permission.GROOMING, Permission.BILLING]
    )
    cara = business.add_member(
        "Cara Doyle",
        "cara@example.org",
        Role.OPERATOR,
        [Permission.GROOMING],
        working_hours=LATE_START_HOURS,
    )
    add_kennel_hand = partial(business.add_member, takes_appointments=False)
    kennel_hands = [
        add_kennel_hand("Dev Nair", "dev@example.com", Role.OPERATOR, [Permission.BOARDING]),
        add_kennel_hand("Ellie Stokes", "ellie@example.org", Role.MANAGER),
        add_kennel_hand("Femi Lawal", "femi@example.org", Role.OPERATOR, [Permission.BOARDING]),
    ]
    return Staff({"Anna": owner, "Ben": ben, "Cara": cara}, kennel_hands)


def add_time_off(business: DemoOrganisation, staff: Staff) -> None:
    for groomer_name, day_offsets in HOLIDAYS.items():
        business.add_record(
            TimeOff(
                staff_user_id=staff.groomers_by_name[groomer_name].id,
                start=business.get_instant(day_offsets.start, "00:00"),
                end=business.get_instant(day_offsets.stop, "00:00"),
                reason="Holiday",
            )
        )
    # Overlaps Ben's last appointment today, which therefore has to be reassigned.
    business.add_record(
        TimeOff(
            staff_user_id=staff.groomers_by_name["Ben"].id,
            start=business.get_instant(0, "14:30"),
            end=business.get_instant(0, "18:00"),
            reason="Dentist",
        )
    )
