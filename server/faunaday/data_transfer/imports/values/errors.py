from faunaday.data_transfer.imports.schemas import ImportProblemCause


class UnreadableValueError(ValueError):
    """The cell is reported and kept in the notes. fallback, if any, is stored in its field."""

    def __init__(self, cause: ImportProblemCause, fallback: object = None) -> None:
        super().__init__(f"The value is unreadable: cause={cause}")
        self.cause = cause
        self.fallback = fallback
