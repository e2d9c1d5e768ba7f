import pytest

from tests.boarding.support import build_instant
from tests.infrastructure.documents.readers import read_pdf_images, read_pdf_text
from tests.requests import get_error, post_record


@pytest.fixture
def stay(create_stay):
    return create_stay(careNotes="Owner is often late")


@pytest.fixture
def create_entry(owner_client, stay):
    return lambda http_client=owner_client, **fields: post_record(
        http_client, "/diary-entries", **{"stayId": stay["id"], "text": "Ate well", **fields}
    )


def download_diary(http_client, stay):
    return http_client.get(f"/stays/{stay['id']}/pdf").content


def test_entry_records_its_author_and_time(boarding_operator_client, create_entry):
    entry = create_entry(boarding_operator_client)

    assert entry["authorId"] == boarding_operator_client.user_id
    assert entry["at"] == "2027-05-05T09:00:00Z"


def test_future_entry_time_is_clamped(create_entry):
    assert create_entry(at=build_instant(6, "11:00"))["at"] == "2027-05-05T09:00:00Z"


def test_entry_requires_text_or_a_photo(owner_client, stay):
    response = owner_client.post("/diary-entries", json={"stayId": stay["id"], "text": " "})

    assert get_error(response) == (422, "diary_entry_empty")


def test_photo_must_belong_to_the_animal_of_the_stay(
    owner_client, stay, create_animal, upload_media
):
    media_id = upload_media(animalId=create_animal()["id"])["id"]

    response = owner_client.post("/diary-entries", json={"stayId": stay["id"], "mediaId": media_id})

    assert list(response.json()["fieldErrors"]) == ["mediaId"]


def test_operator_edits_their_own_entry(boarding_operator_client, create_entry):
    path = f"/diary-entries/{create_entry(boarding_operator_client)['id']}"

    assert boarding_operator_client.patch(path, json={"text": "Slept"}).json()["text"] == "Slept"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_operator_cannot_update_the_entry_of_another_author(
    boarding_operator_client, create_entry, method
):
    path = f"/diary-entries/{create_entry()['id']}"
    body = {"text": "Slept"} if method == "PATCH" else None

    response = boarding_operator_client.request(method, path, json=body)

    assert get_error(response) == (403, "permission_denied")


def test_pdf_lists_entries_in_local_time_order(owner_client, stay, create_entry):
    create_entry(text="Long walk", category="walk", at=build_instant(5, "10:20"))
    create_entry(text="Ate <all>", category="meal", at=build_instant(5, "07:45"))

    text = read_pdf_text(download_diary(owner_client, stay))

    assert "07:45 Meal Ate <all> Maya Ortiz 10:20 Walk Long walk Maya Ortiz" in text


def test_pdf_includes_the_photos(owner_client, stay, create_entry, upload_media):
    create_entry(text="", mediaId=upload_media(animalId=stay["animalId"])["id"])

    assert len(read_pdf_images(download_diary(owner_client, stay))) == 1


def test_pdf_omits_a_deleted_photo(owner_client, stay, create_entry, upload_media):
    entry = create_entry(mediaId=upload_media(animalId=stay["animalId"])["id"])

    owner_client.delete(f"/media/{entry['mediaId']}")

    assert read_pdf_images(download_diary(owner_client, stay)) == []


def test_pdf_omits_a_deleted_entry(owner_client, stay, create_entry):
    owner_client.delete(f"/diary-entries/{create_entry()['id']}")

    assert "Ate well" not in read_pdf_text(download_diary(owner_client, stay))


def test_pdf_omits_the_care_notes(owner_client, stay):
    assert stay["careNotes"] not in read_pdf_text(download_diary(owner_client, stay))


def test_another_organisation_cannot_download_the_diary(other_owner_client, stay):
    assert other_owner_client.get(f"/stays/{stay['id']}/pdf").status_code == 404
