"""The OpenAPI file states an upper bound for every input that could otherwise grow."""

import re

import pytest

from tests.requests import get_error
from tests.scenario.openapi import OPERATIONS, list_all_inputs, list_inputs

# A binary input is a file, which the route's body limit bounds.
BOUNDED_FORMATS = {"binary", "date", "date-time", "uuid"}
# These return every row: a user's own organisations, and the rate-limited invites of one week.
UNPAGED_LISTS = {"GET /organisations", "GET /me/deletion-effects", "GET /invites"}


def list_inputs_without(keywords, schema_types):
    return [
        api_input
        for api_input in list_all_inputs()
        if api_input.schema["type"] in schema_types and keywords.isdisjoint(api_input.schema)
    ]


def has_bounded_syntax(schema):
    if "pattern" in schema:
        # Anchored at both ends, without the quantifiers *, + and {n,}.
        return re.fullmatch(r"\^[^*+]*\$", schema["pattern"]) and ",}" not in schema["pattern"]
    return schema.get("format") in BOUNDED_FORMATS


def test_every_string_has_a_maximum_length():
    strings = list_inputs_without({"maxLength", "enum"}, {"string"})

    assert [str(string) for string in strings if not has_bounded_syntax(string.schema)] == []


def test_every_list_has_a_maximum_length():
    assert list(map(str, list_inputs_without({"maxItems"}, {"array"}))) == []


def test_every_map_has_a_maximum_size():
    assert list(map(str, list_inputs_without({"maxProperties", "properties"}, {"object"}))) == []


def test_every_number_has_a_maximum():
    assert list(map(str, list_inputs_without({"maximum"}, {"integer", "number"}))) == []


def test_every_list_operation_takes_a_page_size():
    operations_without_limit = {
        operation
        for operation, definition in OPERATIONS.items()
        if "Page" in str(definition["responses"])
        and ("query", "limit") not in [api_input.key_path for api_input in list_inputs(operation)]
    }

    assert operations_without_limit == UNPAGED_LISTS


@pytest.mark.parametrize("operation", ["POST /appointments"])
@pytest.mark.parametrize("start", ["1900-01-01T00:00:00+01:00", "2199-12-31T23:30:00-01:00"])
def test_year_limits_apply_in_utc(send_modified_request, start):
    response = send_modified_request({("json", "start"): start})

    assert get_error(response) == (422, "invalid_input")
