import json

import pytest

from tests.requests import get_error


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", " "),
        ("firstName", None),
        ("firstName", "a" * 121),
        ("firstName", "\ud800"),
        ("notes", "a\x00b"),
        ("email", "not an email"),
        ("email", "=?utf-8?q?other=40example.org=2c?=@example.com"),
        ("phone", 7),
    ],
    ids=[
        "blank",
        "null",
        "too long",
        "lone surrogate",
        "NUL",
        "bad email",
        "encoded word",
        "wrong type",
    ],
)
def test_invalid_value_is_reported_for_its_field(owner_client, create_client, field, value):
    response = owner_client.patch(
        f"/clients/{create_client()['id']}",
        content=json.dumps({field: value}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


def test_blank_optional_field_is_stored_as_null(create_client):
    assert create_client(email=" ")["email"] is None


def test_oversized_body_is_rejected_in_the_error_envelope(owner_client):
    response = owner_client.post("/clients", json={"firstName": "a" * 2_000_000})

    assert get_error(response) == (413, "content_too_large")


def test_list_continues_from_the_cursor(owner_client, create_client):
    clients = [create_client() for _ in range(3)]
    first_page = owner_client.get("/clients", params={"limit": 2}).json()

    second_page = owner_client.get("/clients", params={"cursor": first_page["nextCursor"]}).json()

    assert first_page["items"] + second_page["items"] == clients
    assert second_page["nextCursor"] is None


def test_animal_requires_a_client_without_the_breeding_module(create_owner_client):
    response = create_owner_client(["grooming"]).post(
        "/animals", json={"name": "Pip", "species": "dog"}
    )

    assert list(response.json()["fieldErrors"]) == ["clientId"]
