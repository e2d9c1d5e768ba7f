"""An owner's valid request in which one id belongs to another organisation."""

from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake

from tests.requests import get_error
from tests.scenario.openapi import list_all_inputs
from tests.scenario.requests import build_request, replace_input, send_request

# A care line's id is the key of a list item, not of a record.
ID_INPUTS = [
    api_input
    for api_input in list_all_inputs()
    if api_input.schema.get("format") == "uuid"
    and {"careLines", "careLineId"}.isdisjoint(api_input.key_path)
]
# A preview takes the options of an import, but stores nothing.
NEW_RECORD_IDS = [
    api_input
    for api_input in ID_INPUTS
    if api_input.name == "id" and api_input.operation != "POST /imports/preview"
]
# pairId and seriesId are labels that records share. They refer to no record.
# seenAttachmentIds is only compared with the report's own attachments.
BODY_REFERENCES = [
    api_input
    for api_input in ID_INPUTS
    if api_input.key_path[0] in ("json", "form")
    and api_input.name not in ("id", "pairId", "seriesId")
    and "seenAttachmentIds" not in api_input.key_path
]
QUERY_REFERENCES = [api_input for api_input in ID_INPUTS if api_input.key_path[0] == "query"]
# In the query of any other operation, an id filters a list.
QUERY_ERRORS = {
    "GET /takings": (404, "not_found"),
    "GET /register": (404, "not_found"),
    "GET /book/{slug}/slots": (422, "invalid_input"),
}
LIST_FILTERS = [
    reference for reference in QUERY_REFERENCES if reference.operation not in QUERY_ERRORS
]
QUERY_LOOKUPS = [reference for reference in QUERY_REFERENCES if reference not in LIST_FILTERS]
# An animal that is being created has no photo yet, so no profileMediaId is valid for it.
# buyerId is valid only for a handed-over animal, which tests/breeding/test_stored_buyer.py covers.
SATISFIABLE_REFERENCES = [
    reference
    for reference in BODY_REFERENCES + QUERY_LOOKUPS
    if not (reference.name == "profileMediaId" and reference.operation.startswith("POST"))
    and reference.name != "buyerId"
]
VALUE_NAMES = {
    "buyerId": "client_id",
    "secondTreatmentTypeId": "treatment_type_id",
    "staffId": "membership_id",
}


def get_record_id(team, reference):
    if reference.name in ("intoId", "recordId"):
        return build_request(reference.operation, team.values)["json"][reference.name]
    return team.values[VALUE_NAMES.get(reference.name, to_snake(reference.name))]


def send_id(team, api_input, record_id):
    request = build_request(api_input.operation, team.values)
    return send_request(team.owner, replace_input(request, api_input.key_path, record_id))


@pytest.mark.parametrize("reference", SATISFIABLE_REFERENCES, ids=str)
def test_own_id_is_accepted(scenario, reference):
    response = send_id(scenario.team, reference, get_record_id(scenario.team, reference))

    assert response.is_success, response.text


@pytest.mark.parametrize("reference", BODY_REFERENCES, ids=str)
def test_foreign_id_in_a_body_is_not_found(scenario, reference):
    response = send_id(scenario.team, reference, get_record_id(scenario.other_team, reference))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("reference", QUERY_LOOKUPS, ids=str)
def test_foreign_id_in_a_query_is_rejected(scenario, reference):
    response = send_id(scenario.team, reference, get_record_id(scenario.other_team, reference))

    assert get_error(response) == QUERY_ERRORS[reference.operation]


@pytest.mark.parametrize("reference", LIST_FILTERS, ids=str)
def test_own_id_in_a_list_filter_matches_records(scenario, reference):
    response = send_id(scenario.team, reference, get_record_id(scenario.team, reference))

    assert response.json()["items"] != []


@pytest.mark.parametrize("reference", LIST_FILTERS, ids=str)
def test_foreign_id_in_a_list_filter_matches_nothing(scenario, reference):
    response = send_id(scenario.team, reference, get_record_id(scenario.other_team, reference))

    assert response.json()["items"] == []


@pytest.mark.parametrize("id_input", NEW_RECORD_IDS, ids=str)
def test_new_record_cannot_take_a_foreign_id(scenario, id_input):
    record_id = str(uuid4())
    send_id(scenario.other_team, id_input, record_id).raise_for_status()

    response = send_id(scenario.team, id_input, record_id)

    assert get_error(response) == (409, "duplicate_id")
