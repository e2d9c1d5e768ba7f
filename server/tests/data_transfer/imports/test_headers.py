import pytest

from faunaday.data_transfer.imports.headers import recognise_columns, recognise_header


@pytest.mark.parametrize(
    "headers",
    [
        "OwnerFirstName,owner_last_name,Mobile No.,Pet's name,Breed,D.O.B.",
        "Nome,Cognome,Cellulare,Nome dell'animale,Razza,Data di nascita",
        "Prénom,Nom,N° de téléphone,Nom de l'animal,Race,Date de naissance",
        "Vorname,Name,Telefonnummer,Name des Tieres,Rasse,Geburtsdatum",
        "Nombre,Apellidos,Móvil,Nombre de la mascota,Raza,Fecha de nacimiento",
    ],
)
def test_headers_are_recognised_in_each_language(headers):
    expected = ["first_name", "last_name", "phone", "animal_name", "breed", "birth_date"]

    assert recognise_columns(headers.split(",")) == expected


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        (["Name", "Phone"], ["full_name", "phone"]),
        (["Name", "Owner"], ["animal_name", "full_name"]),
        (["Name", "Name"], ["full_name", "animal_name"]),
    ],
)
def test_name_column_takes_the_meaning_that_other_columns_leave(headers, expected):
    assert recognise_columns(headers) == expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("Pets", "animal_list"),
        ("Pet (breed)", "animal_list"),
        ("Pet breed", "breed"),
        ("Phone (evening)", "phone"),
        ("Weight in lbs", "weight_kg"),
        ("Client notes", "client_notes"),
        ("Client no.", None),
        ("Client type", None),
        ("Owner date of birth", None),
    ],
)
def test_qualifier_decides_the_field(header, expected):
    assert recognise_header(header) == expected


def test_birth_date_in_a_list_of_clients_alone_goes_into_the_notes():
    assert recognise_columns(["Client", "Date of birth"]) == ["full_name", "notes"]
