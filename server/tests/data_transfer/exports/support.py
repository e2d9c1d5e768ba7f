from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook

from faunaday.data_transfer.exports.archive import WORKBOOK_PATH


def download_archive(http_client):
    response = http_client.get("/export")
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def read_workbook(archive):
    return load_workbook(BytesIO(archive.read(WORKBOOK_PATH)))


def read_sheet(archive, title):
    headers, *rows = read_workbook(archive)[title].values
    return [dict(zip(headers, row, strict=True)) for row in rows]


def list_media_paths(archive):
    return [path for path in archive.namelist() if path.startswith("Media/")]
