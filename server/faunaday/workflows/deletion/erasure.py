"""Blanks a deleted client's personal details. The rows stay, so that every device receives them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, delete, select, update

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.core.models import SyncedRecord
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.client import Client
from faunaday.models.imported_record import ImportedRecord
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.models.outbox_message import OutboxMessage
from faunaday.models.stay import Stay
from faunaday.models.text_conflict import TextConflict
from faunaday.models.visit_report import VisitReport
from faunaday.resources.records import RecordT, check_restorable, mark_deleted


def erase_client(context: RequestContext, *, client: Client) -> None:
    if client.erased_at is not None:
        return
    check_restorable(client)
    if client.deleted_at is None:
        raise ConflictError("client_not_deleted", f"client_id={client.id} has deleted_at=null")
    clients = [client, *_list_records(context, Client, merged_into_id=client.id)]
    requests = _list_requests(context, clients)

    _erase_report_contacts(context, client)
    _delete_waiting_mail(context, clients, requests)
    _erase_source_keys(context, clients)
    _erase_copies(context, client, requests)
    for request in requests:
        if request.status == BookingRequestStatus.PENDING:
            request.status = BookingRequestStatus.CANCELLED
        _erase_record(request)
    for erased_client in clients:
        _erase_record(erased_client)
        erased_client.erased_at = get_current_time()


def _list_records(
    context: RequestContext, model: type[RecordT], **filters: UUID
) -> Sequence[RecordT]:
    """Unlike select_records, this includes the records of modules that are turned off."""
    statement = select(model).filter_by(org_id=context.org_id, **filters)
    return context.db_session.scalars(statement).all()


def _list_requests(context: RequestContext, clients: Sequence[Client]) -> Sequence[BookingRequest]:
    """A request that was never accepted has no client_id, and is matched by its contact details."""
    emails = [client.email for client in clients if client.email]
    phones = [client.phone for client in clients if client.phone]
    has_contact_details = BookingRequest.email.in_(emails) | BookingRequest.phone.in_(phones)
    requests = select(BookingRequest).where(
        BookingRequest.org_id == context.org_id,
        BookingRequest.client_id.in_([client.id for client in clients])
        | (BookingRequest.client_id.is_(None) & has_contact_details),
    )
    return context.db_session.scalars(requests).all()


def _erase_report_contacts(context: RequestContext, client: Client) -> None:
    """A signed report is a medical record, so it retains the client's name."""
    for report in _list_records(context, VisitReport, client_id=client.id):
        if report.signed_details is not None:
            report.signed_details = {
                **report.signed_details,
                "client_address": None,
                "client_phone": None,
            }


def _delete_waiting_mail(
    context: RequestContext, clients: Sequence[Client], requests: Sequence[BookingRequest]
) -> None:
    """Delete mail to the client, and notices to the owners that name them."""
    emails = [client.email for client in clients] + [request.email for request in requests]
    context.db_session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.org_id == context.org_id,
            OutboxMessage.client_id.in_([client.id for client in clients])
            | OutboxMessage.booking_request_id.in_([request.id for request in requests])
            | (OutboxMessage.client_id.is_(None) & OutboxMessage.recipient.in_(emails)),
        )
    )


def _erase_source_keys(context: RequestContext, clients: Sequence[Client]) -> None:
    """An animal's source_key is derived from its client's."""
    client_ids = [client.id for client in clients]
    animal_ids = select(Animal.id).where(
        Animal.org_id == context.org_id, Animal.client_id.in_(client_ids)
    )
    context.db_session.execute(
        update(ImportedRecord)
        .where(ImportedRecord.id.in_([*client_ids, *context.db_session.scalars(animal_ids)]))
        .values(source_key=None)
    )


def _erase_copies(
    context: RequestContext, client: Client, requests: Sequence[BookingRequest]
) -> None:
    """Erase home-visit addresses, notes copied from a request, buyer entries and text conflicts."""
    request_lines = {line for request in requests for line in request.notes.splitlines() if line}
    appointments = _list_records(context, Appointment, client_id=client.id)
    for appointment in appointments:
        appointment.address = None
        appointment.notes = _remove_lines(appointment.notes, request_lines)
    for animal in _list_records(context, Animal, client_id=client.id):
        animal.kept_at_address = None
    for animal in _list_records(context, Animal, buyer_id=client.id):
        animal.buyer_correction_reason = None
    stays = _list_records(context, Stay, client_id=client.id)
    for stay in stays:
        stay.care_notes = _remove_lines(stay.care_notes, request_lines)
    buyers = _list_records(context, LitterBuyer, client_id=client.id)
    for buyer in buyers:
        _erase_record(buyer)
    records: list[SyncedRecord] = [client, *buyers, *appointments, *stays]
    conflicts = select(TextConflict).where(
        TextConflict.org_id == context.org_id,
        TextConflict.record_id.in_([record.id for record in records]),
    )
    for conflict in context.db_session.scalars(conflicts):
        conflict.text = ""
        mark_deleted(conflict)


def _remove_lines(text: str, lines: set[str]) -> str:
    return "\n".join(line for line in text.splitlines() if line not in lines)


def _erase_record(record: Client | BookingRequest | LitterBuyer) -> None:
    """Blank every text column, so that a new one needs no entry here."""
    for column in record.__table__.columns:
        if isinstance(column.type, Text):
            setattr(record, column.name, None if column.nullable else "")
    mark_deleted(record)
