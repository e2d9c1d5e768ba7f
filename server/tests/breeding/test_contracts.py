import pytest

from faunaday.records.animals.rules import is_own_ancestor, is_sex_eligible
from tests.contracts import load_vectors


@pytest.mark.parametrize("vector", load_vectors("ancestry.json"))
def test_ancestry_matches_contract(vector):
    assert is_own_ancestor(vector["animalId"], vector["parentIds"]) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("parent-roles.json"))
def test_parent_roles_match_contract(vector):
    assert is_sex_eligible(vector["role"], vector["sex"]) == vector["expected"]
