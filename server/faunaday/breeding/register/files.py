from collections.abc import Iterator, Sequence
from datetime import time

from faunaday.breeding.register.service import RegisteredAnimal, RegisteredLitter
from faunaday.core.formats import Formats
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.spreadsheet import (
    CellValue,
    Sheet,
    SheetColumn,
    render_spreadsheet,
)
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.records.animals.labels import get_sex_label

_PDF_COLUMNS = [
    Column("Name", weight=3),
    Column("Sex and colour", weight=4),
    Column("Born", weight=4),
    Column("Microchip", weight=4),
    Column("Outcome", weight=5),
    Column("Buyer", weight=8),
]
_LITTER_COLUMNS = [
    SheetColumn("Litter", width=30),
    SheetColumn("Date"),
    SheetColumn("Dam", width=50),
    SheetColumn("Sire", width=50),
    *map(SheetColumn, ("Born", "Stillborn", "Died", "Living")),
]
_ANIMAL_COLUMNS = [
    SheetColumn("Litter", width=30),
    *map(SheetColumn, ("Dam", "Sire", "Name", "Sex", "Colour", "Born", "Time", "Microchip")),
    *map(SheetColumn, ("Stillborn", "Died", "Handed over", "Buyer")),
    SheetColumn("Address", width=40),
    SheetColumn("Phone"),
    SheetColumn("Email", width=30),
]


def render_register_pdf(letterhead: Letterhead, entries: Sequence[RegisteredLitter]) -> bytes:
    formats = letterhead.formats
    subtitle = f"Issued {formats.format_today()}"
    document = PdfDocument(
        letterhead, title="Litter register", subtitle=subtitle, is_landscape=True
    )
    for entry in entries:
        document.add_heading(
            _join_details(
                _get_litter_name(entry), formats.format_optional_date(entry.litter.born_on)
            )
        )
        counts = "{} born, {} stillborn, {} died, {} living".format(*_count_young(entry))
        document.add_facts(
            [
                ("Dam", _describe_parent(entry.dam)),
                ("Sire", _describe_parent(entry.sire)),
                ("Births", counts),
            ]
        )
        if entry.young:
            document.add_table(
                _PDF_COLUMNS, [_build_pdf_row(young, formats) for young in entry.young]
            )
    if not entries:
        document.add_note("No litter has been born yet.")
    return document.render_pdf()


def render_register_spreadsheet(entries: Sequence[RegisteredLitter]) -> bytes:
    litter_rows: list[list[CellValue]] = [
        [
            _get_litter_name(entry),
            entry.litter.born_on,
            _describe_parent(entry.dam),
            _describe_parent(entry.sire),
            *_count_young(entry),
        ]
        for entry in entries
    ]
    return render_spreadsheet(
        [
            Sheet("Animals", _ANIMAL_COLUMNS, _iterate_animal_rows(entries)),
            Sheet("Litters", _LITTER_COLUMNS, litter_rows),
        ]
    )


def _iterate_animal_rows(entries: Sequence[RegisteredLitter]) -> Iterator[list[CellValue]]:
    for entry in entries:
        for young in entry.young:
            animal, buyer = young.animal, young.buyer
            yield [
                _get_litter_name(entry),
                entry.dam.name,
                entry.sire.name if entry.sire else None,
                animal.name,
                get_sex_label(animal.sex),
                animal.coat_color,
                animal.birth_date,
                animal.birth_time,
                animal.microchip,
                "Yes" if animal.is_stillborn else None,
                animal.deceased_on,
                animal.handed_over_on,
                *_list_buyer_details(buyer),
            ]


def _build_pdf_row(young: RegisteredAnimal, formats: Formats) -> list[str | None]:
    animal = young.animal
    birth_time = animal.birth_time and _format_birth_time(animal.birth_time, formats)
    return [
        animal.name,
        _join_details(get_sex_label(animal.sex), animal.coat_color),
        _join_details(formats.format_optional_date(animal.birth_date), birth_time),
        animal.microchip,
        _describe_outcome(animal, formats),
        _join_details(*_list_buyer_details(young.buyer)),
    ]


def _format_birth_time(birth_time: str, formats: Formats) -> str:
    # The API accepts "24:00", which fromisoformat rejects.
    return formats.format_clock_time(time.fromisoformat(birth_time.replace("24:00", "00:00")))


def _describe_outcome(animal: Animal, formats: Formats) -> str:
    if animal.is_stillborn:
        return "Stillborn"
    events = {"Handed over": animal.handed_over_on, "Died": animal.deceased_on}
    return _join_details(
        *(f"{label} {formats.format_date(value)}" for label, value in events.items() if value)
    )


def _list_buyer_details(buyer: Client | None) -> list[str | None]:
    if buyer is None:
        return []
    if buyer.erased_at:
        return ["Details erased"]
    return [buyer.full_name, buyer.address, buyer.phone, buyer.email]


def _count_young(entry: RegisteredLitter) -> tuple[int, int, int, int]:
    """Return how many were born, were stillborn, have died since and are living."""
    animals = [young.animal for young in entry.young]
    stillborn_count = sum(animal.is_stillborn for animal in animals)
    living_count = sum(animal.deceased_on is None for animal in animals)
    return (
        len(animals),
        stillborn_count,
        len(animals) - stillborn_count - living_count,
        living_count,
    )


def _get_litter_name(entry: RegisteredLitter) -> str:
    parent_names = [parent.name for parent in (entry.dam, entry.sire) if parent]
    return entry.litter.name or " \N{MULTIPLICATION SIGN} ".join(parent_names)


def _describe_parent(parent: Animal | None) -> str | None:
    return (
        _join_details(parent.name, parent.registration_number, parent.microchip) if parent else None
    )


def _join_details(*details: str | None) -> str:
    return " · ".join(filter(None, details))
