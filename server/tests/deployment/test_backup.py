import pytest
from fastapi.testclient import TestClient

from faunaday.app import create_app
from tests.deployment.processes import upload_document
from tests.fixtures.databases import build_settings, requires_sqlite
from tests.requests import fetch_feed_page


@pytest.fixture
def restore_as_new_server(run_command, owner_client, tmp_path):
    """Back up the running server, restore it elsewhere, and return the owner's client there."""

    def restore_server():
        run_command("backup", tmp_path / "backup")
        run_command(
            "restore", tmp_path / "backup", FAUNADAY_DATA_DIRECTORY=str(tmp_path / "restored")
        )
        headers = {
            "Authorization": f"Bearer {owner_client.create_token()}",
            "X-Organisation-Id": owner_client.org_id,
        }
        return TestClient(
            create_app(build_settings(tmp_path / "restored", None), mail_sender=None),
            headers=headers,
        )

    return restore_server


@requires_sqlite
def test_restore_brings_back_records_and_files(owner_client, create_animal, restore_as_new_server):
    media = upload_document(owner_client, create_animal()["id"], b"%PDF-1.4 scan")

    with restore_as_new_server() as restored_client:
        assert (
            fetch_feed_page(restored_client)["changes"] == fetch_feed_page(owner_client)["changes"]
        )
        assert restored_client.get(f"/media/{media['id']}").content == b"%PDF-1.4 scan"


@requires_sqlite
def test_restore_makes_devices_resynchronise(owner_client, restore_as_new_server):
    cursor = fetch_feed_page(owner_client)["cursor"]

    with restore_as_new_server() as restored_client:
        assert fetch_feed_page(restored_client, cursor=cursor)["resetRequired"] is True


@requires_sqlite
def test_restore_never_overwrites_a_database(run_command, tmp_path):
    run_command("backup", tmp_path / "backup")

    assert "already has a database" in run_command("restore", tmp_path / "backup").output


@requires_sqlite
def test_backup_never_overwrites_an_earlier_backup(run_command, tmp_path):
    run_command("backup", tmp_path / "backup")

    assert "is not empty" in run_command("backup", tmp_path / "backup").output


def test_resetting_the_sync_epoch_makes_devices_resynchronise(run_command, owner_client):
    cursor = fetch_feed_page(owner_client)["cursor"]

    run_command("reset-sync-epoch")

    assert fetch_feed_page(owner_client, cursor=cursor)["resetRequired"] is True
