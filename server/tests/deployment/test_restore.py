from datetime import UTC, datetime

import pytest

from tests.fixtures.members import PASSWORD
from tests.mail_content import get_mail_text
from tests.requests import fetch_feed_page, get_error, patch_organisation, post_record


@pytest.fixture
def finish_restore(run_command):
    return lambda: run_command("reset-sync-epoch", "--backup-time", "2027-01-05T02:00:00Z")


def test_restore_ends_every_sign_in(owner_client, finish_restore):
    finish_restore()

    assert get_error(owner_client.get("/clients")) == (401, "invalid_token")


def test_restore_cancels_invites(owner_client, finish_restore):
    invite = post_record(owner_client, "/invites", email="tom@example.com", role="manager")

    finish_restore()

    body = {"code": invite["code"], "email": invite["email"], "password": PASSWORD}
    response = owner_client.post("/auth/invite/accept", json=body)
    assert get_error(response) == (422, "invalid_invite_code")


def test_owner_is_mailed_the_local_time_of_the_backup(owner_client, finish_restore, deliver_mail):
    finish_restore()

    [message] = deliver_mail()
    assert message["To"] == owner_client.email
    assert "5 January 2027 at 03:00" in get_mail_text(message)


def test_backup_time_defaults_to_the_newest_row(
    create_owner_client, run_command, deliver_mail, time_machine
):
    time_machine.move_to(datetime(2027, 5, 3, 10, tzinfo=UTC))
    create_owner_client()
    time_machine.move_to(datetime(2027, 5, 6, tzinfo=UTC))

    run_command("reset-sync-epoch")

    assert "3 May 2027 at 12:00" in get_mail_text(deliver_mail()[0])


def test_cursor_older_than_two_restores_returns_the_first_backup(
    owner_client, create_client, finish_restore
):
    page = fetch_feed_page(owner_client)

    for _ in range(2):
        finish_restore()
        owner_client.sign_in()
        create_client()

    assert fetch_feed_page(owner_client, cursor=page["cursor"])["restoredBackup"] == {
        "backupTime": "2027-01-05T02:00:00Z",
        "syncVersion": page["syncVersion"],
    }


def test_other_reset_after_a_restore_names_no_backup(owner_client, finish_restore):
    finish_restore()
    owner_client.sign_in()
    cursor = fetch_feed_page(owner_client)["cursor"]

    patch_organisation(owner_client, modules=["calendar"])

    page = fetch_feed_page(owner_client, cursor=cursor)
    assert (page["resetRequired"], page["restoredBackup"]) == (True, None)
