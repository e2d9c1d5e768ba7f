import asyncio
import logging
import os
import tempfile
from datetime import timedelta
from pathlib import Path

from faunaday.core.database import Database
from faunaday.infrastructure.rate_limits.limiter import RateLimit, delete_attempts, record_attempt

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 4
# More than an ordinary transaction adds to the write-ahead log.
_PROBE_FILE_BYTES = 64 * 1024
_PROBE_LIMIT = RateLimit("write_probe", max_attempts=0, window=timedelta())


class WriteProbe:
    """Tries a database write and a file write. Concurrent callers share one attempt."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._attempt: asyncio.Task[bool] | None = None

    async def can_write(self, data_directory: Path) -> bool:
        if self._attempt is None or self._attempt.done():
            self._attempt = asyncio.create_task(asyncio.to_thread(self._try_writes, data_directory))
        try:
            return await asyncio.wait_for(asyncio.shield(self._attempt), TIMEOUT_SECONDS)
        except TimeoutError:
            return False

    def _try_writes(self, data_directory: Path) -> bool:
        try:
            with self._database.begin_write() as db_session:
                delete_attempts(db_session, [record_attempt(db_session, _PROBE_LIMIT, "")])
            with tempfile.TemporaryFile(dir=data_directory) as file:
                file.write(os.urandom(_PROBE_FILE_BYTES))
        except Exception as error:
            logger.error("The write probe failed: %s", error)
            return False
        return True
