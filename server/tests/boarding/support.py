from uuid import uuid4

from tests.infrastructure.documents.readers import read_first_sheet


def build_instant(day, clock_time):
    """Return a wall-clock time in Rome, in May 2027."""
    return f"2027-05-{day:02}T{clock_time}:00+02:00"


def send_command(http_client, stay, command, occurred_at=None):
    return http_client.post(f"/stays/{stay['id']}/{command}", json={"occurredAt": occurred_at})


def patch_stay(http_client, stay, **fields):
    return http_client.patch(f"/stays/{stay['id']}", json=fields)


def request_register(http_client, first_date="2027-05-01", last_date="2027-05-31", **parameters):
    defaults = {"from": first_date, "to": last_date, "format": "xlsx"}
    return http_client.get("/register", params={**defaults, **parameters})


def fetch_rows(http_client, **parameters):
    header, *rows = read_first_sheet(request_register(http_client, **parameters).content).values
    return [dict(zip(header, row, strict=True)) for row in rows]


def build_care_line(**fields):
    return {
        "id": str(uuid4()),
        "kind": "medicine",
        "name": "Insulin",
        "directions": "4 IU",
        "rounds": ["morning"],
        "confirmedAt": "2027-05-01T08:00:00Z",
        **fields,
    }
