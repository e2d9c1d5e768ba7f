import re
from pathlib import Path

import faunaday
from faunaday.read_schemas.collections import COLLECTIONS

SOURCE_DIRECTORY = Path(faunaday.__file__).parent


def test_only_serialise_record_converts_a_synced_record():
    schema_names = "|".join(collection.read_schema.__name__ for collection in COLLECTIONS)
    conversion = re.compile(
        rf"(?<!class )\b(read_schema|{schema_names})(\(|\.model_validate|\.model_construct)"
    )

    paths = [
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in SOURCE_DIRECTORY.rglob("*.py")
        if conversion.search(path.read_text(encoding="utf-8"))
    ]

    assert paths == ["resources/serialisation.py"]
