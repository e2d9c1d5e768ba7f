from tests.requests import get_error

KEY_HEADER = {"Idempotency-Key": "key-1"}


def test_resent_booking_does_not_conflict_with_itself(operator_client, build_appointment_body):
    body = build_appointment_body()
    appointment = operator_client.post("/appointments", json=body, headers=KEY_HEADER).json()

    response = operator_client.post("/appointments", json=body, headers=KEY_HEADER)

    assert response.status_code == 201
    assert operator_client.get("/appointments").json()["items"] == [appointment]


def test_replay_returns_the_current_state(owner_client):
    client = owner_client.post("/clients", json={"firstName": "Ana"}, headers=KEY_HEADER).json()
    update_response = owner_client.patch(f"/clients/{client['id']}", json={"firstName": "Anna"})

    response = owner_client.post("/clients", json={"firstName": "Ana"}, headers=KEY_HEADER)

    assert response.json() == update_response.json()
    assert response.headers["X-Sync-Version"] == update_response.headers["X-Sync-Version"]


def test_rejected_write_does_not_consume_its_key(owner_client):
    owner_client.post("/clients", json={"firstName": ""}, headers=KEY_HEADER)

    response = owner_client.post("/clients", json={"firstName": "Ana"}, headers=KEY_HEADER)

    assert response.json()["firstName"] == "Ana"


def test_id_of_another_organisations_record_is_rejected(other_owner_client, create_client):
    response = other_owner_client.post(
        "/clients", json={"id": create_client()["id"], "firstName": "Ana"}
    )

    assert get_error(response) == (409, "duplicate_id")
