from datetime import date
from functools import partial

from hypothesis import given, settings
from hypothesis import strategies as st

from faunaday.core.errors import ApiError
from faunaday.records.animals.schemas import AnimalCreate
from faunaday.records.clients.schemas import ClientCreate
from tests.data_transfer.imports.support import (
    SHEET_PATH,
    edit_zip_entry,
    parse_content,
    read_sample,
    read_sample_rows,
    write_csv,
    write_xlsx,
)

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)

ATTRIBUTES = ["first_name", "last_name", "phone", "name", "species", "birth_date", "weight_kg"]
LANGUAGES = [
    ("First name,Surname,Mobile,Pet,Species,DOB,Weight (kg)", {"dog": "Canine", "cat": "Cat"}),
    ("Nome,Cognome,Telefono,Animale,Specie,Nato il,Peso kg", {"dog": "Cane", "cat": "Gatto"}),
    ("Prénom,Nom,Téléphone,Animal,Espèce,Né le,Poids (kg)", {"dog": "Chien", "cat": "Chat"}),
    ("Vorname,Name,Handy,Tier,Tierart,Geboren,Gewicht in kg", {"dog": "Hund", "cat": "Katze"}),
    ("Nombre,Apellidos,Móvil,Mascota,Especie,Nacimiento,Kg", {"dog": "Perro", "cat": "Gato"}),
]
DATE_FORMATS = [
    ("%Y-%m-%d", None),
    ("%d %b %Y", None),
    ("%d/%m/%Y", "dmy"),
    ("%d.%m.%y", "dmy"),
    ("%m/%d/%Y", "mdy"),
]
REJECTION_CODES = {
    "damaged_workbook",
    "empty_spreadsheet",
    "malformed_row",
    "too_many_columns",
    "unsupported_spreadsheet",
    "workbook_too_large",
}
CLEAN_ROWS = read_sample_rows("clean.csv")
CLEAN_WORKBOOK = write_xlsx(CLEAN_ROWS)

names = st.sampled_from(
    ["Zoë", "Niccolò", "D'Avanzo", "van der Berg", "Núñez", "Weiß", "Anne-Marie", 'Jo "JJ" Reid']
)
animals = st.fixed_dictionaries(
    {
        "name": names,
        "species": st.sampled_from(["dog", "cat"]),
        "birth_date": st.dates(date(1995, 1, 1), date(2025, 12, 31)),
        "weight_kg": st.integers(1, 9000).map(lambda hundredths: hundredths / 100),
    }
)
clients = st.fixed_dictionaries(
    {
        "first_name": names,
        "last_name": names,
        "phone": st.integers(0, 999).map(lambda number: f"07700900{number:03}"),
        "animals": st.lists(animals, min_size=1, max_size=3, unique_by=lambda row: row["name"]),
    }
)
csv_writers = st.builds(
    partial,
    st.just(write_csv),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    delimiter=st.sampled_from(",;\t"),
)
file_styles = st.fixed_dictionaries(
    {
        "language": st.sampled_from(LANGUAGES),
        "date_format": st.sampled_from(DATE_FORMATS),
        "decimal_separator": st.sampled_from(".,"),
        "change_case": st.sampled_from([str, str.upper, str.lower]),
        "column_order": st.permutations(ATTRIBUTES),
        "title_rows": st.sampled_from([[], [["Client list 2026"], []]]),
        "write_file": csv_writers | st.just(write_xlsx),
    }
)
# Each is (relative offset, deleted length, inserted bytes).
byte_edits = st.lists(
    st.tuples(st.integers(0, 1000), st.integers(0, 20), st.binary(max_size=8)),
    min_size=1,
    max_size=3,
)


def write_styled_file(records, style):
    headers, species_names = style["language"]
    rows = [dict(zip(ATTRIBUTES, style["change_case"](headers).split(","), strict=True))]
    rows += [
        {
            **record,
            "species": style["change_case"](species_names[record["species"]]),
            "birth_date": record["birth_date"].strftime(style["date_format"][0]),
            "weight_kg": str(record["weight_kg"]).replace(".", style["decimal_separator"]),
        }
        for record in records
    ]
    cells = [[row[name] for name in style["column_order"]] for row in rows]
    return style["write_file"](style["title_rows"] + cells)


def apply_edits(content, edits):
    for relative_offset, deleted_length, inserted_bytes in edits:
        offset = len(content) * relative_offset // 1000
        content = content[:offset] + inserted_bytes + content[offset + deleted_length :]
    return content


def assert_rejected_or_valid(content):
    try:
        parsed_file = parse_content(content)
    except ApiError as error:
        assert error.body.code in REJECTION_CODES  # noqa: PT017 (either outcome is acceptable)
        return
    for schema, drafts in (ClientCreate, parsed_file.clients), (AnimalCreate, parsed_file.animals):
        for draft in drafts:
            attributes = draft.build_attributes()
            del attributes["id"]
            assert schema(**attributes).model_dump(exclude_unset=True) == attributes


@seeded
@given(st.lists(clients, min_size=1, max_size=5, unique_by=lambda row: row["phone"]), file_styles)
def test_random_clients_in_a_random_style_are_read_back(expected_clients, style):
    records = [{**client, **animal} for client in expected_clients for animal in client["animals"]]

    parsed_file = parse_content(
        write_styled_file(records, style), date_order=style["date_format"][1]
    )

    parsed_records = [
        animal.client.build_attributes() | animal.build_attributes()
        for animal in parsed_file.animals
    ]
    assert len(parsed_file.clients) == len(expected_clients)
    assert [[record[name] for name in ATTRIBUTES] for record in parsed_records] == [
        [record[name] for name in ATTRIBUTES] for record in records
    ]


@seeded
@given(st.sampled_from([read_sample("clean.csv"), CLEAN_WORKBOOK]), byte_edits)
def test_damaged_file_is_rejected_or_gives_valid_records(content, edits):
    assert_rejected_or_valid(apply_edits(content, edits))


@seeded
@given(
    st.sampled_from([SHEET_PATH, "xl/styles.xml", "xl/workbook.xml", "xl/_rels/workbook.xml.rels"]),
    byte_edits,
)
def test_damaged_workbook_part_is_rejected_or_gives_valid_records(path, edits):
    assert_rejected_or_valid(
        edit_zip_entry(CLEAN_WORKBOOK, path, partial(apply_edits, edits=edits))
    )


@seeded
@given(st.lists(st.text() | st.text("0123456789.,/-e+ kg"), min_size=12, max_size=12))
def test_arbitrary_cells_give_records_that_the_api_accepts(cells):
    assert_rejected_or_valid(write_csv([*CLEAN_ROWS, cells]))
