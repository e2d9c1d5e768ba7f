import re
import unicodedata
from collections import Counter
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from uuid import UUID

from faunaday.config import Settings
from faunaday.core.time import to_local_date
from faunaday.data_transfer.exports.lookups import Lookups
from faunaday.data_transfer.exports.source import ExportSource
from faunaday.infrastructure.file_storage import get_media_path, has_file
from faunaday.models.media import Media
from faunaday.read_schemas.media import MediaRead

_MAX_NAME_LENGTH = 40


@dataclass(frozen=True, slots=True)
class MediaFile:
    media_id: UUID
    source_path: Path
    archive_path: str


def list_media_files(source: ExportSource, settings: Settings, lookups: Lookups) -> list[MediaFile]:
    """Give each stored file a unique path: "Media/Biscuit 1a2b3c4d/001 2027-05-04 x ray.jpg"."""
    media_files = []
    file_counts: Counter[str] = Counter()
    for media in source.iterate_records(Media, MediaRead):
        source_path = get_media_path(settings, media)
        if not has_file(media) or not source_path.is_file():
            continue
        # The id disambiguates equal names, and avoids reserved Windows names such as "Con".
        short_id = media.animal_id.hex[-8:]
        animal_name = _sanitise_name(lookups.names_by_id.get(media.animal_id, "")) or "Animal"
        file_counts[short_id] += 1
        added_on = to_local_date(media.created_at, lookups.get_timezone(media))
        stem = _sanitise_name(PureWindowsPath(media.file_name or "").stem) or media.kind
        file_name = f"{file_counts[short_id]:03} {added_on} {stem}{source_path.suffix}"
        archive_path = f"Media/{animal_name} {short_id}/{file_name}"
        media_files.append(MediaFile(media.id, source_path, archive_path))
    return media_files


def _sanitise_name(text: str) -> str:
    """Keep only letters and digits, which every file system accepts."""
    words = re.findall(r"\w+", unicodedata.normalize("NFKC", text))
    return " ".join(words)[:_MAX_NAME_LENGTH].strip()
