import re
from pathlib import Path

import faunaday

SOURCE_DIRECTORY = Path(faunaday.__file__).parent


def test_only_serialise_record_converts_a_record():
    conversion = re.compile(
        r"(?<!class )\b(read_schema|\w+Read)(\(|\.model_validate|\.model_construct)"
    )

    paths = [
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in SOURCE_DIRECTORY.rglob("*.py")
        if conversion.search(path.read_text(encoding="utf-8"))
    ]

    assert paths == ["resources/serialisation.py"]
