import pytest

from tests.infrastructure.documents.readers import read_pdf_images, read_pdf_text
from tests.mail_content import get_mail_text
from tests.media_files import LOGO_BODY
from tests.requests import get_error

CONTACT_DETAILS = {
    "phone": "01632 960111",
    "email": "desk@example.com",
    "documentFooter": "Out of hours, call 01632 960999",
}


@pytest.fixture
def logo_path(owner_client):
    return f"/organisations/{owner_client.org_id}/logo"


def list_missing_details(text):
    return [value for value in CONTACT_DETAILS.values() if value not in text]


def test_pdf_prints_the_contact_details(update_organisation, fetch_pdf):
    update_organisation(**CONTACT_DETAILS)

    assert list_missing_details(read_pdf_text(fetch_pdf())) == []


def test_booking_page_shows_the_contact_details(update_organisation, fetch_times_page):
    update_organisation(**CONTACT_DETAILS)

    assert list_missing_details(fetch_times_page()) == []


def test_client_mail_states_the_contact_details(
    owner_client, update_organisation, animal, deliver_mail
):
    update_organisation(**CONTACT_DETAILS)
    body = {"kind": "animal_record", "recordId": animal["id"], "clientId": animal["clientId"]}

    owner_client.post(f"/animals/{animal['id']}/email-document", json=body)

    assert list_missing_details(get_mail_text(deliver_mail()[0])) == []


def test_pdf_prints_the_logo(owner_client, logo_path, fetch_pdf):
    owner_client.put(logo_path, json=LOGO_BODY)

    assert len(read_pdf_images(fetch_pdf())) == 1


def test_booking_page_links_to_the_latest_logo(owner_client, anonymous_client, logo_path):
    owner_client.put(logo_path, json=LOGO_BODY)

    organisation = owner_client.put(logo_path, json=LOGO_BODY).json()

    page = anonymous_client.get(f"/book/{organisation['bookingSlug']}").text
    assert f"{logo_path}?version={organisation['logoId']}" in page


def test_removed_logo_is_not_served(owner_client, anonymous_client, logo_path):
    owner_client.put(logo_path, json=LOGO_BODY)

    owner_client.put(logo_path, json={"content": None})

    assert anonymous_client.get(logo_path).status_code == 404


def test_logo_that_is_not_an_image_is_rejected(owner_client, logo_path):
    response = owner_client.put(logo_path, json={"content": "PHN2Zy8+"})

    assert get_error(response) == (415, "unsupported_media_type")
