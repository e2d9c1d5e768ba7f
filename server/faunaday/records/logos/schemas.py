from pydantic import Base64Bytes, Field

from faunaday.core.body_limit import MEGABYTE
from faunaday.core.schemas import ApiModel


class LogoReplacement(ApiModel):
    content: Base64Bytes | None = Field(
        max_length=MEGABYTE, description="An image file. Null removes the logo."
    )
