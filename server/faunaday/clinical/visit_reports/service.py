from collections.abc import Sequence

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.clinical.visit_reports.details import fetch_report_details
from faunaday.clinical.visit_reports.lines import delete_lines, list_all_lines
from faunaday.clinical.visit_reports.schemas import (
    ReportText,
    SeenLine,
    VisitReportCreate,
    VisitReportSignature,
    VisitReportUpdate,
)
from faunaday.core.errors import ConflictError
from faunaday.core.time import clamp_to_now
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.media import Media
from faunaday.models.report_line import ReportLine
from faunaday.models.text_conflict import TextConflict
from faunaday.models.visit_report import VisitReport
from faunaday.records.animals.event_links import link_animal_and_client
from faunaday.records.animals.link_checks import check_same_animal
from faunaday.records.media.deletion import mark_media_deleted
from faunaday.records.report_lock import check_unsigned
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, check_animal_undeleted, get_record, mark_deleted
from faunaday.resources.unseen_changes import check_unchanged

TEXT_FIELDS = frozenset(ReportText.model_fields)


def create_report(context: RequestContext, *, values: VisitReportCreate) -> VisitReport:
    report = VisitReport(
        **values.model_dump(exclude={"occurred_at", "created_at"}),
        author_id=context.user_id,
        created_at=clamp_to_now(values.created_at or values.occurred_at),
    )
    link_animal_and_client(context, report)
    # Deleted links are accepted: a device may have written the report while offline.
    if values.appointment_id is not None:
        appointment = get_record(context, Appointment, values.appointment_id)
        check_same_animal(appointment, animal_id=report.animal_id, field_name="appointmentId")
    if values.follow_up_of_id is not None:
        original_report = get_record(context, VisitReport, values.follow_up_of_id)
        check_same_animal(original_report, animal_id=report.animal_id, field_name="followUpOfId")
    return add_record(context, report)


def update_report(
    context: RequestContext, *, report: VisitReport, update: VisitReportUpdate
) -> None:
    check_unsigned(report)
    merge_update(context, report, update)


def delete_report(
    context: RequestContext, *, report: VisitReport, seen_version: int | None
) -> None:
    if report.deleted_at is not None:
        return
    check_unsigned(report)
    check_animal_undeleted(context, report)
    check_unchanged(context, VisitReport, [report.id], seen_version)
    _check_conflicts_seen(context, report, seen_version, error_code="record_changed")
    animal = context.db_session.get_one(Animal, report.animal_id)
    for media in _list_attachments(context, report):
        mark_media_deleted(media, animal=animal)
    delete_lines(context, report)
    mark_deleted(report)


def sign_report(
    context: RequestContext,
    *,
    report: VisitReport,
    signature: VisitReportSignature,
    seen_version: int | None = None,
) -> None:
    check_unsigned(report)
    lines = list_all_lines(context, report)
    _check_text_seen(report, signature)
    _check_lines_seen(lines, signature)
    _check_attachments_seen(_list_attachments(context, report), signature)
    _check_conflicts_seen(context, report, seen_version, error_code="report_changed")
    for field_name in TEXT_FIELDS & signature.model_fields_set:
        setattr(report, field_name, getattr(signature, field_name))
    if not lines and not any(getattr(report, field_name) for field_name in TEXT_FIELDS):
        raise ConflictError("report_empty", f"VisitReport id={report.id} has no text and no lines")
    report.signed_at = clamp_to_now(signature.occurred_at)
    report.signed_by_id = context.user_id
    report.signed_details = fetch_report_details(context, report).model_dump(mode="json")
    for line in lines:
        line.signed_at = report.signed_at


def _list_attachments(context: RequestContext, report: VisitReport) -> Sequence[Media]:
    """Deleted attachments are included."""
    attachments = select(Media).filter_by(
        org_id=context.org_id, animal_id=report.animal_id, visit_report_id=report.id
    )
    return context.db_session.scalars(attachments).all()


def _check_text_seen(report: VisitReport, signature: VisitReportSignature) -> None:
    signed_text = signature.model_dump(exclude_unset=True)
    for field_name in sorted(TEXT_FIELDS & signature.base_values.keys()):
        base_text = signature.base_values[field_name] or ""
        if getattr(report, field_name) not in (base_text, signed_text.get(field_name)):
            raise ConflictError(
                "report_changed",
                f"VisitReport id={report.id} differs from baseValues in field={field_name}",
            )


def _check_lines_seen(lines: Sequence[ReportLine], signature: VisitReportSignature) -> None:
    stored_lines = {line.id: SeenLine.model_validate(line) for line in lines}
    if signature.seen_lines is not None and signature.seen_lines != stored_lines:
        raise ConflictError("report_changed", "seenLines differs from the stored lines")


def _check_attachments_seen(attachments: Sequence[Media], signature: VisitReportSignature) -> None:
    """An id without a row is ignored, so that a rejected file does not prevent signing."""
    if signature.seen_attachment_ids is None:
        return
    for media in attachments:
        if (media.id in signature.seen_attachment_ids) != (media.deleted_at is None):
            raise ConflictError(
                "report_changed", f"Media id={media.id} differs from seenAttachmentIds"
            )


def _check_conflicts_seen(
    context: RequestContext, report: VisitReport, seen_version: int | None, *, error_code: str
) -> None:
    """An edit queued before the command may have overwritten text that the caller never saw."""
    if seen_version is None:
        return
    conflict_id = context.db_session.scalar(
        select(TextConflict.id)
        .filter_by(org_id=context.org_id, record_id=report.id, deleted_at=None)
        .where(TextConflict.sync_version > seen_version)
        .limit(1)
    )
    if conflict_id is not None:
        raise ConflictError(
            error_code, f"TextConflict id={conflict_id} is newer than seenVersion={seen_version}"
        )
