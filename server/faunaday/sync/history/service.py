"""Reads the old records that the first sync omits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.queries import fetch_max_stay_duration
from faunaday.clinical.treatment_plans.queries import build_animal_session_condition
from faunaday.core.intervals import TimeInterval
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordRead
from faunaday.models.appointment import Appointment
from faunaday.models.charge import Charge
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.health_record import HealthRecord
from faunaday.models.media import Media
from faunaday.models.medicine import Medicine
from faunaday.models.payment import Payment
from faunaday.models.plan_session import PlanSession
from faunaday.models.stay import Stay
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.models.visit_report import VisitReport
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.collections import COLLECTIONS_BY_MODEL
from faunaday.resources.pagination import PageRequest, fetch_page_records, get_next_cursor
from faunaday.resources.records import select_records
from faunaday.scheduling.appointments.queries import build_overlap_condition
from faunaday.sync.changes import group_changes
from faunaday.sync.history.schemas import HistoryPage

# Conditions on one model must not select the same row.
ModelConditions = Sequence[tuple[type[SyncedRecord], ColumnElement[bool]]]


def fetch_animal_history(
    context: RequestContext, *, animal_id: UUID, page: PageRequest
) -> HistoryPage:
    stay_ids = select(Stay.id).filter_by(org_id=context.org_id, animal_id=animal_id)
    conditions: ModelConditions = [
        (Appointment, Appointment.animal_id == animal_id),
        (Media, Media.animal_id == animal_id),
        (HealthRecord, HealthRecord.animal_id == animal_id),
        (WeightEntry, WeightEntry.animal_id == animal_id),
        (Medicine, Medicine.animal_id == animal_id),
        (Stay, Stay.animal_id == animal_id),
        (DiaryEntry, DiaryEntry.stay_id.in_(stay_ids)),
        (VisitReport, VisitReport.animal_id == animal_id),
        (TreatmentPlan, TreatmentPlan.animal_id == animal_id),
        (Charge, Charge.animal_id == animal_id),
        (Payment, Payment.animal_id == animal_id),
        (PlanSession, build_animal_session_condition(animal_id)),
    ]
    return _fetch_history_page(context, conditions, page)


def fetch_client_history(
    context: RequestContext, *, client_id: UUID, page: PageRequest
) -> HistoryPage:
    conditions: ModelConditions = [
        (Appointment, Appointment.client_id == client_id),
        (Stay, Stay.client_id == client_id),
        (Charge, Charge.client_id == client_id),
        (Payment, Payment.client_id == client_id),
    ]
    return _fetch_history_page(context, conditions, page)


def fetch_interval_history(
    context: RequestContext, *, interval: TimeInterval, page: PageRequest
) -> HistoryPage:
    latest_departure = interval.end + fetch_max_stay_duration(context)
    is_overlapping_past_stay = and_(
        Stay.checked_out_at > interval.start,
        Stay.checked_out_at < latest_departure,
        Stay.checked_in_at < interval.end,
    )
    is_overlapping_open_stay = and_(
        Stay.checked_out_at.is_(None),
        func.coalesce(Stay.checked_in_at, Stay.planned_in) < interval.end,
        Stay.planned_out > interval.start,
        Stay.planned_out < latest_departure,
    )
    conditions: ModelConditions = [
        (Appointment, build_overlap_condition(interval)),
        # Each of these two is one range of an index.
        (Stay, is_overlapping_past_stay),
        (Stay, is_overlapping_open_stay),
        (Charge, and_(Charge.charged_at >= interval.start, Charge.charged_at < interval.end)),
        (Payment, and_(Payment.paid_at >= interval.start, Payment.paid_at < interval.end)),
    ]
    return _fetch_history_page(context, conditions, page)


def _fetch_history_page(
    context: RequestContext, conditions: ModelConditions, page: PageRequest
) -> HistoryPage:
    records: list[RecordRead] = []
    for model, condition in conditions:
        statement = select_records(context, model).where(condition)
        read_schema = COLLECTIONS_BY_MODEL[model].read_schema
        records += fetch_page_records(context, statement, page, read_schema)
    records.sort(key=lambda record: record.sync_version)
    return HistoryPage(
        changes=group_changes(records[: page.limit]), next_cursor=get_next_cursor(page, records)
    )
