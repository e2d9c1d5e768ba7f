"""Operations that succeed for another organisation's owner expose and change no foreign record."""

import re
from io import BytesIO
from zipfile import ZipFile, is_zipfile

import pytest

from tests.authorisation.expectations import EXPECTED_STATUSES
from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import fetch_changes, post_record
from tests.scenario.requests import build_request, send_request

# A public operation is authorised by a secret in its body, whoever sends it.
OPERATIONS_OPEN_TO_OTHER_OWNER = [
    operation
    for operation, statuses in EXPECTED_STATUSES.items()
    if statuses["other"] < 400 and statuses["anonymous"] == 401
]
# These two describe the caller's account, and contain no record even for the rightful owner.
ACCOUNT_OPERATIONS = ("GET /me", "GET /me/deletion-effects")
READ_OPERATIONS = [
    operation
    for operation in OPERATIONS_OPEN_TO_OTHER_OWNER
    if operation.startswith("GET") and operation not in ACCOUNT_OPERATIONS
]
WRITE_OPERATIONS = [
    operation for operation in OPERATIONS_OPEN_TO_OTHER_OWNER if not operation.startswith("GET")
]
# A document has no ids, and both organisations' records start with the same names.
UNIQUE_NAME = "Zebedee"


@pytest.fixture
def identifier_pattern(scenario):
    """Matches the ids of the first organisation's records, and the name of one of its animals."""
    owner, values = scenario.team.owner, scenario.team.values
    animal = post_record(
        owner, "/animals", name=UNIQUE_NAME, species="dog", clientId=values["client_id"]
    )
    box = post_record(owner, "/boxes", name=UNIQUE_NAME, locationId=owner.location_id)
    stay_request = build_request(
        "POST /stays", {**values, "animal_id": animal["id"], "box_id": box["id"]}
    )
    stay = send_request(owner, stay_request).raise_for_status().json()
    owner.post(f"/stays/{stay['id']}/check-in").raise_for_status()
    deposit = {"clientId": values["client_id"], "amountMinor": 900, "method": "cash"}
    post_record(owner, "/payments", animalId=animal["id"], **deposit)
    post_record(owner, "/litters", damId=animal["id"], bornOn="2027-05-01")
    record_ids = [record["id"] for records in fetch_changes(owner).values() for record in records]
    record_ids += [values["invite_id"], values["import_id"]]
    return re.compile("|".join([UNIQUE_NAME, *record_ids]))


def extract_text(content):
    if content.startswith(b"%PDF"):
        return read_pdf_text(content)
    if not is_zipfile(BytesIO(content)):
        return content.decode(errors="replace")
    with ZipFile(BytesIO(content)) as archive:
        return " ".join(extract_text(archive.read(name)) for name in archive.namelist())


def fetch_text(http_client, scenario, operation):
    response = send_request(http_client, build_request(operation, scenario.team.values))
    return extract_text(response.raise_for_status().content)


@pytest.mark.parametrize("operation", READ_OPERATIONS)
def test_owner_reads_records_of_the_organisation(scenario, operation, identifier_pattern):
    text = fetch_text(scenario.team.owner, scenario, operation)

    assert identifier_pattern.search(text)


@pytest.mark.parametrize("operation", READ_OPERATIONS)
def test_other_owner_reads_no_record_of_the_organisation(scenario, operation, identifier_pattern):
    text = fetch_text(scenario.other_team.owner, scenario, operation)

    assert identifier_pattern.findall(text) == []


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_other_owner_changes_no_record_of_the_organisation(scenario, operation):
    expected_changes = fetch_changes(scenario.team.manager)

    send_request(scenario.other_team.owner, build_request(operation, scenario.team.values))

    assert fetch_changes(scenario.team.manager) == expected_changes
