def run_cli() -> None:
    # Each worker and task process imports this module first. A task needs only a part of the
    # application, and a worker answers no health check until this import has ended.
    from faunaday.cli import cli

    cli()


if __name__ == "__main__":
    run_cli()
