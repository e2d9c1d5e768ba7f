import pytest

from faunaday.data_transfer.exports.streaming import stream_output


def test_writer_stops_when_the_reader_leaves():
    errors = []

    def write_forever(output):
        try:
            while True:
                output.write(b"a" * 1024)
        except OSError as error:
            errors.append(error)

    with stream_output(write_forever) as chunks:
        next(chunks)

    assert len(errors) == 1


def test_writer_error_reaches_the_reader():
    def raise_after_writing(output):
        output.write(b"partial")
        raise RuntimeError("writer failed")

    with (
        stream_output(raise_after_writing) as chunks,
        pytest.raises(RuntimeError, match="writer failed"),
    ):
        list(chunks)
