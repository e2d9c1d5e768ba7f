from faunaday.data_transfer.imports.schemas import ImportField

CLIENT_NAME_FIELDS = frozenset(
    {ImportField.FULL_NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME}
)
ANIMAL_NAME_FIELDS = frozenset({ImportField.ANIMAL_NAME, ImportField.ANIMAL_LIST})
NAME_FIELDS = CLIENT_NAME_FIELDS | ANIMAL_NAME_FIELDS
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
