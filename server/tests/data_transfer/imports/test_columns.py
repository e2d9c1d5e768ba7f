"""Each layout is a header, its rows, and last the expected field of each column."""

import pytest

from tests.data_transfer.imports.support import TODAY, parse_content

# Whether a date is past or future is evidence of what its column holds.
pytestmark = pytest.mark.time_machine(TODAY)

LAYOUTS = {
    "English": """
        OwnerFirstName,owner_last_name,Mobile No.,Pet's name,Breed,D.O.B.
        Ida,Marsh,07700900111,Tango,Pug,2021-03-14
        first_name,last_name,phone,animal_name,breed,birth_date""",
    "Italian": """
        Nome,Cognome,Cellulare,Nome dell'animale,Razza,Data di nascita,Deceduto,Scadenza vaccino
        Ida,Rossi,3400000111,Tango,Carlino,2021-03-14,No,2030-03-14
        first_name,last_name,phone,animal_name,breed,birth_date,deceased_on,vaccine_due_on""",
    "French": """
        Prénom,Nom,N° de téléphone,Code postal,Nom de l'animal,Race,Date de naissance,Date de décès
        Ida,Le Gall,06 39 98 01 11,75001,Tango,Carlin,2021-03-14,2025-01-20
        first_name,last_name,phone,address,animal_name,breed,birth_date,deceased_on""",
    "German": """
        Kundennr,Vorname,Name,Telefonnummer,E-Mail-Adresse,Tiername,Tierart,Geburtsdatum,Chipnummer
        17,Ida,Weiß,0171 3920011,ida@example.com,Tango,Hund,14.03.2021,999000012345601
        client_reference,first_name,last_name,phone,email,animal_name,species,birth_date,microchip""",
    "German vaccinations": """
        Tierhalter,Name des Tieres,Impfstoff,Impfdatum,Nächste Impfung,Verstorben am
        Ida Weiß,Tango,SHPPi,14.03.2026,14.03.2030,15.06.2026
        full_name,animal_name,vaccine_name,vaccine_given_on,vaccine_due_on,deceased_on""",
    "Spanish": """
        Nombre,Primer apellido,Segundo apellido,Móvil,Nombre de la mascota,Fecha de nacimiento
        Ana,Soto,Vera,900000111,Tango,2021-03-14
        first_name,last_name,last_name,phone,animal_name,birth_date""",
    "Dutch": """
        Voornaam,Achternaam,Telefoonnummer,E-mailadres,Naam,Diersoort,Ras,Geslacht,Geboortedatum
        Ida,de Wit,0600000111,ida@example.com,Tango,Hond,Mops,Reu,14-03-2021
        first_name,last_name,phone,email,animal_name,species,breed,sex,birth_date""",
    "animals alone": """
        Name,Type,Colour,DOB
        Tango,Dog,Red,2021-03-14
        animal_name,species,coat_color,birth_date""",
    "young animals without a species": """
        Name,Sex,Born
        Tango,M,2024-03-14
        animal_name,sex,birth_date""",
    "kennel club list": """
        Registered Name,Call Name,Reg No,Sex,Sire,Dam,Breeder
        Millbrook Morning Star,Tansy,AX0123,Bitch,Millbrook Oak,Fen Lily,Ida Marsh
        notes,animal_name,registration_number,sex,notes,notes,notes""",
    "pedigree names": """
        Name,Breed,Sex
        Millbrook Morning Star,Pug,Dog
        animal_name,breed,sex""",
    "name before its owner": """
        Name,Owner
        Tango,Ida Marsh
        animal_name,full_name""",
    "name twice": """
        Name,Phone,Name,Breed
        Ida Marsh,07700900111,Tango,Pug
        full_name,phone,animal_name,breed""",
    "people alone": """
        Name,Gender,Date of birth,Number,Client type
        Ida Marsh,F,1980-05-20,07700 900111,Regular
        full_name,notes,notes,phone,client_notes""",
    "both birth dates": """
        First name,Surname,DOB,Sex,Patient,DOB,Sex
        Ida,Marsh,1980-05-20,F,Tango,2021-03-14,M
        first_name,last_name,notes,notes,animal_name,birth_date,sex""",
    "animal column of species": """
        Owner,Animal,Name,No. of pets
        Ida Marsh,Dog,Tango,2
        full_name,species,animal_name,notes""",
    "other people's details": """
        Client,Vet phone,Emergency contact name,Emergency phone,Spouse phone,Fax,Phone (evening)
        Ida Marsh,07700900111,Tom Marsh,07700900112,07700900113,07700900114,07700900115
        full_name,vet_contact,emergency_contact,emergency_contact,notes,notes,phone""",
    "database names": """
        CLIENTID,CLIENTSURNAME,HOMEPHONE,PETID,PETNAME,PETBREED,DATEOFBIRTH,ISDECEASED,WEIGHTLBS
        4,Marsh,2025550111,9,Tango,Pug,2021-03-14,0,20
        client_reference,last_name,phone,animal_reference,animal_name,breed,birth_date,deceased_on,\
weight_kg""",
    "prefixed database names": """
        cust_fname,cust_lname,cust_addr1,cust_zip,pet_nm,pet_dob
        Ida,Marsh,4 Mill Lane,20001,Tango,2021-03-14
        first_name,last_name,address,address,animal_name,birth_date""",
    "list in brackets": """
        Customer,Dog(s),Last visit
        Ida Marsh,Tango & Fig,2026-03-14
        full_name,animal_list,notes""",
    "list of names": """
        Full name,Pet names,Pet count
        Ida Marsh,Tango; Fig,2
        full_name,animal_list,notes""",
    "consent": """
        Name,Email,Email opt-in,Do not email,SMS consent,Photo permission
        Ida Marsh,ida@example.com,Yes,No,No,No
        full_name,email,accepts_reminders,accepts_reminders,notes,notes""",
    "kennel system": """
        Owner Name,Pet Name,Rabies Expiration,DHPP Exp,Bordetella,Assessment passed,Good with dogs
        Ida Marsh,Tango,2030-03-14,2030-04-14,2030-05-14,Yes,Yes
        full_name,animal_name,vaccine_due_on,vaccine_due_on,vaccine_due_on,notes,notes""",
    "vaccination report": """
        Client,Patient,Vaccine,Date given,Date due,Batch
        Ida Marsh,Tango,Lepto,2026-03-14,2030-03-14,A12
        full_name,animal_name,vaccine_name,vaccine_given_on,vaccine_due_on,notes""",
    "weights": """
        Pet,Last weight (kg),Date weighed,Microchipped,Chip date
        Tango,12,2026-03-14,Yes,2021-06-14
        animal_name,weight_kg,weighed_on,notes,notes""",
}


