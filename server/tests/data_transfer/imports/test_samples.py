import csv
from datetime import date
from functools import partial

import pytest

from tests.data_transfer.imports.support import (
    describe_records,
    list_causes,
    list_values,
    parse_content,
    read_sample,
    read_sample_rows,
    write_csv,
    write_xlsx,
)

SAMPLE_NAMES = ["clean.csv", "excel-italian.csv", "pets-in-one-cell.csv", "ambiguous.csv"]
FILE_WRITERS = {
    "commas": write_csv,
    "semicolons in cp1252": partial(write_csv, encoding="cp1252", delimiter=";"),
    "tabs in UTF-16": partial(write_csv, encoding="utf-16", delimiter="\t"),
    "quotes and a BOM": partial(write_csv, encoding="utf-8-sig", quoting=csv.QUOTE_ALL),
    "carriage returns": partial(write_csv, lineterminator="\r"),
    "XLSX": write_xlsx,
}
LAYOUT_CHANGES = {
    "title": lambda rows: [["Clients"], ["Printed", "2026-12-01"], [], *rows],
    "empty rows": lambda rows: [cells for row in rows for cells in (row, ["", " ", "-"])],
    "header case": lambda rows: [[*map(str.swapcase, rows[0][:6]), *rows[0][6:]], *rows[1:]],
    "reversed columns": lambda rows: [row[::-1] for row in rows],
    "padding": lambda rows: [["", *(f" {cell} " for cell in row), ""] for row in rows],
}


def test_clean_sample_gives_each_animal_its_client():
    parsed_file = parse_content(read_sample("clean.csv"))

    client_indexes = [parsed_file.clients.index(animal.client) for animal in parsed_file.animals]
    assert list_values(parsed_file.clients, "last_name") == ["Brändli", "D'Avanzo", "Reid"]
    assert client_indexes == [0, 0, 1, 2]


def test_clean_sample_fills_every_animal_field():
    attributes = parse_content(read_sample("clean.csv")).animals[0].build_attributes()

    assert {name: value for name, value in attributes.items() if value is not None} == {
        "name": "Pippo",
        "species": "dog",
        "breed": "Beagle",
        "sex": "m",
        "birth_date": date(2019, 12, 25),
        "microchip": "999000012345678",
        "weight_kg": 12.5,
        "notes": "Pulls on the lead",
    }


def test_phone_keeps_its_leading_zero():
    assert list_values(parse_content(read_sample("clean.csv")).clients, "phone")[0] == "07700900456"


def test_italian_sample_equals_clean_sample():
    parsed_file = parse_content(read_sample("excel-italian.csv"))

    expected = describe_records(parse_content(read_sample("clean.csv")))
    assert describe_records(parsed_file) == expected


def test_listed_animals_are_split_outside_brackets():
    animals = parse_content(read_sample("pets-in-one-cell.csv")).animals

    assert list_values(animals, "name") == ["Pip", "Nell", "Juno", "Otis"]
    assert list_values(animals, "breed") == ["Cockapoo (h)", "Beagle", "Collie", "Pug"]


def test_clients_with_a_filler_phone_stay_separate():
    clients = parse_content(read_sample("pets-in-one-cell.csv")).clients

    assert list_values(clients, "first_name") == ["Hannah", "Sam", "Sam"]


def test_pounds_are_converted():
    animals = parse_content(read_sample("ambiguous.csv")).animals

    assert list_values(animals, "weight_kg") == [9.979, 4.309]


def test_microchip_in_scientific_notation_is_kept_only_in_the_notes():
    parsed_file = parse_content(read_sample("ambiguous.csv"))

    assert list_causes(parsed_file) == ["damaged_microchip"]
    assert list_values(parsed_file.animals, "microchip") == [None, "999000012345681"]
    assert list_values(parsed_file.animals, "notes") == ["Chip: 9.99E+14", ""]


@pytest.mark.extended
@pytest.mark.parametrize("layout_name", LAYOUT_CHANGES)
@pytest.mark.parametrize("writer_name", FILE_WRITERS)
@pytest.mark.parametrize("sample_name", SAMPLE_NAMES)
def test_variation_equals_its_sample(sample_name, writer_name, layout_name):
    rows = LAYOUT_CHANGES[layout_name](read_sample_rows(sample_name))

    parsed_file = parse_content(FILE_WRITERS[writer_name](rows), date_order="mdy")

    expected = parse_content(read_sample(sample_name), date_order="mdy")
    assert describe_records(parsed_file) == describe_records(expected)
    assert list_causes(parsed_file) == list_causes(expected)
