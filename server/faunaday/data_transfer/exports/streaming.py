import asyncio
import os
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from fastapi.concurrency import run_in_threadpool

_CHUNK_BYTES = 64 * 1024


@asynccontextmanager
async def stream_output(
    write_file: Callable[[Path], Awaitable[None]],
) -> AsyncIterator[AsyncIterator[bytes]]:
    """Run write_file, and provide the chunks that it writes to the path that it is given.

    The path is a named pipe, so another process can open it and a slow reader pauses the writer.
    Leaving the context early stops the writer.
    """
    with TemporaryDirectory() as directory:
        pipe_path = Path(directory, "output")
        os.mkfifo(pipe_path)
        with _open_reader(pipe_path) as pipe:
            # Until the writer ends, this keeps a read from reporting the end of the file.
            write_end = pipe_path.open("wb")
            writer = asyncio.ensure_future(write_file(pipe_path))
            writer.add_done_callback(lambda _writer: write_end.close())
            try:
                yield _read_chunks(pipe, writer)
            finally:
                writer.cancel()


def _open_reader(pipe_path: Path) -> IO[bytes]:
    # A blocking open would wait for a writer.
    descriptor = os.open(pipe_path, os.O_RDONLY | os.O_NONBLOCK)
    os.set_blocking(descriptor, True)
    return os.fdopen(descriptor, "rb", buffering=0)


async def _read_chunks(pipe: IO[bytes], writer: asyncio.Future[None]) -> AsyncIterator[bytes]:
    while chunk := await run_in_threadpool(pipe.read, _CHUNK_BYTES):
        yield chunk
    # Raising the writer's error aborts the response, so a partial file is not taken as complete.
    await writer
