"""A PDF about one animal, which can be downloaded or emailed to its client."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from fastapi import Response

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.access_rules import AccessRule
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.responses import FileFormat, create_download_response
from faunaday.models.animal import Animal
from faunaday.resources.contexts import open_read_context
from faunaday.resources.task_runners import TaskContext


@dataclass(frozen=True, kw_only=True)
class AnimalDocument:
    content: bytes
    # In lower case, because it follows the animal's name: "visit report".
    title: str
    animal_id: UUID
    animal_name: str
    # The only client to whom it may be emailed.
    client_id: UUID | None
    # A draft can be downloaded, but not emailed.
    is_draft: bool = False

    @property
    def file_stem(self) -> str:
        return f"{self.animal_name} {self.title}"


@dataclass(frozen=True)
class DocumentType:
    access_rule: AccessRule
    # A module-level function. It receives the id of the record that the document is about.
    render_document: Callable[[RequestContext, Settings, UUID], AnimalDocument]


def build_animal_document(document: PdfDocument, animal: Animal, *, title: str) -> AnimalDocument:
    """Render document for the current client of animal."""
    return AnimalDocument(
        content=document.render_pdf(),
        title=title,
        animal_id=animal.id,
        animal_name=animal.name,
        client_id=animal.client_id,
    )


def build_document_response(
    task: TaskContext, document_type: DocumentType, record_id: UUID
) -> Response:
    """A task for HeavyWork."""
    with open_read_context(task.database, task.caller, document_type.access_rule) as context:
        document = document_type.render_document(context, task.settings, record_id)
    return create_download_response(
        document.content, file_stem=document.file_stem, file_format=FileFormat.PDF
    )
