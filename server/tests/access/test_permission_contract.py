import pytest

from faunaday.access.permissions import get_effective_permissions
from tests.contracts import load_vectors


@pytest.mark.parametrize("vector", load_vectors("permissions.json"))
def test_effective_permissions_match_contract(vector):
    permissions = get_effective_permissions(
        role=vector["role"], permissions=vector["permissions"], modules=vector["modules"]
    )

    assert sorted(permissions) == vector["expected"]
