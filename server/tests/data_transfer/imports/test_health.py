"""Weights, vaccinations, deaths and consent: what decides who gets a reminder."""

from datetime import date

import pytest

from tests.data_transfer.imports.support import (
    TODAY,
    fetch_items,
    import_content,
    list_causes,
    list_values,
    parse_animal_column,
    parse_rows,
)

WEIGHED_DOG = b"Owner,Dog,Weight (kg)\nIda Marsh,Tango,12"
VACCINATED_DOG = b"""Owner,Dog,Vaccine,Given,Due
Ida Marsh,Tango,Rabies,2026-03-14,2029-03-14
Ida Marsh,Tango,Lepto,2026-04-14,2027-04-14"""


def fetch_vaccinations(http_client):
    records = fetch_items(http_client, "/health-records")
    return sorted((row["name"], row["givenOn"], row["nextDueOn"]) for row in records)


def test_back_dated_weighing_keeps_the_imported_weight(owner_client):
    import_content(owner_client, WEIGHED_DOG)
    [animal] = fetch_items(owner_client, "/animals")

    entry = {"animalId": animal["id"], "measuredOn": "2020-01-01", "weightKg": 5}
    owner_client.post("/weight-entries", json=entry).raise_for_status()

    assert {row["weightKg"] for row in fetch_items(owner_client, "/weight-entries")} == {5, 12}
    assert fetch_items(owner_client, "/animals")[0]["weightKg"] == 12


def test_weight_entry_has_the_date_that_the_file_gives(owner_client):
    import_content(owner_client, b"Dog,Weight (kg),Weighed on\nTango,12,2026-03-14")

    assert fetch_items(owner_client, "/weight-entries")[0]["measuredOn"] == "2026-03-14"


def test_row_per_vaccination_gives_one_animal_its_records(owner_client):
    summary = import_content(owner_client, VACCINATED_DOG)

    assert (summary["newAnimalCount"], summary["newVaccinationCount"]) == (1, 2)
    assert fetch_vaccinations(owner_client) == [
        ("Lepto", "2026-04-14", "2027-04-14"),
        ("Rabies", "2026-03-14", "2029-03-14"),
    ]


def test_existing_animal_receives_each_vaccination_once(owner_client):
    import_content(owner_client, WEIGHED_DOG)

    summaries = [import_content(owner_client, VACCINATED_DOG) for _ in range(2)]

    assert [(row["newAnimalCount"], row["newVaccinationCount"]) for row in summaries] == [
        (0, 2),
        (0, 0),
    ]


def test_columns_named_after_vaccines_are_paired():
    [animal] = parse_rows(
        ["Dog", "DHPP date", "Kennel Cough given", "DHPP due", "Kennel cough expires"],
        ["Tango", "2026-03-14", "2026-04-14", "14/03/29", "2027-04-14"],
    ).animals

    assert [(row.name, row.given_on, row.next_due_on) for row in animal.vaccinations] == [
        ("DHPP", date(2026, 3, 14), date(2029, 3, 14)),
        ("Kennel Cough", date(2026, 4, 14), date(2027, 4, 14)),
    ]


def test_due_date_alone_gives_a_record_that_states_its_estimate(owner_client):
    import_content(owner_client, b"Dog,Rabies expires\nTango,2026-03-14")

    [record] = fetch_items(owner_client, "/health-records")
    assert (record["givenOn"], record["nextDueOn"]) == ("2025-03-14", "2026-03-14")
    assert "estimate" in record["notes"]


@pytest.mark.parametrize("dates", [["", ""], ["2026-03-14", "2025-03-14"]])
def test_vaccination_without_valid_dates_is_reported(dates):
    parsed_file = parse_rows(
        ["Owner", "Dog", "Vaccine", "Given", "Due"], ["Ida", "Tango", "Rabies", *dates]
    )

    assert parsed_file.animals[0].vaccinations == []
    assert list_causes(parsed_file) == ["invalid_vaccination"]


@pytest.mark.parametrize(
    ("header", "deceased_text", "living_text"),
    [
        ("Deceased?", "TRUE", "FALSE"),
        ("Deceased (Y/N)", "Y", "N"),
        ("Alive", "No", "Yes"),
        ("Status", "Deceased", "Active"),
        ("Patient status", "Euthanized", "Inactive"),
        ("Status", "Inactive - Deceased", "Sister died"),
        ("Date of death", "Spring 2019", "0000-00-00"),
        ("Date of death", "dead", "1900-01-01"),
        ("Notes", "Died 12/2025", "Dead coat on the back"),
    ],
)
def test_death_without_a_date_is_dated_today_and_reported(header, deceased_text, living_text):
    parsed_file = parse_animal_column(header, deceased_text, living_text)

    assert list_values(parsed_file.animals, "deceased_on") == [TODAY, None]
    assert "missing_death_date" in list_causes(parsed_file)


@pytest.mark.parametrize(
    ("header", "opt_out", "consent"),
    [
        ("Email consent", "no", "yes"),
        ("Email consent (yes/no)", "N", ""),
        ("OK to email", "0", "1"),
        ("Do Not Email", "TRUE", "FALSE"),
        ("Unsubscribed", "Yes", "No"),
        ("Email opt out", "Opted out", "Opted in"),
        ("Consenso email", "No", "Sì"),
        ("Email reminders", "only by post", "Yes"),
    ],
)
def test_opt_out_disables_reminders(header, opt_out, consent):
    clients = parse_rows(["Client", header], ["Ida Marsh", opt_out], ["Bo Lund", consent]).clients

    assert list_values(clients, "accepts_reminders") == [False, True]


def test_opt_out_on_any_of_a_clients_rows_applies():
    clients = parse_rows(
        ["Client", "Email", "Email consent", "Dog"],
        ["Ida Marsh", "ida@example.com", "yes", "Tango"],
        ["Ida Marsh", "ida@example.com", "no", "Oak"],
    ).clients

    assert list_values(clients, "accepts_reminders") == [False]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Rabies given", "vaccine_given_on"),
        ("Last vaccination", "vaccine_given_on"),
        ("Rabies due", "vaccine_due_on"),
        ("Weighed on", "weighed_on"),
        ("Weight date", "weighed_on"),
        ("Died", "deceased_on"),
        ("Weight (g)", "weight_kg"),
    ],
)
def test_serial_number_is_a_date_under_a_date_header(header, expected_field):
    column = parse_animal_column(header, "46095").columns[-1]

    assert (column.field, column.close_fields) == (expected_field, [])


def test_serial_number_under_a_vaccine_name_is_a_question():
    column = parse_animal_column("Rabies", "46095").columns[-1]

    assert set(column.close_fields) == {"notes", "vaccine_given_on", "vaccine_due_on"}


def test_unknown_values_do_not_change_the_field_of_a_column():
    column = parse_animal_column("Rabies given", "2026-03-14", "unknown", "none", "?").columns[-1]

    assert (column.field, column.close_fields) == ("vaccine_given_on", [])


def test_row_per_vaccination_may_have_serial_numbers_as_dates():
    parsed_file = parse_rows(["Dog", "Vaccine", "Given", "Due"], ["Tango", "Rabies", 46095, 46460])

    [vaccination] = parsed_file.animals[0].vaccinations
    assert (vaccination.given_on, vaccination.next_due_on) == (date(2026, 3, 14), date(2027, 3, 14))
