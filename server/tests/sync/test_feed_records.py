from faunaday.read_schemas.collections import COLLECTIONS


def test_only_appointment_items_are_not_a_column():
    """The feed reads columns, so it would omit a field that is a property or a relationship."""
    assert [
        (collection.name, field_name)
        for collection in COLLECTIONS
        for field_name in collection.read_schema.model_fields
        if field_name not in collection.model.__table__.columns
    ] == [("appointments", "items")]
