from faunaday.core.schemas import RecordRead


class TreatmentTypeRead(RecordRead):
    name: str
    color_hex: str
    default_minutes: int
    active: bool
    is_bookable_online: bool
    price_minor: int | None = None
