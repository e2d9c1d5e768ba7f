from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from faunaday.records.media.image_memory import check_decoding_memory

THUMBNAIL_SIZE = (640, 640)
_INTERMEDIATE_SIZE = (2560, 2560)
_DECODERS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "BMP")


def create_thumbnail(content: bytes) -> bytes:
    """Return an upright JPEG that has none of the source's metadata."""
    with Image.open(BytesIO(content), formats=_DECODERS) as image:
        check_decoding_memory(image, content)
        scaled_image = _scale_image(image)
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)

    # A new image has no EXIF or XMP data, and so no location.
    thumbnail = Image.new("RGB", scaled_image.size, "white")
    thumbnail.paste(scaled_image, mask=scaled_image)
    # Transposing the source would rewrite all its EXIF tags, which fails if one is malformed.
    thumbnail.getexif()[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    ImageOps.exif_transpose(thumbnail).save(output, "JPEG", quality=82)
    return output.getvalue()


def _scale_image(image: Image.Image) -> Image.Image:
    # Lets a JPEG decode at a fraction of its size. Other formats ignore it.
    image.draft("RGB", THUMBNAIL_SIZE)
    # The steps below copy the image three times. This one reduces it first, in any mode.
    image.thumbnail(_INTERMEDIATE_SIZE, Image.Resampling.NEAREST, reducing_gap=None)
    if image.mode == "I;16":
        # Converting would clip a 16-bit image, such as a radiograph, to white.
        image = image.point(lambda level: level / 256)
    scaled_image = image.convert("RGBA")
    scaled_image.thumbnail(THUMBNAIL_SIZE)
    return scaled_image
