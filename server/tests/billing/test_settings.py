import pytest

from tests.billing.support import (
    post_payment,
    set_billing_enabled,
)
from tests.requests import fetch_changes, get_error, patch_organisation, post_record


def test_onboarding_takes_currency_from_country(create_user_client):
    organisation = post_record(
        create_user_client(),
        "/organisations",
        name="Wan Wan",
        businessTypes=["grooming"],
        countryCode="JP",
        isBillingEnabled=True,
        location={"name": "Ginza", "timezone": "Asia/Tokyo"},
    )

    assert (organisation["currency"], organisation["modules"][-1]) == ("JPY", "billing")


def test_currency_falls_back_to_time_zone_without_country(owner_client):
    assert set_billing_enabled(owner_client, True).json()["currency"] == "EUR"


def test_manager_cannot_enable_module(manager_client):
    assert get_error(set_billing_enabled(manager_client, True)) == (403, "permission_denied")


@pytest.mark.parametrize("fields", [{"currency": "USD"}, {"nightPriceMinor": 100}])
def test_manager_cannot_change_settings(billing, manager_client, fields):
    assert get_error(patch_organisation(manager_client, **fields)) == (403, "permission_denied")


def test_manager_cannot_change_treatment_price(billing, manager_client, treatment_type_ids):
    path = f"/treatment-types/{treatment_type_ids['Bath']}"

    assert manager_client.patch(path, json={"priceMinor": 1}).status_code == 403


def test_first_activation_grants_permission_to_managers_only(
    owner_client, manager_client, operator_client
):
    set_billing_enabled(owner_client, True)

    assert manager_client.get("/payments").status_code == 200
    assert operator_client.get("/payments").status_code == 403


def test_reactivation_does_not_restore_removed_permission(
    billing, owner_client, create_member_client
):
    manager_client = create_member_client("manager", permissions=["calendar"])
    set_billing_enabled(owner_client, False)

    set_billing_enabled(owner_client, True)

    assert manager_client.get("/payments").status_code == 403


def test_module_list_from_app_0_1_0_keeps_billing(billing, manager_client):
    response = patch_organisation(
        manager_client,
        modules=["calendar", "clinic"],
        fieldTimestamps={"modules": "2027-05-05T00:00:00Z"},
    )

    assert response.json()["modules"] == ["calendar", "clinic", "billing"]


def test_currency_is_locked_by_first_entry(billing, owner_client, client_id):
    post_payment(owner_client, client_id, 1000)

    assert get_error(patch_organisation(owner_client, currency="USD")) == (409, "currency_locked")


def test_currency_change_keeps_prices_in_major_units(billing, owner_client, create_appointment):
    create_appointment()

    organisation = patch_organisation(owner_client, currency="KWD").json()

    [appointment] = fetch_changes(owner_client)["appointments"]
    assert (organisation["nightPriceMinor"], appointment["items"][0]["priceMinor"]) == (
        25000,
        20000,
    )


@pytest.mark.parametrize(
    ("is_module_enabled", "are_prices_shown", "expected"),
    [(True, True, True), (True, False, False), (False, True, False)],
)
def test_booking_page_shows_prices_only_on_request(
    billing, owner_client, anonymous_client, is_module_enabled, are_prices_shown, expected
):
    patch_organisation(owner_client, arePricesShownOnline=are_prices_shown)
    set_billing_enabled(owner_client, is_module_enabled)

    page = anonymous_client.get("/book/suds-and-snips").raise_for_status().text

    assert ("from €20.00" in page) == expected
