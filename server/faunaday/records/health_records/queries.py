from uuid import UUID

from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.orm import aliased

from faunaday.models.animal import Animal
from faunaday.models.health_record import HealthRecord

_later_record = aliased(HealthRecord)

_IS_SUPERSEDED = exists().where(
    _later_record.org_id == HealthRecord.org_id,
    _later_record.animal_id == HealthRecord.animal_id,
    _later_record.normalised_name == HealthRecord.normalised_name,
    _later_record.deleted_at.is_(None),
    tuple_(_later_record.given_on, _later_record.created_at, _later_record.id)
    > tuple_(HealthRecord.given_on, HealthRecord.created_at, HealthRecord.id),
)


def select_current_health_records(org_id: UUID) -> Select[HealthRecord]:
    """Select each living animal's latest record of each name. The statement joins Animal."""
    return (
        select(HealthRecord)
        .join(Animal, Animal.id == HealthRecord.animal_id)
        .where(
            HealthRecord.org_id == org_id,
            HealthRecord.deleted_at.is_(None),
            Animal.deleted_at.is_(None),
            Animal.deceased_on.is_(None),
            ~_IS_SUPERSEDED,
        )
    )
