import pytest

from faunaday.infrastructure.documents.responses import build_content_disposition


@pytest.mark.parametrize(
    ("file_stem", "expected_ascii_stem", "expected_encoded_stem"),
    [
        ("Zoë diary", "Zoe-diary", "Zo%C3%AB-diary"),
        ('../a"\r\nb;', "a-b", "a-b"),
        ("Му", "download", "%D0%9C%D1%83"),
        ("???", "download", "download"),
    ],
)
def test_file_name_keeps_only_letters_and_digits(
    file_stem, expected_ascii_stem, expected_encoded_stem
):
    assert build_content_disposition(file_stem, "pdf") == (
        f'attachment; filename="{expected_ascii_stem}.pdf"; '
        f"filename*=UTF-8''{expected_encoded_stem}.pdf"
    )
