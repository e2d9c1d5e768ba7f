from datetime import date, time

import pytest

from tests.boarding.support import build_instant, fetch_rows, request_register, send_command
from tests.infrastructure.documents.readers import read_first_sheet, read_pdf_text
from tests.requests import get_error, post_record

STANDARD_HEADER = ("Date", "Time", "In/Out", "Animal", "Client", "Box", "Kind")


@pytest.fixture
def stay_with_special_names(create_client, create_animal, create_box, create_finished_stay):
    client = create_client(firstName="Łucja", lastName="Żmuda")
    return create_finished_stay(
        animalId=create_animal(name="Мурка", clientId=client["id"])["id"],
        boxId=create_box(name="Sun & Moon <2>")["id"],
    )


def test_spreadsheet_has_exactly_the_seven_columns(owner_client):
    assert list(read_first_sheet(request_register(owner_client).content).values) == [
        STANDARD_HEADER
    ]


def test_three_stays_give_six_rows_in_time_order(owner_client, create_finished_stay):
    for day in (3, 1, 2):
        create_finished_stay(build_instant(day, "09:00"))

    movements = [(row["Date"].day, row["In/Out"]) for row in fetch_rows(owner_client)]

    assert movements == [(1, "In"), (2, "In"), (3, "In"), (4, "Out"), (4, "Out"), (4, "Out")]


def test_check_in_synced_later_is_listed_at_its_own_time(owner_client, create_stay):
    send_command(owner_client, create_stay(), "check-in", build_instant(5, "08:04"))

    assert [row["Time"] for row in fetch_rows(owner_client)] == [time(8, 4)]


@pytest.mark.parametrize(
    ("checked_in_at", "expected_directions"),
    [("2027-04-30T23:59:00+02:00", ["Out"]), ("2027-05-01T00:00:00+02:00", ["In", "Out"])],
)
def test_range_starts_at_local_midnight(
    owner_client, create_finished_stay, checked_in_at, expected_directions
):
    create_finished_stay(checked_in_at)

    assert [row["In/Out"] for row in fetch_rows(owner_client)] == expected_directions


def test_range_includes_all_of_its_last_date(owner_client, create_finished_stay):
    create_finished_stay(build_instant(2, "23:59"))

    assert [row["In/Out"] for row in fetch_rows(owner_client, last_date="2027-05-02")] == ["In"]


def test_reservation_is_not_listed(owner_client, create_stay):
    create_stay()

    assert fetch_rows(owner_client) == []


@pytest.mark.usefixtures("stay_with_special_names")
def test_names_read_back_from_the_spreadsheet(owner_client):
    row = fetch_rows(owner_client)[0]

    assert (row["Animal"], row["Client"], row["Box"]) == ("Мурка", "Łucja Żmuda", "Sun & Moon <2>")


@pytest.mark.usefixtures("stay_with_special_names")
@pytest.mark.parametrize("include_details", [False, True])
def test_names_read_back_from_the_pdf(owner_client, include_details):
    response = request_register(owner_client, format="pdf", includeDetails=include_details)

    assert "Мурка Łucja Żmuda Sun & Moon <2>" in read_pdf_text(response.content)


def test_pdf_names_the_organisation(owner_client):
    response = request_register(owner_client, format="pdf")

    assert read_pdf_text(response.content).startswith("Suds & Snips")


def test_name_beginning_with_an_equals_sign_stays_text(
    owner_client, create_animal, create_finished_stay
):
    create_finished_stay(animalId=create_animal(name="=1+1")["id"])

    cell = read_first_sheet(request_register(owner_client).content)["D2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_details_describe_the_animal_and_client(
    owner_client, create_client, create_animal, create_finished_stay
):
    client = create_client(address="4 Mill Lane", phone="07700 900123")
    animal = create_animal(
        clientId=client["id"], breed="Pug", sex="f", birthDate="2021-03-01", microchip="0123"
    )
    create_finished_stay(animalId=animal["id"])

    row = fetch_rows(owner_client, includeDetails=True)[0]

    assert row.pop("Birth date").date() == date(2021, 3, 1)
    assert list(row.values())[7:] == ["Dog", "Pug", "Female", "0123", "4 Mill Lane", "07700 900123"]


def test_deleted_client_keeps_their_name(owner_client, create_animal, create_finished_stay):
    animal = create_animal()
    create_finished_stay(animalId=animal["id"])

    owner_client.delete(f"/clients/{animal['clientId']}").raise_for_status()

    assert fetch_rows(owner_client)[0]["Client"] == "Hannah Clarke"


def test_moving_the_animal_changes_no_row(owner_client, create_client, create_finished_stay):
    stay = create_finished_stay()
    body = {"clientId": create_client(firstName="Freya", lastName="Lind")["id"]}

    owner_client.patch(f"/animals/{stay['animalId']}", json=body).raise_for_status()

    assert [row["Client"] for row in fetch_rows(owner_client)] == ["Hannah Clarke"] * 2


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/animals/{animalId}", {"name": "Crumble", "microchip": "0123"}),
        ("/clients/{clientId}", {"lastName": "Lind", "phone": "07700 900999"}),
        ("/boxes/{boxId}", {"name": "Suite"}),
    ],
)
def test_later_edit_changes_no_row(owner_client, create_finished_stay, path, fields):
    stay = create_finished_stay()
    expected_rows = fetch_rows(owner_client, includeDetails=True)

    owner_client.patch(path.format(**stay), json=fields).raise_for_status()

    assert fetch_rows(owner_client, includeDetails=True) == expected_rows


def test_animal_without_a_client_is_listed(owner_client, create_animal, create_finished_stay):
    create_finished_stay(animalId=create_animal(clientId=None)["id"])

    assert [row["Client"] for row in fetch_rows(owner_client)] == [None, None]


def test_location_register_uses_its_own_stays_and_time_zone(
    owner_client, create_box, create_finished_stay
):
    location = post_record(owner_client, "/locations", name="Yard", timezone="Europe/London")
    create_finished_stay()
    create_finished_stay(boxId=create_box(locationId=location["id"])["id"])

    rows = fetch_rows(owner_client, locationId=location["id"])

    assert [row["Time"] for row in rows] == [time(8, 0), time(9, 0)]


def test_another_organisations_stays_are_not_listed(other_owner_client, create_finished_stay):
    create_finished_stay()

    assert fetch_rows(other_owner_client) == []


@pytest.mark.parametrize(
    ("last_date", "expected_status"),
    [("2027-04-30", 422), ("2027-05-01", 200), ("2028-04-30", 200), ("2028-05-01", 422)],
)
def test_range_has_one_to_366_days(owner_client, last_date, expected_status):
    assert request_register(owner_client, last_date=last_date).status_code == expected_status


def test_boarding_permission_does_not_include_the_register(boarding_operator_client):
    assert get_error(request_register(boarding_operator_client)) == (403, "permission_denied")


def test_register_requires_only_the_register_permission(create_member_client, create_finished_stay):
    create_finished_stay()

    assert len(fetch_rows(create_member_client("operator", permissions=["register"]))) == 2
