"""Removes the GPS position from a photo, because it can identify a private address."""

from io import BytesIO
from typing import Any

from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile, get_sampling

from faunaday.records.media.image_memory import load_for_encoding

_EXIF_HEADER = b"Exif\x00\x00"


def remove_geotag(content: bytes) -> bytes:
    """Return content unchanged if it has no geotag. Otherwise re-encode its first frame."""
    with Image.open(BytesIO(content)) as image:
        if not _may_have_geotag(image, content):
            return content
        load_for_encoding(image, content)
        output = BytesIO()
        image.save(
            output,
            exif=_build_minimal_exif(image.getexif()),
            icc_profile=image.info.get("icc_profile"),
            **_get_encoder_options(image),
        )
        return output.getvalue()


def _may_have_geotag(image: Image.Image, content: bytes) -> bool:
    exif = image.getexif()
    xmp = image.info.get("xmp") or image.info.get("XML:com.adobe.xmp", "").encode()
    if ExifTags.IFD.GPSInfo in exif or b"gps" in xmp.lower():
        return True
    # Pillow skips a malformed EXIF block, and the metadata of an appended JPEG such as a depth map.
    parsed_block_count = 1 if exif else 0
    return isinstance(image, JpegImageFile) and (
        content.count(_EXIF_HEADER) > parsed_block_count or b"gpslatitude" in content.lower()
    )


def _build_minimal_exif(exif: Image.Exif) -> bytes:
    """Keep the orientation and the time. Copying every tag would fail if one is malformed."""
    minimal_exif = Image.Exif()
    if (orientation := exif.get(ExifTags.Base.Orientation, 0)) in range(1, 9):
        minimal_exif[ExifTags.Base.Orientation] = int(orientation)
    if isinstance(time_text := exif.get(ExifTags.Base.DateTime), str):
        minimal_exif[ExifTags.Base.DateTime] = time_text
    return minimal_exif.tobytes()


def _get_encoder_options(image: Image.Image) -> dict[str, Any]:
    if isinstance(image, JpegImageFile):
        # Equivalent to quality="keep", which rejects format=MPO.
        return {"format": "JPEG", "qtables": image.quantization, "subsampling": get_sampling(image)}
    # At its default speed, the AVIF encoder exceeds the upload's timeout.
    return {"format": image.format, "quality": 95, "speed": 10}
