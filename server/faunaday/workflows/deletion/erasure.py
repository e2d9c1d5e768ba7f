"""Blanks a deleted client's personal details. The rows stay, so that every device receives them."""

from collections.abc import Sequence

from sqlalchemy import Text, delete, select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.client import Client
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.models.outbox_message import OutboxMessage
from faunaday.models.stay import Stay
from faunaday.models.text_conflict import TextConflict
from faunaday.models.visit_report import VisitReport
from faunaday.resources.records import check_restorable, mark_deleted, select_records


def erase_client(context: RequestContext, *, client: Client) -> None:
    if client.erased_at is not None:
        return
    check_restorable(client)
    if client.deleted_at is None:
        raise ConflictError("client_not_deleted", f"client_id={client.id} has deleted_at=null")
    merged_clients = select_records(context, Client).filter_by(merged_into_id=client.id)
    clients = [client, *context.db_session.scalars(merged_clients)]
    requests = _list_requests(context, clients)

    _erase_report_contacts(context, client)
    _delete_waiting_mail(context, [*clients, *requests])
    _erase_copies(context, client, requests)
    for request in requests:
        if request.status == BookingRequestStatus.PENDING:
            request.status = BookingRequestStatus.CANCELLED
        _erase_record(request)
    for erased_client in clients:
        _erase_record(erased_client)
        erased_client.erased_at = get_current_time()


def _list_requests(context: RequestContext, clients: Sequence[Client]) -> Sequence[BookingRequest]:
    """A request that was never accepted has no client_id, and is matched by its contact details."""
    emails = [client.email for client in clients if client.email]
    phones = [client.phone for client in clients if client.phone]
    has_contact_details = BookingRequest.email.in_(emails) | BookingRequest.phone.in_(phones)
    requests = select_records(context, BookingRequest).where(
        BookingRequest.client_id.in_([client.id for client in clients])
        | (BookingRequest.client_id.is_(None) & has_contact_details)
    )
    return context.db_session.scalars(requests).all()


def _erase_report_contacts(context: RequestContext, client: Client) -> None:
    """A signed report is a medical record, so it retains the client's name."""
    reports = select_records(context, VisitReport).filter_by(client_id=client.id)
    for report in context.db_session.scalars(reports):
        if report.signed_details is not None:
            report.signed_details = {
                **report.signed_details,
                "client_address": None,
                "client_phone": None,
            }


def _delete_waiting_mail(
    context: RequestContext, records: Sequence[Client | BookingRequest]
) -> None:
    emails = [record.email for record in records if record.email]
    context.db_session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.org_id == context.org_id, OutboxMessage.recipient.in_(emails)
        )
    )


def _erase_copies(
    context: RequestContext, client: Client, requests: Sequence[BookingRequest]
) -> None:
    """Erase home-visit addresses, notes copied from a request, buyer entries and text conflicts."""
    request_notes = {request.notes for request in requests}
    appointments = select_records(context, Appointment).filter_by(client_id=client.id)
    for appointment in context.db_session.scalars(appointments):
        appointment.address = None
        if appointment.notes in request_notes:
            appointment.notes = ""
    animals = select_records(context, Animal).filter_by(client_id=client.id)
    for animal in context.db_session.scalars(animals):
        animal.kept_at_address = None
    request_lines = {line for notes in request_notes for line in notes.splitlines() if line}
    stays = select(Stay).filter_by(org_id=context.org_id, client_id=client.id)
    for stay in context.db_session.scalars(stays):
        stay.care_notes = "\n".join(
            line for line in stay.care_notes.splitlines() if line not in request_lines
        )
    # Not select_records: the caller may lack the breeding permission.
    buyers = context.db_session.scalars(
        select(LitterBuyer).filter_by(org_id=context.org_id, client_id=client.id)
    ).all()
    for buyer in buyers:
        _erase_record(buyer)
    conflicts = select(TextConflict).where(
        TextConflict.org_id == context.org_id,
        TextConflict.record_id.in_([client.id, *(buyer.id for buyer in buyers)]),
    )
    for conflict in context.db_session.scalars(conflicts):
        conflict.text = ""
        mark_deleted(conflict)


def _erase_record(record: Client | BookingRequest | LitterBuyer) -> None:
    """Blank every text column, so that a new one needs no entry here."""
    for column in record.__table__.columns:
        if isinstance(column.type, Text):
            setattr(record, column.name, None if column.nullable else "")
    mark_deleted(record)
