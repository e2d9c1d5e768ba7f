from tests.requests import fetch_changes


def update_country(http_client, country_code):
    organisation = fetch_changes(http_client)["organisations"][0]
    return http_client.patch(
        f"/organisations/{organisation['id']}", json={"countryCode": country_code}
    )


def test_country_is_null_when_onboarding_sends_none(owner_client):
    assert fetch_changes(owner_client)["organisations"][0]["countryCode"] is None


def test_update_stores_country(owner_client):
    assert update_country(owner_client, "NZ").json()["countryCode"] == "NZ"


def test_update_rejects_unassigned_country_code(owner_client):
    assert "countryCode" in update_country(owner_client, "UK").json()["fieldErrors"]
