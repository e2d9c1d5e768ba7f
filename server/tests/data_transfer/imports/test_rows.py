import pytest

from tests.data_transfer.imports.support import (
    list_causes,
    list_values,
    parse_animal_column,
    parse_rows,
)


def test_unknown_column_goes_into_the_notes_with_its_header():
    animals = parse_animal_column("Blade", "7F").animals

    assert list_values(animals, "notes") == ["Blade: 7F"]


def test_second_phone_column_fills_the_field_or_the_notes():
    clients = parse_rows(
        ["Name", "Mobile", "Landline"], ["Ana", "111", "222"], ["Tom", "", "333"]
    ).clients

    assert list_values(clients, "phone") == ["111", "333"]
    assert list_values(clients, "notes") == ["Landline: 222", ""]


def test_address_columns_are_joined():
    clients = parse_rows(["Name", "Street", "Town"], ["Ana", "4 Mill Lane", "Exton"]).clients

    assert list_values(clients, "address") == ["4 Mill Lane, Exton"]


def test_rows_connected_by_email_and_phone_are_one_client():
    parsed_file = parse_rows(
        ["Name", "Email", "Phone"],
        ["Zoë Brändli", "zoe@example.com", ""],
        ["ZOE BRANDLI", "", "+44 7700 900456"],
        ["Brändli, Zoë", "Zoe@example.com", "07700900456"],
    )

    assert list_values(parsed_file.clients, "phone") == ["+44 7700 900456"]


def test_relatives_who_share_a_phone_stay_separate():
    parsed_file = parse_rows(
        ["Name", "Phone"], ["Ana Rossi", "07700900456"], ["Tom Rossi", "07700900456"]
    )

    assert len(parsed_file.clients) == 2


def test_equal_names_with_a_filler_phone_stay_separate():
    parsed_file = parse_rows(
        ["Name", "Phone", "Pets"], ["Sam", "0000000000", "Juno"], ["Sam", "0000000000", "Otis"]
    )

    assert len(parsed_file.clients) == 2


def test_owner_repeated_by_name_alone_is_merged_and_reported():
    parsed_file = parse_rows(["Owner", "Pet"], ["Sam Reid", "Juno"], ["Sam Reid", "Otis"])

    assert len(parsed_file.clients) == 1
    assert list_causes(parsed_file) == ["matched_by_name"]


def test_conflicting_value_of_a_repeated_client_goes_into_the_notes():
    parsed_file = parse_rows(
        ["Name", "Email", "Town"],
        ["Ana", "ana@example.com", "Exton"],
        ["Ana", "ana@example.com", "Bath"],
    )

    assert list_values(parsed_file.clients, "notes") == ["Town: Bath"]
    assert list_causes(parsed_file) == ["conflicting_value"]


def test_repeated_row_merges_only_with_an_identical_animal():
    parsed_file = parse_rows(
        ["Animal", "Born"], ["Max", "2005-01-01"], ["Max", "2005-01-01"], ["Max", "2020-01-01"]
    )

    assert len(parsed_file.animals) == 2


def test_identical_unnamed_littermates_stay_separate():
    parsed_file = parse_rows(
        ["Name", "Breed", "Sex"], *[["Pup", "Pug", "F"], ["TBC", "Pug", "F"]] * 2
    )

    assert len(parsed_file.animals) == 4


def test_row_without_contact_details_joins_the_nearest_client_of_that_name():
    parsed_file = parse_rows(
        ["Owner", "Phone", "Pet"],
        ["Sam Reed", "", "Juno"],
        ["Sam Reed", "07700900111", "Otis"],
        ["Sam Reed", "07700900222", "Pip"],
        ["Sam Reed", "", "Nell"],
    )

    assert [list_values(client.animals, "name") for client in parsed_file.clients] == [
        ["Juno", "Otis"],
        ["Pip", "Nell"],
    ]


@pytest.mark.parametrize(
    "headers",
    [
        ["Pet1", "Pet2", "Breed1", "Breed2"],
        ["Pet", "Second pet", "Breed", "Second pet breed"],
        ["Pet", "Pet", "Breed", "Breed"],
    ],
)
def test_columns_grouped_by_field_reach_their_animals(headers):
    parsed_file = parse_rows(["Owner", *headers], ["Ana", "Pip", "Nell", "Pug", "Collie"])

    assert list_values(parsed_file.animals, "breed") == ["Pug", "Collie"]


def test_second_address_is_used_when_the_first_is_empty():
    clients = parse_rows(
        ["Name", "Billing address", "City", "Address 1", "Address 2", "City"],
        ["Ana Rossi", "9 Quay Road", "Looe", "Flat 2", "4 Mill Lane", "Ely"],
        ["Tom Baker", "9 Quay Road", "Looe", "", "", ""],
    ).clients

    assert list_values(clients, "address") == ["Flat 2, 4 Mill Lane, Ely", "9 Quay Road, Looe"]


