"""An iCalendar file (RFC 5545)."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from faunaday.core.time import get_current_time

MAX_LINE_BYTES = 75

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")


@dataclass(frozen=True)
class CalendarEvent:
    """In a calendar app, it replaces the event with the same uid and a lower sequence."""

    uid: UUID
    sequence: int
    start: datetime
    end: datetime
    title: str
    description: str
    address: str
    is_cancelled: bool = False


def build_calendar_file(events: Iterable[CalendarEvent]) -> str:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Faunaday//Appointments//EN",
        *(line for event in events for line in _list_event_lines(event)),
        "END:VCALENDAR",
    ]
    return "".join(f"{_fold_line(line)}\r\n" for line in lines)


def _list_event_lines(event: CalendarEvent) -> list[str]:
    return [
        "BEGIN:VEVENT",
        f"UID:{event.uid}",
        f"SEQUENCE:{event.sequence}",
        f"STATUS:{'CANCELLED' if event.is_cancelled else 'CONFIRMED'}",
        f"DTSTAMP:{_format_instant(get_current_time())}",
        f"DTSTART:{_format_instant(event.start)}",
        f"DTEND:{_format_instant(event.end)}",
        f"SUMMARY:{_escape_text(event.title)}",
        f"DESCRIPTION:{_escape_text(event.description)}",
        f"LOCATION:{_escape_text(event.address)}",
        "END:VEVENT",
    ]


def _format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def _escape_text(text: str) -> str:
    escaped_lines = re.sub(r"([\\;,])", r"\\\1", text).splitlines()
    return _CONTROL_CHARACTERS.sub(" ", "\\n".join(escaped_lines))


def _fold_line(line: str) -> str:
    """Split line between characters. The leading space marks a continuation."""
    segments = [""]
    for character in line:
        if len((segments[-1] + character).encode()) > MAX_LINE_BYTES:
            segments.append(" ")
        segments[-1] += character
    return "\r\n".join(segments)
