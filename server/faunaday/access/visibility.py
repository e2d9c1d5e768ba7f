from functools import cache

from sqlalchemy import ColumnElement, and_, false, true

from faunaday.core.access_rules import (
    BILLING_ACCESS,
    BOARDING_ACCESS,
    BREEDING_ACCESS,
    CLINICAL_ACCESS,
)
from faunaday.core.enums import Permission
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import ApiModel
from faunaday.models.animal import BREEDING_FIELDS
from faunaday.models.media import Media
from faunaday.models.text_conflict import TextConflict
from faunaday.read_schemas.animal import AnimalRead
from faunaday.read_schemas.collections import COLLECTIONS, COLLECTIONS_BY_MODEL


def build_visibility_condition(
    model: type[SyncedRecord], permissions: frozenset[Permission]
) -> ColumnElement[bool]:
    """Select the rows of model that a member may see: in the feed, lists, history and downloads."""
    if not COLLECTIONS_BY_MODEL[model].access.accepts_permissions(permissions):
        return false()
    if model is Media:
        return and_(
            true() if BOARDING_ACCESS.accepts_permissions(permissions) else Media.stay_id.is_(None),
            true()
            if CLINICAL_ACCESS.accepts_permissions(permissions)
            else and_(
                Media.visit_report_id.is_(None), Media.plan_id.is_(None), Media.session_id.is_(None)
            ),
        )
    if model is TextConflict:
        return TextConflict.collection_name.in_(
            [
                collection.name
                for collection in COLLECTIONS
                if collection.access.accepts_permissions(permissions)
            ]
        )
    return true()


def list_hidden_fields(
    read_schema: type[ApiModel], permissions: frozenset[Permission]
) -> frozenset[str]:
    """Return the fields that a member receives as null, in a record that is otherwise visible."""
    if read_schema is AnimalRead and not BREEDING_ACCESS.accepts_permissions(permissions):
        return BREEDING_FIELDS
    if BILLING_ACCESS.accepts_permissions(permissions):
        return frozenset()
    return _list_amount_fields(read_schema)


@cache
def _list_amount_fields(read_schema: type[ApiModel]) -> frozenset[str]:
    return frozenset(name for name in read_schema.model_fields if name.endswith("_minor"))
