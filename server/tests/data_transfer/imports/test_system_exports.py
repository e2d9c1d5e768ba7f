"""Files in the shape that contact managers and practice systems export."""

from datetime import date

import pytest

from tests.data_transfer.imports.support import TODAY, list_causes, list_values, parse_rows

# Whether a date is past or future is evidence of what its column holds.
pytestmark = pytest.mark.time_machine(TODAY)

ADDRESS_PARTS = ["Street", "Street 2", "City", "State", "Postal Code", "Country/Region"]
OUTLOOK_HEADERS = [
    *["Title", "First Name", "Middle Name", "Last Name", "Suffix", "Company", "Job Title"],
    *[f"{label} {part}" for label in ("Business", "Home", "Other") for part in ADDRESS_PARTS],
    *["Assistant's Phone", "Business Fax", "Business Phone", "Car Phone", "Home Phone"],
    *["Mobile Phone", "Pager", "Account", "Anniversary", "Assistant's Name", "Birthday"],
    *["E-mail Address", "E-mail Type", "E-mail Display Name", "E-mail 2 Address", "Gender"],
    *["Initials", "Manager's Name", "Notes", "Priority", "Private", "Sensitivity", "Spouse"],
]
OUTLOOK_CONTACT = {
    **dict.fromkeys(OUTLOOK_HEADERS, ""),
    "First Name": "Ida",
    "Middle Name": "May",
    "Last Name": "Marsh",
    "Business Street": "9 Quay Road",
    "Business City": "Looe",
    "Business Postal Code": "PL13 1AA",
    "Home Street": "4 Mill Lane",
    "Home Street 2": "Flat 2",
    "Home City": "Ely",
    "Home Postal Code": "CB7 4AA",
    "Assistant's Phone": "07700 900333",
    "Business Phone": "07700 900222",
    "Mobile Phone": "07700 900111",
    "Anniversary": "0/0/00",
    "Birthday": "5/20/1980",
    "E-mail Address": "ida@example.com",
    "E-mail Type": "SMTP",
    "E-mail Display Name": "Ida Marsh (ida@example.com)",
    "Gender": "Female",
    "Initials": "I.M.",
    "Private": "False",
    "Spouse": "Tom",
}
GOOGLE_CONTACT = {
    "Name": "Ida Marsh",
    "Given Name": "Ida",
    "Additional Name": "May",
    "Family Name": "Marsh",
    "Name Prefix": "Dr",
    "Nickname": "Idie",
    "Birthday": "--05-20",
    "Group Membership": "* myContacts",
    "E-mail 1 - Type": "* Home",
    "E-mail 1 - Value": "ida@example.com ::: marsh@example.com",
    "Phone 1 - Type": "Mobile",
    "Phone 1 - Value": "07700 900111 ::: 07700 900112",
    "Phone 2 - Type": "Work",
    "Phone 2 - Value": "07700 900222",
    "Address 1 - Type": "Home",
    "Address 1 - Formatted": "4 Mill Lane\nEly CB7 4AA",
    "Address 1 - Street": "4 Mill Lane",
    "Address 1 - City": "Ely",
    "Address 1 - PO Box": "",
    "Address 1 - Postal Code": "CB7 4AA",
    "Address 2 - Street": "9 Quay Road",
    "Address 2 - City": "Looe",
    "Organization 1 - Name": "Quay Books",
}
VET_PATIENT = {
    "Animal Id": "3041",
    "Animal Code": "100231",
    "Animal Name": "Tango",
    "Animal Weight (kg)": "12.4",
    "Species": "Canine (Dog)",
    "Breed": "Boxer",
    "AnimalColour": "Red",
    "Sex": "Male",
    "Has Been Desexed": "YES",
    "Date of Birth": "14-03-2021",
    "D.O.B is Estimated": "NO",
    "Has Passed Away": "YES",
    "Date of Passing": "19-08-2025",
    "Cause of Death": "Lymphoma",
    "Microchip Number": "999000012345601",
    "Rabies Number": "R-2231",
    "Insurance Number": "4410023311",
    "Last Visit": "19-08-2025",
    "Active": "NO",
    "Owner Contact Code": "200114",
    "Owner Business Name": "",
    "Owner Title": "Mrs",
    "Owner First Name": "Ida",
    "Owner Last Name": "Marsh",
    "Opt Out of Electronic Marketing": "YES",
    "Physical Address Street 1": "4 Mill Lane",
    "Physical Address Suburb/Neighborhood": "Fenside",
    "Physical Address City": "Ely",
    "Postal Address Street 1": "PO Box 7",
    "Postal Address City": "Ely",
    "Email Addresses": "ida@example.com",
    "Fax Numbers": "01632 960001",
    "Mobile Numbers": "07700900111",
}
GROOMING_CLIENT = {
    "Customer Name": "Mr & Mrs T Marsh",
    "Cell": "(202) 555-0111",
    "Email Subscription Status": "unsubscribed",
    "Dog 1 Name": "Tango",
    "Dog 2 Name": "Oak (RIP)",
    "Dog 1 Breed": "Boxer",
    "Dog 2 Breed": "Pug",
    "Dog 1 Rabies Due": "2030-03-14",
    "Dog 2 Rabies Due": "",
    "Preferred Groomer": "Sam",
    "First Visit": "2024-02-20",
    "Total Spend": "$420.00",
}


