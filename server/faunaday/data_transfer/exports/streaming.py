import os
from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from typing import IO

_CHUNK_BYTES = 64 * 1024


@contextmanager
def stream_output(write_output: Callable[[IO[bytes]], None]) -> Iterator[Iterator[bytes]]:
    """Run write_output in a thread, and provide the chunks that it writes.

    A pipe connects the two, so a slow reader pauses the writer, and leaving the context early
    stops it with a BrokenPipeError.
    """
    read_descriptor, write_descriptor = os.pipe()

    def run_writer() -> None:
        with os.fdopen(write_descriptor, "wb", buffering=_CHUNK_BYTES) as output:
            write_output(output)

    with (
        ThreadPoolExecutor(max_workers=1) as executor,
        os.fdopen(read_descriptor, "rb", buffering=0) as pipe,
    ):
        yield _read_chunks(pipe, executor.submit(run_writer))


def _read_chunks(pipe: IO[bytes], writer: Future[None]) -> Iterator[bytes]:
    while chunk := pipe.read(_CHUNK_BYTES):
        yield chunk
    # Raising the writer's error aborts the response, so a partial file is not taken as complete.
    writer.result()
