from datetime import datetime
from io import BytesIO
from typing import Any
from uuid import uuid4

from faunaday.config import Settings
from faunaday.models.animal import Animal
from faunaday.models.media import Media
from faunaday.records.media.service import assign_file
from faunaday.records.media.storage import store_file


def create_media(
    settings: Settings, animal: Animal, content: BytesIO, created_at: datetime, **fields: Any
) -> Media:
    stored_file = store_file(settings, org_id=animal.org_id, source=content)
    media = Media(
        id=uuid4(),
        org_id=animal.org_id,
        animal_id=animal.id,
        kind=stored_file.file_type.kind,
        created_at=created_at,
        **fields,
    )
    assign_file(media, stored_file)
    return media
