import pytest

from faunaday.core.enums import Permission
from tests.authorisation.expectations import EXPECTED_STATUSES
from tests.scenario.builder import set_modules, set_operator_permissions
from tests.scenario.openapi import OPERATIONS
from tests.scenario.requests import build_request, replace_input, send_request

for_each_operation = pytest.mark.parametrize("operation", EXPECTED_STATUSES)


@pytest.fixture
def valid_request(scenario, operation):
    return build_request(operation, scenario.team.values)


@pytest.fixture
def assert_expected_status(operation):
    def assert_status(response, caller_name, forbidden_code=None):
        assert response.status_code == EXPECTED_STATUSES[operation][caller_name], response.text
        if response.is_error:
            error_codes = {401: "invalid_token", 403: forbidden_code, 404: "not_found"}
            assert response.json()["code"] == error_codes[response.status_code]

    return assert_status


def test_every_operation_has_a_row_in_the_expectations_table():
    assert set(EXPECTED_STATUSES) == set(OPERATIONS)


@for_each_operation
def test_owner_succeeds(scenario, valid_request, assert_expected_status):
    response = send_request(scenario.team.owner, valid_request)

    assert_expected_status(response, "owner")
    assert response.is_success


@for_each_operation
def test_manager_access(scenario, valid_request, assert_expected_status):
    response = send_request(scenario.team.manager, valid_request)

    assert_expected_status(response, "manager", "permission_denied")


@for_each_operation
def test_operator_access(scenario, valid_request, assert_expected_status):
    response = send_request(scenario.team.operator, valid_request)

    assert_expected_status(response, "operator", "permission_denied")


@for_each_operation
def test_operator_access_with_every_permission(scenario, valid_request, assert_expected_status):
    set_operator_permissions(scenario.team, Permission)

    response = send_request(scenario.team.operator, valid_request)

    assert_expected_status(response, "granted", "permission_denied")


@for_each_operation
def test_owner_access_with_modules_off(scenario, valid_request, assert_expected_status):
    set_modules(scenario.team, ["calendar"])

    response = send_request(scenario.team.owner, valid_request)

    assert_expected_status(response, "off", "module_disabled")


@for_each_operation
def test_revoked_member_access(scenario, valid_request, assert_expected_status):
    response = send_request(scenario.team.revoked_owner, valid_request)

    assert_expected_status(response, "revoked", "membership_revoked")


@for_each_operation
def test_other_owner_access_with_own_header(scenario, valid_request, assert_expected_status):
    response = send_request(scenario.other_team.owner, valid_request)

    assert_expected_status(response, "other")


@for_each_operation
def test_other_owner_access_with_forged_header(scenario, valid_request, assert_expected_status):
    org_id = scenario.team.owner.org_id
    request = replace_input(valid_request, ("header", "X-Organisation-Id"), org_id)

    response = send_request(scenario.other_team.owner, request)

    assert_expected_status(response, "forged", "not_a_member")


@for_each_operation
def test_anonymous_access(scenario, valid_request, assert_expected_status):
    org_id = scenario.team.owner.org_id
    request = replace_input(valid_request, ("header", "X-Organisation-Id"), org_id)

    response = send_request(scenario.anonymous_client, request)

    assert_expected_status(response, "anonymous")
