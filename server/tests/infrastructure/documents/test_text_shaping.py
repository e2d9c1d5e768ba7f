from faunaday.infrastructure.documents.font_selection import REGULAR_FONT, split_into_runs
from faunaday.infrastructure.documents.text_shaping import shape_text


def test_devanagari_sign_i_moves_before_its_consonant():
    assert shape_text("किरण") == "\N{DEVANAGARI VOWEL SIGN I}करण"


def test_hebrew_phrase_is_reversed_within_its_line():
    assert shape_text("Dr אב גד, 12") == "Dr דג בא, 12"


def test_arabic_letters_take_their_joined_forms():
    assert shape_text("بات") == (
        "\N{ARABIC LETTER TEH ISOLATED FORM}"
        "\N{ARABIC LETTER ALEF FINAL FORM}"
        "\N{ARABIC LETTER BEH INITIAL FORM}"
    )


def test_thai_tone_mark_is_raised_only_above_a_vowel():
    runs = split_into_runs("ที่แก้ว", REGULAR_FONT)

    assert [run.text for run in runs if run.is_raised] == ["\N{THAI CHARACTER MAI EK}"]
