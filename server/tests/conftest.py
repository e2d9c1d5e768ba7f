import gc
import os
import time
from pathlib import Path

import pytest

# The fixture modules import each other before pytest loads them as plugins.
pytest.register_assert_rewrite("tests.fixtures")

pytest_plugins = [
    f"tests.fixtures.{path.stem}"
    for path in sorted(Path(__file__).parent.glob("fixtures/[a-z]*.py"))
]


def pytest_configure():
    # A zone that no test location uses exposes any dependence on the server's local time.
    os.environ["TZ"] = "Pacific/Auckland"
    time.tzset()
    # At the default of 700 allocations, scanning the collected tests takes a tenth of the run.
    gc.set_threshold(50_000)
