import os
import time
from pathlib import Path

pytest_plugins = [
    f"tests.fixtures.{path.stem}"
    for path in sorted(Path(__file__).parent.glob("fixtures/[a-z]*.py"))
]


def pytest_configure():
    # A zone that no test location uses exposes any dependence on the server's local time.
    os.environ["TZ"] = "Pacific/Auckland"
    time.tzset()
