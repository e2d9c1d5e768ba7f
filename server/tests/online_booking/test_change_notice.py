import pytest

from tests.mail_content import get_calendar_lines, get_link_path


@pytest.fixture
def change_notice(owner_client, confirmed_booking, deliver_mail):
    fields = {"start": "2027-05-06T12:00:00Z", "notifyClient": True}
    owner_client.patch(confirmed_booking["appointment_path"], json=fields)
    [message] = deliver_mail()
    return message


def test_notice_replaces_the_calendar_entry_of_the_confirmation(change_notice, list_requests):
    [request] = list_requests()

    assert {f"UID:{request['id']}", "SEQUENCE:1"} <= set(get_calendar_lines(change_notice))


def test_notice_goes_to_the_visitor_if_the_client_has_no_email(change_notice):
    assert change_notice["To"] == "freya@example.com"


def test_notice_links_to_the_booking(change_notice, confirmed_booking):
    assert get_link_path(change_notice) == confirmed_booking["link_path"]
