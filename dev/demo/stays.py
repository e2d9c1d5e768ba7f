"""Adds stays, with the status and the diary that they have at the current time."""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from dev.demo.builder import DemoOrganisation
from faunaday.boarding.register.entries import add_register_entry
from faunaday.core.intervals import TimeInterval
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.box import Box
from faunaday.models.diary_entry import DiaryCategory, DiaryEntry
from faunaday.models.stay import RegisterEvent, Stay, StayKind, StayStatus
from faunaday.models.user import User

# An arrival or departure this recent is still pending, so that the user can record it.
PENDING_PERIOD = timedelta(hours=1)
# (time, category, the texts that alternate from day to day)
DIARY_PLAN = [
    ("07:45", DiaryCategory.MEAL, ["Ate all of breakfast", "Cleared the bowl"]),
    (
        "10:20",
        DiaryCategory.WALK,
        ["Ball games in the paddock", "Orchard walk", "Long walk by the river"],
    ),
    ("18:00", DiaryCategory.MEAL, ["Ate all of dinner", "Left about half of dinner"]),
    ("18:05", DiaryCategory.HEALTH, ["Bright and well"]),
]


def add_stay(
    kennel: DemoOrganisation,
    animal: Animal,
    box: Box,
    interval: TimeInterval,
    *,
    kind: StayKind,
    care_notes: str = "",
    is_overdue: bool = False,
) -> Stay:
    stay = kennel.add_record(
        Stay(
            animal_id=animal.id,
            client_id=animal.client_id,
            box_id=box.id,
            box_moves=[],
            kind=kind,
            rate_minor=kennel.organisation.get_stay_rate(kind),
            planned_in=interval.start,
            planned_out=interval.end,
            care_notes=care_notes,
            status=StayStatus.RESERVED,
        )
    )
    cutoff = get_current_time() - PENDING_PERIOD
    if stay.planned_in < cutoff:
        stay.status, stay.checked_in_at = StayStatus.IN, stay.planned_in
        add_register_entry(kennel.db_session, stay=stay, event=RegisterEvent.IN)
    if stay.planned_out < cutoff and not is_overdue:
        stay.status, stay.checked_out_at = StayStatus.OUT, stay.planned_out
        add_register_entry(kennel.db_session, stay=stay, event=RegisterEvent.OUT)
    return stay


def add_diary(
    kennel: DemoOrganisation, stay: Stay, day_offsets: Iterable[int], *, authors: Sequence[User]
) -> None:
    for day_offset in day_offsets:
        for index, (clock_time, category, texts) in enumerate(DIARY_PLAN):
            at = kennel.get_instant(day_offset, clock_time)
            if stay.planned_in < at < min(stay.planned_out, get_current_time()):
                author_id = authors[index % len(authors)].id
                text = texts[day_offset % len(texts)]
                kennel.add_record(
                    DiaryEntry(
                        stay_id=stay.id, author_id=author_id, at=at, category=category, text=text
                    )
                )
