"""Reads the old records that the first sync omits."""

from collections.abc import Mapping, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, func, select

from faunaday.access.context import RequestContext
from faunaday.access.visibility import build_visibility_condition
from faunaday.boarding.stays.queries import fetch_max_stay_duration
from faunaday.core.enums import Permission
from faunaday.core.intervals import TimeInterval
from faunaday.core.models import SyncedRecord, UtcDateTime
from faunaday.core.schemas import RecordRead
from faunaday.models.appointment import Appointment
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.health_record import HealthRecord
from faunaday.models.media import Media
from faunaday.models.plan_session import PlanSession
from faunaday.models.stay import Stay
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.models.visit_report import VisitReport
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.collections import COLLECTIONS_BY_MODEL, Collection
from faunaday.resources.pagination import PageRequest, get_next_cursor, select_page_rows
from faunaday.resources.serialisation import RowSelect, fetch_serialised_records
from faunaday.scheduling.appointments.queries import (
    IS_OVERLAPPING_APPOINTMENT,
    build_interval_parameters,
)
from faunaday.sync.changes import group_changes
from faunaday.sync.history.schemas import HistoryPage

# Conditions on one model must not select the same row.
ModelConditions = Sequence[tuple[type[SyncedRecord], ColumnElement[bool]]]
# They are cached, because building them costs more than running them.
PageStatements = Sequence[tuple[Collection, RowSelect]]


def fetch_animal_history(
    context: RequestContext, *, animal_id: UUID, page: PageRequest
) -> HistoryPage:
    statements = _build_animal_statements(context.permissions)
    return _fetch_history_page(context, statements, {"animal_id": animal_id}, page)


def fetch_client_history(
    context: RequestContext, *, client_id: UUID, page: PageRequest
) -> HistoryPage:
    statements = _build_client_statements(context.permissions)
    return _fetch_history_page(context, statements, {"client_id": client_id}, page)


def fetch_interval_history(
    context: RequestContext, *, interval: TimeInterval, page: PageRequest
) -> HistoryPage:
    statements = _build_interval_statements(context.permissions)
    parameters = {
        **build_interval_parameters(interval),
        "latest_departure": interval.end + fetch_max_stay_duration(context),
    }
    return _fetch_history_page(context, statements, parameters, page)


@cache
def _build_animal_statements(permissions: frozenset[Permission]) -> PageStatements:
    org_id, animal_id = bindparam("org_id", type_=Uuid), bindparam("animal_id", type_=Uuid)
    stay_ids = select(Stay.id).filter_by(org_id=org_id, animal_id=animal_id)
    plan_ids = select(TreatmentPlan.id).filter_by(org_id=org_id, animal_id=animal_id)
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
    return _build_statements(conditions, permissions)


@cache
def _build_client_statements(permissions: frozenset[Permission]) -> PageStatements:
    client_id = bindparam("client_id", type_=Uuid)
    conditions: ModelConditions = [
        (Appointment, Appointment.client_id == client_id),
        (Stay, Stay.client_id == client_id),
    ]
    return _build_statements(conditions, permissions)


@cache
def _build_interval_statements(permissions: frozenset[Permission]) -> PageStatements:
    start, end = bindparam("start", type_=UtcDateTime), bindparam("end", type_=UtcDateTime)
    latest_departure = bindparam("latest_departure", type_=UtcDateTime)
    is_overlapping_past_stay = and_(
        Stay.checked_out_at > start,
        Stay.checked_out_at < latest_departure,
        Stay.checked_in_at < end,
    )
    is_overlapping_open_stay = and_(
        Stay.checked_out_at.is_(None),
        func.coalesce(Stay.checked_in_at, Stay.planned_in) < end,
        Stay.planned_out > start,
        Stay.planned_out < latest_departure,
    )
    conditions: ModelConditions = [
        (Appointment, IS_OVERLAPPING_APPOINTMENT),
        # Each of these two is one range of an index.
        (Stay, is_overlapping_past_stay),
        (Stay, is_overlapping_open_stay),
    ]
    return _build_statements(conditions, permissions)


def _build_statements(
    conditions: ModelConditions, permissions: frozenset[Permission]
) -> PageStatements:
    statements = []
    for model, condition in conditions:
        collection = COLLECTIONS_BY_MODEL[model]
        statement = select(model).where(
            model.org_id == bindparam("org_id"),
            build_visibility_condition(model, permissions),
            condition,
        )
        page_statement = select_page_rows(statement, collection.read_schema, has_filters=True)
        statements.append((collection, page_statement))
    return statements


def _fetch_history_page(
    context: RequestContext,
    statements: PageStatements,
    filter_parameters: Mapping[str, object],
    page: PageRequest,
) -> HistoryPage:
    parameters = {"org_id": context.org_id, **page.bind_parameters, **filter_parameters}
    records: list[RecordRead] = []
    for collection, statement in statements:
        records += fetch_serialised_records(context, collection.read_schema, statement, parameters)
    records.sort(key=lambda record: record.sync_version)
    return HistoryPage(
        changes=group_changes(records[: page.limit]), next_cursor=get_next_cursor(page, records)
    )
