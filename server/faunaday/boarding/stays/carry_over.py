"""Offers a finished stay's medicines to a reservation that was made before they were added."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.models.health_record import normalise_name
from faunaday.models.stay import CareKind, Stay, StayStatus, StoredCareLine


def carry_over_medicines(db_session: Session, *, stay: Stay) -> None:
    """Add, unconfirmed, the medicines that the animal's next reservation lacks."""
    medicines = [line for line in stay.care_lines if line["kind"] == CareKind.MEDICINE]
    next_stay = _find_next_reservation(db_session, stay) if medicines else None
    if next_stay is None:
        return
    ids = {line["id"] for line in next_stay.care_lines}
    names = {normalise_name(line["name"]) for line in next_stay.care_lines}
    missing_lines: list[StoredCareLine] = [
        {**line, "confirmed_at": None}
        for line in medicines
        if line["id"] not in ids and normalise_name(line["name"]) not in names
    ]
    if missing_lines:
        next_stay.care_lines = [*next_stay.care_lines, *missing_lines]


def _find_next_reservation(db_session: Session, stay: Stay) -> Stay | None:
    return db_session.scalar(
        select(Stay)
        .filter_by(
            org_id=stay.org_id,
            animal_id=stay.animal_id,
            status=StayStatus.RESERVED,
            deleted_at=None,
        )
        .where(Stay.planned_in > stay.planned_in)
        .order_by(Stay.planned_in)
        .limit(1)
    )
