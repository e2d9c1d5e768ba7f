import pytest


@pytest.mark.parametrize(
    "path_template",
    [
        "/sync/changes",
        "/history?from=2027-05-01T00:00:00Z&to=2027-06-01T00:00:00Z",
        "/animals/{animal_id}/history",
        "/animals/{animal_id}/pdf",
        "/appointments",
        "/boxes",
        "/clients",
        "/diary-entries",
        "/health-records",
        "/media",
        "/sessions",
        "/stays",
        "/treatment-plans",
        "/visit-reports",
        "/weight-entries",
    ],
)
def test_query_count_does_not_grow_with_rows(capture_queries, add_visits, animal_id, path_template):
    path = path_template.format(animal_id=animal_id)
    add_visits(1)
    expected_count = len(capture_queries(path))

    add_visits(2)

    assert len(capture_queries(path)) == expected_count
