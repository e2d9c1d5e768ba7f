import pytest


@pytest.fixture
def animal(create_animal, create_client):
    client = create_client(email="hannah@example.com")
    return create_animal(clientId=client["id"], birthDate="2020-05-04", weightKg=498.951607)


@pytest.fixture
def fetch_pdf(owner_client, animal):
    return lambda: owner_client.get(f"/animals/{animal['id']}/pdf").raise_for_status().content


@pytest.fixture
def fetch_times_page(owner_client, anonymous_client, update_organisation, treatment_type_ids):
    slug = update_organisation(isOnlineBookingEnabled=True)["bookingSlug"]
    parameters = {
        "locationId": owner_client.location_id,
        "treatmentTypeId": treatment_type_ids["Bath"],
    }
    return lambda: anonymous_client.get(f"/book/{slug}/times", params=parameters).text
