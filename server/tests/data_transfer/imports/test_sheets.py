import pytest
from openpyxl import Workbook

from tests.data_transfer.imports.support import list_values, parse_content, save_workbook

OWNERS = [["ID", "Name", "Phone"], [7, "Ida Marsh", "07700900111"], [8, "Bo Lund", "07700900222"]]
PETS = [["ID", "Owner ID", "Name"], [1, "008", "Fig"], [2, 7, "Tango"]]
STAFF = [["Name", "Phone"], ["Sam Reed", "07700900333"], ["Ana Rossi", "07700900444"]]


def build_sheets(**rows_by_title):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_title.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def write_sheets(**rows_by_title):
    return save_workbook(build_sheets(**rows_by_title))


def list_owners(parsed_file):
    return [(animal.name, animal.client.name) for animal in parsed_file.animals]


def list_statuses(parsed_file):
    return [sheet.status for sheet in parsed_file.sheets]


@pytest.mark.parametrize(
    "content",
    [write_sheets(Owners=OWNERS, Pets=PETS), write_sheets(Pets=PETS, Owners=OWNERS)],
    ids=["owners first", "pets first"],
)
def test_sheets_are_linked_by_the_client_id(content):
    parsed_file = parse_content(content)

    assert list_owners(parsed_file) == [("Fig", "Bo Lund"), ("Tango", "Ida Marsh")]
    assert (len(parsed_file.clients), parsed_file.report.problems) == (2, [])


def test_leading_number_column_is_the_client_id():
    content = write_sheets(
        Kunden=[["Nr", "Name", "Vorname"], [1, "Weiß", "Ida"]],
        Tiere=[["Kundennummer", "Name", "Rasse"], [1, "Tango", "Mops"]],
    )

    assert list_owners(parse_content(content)) == [("Tango", "Ida Weiß")]


def test_sheets_without_ids_are_linked_by_the_owners_name():
    content = write_sheets(Sheet1=OWNERS, Sheet2=[["Pet", "Owner"], ["Fig", "Lund, Bo"]])

    [animal] = parse_content(content).animals

    assert list_values([animal.client], "phone") == ["07700900222"]


def test_client_id_that_no_sheet_names_is_reported_with_its_sheet():
    content = write_sheets(Owners=OWNERS, Pets=[PETS[0], [1, 99, "Fig"]])

    [problem] = parse_content(content).report.problems

    assert (problem.sheet_name, problem.cause, problem.value) == (
        "Pets",
        "missing_client_name",
        "99",
    )


def test_vaccination_sheet_is_linked_by_the_animal_id():
    shots = [["Pet ID", "Vaccine", "Date"], [2, "Rabies", "2026-03-14"], [2, "L4", "2026-04-14"]]

    parsed_file = parse_content(write_sheets(Shots=shots, Owners=OWNERS, Pets=PETS))

    assert [len(animal.vaccinations) for animal in parsed_file.animals] == [0, 2]


def test_sheet_name_supplies_the_species():
    content = write_sheets(
        Dogs=[["Name", "Owner"], ["Tango", "Ida Marsh"]],
        Cats=[["Owner", "Name"], ["Ida Marsh", "Fig"]],
    )

    parsed_file = parse_content(content)

    assert list_values(parsed_file.animals, "species") == ["dog", "cat"]
    assert len(parsed_file.clients) == 1


@pytest.mark.parametrize(
    ("title", "rows"),
    [
        ("Staff", STAFF),
        (
            "About",
            [["Business name", "Owner", "Phone"], ["Mill Grooming", "Sam Reed", "0770090033"]],
        ),
        ("Info", [["Name", "Mill Grooming"], ["Phone", "07700900333"], ["Email", "a@example.com"]]),
        ("Sheet3", [["Name", "Price"], ["Full groom", 45], ["Nail trim", 10]]),
        ("Practice", [["Name", "Phone", "Vet"], ["Mill Vets", "01632960001", "Dr Reed"]]),
        ("Summary", [["Clients", 2], ["Pets", 3]]),
    ],
)
def test_sheet_that_is_no_client_list_is_skipped(title, rows):
    parsed_file = parse_content(write_sheets(**{title: rows}, Owners=OWNERS))

    assert list_statuses(parsed_file) == ["not_a_list", "read"]
    assert list_values(parsed_file.clients, "first_name") == ["Ida", "Bo"]


def test_hidden_and_empty_sheets_are_named():
    workbook = build_sheets(Owners=OWNERS, Old=STAFF, Sheet3=[])
    workbook["Old"].sheet_state = "hidden"

    assert list_statuses(parse_content(save_workbook(workbook))) == ["read", "hidden", "empty"]


def test_sheet_selection_overrides_the_choice():
    content = write_sheets(Owners=OWNERS, Staff=STAFF)

    parsed_file = parse_content(content, sheet_selection={0: False, 1: True})

    assert list_values(parsed_file.clients, "first_name") == ["Sam", "Ana"]


def test_column_mapping_counts_through_the_sheets():
    content = write_sheets(Owners=OWNERS, Pets=[[*PETS[0], "Info"], [*PETS[1], "Pug"]])

    animals = parse_content(content, column_mapping={6: "breed"}).animals

    assert list_values(animals, "breed") == ["Pug"]
