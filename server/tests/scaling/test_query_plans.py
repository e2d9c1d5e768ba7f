import pytest

from tests.fixtures.databases import requires_sqlite


@requires_sqlite
@pytest.mark.parametrize(
    "path_template",
    [
        "/animals/{animal_id}/history",
        "/history?from=2027-05-01T00:00:00Z&to=2027-06-01T00:00:00Z",
        "/appointments?from=2027-05-01T00:00:00Z&to=2027-06-01T00:00:00Z",
        "/appointments?animalId={animal_id}",
        "/stays?from=2027-05-01T00:00:00Z&to=2027-06-01T00:00:00Z",
        "/sessions?animalId={animal_id}",
    ],
)
def test_filtered_read_does_not_scan_the_organisation(
    capture_queries, app_database, animal_id, path_template
):
    queries = capture_queries(path_template.format(animal_id=animal_id))

    with app_database.engine.connect() as connection:
        full_scans = [
            step.detail
            for statement, parameters in queries
            # The plan of max() names a whole index, but only its last entry is read.
            if statement.startswith("SELECT") and not statement.startswith("SELECT max(")
            for step in connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters)
            if step.detail.endswith(("(org_id=?)", "(org_id=? AND sync_version>?)"))
        ]

    assert full_scans == []
