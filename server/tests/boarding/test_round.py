from uuid import uuid4

import pytest

from tests.boarding.support import build_care_line

MEDICINE = build_care_line()


@pytest.fixture
def stay(create_stay):
    return create_stay(careLines=[MEDICINE])


@pytest.fixture
def post_result(owner_client, stay):
    """Defaults to the morning dose of MEDICINE."""

    def post_entry(http_client=owner_client, **fields):
        result = {"date": "2027-05-05", "round": "morning", "outcome": "given"}
        result |= {"careLineId": MEDICINE["id"], **fields}
        body = {"stayId": stay["id"], "text": "Recorded", "roundResult": result}
        return http_client.post("/diary-entries", json=body)

    return post_entry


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
