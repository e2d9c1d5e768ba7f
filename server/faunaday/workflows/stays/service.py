from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.billing.charges.automatic import build_stay_charge, update_stay_charge
from faunaday.models.stay import Stay
from faunaday.resources.records import get_active_record


@contextmanager
def edit_stay(context: RequestContext, stay_id: UUID) -> Iterator[Stay]:
    """Yield the stay, then update its charge."""
    stay = get_active_record(context, Stay, stay_id)
    previous_charge = build_stay_charge(context, stay)
    yield stay
    update_stay_charge(context, stay=stay, previous_charge=previous_charge)
