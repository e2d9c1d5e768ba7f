import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Annotated, NoReturn
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from faunaday import backup
from faunaday.app import create_api
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.errors import ApiError
from faunaday.core.planner_statistics import update_planner_statistics
from faunaday.identity.memberships.owner_emails import list_owner_emails
from faunaday.infrastructure.mail.smtp import create_smtp_sender
from faunaday.migrations.runner import get_database_revision, get_latest_revision, upgrade_database
from faunaday.production import run_server
from faunaday.support import agents
from faunaday.workflows.restore.service import record_restore
from faunaday.workflows.suspension import service as suspension

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Create the database, or bring it up to this version's schema."""
    database = _connect_database(_load_settings())
    upgrade_database(database.engine)
    update_planner_statistics(database)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Run the server."""
    settings = _load_settings()
    _open_migrated_database(settings).engine.dispose()
    _check_mail_settings(settings)
    typer.echo(f"Starting on http://{host}:{port}")
    run_server(settings, host=host, port=port, worker_count=workers)


@cli.command("backup")
def create_backup(output_directory: Path) -> None:
    """Copy the SQLite database and the media to a new directory. The server may be running."""
    try:
        backup.create_backup(_load_settings(), output_directory=output_directory)
    except (backup.BackupError, OSError) as error:
        _exit_with_error(str(error))


@cli.command("restore")
def restore_backup(backup_directory: Path) -> None:
    """Restore a backup into a data directory that has no database."""
    try:
        backup.restore_backup(_load_settings(), backup_directory=backup_directory)
    except (backup.BackupError, OSError) as error:
        _exit_with_error(str(error))


@cli.command("reset-sync-epoch")
def finish_restore(
    backup_time: Annotated[
        datetime | None,
        typer.Option(
            formats=["%Y-%m-%dT%H:%M:%S%z"],
            help="When the backup was taken. Defaults to the time of its newest row.",
        ),
    ] = None,
) -> None:
    """Run it once after restoring PostgreSQL. It ends every sign-in and tells the owners."""
    with _begin_transaction() as db_session:
        record_restore(db_session, backup_time=backup_time)


@cli.command("suspend-account")
def suspend_account(email: str) -> None:
    """Sign a user out everywhere and reject their sign-ins."""
    with _begin_transaction() as db_session:
        suspension.suspend_user(db_session, email=email)


@cli.command("reinstate-account")
def reinstate_account(email: str) -> None:
    """Let a suspended user sign in again."""
    with _begin_transaction() as db_session:
        suspension.reinstate_user(db_session, email=email)


@cli.command("list-owners")
def list_owners(org_id: UUID) -> None:
    """Print the emails of the owners of an org_id from the log."""
    with _begin_transaction() as db_session:
        typer.echo("\n".join(list_owner_emails(db_session, org_id=org_id)))


@cli.command("grant-support-agent")
def grant_support_agent(email: str) -> None:
    """Let an existing user answer the support chat."""
    with _begin_transaction() as db_session:
        agents.grant_support_agent(db_session, email=email)


@cli.command("revoke-support-agent")
def revoke_support_agent(email: str) -> None:
    """Stop a user from answering the support chat."""
    with _begin_transaction() as db_session:
        agents.revoke_support_agent(db_session, email=email)


@cli.command("print-openapi")
def print_openapi() -> None:
    """Write the OpenAPI document to standard output."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def _load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        reasons = (
            f"FAUNADAY_{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        )
        _exit_with_error("; ".join(reasons))


def _check_mail_settings(settings: Settings) -> None:
    try:
        mail_sender = create_smtp_sender(settings)
    except ValueError as error:
        _exit_with_error(str(error))
    if mail_sender is None:
        typer.echo(
            "Warning: FAUNADAY_SMTP_URL or FAUNADAY_MAIL_FROM is unset. Mail waits in the outbox.",
            err=True,
        )


def _connect_database(settings: Settings) -> Database:
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    database = Database(settings.get_database_url())
    try:
        database.engine.connect().close()
    except OperationalError as error:
        _exit_with_error(f"Cannot connect to the database: {error.orig}")
    return database


def _open_migrated_database(settings: Settings) -> Database:
    database = _connect_database(settings)
    revision, latest_revision = get_database_revision(database.engine), get_latest_revision()
    if revision != latest_revision:
        _exit_with_error(
            f"The database has migration revision={revision}, and this version needs "
            f"revision={latest_revision}. Run `faunaday migrate`."
        )
    return database


@contextmanager
def _begin_transaction() -> Iterator[Session]:
    try:
        with _open_migrated_database(_load_settings()).begin_write() as db_session:
            yield db_session
    except ApiError as error:
        _exit_with_error(str(error))
