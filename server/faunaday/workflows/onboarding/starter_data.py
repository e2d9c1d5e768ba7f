"""Editable defaults that let a new organisation book without visiting Settings."""

from collections.abc import Iterable, Sequence
from itertools import cycle
from uuid import UUID

from faunaday.models.animal import Species
from faunaday.models.location import HoursKind, StoredHoursRule
from faunaday.models.organisation import BusinessType
from faunaday.models.treatment_type import TreatmentType

_TREATMENT_COLORS = (
    "#1A8FA1",
    "#7C6BD6",
    "#D9803B",
    "#3E9F6B",
    "#D1608A",
    "#4A7FD6",
    "#A98A2B",
    "#7A8799",
)

_TREATMENT_MINUTES = {
    BusinessType.GROOMING: {"Bath": 30, "Cut": 45, "Nails": 15, "Deshed": 45},
    BusinessType.BOARDING: {"Meet and greet": 30, "Trial visit": 60},
    BusinessType.BREEDER: {"Buyer visit": 60, "Health check": 30},
    BusinessType.CLINIC: {"Consultation": 20, "Vaccination": 15, "Check-up": 15, "Surgery": 90},
    BusinessType.PHYSIO: {"Assessment": 60, "Physio session": 45, "Hydrotherapy": 30},
    BusinessType.FREELANCE_VET: {"Consultation": 30, "Vaccination": 15, "Check-up": 20},
}

_BOOKING_SPECIES = {
    BusinessType.GROOMING: {Species.DOG, Species.CAT},
    BusinessType.BOARDING: {Species.DOG, Species.CAT},
    BusinessType.BREEDER: {Species.DOG, Species.CAT},
    BusinessType.CLINIC: set(Species),
    BusinessType.PHYSIO: {Species.DOG, Species.CAT, Species.HORSE},
    BusinessType.FREELANCE_VET: set(Species),
}

_MONDAY_TO_SATURDAY = range(6)
_MONDAY_TO_SUNDAY = range(7)
_TYPES_OPEN_ON_SUNDAY = frozenset({BusinessType.BOARDING, BusinessType.BREEDER})


def build_starter_treatment_types(
    org_id: UUID, business_types: Iterable[BusinessType]
) -> list[TreatmentType]:
    minutes_by_name: dict[str, int] = {}
    for business_type in business_types:
        minutes_by_name.update(_TREATMENT_MINUTES[business_type])
    return [
        TreatmentType(org_id=org_id, name=name, default_minutes=minutes, color_hex=color_hex)
        for (name, minutes), color_hex in zip(minutes_by_name.items(), cycle(_TREATMENT_COLORS))
    ]


def list_starter_booking_species(business_types: Sequence[BusinessType]) -> list[Species]:
    return [
        species
        for species in Species
        if any(species in _BOOKING_SPECIES[business_type] for business_type in business_types)
    ]


def build_starter_hours(business_types: Iterable[BusinessType]) -> list[StoredHoursRule]:
    """Include Sunday only if all of business_types work then, as it becomes bookable online."""
    is_open_on_sunday = _TYPES_OPEN_ON_SUNDAY.issuperset(business_types)
    weekdays = _MONDAY_TO_SUNDAY if is_open_on_sunday else _MONDAY_TO_SATURDAY
    rules: list[StoredHoursRule] = []
    for weekday in weekdays:
        rules.append(
            {"kind": HoursKind.OPENING, "weekday": weekday, "from": "08:00", "to": "19:00"}
        )
        rules.append(
            {"kind": HoursKind.BOOKABLE, "weekday": weekday, "from": "09:00", "to": "18:00"}
        )
    return rules
