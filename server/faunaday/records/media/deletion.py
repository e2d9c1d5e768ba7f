from faunaday.models.animal import Animal
from faunaday.models.media import Media
from faunaday.resources.records import mark_deleted


def mark_media_deleted(media: Media, *, animal: Animal) -> None:
    mark_deleted(media)
    if animal.profile_media_id == media.id:
        animal.profile_media_id = None
