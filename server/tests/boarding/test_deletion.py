import pytest

from tests.boarding.support import send_command
from tests.requests import get_error

pytestmark = pytest.mark.parametrize("path_template", ["/animals/{id}", "/clients/{clientId}"])


def test_deletion_cancels_reserved_stays(owner_client, create_animal, create_stay, path_template):
    animal = create_animal()
    stay = create_stay(animalId=animal["id"])

    owner_client.delete(path_template.format(**animal))

    assert owner_client.get(f"/stays/{stay['id']}").json()["status"] == "cancelled"


def test_deletion_is_rejected_while_checked_in(
    owner_client, create_animal, create_stay, path_template
):
    animal = create_animal()
    send_command(owner_client, create_stay(animalId=animal["id"]), "check-in")

    response = owner_client.delete(path_template.format(**animal))

    assert get_error(response) == (409, "animal_checked_in")


def test_deletion_keeps_finished_stays(owner_client, create_animal, create_stay, path_template):
    animal = create_animal()
    stay = create_stay(animalId=animal["id"])
    send_command(owner_client, stay, "check-in")
    finished_stay = send_command(owner_client, stay, "check-out").json()

    owner_client.delete(path_template.format(**animal)).raise_for_status()

    assert owner_client.get("/stays").json()["items"] == [finished_stay]
