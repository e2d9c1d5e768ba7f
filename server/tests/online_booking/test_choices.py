"""The visitor's choice of a person, a second animal and a species."""

import pytest

from tests.requests import get_error

TEN_O_CLOCK = "2027-05-04T08:00:00Z"


@pytest.fixture
def submit_two_animals(submit_form, treatment_type_ids):
    """Tofu has a Bath of 30 minutes, and then Pip a Cut of 45."""
    return lambda **fields: submit_form(
        query={"secondTreatmentTypeId": treatment_type_ids["Cut"]},
        **{"secondAnimalName": "Pip", "secondSpecies": "dog", **fields},
    )


@pytest.mark.usefixtures("operator_client")
def test_times_page_offers_each_person_by_first_name(fetch_step):
    page = fetch_step("/times").text

    assert ">Maya</a>" in page
    assert "Ortiz" not in page


def test_one_person_business_offers_no_choice_of_person(fetch_step):
    assert "Anyone" not in fetch_step("/times").text


@pytest.mark.usefixtures("operator_client")
def test_slots_of_a_chosen_person_ignore_free_colleagues(
    owner_client, create_appointment, list_slots
):
    create_appointment()

    assert TEN_O_CLOCK not in list_slots(staffId=owner_client.membership_id)


def test_request_names_the_chosen_person(operator_client, create_booking_request):
    request = create_booking_request(query={"staffId": operator_client.membership_id})

    assert (request["staffUserId"], request["isStaffRequested"]) == (operator_client.user_id, True)


def test_member_of_another_organisation_cannot_be_chosen(other_owner_client, fetch_step):
    response = fetch_step("/slots", date="2027-05-04", staffId=other_owner_client.membership_id)

    assert get_error(response) == (422, "invalid_input")


def test_second_animal_follows_the_first(submit_two_animals, list_requests):
    submit_two_animals()

    assert {row["animalName"]: (row["start"], row["end"]) for row in list_requests()} == {
        "Tofu": (TEN_O_CLOCK, "2027-05-04T08:30:00Z"),
        "Pip": ("2027-05-04T08:30:00Z", "2027-05-04T09:15:00Z"),
    }


def test_two_animals_require_one_gap_for_both(submit_two_animals, create_appointment):
    create_appointment(start="2027-05-04T09:00:00Z")

    assert submit_two_animals().status_code == 409


def test_resent_form_for_two_animals_creates_them_once(submit_two_animals, list_requests):
    submit_two_animals(formKey="key")

    submit_two_animals(formKey="key")

    assert len(list_requests()) == 2


def test_owner_gets_one_mail_for_two_animals(submit_two_animals, deliver_mail):
    submit_two_animals()

    [message] = deliver_mail()
    assert message["Subject"] == "New booking request for Tofu and Pip"


def test_status_page_shows_the_other_animal(submit_two_animals):
    assert "Pip" in submit_two_animals().text


def test_missing_second_name_renders_a_validation_error(submit_two_animals):
    assert "Enter your second animal’s name." in submit_two_animals(secondAnimalName="").text


def test_form_offers_only_the_chosen_species(update_organisation, fetch_step):
    update_organisation(bookingSpecies=["dog", "rabbit"])

    page = fetch_step("/details", start=TEN_O_CLOCK).text

    assert 'value="rabbit"' in page
    assert 'value="cat"' not in page


def test_species_that_is_not_offered_is_rejected(update_organisation, submit_form):
    update_organisation(bookingSpecies=["dog"])

    assert "Choose the kind of animal." in submit_form(species="cat").text


def test_only_location_is_not_named(owner_client, fetch_step, submit_form):
    owner_client.patch(f"/locations/{owner_client.location_id}", json={"name": "Main location"})

    pages = [fetch_step(""), fetch_step("/times"), submit_form()]

    assert not any("Main location" in page.raise_for_status().text for page in pages)
