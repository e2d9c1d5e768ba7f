"""Removes the GPS position from a photo. It is often the home of a client or of a member."""

import re
import struct
import zlib
from io import BytesIO
from itertools import islice

from PIL import ExifTags, Image

_EXIF_HEADER = b"Exif\x00\x00"
_EMPTY_XMP = b'<x:xmpmeta xmlns:x="adobe:ns:meta/"/>'
_JPEG_METADATA_START = re.compile(
    rb"\xff\xe1(?P<length>..)(?P<header>Exif\x00\x00|http://ns\.adobe\.com/xap/1\.0/\x00)",
    re.DOTALL,
)
_MAX_JPEG_BLOCK_COUNT = 100


def remove_geotag(content: bytes) -> bytes:
    """Overwrite each metadata block that has a position. content is an image that Pillow decodes.

    A block keeps its length, so the offsets in the file stay valid and the picture is unchanged.
    """
    with Image.open(BytesIO(content)) as image:
        if image.format in ("JPEG", "MPO"):
            return _remove_jpeg_geotags(content)
        exif = image.getexif()
        replacements: dict[bytes, bytes] = {}
        if ExifTags.IFD.GPSInfo in exif:
            block = image.info.get("exif", b"").removeprefix(_EXIF_HEADER)
            replacements[block] = _build_minimal_exif(exif).ljust(len(block), b"\x00")
        block = image.info.get("xmp") or image.info.get("XML:com.adobe.xmp", "").encode()
        if b"gps" in block.lower():
            replacements[block] = _EMPTY_XMP.ljust(len(block))

        # A format may compress a block, or split it into segments.
        if not all(len(old) == len(new) and old in content for old, new in replacements.items()):
            return _encode_without_geotag(image)
        for old_block, new_block in replacements.items():
            content = content.replace(old_block, new_block)
        return _update_png_checksums(content) if replacements and image.format == "PNG" else content


def _remove_jpeg_geotags(content: bytes) -> bytes:
    """A phone may append further JPEGs, such as a depth map, each with its own metadata."""
    result = bytearray(content)
    for match in islice(_JPEG_METADATA_START.finditer(content), _MAX_JPEG_BLOCK_COUNT):
        start, end = match.end(), match.start("length") + int.from_bytes(match["length"])
        block = content[start:end]
        if match["header"] == _EXIF_HEADER:
            replacement = _find_exif_replacement(block)
        else:
            replacement = _EMPTY_XMP.ljust(len(block)) if b"gps" in block.lower() else None
        if replacement is not None:
            result[start:end] = replacement.ljust(len(block), b"\x00")[: len(block)]
    return bytes(result)


def _find_exif_replacement(block: bytes) -> bytes | None:
    """Return None if block has no position. A block that cannot be parsed is blanked."""
    exif = Image.Exif()
    try:
        exif.load(block)
        return _build_minimal_exif(exif) if ExifTags.IFD.GPSInfo in exif else None
    except (SyntaxError, struct.error):
        return b""


def _build_minimal_exif(exif: Image.Exif) -> bytes:
    """Keep the orientation and the time. Copying every tag would fail if one is malformed."""
    minimal_exif = Image.Exif()
    if (orientation := exif.get(ExifTags.Base.Orientation, 0)) in range(1, 9):
        minimal_exif[ExifTags.Base.Orientation] = int(orientation)
    if isinstance(time_text := exif.get(ExifTags.Base.DateTime), str):
        minimal_exif[ExifTags.Base.DateTime] = time_text
    return minimal_exif.tobytes().removeprefix(_EXIF_HEADER)


def _encode_without_geotag(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(
        output,
        image.format,
        exif=_EXIF_HEADER + _build_minimal_exif(image.getexif()),
        icc_profile=image.info.get("icc_profile"),
        quality=95,
        # At its default speed, the AVIF encoder needs longer than the upload's timeout.
        speed=10,
    )
    return output.getvalue()


def _update_png_checksums(content: bytes) -> bytes:
    """After the signature, each chunk is its data's length, its type, its data and a CRC."""
    source = BytesIO(content)
    parts = [source.read(8)]
    type_and_data = b""
    while type_and_data != b"IEND" and (length_field := source.read(4)):
        type_and_data = source.read(4 + int.from_bytes(length_field))
        source.read(4)
        parts += [length_field, type_and_data, zlib.crc32(type_and_data).to_bytes(4)]
    return b"".join([*parts, source.read()])
