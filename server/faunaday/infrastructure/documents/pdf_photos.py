from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from reportlab import platypus

_MAX_SOURCE_PIXEL_COUNT = 64_000_000
_PIXELS_PER_POINT = 3


@dataclass(frozen=True)
class Photo:
    path: Path
    caption: str | None = None


def load_photo(path: Path, *, max_width: float, max_height: float) -> platypus.Image | None:
    """Return the photo upright, reduced and without metadata, or None if it cannot be decoded."""
    max_pixels = round(max(max_width, max_height) * _PIXELS_PER_POINT)
    try:
        with Image.open(path) as source:
            if source.width * source.height > _MAX_SOURCE_PIXEL_COUNT:
                return None
            source.thumbnail((max_pixels, max_pixels))
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return None

    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=82)
    output.seek(0)
    scale = min(max_width / image.width, max_height / image.height)
    return platypus.Image(output, image.width * scale, image.height * scale, hAlign="LEFT")
