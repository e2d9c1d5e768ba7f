from tests.requests import get_error

TUESDAY_MORNING = {"weekday": 1, "from": "09:00", "to": "13:00"}
TUESDAY_AFTERNOON = {"weekday": 1, "from": "14:00", "to": "18:00"}


def patch_own_hours(http_client, *rules):
    return http_client.patch(
        f"/memberships/{http_client.membership_id}", json={"workingHours": rules}
    )


def test_operator_cannot_book_outside_working_hours(
    owner_client, operator_client, build_appointment_body
):
    patch_own_hours(owner_client, TUESDAY_AFTERNOON)

    response = operator_client.post("/appointments", json=build_appointment_body())

    assert get_error(response) == (409, "outside_opening_hours")


def test_operator_can_book_within_working_hours(
    owner_client, operator_client, build_appointment_body
):
    patch_own_hours(owner_client, TUESDAY_MORNING)

    assert operator_client.post("/appointments", json=build_appointment_body()).status_code == 201


def test_owner_can_book_outside_working_hours(owner_client, build_appointment_body):
    patch_own_hours(owner_client, TUESDAY_AFTERNOON)

    assert owner_client.post("/appointments", json=build_appointment_body()).status_code == 201


def test_manager_can_set_working_hours(manager_client):
    response = patch_own_hours(manager_client, TUESDAY_MORNING)

    assert response.json()["workingHours"] == [TUESDAY_MORNING]


def test_reversed_range_is_rejected(owner_client):
    response = patch_own_hours(owner_client, {"weekday": 1, "from": "13:00", "to": "09:00"})

    assert get_error(response) == (422, "reversed_hours")
