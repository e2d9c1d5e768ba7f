import tempfile
from datetime import date, datetime, time
from io import BytesIO
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from faunaday.infrastructure.documents.spreadsheet import Sheet, SheetColumn, render_spreadsheet
from tests.infrastructure.documents.readers import read_first_sheet


def render_single_value(value):
    return read_first_sheet(render_spreadsheet([Sheet("Data", [SheetColumn("Value")], [[value]])]))


@pytest.mark.parametrize(
    "text", ["=1+1", "#N/A", "007", "Мурка", "Sun & Moon <2>", "Morning\nEvening", "<r>a & b</r>"]
)
def test_text_stays_text(text):
    cell = render_single_value(text)["A2"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_text_that_looks_like_a_character_escape_is_escaped():
    assert unescape(render_single_value("photo_x0041_.jpg")["A2"].value) == "photo_x0041_.jpg"


def test_characters_that_xml_forbids_are_escaped():
    assert unescape(render_single_value("a\x07b\uffffc")["A2"].value) == "a\x07b\uffffc"


@pytest.mark.parametrize("value", [date(2027, 5, 5), time(8, 4)])
def test_dates_and_times_are_typed_cells(value):
    assert render_single_value(value)["A2"].is_date


def test_aware_datetime_is_written_as_its_wall_clock_time():
    value = datetime(2027, 5, 5, 8, 4, tzinfo=ZoneInfo("Europe/Rome"))

    assert render_single_value(value)["A2"].value.isoformat() == "2027-05-05T08:04:00"


@pytest.mark.parametrize("value", [0, 12.5, True, False])
def test_numbers_and_booleans_keep_their_type(value):
    assert repr(render_single_value(value)["A2"].value) == repr(value)


def test_empty_value_does_not_shift_later_columns():
    sheet = Sheet("Data", [SheetColumn("Breed"), SheetColumn("Name")], [[None, "Biscuit"]])

    assert read_first_sheet(render_spreadsheet([sheet]))["B2"].value == "Biscuit"


def test_streaming_reader_finds_every_row():
    content = render_spreadsheet([Sheet("Data", [SheetColumn("Name")], [["Biscuit"], ["Miso"]])])

    worksheet = load_workbook(BytesIO(content), read_only=True).active

    assert list(worksheet.values) == [("Name",), ("Biscuit",), ("Miso",)]


def test_header_row_is_frozen():
    assert render_single_value(1).freeze_panes == "A2"


def test_failing_row_source_leaves_no_temporary_file(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    def generate_rows():
        yield ["Biscuit"]
        raise InterruptedError

    with pytest.raises(InterruptedError):
        render_spreadsheet([Sheet("Data", [SheetColumn("Name")], generate_rows())])

    assert list(tmp_path.iterdir()) == []
