import csv
import io
from datetime import date
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from faunaday.data_transfer.imports.parser import parse_file
from faunaday.data_transfer.imports.schemas import ImportOptions

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
TODAY = date(2027, 5, 3)
SHEET_PATH = "xl/worksheets/sheet1.xml"


def read_sample(file_name):
    return (SAMPLE_DIRECTORY / file_name).read_bytes()


def read_sample_rows(file_name):
    encoding, delimiter = ("cp1252", ";") if file_name == "excel-italian.csv" else ("utf-8", ",")
    text = read_sample(file_name).decode(encoding)
    return list(csv.reader(io.StringIO(text), delimiter=delimiter))


def write_csv(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def write_xlsx(rows):
    return save_workbook(build_workbook(rows))


def edit_zip_entry(content, path, edit_bytes):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            entry = source.read(name)
            target.writestr(name, edit_bytes(entry) if name == path else entry)
    return output.getvalue()


def parse_content(content, allows_own_animals=False, **options):
    return parse_file(
        content, ImportOptions(**options), allows_own_animals=allows_own_animals, today=TODAY
    )


def parse_rows(*rows, **options):
    return parse_content(write_csv(rows), **options)


def parse_animal_column(header, *cells, write_file=write_csv, **options):
    rows = [
        ["Ana Rossi", "ana@example.com", f"Pip {i}", "dog", cell] for i, cell in enumerate(cells)
    ]
    content = write_file([["Client", "Email", "Animal", "Species", header], *rows])
    return parse_content(content, **options)


def list_values(drafts, attribute):
    return [draft.build_attributes()[attribute] for draft in drafts]


def list_causes(parsed_file):
    return [problem.cause for problem in parsed_file.report.problems]


def describe_records(parsed_file):
    return (
        [client.build_attributes() for client in parsed_file.clients],
        [
            (parsed_file.clients.index(animal.client), animal.build_attributes())
            for animal in parsed_file.animals
        ],
    )


def post_import(http_client, content, path="/imports", **options):
    return http_client.post(path, files={"file": ("clients", content)}, data=options)


def import_content(http_client, content, **options):
    response = post_import(http_client, content, **options)
    assert response.status_code == 201, response.text
    return response.json()


def fetch_preview(http_client, content, **options):
    response = post_import(http_client, content, "/imports/preview", **options)
    assert response.status_code == 200, response.text
    return response.json()


def fetch_items(http_client, path):
    return http_client.get(path, params={"limit": 500}).json()["items"]


def count_records(http_client):
    return len(fetch_items(http_client, "/clients")), len(fetch_items(http_client, "/animals"))
