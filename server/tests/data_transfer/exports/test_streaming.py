import asyncio
from functools import partial

import pytest

from faunaday.data_transfer.exports.streaming import stream_output


async def read_output(write_file, max_chunk_count=None):
    received_chunks = []
    async with stream_output(partial(asyncio.to_thread, write_file)) as chunks:
        async for chunk in chunks:
            received_chunks.append(chunk)
            if len(received_chunks) == max_chunk_count:
                break


def test_writer_stops_when_the_reader_closes():
    errors = []

    def write_forever(path):
        try:
            with path.open("wb") as output:
                while True:
                    output.write(b"a" * 1024)
        except OSError as error:
            errors.append(error)

    asyncio.run(read_output(write_forever, max_chunk_count=1))

    assert len(errors) == 1


@pytest.mark.parametrize("content", [b"partial", None])
def test_writer_error_reaches_the_reader(content):
    def raise_after_writing(path):
        if content:
            path.write_bytes(content)
        raise RuntimeError("writer failed")

    with pytest.raises(RuntimeError, match="writer failed"):
        asyncio.run(read_output(raise_after_writing))
