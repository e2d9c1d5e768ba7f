from uuid import UUID

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.core.access_rules import BOARDING_ACCESS, CLINICAL_ACCESS
from faunaday.core.errors import ConflictError, InvalidFieldError, UnsupportedMediaTypeError
from faunaday.core.time import clamp_to_now
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.media import Media, MediaKind, MediaTag, UploadState
from faunaday.models.plan_session import PlanSession
from faunaday.models.stay import Stay
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.models.visit_report import VisitReport
from faunaday.records.animals.link_checks import check_same_animal
from faunaday.records.media.deletion import mark_media_deleted
from faunaday.records.media.rules import check_file_size, get_file_type
from faunaday.records.media.schemas import MediaCreate, MediaUpdate
from faunaday.records.media.storage import StoredFile
from faunaday.records.report_lock import check_unsigned
from faunaday.resources.merge import merge_update
from faunaday.resources.records import (
    add_record,
    get_active_record,
    get_record,
    get_undeleted_record,
    select_records,
)


def create_pending_media(
    context: RequestContext, *, values: MediaCreate, mime_type: str, size_bytes: int
) -> Media:
    kind = get_file_type(mime_type).kind
    check_file_size(kind, size_bytes)
    media = Media(
        **values.model_dump(include=set(MediaCreate.model_fields) - {"occurred_at"}),
        kind=kind,
        mime_type=mime_type,
        size_bytes=size_bytes,
        created_at=clamp_to_now(values.occurred_at),
    )
    media.animal_id = get_active_record(context, Animal, media.animal_id).id
    _check_tag(media)
    _check_appointment(context, media)
    _check_stay(context, media)
    _check_report(context, media)
    _check_plan_links(context, media)
    return add_record(context, media)


def complete_upload(
    context: RequestContext, *, values: MediaCreate, stored_file: StoredFile
) -> Media:
    """Give stored_file to the record values.id, which is created if it does not exist.

    A record that already has the same bytes keeps its own file, so a retry changes nothing.
    """
    media = _get_or_create_media(context, values, stored_file)
    if media.upload_state != UploadState.UPLOADED:
        assign_file(media, stored_file)
    elif media.sha256 != stored_file.sha256:
        _check_report_is_unsigned(context, media)
        raise ConflictError("media_already_uploaded", f"media_id={media.id} has a different file")
    return media


def mark_upload_failed(context: RequestContext, *, media_id: UUID) -> None:
    media = context.db_session.scalar(select_records(context, Media).where(Media.id == media_id))
    if media is not None and media.upload_state == UploadState.PENDING and not media.deleted_at:
        media.upload_state = UploadState.FAILED


def assign_file(media: Media, stored_file: StoredFile) -> None:
    # Other records may already rely on the kind, as a profile photo does.
    if stored_file.file_type.kind != media.kind:
        raise UnsupportedMediaTypeError(
            "unsupported_media_type",
            f"media_id={media.id} has kind={media.kind}, "
            f"but the file has mime_type={stored_file.file_type.mime_type}",
        )
    media.path = stored_file.path
    media.mime_type = stored_file.file_type.mime_type
    media.size_bytes = stored_file.size_bytes
    media.sha256 = stored_file.sha256
    media.upload_state = UploadState.UPLOADED


def update_media(context: RequestContext, *, media: Media, update: MediaUpdate) -> None:
    _check_report_is_unsigned(context, media)
    # A text conflict would show an attachment's name to members who may not see the attachment.
    previous_values = merge_update(context, media, update.model_copy(update={"base_values": {}}))
    _check_tag(media)
    if "appointment_id" in previous_values:
        _check_appointment(context, media)


def delete_media(context: RequestContext, *, media: Media) -> None:
    if media.deleted_at is not None:
        return
    _check_report_is_unsigned(context, media)
    mark_media_deleted(media, animal=get_record(context, Animal, media.animal_id))


def _get_or_create_media(
    context: RequestContext, values: MediaCreate, stored_file: StoredFile
) -> Media:
    statement = select_records(context, Media).where(Media.id == values.id)
    if context.db_session.scalar(statement) is None:
        return create_pending_media(
            context,
            values=values,
            mime_type=stored_file.file_type.mime_type,
            size_bytes=stored_file.size_bytes,
        )
    media = get_undeleted_record(context, Media, values.id)
    animal = get_record(context, Animal, values.animal_id)
    if media.animal_id != (animal.merged_into_id or animal.id):
        raise InvalidFieldError(
            "animalId", f"media_id={media.id} belongs to animal_id={media.animal_id}"
        )
    return media


def _check_tag(media: Media) -> None:
    if media.tag != MediaTag.NONE and media.kind != MediaKind.PHOTO:
        raise InvalidFieldError("tag", f"tag={media.tag} requires kind=photo")


def _check_appointment(context: RequestContext, media: Media) -> None:
    if media.appointment_id is not None:
        # A photo that was taken offline outlives an appointment that was deleted meanwhile.
        appointment = get_record(context, Appointment, media.appointment_id)
        check_same_animal(appointment, animal_id=media.animal_id, field_name="appointmentId")


def _check_stay(context: RequestContext, media: Media) -> None:
    if media.stay_id is not None:
        check_access(context, BOARDING_ACCESS)
        stay = get_active_record(context, Stay, media.stay_id)
        check_same_animal(stay, animal_id=media.animal_id, field_name="stayId")


def _check_plan_links(context: RequestContext, media: Media) -> None:
    """A file that was added offline outlives a plan or session that was deleted meanwhile."""
    if media.plan_id is not None:
        check_access(context, CLINICAL_ACCESS)
        plan = get_record(context, TreatmentPlan, media.plan_id)
        check_same_animal(plan, animal_id=media.animal_id, field_name="planId")
    if media.session_id is not None:
        check_access(context, CLINICAL_ACCESS)
        session = get_record(context, PlanSession, media.session_id)
        plan = get_record(context, TreatmentPlan, session.plan_id)
        check_same_animal(plan, animal_id=media.animal_id, field_name="sessionId")


def _check_report(context: RequestContext, media: Media) -> None:
    if media.visit_report_id is not None:
        check_access(context, CLINICAL_ACCESS)
        report = get_active_record(context, VisitReport, media.visit_report_id)
        check_same_animal(report, animal_id=media.animal_id, field_name="visitReportId")
        _check_report_is_unsigned(context, media)


def _check_report_is_unsigned(context: RequestContext, media: Media) -> None:
    if media.visit_report_id is not None:
        check_unsigned(get_record(context, VisitReport, media.visit_report_id))
