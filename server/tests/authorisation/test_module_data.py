"""The routes that every member may call must omit the records of an inaccessible module."""

import re

import pytest

from faunaday.core.enums import Module, Permission
from tests.infrastructure.documents.readers import read_pdf_images
from tests.requests import fetch_feed_page, get_error
from tests.scenario.builder import set_modules, set_operator_permissions
from tests.scenario.requests import build_request, send_request

# Either clinic or physio gives access to all clinical records.
MODULES_BY_FEATURE = {
    "boarding": {"boarding"},
    "clinical": {"clinic", "physio"},
    "breeding": {"breeding"},
    "billing": {"billing"},
}
# The operation, the feature, and those of its records that the operation returns to an owner.
RECORD_SOURCES = [
    ("GET /sync/changes", "boarding", "box_id stay_id entry_id stay_media_id stay_conflict_id"),
    ("GET /sync/changes", "clinical", "report_id report_media_id report_conflict_id"),
    ("GET /sync/changes", "clinical", "plan_id session_id"),
    ("GET /sync/changes", "breeding", "litter_id litter_conflict_id litter_buyer_id"),
    ("GET /animals/{animal_id}/history", "boarding", "stay_id entry_id stay_media_id"),
    ("GET /animals/{animal_id}/history", "clinical", "report_id report_media_id"),
    ("GET /animals/{animal_id}/history", "clinical", "plan_id session_id"),
    ("GET /sync/changes", "billing", "charge_id payment_id"),
    ("GET /clients/{client_id}/history", "billing", "charge_id payment_id"),
    ("GET /history", "billing", "charge_id payment_id"),
    ("GET /history", "boarding", "stay_id"),
    ("GET /media", "boarding", "stay_media_id"),
    ("GET /media", "clinical", "report_media_id"),
]
MEDIA_OPERATIONS = [
    "GET /media/{media_id}",
    "GET /media/{media_id}/thumbnail",
    "PATCH /media/{media_id}",
    "DELETE /media/{media_id}",
    "POST /media/{media_id}/upload-failure",
]
MEDIA_IDS = [("boarding", "stay_media_id"), ("clinical", "report_media_id")]


@pytest.fixture(params=["operator without the permission", "owner with the module off"])
def restricted_client(request, scenario, feature):
    """Has access to everything except feature."""
    if request.param == "operator without the permission":
        set_operator_permissions(scenario.team, set(Permission) - MODULES_BY_FEATURE[feature])
        return scenario.team.operator
    set_modules(scenario.team, set(Module) - MODULES_BY_FEATURE[feature])
    return scenario.team.owner


def fetch_id_names(http_client, operation, values):
    """Return the names, in values, of the records that the operation returns."""
    response = send_request(http_client, build_request(operation, values)).raise_for_status()
    record_ids = re.findall(r'"id": ?"(.+?)"', response.text)
    return {name for name, value in values.items() if value in record_ids}


def build_media_request(operation, values, id_name):
    return build_request(operation, {**values, "media_id": values[id_name]})


@pytest.mark.parametrize(("operation", "feature", "id_names"), RECORD_SOURCES)
def test_records_are_returned_with_access(scenario, operation, feature, id_names):
    set_operator_permissions(scenario.team, {"calendar", *MODULES_BY_FEATURE[feature]})

    returned_names = fetch_id_names(scenario.team.operator, operation, scenario.team.values)

    assert returned_names >= set(id_names.split())


@pytest.mark.parametrize(("operation", "feature", "id_names"), RECORD_SOURCES)
def test_records_are_omitted_without_access(scenario, restricted_client, operation, id_names):
    returned_names = fetch_id_names(restricted_client, operation, scenario.team.values)

    assert returned_names.isdisjoint(id_names.split())


@pytest.mark.parametrize("operation", MEDIA_OPERATIONS)
@pytest.mark.parametrize(("feature", "id_name"), MEDIA_IDS)
def test_attachment_is_found_with_access(scenario, operation, feature, id_name):
    set_operator_permissions(scenario.team, {"calendar", *MODULES_BY_FEATURE[feature]})
    request = build_media_request(operation, scenario.team.values, id_name)

    assert send_request(scenario.team.operator, request).status_code == 200


@pytest.mark.parametrize("operation", MEDIA_OPERATIONS)
@pytest.mark.parametrize(("feature", "id_name"), MEDIA_IDS)
def test_attachment_is_not_found_without_access(scenario, restricted_client, operation, id_name):
    request = build_media_request(operation, scenario.team.values, id_name)

    assert get_error(send_request(restricted_client, request)) == (404, "not_found")


def test_later_feed_page_omits_an_edit_in_an_inaccessible_module(scenario):
    team = scenario.team
    cursor = fetch_feed_page(team.operator)["cursor"]
    request = build_request("PATCH /stays/{stay_id}", team.values)
    send_request(team.owner, request).raise_for_status()

    changes = fetch_feed_page(team.operator, cursor=cursor)["changes"]

    assert not any(changes.values())


def test_concurrent_rename_does_not_reveal_the_name_of_an_attachment(scenario):
    team = scenario.team
    path = f"/media/{team.values['report_media_id']}"
    for file_name in ("biopsy.jpg", "scan.jpg"):
        body = {"fileName": file_name, "baseValues": {"fileName": "photo.jpg"}}
        team.owner.patch(path, json=body).raise_for_status()

    assert "biopsy.jpg" not in team.operator.get("/sync/changes").text


@pytest.mark.parametrize(("permission", "photo_count"), [("clinic", 1), ("grooming", 0)])
def test_diary_pdf_prints_a_report_photo_only_with_access(scenario, permission, photo_count):
    team = scenario.team
    set_operator_permissions(team, ["calendar", "boarding", permission])
    body = {"mediaId": team.values["report_media_id"]}
    team.owner.patch(f"/diary-entries/{team.values['entry_id']}", json=body).raise_for_status()

    response = team.operator.get(f"/stays/{team.values['stay_id']}/pdf").raise_for_status()

    # The letterhead's logo is the first image.
    assert len(read_pdf_images(response.content)[1:]) == photo_count
