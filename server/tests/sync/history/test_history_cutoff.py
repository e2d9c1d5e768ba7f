import pytest

from tests.requests import fetch_changes, fetch_feed_page


@pytest.fixture
def yearly_appointments(create_animal, create_appointment, app_settings):
    """One animal's appointments of 2020 to 2023, of which the last two count as recent."""
    app_settings.first_sync_history_count = 2
    animal_id = create_animal()["id"]
    return [
        create_appointment(animalId=animal_id, start=f"{year}-05-04T08:00:00Z")
        for year in range(2020, 2024)
    ]


def test_small_organisation_has_no_cutoff(owner_client, create_appointment):
    create_appointment(start="2020-05-04T08:00:00Z")

    assert fetch_feed_page(owner_client)["historyCutoffDate"] is None


def test_first_sync_omits_all_but_the_last_visit_before_the_cutoff(
    owner_client, yearly_appointments
):
    page = fetch_feed_page(owner_client)

    assert page["historyCutoffDate"] == "2022-05-04"
    assert page["changes"]["appointments"] == yearly_appointments[1:]


def test_old_appointment_changed_between_pages_is_sent(owner_client, yearly_appointments):
    cursor = fetch_feed_page(owner_client, limit=1)["cursor"]
    edited_appointment = owner_client.patch(
        f"/appointments/{yearly_appointments[0]['id']}", json={"notes": "Edited"}
    ).json()

    assert edited_appointment in fetch_changes(owner_client, cursor=cursor)["appointments"]


def test_animal_history_pages_through_omitted_records(owner_client, yearly_appointments):
    path = f"/animals/{yearly_appointments[0]['animalId']}/history"
    first_page = owner_client.get(path, params={"limit": 3}).json()

    second_page = owner_client.get(path, params={"cursor": first_page["nextCursor"]}).json()

    assert (
        first_page["changes"]["appointments"] + second_page["changes"]["appointments"]
        == yearly_appointments
    )


def test_interval_history_returns_an_old_month(owner_client, yearly_appointments):
    response = owner_client.get(
        "/history", params={"from": "2020-05-01T00:00:00Z", "to": "2020-06-01T00:00:00Z"}
    )

    assert response.json()["changes"]["appointments"] == yearly_appointments[:1]
