from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.body_limit import MEGABYTE
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.infrastructure.documents.responses import sanitise_file_stem
from faunaday.infrastructure.mail.outbox import Mail, PdfAttachment
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.records.animal_documents.document_types import AnimalDocument
from faunaday.records.clients.mail import enqueue_client_mail
from faunaday.resources.records import get_undeleted_record

# Base64 adds a third, and many mail servers accept no more than 10 MB.
MAX_ATTACHMENT_BYTES = 7 * MEGABYTE


def email_document(
    context: RequestContext,
    settings: Settings,
    *,
    document: AnimalDocument,
    animal: Animal,
    client_id: UUID,
) -> None:
    client = get_undeleted_record(context, Client, client_id)
    _check_document(document, animal, client)
    if client.email is None:
        raise ConflictError("client_has_no_email", f"client_id={client.id} has no email")

    name = f"{document.animal_name}’s {document.title}"
    mail = Mail(
        client.email,
        f"{name} from {context.organisation.name}",
        [
            f"Hello {client.first_name}," if client.first_name else "Hello,",
            f"{name} is attached. If you have a question, just reply to this email.",
        ],
        pdf=PdfAttachment(f"{sanitise_file_stem(document.file_stem)}.pdf", document.content),
    )
    enqueue_client_mail(
        context.db_session, settings, mail, org_id=context.org_id, client_id=client.id
    )


def _check_document(document: AnimalDocument, animal: Animal, client: Client) -> None:
    if document.animal_id != animal.id:
        raise InvalidFieldError("recordId", f"The record does not have animal_id={animal.id}")
    if document.client_id != client.id:
        raise ConflictError("recipient_changed", f"The document is not for client_id={client.id}")
    if document.is_draft:
        raise ConflictError("document_not_signed", "The document is a draft")
    if len(document.content) > MAX_ATTACHMENT_BYTES:
        raise ConflictError(
            "document_too_large",
            f"size_bytes={len(document.content)} exceeds max_bytes={MAX_ATTACHMENT_BYTES}",
        )
