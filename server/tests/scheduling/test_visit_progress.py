import pytest

PROGRESS = {"arrivedAt": "2027-05-04T07:56:00Z", "readyAt": "2027-05-04T08:52:00Z"}
NO_PROGRESS = {"arrivedAt": None, "readyAt": None}


@pytest.fixture
def patch_appointment(owner_client, create_appointment):
    """Patches one appointment on 4 May, and returns its arrivedAt and readyAt."""
    path = f"/appointments/{create_appointment(start='2027-05-04T08:00:00Z')['id']}"

    def send_patch(**fields):
        appointment = owner_client.patch(path, json=fields).json()
        return {name: appointment[name] for name in PROGRESS}

    return send_patch


def test_ready_is_recorded_without_an_arrival(patch_appointment):
    assert patch_appointment(readyAt=PROGRESS["readyAt"]) == {**PROGRESS, "arrivedAt": None}


def test_clearing_ready_keeps_the_arrival(patch_appointment):
    patch_appointment(**PROGRESS)

    assert patch_appointment(readyAt=None) == {**PROGRESS, "readyAt": None}


def test_finishing_keeps_the_times(patch_appointment):
    patch_appointment(**PROGRESS)

    assert patch_appointment(status="done") == PROGRESS


def test_a_move_within_the_day_keeps_the_times(patch_appointment):
    patch_appointment(**PROGRESS)

    assert patch_appointment(start="2027-05-04T10:00:00Z") == PROGRESS


def test_a_move_to_another_day_clears_the_times(patch_appointment):
    patch_appointment(**PROGRESS)

    assert patch_appointment(start="2027-05-05T08:00:00Z") == NO_PROGRESS
