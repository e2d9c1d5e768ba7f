from uuid import uuid4

import pytest

from tests.boarding.support import build_care_line, build_instant, send_command
from tests.contracts import load_vectors

FOOD = build_care_line(kind="food", name="Own kibble", directions="150 g")
MEDICINE = build_care_line()


@pytest.fixture
def stay(create_stay):
    return create_stay(careLines=[FOOD, MEDICINE])


@pytest.fixture
def patch_lines(owner_client, stay):
    def send_patch(lines, changed_line):
        body = {"careLines": lines, "changedKeys": {"careLines": [changed_line["id"]]}}
        return owner_client.patch(f"/stays/{stay['id']}", json=body).json()["careLines"]

    return send_patch


@pytest.fixture
def post_result(owner_client, stay):
    """Defaults to the morning dose of MEDICINE."""

    def post_entry(http_client=owner_client, **fields):
        result = {"date": "2027-05-05", "round": "morning", "outcome": "given"}
        result |= {"careLineId": MEDICINE["id"], **fields}
        body = {"stayId": stay["id"], "text": "Recorded", "roundResult": result}
        return http_client.post("/diary-entries", json=body)

    return post_entry


@pytest.mark.parametrize("vector", load_vectors("care-lines.json"))
def test_care_line_validation(post_stay, vector):
    assert post_stay(careLines=[vector["line"]]).is_success == vector["expected"]


@pytest.mark.parametrize(
    ("reserved_lines", "expected_lines"),
    [([], [MEDICINE | {"confirmedAt": None}]), ([MEDICINE], [MEDICINE])],
)
def test_check_out_offers_a_missing_medicine_to_the_next_reservation(
    owner_client, create_stay, stay, reserved_lines, expected_lines
):
    period = {"plannedIn": build_instant(20, "09:00"), "plannedOut": build_instant(22, "09:00")}
    next_stay = create_stay(animalId=stay["animalId"], careLines=reserved_lines, **period)
    send_command(owner_client, stay, "check-in")

    send_command(owner_client, stay, "check-out")

    assert owner_client.get(f"/stays/{next_stay['id']}").json()["careLines"] == expected_lines


def test_repeated_line_id_is_rejected(post_stay):
    assert post_stay(careLines=[MEDICINE, MEDICINE]).status_code == 422


def test_concurrent_edits_of_two_lines_both_apply(patch_lines):
    edited_food = {**FOOD, "directions": "200 g"}
    edited_medicine = {**MEDICINE, "directions": "5 IU"}
    patch_lines([edited_food, MEDICINE], edited_food)

    assert patch_lines([FOOD, edited_medicine], edited_medicine) == [edited_food, edited_medicine]


def test_edit_of_another_line_does_not_restore_a_removed_medicine(patch_lines):
    edited_food = {**FOOD, "directions": "200 g"}
    patch_lines([FOOD], MEDICINE)

    assert patch_lines([edited_food, MEDICINE], edited_food) == [edited_food]


def test_two_records_of_one_dose_are_both_kept(owner_client, post_result, boarding_operator_client):
    post_result()
    post_result(boarding_operator_client)

    entries = owner_client.get("/diary-entries").json()["items"]

    assert [entry["roundResult"]["careLineId"] for entry in entries] == [MEDICINE["id"]] * 2


@pytest.mark.parametrize(("second_outcome", "expected_count"), [("all", 1), ("half", 2)])
def test_identical_records_of_one_meal_make_one_entry(
    owner_client, post_result, second_outcome, expected_count
):
    post_result(careLineId=None, outcome="all")
    post_result(careLineId=None, outcome=second_outcome).raise_for_status()

    assert len(owner_client.get("/diary-entries").json()["items"]) == expected_count


def test_dose_of_a_removed_line_is_kept(post_result):
    assert post_result(careLineId=str(uuid4())).status_code == 201


@pytest.mark.parametrize("fields", [{"careLineId": None}, {"outcome": "half"}])
def test_care_line_id_is_accepted_for_a_dose_only(post_result, fields):
    assert post_result(**fields).status_code == 422
