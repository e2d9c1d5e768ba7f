"""A value that a write accepts must not break a later read."""

import pytest

from tests.bad_input.assertions import assert_handled
from tests.bad_input.pages import PAGE_OPERATIONS
from tests.scenario.openapi import OPERATIONS, list_all_inputs
from tests.scenario.requests import build_request, replace_input, send_request

EDITABLE_FIELDS = [
    api_input
    for api_input in list_all_inputs()
    if api_input.operation.startswith("PATCH") and api_input.key_path[:-1] == ("json",)
]
READ_OPERATIONS = [name for name in [*OPERATIONS, *PAGE_OPERATIONS] if name.startswith("GET")]


def build_extreme_value(schema, text, local_date):
    if "maxLength" in schema:
        return (text * schema["maxLength"])[: schema["maxLength"]]
    values_by_format = {"date": local_date, "date-time": f"{local_date}T12:00:00Z"}
    return values_by_format.get(schema.get("format"), schema.get("maximum"))


def store_extreme_values(team, text, local_date):
    """A rule may reject some of the values, such as an end before its start."""
    for field in EDITABLE_FIELDS:
        if (value := build_extreme_value(field.schema, text, local_date)) is not None:
            request = build_request(field.operation, team.values)
            body = {field.name: value}
            assert_handled(send_request(team.owner, replace_input(request, ("json",), body)))


@pytest.mark.parametrize(
    ("text", "local_date"),
    [("W", "1900-01-01"), ("=<b>&\"'\\{0}%s\x1b\u202e\uffff🐕犬\r\n", "2199-12-31")],
    ids=["unbroken text, first date", "special characters, last date"],
)
def test_every_read_succeeds_with_extreme_stored_values(scenario, text, local_date):
    team = scenario.team
    store_extreme_values(team, text, local_date)

    failed_operations = [
        operation
        for operation in READ_OPERATIONS
        if send_request(team.owner, build_request(operation, team.values)).is_error
    ]

    assert failed_operations == []
