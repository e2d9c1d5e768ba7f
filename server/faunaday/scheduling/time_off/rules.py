from uuid import UUID

from faunaday.models.time_off import TimeOff


def is_time_off_applicable(time_off: TimeOff, *, location_id: UUID, staff_user_id: UUID) -> bool:
    """A person's absence applies at every location; a closure applies to every person."""
    if time_off.staff_user_id is not None:
        return time_off.staff_user_id == staff_user_id
    return time_off.location_id == location_id
