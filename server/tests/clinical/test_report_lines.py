import pytest

from tests.requests import get_error, post_record

SEEN_VALUES = {
    "/weight-entries": {"weightKg": 31.8},
    "/health-records": {"name": "DHPPi", "givenOn": "2026-05-04", "batchNumber": "A4471"},
    "/medicines": {"name": "Wormer", "directions": "One tablet with food", "endsOn": "2026-05-04"},
}
OTHER_VALUES = {
    "/weight-entries": {"measuredOn": "2026-05-04"},
    "/health-records": {},
    "/medicines": {"startsOn": "2026-05-04"},
}
EDITS = {
    "/weight-entries": {"weightKg": 13.8},
    "/health-records": {"batchNumber": "B1"},
    "/medicines": {"directions": "Two tablets"},
}

for_each_line_kind = pytest.mark.parametrize("path", SEEN_VALUES)


@pytest.fixture
def report(create_report):
    return create_report()


@pytest.fixture
def post_line(owner_client, animal, report):
    links = {"animalId": animal["id"], "visitReportId": report["id"]}
    return lambda path, **fields: owner_client.post(
        path, json={**links, **SEEN_VALUES[path], **OTHER_VALUES[path], **fields}
    )


@for_each_line_kind
def test_signature_that_states_the_line_is_accepted(post_line, report, sign_report, path):
    line = post_line(path).json()

    response = sign_report(report, seenLines={line["id"]: SEEN_VALUES[path]})

    assert response.status_code == 200


@for_each_line_kind
def test_signature_rejects_an_unseen_line(post_line, report, sign_report, path):
    post_line(path)

    assert get_error(sign_report(report, seenLines={})) == (409, "report_changed")


@for_each_line_kind
def test_signature_rejects_an_edited_line(owner_client, post_line, report, sign_report, path):
    line = post_line(path).json()
    owner_client.patch(f"{path}/{line['id']}", json=EDITS[path])

    response = sign_report(report, seenLines={line["id"]: SEEN_VALUES[path]})

    assert get_error(response) == (409, "report_changed")


def test_signature_rejects_a_deleted_line(owner_client, post_line, report, sign_report):
    line = post_line("/medicines").json()
    owner_client.delete(f"/medicines/{line['id']}")

    response = sign_report(report, seenLines={line["id"]: SEEN_VALUES["/medicines"]})

    assert get_error(response) == (409, "report_changed")


@for_each_line_kind
def test_signed_line_rejects_an_edit(owner_client, post_line, report, sign_report, path):
    line = post_line(path).json()
    sign_report(report)

    response = owner_client.patch(f"{path}/{line['id']}", json=EDITS[path])

    assert get_error(response) == (409, "report_signed")


@for_each_line_kind
def test_signed_line_rejects_deletion(owner_client, post_line, report, sign_report, path):
    line = post_line(path).json()
    sign_report(report)

    assert get_error(owner_client.delete(f"{path}/{line['id']}")) == (409, "report_signed")


@for_each_line_kind
def test_signed_report_rejects_a_new_line(post_line, report, sign_report, path):
    sign_report(report)

    assert get_error(post_line(path)) == (409, "report_signed")


@for_each_line_kind
def test_line_for_another_animal_is_rejected(post_line, create_animal, path):
    response = post_line(path, animalId=create_animal()["id"])

    assert get_error(response) == (422, "linked_animal_mismatch")


@for_each_line_kind
def test_deleting_a_draft_deletes_its_lines(owner_client, post_line, report, path):
    post_line(path)

    owner_client.delete(f"/visit-reports/{report['id']}")

    assert owner_client.get(path).json()["items"] == []


def test_deleting_a_draft_restores_the_previous_weight(
    owner_client, post_line, report, animal, fetch_record
):
    post_record(
        owner_client, "/weight-entries", animalId=animal["id"], measuredOn="2026-01-12", weightKg=30
    )
    post_line("/weight-entries")

    owner_client.delete(f"/visit-reports/{report['id']}")

    assert fetch_record("/animals", animal)["weightKg"] == 30


def test_signed_medicine_can_be_stopped(owner_client, post_line, report, sign_report):
    line = post_line("/medicines", endsOn=None).json()
    sign_report(report)

    response = owner_client.patch(f"/medicines/{line['id']}", json={"stoppedOn": "2026-06-01"})

    assert response.json()["stoppedOn"] == "2026-06-01"


def test_medicine_cannot_end_before_it_starts(post_line):
    response = post_line("/medicines", endsOn="2026-05-03")

    assert get_error(response) == (422, "invalid_medicine_end")


def test_report_with_only_a_line_can_be_signed(post_line, report, sign_report):
    post_line("/health-records")

    assert sign_report(report, reason="").status_code == 200
