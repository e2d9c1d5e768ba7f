import pytest

from faunaday.core.errors import UnsupportedMediaTypeError
from faunaday.records.media.rules import MAX_BYTES_BY_KIND, detect_file_type
from tests.contracts import load_vectors


def detect_mime_type(header):
    try:
        return detect_file_type(header).mime_type
    except UnsupportedMediaTypeError:
        return None


@pytest.mark.parametrize("vector", load_vectors("media-types.json"))
def test_file_type(vector):
    assert detect_mime_type(bytes.fromhex(vector["headerHex"])) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("media-limits.json"))
def test_size_limit(vector):
    assert MAX_BYTES_BY_KIND[vector["kind"]] == vector["expected"]
