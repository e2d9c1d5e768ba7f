import pytest

from tests.billing.support import (
    fetch_balance,
    fetch_unvoided_amounts,
    post_charge,
    post_payment,
    void_entry,
)
from tests.requests import fetch_changes

pytestmark = pytest.mark.usefixtures("billing")


def test_balance_is_charges_minus_payments(owner_client, client_id):
    post_charge(owner_client, client_id, 5000)
    post_payment(owner_client, client_id, 8000)
    post_payment(owner_client, client_id, -1000)

    assert fetch_balance(owner_client, client_id) == -2000


def test_balance_excludes_voided_payment(owner_client, client_id):
    void_entry(owner_client, "/payments", post_payment(owner_client, client_id, 8000))

    assert fetch_balance(owner_client, client_id) == 0


def test_repeated_void_keeps_first_reason(owner_client, client_id):
    charge = post_charge(owner_client, client_id, 5000)
    void_entry(owner_client, "/charges", charge, "Wrong client")

    assert void_entry(owner_client, "/charges", charge)["voidReason"] == "Wrong client"


@pytest.mark.parametrize("amount_minor", [0, 12.5, "1250", True, 10**10])
def test_payment_rejects_invalid_amount(owner_client, client_id, amount_minor):
    body = {"clientId": client_id, "amountMinor": amount_minor, "method": "cash"}

    assert "amountMinor" in owner_client.post("/payments", json=body).json()["fieldErrors"]


def test_payment_for_deleted_client_is_recorded(owner_client, client_id):
    owner_client.delete(f"/clients/{client_id}").raise_for_status()

    post_payment(owner_client, client_id, 8000)

    assert fetch_balance(owner_client, client_id) == -8000


def test_merge_moves_balance_and_later_payments(owner_client, client_id, create_client):
    target_id = create_client()["id"]
    post_charge(owner_client, client_id, 5000)

    owner_client.post(f"/clients/{client_id}/merge", json={"intoId": target_id}).raise_for_status()
    post_payment(owner_client, client_id, 1000)

    assert [fetch_balance(owner_client, row_id) for row_id in (client_id, target_id)] == [0, 4000]


def test_erasure_keeps_amounts(owner_client, client_id, erase_client):
    post_charge(owner_client, client_id, 5000)

    erase_client(client_id)

    assert fetch_unvoided_amounts(owner_client) == [5000]


def test_first_sync_omits_old_entries_but_not_their_balance(
    owner_client, app_settings, create_animal, create_appointment
):
    app_settings.first_sync_history_count = 1
    animal = create_animal()
    create_appointment(animalId=animal["id"], start="2026-05-05T08:00:00Z", status="done")
    last_visit = create_appointment(
        animalId=animal["id"], start="2026-06-02T08:00:00Z", status="done"
    )
    post_payment(owner_client, animal["clientId"], 500, paidAt="2026-06-02T09:00:00Z")
    create_appointment(animalId=animal["id"])

    changes = fetch_changes(owner_client)

    assert [charge["appointmentId"] for charge in changes["charges"]] == [last_visit["id"]]
    assert (changes["payments"], changes["clients"][0]["balanceMinor"]) == ([], 3500)
