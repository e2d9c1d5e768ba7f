import pytest

from tests.billing.support import (
    fetch_charges,
    fetch_unvoided_amounts,
    set_billing_enabled,
    void_entry,
)
from tests.boarding.support import build_instant, patch_stay, send_command
from tests.requests import patch_organisation, post_record

pytestmark = pytest.mark.usefixtures("billing")


@pytest.fixture
def stay(owner_client, create_animal, reserve_stay):
    """Planned for seven nights, and checked in three nights ago."""
    arrival = build_instant(1, "09:00")
    stay = reserve_stay(create_animal(), plannedIn=arrival, plannedOut=build_instant(8, "10:00"))
    send_command(owner_client, stay, "check-in", arrival).raise_for_status()
    return stay


def correct_to_two_nights(http_client, stay):
    body = {"checkedOutAt": build_instant(3, "10:00"), "reason": "Recorded late"}
    http_client.post(f"/stays/{stay['id']}/corrections", json=body).raise_for_status()


def build_replacement_body(stay, planned_in):
    fields = {name: stay[name] for name in ("animalId", "boxId", "plannedOut")}
    return {**fields, "plannedIn": planned_in, "replacesStayId": stay["id"]}


def continue_stay(http_client, stay, checked_out_at):
    """Check stay out, and return its checked-in replacement."""
    send_command(http_client, stay, "check-out", checked_out_at).raise_for_status()
    replacement = post_record(http_client, "/stays", **build_replacement_body(stay, checked_out_at))
    send_command(http_client, replacement, "check-in", checked_out_at).raise_for_status()
    return replacement


def test_stay_is_charged_for_nights_spent(owner_client, stay):
    send_command(owner_client, stay, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [7500]


def test_stay_keeps_rate_of_its_booking(owner_client, stay):
    patch_organisation(owner_client, nightPriceMinor=4000)

    send_command(owner_client, stay, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [7500]


def test_new_stay_keeps_sent_rate(create_animal, reserve_stay):
    assert reserve_stay(create_animal(), rateMinor=2000)["rateMinor"] == 2000


def test_rate_sent_without_permission_is_ignored(owner_client, create_member_client, stay):
    member_client = create_member_client("operator", permissions=["calendar", "boarding"])

    new_stay = post_record(
        member_client,
        "/stays",
        animalId=stay["animalId"],
        boxId=stay["boxId"],
        plannedIn=build_instant(20, "09:00"),
        plannedOut=build_instant(21, "09:00"),
        rateMinor=1,
    )

    assert owner_client.get(f"/stays/{new_stay['id']}").json()["rateMinor"] == 2500


@pytest.mark.parametrize(("kind", "expected_rate"), [("daycare", 1500), ("boarding", 2500)])
def test_update_applies_sent_rate_only_with_change_of_kind(owner_client, stay, kind, expected_rate):
    patch_stay(owner_client, stay, kind=kind, plannedOut=build_instant(1, "17:00"), rateMinor=1500)

    assert owner_client.get(f"/stays/{stay['id']}").json()["rateMinor"] == expected_rate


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

    correct_to_two_nights(owner_client, stay)

    assert fetch_unvoided_amounts(owner_client) == [5000]


def test_correction_does_not_restore_manually_voided_charge(owner_client, stay):
    send_command(owner_client, stay, "check-out")
    void_entry(owner_client, "/charges", fetch_charges(owner_client)[0])

    correct_to_two_nights(owner_client, stay)

    assert fetch_unvoided_amounts(owner_client) == []


def test_correction_does_not_charge_stay_that_ended_while_module_was_off(owner_client, stay):
    set_billing_enabled(owner_client, False)
    send_command(owner_client, stay, "check-out")
    set_billing_enabled(owner_client, True)

    correct_to_two_nights(owner_client, stay)

    assert fetch_charges(owner_client) == []


@pytest.mark.parametrize("check_out_day", [1, 2, 4])
def test_continued_stay_is_charged_once_for_each_night(owner_client, stay, check_out_day):
    continuation = continue_stay(owner_client, stay, build_instant(check_out_day, "10:00"))

    send_command(owner_client, continuation, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [7500]


def test_continued_stay_keeps_rate_of_its_booking(owner_client, stay):
    patch_organisation(owner_client, nightPriceMinor=4000)
    continuation = continue_stay(owner_client, stay, build_instant(2, "10:00"))

    send_command(owner_client, continuation, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [7500]


def test_stay_continued_without_permission_is_charged_its_manual_total_once(
    owner_client, create_member_client, stay
):
    patch_stay(owner_client, stay, priceMinor=15000)
    member_client = create_member_client("operator", permissions=["calendar", "boarding"])
    continuation = continue_stay(member_client, stay, build_instant(2, "10:00"))

    send_command(member_client, continuation, "check-out")

    assert fetch_unvoided_amounts(owner_client) == [15000]


def test_stay_of_another_animal_cannot_be_replaced(owner_client, create_animal, stay):
    send_command(owner_client, stay, "check-out")
    body = build_replacement_body(stay, build_instant(6, "10:00"))

    response = owner_client.post("/stays", json={**body, "animalId": create_animal()["id"]})

    assert "replacesStayId" in response.json()["fieldErrors"]


def test_member_without_permission_receives_no_amount(
    owner_client, create_member_client, create_appointment, stay
):
    create_appointment(status="done")
    patch_stay(owner_client, stay, priceMinor=15000)
    member_client = create_member_client("operator", permissions=["calendar", "boarding"])

    feed = member_client.get("/sync/changes").text

    assert feed.count('Minor":') == feed.count('Minor":null') > 0
