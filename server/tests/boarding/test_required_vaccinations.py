import pytest


def patch_required_vaccinations(http_client, vaccinations, **fields):
    path = f"/organisations/{http_client.org_id}"
    return http_client.patch(path, json={"requiredVaccinations": vaccinations, **fields})


def test_required_vaccinations_are_stored(owner_client):
    vaccinations = [{"species": "dog", "name": "Kennel cough"}]

    response = patch_required_vaccinations(owner_client, vaccinations)

    assert response.json()["requiredVaccinations"] == vaccinations


def test_edit_of_one_species_keeps_a_concurrent_edit_of_another(owner_client):
    patch_required_vaccinations(owner_client, [{"species": "dog", "name": "DHPP"}])

    response = patch_required_vaccinations(
        owner_client,
        [{"species": "cat", "name": "FVRCP"}],
        changedKeys={"requiredVaccinations": ["cat"]},
    )

    assert {item["name"] for item in response.json()["requiredVaccinations"]} == {"DHPP", "FVRCP"}


@pytest.mark.parametrize(("species", "name"), [("dragon", "Rabies"), ("dog", " ")])
def test_invalid_vaccination_is_rejected(owner_client, species, name):
    response = patch_required_vaccinations(owner_client, [{"species": species, "name": name}])

    assert response.status_code == 422
