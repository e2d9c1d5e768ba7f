from pydantic import Base64Bytes, Field

from faunaday.core.schemas import ApiModel


class LogoReplacement(ApiModel):
    content: Base64Bytes | None = Field(description="An image file. Null removes the logo.")
