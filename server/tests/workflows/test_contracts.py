import pytest

from tests.contracts import load_vectors
from tests.requests import post_record

COMMANDS_BY_STAY_STATUS = {"reserved": [], "in": ["check-in"], "out": ["check-in", "check-out"]}


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to("2027-05-04T12:00:00+00:00", tick=False)


@pytest.fixture
def create_stay(owner_client):
    def post_stay(animal, status):
        box = post_record(owner_client, "/boxes", locationId=owner_client.location_id, name="Box 1")
        times = {"plannedIn": "2027-05-04T07:00:00Z", "plannedOut": "2027-05-08T08:00:00Z"}
        stay = post_record(owner_client, "/stays", animalId=animal["id"], boxId=box["id"], **times)
        for command in COMMANDS_BY_STAY_STATUS[status]:
            owner_client.post(f"/stays/{stay['id']}/{command}").raise_for_status()
        return stay

    return post_stay


@pytest.mark.parametrize("vector", load_vectors("deletion-cascade.json"))
def test_deletion_cascade_matches_contract(
    owner_client, create_client, create_animal, create_appointment, create_stay, vector
):
    client_id = create_client()["id"]
    animal = create_animal(clientId=None if vector.get("isAnimalUnowned") else client_id)
    appointment = create_appointment(
        animalId=animal["id"], clientId=client_id, **vector["appointment"]
    )
    stay = create_stay(animal, vector["stayStatus"])
    paths = {
        "client": f"/clients/{client_id}",
        "animal": f"/animals/{animal['id']}",
        "appointment": f"/appointments/{appointment['id']}",
    }

    response = owner_client.delete(paths[vector["target"]])

    assert {
        "errorCode": response.json().get("code"),
        "deleted": [name for name in paths if owner_client.get(paths[name]).json()["deletedAt"]],
        "stayStatus": owner_client.get(f"/stays/{stay['id']}").json()["status"],
    } == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("linked-sessions.json"))
def test_linked_session_matches_contract(owner_client, create_appointment, vector):
    appointment = create_appointment(status=vector["fromStatus"])
    plan = post_record(
        owner_client,
        "/treatment-plans",
        animalId=appointment["animalId"],
        goal="Walk without limping",
        plannedSessions=vector["plannedSessions"],
    )
    session = post_record(
        owner_client,
        "/sessions",
        planId=plan["id"],
        appointmentId=appointment["id"],
        date="2027-05-04",
        done=vector["sessionDone"],
    )

    owner_client.patch(
        f"/appointments/{appointment['id']}", json={"status": vector["toStatus"]}
    ).raise_for_status()

    assert {
        "sessionDone": owner_client.get(f"/sessions/{session['id']}").json()["done"],
        "planStatus": owner_client.get(f"/treatment-plans/{plan['id']}").json()["status"],
    } == vector["expected"]
