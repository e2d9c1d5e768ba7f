from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from tests.media_files import PDF_BYTES, create_photo, encode_image, post_file
from tests.requests import get_error


@pytest.fixture
def fetch_image(owner_client):
    return lambda media, suffix="/thumbnail": Image.open(
        BytesIO(owner_client.get(f"/media/{media['id']}{suffix}").content)
    )


def create_sideways_photo():
    """A 400x300 JPEG with orientation 6. When it is upright, its top half is white."""
    image = Image.new("RGB", (400, 300), "black")
    image.paste("white", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(image, exif=exif)


@pytest.mark.parametrize("suffix", ["/thumbnail", ""], ids=["thumbnail", "original"])
def test_exif_orientation_is_applied_once(upload_media, fetch_image, suffix):
    media = upload_media(create_sideways_photo())

    displayed_image = ImageOps.exif_transpose(fetch_image(media, suffix))

    assert displayed_image.size == (300, 400)
    assert displayed_image.getpixel((150, 50)) == (255, 255, 255)


def test_thumbnail_has_no_location(upload_media, fetch_image):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 21.0, 39.0)}
    media = upload_media(
        create_photo(exif=exif, xmp=b"<exif:GPSLatitude>51,21N</exif:GPSLatitude>")
    )

    assert fetch_image(media).info.keys().isdisjoint({"exif", "xmp"})


def test_thumbnail_is_scaled_down(upload_media, fetch_image):
    media = upload_media(encode_image(Image.new("RGB", (4000, 3000))))

    assert fetch_image(media).size == (640, 480)


def test_transparency_becomes_white(upload_media, fetch_image):
    media = upload_media(encode_image(Image.new("RGBA", (10, 10)), "PNG"))

    assert fetch_image(media).getpixel((5, 5)) == (255, 255, 255)


def test_sixteen_bit_image_keeps_its_brightness(upload_media, fetch_image):
    media = upload_media(encode_image(Image.new("I;16", (10, 10), 0x8000), "PNG"))

    assert fetch_image(media).getpixel((5, 5)) == (128, 128, 128)


def test_image_with_too_many_pixels_is_rejected(owner_client, animal_id):
    content = encode_image(Image.new("1", (8000, 8000)), "PNG")

    response = post_file(owner_client, content, animalId=animal_id)

    assert get_error(response) == (413, "image_too_large")


def test_document_has_no_thumbnail(owner_client, upload_media):
    response = owner_client.get(f"/media/{upload_media(PDF_BYTES)['id']}/thumbnail")

    assert get_error(response) == (404, "file_unavailable")
