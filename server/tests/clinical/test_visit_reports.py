import pytest

from tests.requests import fetch_changes, get_error, post_concurrently

PAST_INSTANT = "2020-01-01T10:00:00Z"


def list_conflicts(http_client):
    return [(row["field"], row["text"]) for row in fetch_changes(http_client)["textConflicts"]]


def test_new_report_is_a_draft_by_the_caller(owner_client, create_report):
    report = create_report()

    assert (report["authorId"], report["signedAt"]) == (owner_client.user_id, None)


def test_report_without_an_appointment_is_dated_when_it_was_started(create_report, sign_report):
    report = sign_report(create_report(appointmentId=None, occurredAt=PAST_INSTANT)).json()

    assert report["signedDetails"]["visitedAt"] == PAST_INSTANT


def test_copy_keeps_the_creation_time_of_the_earlier_draft(create_report):
    report = create_report(createdAt=PAST_INSTANT, occurredAt="2199-01-01T00:00:00Z")

    assert report["createdAt"] == PAST_INSTANT


def test_future_start_time_is_clamped(create_report):
    assert create_report(occurredAt="2199-01-01T00:00:00Z")["createdAt"] < "2199"


def test_patch_changes_only_its_fields(owner_client, create_report):
    report = create_report()

    updated = owner_client.patch(f"/visit-reports/{report['id']}", json={"therapy": "Rest"}).json()

    assert (updated["reason"], updated["therapy"]) == ("Lame", "Rest")


def test_list_filters_by_animal(owner_client, create_report, create_animal):
    report = create_report()
    create_report(animalId=create_animal()["id"])

    response = owner_client.get("/visit-reports", params={"animalId": report["animalId"]})

    assert response.json()["items"] == [report]


def test_list_omits_a_deleted_draft(owner_client, create_report):
    owner_client.delete(f"/visit-reports/{create_report()['id']}")

    assert owner_client.get("/visit-reports").json()["items"] == []


def test_follow_up_refers_to_the_signed_report(create_report, signed_report):
    follow_up = create_report(followUpOfId=signed_report["id"])

    assert follow_up["followUpOfId"] == signed_report["id"]


@pytest.mark.parametrize("field_name", ["appointmentId", "followUpOfId"])
def test_link_to_another_animal_is_rejected(
    owner_client, create_animal, appointment, signed_report, field_name
):
    linked_ids = {"appointmentId": appointment["id"], "followUpOfId": signed_report["id"]}
    body = {"animalId": create_animal()["id"], field_name: linked_ids[field_name]}

    response = owner_client.post("/visit-reports", json=body)

    assert get_error(response) == (422, "linked_animal_mismatch")


def test_signature_records_signer_and_time(manager_client, create_report):
    path = f"/visit-reports/{create_report()['id']}/sign"

    report = manager_client.post(path, json={"occurredAt": PAST_INSTANT}).json()

    assert (report["signedById"], report["signedAt"]) == (manager_client.user_id, PAST_INSTANT)


def test_future_signature_time_is_clamped(create_report, sign_report):
    report = sign_report(create_report(), occurredAt="2199-01-01T00:00:00Z").json()

    assert report["signedAt"] < "2199"


def test_signature_time_at_the_lower_bound_is_accepted(create_report, sign_report, appointment):
    report = create_report(appointmentId=appointment["id"])

    response = sign_report(report, occurredAt="1900-01-01T05:00:00+05:00")

    assert response.status_code == 200


def test_empty_report_cannot_be_signed(create_report, sign_report):
    assert get_error(sign_report(create_report(), reason=" ")) == (409, "report_empty")


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"reason": "Changed"}),
        ("PATCH", "", {"reason": "Changed", "fieldTimestamps": {"reason": PAST_INSTANT}}),
        ("POST", "/sign", {"reason": "Changed", "occurredAt": PAST_INSTANT}),
        ("DELETE", "", None),
    ],
)
def test_signed_report_is_immutable(owner_client, signed_report, method, path_suffix, body):
    path = f"/visit-reports/{signed_report['id']}"

    response = owner_client.request(method, path + path_suffix, json=body)

    assert get_error(response) == (409, "report_signed")
    assert owner_client.get(path).json() == signed_report


def test_update_cannot_remove_a_signature(owner_client, signed_report):
    response = owner_client.patch(f"/visit-reports/{signed_report['id']}", json={"signedAt": None})

    assert get_error(response) == (422, "unknown_field")


def test_creation_cannot_set_the_author_or_signature(owner_client, manager_client, animal):
    body = {"animalId": animal["id"], "authorId": manager_client.user_id, "signedAt": PAST_INSTANT}

    response = owner_client.post("/visit-reports", json=body)

    assert response.json()["fieldErrors"].keys() == {"authorId", "signedAt"}


def test_creation_cannot_overwrite_a_signed_report(owner_client, signed_report):
    body = {"id": signed_report["id"], "animalId": signed_report["animalId"], "reason": "Changed"}

    response = owner_client.post("/visit-reports", json=body)

    assert get_error(response) == (409, "duplicate_id")


def test_client_deletion_retains_the_signed_report(
    owner_client, animal, signed_report, fetch_record
):
    owner_client.delete(f"/clients/{animal['clientId']}")

    assert fetch_record("/visit-reports", signed_report) == signed_report


def test_replayed_signature_succeeds(owner_client, create_report):
    path = f"/visit-reports/{create_report()['id']}/sign"
    headers = {"Idempotency-Key": "signature-1"}
    first_response = owner_client.post(path, json={}, headers=headers)

    replay_response = owner_client.post(path, json={}, headers=headers)

    assert (replay_response.status_code, replay_response.json()) == (200, first_response.json())


def test_exactly_one_concurrent_signature_succeeds(owner_client, manager_client, create_report):
    path = f"/visit-reports/{create_report()['id']}/sign"

    responses = post_concurrently(path, [(owner_client, {}), (manager_client, {})])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_signature_replaces_seen_text_without_a_conflict(owner_client, create_report, sign_report):
    response = sign_report(create_report(), reason="Very lame", baseValues={"reason": "Lame"})

    assert response.json()["reason"] == "Very lame"
    assert list_conflicts(owner_client) == []


@pytest.mark.parametrize(
    ("status", "expected"), [("booked", "done"), ("cancelled", "cancelled"), ("noshow", "noshow")]
)
def test_signature_marks_only_a_booked_appointment_done(
    create_appointment, animal, create_report, sign_report, fetch_record, status, expected
):
    appointment = create_appointment(animalId=animal["id"], status=status)

    sign_report(create_report(appointmentId=appointment["id"]))

    assert fetch_record("/appointments", appointment)["status"] == expected
