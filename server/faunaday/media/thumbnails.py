from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from faunaday.core.errors import ContentTooLargeError, UnsupportedMediaTypeError

THUMBNAIL_SIZE = (640, 640)
MAX_DECODED_PIXELS = 50_000_000
_DECODERS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "BMP")


def create_thumbnail(source: BinaryIO) -> bytes:
    """Return an upright JPEG that has none of the source's metadata."""
    try:
        with Image.open(source, formats=_DECODERS) as image:
            scaled_image = _scale_image(image)
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("image_too_large", str(error)) from error
    # Pillow's decoders and its EXIF parser report damaged input with many exception types.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError, TypeError) as error:
        raise UnsupportedMediaTypeError(
            "unsupported_media_type", "The image cannot be decoded"
        ) from error

    # A new image has no EXIF or XMP data, and so no location.
    thumbnail = Image.new("RGB", scaled_image.size, "white")
    thumbnail.paste(scaled_image, mask=scaled_image)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=82)
    return output.getvalue()


def _scale_image(image: Image.Image) -> Image.Image:
    # Lets a JPEG decode at a fraction of its size. Other formats ignore it.
    image.draft("RGB", THUMBNAIL_SIZE)
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise ContentTooLargeError(
            "image_too_large",
            f"size={image.width}x{image.height} exceeds max_pixels={MAX_DECODED_PIXELS}",
        )
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # Converting would clip a 16-bit image, such as a radiograph, to white.
        image = image.point(lambda level: level / 256)
    scaled_image = image.convert("RGBA")
    scaled_image.thumbnail(THUMBNAIL_SIZE)
    return scaled_image
