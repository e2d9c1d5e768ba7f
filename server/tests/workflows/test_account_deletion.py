from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from faunaday.core.models import Base
from faunaday.core.time import get_current_time
from faunaday.core.tokens import AccessClaims, create_access_token
from tests.fixtures.members import PASSWORD
from tests.requests import fetch_changes, fetch_feed_page, get_error


def delete_account(user_client, password=PASSWORD):
    return user_client.request("DELETE", "/me", json={"password": password})


def fetch_deletion_outcomes(user_client):
    return [row["outcome"] for row in user_client.get("/me/deletion-effects").json()["items"]]


def dump_database(app_database):
    with app_database.begin_read() as db_session:
        tables = Base.metadata.tables.values()
        return repr([list(row) for table in tables for row in db_session.execute(select(table))])


def create_media_file(app_settings, org_id):
    file_path = app_settings.media_directory / org_id / "photo"
    file_path.parent.mkdir(parents=True)
    file_path.touch()
    return file_path


def test_deletion_ends_the_sign_in(operator_client):
    delete_account(operator_client)

    assert get_error(operator_client.get("/clients")) == (401, "invalid_token")


def post_refresh(http_client, access_token):
    headers = {"Authorization": f"Bearer {access_token}"}
    return http_client.post("/auth/refresh", json={"refreshToken": "ended"}, headers=headers)


def test_refresh_reports_the_deletion_after_the_access_token_expired(
    anonymous_client, operator_client, time_machine
):
    access_token = operator_client.create_token()
    delete_account(operator_client)
    time_machine.move_to(get_current_time() + timedelta(days=100))

    assert get_error(post_refresh(anonymous_client, access_token)) == (401, "account_deleted")


def test_account_that_a_restored_backup_lacks_is_not_reported_as_deleted(
    anonymous_client, app_settings
):
    access_token = create_access_token(AccessClaims(uuid4(), uuid4()), app_settings)

    assert get_error(post_refresh(anonymous_client, access_token)) == (401, "account_not_found")


def test_email_can_be_registered_again_after_deletion(anonymous_client, operator_client):
    delete_account(operator_client)

    body = {"email": operator_client.email, "password": PASSWORD, "displayName": "Tom"}
    assert anonymous_client.post("/auth/signup", json=body).status_code == 201


def test_wrong_password_is_rejected(owner_client):
    assert get_error(delete_account(owner_client, "wrong")) == (422, "wrong_password")


def test_recent_sign_in_requires_no_password(owner_client):
    assert owner_client.delete("/me").status_code == 204


def test_older_sign_in_requires_the_password(owner_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=6))

    assert list(owner_client.delete("/me").json()["fieldErrors"]) == ["password"]


def test_organisation_keeps_only_the_name_of_a_deleted_member(owner_client, operator_client):
    cursor = fetch_feed_page(owner_client)["cursor"]

    delete_account(operator_client)

    [membership] = fetch_changes(owner_client, cursor=cursor)["memberships"]
    assert membership["status"] == "revoked"
    assert (membership["displayName"], membership["email"]) == ("Tom Baker", "")


def test_deletion_outcome_is_delete_for_the_only_member(owner_client):
    assert fetch_deletion_outcomes(owner_client) == ["delete"]


def test_deletion_outcome_in_a_team_depends_on_the_role(owner_client, operator_client):
    assert fetch_deletion_outcomes(owner_client) == ["blocked"]
    assert fetch_deletion_outcomes(operator_client) == ["leave"]


def test_only_owner_of_a_team_is_rejected(owner_client, create_member_client):
    create_member_client("manager")

    assert get_error(delete_account(owner_client)) == (409, "last_owner")


def test_second_owner_keeps_the_records(owner_client, create_member_client, create_client):
    second_owner_client = create_member_client("owner")
    client = create_client()

    assert delete_account(owner_client).status_code == 204

    assert second_owner_client.get(f"/clients/{client['id']}").status_code == 200


def test_deleting_the_only_member_leaves_no_names_in_the_database(
    app_database, owner_client, create_appointment
):
    create_appointment()

    delete_account(owner_client)

    database_dump = dump_database(app_database).lower()
    names = ["maya", "@example.com", "suds", "harbour", "hannah", "biscuit"]
    assert [name for name in names if name in database_dump] == []


def test_deletion_leaves_other_organisations_unchanged(owner_client, other_owner_client):
    expected_changes = fetch_changes(other_owner_client)

    delete_account(owner_client)

    assert fetch_changes(other_owner_client) == expected_changes


def test_only_the_media_of_the_deleted_organisation_is_removed(
    app_settings, owner_client, other_owner_client
):
    own_file_path = create_media_file(app_settings, owner_client.org_id)
    other_file_path = create_media_file(app_settings, other_owner_client.org_id)

    delete_account(owner_client)

    assert (own_file_path.exists(), other_file_path.exists()) == (False, True)


def test_former_member_of_a_deleted_organisation_still_gets_membership_revoked(
    owner_client, operator_client
):
    owner_client.post(f"/memberships/{operator_client.membership_id}/revoke")

    assert delete_account(owner_client).status_code == 204

    assert get_error(operator_client.get("/sync/changes")) == (403, "membership_revoked")


def test_owner_who_expected_to_leave_does_not_erase_the_organisation(
    owner_client, create_member_client
):
    second_owner_client = create_member_client("owner")
    fetch_deletion_outcomes(second_owner_client)
    delete_account(owner_client)

    assert get_error(delete_account(second_owner_client)) == (409, "deletion_effects_changed")


def test_owner_who_has_seen_the_new_effects_can_delete(owner_client, create_member_client):
    second_owner_client = create_member_client("owner")
    fetch_deletion_outcomes(second_owner_client)
    delete_account(owner_client)

    assert fetch_deletion_outcomes(second_owner_client) == ["delete"]
    assert delete_account(second_owner_client).status_code == 204