def list_fields(content, **options):
    return [column.field for column in parse_content(content, **options).columns]


@pytest.mark.parametrize("layout_name", LAYOUTS)
def test_layout_is_recognised_without_a_question(layout_name):
    *lines, expected = map(str.strip, LAYOUTS[layout_name].strip().splitlines())

    columns = parse_content("\n".join(lines).encode()).columns

    assert [column.field for column in columns] == expected.split(",")
    assert {column.header: column.close_fields for column in columns if column.close_fields} == {}


def test_values_identify_columns_in_an_unknown_language():
    content = "Nimi,Sähköposti,Laji,Siru\nIda,ida@example.com,dog,999000012345601".encode()

    assert list_fields(content) == ["notes", "email", "species", "microchip"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"Name,Phone,Breed\nTango,07700900111,Pug", {"animal_name", "full_name"}),
        (b"Rabies,Pet\n2020-03-14,Tango", {"vaccine_given_on", "vaccine_due_on"}),
    ],
)
def test_ambiguous_column_lists_its_close_fields(content, expected):
    assert set(parse_content(content).columns[0].close_fields) == expected


def test_changing_one_column_reclassifies_the_others():
    content = b"Name,Phone,Kto\nTango,07700900111,Ida Marsh"

    assert list_fields(content)[0] == "full_name"
    assert list_fields(content, column_mapping={2: "full_name"})[0] == "animal_name"
