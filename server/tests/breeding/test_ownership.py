import pytest

from tests.requests import get_error


def test_animal_without_a_client_requires_the_breeding_module(create_owner_client):
    groomer_client = create_owner_client(business_types=["grooming"])

    response = groomer_client.post("/animals", json={"name": "Willow", "species": "dog"})

    assert list(response.json()["fieldErrors"]) == ["clientId"]


def test_hand_over_assigns_the_animal_to_the_client(owner_client, create_own_animal, create_client):
    animal, buyer = create_own_animal(), create_client()

    owner_client.patch(
        f"/animals/{animal['id']}", json={"clientId": buyer["id"], "handedOverOn": "2026-05-04"}
    )

    animals = owner_client.get("/animals", params={"clientId": buyer["id"]}).json()["items"]
    assert [(row["id"], row["handedOverOn"]) for row in animals] == [(animal["id"], "2026-05-04")]


def test_hand_over_to_a_deleted_client_is_rejected(owner_client, create_own_animal, create_client):
    animal, buyer = create_own_animal(), create_client()
    owner_client.delete(f"/clients/{buyer['id']}")

    response = owner_client.patch(f"/animals/{animal['id']}", json={"clientId": buyer["id"]})

    assert get_error(response) == (409, "record_deleted")


def test_second_hand_over_to_another_buyer_is_rejected(
    owner_client, create_own_animal, create_client
):
    path = f"/animals/{create_own_animal()['id']}"
    owner_client.patch(path, json={"clientId": create_client()["id"], "handedOverOn": "2026-05-04"})

    response = owner_client.patch(
        path, json={"clientId": create_client()["id"], "handedOverOn": "2026-05-04"}
    )

    assert get_error(response) == (409, "animal_already_handed_over")


def test_second_hand_over_to_the_same_buyer_is_accepted(
    owner_client, create_own_animal, create_client
):
    path = f"/animals/{create_own_animal()['id']}"
    body = {"clientId": create_client()["id"], "handedOverOn": "2026-05-04"}
    owner_client.patch(path, json=body)

    response = owner_client.patch(path, json=body)

    assert response.status_code == 200


@pytest.mark.parametrize("has_visitor", [True, False])
def test_hand_over_does_not_move_a_visit_to_the_buyer(
    owner_client, create_own_animal, create_client, create_appointment, has_visitor
):
    animal, visitor_id = create_own_animal(), create_client()["id"] if has_visitor else None
    visit = create_appointment(
        animalId=animal["id"], clientId=visitor_id, start="2040-05-04T10:00:00Z"
    )

    owner_client.patch(f"/animals/{animal['id']}", json={"clientId": create_client()["id"]})

    assert owner_client.get(f"/appointments/{visit['id']}").json()["clientId"] == visitor_id
