from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from faunaday.config import Settings
from faunaday.core.client_address import normalise_client_address
from faunaday.core.database import Database


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_client_address(connection: HTTPConnection) -> str:
    return normalise_client_address(connection.client.host) if connection.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# For async endpoints, which reach the database through Database.run_task.
AppDatabase = Annotated[Database, Depends(get_database)]


async def hold_task_slot(database: AppDatabase) -> AsyncIterator[Database]:
    async with database.task_slots:
        yield database


async def hold_read_slot(database: AppDatabase) -> AsyncIterator[Database]:
    async with database.read_slots:
        yield database


async def hold_write_slot(database: AppDatabase) -> AsyncIterator[Database]:
    async with database.write_slots:
        yield database


# For synchronous endpoints that open their own transactions.
TaskDatabase = Annotated[Database, Depends(hold_task_slot, scope="function")]
ReadDatabase = Annotated[Database, Depends(hold_read_slot, scope="function")]
WriteDatabase = Annotated[Database, Depends(hold_write_slot, scope="function")]
