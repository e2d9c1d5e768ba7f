"""An import or an undo is many short transactions, so that other writers are not blocked."""

import time
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager
from typing import TypeVar

from faunaday.access.context import RequestContext
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.resources.contexts import open_read_context, open_write_context
from faunaday.resources.idempotency import SYNC_VERSION_HEADER
from faunaday.resources.task_runners import TaskContext

BATCH_SIZE = 1000
# A writer in another process polls for SQLite's lock, so the lock has to stay free for a moment.
_BATCH_INTERVAL_SECONDS = 0.01

ItemT = TypeVar("ItemT")


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[index : index + BATCH_SIZE] for index in range(0, len(items), BATCH_SIZE))


def open_read_transaction(task: TaskContext) -> AbstractContextManager[RequestContext]:
    return open_read_context(task.database, task.caller, CALENDAR_MANAGER_ACCESS)


@contextmanager
def open_batch(task: TaskContext) -> Iterator[RequestContext]:
    with open_write_context(task.database, task.caller, CALENDAR_MANAGER_ACCESS) as context:
        yield context
        task.caller.response_headers[SYNC_VERSION_HEADER] = str(context.sync_version)
    time.sleep(_BATCH_INTERVAL_SECONDS)