def test_list_beside_listed_animals_is_distributed_in_order():
    parsed_file = parse_rows(["Name", "Pets", "Species"], ["Ana", "Pip and Nell", "dog, cat"])

    assert list_values(parsed_file.animals, "species") == ["dog", "cat"]


def test_one_weight_beside_several_animals_is_not_assigned():
    parsed_file = parse_rows(["Name", "Pets", "Weight (kg)"], ["Ana", "Pip, Nell", "12,5"])

    assert list_values(parsed_file.animals, "weight_kg") == [None, None]
    assert list_causes(parsed_file) == ["unassigned_value"]


def test_numbered_columns_are_separate_animals():
    parsed_file = parse_rows(
        ["Owner", "Pet 1", "Breed 1", "Pet 2", "Breed 2"], ["Ana", "Pip", "Pug", "Nell", "Collie"]
    )

    assert list_values(parsed_file.animals, "name") == ["Pip", "Nell"]
    assert list_values(parsed_file.animals, "breed") == ["Pug", "Collie"]


def test_animal_without_a_client_gets_an_unknown_owner():
    parsed_file = parse_rows(["Owner", "Pet"], ["", "Pip"])

    assert list_values(parsed_file.clients, "first_name") == ["Unknown owner"]
    assert list_causes(parsed_file) == ["missing_client_name"]


def test_animal_without_a_client_is_a_breeders_own():
    parsed_file = parse_rows(["Owner", "Pet"], ["", "Pip"], allows_own_animals=True)

    assert parsed_file.animals[0].client is None
    assert list_causes(parsed_file) == ["missing_client"]


def test_animal_without_a_name_is_imported():
    parsed_file = parse_rows(["Owner", "Pet", "Breed"], ["Ana", "", "Pug"])

    assert list_values(parsed_file.animals, "name") == ["Unnamed"]
    assert list_causes(parsed_file) == ["missing_animal_name"]


def test_placeholder_name_creates_no_animal():
    parsed_file = parse_rows(["Owner", "Pet", "Neutered"], ["Ana", "none", "No"])

    assert parsed_file.animals == []


def test_title_that_is_a_known_word_is_not_the_header():
    parsed_file = parse_rows(["Clients"], ["Klant", "Telefoon"], ["Ana", "0612345678"])

    assert [column.header for column in parsed_file.columns] == ["Klant", "Telefoon"]


@pytest.mark.parametrize(
    "row", [["Total", "4"], ["Subtotal:", "1.998E+15"], ["Total clients: 1", "£40.00"]]
)
def test_totals_row_is_skipped_and_reported(row):
    parsed_file = parse_rows(["Name", "Visits"], ["Ana", "4"], row, ["Total Care Ltd", "2"])

    assert list_values(parsed_file.clients, "first_name") == ["Ana", "Total"]
    assert list_causes(parsed_file) == ["skipped_row"]


def test_row_longer_than_the_header_is_reported():
    parsed_file = parse_rows(["Name", "Address"], ["Ana", "4 Mill Lane", "Exton"])

    assert list_causes(parsed_file) == ["extra_cells"]


def test_file_without_a_header_keeps_its_first_row():
    parsed_file = parse_rows(
        ["Ana Rossi", "07700900456", "Dog"],
        ["Tom Baker", "07700900457", "Cat", "Owner"],
        column_mapping={0: "full_name"},
    )

    assert list_values(parsed_file.clients, "first_name") == ["Ana", "Tom"]


def test_notes_past_the_api_limit_are_cut_and_reported():
    parsed_file = parse_animal_column("Notes", "a" * 20_001)

    assert list_values(parsed_file.animals, "notes") == ["a" * 20_000]
    assert list_causes(parsed_file) == ["notes_too_long"]


def test_circular_pedigree_is_imported_without_its_links():
    parsed_file = parse_rows(
        ["Animal", "Faunaday animal ID", "Faunaday dam ID"],
        ["Pip", "a", "b"],
        ["Nell", "b", "a"],
        allows_own_animals=True,
    )

    assert [animal.dam for animal in parsed_file.animals] == [None, None]
    assert list_causes(parsed_file) == ["invalid_parent"] * 2


def test_street_precedes_the_town_in_any_column_order():
    parsed_file = parse_rows(["Client", "City", "Street"], ["Ida Marsh", "Ely", "4 Mill Lane"])

    assert list_values(parsed_file.clients, "address") == ["4 Mill Lane, Ely"]
