from uuid import UUID

from pydantic import Field

from faunaday.core.schemas import ApiModel
from faunaday.workflows.document_mail.kinds import DocumentKind


class DocumentEmail(ApiModel):
    kind: DocumentKind
    record_id: UUID = Field(
        description="What the document is about: the animal, or a record of it."
    )
    client_id: UUID = Field(description="The recipient that the user saw.")
