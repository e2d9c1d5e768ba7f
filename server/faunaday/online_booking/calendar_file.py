"""An iCalendar file (RFC 5545) for a confirmed booking."""

import re
from datetime import UTC, datetime

from faunaday.core.time import get_current_time
from faunaday.online_booking.summary import BookingSummary

MAX_LINE_BYTES = 75

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")


def build_calendar_file(summary: BookingSummary) -> str:
    title = f"{summary.request.animal_name} at {summary.organisation.name}"
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Faunaday//Online booking//EN",
        "BEGIN:VEVENT",
        f"UID:{summary.request.id}",
        f"DTSTAMP:{_format_instant(get_current_time())}",
        f"DTSTART:{_format_instant(summary.start)}",
        f"DTEND:{_format_instant(summary.end)}",
        f"SUMMARY:{_escape_text(title)}",
        f"DESCRIPTION:{_escape_text(', '.join(summary.treatment_names))}",
        f"LOCATION:{_escape_text(summary.address)}",
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return "".join(f"{_fold_line(line)}\r\n" for line in lines)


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
