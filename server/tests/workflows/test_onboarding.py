from uuid import uuid4

import pytest

from tests.requests import fetch_changes, patch_organisation, post_record


def get_organisation(http_client):
    return fetch_changes(http_client)["organisations"][0]


@pytest.mark.parametrize(
    ("business_types", "expected_modules"),
    [
        (["grooming"], ["calendar", "grooming"]),
        (["breeder", "boarding"], ["calendar", "boarding", "breeding"]),
        (["freelance_vet"], ["calendar", "clinic"]),
    ],
)
def test_business_types_turn_on_their_modules(
    create_owner_client, business_types, expected_modules
):
    assert get_organisation(create_owner_client(business_types))["modules"] == expected_modules


def test_new_organisation_has_starter_treatment_types(create_owner_client):
    treatment_types = fetch_changes(create_owner_client(["grooming"]))["treatmentTypes"]

    assert {treatment_type["name"] for treatment_type in treatment_types} == {
        "Bath",
        "Cut",
        "Nails",
        "Deshed",
    }


@pytest.mark.parametrize(
    ("business_types", "expected_day_count"),
    [(["grooming"], 6), (["boarding"], 7), (["breeder"], 7), (["boarding", "grooming"], 6)],
)
def test_starter_hours_cover_the_working_days_of_the_business_types(
    create_owner_client, business_types, expected_day_count
):
    [location] = fetch_changes(create_owner_client(business_types))["locations"]

    assert {rule["weekday"] for rule in location["hoursRules"]} == set(range(expected_day_count))


def test_organisations_with_one_name_get_different_slugs(create_owner_client):
    first_slug, second_slug = (
        get_organisation(create_owner_client())["bookingSlug"] for _ in range(2)
    )

    assert first_slug == "suds-and-snips"
    assert second_slug.startswith("suds-and-snips-")


def test_repeated_request_creates_one_organisation(create_user_client):
    user_client = create_user_client()
    body = {
        "id": str(uuid4()),
        "name": "Paws",
        "businessTypes": ["grooming"],
        "location": {"name": "Shop", "timezone": "UTC"},
    }
    post_record(user_client, "/organisations", **body)

    post_record(user_client, "/organisations", **body)

    assert len(user_client.get("/organisations").json()["items"]) == 1


def test_adding_a_business_type_turns_on_its_module(create_owner_client):
    http_client = create_owner_client(["grooming"])

    response = patch_organisation(http_client, businessTypes=["grooming", "boarding"])

    assert response.json()["modules"] == ["calendar", "grooming", "boarding"]
