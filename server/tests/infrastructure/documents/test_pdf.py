from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import ExifTags, Image

from faunaday.core.fields import LINE_MAX_LENGTH
from faunaday.core.formats import Formats
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.pdf_photos import Photo
from faunaday.infrastructure.documents.tables import Column
from tests.infrastructure.documents.readers import read_pdf_images, read_pdf_pages, read_pdf_text

LETTERHEAD = Letterhead("Meadow Kennels", "4 Mill Lane", Formats("Europe/Rome"))
LITERAL_TEXTS = [
    "Łucja Żmuda",
    "Мурка",
    "Sun & Moon <2>",
    "<b>bold</b> &amp;",
    "Ζήνων → 5 µg",
    "张伟 and 陳美麗",
    "山田さくら（柴犬）",
    "김민준",
    "สมชาย",
    "राहुल",
]


@pytest.fixture
def document():
    return PdfDocument(LETTERHEAD, title="Stay diary")


def test_first_page_starts_with_letterhead_and_title(document):
    assert read_pdf_text(document.render_pdf()).startswith("Meadow Kennels 4 Mill Lane Stay diary")


@pytest.mark.parametrize("text", LITERAL_TEXTS)
def test_paragraph_text_reads_back_unchanged(document, text):
    document.add_text(text)

    assert text in read_pdf_text(document.render_pdf())


@pytest.mark.parametrize("text", LITERAL_TEXTS)
def test_table_text_reads_back_unchanged(document, text):
    document.add_table([Column("Name")], [[text]])

    assert text in read_pdf_text(document.render_pdf())


def test_line_breaks_are_kept(document):
    document.add_labelled_text("Food", "Morning\nEvening")

    assert "Food\nMorning\nEvening" in read_pdf_pages(document.render_pdf())[0]


def test_unsupported_letter_is_marked(document):
    document.add_text("aகb")

    assert "a\N{REPLACEMENT CHARACTER}b" in read_pdf_text(document.render_pdf())


def test_footer_explains_an_unsupported_letter(document):
    document.add_table([Column("Name")], [["aகb"]])

    assert "a letter that could not be printed" in read_pdf_text(document.render_pdf())


def test_section_longer_than_a_page_keeps_all_its_text(document):
    document.add_section("Findings", "walked " * 2000)

    assert read_pdf_text(document.render_pdf()).count("walked") == 2000


def test_every_page_is_numbered(document):
    document.add_text("line\n" * 80)

    first_page, second_page = read_pdf_pages(document.render_pdf())

    assert "Page 1 of 2" in first_page
    assert "Page 2 of 2" in second_page


def test_table_header_repeats_once_on_every_page(document):
    document.add_table([Column("Animal")], [["Biscuit"]] * 80)

    assert [page.count("Animal") for page in read_pdf_pages(document.render_pdf())] == [1, 1, 1]


@pytest.mark.parametrize("line_count", [2, 4, 11, 40])
def test_table_header_repeats_for_any_row_height(document, line_count):
    document.add_table([Column("Animal")], [["Biscuit\n" * line_count]] * 30)

    assert {page.count("Animal") for page in read_pdf_pages(document.render_pdf())} == {1}


@pytest.mark.parametrize("line_count", [59, 61, 122])
def test_row_of_about_a_page_height_keeps_all_its_lines(document, line_count):
    document.add_table([Column("Date"), Column("Notes")], [["5 May", "walked\n" * line_count]] * 3)

    assert read_pdf_text(document.render_pdf()).count("walked") == 3 * line_count


def test_row_longer_than_a_page_keeps_all_its_text(document):
    document.add_table([Column("Date"), Column("Notes")], [["5 May", "walked " * 2000]])

    assert read_pdf_text(document.render_pdf()).count("walked") == 2000


def test_text_wider_than_its_column_wraps_between_words(document):
    document.add_table([Column("Breed"), Column("Notes", 7)], [["Labrador Retriever", ""]])

    assert "Labrador\nRetriever" in read_pdf_pages(document.render_pdf())[0]


def test_word_wider_than_its_column_is_broken(document):
    document.add_table([Column("Notes")], [["W" * 300]])

    lines = read_pdf_pages(document.render_pdf())[0].splitlines()

    assert sum(line.count("W") for line in lines) == 300
    assert max(line.count("W") for line in lines) < 60


def test_longest_single_line_value_fits_in_a_fact(document):
    document.add_facts([("Address", "W" * LINE_MAX_LENGTH)], column_count=4)

    assert read_pdf_text(document.render_pdf()).count("W") == LINE_MAX_LENGTH


def test_photo_is_rotated_upright(document, tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (400, 300)).save(tmp_path / "photo.jpg", exif=exif)

    document.add_photos([Photo(tmp_path / "photo.jpg")])

    assert [image.size for image in read_pdf_images(document.render_pdf())] == [(300, 400)]


def test_missing_photo_is_replaced_by_a_note(document, tmp_path):
    document.add_photos([Photo(tmp_path / "missing.jpg")])

    assert "This photo could not be included." in read_pdf_text(document.render_pdf())


def test_concurrent_documents_keep_their_own_text():
    titles = [f"{text} {index}" for index in range(8) for text in LITERAL_TEXTS]

    with ThreadPoolExecutor(8) as executor:
        files = executor.map(lambda text: PdfDocument(LETTERHEAD, title=text).render_pdf(), titles)

    assert all(title in read_pdf_text(file) for title, file in zip(titles, files, strict=True))
