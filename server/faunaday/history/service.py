"""Reads the old records that the first sync omits."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from faunaday.access.collections import COLLECTIONS_BY_MODEL, COLLECTIONS_BY_NAME
from faunaday.access.context import RequestContext
from faunaday.access.pagination import PageRequest, fetch_next_records
from faunaday.access.records import select_records
from faunaday.appointments.models import Appointment
from faunaday.appointments.queries import build_appointment_overlap_condition
from faunaday.core.intervals import TimeInterval
from faunaday.core.models import SyncedRecord
from faunaday.diary.models import DiaryEntry
from faunaday.health_records.models import HealthRecord
from faunaday.history.schemas import HistoryPage
from faunaday.media.models import Media
from faunaday.stays.models import Stay
from faunaday.sync.schemas import Changes
from faunaday.treatment_plans.models import PlanSession, TreatmentPlan
from faunaday.visit_reports.models import VisitReport
from faunaday.weight_entries.models import WeightEntry

# Conditions on one model must not select the same row.
ModelConditions = Sequence[tuple[type[SyncedRecord], ColumnElement[bool]]]


def fetch_animal_history(
    context: RequestContext, *, animal_id: UUID, page: PageRequest
) -> HistoryPage:
    stay_ids = select(Stay.id).filter_by(org_id=context.org_id, animal_id=animal_id)
    plan_ids = select(TreatmentPlan.id).filter_by(org_id=context.org_id, animal_id=animal_id)
    conditions: ModelConditions = [
        (Appointment, Appointment.animal_id == animal_id),
        (Media, Media.animal_id == animal_id),
        (HealthRecord, HealthRecord.animal_id == animal_id),
        (WeightEntry, WeightEntry.animal_id == animal_id),
        (Stay, Stay.animal_id == animal_id),
        (DiaryEntry, DiaryEntry.stay_id.in_(stay_ids)),
        (VisitReport, VisitReport.animal_id == animal_id),
        (TreatmentPlan, TreatmentPlan.animal_id == animal_id),
        (PlanSession, PlanSession.plan_id.in_(plan_ids)),
    ]
    return _fetch_history_page(context, conditions, page)


def fetch_interval_history(
    context: RequestContext, *, interval: TimeInterval, page: PageRequest
) -> HistoryPage:
    is_overlapping_stay = and_(
        func.coalesce(Stay.checked_in_at, Stay.planned_in) < interval.end,
        func.coalesce(Stay.checked_out_at, Stay.planned_out) > interval.start,
    )
    conditions: ModelConditions = [
        (Appointment, build_appointment_overlap_condition(interval)),
        # Each of these two is one range of the index on checked_out_at.
        (Stay, and_(Stay.checked_out_at > interval.start, Stay.checked_in_at < interval.end)),
        (Stay, and_(Stay.checked_out_at.is_(None), is_overlapping_stay)),
    ]
    return _fetch_history_page(context, conditions, page)


def _fetch_history_page(
    context: RequestContext, conditions: ModelConditions, page: PageRequest
) -> HistoryPage:
    records: list[SyncedRecord] = []
    for model, condition in conditions:
        statement = select_records(context, model).where(condition)
        records += fetch_next_records(context, statement, replace(page, has_filters=True))
    records.sort(key=lambda record: record.sync_version)

    page_records = records[: page.limit]
    records_by_name: dict[str, list[SyncedRecord]] = {name: [] for name in COLLECTIONS_BY_NAME}
    for record in page_records:
        records_by_name[COLLECTIONS_BY_MODEL[type(record)].name].append(record)
    return HistoryPage(
        changes=Changes.model_validate(records_by_name),
        next_cursor=str(page_records[-1].sync_version) if len(records) > page.limit else None,
    )
