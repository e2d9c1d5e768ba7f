import pickle

import pytest

from faunaday.read_schemas.animal import AnimalRead
from faunaday.resources.idempotency import ReplayedWriteError
from faunaday.workflows.document_mail import service
from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import get_error, patch_organisation, post_record


@pytest.fixture
def animal(create_animal, create_client):
    return create_animal(clientId=create_client(email="hannah@example.com")["id"])


@pytest.fixture
def draft_report(owner_client, animal):
    return post_record(owner_client, "/visit-reports", animalId=animal["id"], reason="Lame")


@pytest.fixture
def email_document(owner_client, animal):
    def post_email(http_client=owner_client, headers=None, **fields):
        body = {"kind": "animal_record", "recordId": animal["id"], "clientId": animal["clientId"]}
        path = f"/animals/{animal['id']}/email-document"
        return http_client.post(path, json=body | fields, headers=headers)

    return post_email


def test_client_receives_the_pdf(email_document, deliver_mail):
    email_document()

    [message] = deliver_mail()
    [attachment] = message.iter_attachments()
    assert message["To"] == "hannah@example.com"
    assert attachment.get_filename() == "Biscuit-record.pdf"
    assert "Biscuit" in read_pdf_text(attachment.get_content())


def test_reply_goes_to_the_business_email(owner_client, email_document, deliver_mail):
    patch_organisation(owner_client, email="desk@example.com")

    email_document()

    assert deliver_mail()[0]["Reply-To"] == "desk@example.com"


def test_reply_goes_to_the_owner_without_a_business_email(
    owner_client, email_document, deliver_mail
):
    email_document()

    assert deliver_mail()[0]["Reply-To"] == owner_client.email


def test_resent_request_sends_one_email(email_document, deliver_mail):
    responses = [email_document(headers={"Idempotency-Key": "key-1"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert len(deliver_mail()) == 1


def test_replay_can_be_raised_from_a_subprocess(animal):
    error = ReplayedWriteError(AnimalRead.model_validate(animal), 7)

    assert pickle.loads(pickle.dumps(error)).record == error.record


def test_former_owner_receives_nothing(owner_client, animal, create_client, email_document):
    owner_client.patch(f"/animals/{animal['id']}", json={"clientId": create_client()["id"]})

    assert get_error(email_document()) == (409, "recipient_changed")


def test_client_without_an_email_is_rejected(owner_client, animal, email_document):
    owner_client.patch(f"/clients/{animal['clientId']}", json={"email": None})

    assert get_error(email_document()) == (409, "client_has_no_email")


def test_unsigned_report_is_rejected(email_document, draft_report):
    response = email_document(kind="visit_report", recordId=draft_report["id"])

    assert get_error(response) == (409, "document_not_signed")


def test_report_requires_a_clinical_permission(operator_client, email_document, draft_report):
    response = email_document(operator_client, kind="visit_report", recordId=draft_report["id"])

    assert response.status_code == 403


def test_oversized_document_is_rejected(email_document, monkeypatch):
    monkeypatch.setattr(service, "MAX_ATTACHMENT_BYTES", 100)

    assert get_error(email_document()) == (409, "document_too_large")
