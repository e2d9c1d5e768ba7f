import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from filelock import AsyncFileLock

from faunaday.core.errors import RateLimitError, ServiceUnavailableError

# Below the 120 seconds for which the app waits for the first byte of a download.
WAIT_TIMEOUT_SECONDS = 90
_RETRY_HEADERS = {"Retry-After": "10"}


@dataclass
class _OrganisationQueue:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    request_count: int = 0


class OrganisationSlots:
    """A semaphore of which each organisation holds one slot at most, so organisations alternate."""

    def __init__(
        self,
        *,
        slot_count: int,
        max_requests_per_organisation: int,
        lock_directory: Path | None = None,
    ) -> None:
        """With lock_directory, an organisation has one slot across all processes that share it."""
        self._lock_directory = lock_directory
        self._semaphore = asyncio.Semaphore(slot_count)
        self._max_request_count = max_requests_per_organisation
        self._queues: dict[UUID, _OrganisationQueue] = {}

    @asynccontextmanager
    async def hold_slot(self, org_id: UUID) -> AsyncIterator[None]:
        queue = self._queues.setdefault(org_id, _OrganisationQueue())
        if queue.request_count >= self._max_request_count:
            raise RateLimitError(
                "organisation_busy",
                f"org_id={org_id} has request_count={queue.request_count} in progress",
                headers=_RETRY_HEADERS,
            )
        queue.request_count += 1
        try:
            async with AsyncExitStack() as exit_stack:
                await self._acquire_slot(exit_stack, org_id)
                yield
        finally:
            queue.request_count -= 1
            if queue.request_count == 0:
                del self._queues[org_id]

    async def _acquire_slot(self, exit_stack: AsyncExitStack, org_id: UUID) -> None:
        try:
            async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
                await exit_stack.enter_async_context(self._queues[org_id].lock)
                if self._lock_directory is not None:
                    lock_path = self._lock_directory / f"{org_id}.lock"
                    file_lock = AsyncFileLock(lock_path, run_in_executor=False)
                    await exit_stack.enter_async_context(file_lock)
                await exit_stack.enter_async_context(self._semaphore)
        except TimeoutError as error:
            raise ServiceUnavailableError(
                "server_busy",
                f"No slot was free within timeout={WAIT_TIMEOUT_SECONDS}s",
                headers=_RETRY_HEADERS,
            ) from error
