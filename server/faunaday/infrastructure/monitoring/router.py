from fastapi import APIRouter
from sqlalchemy import select

from faunaday.core.dependencies import ReadDatabase
from faunaday.core.schemas import ApiModel

router = APIRouter(tags=["monitoring"])


class ServerHealth(ApiModel):
    status: str


@router.get("/health")
def check_health(database: ReadDatabase) -> ServerHealth:
    with database.begin_read() as db_session:
        db_session.execute(select(1))
    return ServerHealth(status="ok")
