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


class ImportReport:
    """Collects the problems and questions that reading one file raises."""

    def __init__(self) -> None:
        self.problem_count = 0
        self.problems: list[ImportProblem] = []
        self.questions: dict[ImportQuestionCode, ImportQuestion] = {}

    def add_problem(
        self, row_number: int, cause: ImportProblemCause, value: str = "", header: str = ""
    ) -> None:
        self.problem_count += 1
        if len(self.problems) < MAX_LISTED_PROBLEM_COUNT:
            self.problems.append(
                ImportProblem(
                    row_number=row_number, cause=cause, header=header, value=create_excerpt(value)
                )
            )

    def add_question(self, row_number: int, code: ImportQuestionCode, value: str) -> None:
        if code not in self.questions:
            self.questions[code] = ImportQuestion(
                code=code, row_number=row_number, value=create_excerpt(value)
            )
