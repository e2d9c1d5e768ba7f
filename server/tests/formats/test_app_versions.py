"""Apps that are older or newer than the server.

Each app_*_fields.json lists the body fields that one released app can send. Never edit one.
"""

import json
import re
from pathlib import Path

import pytest

from tests.requests import get_error
from tests.scenario.openapi import list_all_inputs, list_inputs

DIRECTORY = Path(__file__).parent
DEVICE_STORAGE_PATH = DIRECTORY.parents[2] / "packages/shared/tests/formats/deviceStorage.v1.json"
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def list_queued_requests():
    """The stored queue has ids such as client-1, which no route would accept."""
    stores = json.loads(DEVICE_STORAGE_PATH.read_text(encoding="utf-8"))["stores"]
    requests = [entry["request"] for entry in stores["user-1.org-1.queue"].values()]
    return json.loads(re.sub(r"[a-z][a-z-]+-\d\b", UNKNOWN_ID, json.dumps(requests)))


@pytest.mark.parametrize(
    "path", sorted(DIRECTORY.glob("app_*_fields.json")), ids=lambda path: path.name
)
def test_every_field_of_a_released_app_is_declared(path):
    for operation, field_names in json.loads(path.read_text()).items():
        declared_names = {
            ".".join(map(str, api_input.key_path[1:]))
            for api_input in list_inputs(operation)
            if api_input.key_path[0] in ("json", "form")
        }

        assert set(field_names.split()) <= declared_names, operation


@pytest.mark.parametrize("queued_request", list_queued_requests(), ids=lambda row: row["path"])
def test_stored_queue_entry_passes_validation(scenario, queued_request):
    response = scenario.team.owner.request(
        queued_request["method"], queued_request["path"], json=queued_request.get("body")
    )

    assert response.status_code in (201, 404), response.text


def test_every_request_object_forbids_unknown_fields():
    assert [
        str(api_input)
        for api_input in list_all_inputs()
        if "properties" in api_input.schema and api_input.schema.get("additionalProperties", True)
    ] == []


def test_unknown_field_is_rejected_by_name(owner_client):
    response = owner_client.post("/clients", json={"firstName": "Hannah", "starSign": "Leo"})

    assert get_error(response) == (422, "unknown_field")
    assert list(response.json()["fieldErrors"]) == ["starSign"]


@pytest.mark.parametrize(("body", "expected_status"), [({}, 200), ({"starSign": "Leo"}, 422)])
def test_command_without_fields_accepts_only_an_empty_body(
    owner_client, create_client, body, expected_status
):
    response = owner_client.post(f"/clients/{create_client()['id']}/restore", json=body)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("app_version", "expected_status"), [("0.9.0", 426), ("0.10.0", 201), ("", 201)]
)
def test_app_below_the_minimum_version_is_told_to_update(
    owner_client, app_settings, app_version, expected_status
):
    app_settings.minimum_app_version = "0.10.0"

    response = owner_client.post(
        "/clients", json={"firstName": "Hannah"}, headers={"X-App-Version": app_version}
    )

    assert response.status_code == expected_status
