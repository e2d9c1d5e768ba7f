"""The salon's 15 daily slots, and the regular who has each of them on a given day."""

from collections.abc import Iterator
from itertools import chain, product
from typing import NamedTuple

from dev.demo.oakfield.households import Household
from dev.demo.oakfield.period import DAY_OFFSETS
from faunaday.models.animal import Animal, Species


class Slot(NamedTuple):
    groomer_name: str
    clock_time: str
    treatment_names: tuple[str, ...]


class Rotation(NamedTuple):
    """Daily slots whose animals each return after interval_days."""

    interval_days: int
    needs_clipping: bool
    slots: list[Slot]


class StandingBooking(NamedTuple):
    animal: Animal
    slot: Slot
    day_offsets: range


ROTATIONS = [
    Rotation(42, needs_clipping=True, slots=[Slot("Anna", "09:00", ("Full groom",))]),
    Rotation(
        28,
        needs_clipping=True,
        slots=[
            Slot("Ben", "09:00", ("Full groom", "Nails")),
            Slot("Anna", "10:30", ("Bath", "Cut")),
        ],
    ),
    Rotation(14, needs_clipping=True, slots=[Slot("Anna", "13:00", ("Bath", "Tidy-up"))]),
    Rotation(
        14,
        needs_clipping=False,
        slots=[
            Slot("Cara", "10:00", ("Deshed",)),
            Slot("Ben", "11:45", ("Nails",)),
            Slot("Ben", "13:00", ("Bath", "Deshed")),
        ],
    ),
    Rotation(
        7,
        needs_clipping=False,
        slots=[
            Slot("Cara", "11:00", ("Bath", "Brush-out")),
            Slot("Cara", "14:00", ("Bath", "Brush-out")),
            Slot("Anna", "14:30", ("Bath", "Brush-out")),
            Slot("Ben", "15:30", ("Brush-out",)),
            Slot("Cara", "16:15", ("Bath", "Brush-out")),
        ],
    ),
]
BOARDER_SLOTS = [
    Slot("Ben", "11:00", ("Bath",)),
    Slot("Cara", "12:15", ("Nails",)),
    Slot("Anna", "16:00", ("Bath", "Nails")),
]
LAPSED_SLOT = Slot("Ben", "16:15", ("Full groom",))
LAPSED_INTERVAL_DAYS = 21


def plan_active_bookings(households: list[Household]) -> list[StandingBooking]:
    """Fill every slot of ROTATIONS on every day, giving each animal at most one booking."""
    clipped_animals = _iterate_animals(households, needs_clipping=True)
    # The rotations that need clipping come first. The animals that remain join the others.
    other_animals = chain(_iterate_animals(households, needs_clipping=False), clipped_animals)
    bookings = []
    for interval_days, needs_clipping, slots in ROTATIONS:
        animals = clipped_animals if needs_clipping else other_animals
        for day_index, slot in product(range(interval_days), slots):
            bookings.append(
                StandingBooking(next(animals), slot, DAY_OFFSETS[day_index::interval_days])
            )
    return bookings


def plan_lapsed_bookings(households: list[Household]) -> list[StandingBooking]:
    """Each animal came three times, and is now past its usual interval."""
    return [
        StandingBooking(
            household.animals[0], LAPSED_SLOT, DAY_OFFSETS[2 * index :: LAPSED_INTERVAL_DAYS][:3]
        )
        for index, household in enumerate(households)
    ]


def _iterate_animals(households: list[Household], *, needs_clipping: bool) -> Iterator[Animal]:
    """Cats come first, which keeps them out of the last rotation's weekly baths."""
    for household in sorted(households, key=lambda item: item.breed.species != Species.CAT):
        if household.breed.needs_clipping == needs_clipping:
            yield from household.animals
