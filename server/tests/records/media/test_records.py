import pytest

from tests.media_files import MP4_BYTES, PDF_BYTES, create_photo, post_file
from tests.requests import get_error

DOWNLOAD_SUFFIXES = ["", "/thumbnail"]


def test_download_supports_ranges(owner_client, upload_media):
    media = upload_media(MP4_BYTES)

    response = owner_client.get(f"/media/{media['id']}", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


@pytest.mark.parametrize("suffix", DOWNLOAD_SUFFIXES)
def test_download_requires_token(anonymous_client, upload_media, suffix):
    assert anonymous_client.get(f"/media/{upload_media()['id']}{suffix}").status_code == 401


@pytest.mark.parametrize("suffix", DOWNLOAD_SUFFIXES)
def test_other_organisation_cannot_download(other_owner_client, upload_media, suffix):
    assert other_owner_client.get(f"/media/{upload_media()['id']}{suffix}").status_code == 404


@pytest.mark.parametrize("suffix", DOWNLOAD_SUFFIXES)
def test_revoked_member_cannot_download(owner_client, operator_client, upload_media, suffix):
    owner_client.post(f"/memberships/{operator_client.membership_id}/revoke")

    response = operator_client.get(f"/media/{upload_media()['id']}{suffix}")

    assert get_error(response) == (403, "membership_revoked")


def test_other_organisation_cannot_complete_pending_record(
    other_owner_client, create_pending_media
):
    media = create_pending_media()

    response = post_file(
        other_owner_client, create_photo(), id=media["id"], animalId=media["animalId"]
    )

    assert response.status_code == 404


def test_pending_media_has_no_download(owner_client, create_pending_media):
    response = owner_client.get(f"/media/{create_pending_media()['id']}")

    assert get_error(response) == (404, "file_unavailable")


def test_deleted_media_has_no_download(owner_client, upload_media):
    path = f"/media/{upload_media()['id']}"
    owner_client.delete(path)

    assert get_error(owner_client.get(path)) == (404, "file_unavailable")


def test_deleting_profile_photo_clears_it(owner_client, upload_media, animal_id):
    media = upload_media(animalId=animal_id)
    owner_client.patch(
        f"/animals/{animal_id}", json={"profileMediaId": media["id"]}
    ).raise_for_status()

    owner_client.delete(f"/media/{media['id']}")

    assert owner_client.get(f"/animals/{animal_id}").json()["profileMediaId"] is None


def test_list_filters_by_animal(owner_client, upload_media):
    media = upload_media()
    upload_media()

    response = owner_client.get("/media", params={"animalId": media["animalId"]})

    assert response.json()["items"] == [media]


def test_photo_can_be_tagged(owner_client, upload_media):
    response = owner_client.patch(f"/media/{upload_media()['id']}", json={"tag": "after"})

    assert response.json()["tag"] == "after"


def test_document_cannot_be_tagged(owner_client, upload_media):
    response = owner_client.patch(f"/media/{upload_media(PDF_BYTES)['id']}", json={"tag": "after"})

    assert get_error(response) == (422, "invalid_input")
