CREDENTIALS = {"credentials": "RVN"}


def test_operator_sets_their_own_credentials(operator_client):
    path = f"/memberships/{operator_client.membership_id}"

    assert operator_client.patch(path, json=CREDENTIALS).json()["credentials"] == "RVN"


def test_manager_cannot_set_the_credentials_of_a_colleague(manager_client, operator_client):
    path = f"/memberships/{operator_client.membership_id}"

    assert manager_client.patch(path, json=CREDENTIALS).status_code == 403


def test_operator_cannot_change_their_role_with_their_credentials(operator_client):
    path = f"/memberships/{operator_client.membership_id}"

    assert operator_client.patch(path, json={**CREDENTIALS, "role": "owner"}).status_code == 403
