import json
from pathlib import Path

import pytest

CONTRACTS_DIRECTORY = Path(__file__).parents[2] / "contracts"


def load_vectors(file_name):
    """Load the test vectors that the app's test suite also runs, as pytest parameters."""
    vectors = json.loads((CONTRACTS_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return [pytest.param(vector, id=vector["name"]) for vector in vectors]
