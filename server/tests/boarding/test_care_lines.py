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
