from pathlib import Path


def _read_table():
    lines = Path(__file__).with_suffix(".txt").read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    caller_names = header[2:]
    return {
        f"{method} {path}": dict(zip(caller_names, map(int, statuses), strict=True))
        for method, path, *statuses in rows
    }


# By operation, then by caller name.
EXPECTED_STATUSES = _read_table()
