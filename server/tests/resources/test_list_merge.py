from datetime import timedelta

import pytest

from faunaday.core.time import get_current_time
from tests.requests import get_error

FRIDAY = {"kind": "opening", "weekday": 4, "from": "09:00", "to": "18:00"}
SATURDAY = {**FRIDAY, "weekday": 5}
SHORT_FRIDAY = {**FRIDAY, "to": "16:00"}


@pytest.fixture
def edit_list(owner_client):
    def patch_list(path, field, items, changed_keys, *, minutes_ago=0):
        edited_at = get_current_time() - timedelta(minutes=minutes_ago)
        body = {
            field: items,
            "changedKeys": {} if changed_keys is None else {field: changed_keys},
            "fieldTimestamps": {field: edited_at.isoformat()},
        }
        return owner_client.patch(path, json=body)

    return patch_list


@pytest.fixture
def location_path(owner_client):
    return f"/locations/{owner_client.location_id}"


@pytest.fixture
def organisation_path(owner_client):
    return f"/organisations/{owner_client.org_id}"


def test_edits_of_two_weekdays_both_apply(edit_list, location_path):
    edit_list(location_path, "hoursRules", [FRIDAY, SATURDAY], None, minutes_ago=9)
    edit_list(location_path, "hoursRules", [FRIDAY], ["5"], minutes_ago=1)

    response = edit_list(
        location_path, "hoursRules", [SHORT_FRIDAY, SATURDAY], ["4"], minutes_ago=5
    )

    assert response.json()["hoursRules"] == [SHORT_FRIDAY]


def test_older_edit_of_the_same_weekday_loses(edit_list, location_path):
    edit_list(location_path, "hoursRules", [SHORT_FRIDAY], ["4"], minutes_ago=1)

    response = edit_list(location_path, "hoursRules", [], ["4"], minutes_ago=5)

    assert SHORT_FRIDAY in response.json()["hoursRules"]


def test_edit_older_than_a_replacement_loses(owner_client, edit_list, location_path):
    owner_client.put(f"{location_path}/hours-rules", json={"rules": [FRIDAY]})

    response = edit_list(location_path, "hoursRules", [SATURDAY], ["5"], minutes_ago=5)

    assert response.json()["hoursRules"] == [FRIDAY]


def test_reversed_hours_are_rejected(edit_list, location_path):
    response = edit_list(location_path, "hoursRules", [{**FRIDAY, "to": "08:00"}], ["4"])

    assert get_error(response) == (422, "reversed_hours")


@pytest.mark.parametrize(
    ("field", "base_value"), [("modules", "calendar"), ("businessTypes", "grooming")]
)
def test_two_added_values_both_apply(edit_list, organisation_path, field, base_value):
    edit_list(organisation_path, field, [base_value], None)
    edit_list(organisation_path, field, [base_value, "boarding"], ["boarding"])

    response = edit_list(organisation_path, field, [base_value, "physio"], ["physio"])

    assert set(response.json()[field]) == {base_value, "boarding", "physio"}


def test_two_added_booking_species_both_apply(edit_list, organisation_path):
    edit_list(organisation_path, "bookingSpecies", ["dog"], None)
    edit_list(organisation_path, "bookingSpecies", ["dog", "cat"], ["cat"])

    response = edit_list(organisation_path, "bookingSpecies", ["dog", "horse"], ["horse"])

    assert set(response.json()["bookingSpecies"]) == {"dog", "cat", "horse"}


def test_merge_without_a_booking_species_is_rejected(edit_list, organisation_path):
    edit_list(organisation_path, "bookingSpecies", ["cat"], None)

    response = edit_list(organisation_path, "bookingSpecies", ["dog"], ["cat"])

    assert get_error(response) == (409, "last_booking_species")


def test_merge_without_a_business_type_is_rejected(edit_list, organisation_path):
    edit_list(organisation_path, "businessTypes", ["physio"], None)

    response = edit_list(organisation_path, "businessTypes", ["grooming"], ["physio"])

    assert get_error(response) == (409, "last_business_type")


def test_added_permission_does_not_restore_a_removed_one(edit_list, operator_client):
    path = f"/memberships/{operator_client.membership_id}"
    edit_list(path, "permissions", ["calendar"], None)

    response = edit_list(path, "permissions", ["calendar", "clinic", "boarding"], ["boarding"])

    assert response.json()["permissions"] == ["calendar", "boarding"]


def test_merged_permissions_require_calendar(edit_list, operator_client):
    path = f"/memberships/{operator_client.membership_id}"
    edit_list(path, "permissions", [], None)

    response = edit_list(path, "permissions", ["calendar", "boarding"], ["boarding"])

    assert get_error(response) == (409, "record_changed")


def test_edits_of_two_treatments_both_apply(edit_list, create_appointment, treatment_type_ids):
    bath, cut = (
        {"treatmentTypeId": treatment_type_ids[name], "minutes": 30} for name in ("Bath", "Cut")
    )
    path = f"/appointments/{create_appointment(items=[bath])['id']}"
    edit_list(path, "items", [{**bath, "minutes": 45}], [bath["treatmentTypeId"]])

    response = edit_list(path, "items", [bath, cut], [cut["treatmentTypeId"]])

    assert [item["minutes"] for item in response.json()["items"]] == [45, 30]
