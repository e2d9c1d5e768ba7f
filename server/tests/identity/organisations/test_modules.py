import pytest

from faunaday.identity.organisations.modules import get_default_modules
from tests.contracts import load_vectors
from tests.requests import get_error, patch_organisation


@pytest.mark.parametrize("vector", load_vectors("default-modules.json"))
def test_default_modules_match_the_contract(vector):
    assert get_default_modules(vector["businessTypes"]) == vector["expected"]


def test_added_business_type_turns_its_module_on(create_owner_client):
    response = patch_organisation(
        create_owner_client(["grooming"]), businessTypes=["grooming", "breeder"]
    )

    assert response.json()["modules"] == ["calendar", "grooming", "breeding"]


def test_existing_business_type_does_not_turn_its_module_back_on(create_owner_client):
    owner_client = create_owner_client(["grooming"])
    patch_organisation(owner_client, modules=["calendar"])

    response = patch_organisation(owner_client, businessTypes=["grooming", "physio"])

    assert response.json()["modules"] == ["calendar", "physio"]


def test_calendar_cannot_be_turned_off(owner_client):
    assert patch_organisation(owner_client, modules=[]).json()["modules"] == ["calendar"]


def test_operator_cannot_change_the_organisation(operator_client):
    assert get_error(patch_organisation(operator_client, name="Tom’s")) == (
        403,
        "permission_denied",
    )
