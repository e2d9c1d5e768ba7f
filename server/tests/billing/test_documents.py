from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from tests.billing.support import (
    post_charge,
    post_payment,
    void_entry,
)
from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import get_error

pytestmark = pytest.mark.usefixtures("billing")


def read_rows(content, sheet_title):
    header, *rows = load_workbook(BytesIO(content))[sheet_title].values
    return [dict(zip(header, row, strict=True)) for row in rows]


def fetch_takings_rows(http_client, sheet_title):
    response = http_client.get("/takings", params={"from": "2027-05-04", "to": "2027-05-04"})
    return read_rows(response.raise_for_status().content, sheet_title)


def test_receipt_lists_day_and_remaining_balance(owner_client, create_appointment):
    client_id = create_appointment(status="done")["clientId"]
    post_charge(owner_client, client_id, 700, chargedAt="2027-03-23T10:00:00Z")
    payment = post_payment(owner_client, client_id, 1500)

    text = read_pdf_text(owner_client.get(f"/payments/{payment['id']}/receipt").content)

    assert "Brought forward €7.00 4 May 2027 Biscuit · Bath €20.00 €27.00" in text
    assert "€12.00 to pay" in text


def test_voided_payment_has_no_receipt(owner_client, client_id):
    payment = void_entry(owner_client, "/payments", post_payment(owner_client, client_id, 1500))

    response = owner_client.get(f"/payments/{payment['id']}/receipt")

    assert get_error(response) == (409, "payment_voided")


def test_statement_omits_voided_lines(owner_client, client_id):
    void_entry(owner_client, "/charges", post_charge(owner_client, client_id, 700))
    post_payment(owner_client, client_id, 1500)

    text = read_pdf_text(owner_client.get(f"/clients/{client_id}/statement").content)

    assert "€15.00 in credit" in text
    assert "Wormer" not in text


def test_takings_have_numbers_and_dates_of_location_zone(owner_client, client_id):
    post_payment(owner_client, client_id, 999, paidAt="2027-05-03T21:59:00Z")
    post_payment(owner_client, client_id, 1250, paidAt="2027-05-03T22:00:00Z")

    [row] = fetch_takings_rows(owner_client, "Payments")

    assert (row["Date"], row["Amount"]) == (datetime.fromisoformat("2027-05-04"), 12.5)


def test_takings_list_voided_entries_separately(owner_client, client_id):
    void_entry(owner_client, "/charges", post_charge(owner_client, client_id, 700))

    assert fetch_takings_rows(owner_client, "Charges") == []
    assert fetch_takings_rows(owner_client, "Voided")[0]["Reason"] == "Entered twice"


def test_export_has_both_collections_in_major_units(owner_client, client_id):
    post_charge(owner_client, client_id, 750)
    post_payment(owner_client, client_id, 1250)

    workbook = ZipFile(BytesIO(owner_client.get("/export").content)).read("Records.xlsx")

    amounts = [read_rows(workbook, title)[0]["Amount"] for title in ("Charges", "Payments")]
    assert amounts == [7.5, 12.5]
