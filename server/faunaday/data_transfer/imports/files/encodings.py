import re

from charset_normalizer import from_bytes

from faunaday.core.errors import UnsupportedMediaTypeError
from faunaday.data_transfer.imports.report import create_excerpt
from faunaday.data_transfer.imports.schemas import ImportEncoding, ImportEncodingChoice

# A byte that an encoding does not define becomes U+FFFD, or in ISO 8859 a control character.
_UNDEFINED = re.compile(r"[\x80-\x9f\ufffd]")
_MAX_TEXT_COUNT = 500
_MAX_SAMPLE_TEXT_COUNT = 3


def list_encodings(content: bytes) -> list[str]:
    """Return the file's Unicode encoding, or else every ImportEncoding that can decode it."""
    if match := from_bytes(content, cp_isolation=["utf_8", "utf_16"]).best():
        return ["utf_16" if match.encoding == "utf_16" else "utf_8_sig"]
    if b"\0" in content or content.startswith(b"%PDF"):
        raise UnsupportedMediaTypeError("unsupported_spreadsheet", "The file is not XLSX or text")
    return [
        name for name in ImportEncoding if not _UNDEFINED.search(content.decode(name, "replace"))
    ]


def build_encoding_choices(
    texts: list[str], text_encoding: str, encodings: list[str]
) -> list[ImportEncodingChoice]:
    """Show the texts that best tell encodings apart, once for each way that they can read."""
    candidates = [text.encode(text_encoding, "replace") for text in texts[:_MAX_TEXT_COUNT]]

    def group_encodings(sample: list[bytes]) -> dict[str, str]:
        encodings_by_reading: dict[str, str] = {}
        for encoding in encodings:
            parts = (create_excerpt(part.decode(encoding, "replace")) for part in sample)
            encodings_by_reading.setdefault(", ".join(parts), encoding)
        return encodings_by_reading

    sample: list[bytes] = []
    for candidate in sorted(candidates, key=lambda text: -len(group_encodings([text]))):
        if len(group_encodings([*sample, candidate])) > len(group_encodings(sample)):
            sample = [*sample, candidate][:_MAX_SAMPLE_TEXT_COUNT]
    return [
        ImportEncodingChoice(encoding=ImportEncoding(encoding), sample=reading)
        for reading, encoding in group_encodings(sample).items()
        if reading
    ]
