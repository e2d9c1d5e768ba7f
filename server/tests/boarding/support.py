def build_instant(day, clock_time):
    """Return a wall-clock time in Rome, in May 2027."""
    return f"2027-05-{day:02}T{clock_time}:00+02:00"


def send_command(http_client, stay, command, occurred_at=None):
    return http_client.post(f"/stays/{stay['id']}/{command}", json={"occurredAt": occurred_at})


def patch_stay(http_client, stay, **fields):
    return http_client.patch(f"/stays/{stay['id']}", json=fields)
