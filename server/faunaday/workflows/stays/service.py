from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.billing.charges.automatic import transfer_stay_price, update_stay_charge
from faunaday.boarding.stays.service import create_stay
from faunaday.core.errors import InvalidFieldError
from faunaday.models.stay import OPEN_STATUSES, Stay
from faunaday.resources.records import get_active_record, get_record
from faunaday.workflows.stays.schemas import StayReservation


def reserve_stay(context: RequestContext, *, values: StayReservation) -> Stay:
    stay = create_stay(context, values=values)
    if values.replaces_stay_id is not None:
        closed_stay = get_record(context, Stay, values.replaces_stay_id)
        is_same_booking = (closed_stay.animal_id, closed_stay.kind) == (stay.animal_id, stay.kind)
        if closed_stay.status in OPEN_STATUSES or not is_same_booking:
            raise InvalidFieldError(
                "replacesStayId", "replacesStayId must be a closed stay with this animalId and kind"
            )
        transfer_stay_price(context, source=closed_stay, target=stay)
    return stay


@contextmanager
def edit_stay(context: RequestContext, stay_id: UUID) -> Iterator[Stay]:
    """Yield the stay, then update its charge."""
    stay = get_active_record(context, Stay, stay_id)
    previous_status, previous_price_minor = stay.status, stay.price_minor
    yield stay
    update_stay_charge(
        context,
        stay=stay,
        previous_status=previous_status,
        previous_price_minor=previous_price_minor,
    )
