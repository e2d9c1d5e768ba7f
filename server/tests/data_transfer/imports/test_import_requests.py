import pytest

from faunaday.data_transfer.imports.files import limits
from faunaday.data_transfer.imports.files.limits import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
)
from tests.data_transfer.imports.support import (
    count_records,
    fetch_items,
    fetch_preview,
    import_content,
    post_import,
    read_sample,
)
from tests.media_files import create_photo
from tests.requests import fetch_changes, fetch_feed_page, get_error

CLEAN_SAMPLE = read_sample("clean.csv")


def test_manager_imports_clients_and_animals(manager_client):
    import_content(manager_client, CLEAN_SAMPLE)

    assert count_records(manager_client) == (3, 4)


@pytest.mark.parametrize("path", ["/imports", "/imports/preview"])
def test_operator_is_rejected_before_the_body_is_parsed(operator_client, path):
    response = operator_client.post(
        path, content=b"malformed", headers={"Content-Type": "multipart/form-data"}
    )

    assert get_error(response) == (403, "permission_denied")


def test_malformed_multipart_body_is_rejected(owner_client):
    headers = {"Content-Type": "multipart/form-data; boundary=a"}

    assert owner_client.post("/imports", content=b"malformed", headers=headers).status_code == 400


def test_imported_records_reach_the_change_feed(owner_client):
    cursor = fetch_feed_page(owner_client)["cursor"]

    import_content(owner_client, CLEAN_SAMPLE)

    changes = fetch_changes(owner_client, cursor=cursor)
    assert len({row["syncVersion"] for row in changes["clients"] + changes["animals"]}) == 7


def test_import_sends_no_mail(owner_client, deliver_mail):
    import_content(owner_client, CLEAN_SAMPLE)

    assert deliver_mail() == []


def test_preview_counts_without_storing(owner_client, create_client):
    create_client(firstName="Owen", lastName="Reid", email="owen@example.com")

    preview = fetch_preview(owner_client, CLEAN_SAMPLE)

    assert (preview["newClientCount"], preview["existingClientCount"]) == (2, 1)
    assert count_records(owner_client) == (1, 0)


def test_preview_samples_show_each_client_with_their_animals(owner_client):
    sample = fetch_preview(owner_client, CLEAN_SAMPLE)["samples"][0]

    assert sample["client"]["firstName"] == "Zoë"
    assert [animal["name"] for animal in sample["animals"]] == ["Pippo", "Fufù"]


def test_preview_lists_every_client_and_animal(owner_client):
    rows = "".join(f"\nClient {index // 10},Pet {index}" for index in range(100))

    samples = fetch_preview(owner_client, f"Owner,Dog{rows}".encode())["samples"]

    assert [len(sample["animals"]) for sample in samples] == [10] * 10


def test_file_whose_notes_exceed_the_data_limit_is_rejected(owner_client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_DATA_BYTES", 100_000)
    headers = "Name" + "".join(f",{'Ω' * 70}{index}" for index in range(20))

    response = post_import(owner_client, (headers + f"\nIda Marsh{',zz' * 20}" * 40).encode())

    assert get_error(response) == (422, "too_much_data")


def test_preview_problem_has_the_spreadsheet_row_number(owner_client):
    preview = fetch_preview(owner_client, b"Title\n\n" + read_sample("ambiguous.csv"))

    assert preview["problems"] == [
        {"rowNumber": 4, "cause": "damaged_microchip", "header": "Chip", "value": "9.99E+14"}
    ]


def test_preview_asks_with_an_example(owner_client):
    preview = fetch_preview(owner_client, read_sample("ambiguous.csv"))

    assert preview["questions"] == [
        {"code": "ambiguous_date_order", "rowNumber": 2, "value": "03/04/2021"}
    ]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(read_sample("ambiguous.csv"), (422, "ambiguous_date_order"), id="dates"),
        pytest.param(b"Pet,Type,Weight\nPip,dog,9", (422, "ambiguous_weight_unit"), id="weights"),
        pytest.param(read_sample("pets-in-one-cell.csv"), (422, "missing_species"), id="species"),
        pytest.param(b"Kto,Gdzie\nAna,Exton", (422, "missing_name_column"), id="unknown headers"),
        pytest.param(b"", (422, "empty_spreadsheet"), id="empty"),
        pytest.param(b"Name,Phone\n", (422, "empty_spreadsheet"), id="header only"),
        pytest.param(create_photo(), (415, "unsupported_spreadsheet"), id="photo"),
        pytest.param(b"Name" + b"\nAna" * (MAX_ROW_COUNT + 1), (422, "too_many_rows"), id="rows"),
        pytest.param(b"Name" + b",a" * MAX_COLUMN_COUNT, (422, "too_many_columns"), id="columns"),
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), (413, "content_too_large"), id="bytes"),
    ],
)
def test_rejected_file_stores_nothing(owner_client, content, expected_error):
    response = post_import(owner_client, content)

    assert get_error(response) == expected_error
    assert count_records(owner_client) == (0, 0)


def test_unclosed_quote_is_rejected_with_its_row(owner_client):
    response = post_import(owner_client, b'Name,Notes\nAna,fine\nTom,"late\nOwen,fine\n')

    assert get_error(response) == (422, "malformed_row")
    assert list(response.json()["fieldErrors"]) == ["rows.3"]


def test_options_answer_the_questions(owner_client):
    content = b"Owner,Pet,Born,Weight\nAna,Pip,03/04/2021,22"

    import_content(owner_client, content, dateOrder="mdy", weightUnit="lb", defaultSpecies="cat")

    [animal] = fetch_items(owner_client, "/animals")
    assert (animal["birthDate"], animal["weightKg"], animal["species"]) == (
        "2021-03-04",
        9.979,
        "cat",
    )


def test_column_mapping_overrides_the_recognised_fields(owner_client):
    content = b"Kto,Phone\nAna Rossi,111"

    import_content(owner_client, content, columnMapping='{"0": "full_name", "1": "ignored"}')

    [client] = fetch_items(owner_client, "/clients")
    assert (client["lastName"], client["phone"], client["notes"]) == ("Rossi", None, "")


@pytest.mark.parametrize(
    "options",
    [
        {"dateOrder": "ymd"},
        {"columnMapping": "{"},
        {"columnMapping": '{"0": "shoe_size"}'},
        {"columnMapping": '{"99": "phone"}'},
    ],
)
def test_invalid_option_is_rejected(owner_client, options):
    assert get_error(post_import(owner_client, CLEAN_SAMPLE, **options)) == (422, "invalid_input")
