import pytest

from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import get_error, post_record


def fetch_pdf_text(http_client, animal):
    response = http_client.get(f"/animals/{animal['id']}/pdf")
    assert response.headers["Content-Type"] == "application/pdf", response.text
    return read_pdf_text(response.content)


def post_vaccination(http_client, animal, **fields):
    body = {"kind": "vaccination", "name": "Rabies", "givenOn": "2026-03-01", **fields}
    return post_record(http_client, "/health-records", animalId=animal["id"], **body)


def test_pdf_has_the_details_and_the_owner(owner_client, create_animal):
    animal = create_animal(microchip="999000012345678", birthDate="2021-03-01")

    text = fetch_pdf_text(owner_client, animal)

    assert "Born 1 Mar 2021 Microchip 999000012345678 Owner Hannah Clarke" in text


def test_pdf_lists_weights_oldest_first(owner_client, create_animal):
    animal = create_animal()
    for measured_on, weight_kg in [("2026-04-01", 1.25), ("2026-03-01", 0.265)]:
        post_record(
            owner_client,
            "/weight-entries",
            animalId=animal["id"],
            measuredOn=measured_on,
            weightKg=weight_kg,
        )

    assert "1 Mar 2026 265 g 1 Apr 2026 1.25 kg" in fetch_pdf_text(owner_client, animal)


def test_pdf_shows_a_due_date_only_for_the_latest_dose(owner_client, create_animal):
    animal = create_animal()
    post_vaccination(owner_client, animal, givenOn="2025-03-01", nextDueOn="2026-02-20")
    post_vaccination(owner_client, animal, batchNumber="B17", nextDueOn="2029-03-01")

    text = fetch_pdf_text(owner_client, animal)

    assert "1 Mar 2025 Rabies Vaccination 1 Mar 2026 Rabies Vaccination B17 1 Mar 2029" in text


def test_pdf_omits_a_deleted_health_record(owner_client, create_animal):
    animal = create_animal()
    owner_client.delete(f"/health-records/{post_vaccination(owner_client, animal)['id']}")

    assert "Rabies" not in fetch_pdf_text(owner_client, animal)


def test_pdf_omits_notes_and_alerts(owner_client, create_client, create_animal):
    client = create_client(notes="INTERNAL")
    dam = create_animal(notes="INTERNAL")
    animal = create_animal(
        clientId=client["id"], damId=dam["id"], notes="INTERNAL", alertText="INTERNAL"
    )
    post_vaccination(owner_client, animal, notes="INTERNAL")

    assert "INTERNAL" not in fetch_pdf_text(owner_client, animal)


def test_pedigree_ends_after_three_generations(owner_client, create_own_animal):
    animal = create_own_animal(name="Rowan")
    for name in ("Hazel", "Ivy", "Fern", "Willow"):
        animal = create_own_animal(name=name, damId=animal["id"])

    text = fetch_pdf_text(owner_client, animal)

    assert "Hazel Great-granddam" in text
    assert "Rowan" not in text


def test_pedigree_requires_the_breeding_permission(operator_client, create_own_animal):
    animal = create_own_animal(damId=create_own_animal(name="Willow")["id"])

    assert "Willow" not in fetch_pdf_text(operator_client, animal)


def test_pedigree_keeps_markup_as_text(owner_client, create_own_animal):
    sire = create_own_animal(name="Мурка & <b>Łucja</b>")

    text = fetch_pdf_text(owner_client, create_own_animal(sireId=sire["id"]))

    assert "Мурка & <b>Łucja</b>" in text


def test_pedigree_with_the_longest_texts_renders(owner_client, create_own_animal):
    longest_texts = dict.fromkeys(["name", "breed", "coatColor", "registrationNumber"], "W" * 120)
    parent_ids = {}
    for _ in range(3):
        parent_ids = {
            field_name: create_own_animal(**longest_texts, **parent_ids)["id"]
            for field_name in ("damId", "sireId")
        }

    text = fetch_pdf_text(owner_client, create_own_animal(**longest_texts, **parent_ids))

    assert text.count("Great-grand") == 8


def test_pdf_requires_the_calendar_permission(create_member_client, create_animal):
    member_client = create_member_client("operator", permissions=["breeding"])

    response = member_client.get(f"/animals/{create_animal()['id']}/pdf")

    assert get_error(response) == (403, "permission_denied")


def test_pdf_of_another_organisation_is_not_found(other_owner_client, create_animal):
    response = other_owner_client.get(f"/animals/{create_animal()['id']}/pdf")

    assert get_error(response) == (404, "not_found")


def test_pack_has_the_dam_test_result_without_its_notes(
    owner_client, create_litter, create_own_animal
):
    litter = create_litter()
    puppy = create_own_animal(litterId=litter["id"], damId=litter["damId"])
    fields = {"kind": "health_test", "name": "Hips", "result": "3/4", "notes": "Private"}
    post_record(
        owner_client, "/health-records", animalId=litter["damId"], givenOn="2026-03-01", **fields
    )

    assert "Willow (dam) Hips 3/4 1 Mar 2026 Your breeder" in fetch_pdf_text(owner_client, puppy)


def test_pack_has_the_saved_advice(owner_client, create_litter, create_own_animal):
    puppy = create_own_animal(litterId=create_litter()["id"])
    owner_client.patch(f"/organisations/{puppy['orgId']}", json={"buyerAdvice": "Four <b>meals"})

    assert "Four <b>meals" in fetch_pdf_text(owner_client, puppy)


def test_pdf_does_not_list_a_heat_as_a_dose(owner_client, create_animal):
    animal = create_animal()
    post_vaccination(owner_client, animal, kind="heat", name="Heat")

    assert "Heat" not in fetch_pdf_text(owner_client, animal)


@pytest.mark.parametrize(
    ("weight_unit", "expected_labels"), [("kg", "0 kg 1 kg 2 kg 3 kg"), ("lb", "0 lb 5 lb 10 lb")]
)
def test_pack_has_a_growth_chart(
    owner_client, create_litter, create_own_animal, weight_unit, expected_labels
):
    puppy = create_own_animal(litterId=create_litter()["id"])
    owner_client.patch(f"/organisations/{puppy['orgId']}", json={"weightUnit": weight_unit})
    for measured_on, weight_kg in [("2026-03-01", 0.265), ("2026-04-01", 3)]:
        body = {"measuredOn": measured_on, "weightKg": weight_kg}
        post_record(owner_client, "/weight-entries", animalId=puppy["id"], **body)

    assert expected_labels in fetch_pdf_text(owner_client, puppy)
