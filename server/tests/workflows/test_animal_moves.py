import pytest

FUTURE_START, PAST_START = "2099-05-04T08:00:00Z", "2020-05-04T08:00:00Z"


@pytest.fixture
def move_animal(owner_client, create_client):
    def patch_animal(animal):
        fields = {"clientId": create_client(firstName="Freya")["id"]}
        return owner_client.patch(f"/animals/{animal['id']}", json=fields).json()["clientId"]

    return patch_animal


@pytest.fixture
def fetch_client_id(owner_client):
    return lambda path, record: owner_client.get(f"{path}/{record['id']}").json()["clientId"]


def test_future_appointment_follows(animal, create_appointment, move_animal, fetch_client_id):
    appointment = create_appointment(animalId=animal["id"], start=FUTURE_START)

    new_client_id = move_animal(animal)

    assert fetch_client_id("/appointments", appointment) == new_client_id


def test_past_appointment_keeps_its_client(
    animal, create_appointment, move_animal, fetch_client_id
):
    appointment = create_appointment(animalId=animal["id"], start=PAST_START)

    move_animal(animal)

    assert fetch_client_id("/appointments", appointment) == animal["clientId"]


def test_buyers_visit_keeps_its_visitor(
    create_animal, create_client, create_appointment, move_animal, fetch_client_id
):
    puppy, visitor = create_animal(clientId=None), create_client()
    visit = create_appointment(animalId=puppy["id"], clientId=visitor["id"], start=FUTURE_START)

    move_animal(puppy)

    assert fetch_client_id("/appointments", visit) == visitor["id"]


def test_reserved_stay_follows(animal, reserve_stay, move_animal, fetch_client_id):
    stay = reserve_stay(animal)

    new_client_id = move_animal(animal)

    assert fetch_client_id("/stays", stay) == new_client_id


def test_checked_in_stay_keeps_its_client(
    owner_client, animal, reserve_stay, move_animal, fetch_client_id
):
    stay = owner_client.post(f"/stays/{reserve_stay(animal)['id']}/check-in").json()

    move_animal(animal)

    assert fetch_client_id("/stays", stay) == animal["clientId"]


def test_client_history_keeps_a_moved_animals_visit(
    owner_client, animal, create_appointment, move_animal
):
    appointment = create_appointment(animalId=animal["id"], start=PAST_START)
    move_animal(animal)

    history = owner_client.get(f"/clients/{animal['clientId']}/history").json()

    assert history["changes"]["appointments"] == [appointment]


def test_appointment_takes_the_client_of_its_new_animal(owner_client, animal, create_appointment):
    path = f"/appointments/{create_appointment()['id']}"

    response = owner_client.patch(path, json={"animalId": animal["id"]})

    assert response.json()["clientId"] == animal["clientId"]


def test_visit_to_another_puppy_keeps_its_visitor(
    owner_client, create_animal, create_client, create_appointment
):
    puppy, other_puppy = create_animal(clientId=None), create_animal(clientId=None)
    visit = create_appointment(animalId=puppy["id"], clientId=create_client()["id"])

    response = owner_client.patch(
        f"/appointments/{visit['id']}", json={"animalId": other_puppy["id"]}
    )

    assert response.json()["clientId"] == visit["clientId"]
