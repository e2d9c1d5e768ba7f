from datetime import time

import pytest

from tests.boarding.support import build_instant, fetch_rows, request_register, send_command
from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import get_error


def correct_stay(http_client, stay, **fields):
    body = {"reason": "Tapped late", **fields}
    return http_client.post(f"/stays/{stay['id']}/corrections", json=body)


@pytest.fixture
def corrected_stay(owner_client, create_finished_stay):
    """Its check-in on 2 May was recorded at 09:00 and corrected to 09:30."""
    stay = create_finished_stay()
    return correct_stay(owner_client, stay, checkedInAt=build_instant(2, "09:30")).json()


@pytest.mark.usefixtures("corrected_stay")
def test_register_lists_the_corrected_time(owner_client):
    assert [row["Time"] for row in fetch_rows(owner_client)] == [time(9, 30), time(10, 0)]


@pytest.mark.usefixtures("corrected_stay")
def test_detailed_register_shows_the_correction_on_its_row(owner_client):
    rows = fetch_rows(owner_client, includeDetails=True)

    assert [row["Corrections"] for row in rows] == [
        "Was 2 May 2027, 09:00. Corrected by Maya Ortiz on 5 May 2027, 11:00: Tapped late",
        None,
    ]


@pytest.mark.usefixtures("corrected_stay")
def test_detailed_pdf_shows_the_reason(owner_client):
    response = request_register(owner_client, format="pdf", includeDetails=True)

    assert "Tapped late" in read_pdf_text(response.content)


def test_repeated_check_in_does_not_undo_a_correction(owner_client, corrected_stay):
    response = send_command(owner_client, corrected_stay, "check-in", build_instant(2, "09:01"))

    assert response.json()["checkedInAt"] == corrected_stay["checkedInAt"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({}, "invalid_input"),
        ({"checkedInAt": build_instant(2, "08:00"), "reason": " "}, "invalid_input"),
        ({"checkedInAt": build_instant(4, "10:01")}, "departure_before_arrival"),
        ({"checkedOutAt": build_instant(5, "11:01")}, "stay_time_in_future"),
    ],
)
def test_invalid_correction_is_rejected(owner_client, create_finished_stay, fields, expected_code):
    response = correct_stay(owner_client, create_finished_stay(), **fields)

    assert get_error(response) == (422, expected_code)


def test_unrecorded_event_cannot_be_corrected(owner_client, create_stay):
    response = correct_stay(owner_client, create_stay(), checkedInAt=build_instant(5, "09:00"))

    assert get_error(response) == (409, "stay_event_not_recorded")
