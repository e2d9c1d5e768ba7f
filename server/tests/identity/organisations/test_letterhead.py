from io import BytesIO

import pytest
from pypdf import PdfReader

from faunaday.core.weights import format_weight
from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.models.organisation import Organisation
from tests.contracts import load_vectors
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
def update_business(owner_client):
    path = f"/organisations/{owner_client.org_id}"
    return lambda **fields: owner_client.patch(path, json=fields).raise_for_status().json()


@pytest.fixture
def logo_path(owner_client):
    return f"/organisations/{owner_client.org_id}/logo"


@pytest.fixture
def animal(create_animal, create_client):
    client = create_client(email="hannah@example.com")
    return create_animal(clientId=client["id"], birthDate="2020-05-04", weightKg=498.951607)


@pytest.fixture
def fetch_pdf(owner_client, animal):
    return lambda: owner_client.get(f"/animals/{animal['id']}/pdf").raise_for_status().content


@pytest.fixture
def fetch_times_page(owner_client, anonymous_client, update_business, treatment_type_ids):
    slug = update_business(isOnlineBookingEnabled=True)["bookingSlug"]
    parameters = {
        "locationId": owner_client.location_id,
        "treatmentTypeId": treatment_type_ids["Bath"],
    }
    return lambda: anonymous_client.get(f"/book/{slug}/times", params=parameters).text


def list_missing_details(text):
    return [value for value in CONTACT_DETAILS.values() if value not in text]


def test_pdf_prints_the_contact_details(update_business, fetch_pdf):
    update_business(**CONTACT_DETAILS)

    assert list_missing_details(read_pdf_text(fetch_pdf())) == []


def test_booking_page_shows_the_contact_details(update_business, fetch_times_page):
    update_business(**CONTACT_DETAILS)

    assert list_missing_details(fetch_times_page()) == []


def test_client_mail_states_the_contact_details(
    owner_client, update_business, animal, deliver_mail
):
    update_business(**CONTACT_DETAILS)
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


@pytest.mark.parametrize(("country_code", "expected_width"), [(None, 595), ("US", 612)])
def test_country_sets_the_paper_size(update_business, fetch_pdf, country_code, expected_width):
    update_business(countryCode=country_code)

    assert round(PdfReader(BytesIO(fetch_pdf())).pages[0].mediabox.width) == expected_width


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [(None, "Born 4 May 2020 Weight 498.952 kg"), ("US", "Born May 4, 2020 Weight 1100 lb")],
)
def test_pdf_follows_the_country_and_not_the_time_zone(
    owner_client, update_business, fetch_pdf, country_code, expected
):
    owner_client.patch(
        f"/locations/{owner_client.location_id}", json={"timezone": "America/Chicago"}
    )

    update_business(countryCode=country_code)

    assert expected in read_pdf_text(fetch_pdf())


def test_country_sets_the_clock_of_the_booking_page(update_business, fetch_times_page):
    update_business(countryCode="US")

    assert "PM</a>" in fetch_times_page()


def test_pages_follow_the_time_zone_until_a_country_is_chosen():
    assert str(build_formats(Organisation(), "America/Chicago").locale) == "en_US"


@pytest.mark.parametrize("vector", load_vectors("weights.json"))
def test_weight_format_matches_the_app(vector):
    organisation = Organisation(
        country_code=vector["countryCode"], weight_unit=vector["weightUnit"]
    )

    assert format_weight(vector["weightKg"], organisation.get_weight_unit()) == vector["expected"]
