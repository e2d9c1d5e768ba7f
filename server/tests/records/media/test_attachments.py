import pytest

from tests.media_files import create_photo, post_file
from tests.requests import get_error, post_record


@pytest.fixture
def report_links(owner_client, animal_id):
    report = post_record(owner_client, "/visit-reports", animalId=animal_id)
    return {"animalId": animal_id, "visitReportId": report["id"]}


@pytest.fixture
def stay_links(owner_client, animal_id):
    box = post_record(
        owner_client, "/boxes", locationId=owner_client.location_id, name="Suite", capacity=1
    )
    stay = post_record(
        owner_client,
        "/stays",
        animalId=animal_id,
        boxId=box["id"],
        kind="boarding",
        plannedIn="2027-05-04T08:00:00Z",
        plannedOut="2027-05-06T08:00:00Z",
    )
    return {"animalId": animal_id, "stayId": stay["id"]}


@pytest.fixture
def appointment_links(create_appointment, animal_id):
    return {"animalId": animal_id, "appointmentId": create_appointment(animalId=animal_id)["id"]}


@pytest.mark.parametrize("fixture_name", ["appointment_links", "report_links", "stay_links"])
def test_linked_record_must_have_same_animal(request, owner_client, create_animal, fixture_name):
    links = {**request.getfixturevalue(fixture_name), "animalId": create_animal()["id"]}

    assert get_error(post_file(owner_client, create_photo(), **links)) == (
        422,
        "linked_animal_mismatch",
    )


@pytest.mark.parametrize("fixture_name", ["report_links", "stay_links"])
def test_attaching_requires_permission_of_linked_record(request, operator_client, fixture_name):
    response = post_file(operator_client, create_photo(), **request.getfixturevalue(fixture_name))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("fixture_name", ["report_links", "stay_links"])
def test_download_requires_permission_of_linked_record(
    request, operator_client, upload_media, fixture_name
):
    media = upload_media(**request.getfixturevalue(fixture_name))

    assert operator_client.get(f"/media/{media['id']}").status_code == 404


def test_report_link_is_fixed_at_creation(owner_client, upload_media, report_links):
    media = upload_media(**report_links)

    response = owner_client.patch(f"/media/{media['id']}", json={"visitReportId": None})

    assert get_error(response) == (422, "unknown_field")
