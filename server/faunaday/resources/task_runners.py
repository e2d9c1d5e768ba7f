"""The executors of heavy tasks. An entry point passes one of them to create_app."""

import os
import pickle
import traceback
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar

from anyio import CapacityLimiter, to_process, to_thread
from sqlalchemy import URL
from starlette.datastructures import MutableHeaders

from faunaday.access.context import Caller
from faunaday.config import Settings
from faunaday.core.database import Database

# Gives priority to the processes that answer requests. A higher value starves tasks on a busy host.
SUBPROCESS_NICENESS = 5

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class TaskContext:
    database: Database
    settings: Settings
    caller: Caller


TaskRunner = Callable[[Callable[[TaskContext], Any], TaskContext], Awaitable[Any]]


async def run_in_subprocess(
    function: Callable[[TaskContext], ResultT], task: TaskContext
) -> ResultT:
    """In a thread, function would hold the interpreter lock and slow every other request."""
    result, response_headers = await to_process.run_sync(
        _call_in_subprocess,
        function,
        task.settings,
        task.caller,
        cancellable=True,
        # The caller holds a slot, so the default limit of one process per core does not apply.
        limiter=CapacityLimiter(1),
    )
    task.caller.response_headers.update(response_headers)
    return result


async def run_in_thread(function: Callable[[TaskContext], ResultT], task: TaskContext) -> ResultT:
    """For an in-memory database. It rejects a function that a subprocess could not receive."""
    pickle.dumps(function)
    return await to_thread.run_sync(function, task)


def _call_in_subprocess(
    function: Callable[[TaskContext], ResultT], settings: Settings, caller: Caller
) -> tuple[ResultT, MutableHeaders]:
    database = _initialise_subprocess(settings.get_database_url())
    try:
        return function(TaskContext(database, settings, caller)), caller.response_headers
    except Exception as error:
        # Pickling keeps an exception's notes, but not its traceback.
        error.add_note(traceback.format_exc())
        raise


@cache
def _initialise_subprocess(database_url: URL) -> Database:
    os.nice(SUBPROCESS_NICENESS)
    return Database(database_url)
