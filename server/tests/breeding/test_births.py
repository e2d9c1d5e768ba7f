import pytest

from tests.requests import post_record

BIRTH_DATE = "2026-03-01"


def post_weight(http_client, animal, weight_kg, **fields):
    body = {"measuredOn": BIRTH_DATE, "weightKg": weight_kg, **fields}
    return post_record(http_client, "/weight-entries", animalId=animal["id"], **body)


def test_latest_measured_at_sets_the_animal_weight(owner_client, create_own_animal):
    puppy = create_own_animal(birthDate=BIRTH_DATE)

    post_weight(owner_client, puppy, 0.372, measuredAt="2026-03-01T20:00:00Z")
    post_weight(owner_client, puppy, 0.39, measuredAt="2026-03-01T12:00:00Z")
    post_weight(owner_client, puppy, 0.41)

    assert owner_client.get(f"/animals/{puppy['id']}").json()["weightKg"] == 0.372


def test_corrected_birth_date_moves_only_the_birth_weight(owner_client, create_own_animal):
    puppy = create_own_animal(birthDate=BIRTH_DATE)
    post_weight(owner_client, puppy, 0.41)
    post_weight(owner_client, puppy, 0.372, measuredAt="2026-03-01T20:00:00Z")

    owner_client.patch(f"/animals/{puppy['id']}", json={"birthDate": "2026-02-28"})

    entries = owner_client.get("/weight-entries").json()["items"]
    assert {entry["weightKg"]: entry["measuredOn"] for entry in entries} == {
        0.41: "2026-02-28",
        0.372: BIRTH_DATE,
    }


def test_corrected_birth_date_moves_a_stillbirth(owner_client, create_own_animal):
    puppy = create_own_animal(birthDate=BIRTH_DATE, deceasedOn=BIRTH_DATE, isStillborn=True)

    response = owner_client.patch(f"/animals/{puppy['id']}", json={"birthDate": "2026-03-02"})

    assert response.json()["deceasedOn"] == "2026-03-02"


def test_clearing_deceased_on_clears_is_stillborn(owner_client, create_own_animal):
    puppy = create_own_animal(birthDate=BIRTH_DATE, deceasedOn=BIRTH_DATE, isStillborn=True)

    response = owner_client.patch(f"/animals/{puppy['id']}", json={"deceasedOn": None})

    assert response.json()["isStillborn"] is False


def test_later_mating_dates_are_sorted_and_distinct(owner_client, create_litter):
    litter = create_litter(matedOn="2026-01-01", laterMatingDates=["2026-01-02"])
    body = {"laterMatingDates": ["2026-01-05", "2026-01-03", "2026-01-05"]}

    response = owner_client.patch(f"/litters/{litter['id']}", json=body)

    assert response.json()["laterMatingDates"] == ["2026-01-03", "2026-01-05"]


@pytest.mark.parametrize("kind", ["heat", "health_test"])
def test_only_a_dose_has_a_due_date(owner_client, create_animal, kind):
    body = {"kind": kind, "name": "Eyes", "givenOn": "2026-03-01", "nextDueOn": "2026-09-01"}

    record = post_record(owner_client, "/health-records", animalId=create_animal()["id"], **body)

    assert record["nextDueOn"] is None
