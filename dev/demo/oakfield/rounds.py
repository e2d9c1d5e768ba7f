"""The diary of the boarders who are here now. The latest round is partly done."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from dev.demo.builder import DemoOrganisation
from faunaday.core.time import get_current_time, to_local_date
from faunaday.models.box import Box
from faunaday.models.diary_entry import DiaryCategory, DiaryEntry, RoundOutcome
from faunaday.models.stay import CareKind, Round, Stay, StoredCareLine
from faunaday.models.user import User

DIARY_DAY_OFFSETS = range(-1, 1)
# (round, its start, its usual time, its last minute)
ROUND_TIMES = [
    (Round.MORNING, "00:00", "07:45", "10:59"),
    (Round.MIDDAY, "11:00", "12:15", "14:59"),
    (Round.EVENING, "15:00", "17:45", "23:59"),
]
MEAL_TEXTS = {
    RoundOutcome.ALL: "Ate everything",
    RoundOutcome.HALF: "Ate about half",
    RoundOutcome.NONE: "Didn’t eat",
}
# The indexes are those of the guests in box order.
HALF_MEAL_GUEST_INDEXES = {1, 9}
UNEATEN_MEAL_GUEST_INDEX = 4
LATEST_ROUND_DONE_COUNT = 4


class DemoRound(NamedTuple):
    day_offset: int
    round: Round
    at: datetime
    end: datetime


def add_rounds(business: DemoOrganisation, stays: list[Stay], *, authors: Sequence[User]) -> None:
    def get_box_number(stay: Stay) -> int:
        return int(business.db_session.get_one(Box, stay.box_id).name.split()[-1])

    ordered_stays = sorted(stays, key=get_box_number)
    rounds = _list_started_rounds(business)
    for round_index, demo_round in enumerate(rounds):
        done_count = LATEST_ROUND_DONE_COUNT if demo_round == rounds[-1] else len(stays)
        author = authors[round_index % len(authors)]
        for guest_index, stay in enumerate(ordered_stays[:done_count]):
            for line in stay.care_lines:
                if demo_round.round in line["rounds"] and stay.planned_in <= demo_round.end:
                    outcome = _get_outcome(line, demo_round, guest_index)
                    _add_round_entry(business, stay, line, demo_round, outcome, author)

    business.add_record(
        DiaryEntry(
            stay_id=min(stays, key=lambda stay: stay.planned_in).id,
            author_id=authors[0].id,
            at=business.get_instant(-1, "16:20"),
            category=DiaryCategory.HEALTH,
            text="Licking the left front paw",
        )
    )


def _list_started_rounds(business: DemoOrganisation) -> list[DemoRound]:
    now = get_current_time()
    rounds = []
    for day_offset in DIARY_DAY_OFFSETS:
        for round_name, *clock_times in ROUND_TIMES:
            start, usual_time, end = (
                business.get_instant(day_offset, time) for time in clock_times
            )
            if start <= now:
                at = min(usual_time, max(start, now - timedelta(minutes=5)))
                rounds.append(DemoRound(day_offset, round_name, at, end))
    return rounds


def _get_outcome(line: StoredCareLine, demo_round: DemoRound, guest_index: int) -> RoundOutcome:
    if line["kind"] == CareKind.MEDICINE:
        return RoundOutcome.GIVEN
    is_last_evening = (demo_round.day_offset, demo_round.round) == (-1, Round.EVENING)
    if guest_index == UNEATEN_MEAL_GUEST_INDEX and is_last_evening:
        return RoundOutcome.NONE
    return RoundOutcome.HALF if guest_index in HALF_MEAL_GUEST_INDEXES else RoundOutcome.ALL


def _add_round_entry(
    business: DemoOrganisation,
    stay: Stay,
    line: StoredCareLine,
    demo_round: DemoRound,
    outcome: RoundOutcome,
    author: User,
) -> None:
    is_dose = outcome == RoundOutcome.GIVEN
    business.add_record(
        DiaryEntry(
            stay_id=stay.id,
            author_id=author.id,
            at=max(demo_round.at, stay.planned_in),
            category=DiaryCategory.HEALTH if is_dose else DiaryCategory.MEAL,
            text=f"Given: {line['name']}, {line['directions']}" if is_dose else MEAL_TEXTS[outcome],
            round_result={
                "date": to_local_date(demo_round.at, business.location.timezone).isoformat(),
                "round": demo_round.round,
                "outcome": outcome,
                "care_line_id": line["id"] if is_dose else None,
            },
        )
    )
