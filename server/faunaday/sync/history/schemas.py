from faunaday.core.schemas import ApiModel
from faunaday.sync.schemas import Changes


class HistoryPage(ApiModel):
    changes: Changes
    next_cursor: str | None
