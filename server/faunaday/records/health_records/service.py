from faunaday.access.context import RequestContext
from faunaday.core.errors import InvalidFieldError
from faunaday.core.past_dates import check_past_dates
from faunaday.models.animal import Animal
from faunaday.models.health_record import DOSE_KINDS, HealthRecord
from faunaday.records.health_records.schemas import HealthRecordCreate, HealthRecordUpdate
from faunaday.records.report_lock import check_report_accepts_line, check_unsigned
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record


def create_health_record(context: RequestContext, *, values: HealthRecordCreate) -> HealthRecord:
    check_past_dates(values.model_fields_set, given_on=values.given_on)
    health_record = HealthRecord(**values.model_dump())
    _check_values(context, health_record)
    add_record(context, health_record)
    check_report_accepts_line(context, health_record)
    return health_record


def update_health_record(
    context: RequestContext, *, health_record: HealthRecord, update: HealthRecordUpdate
) -> None:
    check_unsigned(health_record)
    previous_values = merge_update(context, health_record, update)
    check_past_dates(previous_values, given_on=health_record.given_on)
    _check_values(context, health_record)


def _check_values(context: RequestContext, health_record: HealthRecord) -> None:
    get_active_record(context, Animal, health_record.animal_id)
    if health_record.kind not in DOSE_KINDS:
        health_record.next_due_on = None
    given_on, next_due_on = health_record.given_on, health_record.next_due_on
    if next_due_on is not None and next_due_on <= given_on:
        raise InvalidFieldError(
            "nextDueOn",
            f"nextDueOn={next_due_on} must be after givenOn={given_on}",
            code="invalid_next_due_date",
        )
