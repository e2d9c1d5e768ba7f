"""Describes matched drafts for the preview."""

from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft
from faunaday.data_transfer.imports.parser import ParsedFile
from faunaday.data_transfer.imports.schemas import (
    ImportSample,
    ImportSampleAnimal,
    ImportSampleClient,
)


def list_samples(parsed_file: ParsedFile) -> list[ImportSample]:
    samples = [
        ImportSample(_describe_client(client), list(map(_describe_animal, client.animals)))
        for client in parsed_file.clients
    ]
    if own_animals := [animal for animal in parsed_file.animals if animal.client is None]:
        samples.append(ImportSample(None, list(map(_describe_animal, own_animals))))
    return samples


def _describe_client(client: ClientDraft) -> ImportSampleClient:
    attributes = client.build_attributes()
    return ImportSampleClient(
        status=client.status,
        similar_name=client.similar_name,
        first_name=attributes["first_name"],
        last_name=attributes["last_name"],
        phone=attributes["phone"],
        email=attributes["email"],
        address=attributes["address"],
        accepts_reminders=attributes["accepts_reminders"],
    )


def _describe_animal(animal: AnimalDraft) -> ImportSampleAnimal:
    attributes = animal.build_attributes()
    return ImportSampleAnimal(
        status=animal.status,
        similar_name=animal.similar_name,
        name=animal.name,
        species=attributes["species"],
        breed=attributes["breed"],
        sex=attributes["sex"],
        birth_date=attributes["birth_date"],
        microchip=attributes["microchip"],
        weight_kg=attributes["weight_kg"],
        deceased_on=attributes["deceased_on"],
        vaccinations=animal.vaccinations,
    )
