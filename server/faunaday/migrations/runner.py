from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def upgrade_database(engine: Engine) -> None:
    config = Config()
    config.set_main_option("script_location", "faunaday:migrations")
    config.attributes["engine"] = engine
    command.upgrade(config, "head")
