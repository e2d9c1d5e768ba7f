from tests.requests import fetch_changes, patch_organisation


def test_country_is_null_when_onboarding_sends_none(owner_client):
    assert fetch_changes(owner_client)["organisations"][0]["countryCode"] is None


def test_update_stores_country(owner_client):
    assert patch_organisation(owner_client, countryCode="NZ").json()["countryCode"] == "NZ"


def test_update_rejects_unassigned_country_code(owner_client):
    assert "countryCode" in patch_organisation(owner_client, countryCode="UK").json()["fieldErrors"]
