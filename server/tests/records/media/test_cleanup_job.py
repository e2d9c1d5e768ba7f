from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from faunaday.core.time import get_current_time
from faunaday.records.media.jobs import clean_up_media
from tests.requests import fetch_changes, fetch_feed_page


@pytest.fixture
def run_cleanup(app_database, app_settings):
    def run_job(hours_later):
        with time_machine.travel(get_current_time() + timedelta(hours=hours_later)):
            clean_up_media(app_database, app_settings)

    return run_job


@pytest.fixture
def orphan_path(app_settings, owner_client):
    path = app_settings.media_directory / owner_client.org_id / "orphan.mp4.partial"
    path.parent.mkdir(parents=True)
    path.touch()
    return path


def test_stale_pending_record_reaches_feed_as_failed(
    owner_client, create_pending_media, run_cleanup
):
    create_pending_media()
    cursor = fetch_feed_page(owner_client)["cursor"]

    run_cleanup(hours_later=25)

    [media] = fetch_changes(owner_client, cursor=cursor)["media"]
    assert media["uploadState"] == "failed"


def test_recent_pending_record_stays_pending(owner_client, create_pending_media, run_cleanup):
    media = create_pending_media()

    run_cleanup(hours_later=23)

    assert fetch_changes(owner_client)["media"] == [media]


def test_late_upload_completes_failed_record(create_pending_media, upload_media, run_cleanup):
    media = create_pending_media()
    run_cleanup(hours_later=25)

    assert upload_media(id=media["id"], animalId=media["animalId"])["uploadState"] == "uploaded"


def test_old_orphan_file_is_removed(orphan_path, run_cleanup):
    run_cleanup(hours_later=25)

    assert not orphan_path.exists()


def test_recent_orphan_file_is_kept(orphan_path, run_cleanup):
    run_cleanup(hours_later=1)

    assert orphan_path.exists()


def test_referenced_file_and_thumbnail_are_kept(upload_media, list_stored_files, run_cleanup):
    upload_media()

    run_cleanup(hours_later=25)

    assert len(list_stored_files()) == 2


def test_files_of_deleted_media_are_removed(
    owner_client, upload_media, list_stored_files, run_cleanup
):
    owner_client.delete(f"/media/{upload_media()['id']}")

    run_cleanup(hours_later=25)

    assert list_stored_files() == []


def test_files_of_an_unknown_organisation_are_kept(app_settings, run_cleanup):
    path = app_settings.media_directory / str(uuid4()) / "photo.jpg"
    path.parent.mkdir(parents=True)
    path.touch()

    run_cleanup(hours_later=25)

    assert path.exists()
