import json

import typer
import uvicorn

from faunaday.app import create_api, create_app
from faunaday.config import Settings
from faunaday.core.engine import create_database_engine
from faunaday.migrations.runner import upgrade_database

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Create the database, or bring it up to this version's schema."""
    settings = Settings()
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    upgrade_database(create_database_engine(settings.get_database_url()))


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the server."""
    uvicorn.run(create_app(Settings(), mail_sender=None), host=host, port=port)


@cli.command("print-openapi")
def print_openapi() -> None:
    """Write the OpenAPI document to standard output."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
