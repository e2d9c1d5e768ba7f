import json
import re

import pytest

from faunaday.data_transfer.exports import collection_sheets, source
from faunaday.data_transfer.exports.router import EXPORT_LIMIT
from faunaday.read_schemas.collections import COLLECTIONS
from tests.data_transfer.exports.support import (
    download_archive,
    list_media_paths,
    read_sheet,
    read_workbook,
)
from tests.media_files import PDF_BYTES
from tests.requests import get_error, post_record


def test_manager_cannot_export(manager_client):
    assert get_error(manager_client.get("/export")) == (403, "permission_denied")


def test_repeated_exports_are_rate_limited(owner_client):
    for _ in range(EXPORT_LIMIT.max_attempts):
        download_archive(owner_client)

    assert get_error(owner_client.get("/export")) == (429, "rate_limited")


def test_workbook_has_the_clients_each_collection_and_the_register(owner_client):
    first_title, *other_titles, last_title = read_workbook(
        download_archive(owner_client)
    ).sheetnames

    assert (first_title, last_title) == ("Clients and animals", "Register")
    assert len(other_titles) == len(COLLECTIONS)


def test_register_sheet_has_the_name_at_the_check_in(owner_client, create_animal, reserve_stay):
    stay = reserve_stay(create_animal())
    owner_client.post(f"/stays/{stay['id']}/check-in")
    owner_client.patch(f"/animals/{stay['animalId']}", json={"name": "Crumble"})

    _header, row = read_workbook(download_archive(owner_client))["Register"].values

    assert row[2:] == ("In", "Biscuit", "Hannah Clarke", "Box 1", "Boarding", stay["id"])


def test_appointment_shows_names_and_local_time(owner_client, create_appointment):
    create_appointment()

    [row] = read_sheet(download_archive(owner_client), "Appointments")

    assert (row["Animal"], row["Staff member"]) == ("Biscuit", "Maya Ortiz")
    assert row["Items"] == "Bath (60 min)"
    assert (str(row["Start"]), row["Times shown in"]) == ("2027-05-04 10:00:00", "Europe/Rome")


def test_json_copy_keeps_the_utc_offset(owner_client, create_appointment):
    create_appointment()

    record = json.loads(download_archive(owner_client).read("JSON/Appointments.jsonl"))

    assert record["Start"] == "2027-05-04T10:00:00+02:00"


def test_records_of_a_disabled_module_are_exported(owner_client):
    post_record(owner_client, "/boxes", name="Sun & Moon <2>", locationId=owner_client.location_id)
    path = f"/organisations/{owner_client.org_id}"
    owner_client.patch(path, json={"modules": ["calendar"]}).raise_for_status()

    rows = read_sheet(download_archive(owner_client), "Boxes")

    assert "Sun & Moon <2>" in [row["Name"] for row in rows]


def test_other_organisations_data_is_not_exported(other_owner_client, upload_media):
    upload_media()

    archive = download_archive(other_owner_client)

    assert read_sheet(archive, "Clients and animals") == read_sheet(archive, "Animals") == []
    assert list_media_paths(archive) == []


def test_deleted_client_appears_only_in_its_collection_sheet(owner_client, create_client):
    owner_client.delete(f"/clients/{create_client()['id']}")

    archive = download_archive(owner_client)

    assert read_sheet(archive, "Clients and animals") == []
    assert read_sheet(archive, "Clients")[0]["Deleted at"] is not None


def test_collection_continues_across_pages_and_sheets(owner_client, create_client, monkeypatch):
    monkeypatch.setattr(source, "PAGE_SIZE", 2)
    monkeypatch.setattr(collection_sheets, "MAX_SHEET_ROW_COUNT", 3)
    client_ids = [create_client()["id"] for _ in range(4)]

    archive = download_archive(owner_client)

    rows = read_sheet(archive, "Clients") + read_sheet(archive, "Clients 2")
    assert [row["ID"] for row in rows] == client_ids


def test_media_sheet_points_to_the_original_file(owner_client, upload_media):
    upload_media(PDF_BYTES, "blood test.pdf")

    archive = download_archive(owner_client)

    assert archive.read(read_sheet(archive, "Media")[0]["Path"]) == PDF_BYTES


def test_equal_names_get_distinct_media_paths(owner_client, create_animal, upload_media):
    animal_ids = [create_animal()["id"], create_animal()["id"]]
    for animal_id in animal_ids * 2:
        upload_media(animalId=animal_id)

    paths = list_media_paths(download_archive(owner_client))

    assert len(set(paths)) == 4
    assert len({path.split("/")[1] for path in paths}) == 2


@pytest.mark.parametrize("name", ["../../up", "C:\\a\\b", "CON", '<>:"|?*.', "Мурка" * 20])
def test_media_path_is_safe_for_any_name(owner_client, create_animal, upload_media, name):
    upload_media(file_name=f"{name}.exe", animalId=create_animal(name=name)["id"])

    [path] = list_media_paths(download_archive(owner_client))

    assert re.fullmatch(r"Media/[\w ]{1,40} \w{8}/001 [\d-]{10} [\w ]{1,40}\.jpg", path)


def test_pending_media_has_a_row_without_a_path(owner_client, create_pending_media):
    create_pending_media()

    assert read_sheet(download_archive(owner_client), "Media")[0]["Path"] is None


def test_file_missing_from_the_disk_is_skipped(owner_client, upload_media, app_settings):
    (app_settings.media_directory / upload_media()["path"]).unlink()

    assert list_media_paths(download_archive(owner_client)) == []
