from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.requests import get_error, post_record


def patch_animal(http_client, animal, **fields):
    return http_client.patch(f"/animals/{animal['id']}", json=fields)


def test_animal_cannot_be_its_own_dam(owner_client, create_own_animal):
    animal = create_own_animal()

    response = patch_animal(owner_client, animal, damId=animal["id"])

    assert get_error(response) == (409, "ancestry_cycle")


def test_distant_descendant_cannot_be_a_sire(owner_client, create_own_animal):
    ancestor = descendant = create_own_animal()
    for parent_field in ("damId", "sireId", "sireId", "damId", "sireId"):
        descendant = create_own_animal(**{parent_field: descendant["id"]})

    response = patch_animal(owner_client, ancestor, sireId=descendant["id"])

    assert get_error(response) == (409, "ancestry_cycle")
    assert owner_client.get(f"/animals/{ancestor['id']}").json()["sireId"] is None


def test_cycle_through_a_deleted_animal_is_rejected(owner_client, create_own_animal):
    granddam = create_own_animal()
    dam = create_own_animal(damId=granddam["id"])
    animal = create_own_animal(damId=dam["id"])
    owner_client.delete(f"/animals/{dam['id']}")

    response = patch_animal(owner_client, granddam, damId=animal["id"])

    assert get_error(response) == (409, "ancestry_cycle")


def test_concurrent_halves_of_a_cycle_save_only_one(
    owner_client, manager_client, create_own_animal
):
    willow, fern = create_own_animal(), create_own_animal()

    with ThreadPoolExecutor(2) as executor:
        futures = [
            executor.submit(patch_animal, owner_client, willow, damId=fern["id"]),
            executor.submit(patch_animal, manager_client, fern, damId=willow["id"]),
        ]

    assert sorted(future.result().status_code for future in futures) == [200, 409]


def test_ancestor_may_occur_on_both_sides(owner_client, create_own_animal):
    grandsire = create_own_animal()
    dam, sire = create_own_animal(sireId=grandsire["id"]), create_own_animal(sireId=grandsire["id"])

    response = patch_animal(owner_client, create_own_animal(), damId=dam["id"], sireId=sire["id"])

    assert response.status_code == 200


@pytest.mark.parametrize(("parent_field", "sex"), [("damId", "m"), ("sireId", "f")])
def test_parent_of_the_other_sex_is_rejected(owner_client, create_own_animal, parent_field, sex):
    parent = create_own_animal(sex=sex)

    response = patch_animal(owner_client, create_own_animal(), **{parent_field: parent["id"]})

    assert get_error(response) == (409, "parent_sex_mismatch")


def test_dam_cannot_also_be_the_sire(owner_client, create_own_animal):
    dam = create_own_animal()

    response = patch_animal(owner_client, create_own_animal(damId=dam["id"]), sireId=dam["id"])

    assert get_error(response) == (422, "identical_parents")


def test_deleted_sire_is_accepted_for_a_new_animal(owner_client, create_own_animal):
    sire = create_own_animal(isExternal=True)
    owner_client.delete(f"/animals/{sire['id']}")

    assert create_own_animal(sireId=sire["id"])["sireId"] == sire["id"]


def test_parent_from_another_organisation_is_not_found(
    owner_client, other_owner_client, create_own_animal
):
    other_animal = post_record(other_owner_client, "/animals", name="Oak", species="dog")

    response = patch_animal(owner_client, create_own_animal(), sireId=other_animal["id"])

    assert get_error(response) == (404, "not_found")


def test_changing_a_parent_requires_the_breeding_permission(operator_client, create_own_animal):
    animal = create_own_animal(damId=create_own_animal()["id"])

    response = patch_animal(operator_client, animal, damId=None)

    assert get_error(response) == (403, "permission_denied")


def test_other_fields_require_no_breeding_permission(operator_client, create_own_animal):
    animal = create_own_animal(damId=create_own_animal()["id"])

    assert patch_animal(operator_client, animal, name="Fern").status_code == 200


def test_dam_of_a_litter_cannot_be_made_male(owner_client, create_litter):
    response = patch_animal(owner_client, {"id": create_litter()["damId"]}, sex="m")

    assert get_error(response) == (409, "parent_sex_mismatch")


def test_sire_in_a_pedigree_cannot_be_made_female(owner_client, create_own_animal):
    sire = create_own_animal()
    create_own_animal(sireId=sire["id"])

    assert get_error(patch_animal(owner_client, sire, sex="f")) == (409, "parent_sex_mismatch")
