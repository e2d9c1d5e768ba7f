from concurrent.futures import ThreadPoolExecutor

import pytest

from faunaday.online_booking.submission import MAX_PENDING_REQUESTS_PER_EMAIL, SUBMISSION_LIMIT
from tests.mail_content import get_mail_text, reparse_message
from tests.requests import fetch_changes, patch_organisation


def test_request_reaches_the_change_feed(operator_client, submit_form):
    submit_form(treatment_names=["Bath", "Cut"])

    [request] = fetch_changes(operator_client)["bookingRequests"]
    assert (request["status"], request["end"]) == ("pending", "2027-05-04T09:15:00Z")


def test_only_the_owner_is_emailed(owner_client, manager_client, submit_form, deliver_mail):
    submit_form()

    [message] = deliver_mail()
    assert message["To"] == owner_client.email
    assert "Tuesday, 4 May 2027 at 10:00" in get_mail_text(message)


@pytest.mark.parametrize(
    "start",
    [
        pytest.param("2027-05-04T11:00:00+02:00", id="ends after bookable hours"),
        pytest.param("2027-05-04T09:05:00+02:00", id="between two steps"),
        pytest.param("2027-05-03T10:00:00+02:00", id="within two hours"),
        pytest.param("2027-09-07T10:00:00+02:00", id="beyond ninety days"),
        pytest.param("1900-01-01T10:00:00+02:00", id="in the past"),
    ],
)
def test_start_that_is_not_listed_is_rejected(
    set_bookable_hours, submit_form, list_requests, start
):
    set_bookable_hours("09:00", "12:00")

    response = submit_form(treatment_names=["Bath", "Cut"], start=start)

    assert (response.status_code, list_requests()) == (409, [])


def test_exactly_one_concurrent_request_for_the_last_slot_succeeds(submit_form, list_requests):
    with ThreadPoolExecutor(2) as executor:
        futures = [executor.submit(submit_form, email=f"{name}@example.com") for name in "ab"]

    assert sorted(future.result().status_code for future in futures) == [200, 409]
    assert len(list_requests()) == 1


def test_slot_conflict_preserves_the_form_input(submit_form):
    submit_form()

    page = submit_form(animalName="Pixel", notes="Shy with strangers").text

    assert 'value="Pixel"' in page
    assert ">Shy with strangers</textarea>" in page


def test_slot_conflict_lists_the_nearest_free_starts(submit_form):
    submit_form()

    page = submit_form(animalName="Pixel").text

    assert 'type="radio" name="start" value="2027-05-04T07:30:00+00:00"' in page
    assert 'type="radio" name="start" value="2027-05-04T08:30:00+00:00"' in page


def test_duplicate_submission_creates_one_request(submit_form, list_requests):
    responses = [submit_form(formKey="same") for _ in range(2)]

    assert responses[0].url == responses[1].url
    assert len(list_requests()) == 1


@pytest.mark.usefixtures("manager_client")
def test_form_resent_after_back_creates_one_request(submit_form, list_requests):
    submit_form()

    page = submit_form(email="Freya@example.com", animalName="tofu ").text

    assert "Already sent" in page
    assert len(list_requests()) == 1


@pytest.mark.usefixtures("confirmed_booking")
def test_form_resent_after_acceptance_is_a_duplicate(submit_form):
    assert "Already sent" in submit_form().text


def test_resent_form_does_not_reveal_the_private_link(submit_form):
    submit_form()

    response = submit_form()

    assert "/bookings/" not in f"{response.url} {response.text}"


def test_cancelled_request_can_be_sent_again(anonymous_client, submit_form):
    anonymous_client.post(f"{submit_form().url}/cancel")

    assert "Request sent" in submit_form().text


def test_client_with_the_same_email_is_unchanged(owner_client, create_client, submit_form):
    client = create_client(email="freya@example.com", phone="07700 900142")

    submit_form(phone="07700 900999")

    assert owner_client.get("/clients").json()["items"] == [client]


def test_page_reveals_nothing_about_a_client_with_the_same_email(
    create_client, create_animal, submit_form
):
    create_animal(clientId=create_client(email="freya@example.com", phone="07700 900142")["id"])

    page = submit_form().text

    assert "Request sent" in page
    assert not any(text in page for text in ("Hannah", "Clarke", "900142", "Biscuit"))


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"firstName": " "}, "Enter your first name."),
        ({"email": "freya@"}, "Enter an email address"),
        ({"animalName": "T" * 121}, "Use at most 120 characters."),
        ({"species": "dragon"}, "Choose the kind of animal."),
        ({"notes": "\x00"}, "Check this and try again."),
    ],
)
def test_invalid_field_renders_its_error_and_preserves_the_input(
    submit_form, fields, expected_error
):
    response = submit_form(**fields)

    assert response.status_code == 422
    assert expected_error in response.text
    assert 'value="Lind"' in response.text


def test_closed_page_rejects_a_submission(owner_client, submit_form, list_requests):
    patch_organisation(owner_client, isOnlineBookingEnabled=False)

    assert (submit_form().status_code, list_requests()) == (404, [])


def test_pending_requests_are_capped_per_email(submit_form, list_slots):
    for index in range(MAX_PENDING_REQUESTS_PER_EMAIL):
        submit_form(start=list_slots()[0], animalName=f"Kitten {index}").raise_for_status()

    assert submit_form(start=list_slots()[0], email="Freya@example.com").status_code == 429


def test_submissions_are_rate_limited_per_address(submit_form, list_slots):
    for index in range(SUBMISSION_LIMIT.max_attempts):
        submit_form(start=list_slots()[0], email=f"visitor{index}@example.com").raise_for_status()

    response = submit_form(start=list_slots()[0])

    assert response.status_code == 429
    assert "Too many requests" in response.text


def test_markup_in_a_name_stays_text_on_the_page(submit_form):
    page = submit_form(animalName="<b>Tofu</b>").text

    assert "<b>" not in page
    assert "&lt;b&gt;Tofu&lt;/b&gt;" in page


@pytest.mark.parametrize(
    "animal_name", ["Tofu\r\nBcc: other@example.com", "=?utf-8?q?=0ABcc:_other@example.com?="]
)
def test_name_cannot_add_a_mail_header(submit_form, deliver_mail, animal_name):
    submit_form(animalName=animal_name)

    [message] = deliver_mail()
    assert "Bcc" not in reparse_message(message)
