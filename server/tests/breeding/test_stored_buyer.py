import pytest

from tests.requests import get_error


@pytest.fixture
def buyer(create_client):
    return create_client()


@pytest.fixture
def animal_path(owner_client, create_own_animal, buyer):
    path = f"/animals/{create_own_animal()['id']}"
    body = {"clientId": buyer["id"], "handedOverOn": "2026-05-04"}
    owner_client.patch(path, json=body).raise_for_status()
    return path


@pytest.fixture
def correction(create_client):
    return {"buyerId": create_client()["id"], "buyerCorrectionReason": "Wrong Hannah"}


def test_move_keeps_the_buyer(owner_client, animal_path, buyer, create_client):
    response = owner_client.patch(animal_path, json={"clientId": create_client()["id"]})

    assert response.json()["buyerId"] == buyer["id"]


def test_reversal_clears_the_buyer(owner_client, animal_path):
    response = owner_client.patch(animal_path, json={"clientId": None, "handedOverOn": None})

    assert response.json()["buyerId"] is None


def test_buyer_follows_a_client_merge(owner_client, animal_path, buyer, create_client):
    owner_client.patch(animal_path, json={"clientId": create_client()["id"]})
    target_id = create_client()["id"]

    owner_client.post(f"/clients/{buyer['id']}/merge", json={"intoId": target_id})

    assert owner_client.get(animal_path).json()["buyerId"] == target_id


def test_hand_over_follows_an_animal_merge(owner_client, animal_path, buyer, create_animal):
    target_id = create_animal(clientId=buyer["id"])["id"]

    owner_client.post(f"{animal_path}/merge", json={"intoId": target_id})

    target = owner_client.get(f"/animals/{target_id}").json()
    assert (target["buyerId"], target["handedOverOn"]) == (buyer["id"], "2026-05-04")


def test_correction_stores_its_author_and_reason(owner_client, animal_path, correction):
    [owner] = owner_client.get("/memberships").json()["items"]

    animal = owner_client.patch(animal_path, json=correction).json()

    assert animal.items() >= {**correction, "buyerCorrectedById": owner["userId"]}.items()


def test_correction_requires_a_reason(owner_client, animal_path, correction):
    response = owner_client.patch(animal_path, json={"buyerId": correction["buyerId"]})

    assert list(response.json()["fieldErrors"]) == ["buyerCorrectionReason"]


def test_correction_after_a_reversal_is_rejected(owner_client, animal_path, correction):
    owner_client.patch(animal_path, json={"clientId": None, "handedOverOn": None})

    response = owner_client.patch(animal_path, json=correction)

    assert get_error(response) == (409, "animal_not_handed_over")
