from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "faunaday:migrations")
    return config


def upgrade_database(engine: Engine, *, revision: str = "head") -> None:
    config = _create_config()
    config.attributes["engine"] = engine
    command.upgrade(config, revision)


def get_database_revision(engine: Engine) -> str | None:
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()


def get_latest_revision() -> str | None:
    return ScriptDirectory.from_config(_create_config()).get_current_head()
