"""Each revision_* directory is a data directory as that schema revision wrote it.

Never edit one: a failure here means that an upgrade loses data. Add one for each release that
changes the schema.
"""

import json
import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from faunaday.core.engine import create_database_engine
from faunaday.core.models import Base
from faunaday.core.tokens import AccessClaims, create_access_token
from faunaday.migrations.runner import upgrade_database
from faunaday.models.auth_session import AuthSession
from tests.boarding.support import fetch_rows
from tests.fixtures.databases import build_settings
from tests.requests import fetch_changes

REVISION_DIRECTORIES = sorted(Path(__file__).parent.glob("revision_*"))


@pytest.fixture(scope="module", params=REVISION_DIRECTORIES, ids=lambda directory: directory.name)
def revision_directory(request):
    return request.param


@pytest.fixture
def expected_records(revision_directory):
    return json.loads((revision_directory / "records.json").read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def upgraded_directory(tmp_path_factory, revision_directory):
    settings = build_settings(tmp_path_factory.mktemp("upgraded"), None)
    shutil.copytree(revision_directory / "media", settings.media_directory)
    with closing(sqlite3.connect(settings.sqlite_path)) as connection:
        connection.executescript((revision_directory / "database.sql").read_text(encoding="utf-8"))
    engine = create_database_engine(settings.get_database_url())
    upgrade_database(engine)
    engine.dispose()
    return settings.data_directory


@pytest.fixture
def app_settings(tmp_path, upgraded_directory):
    return build_settings(shutil.copytree(upgraded_directory, tmp_path / "data"), None)


@pytest.fixture
def owner_client(anonymous_client, app_settings, app_database, expected_records):
    with app_database.begin_read() as db_session:
        auth_session = db_session.scalars(select(AuthSession)).one()
        claims = AccessClaims(user_id=auth_session.user_id, auth_session_id=auth_session.id)
    access_token = create_access_token(claims, app_settings)
    anonymous_client.headers["Authorization"] = f"Bearer {access_token}"
    anonymous_client.headers["X-Organisation-Id"] = expected_records["organisations"][0]["id"]
    return anonymous_client


def omit_new_fields(actual, expected):
    if isinstance(expected, dict):
        return {name: omit_new_fields(actual[name], value) for name, value in expected.items()}
    if isinstance(expected, list):
        return [omit_new_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def test_every_record_keeps_every_field(owner_client, expected_records):
    changes = fetch_changes(owner_client)

    for collection_name, records in expected_records.items():
        actual_records = {record["id"]: record for record in changes[collection_name]}
        for expected_record in records:
            actual_record = actual_records[expected_record["id"]]
            assert omit_new_fields(actual_record, expected_record) == expected_record


@pytest.mark.parametrize("collection_name", ["appointments", "stays", "visitReports"])
def test_event_has_its_animals_client(owner_client, collection_name):
    changes = fetch_changes(owner_client)

    client_ids = {animal["id"]: animal["clientId"] for animal in changes["animals"]}
    [event, *_other_events] = changes[collection_name]
    assert event["clientId"] == client_ids[event["animalId"]] is not None


def test_signed_report_has_its_details(owner_client, expected_records):
    [report] = [row for row in fetch_changes(owner_client)["visitReports"] if row["signedAt"]]

    [client] = expected_records["clients"]
    assert report["signedDetails"]["clientName"] == f"{client['firstName']} {client['lastName']}"


def test_register_lists_a_stored_check_in(owner_client, expected_records):
    [stay] = [row for row in expected_records["stays"] if row["checkedInAt"]]
    check_in_date = stay["checkedInAt"][:10]

    rows = fetch_rows(owner_client, first_date=check_in_date, last_date=check_in_date)

    assert (rows[0]["In/Out"], rows[0]["Box"]) == ("In", expected_records["boxes"][0]["name"])


def test_upgraded_schema_matches_the_models(app_database):
    with app_database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


@pytest.mark.parametrize(("route", "suffix"), [("", ".jpg"), ("/thumbnail", ".thumbnail.jpg")])
def test_media_file_is_served(owner_client, expected_records, revision_directory, route, suffix):
    [media] = expected_records["media"]
    stored_path = (revision_directory / "media" / media["path"]).with_suffix(suffix)

    assert owner_client.get(f"/media/{media['id']}{route}").content == stored_path.read_bytes()


def test_stored_idempotency_key_prevents_a_duplicate(owner_client, expected_records):
    response = owner_client.post(
        "/clients", json={"firstName": "Zoë"}, headers={"Idempotency-Key": "client-creation"}
    )

    assert response.json()["id"] == expected_records["clients"][0]["id"]


def test_stored_field_timestamp_wins_over_an_older_edit(owner_client, expected_records):
    [client] = expected_records["clients"]

    response = owner_client.patch(
        f"/clients/{client['id']}",
        json={"notes": "Older", "fieldTimestamps": {"notes": "2020-01-01T00:00:00Z"}},
    )

    assert response.json()["notes"] == client["notes"]
