from datetime import datetime

from faunaday.core.time import to_local_date
from faunaday.models.stay import StayKind


def count_billable_units(kind: StayKind, start: datetime, end: datetime, timezone: str) -> int:
    """Return the nights of a boarding stay, at least one. Daycare is always one day."""
    if kind == StayKind.DAYCARE:
        return 1
    return max(1, (to_local_date(end, timezone) - to_local_date(start, timezone)).days)
