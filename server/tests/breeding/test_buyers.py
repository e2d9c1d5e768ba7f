import pytest

from tests.requests import get_error, post_record


@pytest.fixture
def reservation(owner_client, create_litter, create_own_animal, create_client):
    litter_id = create_litter()["id"]
    return post_record(
        owner_client,
        "/litter-buyers",
        litterId=litter_id,
        clientId=create_client()["id"],
        animalId=create_own_animal(litterId=litter_id)["id"],
        preferences="A quiet girl",
    )


def post_competing_reservation(http_client, reservation, client):
    body = {name: reservation[name] for name in ("litterId", "animalId")}
    return http_client.post("/litter-buyers", json={**body, "clientId": client["id"]})


def test_second_reservation_of_an_animal_is_rejected(owner_client, reservation, create_client):
    response = post_competing_reservation(owner_client, reservation, create_client())

    assert get_error(response) == (409, "animal_already_reserved")


def test_deleting_a_client_releases_the_reservation(owner_client, reservation, create_client):
    owner_client.delete(f"/clients/{reservation['clientId']}")

    response = post_competing_reservation(owner_client, reservation, create_client())

    assert response.status_code == 201


def test_move_to_another_litter_releases_the_reservation(owner_client, reservation, create_litter):
    body = {"litterId": create_litter()["id"]}

    buyer = owner_client.patch(f"/litter-buyers/{reservation['id']}", json=body).json()

    assert (buyer["litterId"], buyer["animalId"]) == (body["litterId"], None)


def test_erasing_a_client_blanks_the_buyer_entry(owner_client, reservation, erase_client):
    erase_client(reservation["clientId"])

    assert owner_client.get(f"/litter-buyers/{reservation['id']}").json()["preferences"] == ""
