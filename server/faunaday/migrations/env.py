from typing import Literal

from alembic import context

import faunaday.app  # noqa: F401 (imports every model)
from faunaday.config import Settings
from faunaday.core.engine import create_database_engine
from faunaday.core.models import Base, UtcDateTime


def render_item(kind: str, item: object, _autogen_context: object) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so that revisions import no application code."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


engine = context.config.attributes.get("engine") or create_database_engine(
    Settings().get_database_url()
)

with engine.execution_options(is_write=True).begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_as_batch=connection.dialect.name == "sqlite",
        render_item=render_item,
        transactional_ddl=True,
    )
    context.run_migrations()
