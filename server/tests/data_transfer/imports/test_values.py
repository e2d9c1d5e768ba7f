from datetime import date

import pytest

from tests.data_transfer.imports.support import (
    list_causes,
    list_values,
    parse_animal_column,
    parse_rows,
)


@pytest.mark.parametrize(
    "text",
    [
        "2019-12-25",
        "2019/12/25 00:00:00",
        "20191225",
        "25.12.19",
        "12/25/2019",
        "25-Dec-19",
        "December 25th, 2019",
        "Wednesday, December 25, 2019",
        "Wed 25 Dec 2019",
        "mercredi 25 décembre 2019",
        "25 déc. 2019",
        "25. Dezember 2019",
        "25 de diciembre de 2019",
        "43824",
    ],
)
def test_date_spelling_is_read(text):
    animals = parse_animal_column("Born", text).animals

    assert list_values(animals, "birth_date") == [date(2019, 12, 25)]


def test_date_order_is_decided_per_column():
    parsed_file = parse_rows(
        ["Animal", "Born", "Date of death"],
        ["Pip", "03/04/2010", "03/04/2020"],
        ["Nell", "25/12/2010", "12/25/2020"],
    )

    assert list_values(parsed_file.animals, "birth_date")[0] == date(2010, 4, 3)
    assert list_values(parsed_file.animals, "deceased_on")[0] == date(2020, 3, 4)


def test_proven_date_order_overrides_the_option():
    parsed_file = parse_animal_column("Born", "03/04/2021", "25/12/2019", date_order="mdy")

    assert list_values(parsed_file.animals, "birth_date")[0] == date(2021, 4, 3)


@pytest.mark.parametrize(
    ("header", "cells", "expected"),
    [
        ("Born", ["25/12/2019", "12/25/2019", "03/04/2021"], ["ambiguous_date_order"]),
        ("Born", ["31/02/2019", "03/04/2021"], ["ambiguous_date_order"]),
        ("Born", ["04/04/2021"], []),
        ("Weight", ["12 kg", "9"], ["ambiguous_weight_unit"]),
        ("Weight", ["12 kg", "9 lb"], []),
    ],
)
def test_question_is_asked_only_when_the_file_is_undecided(header, cells, expected):
    assert list(parse_animal_column(header, *cells).report.questions) == expected


@pytest.mark.parametrize(
    ("header", "cells", "expected"),
    [
        ("Weight (kg)", ["4,5"], [4.5]),
        ("Weight (kg)", ["10 lbs", "85 g"], [4.536, 0.085]),
        ("Weight", ["12 lb 4 oz", "1lb 2.5oz"], [5.557, 0.524]),
        ("Weight (lb)", ["1 100,5", "1'100"], [499.178, 498.952]),
        ("Weight (kg)", ["1,250", "4,5"], [1.25, 4.5]),
        ("Weight (kg)", ["12.500"], [12.5]),
    ],
)
def test_weight_spelling_is_read(header, cells, expected):
    assert list_values(parse_animal_column(header, *cells).animals, "weight_kg") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("FS", ("f", True)),
        ("Male (entire)", ("m", False)),
        ("Hündin", ("f", None)),
        ("Male, not neutered", ("m", False)),
        ("D", ("m", None)),
        ("Spayed bitch", ("f", True)),
        ("Female dog", ("f", None)),
        ("Entire", ("unknown", False)),
    ],
)
def test_sex_includes_the_neuter_status(text, expected):
    attributes = parse_animal_column("Sex", text).animals[0].build_attributes()

    assert (attributes["sex"], attributes["is_neutered"]) == expected


@pytest.mark.parametrize(
    ("header", "text", "expected_cause"),
    [
        ("Born", "2019", "invalid_date"),
        ("Born", "1850-01-01", "invalid_date"),
        ("Born", "2150-01-01", "future_date"),
        ("Weight (kg)", "about 12", "invalid_weight"),
        ("Weight (kg)", "0", "invalid_weight"),
        ("Weight (kg)", "9000", "invalid_weight"),
        ("Weight (lb)", "1,100", "ambiguous_number"),
        ("Sex", "m/f", "unknown_sex"),
        ("Neutered", "booked", "invalid_boolean"),
        ("Breed", "Collie" * 30, "text_too_long"),
    ],
)
def test_unreadable_value_is_reported_and_kept_in_the_notes(header, text, expected_cause):
    parsed_file = parse_animal_column(header, text)

    assert list_causes(parsed_file) == [expected_cause]
    assert list_values(parsed_file.animals, "notes") == [f"{header}: {text}"]


@pytest.mark.parametrize("text", ["#N/A", "#VALUE!", "#NAME?", "#DIV/0!", "#NV", "#BEZUG!"])
def test_formula_error_is_reported_and_not_stored(text):
    parsed_file = parse_animal_column("Breed", text)

    assert list_values(parsed_file.animals, "breed") == [None]
    assert list_causes(parsed_file) == ["formula_error"]


@pytest.mark.parametrize("text", ["999,000,012,345,678", "999 000 012 345 678"])
def test_microchip_loses_its_thousands_separators(text):
    animals = parse_animal_column("Chip", text).animals

    assert list_values(animals, "microchip") == ["999000012345678"]


def test_placeholder_is_an_empty_value():
    assert list_causes(parse_animal_column("Born", "n/a", "?", "Unknown")) == []


@pytest.mark.parametrize("text", ["ana@", "ana@example", "ana@-example.com", "a..b@example.com"])
def test_email_that_the_api_rejects_is_kept_in_the_notes(text):
    clients = parse_rows(["Name", "Email"], ["Ana Rossi", text]).clients

    assert list_values(clients, "email") == [None]
    assert list_values(clients, "notes") == [f"Email: {text}"]


def test_unknown_species_becomes_other_instead_of_the_default():
    parsed_file = parse_rows(["Animal", "Species"], ["Pip", "Ferret"], default_species="dog")

    assert list_values(parsed_file.animals, "species") == ["other"]


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Anna van der Berg", ("Anna", "van der Berg")),
        ("van der Berg, Anna", ("Anna", "van der Berg")),
        ("Anna", ("Anna", "")),
        ("Dr. Anna Berg", ("Anna", "Berg")),
        ("Berg, Frau Dr. Anna", ("Anna", "Berg")),
        ("Sig.ra Anna Berg", ("Anna", "Berg")),
        ("Mrs Berg", ("Mrs Berg", "")),
        ("Missy Drake", ("Missy", "Drake")),
        ("Anna & Tom Berg", ("Anna & Tom", "Berg")),
    ],
)
def test_full_name_is_split(full_name, expected):
    attributes = parse_rows(["Client"], [full_name]).clients[0].build_attributes()

    assert (attributes["first_name"], attributes["last_name"]) == expected
