from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index
from faunaday.models.stay import Round


class DiaryCategory(StrEnum):
    MEAL = auto()
    WALK = auto()
    HEALTH = auto()
    NOTE = auto()


class RoundOutcome(StrEnum):
    ALL = auto()
    HALF = auto()
    NONE = auto()
    GIVEN = auto()


class StoredRoundResult(TypedDict):
    date: str
    round: Round
    outcome: RoundOutcome
    care_line_id: str | None


class DiaryEntry(SyncedRecord):
    __tablename__ = "diary_entries"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("stay_id"))

    stay_id: Mapped[UUID] = mapped_column(create_reference("stays"))
    author_id: Mapped[UUID]
    at: Mapped[datetime]
    category: Mapped[DiaryCategory] = mapped_column(default=DiaryCategory.NOTE)
    text: Mapped[str]
    media_id: Mapped[UUID | None] = mapped_column(create_reference("media"))
    round_result: Mapped[StoredRoundResult | None] = mapped_column(JSON(none_as_null=True))
