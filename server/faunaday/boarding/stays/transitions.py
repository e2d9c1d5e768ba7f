"""Check-in, check-out and cancellation. Two devices may record the same event."""

from datetime import datetime

from sqlalchemy.orm import Session

from faunaday.boarding.register.entries import add_register_entry
from faunaday.boarding.stays.carry_over import carry_over_medicines
from faunaday.boarding.stays.rules import is_transition_allowed
from faunaday.core.errors import ConflictError
from faunaday.core.time import clamp_to_now
from faunaday.models.stay import RegisterEvent, Stay, StayStatus


def check_in_stay(db_session: Session, *, stay: Stay, occurred_at: datetime | None) -> None:
    checked_in_at = clamp_to_now(occurred_at)
    follows_check_out = stay.checked_out_at is not None and checked_in_at >= stay.checked_out_at
    if stay.checked_in_at is None or follows_check_out:
        _change_status(stay, StayStatus.IN)
        stay.checked_in_at = checked_in_at
        add_register_entry(db_session, stay=stay, event=RegisterEvent.IN)
    elif not _is_corrected(stay, RegisterEvent.IN):
        stay.checked_in_at = min(stay.checked_in_at, checked_in_at)


def check_out_stay(db_session: Session, *, stay: Stay, occurred_at: datetime | None) -> None:
    checked_out_at = clamp_to_now(occurred_at)
    # The two times may come from devices whose clocks disagree.
    checked_out_at = max(checked_out_at, stay.checked_in_at or checked_out_at)
    if stay.checked_out_at is None:
        _change_status(stay, StayStatus.OUT)
        stay.checked_out_at = checked_out_at
        add_register_entry(db_session, stay=stay, event=RegisterEvent.OUT)
        carry_over_medicines(db_session, stay=stay)
    elif not _is_corrected(stay, RegisterEvent.OUT):
        stay.checked_out_at = min(stay.checked_out_at, checked_out_at)


def cancel_stay(*, stay: Stay) -> None:
    if stay.status != StayStatus.CANCELLED:
        _change_status(stay, StayStatus.CANCELLED)
    stay.animal_deleted_at = None


def _is_corrected(stay: Stay, event: RegisterEvent) -> bool:
    return any(correction["event"] == event for correction in stay.corrections)


def _change_status(stay: Stay, next_status: StayStatus) -> None:
    if not is_transition_allowed(stay.status, next_status):
        raise ConflictError(
            "invalid_stay_transition",
            f"stay_id={stay.id} cannot move from status={stay.status} to status={next_status}",
        )
    stay.status = next_status
