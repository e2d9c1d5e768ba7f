from pydantic import Field

from faunaday.core.fields import LineText
from faunaday.core.schemas import ApiModel


class LineWithdrawal(ApiModel):
    reason: LineText = Field(min_length=1)
