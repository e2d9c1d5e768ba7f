from concurrent.futures import ThreadPoolExecutor

import pytest

from faunaday.data_transfer.imports import batches, service
from tests.data_transfer.imports.support import (
    count_records,
    fetch_items,
    fetch_preview,
    import_content,
    read_sample,
    write_csv,
)

CLEAN_SAMPLE = read_sample("clean.csv")


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_SAMPLE,
        read_sample("pets-in-one-cell.csv"),
        b"Name,Pets\nSam,Juno\nSam,Otis",
        b"Animal,Sex\nPuppy,m\nPuppy,f",
    ],
    ids=["contact details", "filler phones", "equal client names", "equal animal names"],
)
def test_second_import_adds_nothing(owner_client, content):
    import_content(owner_client, content, defaultSpecies="dog")

    summary = import_content(owner_client, content, defaultSpecies="dog")

    assert (summary["newClientCount"], summary["newAnimalCount"]) == (0, 0)


def test_second_import_completes_an_interrupted_one(owner_client, monkeypatch):
    def raise_connection_error(*_arguments):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(service.RecordMatcher, "match_animals", raise_connection_error)
        with pytest.raises(ConnectionError):
            import_content(owner_client, CLEAN_SAMPLE)

    summary = import_content(owner_client, CLEAN_SAMPLE)

    assert (summary["newClientCount"], summary["newAnimalCount"]) == (0, 4)


def test_simultaneous_imports_create_each_record_once(owner_client, manager_client, monkeypatch):
    monkeypatch.setattr(batches, "BATCH_SIZE", 5)
    rows = [[f"Client {index}", f"Pet {index}", "dog"] for index in range(60)]
    content = write_csv([["Name", "Animal", "Species"], *rows])

    with ThreadPoolExecutor() as executor:
        list(executor.map(import_content, [owner_client, manager_client], [content, content]))

    assert count_records(owner_client) == (60, 60)


def test_existing_client_is_unchanged_and_receives_the_animals(owner_client, create_client):
    client = create_client(firstName="zoe", lastName="brandli", phone="+44 7700 900456")

    import_content(owner_client, CLEAN_SAMPLE)

    client_ids = [animal["clientId"] for animal in fetch_items(owner_client, "/animals")]
    assert owner_client.get(f"/clients/{client['id']}").json() == client
    assert client_ids.count(client["id"]) == 2


def test_equal_name_with_other_contact_details_is_another_client(owner_client, create_client):
    create_client(firstName="Owen", lastName="Reid", email="other@example.com")

    assert import_content(owner_client, CLEAN_SAMPLE)["newClientCount"] == 3


@pytest.mark.parametrize(
    ("fields", "expected_new_count"),
    [({"weightKg": 500}, 3), ({"microchip": "999000012340000"}, 4), ({"species": "cat"}, 4)],
)
def test_only_species_or_microchip_distinguishes_an_existing_animal(
    owner_client, create_client, create_animal, fields, expected_new_count
):
    client = create_client(firstName="Owen", lastName="Reid", email="owen@example.com")
    create_animal(**{"clientId": client["id"], "name": "Comet", "species": "horse", **fields})

    assert import_content(owner_client, CLEAN_SAMPLE)["newAnimalCount"] == expected_new_count


def test_deleted_client_is_not_matched(owner_client, create_client):
    client = create_client(firstName="Owen", lastName="Reid", email="owen@example.com")
    owner_client.delete(f"/clients/{client['id']}")

    assert import_content(owner_client, CLEAN_SAMPLE)["newClientCount"] == 3


def test_other_organisations_records_are_not_matched(owner_client, other_owner_client):
    import_content(other_owner_client, CLEAN_SAMPLE)

    import_content(owner_client, CLEAN_SAMPLE)

    assert count_records(owner_client) == count_records(other_owner_client) == (3, 4)


@pytest.mark.parametrize(
    ("path", "changes"),
    [
        ("/clients", {"phone": "07700900111"}),
        ("/clients", {"lastName": "Lund", "address": "9 Quay Road"}),
        ("/animals", {"name": "Tango II", "species": "cat"}),
    ],
)
def test_second_import_adds_nothing_after_an_edit(owner_client, path, changes):
    content = b"Owner,Dog\nIda Marsh,Tango"
    import_content(owner_client, content)
    [record] = fetch_items(owner_client, path)
    owner_client.patch(f"{path}/{record['id']}", json=changes).raise_for_status()

    import_content(owner_client, content)

    assert count_records(owner_client) == (1, 1)


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (b"Mrs Ida Marsh,+44 7700 900111,Oak", ("matched", None)),
        (b"Ida Marsh,,Tango", ("matched", None)),
        (b"Ida Marsh,,", ("matched", None)),
        (b"Ida Marsh,,Oak", ("possible_duplicate", "Ida Marsh")),
        (b"Ida Marsh,07700900222,Tango", ("possible_duplicate", "Ida Marsh")),
        (b"I. Marsh,07700900111,Tango", ("possible_duplicate", "Ida Marsh")),
        (b"Bo Lund,07700900222,Tango", ("new", None)),
    ],
)
def test_preview_states_how_a_client_matches(
    owner_client, create_client, create_animal, row, expected
):
    client = create_client(firstName="Ida", lastName="Marsh", phone="07700900111")
    create_animal(clientId=client["id"], name="Tango", species="dog")

    [sample] = fetch_preview(owner_client, b"Owner,Phone,Dog\n" + row)["samples"]

    assert (sample["client"]["status"], sample["client"]["similarName"]) == expected


def test_unnamed_puppy_of_a_later_litter_is_new(owner_client):
    import_content(owner_client, b"Name,Species,Born\nPuppy,dog,2025-03-14")

    summary = import_content(owner_client, b"Name,Species,Born\nPuppy,dog,2026-03-14")

    assert summary["newAnimalCount"] == 1


def test_second_import_adds_nothing_after_a_merge(owner_client, create_client):
    content = b"Owner,Dog\nIda Marsh,Tango"
    import_content(owner_client, content)
    [client] = fetch_items(owner_client, "/clients")
    body = {"intoId": create_client()["id"]}
    owner_client.post(f"/clients/{client['id']}/merge", json=body).raise_for_status()

    import_content(owner_client, content)

    assert count_records(owner_client) == (1, 1)
