from faunaday.access.records import mark_deleted
from faunaday.animals.models import Animal
from faunaday.media.models import Media


def mark_media_deleted(media: Media, *, animal: Animal) -> None:
    mark_deleted(media)
    if animal.profile_media_id == media.id:
        animal.profile_media_id = None
