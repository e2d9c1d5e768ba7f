import pytest

from tests.requests import fetch_changes, get_error

REQUIRED_FIELDS_BY_PATH = {
    "/visit-reports": ["animalId"],
    "/treatment-plans": ["animalId", "goal", "plannedSessions"],
    "/sessions": ["planId", "date"],
}
COLLECTION_PATHS = list(REQUIRED_FIELDS_BY_PATH)


@pytest.fixture
def records_by_path(create_report, create_plan, create_session):
    plan = create_plan()
    return dict(zip(COLLECTION_PATHS, [create_report(), plan, create_session(plan)], strict=True))


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_member_requires_a_clinical_permission(operator_client, path):
    assert get_error(operator_client.get(path)) == (403, "permission_denied")


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_organisation_requires_a_clinical_module(create_owner_client, path):
    response = create_owner_client(business_types=["grooming"]).get(path)

    assert get_error(response) == (403, "module_disabled")


@pytest.mark.parametrize("permission", ["clinic", "physio"])
def test_either_permission_allows_writing_a_report(create_member_client, animal, permission):
    member_client = create_member_client("operator", permissions=["calendar", permission])

    response = member_client.post("/visit-reports", json={"animalId": animal["id"]})

    assert response.status_code == 201


@pytest.mark.usefixtures("records_by_path")
def test_feed_omits_clinical_records_without_permission(operator_client):
    changes = fetch_changes(operator_client)

    assert changes["visitReports"] == changes["treatmentPlans"] == changes["sessions"] == []


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_other_organisation_cannot_edit_a_record(other_owner_client, records_by_path, path):
    response = other_owner_client.patch(f"{path}/{records_by_path[path]['id']}", json={})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_other_organisation_cannot_refer_to_a_record(other_owner_client, records_by_path, path):
    body = {name: records_by_path[path][name] for name in REQUIRED_FIELDS_BY_PATH[path]}

    assert get_error(other_owner_client.post(path, json=body)) == (404, "not_found")
