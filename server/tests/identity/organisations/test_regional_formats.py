from io import BytesIO

import pytest
from pypdf import PdfReader

from faunaday.core.weights import format_weight
from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.models.organisation import Organisation
from tests.contracts import load_vectors
from tests.infrastructure.documents.readers import read_pdf_text


@pytest.mark.parametrize(("country_code", "expected_width"), [(None, 595), ("US", 612)])
def test_country_sets_the_paper_size(update_organisation, fetch_pdf, country_code, expected_width):
    update_organisation(countryCode=country_code)

    assert round(PdfReader(BytesIO(fetch_pdf())).pages[0].mediabox.width) == expected_width


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [(None, "Born 4 May 2020 Weight 498.952 kg"), ("US", "Born May 4, 2020 Weight 1100 lb")],
)
def test_pdf_follows_the_country_and_not_the_time_zone(
    owner_client, update_organisation, fetch_pdf, country_code, expected
):
    owner_client.patch(
        f"/locations/{owner_client.location_id}", json={"timezone": "America/Chicago"}
    )

    update_organisation(countryCode=country_code)

    assert expected in read_pdf_text(fetch_pdf())


def test_country_sets_the_clock_of_the_booking_page(update_organisation, fetch_times_page):
    update_organisation(countryCode="US")

    assert "PM</a>" in fetch_times_page()


def test_pages_follow_the_time_zone_until_a_country_is_chosen():
    assert str(build_formats(Organisation(), "America/Chicago").locale) == "en_US"


@pytest.mark.parametrize("vector", load_vectors("weights.json"))
def test_weight_format_matches_the_app(vector):
    organisation = Organisation(
        country_code=vector["countryCode"], weight_unit=vector["weightUnit"]
    )

    assert format_weight(vector["weightKg"], organisation.get_weight_unit()) == vector["expected"]
