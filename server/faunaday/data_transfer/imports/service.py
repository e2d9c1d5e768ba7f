from faunaday.access.context import Caller
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.core.database import Database
from faunaday.core.errors import InvalidFieldError
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft
from faunaday.data_transfer.imports.matching import RecordMatcher
from faunaday.data_transfer.imports.parser import ParsedFile, has_name_column, parse_file
from faunaday.data_transfer.imports.schemas import (
    ImportColumn,
    ImportOptions,
    ImportPreview,
    ImportQuestionCode,
    ImportSample,
    ImportSampleAnimal,
    ImportSampleClient,
    ImportSummary,
)
from faunaday.data_transfer.imports.upload import ImportUpload
from faunaday.data_transfer.imports.writer import insert_new_records
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.resources.contexts import open_read_context
from faunaday.resources.idempotency import SYNC_VERSION_HEADER

_SAMPLE_COUNT = 5


def preview_import(database: Database, caller: Caller, *, upload: ImportUpload) -> ImportPreview:
    parsed_file = _parse_upload(upload)
    matcher = _load_matcher(database, caller)
    new_client_count = len(matcher.match_clients(parsed_file.clients))
    new_animal_count = len(matcher.match_animals(parsed_file.animals))
    return ImportPreview(
        **dict(_build_summary(parsed_file, new_client_count, new_animal_count)),
        options=upload.options,
        columns=[ImportColumn.model_validate(column) for column in parsed_file.columns],
        questions=list(parsed_file.report.questions.values()),
        samples=_list_samples(parsed_file),
    )


def run_import(database: Database, caller: Caller, *, upload: ImportUpload) -> ImportSummary:
    parsed_file = _parse_upload(upload)
    _check_options(parsed_file, upload.options)
    matcher = _load_matcher(database, caller)
    new_client_count = insert_new_records(
        database,
        caller,
        matcher,
        model=Client,
        drafts=parsed_file.clients,
        match_drafts=matcher.match_clients,
    )
    new_animal_count = insert_new_records(
        database,
        caller,
        matcher,
        model=Animal,
        drafts=parsed_file.animals,
        match_drafts=matcher.match_animals,
    )
    caller.response_headers[SYNC_VERSION_HEADER] = str(matcher.sync_version)
    return _build_summary(parsed_file, new_client_count, new_animal_count)


def _parse_upload(upload: ImportUpload) -> ParsedFile:
    return parse_file(upload.content, upload.options, allows_own_animals=upload.allows_own_animals)


def _load_matcher(database: Database, caller: Caller) -> RecordMatcher:
    matcher = RecordMatcher()
    with open_read_context(database, caller, CALENDAR_MANAGER_ACCESS) as context:
        matcher.load_changes(context)
    return matcher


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
    parsed_file: ParsedFile, new_client_count: int, new_animal_count: int
) -> ImportSummary:
    return ImportSummary(
        row_count=parsed_file.row_count,
        new_client_count=new_client_count,
        new_animal_count=new_animal_count,
        existing_client_count=len(parsed_file.clients) - new_client_count,
        existing_animal_count=len(parsed_file.animals) - new_animal_count,
        problem_count=parsed_file.report.problem_count,
        problems=sorted(parsed_file.report.problems, key=lambda problem: problem.row_number),
    )


def _list_samples(parsed_file: ParsedFile) -> list[ImportSample]:
    animals_by_client: dict[ClientDraft | None, list[AnimalDraft]] = {
        client: [] for client in parsed_file.clients[:_SAMPLE_COUNT]
    }
    for animal in parsed_file.animals:
        if animal.client is None or animal.client in animals_by_client:
            animals_by_client.setdefault(animal.client, []).append(animal)
    return [
        ImportSample(
            client=ImportSampleClient.model_validate(client.build_attributes()) if client else None,
            animals=[
                ImportSampleAnimal.model_validate(animal.build_attributes())
                for animal in animals[:_SAMPLE_COUNT]
            ],
        )
        for client, animals in animals_by_client.items()
    ]
