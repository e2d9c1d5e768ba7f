"""Tells a device which of its cached records a restored backup lacks."""

from collections.abc import Sequence

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.models.restore import Restore
from faunaday.sync.cursor import FeedCursor
from faunaday.sync.schemas import RestoredBackup


def get_epoch_start_version(context: RequestContext) -> int:
    restores = _list_restores(context)
    return restores[-1].sync_version if restores else 0


def find_restored_backup(context: RequestContext, cursor: FeedCursor) -> RestoredBackup | None:
    """Return the backup that has been restored since cursor was issued, if there is one."""
    if cursor.sync_epoch == context.organisation.sync_epoch:
        return None
    restores = _list_restores(context)
    if not restores:
        return None
    for restore in restores:
        if cursor.sync_epoch in (restore.sync_epoch, None):
            return RestoredBackup.model_validate(restore)
    # The cursor's epoch began with an earlier restore, which the latest backup does not contain.
    return RestoredBackup(
        backup_time=restores[-1].backup_time,
        sync_version=min(restores[-1].sync_version, cursor.epoch_start_version),
    )


def _list_restores(context: RequestContext) -> Sequence[Restore]:
    statement = select(Restore).filter_by(org_id=context.org_id).order_by(Restore.created_at)
    return context.db_session.scalars(statement).all()
