import pytest

from tests.requests import fetch_feed_page, get_error, post_record
from tests.scenario.openapi import OPERATIONS
from tests.scenario.requests import build_request, replace_input, send_request

UNCHECKED_DELETIONS = {
    "DELETE /me",
    "DELETE /invites/{invite_id}",
    "DELETE /text-conflicts/{conflict_id}",
}
DESTRUCTIVE_OPERATIONS = [
    *(name for name in OPERATIONS if name.startswith("DELETE") and name not in UNCHECKED_DELETIONS),
    "POST /stays/{stay_id}/cancel",
    "POST /clients/{client_id}/merge",
    "POST /animals/{animal_id}/merge",
]


@pytest.fixture
def send_queued_deletion(operator_client, animal):
    """The operator decides to delete the animal's client when this fixture is set up."""
    parameters = {"seenVersion": fetch_feed_page(operator_client)["syncVersion"]}
    return lambda: operator_client.delete(f"/clients/{animal['clientId']}", params=parameters)


@pytest.mark.parametrize("operation", DESTRUCTIVE_OPERATIONS)
def test_unseen_record_is_not_destroyed(scenario, operation):
    request = build_request(operation, scenario.team.values)

    response = send_request(
        scenario.team.manager, replace_input(request, ("query", "seenVersion"), 0)
    )

    assert get_error(response) == (409, "record_changed")


def test_colleagues_new_animal_blocks_the_deletion(send_queued_deletion, animal, create_animal):
    create_animal(clientId=animal["clientId"])

    assert get_error(send_queued_deletion()) == (409, "record_changed")


def test_colleagues_record_for_an_animal_blocks_the_deletion(
    send_queued_deletion, owner_client, animal
):
    post_record(
        owner_client, "/health-records", animalId=animal["id"], name="Rabies", givenOn="2026-05-01"
    )

    assert get_error(send_queued_deletion()) == (409, "record_changed")


def test_change_to_another_client_does_not_block_the_deletion(
    send_queued_deletion, create_appointment
):
    create_appointment()

    assert send_queued_deletion().status_code == 200


def test_own_earlier_edit_does_not_block_the_deletion(
    send_queued_deletion, operator_client, animal
):
    operator_client.patch(f"/animals/{animal['id']}", json={"name": "Crumble"})

    assert send_queued_deletion().status_code == 200


def test_own_edit_does_not_conceal_a_colleagues(
    send_queued_deletion, owner_client, operator_client, animal
):
    owner_client.patch(f"/animals/{animal['id']}", json={"notes": "Diabetic"})
    operator_client.patch(f"/animals/{animal['id']}", json={"name": "Crumble"})

    assert get_error(send_queued_deletion()) == (409, "record_changed")
