import pytest

from tests.infrastructure.documents.readers import read_first_sheet, read_pdf_text


@pytest.fixture
def buyer(create_litter, create_own_animal, create_animal, create_client):
    fields = {"litterId": create_litter(bornOn="2026-03-01")["id"], "birthDate": "2026-03-01"}
    client = create_client()
    create_own_animal(**fields, deceasedOn="2026-03-01", isStillborn=True)
    create_animal(**fields, clientId=client["id"], handedOverOn="2026-05-01", microchip="099000012")
    return client


def fetch_register_text(http_client):
    return read_pdf_text(http_client.get("/litter-register").content)


def test_pdf_has_the_microchip_and_the_buyer(owner_client, buyer):
    assert "099000012 Handed over 1 May 2026 Hannah Clarke" in fetch_register_text(owner_client)


@pytest.fixture
def former_owner(owner_client, buyer, create_client):
    [animal] = owner_client.get("/animals", params={"clientId": buyer["id"]}).json()["items"]
    body = {"clientId": create_client(firstName="Daniel")["id"]}
    owner_client.patch(f"/animals/{animal['id']}", json=body).raise_for_status()
    return buyer


def test_pdf_names_the_buyer_after_a_move(owner_client, former_owner):
    assert "1 May 2026 Hannah Clarke" in fetch_register_text(owner_client)


def test_pdf_omits_an_erased_buyer_after_a_move(owner_client, former_owner, erase_client):
    erase_client(former_owner["id"])

    assert "1 May 2026 Details erased" in fetch_register_text(owner_client)


def test_counts_include_the_animal_of_a_deleted_buyer(owner_client, buyer):
    owner_client.delete(f"/clients/{buyer['id']}")

    assert "2 born, 1 stillborn, 0 died, 1 living" in fetch_register_text(owner_client)


def test_spreadsheet_keeps_a_microchip_as_text(owner_client, buyer):
    response = owner_client.get("/litter-register", params={"format": "xlsx"})

    assert any("099000012" in row for row in read_first_sheet(response.content).values)
