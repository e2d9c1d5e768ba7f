from tests.requests import patch_organisation, post_record


def set_billing_enabled(http_client, is_enabled):
    modules = ["billing"] if is_enabled else []
    return patch_organisation(http_client, modules=modules, changedKeys={"modules": ["billing"]})


def patch_appointment(http_client, appointment, **fields):
    response = http_client.patch(f"/appointments/{appointment['id']}", json=fields)
    return response.raise_for_status().json()


def post_payment(http_client, client_id, amount_minor, **fields):
    body = {"clientId": client_id, "amountMinor": amount_minor, "method": "card", **fields}
    return post_record(http_client, "/payments", **body)


def post_charge(http_client, client_id, amount_minor, **fields):
    body = {"clientId": client_id, "amountMinor": amount_minor, "description": "Wormer", **fields}
    return post_record(http_client, "/charges", **body)


def void_entry(http_client, path, entry, reason="Entered twice"):
    response = http_client.post(f"{path}/{entry['id']}/void", json={"reason": reason})
    return response.raise_for_status().json()


def fetch_charges(http_client):
    return http_client.get("/charges").raise_for_status().json()["items"]


def fetch_unvoided_amounts(http_client):
    return [row["amountMinor"] for row in fetch_charges(http_client) if row["voidedAt"] is None]


def fetch_balance(http_client, client_id):
    return http_client.get(f"/clients/{client_id}").json()["balanceMinor"]
