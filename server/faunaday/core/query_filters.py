"""Query parameters that several list routes share."""

from typing import Annotated
from uuid import UUID

from fastapi import Query

from faunaday.core.fields import Instant

AnimalIdFilter = Annotated[UUID | None, Query(alias="animalId")]
RangeStartFilter = Annotated[Instant | None, Query(alias="from")]
RangeEndFilter = Annotated[Instant | None, Query(alias="to")]
