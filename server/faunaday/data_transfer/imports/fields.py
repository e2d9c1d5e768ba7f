from faunaday.data_transfer.imports.headers import Subject
from faunaday.data_transfer.imports.schemas import ImportField

CLIENT_NAME_FIELDS = frozenset(
    {ImportField.FULL_NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME}
)
NAME_FIELDS = CLIENT_NAME_FIELDS | {ImportField.ANIMAL_NAME, ImportField.ANIMAL_LIST}
NOTE_FIELDS = frozenset({ImportField.NOTES, ImportField.CLIENT_NOTES, ImportField.ANIMAL_NOTES})
# Several columns of one of these are joined: a street, a town and a postcode are one address.
LINE_FIELDS = frozenset(
    {
        ImportField.ADDRESS,
        ImportField.EMERGENCY_CONTACT,
        ImportField.ALERT_TEXT,
        ImportField.VET_CONTACT,
    }
)
VACCINE_FIELDS = frozenset(field for field in ImportField if field.startswith("vaccine_"))
REFERENCE_FIELDS = frozenset(field for field in ImportField if field.endswith("_reference"))
DATE_FIELDS = frozenset(field for field in ImportField if field.endswith(("_on", "_date")))
REPEATABLE_FIELDS = (LINE_FIELDS | NOTE_FIELDS | VACCINE_FIELDS) | {
    ImportField.LAST_NAME,
    ImportField.PHONE,
    ImportField.EMAIL,
    ImportField.ACCEPTS_REMINDERS,
    ImportField.IS_NEUTERED,
    ImportField.DECEASED_ON,
    ImportField.IGNORED,
}

CLIENT_FIELDS = CLIENT_NAME_FIELDS | {
    ImportField.PHONE,
    ImportField.EMAIL,
    ImportField.ADDRESS,
    ImportField.EMERGENCY_CONTACT,
    ImportField.ACCEPTS_REMINDERS,
    ImportField.CLIENT_NOTES,
    ImportField.CLIENT_REFERENCE,
}
ANIMAL_FIELDS = frozenset(ImportField) - CLIENT_FIELDS - {ImportField.NOTES, ImportField.IGNORED}


def get_subject(field: ImportField) -> Subject | None:
    if field in CLIENT_FIELDS:
        return "client"
    return "animal" if field in ANIMAL_FIELDS else None
