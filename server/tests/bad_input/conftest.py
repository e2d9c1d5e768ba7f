import pytest

from tests.scenario.requests import build_request, replace_input, send_request


@pytest.fixture
def valid_request(scenario, operation):
    """Carries the owner's credentials as plain headers, so that a test can replace them."""
    owner = scenario.team.owner
    request = build_request(operation, scenario.team.values)
    request.setdefault("header", {}).update(
        {"Authorization": f"Bearer {owner.create_token()}", "X-Organisation-Id": owner.org_id}
    )
    return request


@pytest.fixture
def send_modified_request(scenario, valid_request):
    """Send valid_request with the given inputs replaced, to the scenario's original data."""

    def send_inputs(values_by_key_path):
        request = valid_request
        for key_path, value in values_by_key_path.items():
            request = replace_input(request, key_path, value)
        scenario.snapshot.restore_rows()
        return send_request(scenario.anonymous_client, request)

    return send_inputs
