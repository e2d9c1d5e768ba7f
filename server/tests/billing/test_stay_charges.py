import pytest

from tests.billing.support import (
    fetch_charges,
    fetch_unvoided_amounts,
    patch_organisation,
)
from tests.boarding.support import build_instant, patch_stay, send_command

pytestmark = pytest.mark.usefixtures("billing")


@pytest.fixture
def stay(owner_client, create_animal, reserve_stay):
    """Planned for seven nights, and checked in three nights ago."""
    arrival = build_instant(1, "09:00")
    stay = reserve_stay(create_animal(), plannedIn=arrival, plannedOut=build_instant(8, "10:00"))
    send_command(owner_client, stay, "check-in", arrival).raise_for_status()
    return stay


def test_stay_is_charged_for_nights_spent(owner_client, stay):
    send_command(owner_client, stay, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [7500]


def test_stay_keeps_rate_of_its_booking(owner_client, stay):
    patch_organisation(owner_client, nightPriceMinor=4000)

    send_command(owner_client, stay, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [7500]


def test_manual_total_replaces_nightly_total(owner_client, stay):
    patch_stay(owner_client, stay, priceMinor=15000)

    send_command(owner_client, stay, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [15000]


def test_repeated_check_out_makes_one_charge(owner_client, stay):
    send_command(owner_client, stay, "check-out")
    send_command(owner_client, stay, "check-out")

    assert len(fetch_charges(owner_client)) == 1


def test_correction_recharges_stay(owner_client, stay):
    send_command(owner_client, stay, "check-out")

    body = {"checkedOutAt": build_instant(3, "10:00"), "reason": "Recorded late"}
    owner_client.post(f"/stays/{stay['id']}/corrections", json=body)

    assert fetch_unvoided_amounts(owner_client) == [5000]


def test_member_without_permission_receives_no_amount(
    owner_client, create_member_client, create_appointment, stay
):
    create_appointment(status="done")
    patch_stay(owner_client, stay, priceMinor=15000)
    member_client = create_member_client("operator", permissions=["calendar", "boarding"])

    feed = member_client.get("/sync/changes").text

    assert feed.count('Minor":') == feed.count('Minor":null') > 0
