import pytest

from faunaday.data_transfer.exports.archive import WORKBOOK_PATH
from faunaday.data_transfer.imports import batches
from tests.data_transfer.exports.support import download_archive
from tests.data_transfer.imports.support import count_records, fetch_items, import_content

CLIENT_FIELDS = {
    "firstName": "Łucja Maria",
    "lastName": "Żmuda",
    "phone": "+44 7700 900123",
    "email": "lucja@example.com",
    "address": "4 Mill Lane, Exton",
    "emergencyContact": "Tom, 07700 900124",
    "notes": "=1+1\n\nPays by card",
    "acceptsReminders": False,
}
ANIMAL_FIELDS = {
    "name": "Мурка (Mo), the 2nd",
    "species": "other",
    "breed": "Ferret",
    "sex": "f",
    "birthDate": "2021-04-03",
    "microchip": "000123456789012",
    "weightKg": 1.234,
    "notes": "Sun & Moon <2>",
    "alertText": "Bites",
    "isNeutered": False,
    "coatColor": "Sable",
    "vetContact": "Haddad Vet",
    "deceasedOn": "2026-02-01",
    "registrationNumber": "0042",
}
ASSIGNED_FIELDS = {"id", "orgId", "clientId", "syncVersion", "createdAt"}


@pytest.fixture
def transfer_workbook(owner_client):
    def import_into(http_client):
        return import_content(http_client, download_archive(owner_client).read(WORKBOOK_PATH))

    return import_into


def fetch_entered_values(http_client):
    records = fetch_items(http_client, "/clients") + fetch_items(http_client, "/animals")
    return [{name: row[name] for name in row.keys() - ASSIGNED_FIELDS} for row in records]


@pytest.mark.parametrize(
    ("client_fields", "animal_fields"), [(CLIENT_FIELDS, ANIMAL_FIELDS), ({}, {})]
)
def test_every_field_is_transferred(
    owner_client,
    other_owner_client,
    create_client,
    create_animal,
    transfer_workbook,
    client_fields,
    animal_fields,
):
    create_animal(clientId=create_client(**client_fields)["id"], **animal_fields)

    summary = transfer_workbook(other_owner_client)

    assert fetch_entered_values(other_owner_client) == fetch_entered_values(owner_client)
    assert summary["problems"] == []


def test_identical_records_stay_separate(
    other_owner_client, create_client, create_animal, transfer_workbook
):
    create_client(email="hannah@example.com")
    client = create_client(email="hannah@example.com")
    create_animal(clientId=client["id"])
    create_animal(clientId=client["id"])

    transfer_workbook(other_owner_client)

    assert count_records(other_owner_client) == (2, 2)


def test_pedigree_is_transferred_across_batches(
    other_owner_client, create_animal, transfer_workbook, monkeypatch
):
    monkeypatch.setattr(batches, "BATCH_SIZE", 1)
    create_animal(name="Pip", damId=create_animal(name="Nell", sex="f", clientId=None)["id"])

    transfer_workbook(other_owner_client)

    animals = {animal["name"]: animal for animal in fetch_items(other_owner_client, "/animals")}
    assert animals["Pip"]["damId"] == animals["Nell"]["id"]


def test_import_into_the_source_organisation_adds_nothing(
    owner_client, create_animal, transfer_workbook
):
    create_animal(name="Pip")
    create_animal(name="Nell")

    transfer_workbook(owner_client)

    assert count_records(owner_client) == (2, 2)
