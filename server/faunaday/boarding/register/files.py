from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from datetime import date, time
from functools import partial

from faunaday.boarding.register.service import Movement, Register
from faunaday.core.formats import Formats
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.spreadsheet import Sheet, SheetColumn, render_spreadsheet
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.stay import RegisterEvent
from faunaday.records.animals.labels import get_sex_label

RegisterValue = str | date | time | None

_SHEET_COLUMN_PADDING = 4


@dataclass(frozen=True)
class RegisterColumn:
    title: str
    # In characters.
    width: int
    get_value: Callable[[Movement], RegisterValue]


STANDARD_COLUMNS = (
    RegisterColumn("Date", 13, lambda row: row.local_time.date()),
    RegisterColumn("Time", 9, lambda row: row.local_time.time().replace(second=0, microsecond=0)),
    RegisterColumn("In/Out", 8, lambda row: row.entry.event.capitalize()),
    RegisterColumn("Animal", 13, lambda row: row.entry.animal_name),
    RegisterColumn("Client", 17, lambda row: row.entry.client_name),
    RegisterColumn("Box", 12, lambda row: row.entry.box_name),
    RegisterColumn("Kind", 10, lambda row: row.entry.kind.capitalize()),
)
DETAILED_COLUMNS = (
    *STANDARD_COLUMNS,
    RegisterColumn("Species", 9, lambda row: row.entry.species.capitalize()),
    RegisterColumn("Breed", 14, lambda row: row.entry.breed),
    RegisterColumn("Sex", 8, lambda row: get_sex_label(row.entry.sex)),
    RegisterColumn("Birth date", 13, lambda row: row.entry.birth_date),
    RegisterColumn("Microchip", 18, lambda row: row.entry.microchip),
    RegisterColumn("Address", 19, lambda row: row.entry.client_address),
    RegisterColumn("Phone", 16, lambda row: row.entry.client_phone),
)


def list_detailed_columns(register: Register) -> Sequence[RegisterColumn]:
    if not any(row.corrections for row in register.movements):
        return DETAILED_COLUMNS
    get_value = partial(_describe_corrections, register.letterhead.formats)
    return (*DETAILED_COLUMNS, RegisterColumn("Corrections", 32, get_value))


def render_register_spreadsheet(register: Register, columns: Sequence[RegisterColumn]) -> bytes:
    sheet = Sheet(
        "Register",
        [SheetColumn(column.title, column.width + _SHEET_COLUMN_PADDING) for column in columns],
        ([column.get_value(row) for column in columns] for row in register.movements),
    )
    return render_spreadsheet([sheet])


def render_register_pdf(register: Register, columns: Sequence[RegisterColumn]) -> bytes:
    is_wide = len(columns) > len(STANDARD_COLUMNS)
    document = PdfDocument(
        register.letterhead,
        title="Entry and exit register",
        subtitle=_build_subtitle(register),
        is_landscape=is_wide,
    )
    document.add_table(
        [Column(column.title, column.width) for column in columns],
        (
            [_format_value(document.formats, column.get_value(row)) for column in columns]
            for row in register.movements
        ),
        font_size=7 if is_wide else 9,
    )
    if not register.movements:
        document.add_note("No animal checked in or out in this period.")
    return document.render_pdf()


def _describe_corrections(register_formats: Formats, row: Movement) -> str | None:
    formats = replace(register_formats, timezone=row.timezone)
    descriptions = [
        f"Was {formats.format_date_time(correction.previous_time)}. "
        f"Corrected by {correction.author_name} on "
        f"{formats.format_date_time(correction.created_at)}: {correction.reason}"
        for correction in row.corrections
    ]
    return "\n".join(descriptions) or None


def _build_subtitle(register: Register) -> str:
    formats = register.letterhead.formats
    check_in_count = sum(row.entry.event == RegisterEvent.IN for row in register.movements)
    parts = [
        f"{formats.format_date(register.first_date)} – {formats.format_date(register.last_date)}",
        register.location_name or "All locations",
        f"{check_in_count} in, {len(register.movements) - check_in_count} out",
    ]
    return " · ".join(parts)


def _format_value(formats: Formats, value: RegisterValue) -> str | None:
    if isinstance(value, date):
        return formats.format_date(value)
    if isinstance(value, time):
        return formats.format_clock_time(value)
    return value
