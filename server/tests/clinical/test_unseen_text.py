import pytest

from tests.requests import fetch_changes, fetch_feed_page, get_error


@pytest.fixture
def report(create_report):
    return create_report(therapy="Insulin 20 IU")


@pytest.fixture
def path(report):
    return f"/visit-reports/{report['id']}"


@pytest.fixture(autouse=True)
def corrected_report(manager_client, path):
    return manager_client.patch(path, json={"therapy": "Insulin 2 IU", "findings": "Thin"}).json()


@pytest.fixture
def overwrite_correction(owner_client, path):
    body = {"therapy": "Insulin 20 IU daily", "baseValues": {"therapy": "Insulin 20 IU"}}
    return lambda: owner_client.patch(path, json=body)


@pytest.mark.parametrize(
    "body",
    [
        {"therapy": "Insulin 20 IU", "baseValues": {"therapy": "Insulin 20 IU"}},
        {"therapy": "Insulin 20 IU daily", "baseValues": {"therapy": "Insulin 20 IU"}},
        {"findings": "", "baseValues": {"findings": ""}},
        {"baseValues": {"therapy": "Insulin 20 IU"}},
    ],
    ids=["unedited", "edited", "empty", "omitted"],
)
def test_stale_signature_is_rejected(report, sign_report, body):
    assert get_error(sign_report(report, **body)) == (409, "report_changed")


def test_stale_signature_writes_nothing(owner_client, report, sign_report):
    changes = fetch_changes(owner_client)

    sign_report(report, reason="Thirsty", therapy="", baseValues={"therapy": "Insulin 20 IU"})

    assert fetch_changes(owner_client) == changes


@pytest.mark.parametrize(
    "body",
    [
        {"therapy": "Insulin 2 IU", "baseValues": {"therapy": "Insulin 20 IU"}},
        {"therapy": "Insulin 3 IU", "baseValues": {"therapy": "Insulin 2 IU"}},
        {"therapy": "Insulin 3 IU", "baseValues": {"diagnosis": None}},
    ],
    ids=["same_correction", "current_base_value", "missing_base_value"],
)
def test_current_signature_stores_its_text(report, sign_report, body):
    assert sign_report(report, **body).json()["therapy"] == body["therapy"]


def test_signature_after_an_unseen_conflict_is_rejected(
    owner_client, report, path, overwrite_correction
):
    overwrite_correction()

    response = owner_client.post(
        f"{path}/sign", json={}, params={"seenVersion": report["syncVersion"]}
    )

    assert get_error(response) == (409, "report_changed")


def test_signature_after_a_seen_conflict_succeeds(owner_client, path, overwrite_correction):
    overwrite_correction()
    parameters = {"seenVersion": fetch_feed_page(owner_client)["syncVersion"]}

    assert owner_client.post(f"{path}/sign", json={}, params=parameters).status_code == 200


def test_deletion_of_a_changed_draft_is_rejected(owner_client, report, path):
    response = owner_client.delete(path, params={"seenVersion": report["syncVersion"]})

    assert get_error(response) == (409, "record_changed")


def test_deletion_after_an_unseen_conflict_is_rejected(
    owner_client, corrected_report, path, overwrite_correction
):
    overwrite_correction()

    response = owner_client.delete(path, params={"seenVersion": corrected_report["syncVersion"]})

    assert get_error(response) == (409, "record_changed")
