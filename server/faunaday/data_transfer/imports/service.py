from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.time import get_current_time
from faunaday.data_transfer.imports import writer
from faunaday.data_transfer.imports.batches import (
    open_batch,
    open_read_transaction,
    split_batches,
)
from faunaday.data_transfer.imports.matching import RecordMatcher
from faunaday.data_transfer.imports.parser import ParsedFile, has_name_column, parse_file
from faunaday.data_transfer.imports.samples import list_samples
from faunaday.data_transfer.imports.schemas import (
    ImportColumn,
    ImportOptions,
    ImportPreview,
    ImportQuestionCode,
    ImportResult,
    ImportSummary,
)
from faunaday.data_transfer.imports.upload import ImportUpload
from faunaday.models.import_run import ImportRun
from faunaday.resources.task_runners import TaskContext

_RECENT_PERIOD = timedelta(days=30)
_MAX_RECENT_COUNT = 20


def preview_import(task: TaskContext, *, upload: ImportUpload) -> ImportPreview:
    parsed_file = _parse_upload(upload)
    with open_read_transaction(task) as context:
        client_count, animal_count = _match_drafts(context, parsed_file)
    vaccination_count = sum(len(animal.vaccinations) for animal in parsed_file.animals)
    return ImportPreview(
        **dict(_build_summary(parsed_file, client_count, animal_count, vaccination_count)),
        options=upload.options,
        columns=[ImportColumn.model_validate(column) for column in parsed_file.columns],
        encoding_choices=parsed_file.encoding_choices,
        questions=list(parsed_file.report.questions.values()),
        samples=list_samples(parsed_file),
    )


def run_import(task: TaskContext, *, upload: ImportUpload) -> ImportResult:
    """Insert the drafts that match no record, in one transaction per batch."""
    parsed_file = _parse_upload(upload)
    _check_options(parsed_file, upload.options)
    import_id = upload.options.id or uuid4()
    matcher = RecordMatcher()
    with open_read_transaction(task) as context:
        matcher.load_changes(context)

    @contextmanager
    def open_run_batch() -> Iterator[tuple[RequestContext, ImportRun]]:
        with open_batch(task) as context:
            # Matching under the lock is what keeps simultaneous imports from duplicating.
            matcher.load_changes(context)
            yield context, _get_or_create_run(context, import_id, upload.file_name)
            # The file's drafts are already distinct, so the matcher skips their versions.
            matcher.sync_version = context.sync_version

    for clients in split_batches(parsed_file.clients):
        with open_run_batch() as (context, run):
            writer.insert_clients(context, run, matcher.match_clients(clients))
    for animals in split_batches(parsed_file.animals):
        with open_run_batch() as (context, run):
            new_animals = matcher.match_animals(context, animals)
            writer.insert_animals(context, run, new_animals, today=upload.today)
            writer.insert_vaccinations(context, run, animals)
    with open_run_batch() as (_, run):
        counts = run.client_count, run.animal_count, run.vaccination_count
    return ImportResult(**dict(_build_summary(parsed_file, *counts)), import_id=import_id)


def list_recent_imports(context: RequestContext) -> Sequence[ImportRun]:
    return context.db_session.scalars(
        select(ImportRun)
        .where(
            ImportRun.org_id == context.org_id,
            ImportRun.created_at > get_current_time() - _RECENT_PERIOD,
            ImportRun.undone_at.is_(None),
            ImportRun.client_count + ImportRun.animal_count + ImportRun.vaccination_count > 0,
        )
        .order_by(ImportRun.created_at.desc())
        .limit(_MAX_RECENT_COUNT)
    ).all()


def _match_drafts(context: RequestContext, parsed_file: ParsedFile) -> tuple[int, int]:
    """Return the counts of new clients and new animals."""
    matcher = RecordMatcher()
    matcher.load_changes(context)
    client_count = len(matcher.match_clients(parsed_file.clients))
    batches = split_batches(parsed_file.animals)
    return client_count, sum(len(matcher.match_animals(context, animals)) for animals in batches)


def _get_or_create_run(context: RequestContext, import_id: UUID, file_name: str) -> ImportRun:
    run = context.db_session.get(ImportRun, import_id)
    if run is None:
        run = ImportRun(id=import_id, org_id=context.org_id, file_name=file_name)
        context.db_session.add(run)
        context.db_session.flush()
    elif run.org_id != context.org_id or run.undone_at is not None:
        raise ConflictError("duplicate_id", f"ImportRun id={import_id} is already in use")
    return run


def _parse_upload(upload: ImportUpload) -> ParsedFile:
    return parse_file(
        upload.content,
        upload.options,
        allows_own_animals=upload.allows_own_animals,
        today=upload.today,
    )


def _check_options(parsed_file: ParsedFile, options: ImportOptions) -> None:
    if not has_name_column(parsed_file.columns):
        raise InvalidFieldError(
            "columnMapping",
            "No column is mapped to a client name or an animal name; set columnMapping",
            code="missing_name_column",
        )
    answers = {
        ImportQuestionCode.AMBIGUOUS_DATE_ORDER: ("dateOrder", options.date_order),
        ImportQuestionCode.AMBIGUOUS_WEIGHT_UNIT: ("weightUnit", options.weight_unit),
        ImportQuestionCode.MISSING_SPECIES: ("defaultSpecies", options.default_species),
    }
    for code, question in parsed_file.report.questions.items():
        option_name, answer = answers[code]
        if answer is None:
            location = f"value={question.value!r} at row_number={question.row_number}"
            raise InvalidFieldError(option_name, f"{location} requires {option_name}", code=code)


def _build_summary(
    parsed_file: ParsedFile, client_count: int, animal_count: int, vaccination_count: int
) -> ImportSummary:
    problems = parsed_file.report.problems
    return ImportSummary(
        row_count=parsed_file.row_count,
        sheets=parsed_file.sheets,
        new_client_count=client_count,
        new_animal_count=animal_count,
        new_vaccination_count=vaccination_count,
        existing_client_count=max(0, len(parsed_file.clients) - client_count),
        existing_animal_count=max(0, len(parsed_file.animals) - animal_count),
        problem_count=parsed_file.report.problem_count,
        problems=sorted(problems, key=lambda item: (item.sheet_name or "", item.row_number)),
    )
