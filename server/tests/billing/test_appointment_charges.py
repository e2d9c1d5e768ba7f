import pytest

from tests.billing.support import (
    fetch_balance,
    fetch_charges,
    fetch_unvoided_amounts,
    patch_appointment,
    set_billing_enabled,
    void_entry,
)
from tests.requests import post_record

pytestmark = pytest.mark.usefixtures("billing")


def build_items(appointment, **fields):
    return [
        {"treatmentTypeId": appointment["items"][0]["treatmentTypeId"], "minutes": 60, **fields}
    ]


def test_booked_item_keeps_its_price_after_a_price_change(
    owner_client, create_appointment, set_price
):
    appointment = create_appointment()
    set_price("Bath", 2400)

    patch_appointment(owner_client, appointment, status="done")

    assert fetch_balance(owner_client, appointment["clientId"]) == 2000


def test_edit_without_price_keeps_custom_price(owner_client, create_appointment):
    appointment = create_appointment()
    patch_appointment(owner_client, appointment, items=build_items(appointment, priceMinor=2600))

    result = patch_appointment(
        owner_client, appointment, items=build_items(appointment, minutes=45)
    )

    assert (result["items"][0]["priceMinor"], result["items"][0]["isCustomPrice"]) == (2600, True)


def test_first_price_is_applied_to_open_booking_on_request(
    owner_client, create_appointment, set_price
):
    set_price("Bath", None)
    appointment = create_appointment()

    set_price("Bath", 2200, pricesOpenBookings=True)

    result = owner_client.get(f"/appointments/{appointment['id']}").json()
    assert result["items"][0]["priceMinor"] == 2200
    assert result["syncVersion"] > appointment["syncVersion"]


def test_finishing_on_two_devices_makes_one_charge(
    owner_client, manager_client, create_appointment
):
    appointment = create_appointment()

    patch_appointment(owner_client, appointment, status="done")
    patch_appointment(manager_client, appointment, status="done")

    assert len(fetch_charges(owner_client)) == 1


def test_work_finished_without_permission_is_charged(
    owner_client, operator_client, create_appointment
):
    patch_appointment(operator_client, create_appointment(), status="done")

    assert fetch_unvoided_amounts(owner_client) == [2000]


def test_price_sent_without_permission_is_ignored(
    owner_client, operator_client, create_appointment
):
    appointment = create_appointment(status="done")

    patch_appointment(operator_client, appointment, items=build_items(appointment, priceMinor=1))

    assert fetch_unvoided_amounts(owner_client) == [2000]


def test_reopening_voids_charge(owner_client, create_appointment):
    appointment = create_appointment(status="done")

    patch_appointment(owner_client, appointment, status="booked")

    assert fetch_balance(owner_client, appointment["clientId"]) == 0


def test_repricing_voids_and_recharges(owner_client, create_appointment):
    appointment = create_appointment(status="done")

    patch_appointment(owner_client, appointment, items=build_items(appointment, priceMinor=2600))

    charges = fetch_charges(owner_client)
    assert [(row["amountMinor"], row["voidReason"]) for row in charges] == [
        (2000, "Price changed"),
        (2600, None),
    ]


def test_repricing_skips_overlap_check(owner_client, create_appointment):
    appointment = create_appointment()
    create_appointment(allowOverlap=True)

    result = patch_appointment(
        owner_client, appointment, items=build_items(appointment, priceMinor=0)
    )

    assert result["items"][0]["priceMinor"] == 0


def test_edit_does_not_restore_manually_voided_charge(owner_client, create_appointment):
    appointment = create_appointment(status="done")
    void_entry(owner_client, "/charges", fetch_charges(owner_client)[0])

    patch_appointment(owner_client, appointment, notes="On the house")

    assert fetch_unvoided_amounts(owner_client) == []


def test_enabling_module_charges_no_past_work(owner_client, create_appointment):
    set_billing_enabled(owner_client, False)
    appointment = create_appointment(status="done")

    set_billing_enabled(owner_client, True)
    patch_appointment(owner_client, appointment, notes="Short coat")

    assert fetch_charges(owner_client) == []


def test_signing_report_charges_visit(owner_client, create_appointment):
    appointment = create_appointment()
    report = post_record(
        owner_client,
        "/visit-reports",
        animalId=appointment["animalId"],
        appointmentId=appointment["id"],
    )

    owner_client.post(f"/visit-reports/{report['id']}/sign", json={"reason": "Limping"})

    assert fetch_unvoided_amounts(owner_client) == [2000]


def test_reopening_voids_charge_while_module_is_off(owner_client, create_appointment):
    appointment = create_appointment(status="done")
    set_billing_enabled(owner_client, False)

    patch_appointment(owner_client, appointment, status="booked")

    set_billing_enabled(owner_client, True)
    assert fetch_balance(owner_client, appointment["clientId"]) == 0


def test_charge_follows_change_to_sibling_animal(owner_client, create_animal, create_appointment):
    appointment = create_appointment(status="done")
    sibling = create_animal(clientId=appointment["clientId"])

    patch_appointment(owner_client, appointment, animalId=sibling["id"])

    charges = fetch_charges(owner_client)
    assert [row["animalId"] for row in charges if row["voidedAt"] is None] == [sibling["id"]]


def test_copy_by_member_without_permission_keeps_custom_price(
    owner_client, operator_client, create_appointment
):
    appointment = create_appointment()
    patch_appointment(owner_client, appointment, items=build_items(appointment, priceMinor=2600))

    post_record(
        operator_client,
        "/appointments",
        **{name: appointment[name] for name in ("animalId", "locationId", "staffUserId")},
        start="2027-05-11T08:00:00Z",
        status="done",
        items=build_items(appointment, priceMinor=None, isCustomPrice=True),
    )

    assert fetch_unvoided_amounts(owner_client) == [2600]
