import pytest

from tests.requests import get_error
from tests.scenario.requests import build_request, send_request

RECORD_PATHS = [
    "/media/{media_id}",
    "/health-records/{health_record_id}",
    "/weight-entries/{weight_entry_id}",
    "/stays/{stay_id}",
    "/diary-entries/{entry_id}",
    "/visit-reports/{report_id}",
    "/treatment-plans/{plan_id}",
    "/sessions/{session_id}",
]
WRITE_OPERATIONS = [
    *(f"{method} {path}" for path in RECORD_PATHS for method in ("PATCH", "DELETE")),
    "POST /diary-entries",
    "POST /sessions",
    "POST /visit-reports/{report_id}/sign",
]


@pytest.fixture
def send_after_deletion(scenario):
    team = scenario.team
    team.owner.delete(f"/clients/{team.values['client_id']}").raise_for_status()
    return lambda operation: send_request(team.owner, build_request(operation, team.values))


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_record_of_a_deleted_animal_is_read_only(send_after_deletion, operation):
    assert get_error(send_after_deletion(operation)) == (409, "record_deleted")


@pytest.mark.parametrize("path", ["/visit-reports/{report_id}", "/treatment-plans/{plan_id}"])
def test_document_of_a_deleted_animal_still_downloads(send_after_deletion, path):
    assert send_after_deletion(f"GET {path}/pdf").status_code == 200
