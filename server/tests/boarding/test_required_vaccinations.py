import pytest


def patch_required_vaccinations(client, vaccinations):
    path = f"/organisations/{client.org_id}"
    return client.patch(path, json={"requiredVaccinations": vaccinations})


def test_required_vaccinations_are_stored(owner_client):
    vaccinations = [{"species": "dog", "name": "Kennel cough"}]

    response = patch_required_vaccinations(owner_client, vaccinations)

    assert response.json()["requiredVaccinations"] == vaccinations


@pytest.mark.parametrize(("species", "name"), [("dragon", "Rabies"), ("dog", " ")])
def test_invalid_vaccination_is_rejected(owner_client, species, name):
    response = patch_required_vaccinations(owner_client, [{"species": species, "name": name}])

    assert response.status_code == 422
