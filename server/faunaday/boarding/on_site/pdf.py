from collections.abc import Iterable

from faunaday.boarding.on_site.service import Guest, GuestList
from faunaday.core.formats import Formats
from faunaday.core.time import get_current_time
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord
from faunaday.models.stay import CareKind, StoredCareLine
from faunaday.records.animals.labels import get_species_label

_COLUMNS = [
    Column("Box", 1.1),
    Column("Guest", 1.9),
    Column("Owner and phones", 3.3),
    Column("Vet", 2.7),
    Column("Vaccinations", 2.5),
    Column("Medicines", 2.2),
]


def render_guest_list_pdf(guest_list: GuestList) -> bytes:
    formats = guest_list.letterhead.formats
    now = get_current_time()
    guest_count = len(guest_list.guests)
    subtitle_parts = [
        formats.format_date_time(now),
        guest_list.location_name,
        "1 guest" if guest_count == 1 else f"{guest_count} guests",
    ]
    document = PdfDocument(
        guest_list.letterhead,
        title="On site now",
        subtitle=" · ".join(subtitle_parts),
        is_landscape=True,
    )
    document.add_table(
        _COLUMNS, (_build_row(guest, formats) for guest in guest_list.guests), font_size=8
    )
    if guest_count == 0:
        document.add_note("No guest is checked in.")
    return document.render_pdf()


def _build_row(guest: Guest, formats: Formats) -> list[str | None]:
    animal = guest.animal
    medicines = [line for line in guest.stay.care_lines if line["kind"] == CareKind.MEDICINE]
    animal_lines = [
        animal.name,
        animal.breed or get_species_label(animal.species),
        animal.microchip,
        animal.alert_text and f"Alert: {animal.alert_text}",
    ]
    return [
        _join_lines([guest.box.name, guest.stay.kind.capitalize()]),
        _join_lines(animal_lines),
        _describe_client(guest.client) if guest.client else None,
        animal.vet_contact,
        _join_lines(_describe_vaccination(row, formats) for row in guest.vaccinations)
        or "None recorded",
        _join_lines(map(_describe_medicine, medicines)),
    ]


def _describe_client(client: Client) -> str:
    emergency_contact = client.emergency_contact and f"Emergency: {client.emergency_contact}"
    return _join_lines([client.full_name, client.phone, emergency_contact])


def _describe_vaccination(record: HealthRecord, formats: Formats) -> str:
    if record.next_due_on is None:
        return f"{record.name}: given {formats.format_date(record.given_on)}"
    validity = "EXPIRED" if record.next_due_on < formats.get_today() else "until"
    return f"{record.name}: {validity} {formats.format_date(record.next_due_on)}"


def _describe_medicine(line: StoredCareLine) -> str:
    description = ", ".join(filter(None, [line["name"], line["directions"]]))
    schedule = ", ".join(line["rounds"]) if line["confirmed_at"] else "not confirmed"
    return f"{description} ({schedule})"


def _join_lines(lines: Iterable[str | None]) -> str:
    return "\n".join(filter(None, lines))