def parse_record(record):
    return parse_rows(list(record), list(record.values()))


def select_values(draft, *names):
    return tuple(draft.build_attributes()[name] for name in names)


def list_questioned_headers(parsed_file):
    return [column.header for column in parsed_file.columns if column.close_fields]


def test_outlook_contact_gets_the_home_address_and_the_mobile_number():
    parsed_file = parse_record(OUTLOOK_CONTACT)

    assert select_values(parsed_file.clients[0], "last_name", "phone", "email", "address") == (
        "Marsh",
        "07700 900111",
        "ida@example.com",
        "4 Mill Lane, Flat 2, Ely, CB7 4AA",
    )
    assert (parsed_file.animals, list_questioned_headers(parsed_file)) == ([], [])


def test_second_address_goes_into_the_notes():
    [notes] = list_values(parse_record(OUTLOOK_CONTACT).clients, "notes")

    assert "Business Street: 9 Quay Road, Looe, PL13 1AA" in notes


def test_google_contact_gets_the_first_of_each_detail():
    parsed_file = parse_record(GOOGLE_CONTACT)

    assert select_values(parsed_file.clients[0], "first_name", "phone", "email", "address") == (
        "Ida",
        "07700 900111",
        "ida@example.com",
        "4 Mill Lane, Ely, CB7 4AA",
    )
    assert list_causes(parsed_file) == ["multiple_values"] * 2
    assert (parsed_file.animals, list_questioned_headers(parsed_file)) == ([], [])


def test_vet_export_fills_the_client():
    parsed_file = parse_record(VET_PATIENT)

    names = "first_name", "phone", "address", "accepts_reminders"
    expected = "Ida", "07700900111", "4 Mill Lane, Fenside, Ely", False
    assert select_values(parsed_file.clients[0], *names) == expected
    assert (list_causes(parsed_file), list_questioned_headers(parsed_file)) == ([], [])


def test_vet_export_fills_the_animal():
    [animal] = parse_record(VET_PATIENT).animals

    names = "species", "is_neutered", "birth_date", "deceased_on", "coat_color"
    expected = "dog", True, date(2021, 3, 14), date(2025, 8, 19), "Red"
    assert select_values(animal, *names) == expected


def test_grooming_export_gives_each_numbered_dog_its_details():
    animals = parse_record(GROOMING_CLIENT).animals

    assert [select_values(animal, "name", "species", "breed") for animal in animals] == [
        ("Tango", "dog", "Boxer"),
        ("Oak", "dog", "Pug"),
    ]
    assert [(len(animal.vaccinations), animal.is_deceased) for animal in animals] == [
        (1, False),
        (0, True),
    ]


def test_grooming_export_fills_the_client():
    [client] = parse_record(GROOMING_CLIENT).clients

    names = "first_name", "last_name", "accepts_reminders"
    assert select_values(client, *names) == ("T", "Marsh", False)


def test_questions_of_an_intake_form_are_read_as_headers():
    headers = ["Your name", "Best number to reach you", "What is your pet's name?"]
    headers += ["What breed is your pet?", "May we email you reminders?"]

    parsed_file = parse_rows(headers, ["Ida Marsh", "415-555-0100", "Tango", "Pug", "No"])

    fields = [column.field for column in parsed_file.columns]
    assert fields == ["full_name", "phone", "animal_name", "breed", "accepts_reminders"]


def test_animal_name_that_is_also_a_word_for_a_sex_stays_a_name():
    parsed_file = parse_rows(["Customer", "Dog 1", "Dog 2"], ["Ida Marsh", "Tango", "Tom"])

    assert list_values(parsed_file.animals, "name") == ["Tango", "Tom"]


def test_foaling_date_is_the_birth_date():
    parsed_file = parse_rows(["Horse", "Owner", "Foaled"], ["Star", "Ida Marsh", "2015-04-14"])

    assert list_values(parsed_file.animals, "birth_date") == [date(2015, 4, 14)]


def test_closing_count_is_not_an_animal():
    parsed_file = parse_rows(["Horse", "Owner"], ["Star", "Ida Marsh"], ["Total: 12 horses", ""])

    assert list_values(parsed_file.animals, "name") == ["Star"]


def test_unknown_column_among_the_clients_goes_to_the_clients_notes():
    parsed_file = parse_rows(
        ["Owner", "Occupation", "Phone", "Pet", "Diet"],
        ["Ida Marsh", "Nurse", "415-555-0100", "Tango", "Raw"],
    )

    notes = list_values([*parsed_file.clients, *parsed_file.animals], "notes")
    assert notes == ["Occupation: Nurse", "Diet: Raw"]
