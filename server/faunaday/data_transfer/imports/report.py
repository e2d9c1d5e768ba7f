from dataclasses import dataclass, field

from faunaday.data_transfer.imports.schemas import (
    ImportProblem,
    ImportProblemCause,
    ImportQuestion,
    ImportQuestionCode,
)

MAX_LISTED_PROBLEM_COUNT = 1000
_MAX_EXCERPT_LENGTH = 80


def create_excerpt(text: str) -> str:
    return text if len(text) <= _MAX_EXCERPT_LENGTH else text[:_MAX_EXCERPT_LENGTH] + "…"


@dataclass
class ImportReport:
    """The problems and questions that reading one file raises."""

    problem_count: int = 0
    problems: list[ImportProblem] = field(default_factory=list)
    questions: dict[ImportQuestionCode, ImportQuestion] = field(default_factory=dict)


@dataclass(frozen=True)
class SheetReport:
    """Adds to a report on behalf of one sheet. sheet_name is None if no other sheet is read."""

    report: ImportReport
    sheet_name: str | None

    def add_problem(
        self, row_number: int, cause: ImportProblemCause, value: str = "", header: str = ""
    ) -> None:
        self.report.problem_count += 1
        if len(self.report.problems) < MAX_LISTED_PROBLEM_COUNT:
            problem = ImportProblem(
                sheet_name=self.sheet_name,
                row_number=row_number,
                cause=cause,
                header=header,
                value=create_excerpt(value),
            )
            self.report.problems.append(problem)

    def add_question(self, row_number: int, code: ImportQuestionCode, value: str) -> None:
        if code not in self.report.questions:
            self.report.questions[code] = ImportQuestion(
                code=code, row_number=row_number, value=create_excerpt(value)
            )
