import pkgutil
from importlib import import_module
from typing import Literal

from alembic import context

from faunaday import models
from faunaday.config import Settings
from faunaday.core.engine import begin_schema_change, create_database_engine
from faunaday.core.models import Base, UtcDateTime


def render_item(kind: str, item: object, _autogen_context: object) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so that revisions import no application code."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


# Importing a model registers its table in Base.metadata.
for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
    import_module(module.name)

engine = context.config.attributes.get("engine") or create_database_engine(
    Settings().get_database_url()
)

with begin_schema_change(engine) as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_as_batch=connection.dialect.name == "sqlite",
        render_item=render_item,
        transactional_ddl=True,
    )
    context.run_migrations()
