from io import BytesIO

from openpyxl import load_workbook
from pypdf import PdfReader


def read_pdf_pages(content):
    return [page.extract_text() for page in PdfReader(BytesIO(content)).pages]


def read_pdf_text(content):
    """Return the text of all pages, with each run of whitespace replaced by one space."""
    return " ".join(" ".join(read_pdf_pages(content)).split())


def read_pdf_images(content):
    return [file.image for page in PdfReader(BytesIO(content)).pages for file in page.images]


def read_first_sheet(content):
    return load_workbook(BytesIO(content)).worksheets[0]
