"""Decides what each column holds, from its header's words, its values and the other columns."""

from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field

from faunaday.data_transfer.imports.field_rules import FIELD_RULES, NOTES_SCORE, FieldRule
from faunaday.data_transfer.imports.fields import (
    CLIENT_NAME_FIELDS,
    NAME_FIELDS,
    REFERENCE_FIELDS,
    REPEATABLE_FIELDS,
    get_subject,
)
from faunaday.data_transfer.imports.files.table import Table
from faunaday.data_transfer.imports.headers import Header, Subject, parse_header
from faunaday.data_transfer.imports.schemas import ImportField
from faunaday.data_transfer.imports.values.kinds import measure_value_kinds
from faunaday.data_transfer.imports.values.text import is_blank

# Readings whose scores differ by less than this are offered to the user.
_CLOSE_SCORE_DIFFERENCE = 1
_PASS_COUNT = 3
# A header with one of these is about that subject: "Vet phone" is not the client's phone.
_EXCLUSIVE_TERMS = frozenset({"emergency", "vet", "vaccine", "dam", "sire", "notes", "unrelated"})


@dataclass(eq=False)
class ColumnReading:
    index: int
    header: Header
    value_shares: dict[str, float]
    # Which animal of the row it describes: the header's number, or else its occurrence.
    animal_number: int
    # The rules that fit the header, each with the count of header words outside its terms.
    rules: list[tuple[FieldRule, int]]
    close_fields: list[ImportField] = field(default_factory=list)
    field: ImportField = ImportField.NOTES


def choose_fields(table: Table, chosen_fields: Mapping[int, ImportField]) -> list[ColumnReading]:
    """Return a reading for each column. chosen_fields are the user's, by column index."""
    readings = []
    occurrences = Counter[Header]()
    for index, header in enumerate(map(parse_header, table.headers)):
        occurrences[header] += 1
        texts = [row.cells[index] for row in table.rows if not is_blank(row.cells[index])]
        shares, number = measure_value_kinds(texts), header.number or occurrences[header]
        readings.append(ColumnReading(index, header, shares, number, _list_rules(header)))
        readings[-1].field = chosen_fields.get(index, ImportField.NOTES)
    sheet_subject = parse_header(table.name).subject

    def get_max_score(reading: ColumnReading) -> float:
        return max(_score_fields(reading, [], sheet_subject).values())

    # Columns are assigned in descending score. Each later pass uses the other columns' fields.
    for reading in sorted(readings, key=get_max_score, reverse=True) * _PASS_COUNT:
        other_readings = [
            other for other in readings if other is not reading and other.value_shares
        ]
        scores = _score_fields(reading, other_readings, sheet_subject)
        fields = sorted(scores, key=scores.__getitem__, reverse=True)
        reading.field = chosen_fields.get(reading.index, fields[0])
        min_score = scores[fields[0]] - _CLOSE_SCORE_DIFFERENCE
        reading.close_fields = [field for field in fields if scores[field] > min_score]
    return readings


def _list_rules(header: Header) -> list[tuple[FieldRule, int]]:
    rules = []
    for rule in FIELD_RULES:
        terms = {"client", "animal", *rule.required_terms.split(), *rule.optional_terms.split()}
        other_words = [word for word in header.words if terms.isdisjoint(word.terms)]
        if (
            header.terms.issuperset(rule.required_terms.split())
            and {header.subject, get_subject(rule.field)} != {"client", "animal"}
            and not any(word.terms & _EXCLUSIVE_TERMS for word in other_words)
        ):
            rules.append((rule, len(other_words)))
    return rules


def _score_fields(
    reading: ColumnReading, other_readings: list[ColumnReading], sheet_subject: Subject | None
) -> dict[ImportField, float]:
    is_about_client = reading.header.subject == "client"
    scores: dict[ImportField, float] = {
        ImportField.CLIENT_NOTES if is_about_client else ImportField.NOTES: NOTES_SCORE
    }
    for rule, other_word_count in reading.rules:
        score = _score_rule(rule, other_word_count, reading, other_readings, sheet_subject)
        scores[rule.field] = max(score, scores.get(rule.field, score))
    return scores


def _score_rule(
    rule: FieldRule,
    other_word_count: int,
    reading: ColumnReading,
    other_readings: list[ColumnReading],
    sheet_subject: Subject | None,
) -> float:
    fields = {other.field for other in other_readings}
    if rule.related_fields and fields.isdisjoint(rule.related_fields):
        return 0
    subject = get_subject(rule.field)

    # The header's words.
    score = rule.base_score - other_word_count * (5.5 if rule.is_generic else 3)
    if subject and reading.header.subject:
        score += 2

    # The values.
    for kind, value_score in rule.value_scores.items():
        score += value_score * reading.value_shares.get(kind, 0)

    # The other columns.
    is_plain_name = rule.required_terms == "name"
    is_explicit = bool(rule.required_terms) and not is_plain_name and other_word_count == 0
    may_repeat = is_explicit and rule.field in REPEATABLE_FIELDS
    if not may_repeat and any(
        _supplies_same_field(rule, reading, other) for other in other_readings
    ):
        score -= 8
    if reading.header.subject:
        return score

    subject_fields = {field for field in fields if get_subject(field) == subject}
    has_subject = bool(subject_fields - {ImportField.CLIENT_REFERENCE}) or subject == sheet_subject
    left_subjects = _list_subjects(other for other in other_readings if other.index < reading.index)
    right_subjects = _list_subjects(
        other for other in other_readings if other.index > reading.index
    )
    if is_plain_name and has_subject:
        # "Name" belongs to the subject that surrounds it and has no name yet.
        for adjacent_subject in left_subjects[-1:] + right_subjects[:1]:
            score += 0.75 if adjacent_subject == subject else -0.75
        score += 2.75 if subject_fields.isdisjoint(NAME_FIELDS) else 0
    elif is_plain_name and subject == "animal" and fields.isdisjoint(CLIENT_NAME_FIELDS):
        score -= 4
    elif rule.field in REFERENCE_FIELDS and reading.index == 0:
        # A sheet's own id usually comes first.
        score += 4
    elif rule.field in (ImportField.SEX, ImportField.BIRTH_DATE):
        # People have these too.
        score -= 0 if has_subject else 4
        if set(left_subjects) == {"client"}:
            score -= 8 if rule.field in fields else 2
    return score


def _supplies_same_field(rule: FieldRule, reading: ColumnReading, other: ColumnReading) -> bool:
    """Whether other already supplies the rule's field for the same client or animal."""
    if get_subject(rule.field) == "animal" and reading.animal_number != other.animal_number:
        return False
    if rule.field == ImportField.ANIMAL_LIST:
        return other.field in (ImportField.ANIMAL_NAME, ImportField.ANIMAL_REFERENCE)
    if rule.field == ImportField.ANIMAL_NAME and other.field == ImportField.ANIMAL_LIST:
        return reading.header.subject is None
    return other.field == rule.field


def _list_subjects(readings: Iterable[ColumnReading]) -> list[Subject]:
    return [subject for reading in readings if (subject := get_subject(reading.field))]
