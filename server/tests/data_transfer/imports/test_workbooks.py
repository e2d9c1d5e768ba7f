import io
from datetime import date
from zipfile import ZipFile

import pytest
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH
from openpyxl.xml.constants import SHARED_STRINGS

from faunaday.core.errors import ApiError
from faunaday.data_transfer.imports.files.limits import MAX_UNPACKED_BYTES
from tests.data_transfer.imports.support import (
    SHEET_PATH,
    build_workbook,
    edit_zip_entry,
    list_causes,
    list_values,
    parse_animal_column,
    parse_content,
    save_workbook,
    write_xlsx,
)

ROWS = [["Name", "Phone"], ["Ana Rossi", 7700900456]]
NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"


@pytest.mark.parametrize("epoch", [WINDOWS_EPOCH, MAC_EPOCH])
def test_date_cell_is_read_without_a_date_order(epoch):
    workbook = build_workbook([["Animal", "Born"], ["Pip", date(2021, 4, 3)]])
    workbook.epoch = epoch

    animals = parse_content(save_workbook(workbook)).animals

    assert list_values(animals, "birth_date") == [date(2021, 4, 3)]


def test_number_cell_with_three_decimals_is_not_ambiguous():
    animals = parse_animal_column("Weight (kg)", 1.234, write_file=write_xlsx).animals

    assert list_values(animals, "weight_kg") == [1.234]


def test_microchip_in_a_number_cell_keeps_every_digit():
    animals = parse_animal_column("Chip", 999000012345678, write_file=write_xlsx).animals

    assert list_values(animals, "microchip") == ["999000012345678"]


def test_rounded_microchip_in_a_number_cell_is_reported():
    parsed_file = parse_animal_column("Chip", 9.99e14, write_file=write_xlsx)

    assert list_causes(parsed_file) == ["damaged_microchip"]


def test_number_format_restores_a_leading_zero():
    workbook = build_workbook(ROWS)
    workbook.active["B2"].number_format = "00000000000"

    assert list_values(parse_content(save_workbook(workbook)).clients, "phone") == ["07700900456"]


def test_merged_owner_cell_applies_to_each_of_its_rows():
    workbook = build_workbook([["Owner", "Pet"], ["Ana", "Pip"], [None, "Nell"], ["Tom", "Otis"]])
    workbook.active.merge_cells("A2:A3")

    animals = parse_content(save_workbook(workbook)).animals

    assert list_values([animal.client for animal in animals], "first_name") == ["Ana", "Ana", "Tom"]


def test_cover_sheet_is_skipped():
    workbook = build_workbook(ROWS)
    workbook.create_sheet("Cover", 0).append(["Exported on Monday"])

    assert list_values(parse_content(save_workbook(workbook)).clients, "first_name") == ["Ana"]


def test_shared_string_is_read_from_its_formatted_runs():
    strings = (
        "<si><t>Name</t></si><si><r><t>A</t></r><r><rPr/><t>na</t></r>"
        '<rPh sb="0" eb="1"><t>x</t></rPh></si>'
    )
    rows = '<row><c t="s"><v>0</v></c></row><row><c t="s"><v>1</v></c></row>'
    sheet = f'<worksheet xmlns="{NAMESPACE}"><sheetData>{rows}</sheetData></worksheet>'
    override = f'<Override PartName="/xl/strings.xml" ContentType="{SHARED_STRINGS}"/><Override'
    content = edit_zip_entry(write_xlsx([]), SHEET_PATH, lambda _: sheet)
    content = edit_zip_entry(
        content, "[Content_Types].xml", lambda xml: xml.replace(b"<Override", override.encode(), 1)
    )
    output = io.BytesIO(content)
    with ZipFile(output, "a") as archive:
        archive.writestr("xl/strings.xml", f'<sst xmlns="{NAMESPACE}">{strings}</sst>')

    assert list_values(parse_content(output.getvalue()).clients, "first_name") == ["Ana"]


@pytest.mark.parametrize(
    ("edit_sheet", "expected_code"),
    [
        (lambda xml: xml + b" " * MAX_UNPACKED_BYTES, "workbook_too_large"),
        (lambda xml: b'<!DOCTYPE worksheet [<!ENTITY a "b">]>' + xml, "damaged_workbook"),
        (lambda xml: xml[:-40], "damaged_workbook"),
        (lambda xml: xml.replace(b'r="B2"', b'r="XFD2"'), "too_many_columns"),
        (lambda xml: xml.replace(b"<row", b"<a/>" * 1_000_000 + b"<row"), "workbook_too_large"),
    ],
    ids=["unpacked size", "DTD", "truncated", "distant column", "unknown elements"],
)
def test_invalid_sheet_is_rejected(edit_sheet, expected_code):
    content = edit_zip_entry(write_xlsx(ROWS), SHEET_PATH, edit_sheet)

    with pytest.raises(ApiError) as error:
        parse_content(content)

    assert error.value.body.code == expected_code


@pytest.mark.parametrize(
    ("stored_value", "expected"), [(b"1", True), (b"true", True), (b"0", False), (b"false", False)]
)
def test_boolean_cell_is_read_in_each_spelling(stored_value, expected):
    content = edit_zip_entry(
        write_xlsx([["Animal", "Neutered"], ["Pip", True]]),
        SHEET_PATH,
        lambda xml: xml.replace(b"<v>1</v>", b"<v>%s</v>" % stored_value),
    )

    assert list_values(parse_content(content).animals, "is_neutered") == [expected]


def test_escaped_carriage_return_is_a_line_break():
    animals = parse_animal_column("Notes", "Shy_x000D_\nBites", write_file=write_xlsx).animals

    assert list_values(animals, "notes") == ["Shy\nBites"]


def test_rows_outside_the_stated_dimensions_are_read():
    content = edit_zip_entry(write_xlsx(ROWS), SHEET_PATH, lambda xml: xml.replace(b"A1:B2", b"A1"))

    assert list_values(parse_content(content).clients, "phone") == ["7700900456"]


def test_deeply_nested_sheet_is_rejected_at_the_depth_limit():
    elements = b"<row>" * 1_000_000 + b"</row>" * 1_000_000 + b"</sheetData>"
    content = edit_zip_entry(
        write_xlsx(ROWS), SHEET_PATH, lambda xml: xml.replace(b"</sheetData>", elements)
    )

    with pytest.raises(ApiError) as error:
        parse_content(content)

    assert "max_depth" in str(error.value.__cause__)


def test_workbook_that_openpyxl_cannot_open_gets_instructions_to_save_it_again():
    content = edit_zip_entry(
        write_xlsx(ROWS), "xl/styles.xml", lambda xml: xml.replace(b"gray125", b"plaid")
    )

    with pytest.raises(ApiError) as error:
        parse_content(content)

    assert error.value.body.code == "damaged_workbook"
    assert "save it again as XLSX or CSV" in error.value.body.message
