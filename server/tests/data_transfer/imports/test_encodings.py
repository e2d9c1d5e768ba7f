import pytest

from tests.data_transfer.imports.support import fetch_items, fetch_preview, import_content


def write_client(name, encoding):
    return f"Name;Town\n{name};Ely\n".encode(encoding)


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Łucja Śliwa", "cp1250"),
        ("Łucja Śliwa", "iso8859_2"),
        ("Josef Šťastný", "cp1250"),
        ("Ольга Иванова", "cp1251"),
        ("Νίκος Παππάς", "cp1253"),
        ("Ayşe Yılmaz", "cp1254"),
        ("Zoë Brändli", "mac_roman"),
    ],
)
def test_choice_that_shows_the_name_imports_it(owner_client, name, encoding):
    content = write_client(name, encoding)
    choices = fetch_preview(owner_client, content)["encodingChoices"]
    [choice] = [choice for choice in choices if choice["sample"] == name]

    import_content(owner_client, content, encoding=choice["encoding"])

    [client] = fetch_items(owner_client, "/clients")
    assert f"{client['firstName']} {client['lastName']}" == name


@pytest.mark.parametrize(
    ("name", "encoding"), [("Ida Marsh", "cp1252"), ("Jiří", "utf-8"), ("Jiří", "utf-16")]
)
def test_unicode_file_has_no_choices(owner_client, name, encoding):
    assert fetch_preview(owner_client, write_client(name, encoding))["encodingChoices"] == []
