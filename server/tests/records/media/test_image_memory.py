from io import BytesIO

import pytest
from PIL import ExifTags, Image

from faunaday.records.media import image_memory
from tests.media_files import create_photo, encode_image, post_file
from tests.requests import get_error


def resize_jpeg_header(content, side_pixels):
    """Change the size that a 400x300 JPEG declares."""
    return content.replace(b"\x01\x2c\x01\x90", side_pixels.to_bytes(2) * 2, 1)


def create_understated_avif():
    """Return a 1200x1200 frame whose header declares 16x16."""
    content = encode_image(Image.new("RGB", (1200, 1200)), "AVIF", speed=10)
    return content.replace((1200).to_bytes(4) * 2, (16).to_bytes(4) * 2, 1)


def create_geotag():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 21.0, 39.0)}
    return exif


@pytest.mark.parametrize(
    "create_image",
    [
        lambda: encode_image(Image.new("RGB", (4000, 4000)), "WEBP", lossless=True, method=0),
        lambda: encode_image(Image.new("1", (1, 100_000)), "PNG"),
        lambda: resize_jpeg_header(create_photo(progressive=True), 9000),
        create_understated_avif,
    ],
    ids=["webp", "tall-png", "progressive-jpeg", "understated-avif"],
)
def test_small_file_that_requires_much_memory_is_rejected(owner_client, animal_id, create_image):
    response = post_file(owner_client, create_image(), animalId=animal_id)

    assert get_error(response) == (413, "image_too_large")


def test_avif_with_an_alpha_frame_is_accepted(upload_media):
    media = upload_media(encode_image(Image.new("RGBA", (64, 48), (255, 0, 0, 128)), "AVIF"))

    assert media["mimeType"] == "image/avif"


def test_geotagged_48_megapixel_photo_keeps_its_size(owner_client, upload_media):
    media = upload_media(encode_image(Image.new("L", (8064, 6048)), exif=create_geotag()))

    assert Image.open(BytesIO(owner_client.get(f"/media/{media['id']}").content)).width == 8064


def test_geotagged_photo_beyond_the_memory_limit_is_halved(owner_client, upload_media, monkeypatch):
    monkeypatch.setattr(image_memory, "MAX_DECODING_BYTES", 400 * 300 * 2)

    media = upload_media(create_photo(exif=create_geotag()))

    assert Image.open(BytesIO(owner_client.get(f"/media/{media['id']}").content)).width == 200
