from calendar import Calendar
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.online_booking.availability import (
    find_free_dates,
    find_next_free_date,
    get_bookable_dates,
    list_free_slots,
)
from faunaday.online_booking.catalogue import Selection


@dataclass(frozen=True)
class MonthView:
    """The calendar around the selected date, and that date's free times."""

    selected_date: date
    free_starts: list[datetime]
    # Whole weeks, so the first and last dates may belong to the neighbouring months.
    grid_dates: list[date]
    bookable_dates: list[date]
    free_dates: set[date]
    previous_month: date | None
    next_month: date | None
    # Set only when selected_date has no free time.
    next_free_date: date | None


def build_month_view(
    db_session: Session, selection: Selection, *, requested_date: date | None, month: date | None
) -> MonthView:
    """Select requested_date, or else the first free date of month, or else the first free date."""
    timezone = selection.location.timezone
    first_date, last_date = get_bookable_dates(timezone)
    target_date = requested_date or month or find_next_free_date(db_session, selection, first_date)
    anchor_date = min(max(target_date or first_date, first_date), last_date)

    formats = build_formats(selection.catalogue.organisation, timezone)
    calendar = Calendar(formats.locale.first_week_day)
    grid_dates = list(calendar.itermonthdates(anchor_date.year, anchor_date.month))
    bookable_dates = [
        grid_date
        for grid_date in grid_dates
        if grid_date.month == anchor_date.month and first_date <= grid_date <= last_date
    ]
    month_start, month_end = bookable_dates[0], bookable_dates[-1]

    free_dates = find_free_dates(db_session, selection, bookable_dates)
    selected_date = anchor_date if requested_date else min(free_dates, default=anchor_date)
    slots = list_free_slots(
        db_session, selection, first_date=selected_date, last_date=selected_date
    )

    return MonthView(
        selected_date=selected_date,
        free_starts=[slot.start for slot in slots],
        grid_dates=grid_dates,
        bookable_dates=bookable_dates,
        free_dates=free_dates,
        previous_month=month_start - timedelta(days=1) if month_start > first_date else None,
        next_month=month_end + timedelta(days=1) if month_end < last_date else None,
        next_free_date=(
            None if slots else find_next_free_date(db_session, selection, selected_date)
        ),
    )
