"""Subcommands of the `faunaday` command."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.errors import NotFoundError
from faunaday.support import agents

cli = typer.Typer()


@cli.command("grant-support-agent")
def grant_support_agent(email: str) -> None:
    """Let an existing account sign in to the support inbox at /support/inbox."""
    with _begin_write() as db_session:
        agents.grant_support_agent(db_session, email=email)
    typer.echo(f"{email} is a support agent")


@cli.command("revoke-support-agent")
def revoke_support_agent(email: str) -> None:
    """End an account's access to the support inbox."""
    with _begin_write() as db_session:
        agents.revoke_support_agent(db_session, email=email)
    typer.echo(f"{email} is not a support agent")


@contextmanager
def _begin_write() -> Iterator[Session]:
    database = Database(Settings().get_database_url())
    try:
        with database.begin_write() as db_session:
            yield db_session
    except NotFoundError as error:
        raise typer.BadParameter(error.body.message) from error
    finally:
        database.engine.dispose()
