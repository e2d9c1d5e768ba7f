from datetime import timedelta

from faunaday.core.time import get_current_time
from tests.requests import get_error


def post_refresh(http_client, refresh_token):
    return http_client.post("/auth/refresh", json={"refreshToken": refresh_token})


def test_refresh_token_survives_a_lost_response(owner_client):
    post_refresh(owner_client, owner_client.refresh_token)

    assert post_refresh(owner_client, owner_client.refresh_token).status_code == 200


def test_using_a_successor_invalidates_its_predecessor(owner_client):
    successor = post_refresh(owner_client, owner_client.refresh_token).json()["refreshToken"]
    post_refresh(owner_client, successor)

    assert get_error(post_refresh(owner_client, owner_client.refresh_token)) == (
        401,
        "invalid_refresh_token",
    )


def test_refresh_token_expires_after_sixty_days(owner_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=61))

    assert post_refresh(owner_client, owner_client.refresh_token).status_code == 401


def test_access_token_expires_after_fifteen_minutes(anonymous_client, owner_client, time_machine):
    headers = {"Authorization": f"Bearer {owner_client.create_token()}"}
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert get_error(anonymous_client.get("/organisations", headers=headers)) == (
        401,
        "invalid_token",
    )
