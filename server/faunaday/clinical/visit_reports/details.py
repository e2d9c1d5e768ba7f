from faunaday.access.context import RequestContext
from faunaday.clinical.patient_card import fetch_patient_details
from faunaday.core.enums import Permission
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentPlace
from faunaday.models.location import Location
from faunaday.models.visit_report import VisitReport
from faunaday.read_schemas.visit_report import ReportDetails
from faunaday.resources.records import get_record


def fetch_report_details(context: RequestContext, report: VisitReport) -> ReportDetails:
    """Return the details stored at signing, or else those that signing now would store."""
    if report.signed_details is not None:
        return ReportDetails.model_validate(report.signed_details)

    patient = fetch_patient_details(
        context, get_record(context, Animal, report.animal_id), report.client_id
    )
    appointment = (
        get_record(context, Appointment, report.appointment_id) if report.appointment_id else None
    )
    location = get_record(context, Location, appointment.location_id) if appointment else None
    letterhead = get_letterhead(context, location)
    # Without occurredAt, created_at is the time of the sync, which follows an offline signature.
    written_at = min(report.created_at, report.signed_at or report.created_at)
    return ReportDetails(
        **patient.model_dump(),
        visited_at=appointment.start if appointment else written_at,
        is_home_visit=appointment is not None and appointment.place == AppointmentPlace.HOME,
        signer_name=context.membership.display_name,
        signer_credentials=context.membership.credentials,
        is_assessment=Permission.CLINIC not in context.permissions,
        organisation_name=letterhead.organisation_name,
        address=letterhead.address,
        timezone=letterhead.timezone,
    )
