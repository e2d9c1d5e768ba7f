import pytest

from tests.fixtures.members import PASSWORD
from tests.requests import post_record


@pytest.fixture
def create_invite(owner_client):
    return lambda **fields: post_record(
        owner_client, "/invites", **{"email": "tom@example.com", "role": "operator", **fields}
    )


@pytest.fixture
def accept_invite(anonymous_client):
    """Accept an invite while signed out, and return the response."""

    def post_acceptance(invite, **fields):
        body = {
            "code": invite["code"],
            "email": invite["email"],
            "password": PASSWORD,
            "displayName": "Tom Baker",
            **fields,
        }
        return anonymous_client.post("/auth/invite/accept", json=body)

    return post_acceptance


@pytest.fixture
def fetch_membership(owner_client):
    return lambda email: next(
        row for row in owner_client.get("/memberships").json()["items"] if row["email"] == email
    )
