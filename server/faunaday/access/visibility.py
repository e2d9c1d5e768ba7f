from functools import cache

from sqlalchemy import ColumnElement, and_, false, true

from faunaday.access.collections import COLLECTIONS, COLLECTIONS_BY_MODEL
from faunaday.access.rules import BOARDING_ACCESS, CLINICAL_ACCESS
from faunaday.core.enums import Permission
from faunaday.core.models import SyncedRecord
from faunaday.media.models import Media
from faunaday.text_conflicts.models import TextConflict


@cache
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
            else Media.visit_report_id.is_(None),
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
