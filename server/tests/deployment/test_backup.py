from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient

from tests.deployment.processes import upload_document
from tests.fixtures.databases import build_settings, requires_sqlite
from tests.fixtures.members import PASSWORD
from tests.requests import fetch_feed_page


@pytest.fixture
def restore_as_new_server(run_command, owner_client, create_test_app, tmp_path):
    """Back up the running server, restore it elsewhere, and return the owner's client there."""

    @contextmanager
    def restore_server(change_records=lambda: None):
        run_command("backup", tmp_path / "backup")
        change_records()
        run_command(
            "restore", tmp_path / "backup", FAUNADAY_DATA_DIRECTORY=str(tmp_path / "restored")
        )
        app = create_test_app(build_settings(tmp_path / "restored", None))
        with TestClient(app, headers={"X-Organisation-Id": owner_client.org_id}) as http_client:
            login = {"email": owner_client.email, "password": PASSWORD}
            access_token = http_client.post("/auth/login", json=login).json()["accessToken"]
            http_client.headers["Authorization"] = f"Bearer {access_token}"
            yield http_client

    return restore_server


@requires_sqlite
def test_restore_recreates_records_and_files(owner_client, create_animal, restore_as_new_server):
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
def test_feed_states_the_version_of_the_backup(owner_client, create_client, restore_as_new_server):
    page = fetch_feed_page(owner_client)

    with restore_as_new_server(change_records=create_client) as restored_client:
        backup = fetch_feed_page(restored_client, cursor=page["cursor"])["restoredBackup"]

    assert backup["syncVersion"] == page["syncVersion"]
    assert backup["backupTime"] > page["serverTime"]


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
    owner_client.sign_in()

    assert fetch_feed_page(owner_client, cursor=cursor)["resetRequired"] is True
