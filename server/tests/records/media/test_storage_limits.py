import shutil
from base64 import b64encode

import pytest

from faunaday.records.media.storage_limits import THUMBNAIL_QUOTA_BYTES
from tests.media_files import PDF_BYTES, create_photo, post_file
from tests.requests import get_error


def test_upload_into_the_storage_reserve_is_rejected(
    owner_client, app_settings, animal_id, list_stored_files
):
    app_settings.storage_reserve = shutil.disk_usage(app_settings.data_directory).total

    response = post_file(owner_client, PDF_BYTES, animalId=animal_id)

    assert get_error(response) == (507, "storage_full")
    assert list_stored_files() == []


@pytest.fixture
def media_at_quota(app_settings, upload_media, animal_id):
    app_settings.storage_quota = len(PDF_BYTES)
    return upload_media(PDF_BYTES, animalId=animal_id)


def test_upload_beyond_the_quota_is_rejected(owner_client, animal_id, media_at_quota):
    response = post_file(owner_client, PDF_BYTES, animalId=animal_id)

    assert get_error(response) == (413, "storage_quota_exceeded")


def test_repeated_upload_is_accepted_at_the_quota(owner_client, animal_id, media_at_quota):
    response = post_file(owner_client, PDF_BYTES, animalId=animal_id, id=media_at_quota["id"])

    assert response.status_code == 201


def test_deleting_a_file_frees_its_quota(owner_client, animal_id, media_at_quota):
    owner_client.delete(f"/media/{media_at_quota['id']}")

    assert post_file(owner_client, PDF_BYTES, animalId=animal_id).status_code == 201


def test_deleted_files_that_are_still_stored_are_limited(
    owner_client, animal_id, media_at_quota, upload_media
):
    owner_client.delete(f"/media/{media_at_quota['id']}")
    owner_client.delete(f"/media/{upload_media(PDF_BYTES)['id']}")

    response = post_file(owner_client, PDF_BYTES, animalId=animal_id)

    assert get_error(response) == (413, "storage_quota_exceeded")


def test_thumbnail_counts_towards_the_quota(owner_client, app_settings, animal_id, upload_media):
    upload_media(create_photo())
    app_settings.storage_quota = THUMBNAIL_QUOTA_BYTES

    response = post_file(owner_client, PDF_BYTES, animalId=animal_id)

    assert get_error(response) == (413, "storage_quota_exceeded")


def test_logo_counts_towards_the_quota(owner_client, app_settings, animal_id):
    body = {"content": b64encode(create_photo()).decode()}
    owner_client.put(f"/organisations/{owner_client.org_id}/logo", json=body).raise_for_status()
    app_settings.storage_quota = THUMBNAIL_QUOTA_BYTES

    response = post_file(owner_client, PDF_BYTES, animalId=animal_id)

    assert get_error(response) == (413, "storage_quota_exceeded")
