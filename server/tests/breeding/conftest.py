import pytest

from tests.requests import post_record


@pytest.fixture
def create_own_animal(create_animal):
    return lambda **fields: create_animal(clientId=None, **fields)


@pytest.fixture
def create_litter(owner_client, create_own_animal):
    def post_litter(**fields):
        if "damId" not in fields:
            fields["damId"] = create_own_animal(name="Willow", sex="f")["id"]
        return post_record(owner_client, "/litters", **fields)

    return post_litter
