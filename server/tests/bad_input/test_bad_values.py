"""Replaces one input of a valid request at a time, so that the rest reaches the route's own code.

For a deeper run, set FAUNADAY_TEST_EXAMPLES_PER_INPUT and FAUNADAY_TEST_SEED.
"""

import os

import pytest
from fastapi.routing import iter_route_contexts
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.bad_input.assertions import assert_handled
from tests.bad_input.pages import PAGE_OPERATIONS
from tests.bad_input.strategies import generate_bad_value
from tests.scenario.openapi import OPERATIONS, list_inputs

EXAMPLES_PER_INPUT = int(os.environ.get("FAUNADAY_TEST_EXAMPLES_PER_INPUT", "1"))
SEED = os.environ.get("FAUNADAY_TEST_SEED", "1")

TEXT_SCHEMA = {"type": "string"}
PAGE_INPUT_FORMATS = {"start": "date-time", "date": "date", "month": "date", "email": "email"}


def group_key_paths(key_paths):
    """The headers share one group's examples, because the same code parses them on every route."""
    header_group = [key_path for key_path in key_paths if key_path[0] == "header"]
    return [[key_path] for key_path in key_paths if key_path not in header_group] + [header_group]


@pytest.fixture(params=[EXAMPLES_PER_INPUT, pytest.param(3, marks=pytest.mark.extended)])
def examples_per_input(request):
    return request.param


@pytest.fixture
def check_bad_values(operation, send_modified_request, examples_per_input):
    def check_inputs(schemas_by_key_path, *, is_page):
        groups = group_key_paths(schemas_by_key_path)

        # Operations with the same inputs get different values.
        @seed(f"{SEED} {operation}")
        @settings(max_examples=examples_per_input * len(groups), deadline=None)
        @given(key_path=st.sampled_from(groups).flatmap(st.sampled_from), data=st.data())
        def check_input(key_path, data):
            value = data.draw(generate_bad_value(schemas_by_key_path[key_path]))

            assert_handled(send_modified_request({key_path: value}), is_page=is_page)

        check_input()

    return check_inputs


@pytest.mark.parametrize("operation", OPERATIONS)
def test_operation_handles_a_bad_value_in_any_input(operation, check_bad_values):
    schemas = {api_input.key_path: api_input.schema for api_input in list_inputs(operation)}

    check_bad_values({**schemas, ("header", "Authorization"): TEXT_SCHEMA}, is_page=False)


@pytest.mark.parametrize("operation", PAGE_OPERATIONS)
def test_page_handles_a_bad_value_in_any_input(valid_request, check_bad_values):
    schemas = {
        (part_name, name): {**TEXT_SCHEMA, "format": PAGE_INPUT_FORMATS.get(name, "string")}
        for part_name in ("path", "query", "form", "header")
        for name in valid_request.get(part_name, {})
    }

    check_bad_values(schemas, is_page=True)


@pytest.mark.parametrize("operation", PAGE_OPERATIONS)
def test_page_accepts_its_valid_request(send_modified_request):
    response = send_modified_request({})

    assert not response.is_error, response.text


def test_every_http_route_is_an_operation_or_a_listed_page(scenario):
    routes = {
        f"{method} {route.path_format}"
        for route in iter_route_contexts(scenario.anonymous_client.app.routes)
        for method in route.methods or ()
        if route.path != "/openapi.json"
    }

    assert routes == {*OPERATIONS, *PAGE_OPERATIONS}
