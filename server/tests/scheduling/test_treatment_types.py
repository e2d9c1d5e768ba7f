import pytest


def test_deleting_a_used_type_deactivates_it(owner_client, create_appointment, treatment_type_ids):
    create_appointment()

    treatment_type = owner_client.delete(f"/treatment-types/{treatment_type_ids['Bath']}").json()

    assert (treatment_type["active"], treatment_type["deletedAt"]) == (False, None)


def test_deleting_an_unused_type_deletes_it(owner_client, treatment_type_ids):
    assert (
        owner_client.delete(f"/treatment-types/{treatment_type_ids['Cut']}").json()["deletedAt"]
        is not None
    )


@pytest.mark.parametrize("minutes", [4, 601])
def test_default_minutes_outside_the_limits_are_rejected(owner_client, minutes):
    response = owner_client.post(
        "/treatment-types", json={"name": "Trim", "colorHex": "#1A8FA1", "defaultMinutes": minutes}
    )

    assert list(response.json()["fieldErrors"]) == ["defaultMinutes"]
