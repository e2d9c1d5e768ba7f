import pytest

from tests.requests import patch_organisation, post_record


def test_first_page_lists_only_bookable_treatments(owner_client, treatment_type_ids, fetch_step):
    owner_client.patch(
        f"/treatment-types/{treatment_type_ids['Surgery']}", json={"isBookableOnline": False}
    )

    page = fetch_step("").text

    assert "Bath" in page
    assert "Surgery" not in page


def test_several_locations_are_offered_first(anonymous_client, owner_client):
    location = post_record(owner_client, "/locations", name="Mill Lane", timezone="Europe/Rome")
    hours = owner_client.get(f"/locations/{owner_client.location_id}/hours-rules").json()
    owner_client.put(f"/locations/{location['id']}/hours-rules", json=hours)

    page = anonymous_client.get("/book/suds-and-snips").text

    assert "Where would you like to come?" in page
    assert "Mill Lane" in page


def test_missing_treatment_renders_a_validation_error(fetch_step):
    assert "Choose a treatment" in fetch_step("/times", treatment_names=[]).text


def test_missing_treatment_error_names_the_first_of_two_animals(fetch_step, treatment_type_ids):
    page = fetch_step("/times", treatment_names=[], secondTreatmentTypeId=treatment_type_ids["Cut"])

    assert "for the first animal too" in page.text


def test_calendar_opens_on_the_first_free_day(set_bookable_hours, fetch_step):
    set_bookable_hours("09:00", "12:00", weekdays=[3])

    assert ">Thursday, 6 May 2027</h2>" in fetch_step("/times").text


def test_next_month_opens_on_its_first_free_day(set_bookable_hours, fetch_step):
    set_bookable_hours("09:00", "12:00", weekdays=[3])

    assert ">Thursday, 3 June 2027</h2>" in fetch_step("/times", month="2027-06-01").text


def test_full_day_offers_the_next_free_day(set_bookable_hours, create_appointment, fetch_step):
    set_bookable_hours("10:00", "11:00")
    create_appointment()

    page = fetch_step("/times", date="2027-05-04").text

    assert "No free times on this day" in page
    assert "Next free day: Wed, 5 May" in page


@pytest.mark.parametrize(
    ("date", "expected_month"), [("1900-01-01", "May 2027"), ("2199-12-31", "August 2027")]
)
def test_calendar_stays_within_the_bookable_dates(fetch_step, date, expected_month):
    assert f">{expected_month}</h2>" in fetch_step("/times", date=date).text


def test_time_format_follows_the_locale_of_the_time_zone(owner_client, fetch_step):
    owner_client.patch(
        f"/locations/{owner_client.location_id}", json={"timezone": "America/Chicago"}
    )

    assert ">1:00\u202fPM</a>" in fetch_step("/times").text


@pytest.mark.parametrize(
    "path", ["/book/nobody", "/book/%00", "/book/suds-and-snips?locationId=1", "/bookings/invalid"]
)
def test_invalid_url_renders_error_page(owner_client, path):
    response = owner_client.get(path)

    assert response.is_client_error
    assert "<h1>We can’t find that page</h1>" in response.text


def test_page_is_closed_when_online_booking_is_off(owner_client, fetch_step):
    patch_organisation(owner_client, isOnlineBookingEnabled=False)

    assert "<h1>Online booking is closed</h1>" in fetch_step("").text


def test_page_is_closed_without_bookable_hours(set_bookable_hours, fetch_step):
    set_bookable_hours("09:00", "12:00", weekdays=[])

    assert "<h1>Online booking is closed</h1>" in fetch_step("").text


def test_markup_in_the_business_name_stays_text(owner_client, fetch_step):
    patch_organisation(owner_client, name="</title><b>Suds")

    page = fetch_step("").text

    assert "<b>" not in page
    assert "&lt;/title&gt;&lt;b&gt;Suds" in page


def test_form_has_an_address_field_for_a_freelance_vet(owner_client, fetch_step):
    patch_organisation(owner_client, businessTypes=["freelance_vet"])

    assert 'name="address"' in fetch_step("/details", start="2027-05-04T08:00:00Z").text


@pytest.mark.parametrize("file_path", ["missing.css", "%2E%2E/rendering.py", "%00", "a" * 300])
def test_static_route_serves_nothing_outside_its_files(anonymous_client, file_path):
    assert anonymous_client.get(f"/static/1/{file_path}").status_code == 404
