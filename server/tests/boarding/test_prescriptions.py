import pytest

from tests.boarding.support import build_care_line, send_command
from tests.requests import post_record

FOOD = build_care_line(kind="food", name="Own kibble", directions="150 g")
INSULIN = build_care_line()
UNCONFIRMED_FIELDS = {"directions": "6 IU", "rounds": [], "confirmedAt": None}


@pytest.fixture
def stay(create_stay):
    return create_stay(careLines=[FOOD, INSULIN])


@pytest.fixture
def prescribe_medicine(owner_client, stay):
    report = post_record(owner_client, "/visit-reports", animalId=stay["animalId"], reason="Lame")
    defaults = {"animalId": stay["animalId"], "visitReportId": report["id"]}
    defaults |= {"name": "Insulin", "directions": "6 IU", "startsOn": "2027-05-01"}
    return lambda **fields: post_record(owner_client, "/medicines", **defaults | fields)


@pytest.fixture
def fetch_lines(owner_client, stay):
    return lambda: owner_client.get(f"/stays/{stay['id']}").json()["careLines"]


def test_new_medicine_is_added_unconfirmed(prescribe_medicine, fetch_lines):
    medicine = prescribe_medicine(name="Meloxicam")

    expected_line = build_care_line(id=medicine["id"], name="Meloxicam", **UNCONFIRMED_FIELDS)
    assert fetch_lines() == [FOOD, INSULIN, expected_line]


def test_new_dose_replaces_the_line_and_keeps_its_id(prescribe_medicine, fetch_lines):
    prescribe_medicine()

    assert fetch_lines() == [FOOD, INSULIN | UNCONFIRMED_FIELDS]


def test_each_step_of_a_tapering_dose_has_a_line(prescribe_medicine, fetch_lines):
    prescribe_medicine()

    prescribe_medicine(directions="3 IU", startsOn="2027-05-07")

    assert [line["directions"] for line in fetch_lines()] == ["150 g", "6 IU", "3 IU"]


def test_renamed_medicine_replaces_its_line(owner_client, prescribe_medicine, fetch_lines):
    medicine = prescribe_medicine(name="Melox")

    owner_client.patch(f"/medicines/{medicine['id']}", json={"name": "Meloxicam"})

    assert [line["name"] for line in fetch_lines()] == ["Own kibble", "Insulin", "Meloxicam"]


def test_course_that_ends_before_the_arrival_is_not_offered(prescribe_medicine, fetch_lines):
    prescribe_medicine(endsOn="2027-05-04")

    assert fetch_lines() == [FOOD, INSULIN]


def test_closed_stay_is_unchanged(owner_client, stay, prescribe_medicine, fetch_lines):
    send_command(owner_client, stay, "cancel")

    prescribe_medicine()

    assert fetch_lines() == [FOOD, INSULIN]


def test_stopped_medicine_is_unconfirmed(owner_client, stay, prescribe_medicine, fetch_lines):
    medicine = prescribe_medicine()
    owner_client.patch(f"/stays/{stay['id']}", json={"careLines": [FOOD, INSULIN]})

    owner_client.patch(f"/medicines/{medicine['id']}", json={"stoppedOn": "2027-05-05"})

    assert fetch_lines() == [FOOD, INSULIN | {"confirmedAt": None}]
