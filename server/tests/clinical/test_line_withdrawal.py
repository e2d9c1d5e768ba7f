import pytest

from tests.requests import get_error, post_record

LINE_PATHS = ["/health-records", "/medicines", "/weight-entries"]


@pytest.fixture
def withdraw_line(owner_client, booster_report):
    line_ids = {path: owner_client.get(path).json()["items"][0]["id"] for path in LINE_PATHS}
    return lambda path, reason="Wrong animal": owner_client.post(
        f"{path}/{line_ids[path]}/withdraw", json={"reason": reason}
    )


@pytest.mark.parametrize("path", LINE_PATHS)
def test_withdrawal_removes_the_line_from_the_record(owner_client, withdraw_line, path):
    withdraw_line(path)

    assert owner_client.get(path).json()["items"] == []


@pytest.mark.parametrize("path", LINE_PATHS)
def test_withdrawal_stores_its_author_and_reason(withdraw_line, path):
    line = withdraw_line(path).json()

    assert (line["withdrawnByName"], line["withdrawalReason"]) == ("Maya Ortiz", "Wrong animal")


def test_second_withdrawal_changes_nothing(withdraw_line):
    line = withdraw_line("/health-records").raise_for_status().json()

    assert withdraw_line("/health-records", "Not given").json() == line


def test_blank_reason_is_rejected(withdraw_line):
    assert get_error(withdraw_line("/health-records", " ")) == (422, "invalid_input")


def test_certificate_omits_a_withdrawn_vaccine(withdraw_line, animal, fetch_text):
    withdraw_line("/health-records")

    text = fetch_text(f"/animals/{animal['id']}/certificate")

    assert "No vaccinations are recorded." in text


def test_withdrawn_weight_restores_the_previous_weight(
    owner_client, withdraw_line, animal, fetch_record
):
    post_record(
        owner_client, "/weight-entries", animalId=animal["id"], measuredOn="2026-01-12", weightKg=30
    )

    withdraw_line("/weight-entries")

    assert fetch_record("/animals", animal)["weightKg"] == 30


@pytest.mark.parametrize(
    "expected",
    ["DHPPi A4471 4 May 2026", "DHPPi was withdrawn by Maya Ortiz", "Reason: Wrong animal"],
)
def test_report_prints_the_signed_line_and_its_withdrawal(
    withdraw_line, booster_report, fetch_text, expected
):
    withdraw_line("/health-records")

    assert expected in fetch_text(f"/visit-reports/{booster_report['id']}")


def test_draft_omits_a_withdrawn_line(owner_client, create_report, create_dose, fetch_text):
    report = create_report()
    dose = create_dose(visitReportId=report["id"])

    owner_client.post(f"/health-records/{dose['id']}/withdraw", json={"reason": "Not given"})

    assert "DHPPi" not in fetch_text(f"/visit-reports/{report['id']}")
