"""Identifies the animal and its client at the top of a clinical document."""

import re
from datetime import date
from functools import partial
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.pdf_blocks import CardColumn, create_animal_card
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.read_schemas.visit_report import PatientDetails
from faunaday.records.animals.labels import get_sex_label, get_species_label
from faunaday.resources.records import get_record


def build_patient_details(animal: Animal, client: Client | None) -> PatientDetails:
    return PatientDetails(
        animal_name=animal.name,
        species=animal.species,
        breed=animal.breed,
        sex=animal.sex,
        birth_date=animal.birth_date,
        microchip=animal.microchip,
        client_name=client.full_name if client else None,
        client_address=client.address if client else None,
        client_phone=client.phone if client else None,
    )


def fetch_patient_details(
    context: RequestContext, animal: Animal, client_id: UUID | None
) -> PatientDetails:
    return build_patient_details(
        animal, get_record(context, Client, client_id) if client_id else None
    )


def add_patient_card(
    document: PdfDocument,
    patient: PatientDetails,
    *,
    visit_date: date | None = None,
    weight_kg: float | None = None,
) -> None:
    """With visit_date, the card also states the age on that date."""
    birth_date = patient.birth_date
    description = [
        get_species_label(patient.species),
        patient.breed,
        get_sex_label(patient.sex),
        _format_age(birth_date, visit_date) if birth_date and visit_date else None,
        document.formats.format_weight(weight_kg) if weight_kg else None,
    ]
    identifiers = [
        f"Born {document.formats.format_date(birth_date)}" if birth_date else None,
        f"Microchip {_format_microchip(patient.microchip)}" if patient.microchip else None,
    ]
    lines = [" · ".join(filter(None, parts)) for parts in (description, identifiers)]
    animal = CardColumn(patient.animal_name, lines)
    client = CardColumn(patient.client_name, [patient.client_address, patient.client_phone])
    document.add_figure(partial(create_animal_card, patient.species, animal, client))


def _format_microchip(microchip: str) -> str:
    is_iso_number = re.fullmatch(r"\d{15}", microchip)
    return " ".join(re.findall(r"\d{3}", microchip)) if is_iso_number else microchip


def _format_age(birth_date: date, on_date: date) -> str | None:
    month_count = (on_date.year - birth_date.year) * 12 + on_date.month - birth_date.month
    if on_date.day < birth_date.day:
        month_count -= 1
    if month_count >= 12:
        count, unit = month_count // 12, "year"
    elif month_count >= 4:
        count, unit = month_count, "month"
    else:
        count, unit = (on_date - birth_date).days // 7, "week"
    if count < 1:
        return None
    return f"1 {unit}" if count == 1 else f"{count} {unit}s"
