import asyncio
import threading
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager, nullcontext
from pathlib import Path
from typing import TypeVar

from fastapi.concurrency import run_in_threadpool
from filelock import FileLock, Timeout
from sqlalchemy import URL
from sqlalchemy.orm import Session, sessionmaker

import faunaday.core.sync_versions  # noqa: F401 (registers the flush listener)
from faunaday.core.engine import LOCK_TIMEOUT_SECONDS, create_database_engine, is_in_memory
from faunaday.core.errors import ServiceUnavailableError

READ_SLOT_COUNT = 6

ResultT = TypeVar("ResultT")


class Database:
    """Opens transactions, and bounds how many requests use them at once.

    A request waits for a slot on the event loop. Without the slots, waiting requests would occupy
    every worker thread, and the request that holds the lock could never finish.
    """

    def __init__(self, url: URL) -> None:
        self.engine = create_database_engine(url)
        self.is_sqlite = url.get_backend_name() == "sqlite"
        self.read_slots = asyncio.Semaphore(READ_SLOT_COUNT)
        self.write_slots = asyncio.Semaphore(1 if self.is_sqlite else 4)
        # For requests that do slow work, such as hashing, between short transactions of their own.
        self.task_slots = asyncio.Semaphore(8)

        self._has_single_connection = is_in_memory(url)
        # SQLite polls for its lock; a process-wide lock wakes the next writer immediately.
        self._sqlite_lock = threading.Lock()
        # A commit checkpoints after it has released SQLite's own lock. Before SQLite 3.51.3,
        # another process's write at that moment can corrupt the file (the WAL-reset bug).
        # FastAPI may enter and exit a dependency on different threads.
        self._file_lock = (
            FileLock(
                Path(str(url.database)).with_suffix(".lock"),
                poll_interval=0.002,
                thread_local=False,
            )
            if self.is_sqlite and not self._has_single_connection
            else None
        )
        read_engine = self.engine
        if not self.is_sqlite:
            read_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        self._read_sessions = sessionmaker(read_engine, expire_on_commit=False)
        self._write_sessions = sessionmaker(
            self.engine.execution_options(is_write=True), expire_on_commit=False
        )

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """Open a transaction that sees one snapshot. Transactions must not be nested."""
        lock = self._hold_sqlite_lock() if self._has_single_connection else nullcontext()
        with lock, self._read_sessions() as db_session:
            yield db_session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        lock = self._hold_sqlite_lock() if self.is_sqlite else nullcontext()
        with lock, self._write_sessions.begin() as db_session:
            yield db_session

    async def run_task(self, task: Callable[[], ResultT]) -> ResultT:
        """Run a function that opens transactions, from async code."""
        async with self.task_slots:
            return await run_in_threadpool(task)

    @contextmanager
    def _hold_sqlite_lock(self) -> Iterator[None]:
        with ExitStack() as exit_stack:
            if not self._sqlite_lock.acquire(timeout=LOCK_TIMEOUT_SECONDS):
                raise _create_lock_timeout_error()
            exit_stack.callback(self._sqlite_lock.release)
            if self._file_lock is not None:
                try:
                    exit_stack.enter_context(self._file_lock.acquire(LOCK_TIMEOUT_SECONDS))
                except Timeout as error:
                    raise _create_lock_timeout_error() from error
            yield


def _create_lock_timeout_error() -> ServiceUnavailableError:
    return ServiceUnavailableError(
        "database_unavailable", f"Lock not acquired within timeout={LOCK_TIMEOUT_SECONDS}s"
    )
