from functools import partial

from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.pdf_blocks import create_signature
from faunaday.models.membership import Membership


def add_issuer(document: PdfDocument, issuer: Membership) -> None:
    """Close a document that has no signature with the name and credentials of issuer."""
    statement = f"Issued from the practice’s records on {document.formats.format_today()}"
    document.add_figure(
        partial(create_signature, issuer.display_name, issuer.credentials, statement)
    )
