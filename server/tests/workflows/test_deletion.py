from tests.requests import get_error


def is_deleted(http_client, path, record):
    return http_client.get(f"{path}/{record['id']}").json()["deletedAt"] is not None


def test_edit_does_not_restore_a_deleted_client(owner_client, operator_client, create_client):
    client = create_client()
    owner_client.delete(f"/clients/{client['id']}")

    response = operator_client.patch(f"/clients/{client['id']}", json={"phone": "07700 900123"})

    assert get_error(response) == (409, "record_deleted")


def test_restoring_a_client_restores_only_animals_deleted_with_them(owner_client, create_animal):
    animal = create_animal()
    earlier_deleted_animal = create_animal(clientId=animal["clientId"])
    owner_client.delete(f"/animals/{earlier_deleted_animal['id']}")
    owner_client.delete(f"/clients/{animal['clientId']}")

    owner_client.post(f"/clients/{animal['clientId']}/restore")

    assert [row["id"] for row in owner_client.get("/animals").json()["items"]] == [animal["id"]]


def test_deleting_a_buyer_deletes_their_visit(owner_client, create_client, create_appointment):
    visit = create_appointment(clientId=create_client()["id"], start="2099-05-04T08:00:00Z")

    owner_client.delete(f"/clients/{visit['clientId']}")

    assert is_deleted(owner_client, "/appointments", visit)


def test_restoring_an_animal_restores_its_client(owner_client, create_client, create_animal):
    client = create_client()
    animal = create_animal(clientId=client["id"])
    owner_client.delete(f"/clients/{client['id']}")

    owner_client.post(f"/animals/{animal['id']}/restore")

    assert not is_deleted(owner_client, "/clients", client)


def test_operator_cannot_restore(operator_client, create_client):
    client = create_client()
    operator_client.delete(f"/clients/{client['id']}")

    response = operator_client.post(f"/clients/{client['id']}/restore")

    assert get_error(response) == (403, "permission_denied")
