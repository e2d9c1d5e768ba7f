"""Runs slow work, such as a PDF or an import, without delaying other organisations."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Annotated, Any, Concatenate, ParamSpec

from fastapi import Depends, Request

from faunaday.access.context import Caller
from faunaday.access.dependencies import CurrentCaller
from faunaday.core.access_rules import MEMBER_ACCESS
from faunaday.core.database import Database
from faunaday.core.dependencies import AppDatabase, AppSettings
from faunaday.core.errors import ApiError
from faunaday.core.slots import OrganisationSlots
from faunaday.resources.contexts import open_read_context
from faunaday.resources.task_runners import ResultT, TaskContext, TaskRunner

Parameters = ParamSpec("Parameters")


class ClientDisconnectedError(ApiError):
    """Only the log receives it. The status is nginx's for the same case."""

    status_code = 499


class HeavyWorkSlots:
    """The slots of one worker. An export lasts as long as its download, so it has its own."""

    def __init__(self, lock_directory: Path) -> None:
        self.tasks = OrganisationSlots(
            slot_count=2, max_requests_per_organisation=8, lock_directory=lock_directory
        )
        self.exports = OrganisationSlots(slot_count=4, max_requests_per_organisation=2)
        self.uploads = OrganisationSlots(slot_count=2, max_requests_per_organisation=32)


@dataclass(frozen=True)
class HeavyWorkContext:
    request: Request
    slots: HeavyWorkSlots
    task_runner: TaskRunner
    task: TaskContext

    async def run_task(
        self,
        function: Callable[Concatenate[TaskContext, Parameters], ResultT],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        """Acquire the organisation's slot, then call function, which checks its own access rule.

        function must be defined at module level. Its arguments and result must be picklable.
        """
        async with self.slots.tasks.hold_slot(self.task.caller.org_id):
            if await self.request.is_disconnected():
                raise ClientDisconnectedError("client_disconnected", "The connection is closed")
            bound_function = partial(_call_function, function, args, kwargs)
            result: ResultT = await self.task_runner(bound_function, self.task)
        return result


async def get_heavy_work_context(
    request: Request, caller: CurrentCaller, database: AppDatabase, settings: AppSettings
) -> HeavyWorkContext:
    # Otherwise any user could fill another organisation's queue.
    await database.run_task(lambda: _check_membership(database, caller))
    state = request.app.state
    task = TaskContext(database, settings, caller)
    return HeavyWorkContext(request, state.heavy_work_slots, state.task_runner, task)


HeavyWork = Annotated[HeavyWorkContext, Depends(get_heavy_work_context)]


def _check_membership(database: Database, caller: Caller) -> None:
    with open_read_context(database, caller, MEMBER_ACCESS):
        pass


def _call_function(
    function: Callable[..., ResultT],
    args: tuple[Any, ...],
    kwargs: dict[str, Any],
    task: TaskContext,
) -> ResultT:
    return function(task, *args, **kwargs)
