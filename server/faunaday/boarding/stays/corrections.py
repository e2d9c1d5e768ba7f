"""The only way to change a recorded check-in or check-out time."""

from datetime import datetime

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.schemas import StayCorrectionCreate
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.time import get_current_time
from faunaday.models.stay import RegisterEvent, Stay, StoredStayCorrection

_FIELD_NAMES = {RegisterEvent.IN: "checkedInAt", RegisterEvent.OUT: "checkedOutAt"}


def correct_stay(context: RequestContext, *, stay: Stay, values: StayCorrectionCreate) -> None:
    if values.checked_in_at is None and values.checked_out_at is None:
        raise InvalidFieldError("checkedInAt", "checkedInAt or checkedOutAt is required")
    if values.checked_in_at is not None:
        _add_correction(context, stay, RegisterEvent.IN, values.checked_in_at, values.reason)
        stay.checked_in_at = values.checked_in_at
    if values.checked_out_at is not None:
        _add_correction(context, stay, RegisterEvent.OUT, values.checked_out_at, values.reason)
        stay.checked_out_at = values.checked_out_at
    if stay.checked_in_at and stay.checked_out_at and stay.checked_out_at < stay.checked_in_at:
        raise InvalidFieldError(
            "checkedOutAt" if values.checked_out_at else "checkedInAt",
            "checkedOutAt must not be before checkedInAt",
            code="departure_before_arrival",
        )


def _add_correction(
    context: RequestContext, stay: Stay, event: RegisterEvent, corrected_time: datetime, reason: str
) -> None:
    field_name = _FIELD_NAMES[event]
    previous_time = stay.checked_in_at if event == RegisterEvent.IN else stay.checked_out_at
    if previous_time is None:
        raise ConflictError("stay_event_not_recorded", f"stay_id={stay.id} has no {field_name}")
    now = get_current_time()
    if corrected_time > now:
        message = f"{field_name}={corrected_time.isoformat()} is in the future"
        raise InvalidFieldError(field_name, message, code="stay_time_in_future")
    if corrected_time == previous_time:
        return
    correction: StoredStayCorrection = {
        "event": event,
        "previous_time": previous_time.isoformat(),
        "corrected_time": corrected_time.isoformat(),
        "reason": reason,
        "author_id": str(context.user_id),
        "author_name": context.membership.display_name,
        "created_at": now.isoformat(),
    }
    stay.corrections = [*stay.corrections, correction]
