from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps, PngImagePlugin

from tests.media_files import encode_image, post_file

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "AVIF"]
GEOTAGGED_XMP = (
    b'<x:xmpmeta xmlns:x="adobe:ns:meta/"><exif:GPSLatitude>51,21N</exif:GPSLatitude></x:xmpmeta>'
)


def create_geotagged_photo(image_format="JPEG", orientation=None, **options):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"Mill Lane"}
    if orientation:
        exif[ExifTags.Base.Orientation] = orientation
    image = Image.radial_gradient("L").resize((40, 30)).convert("RGB")
    return encode_image(image, image_format, exif=exif, xmp=GEOTAGGED_XMP, **options)


@pytest.fixture
def upload_and_download(owner_client, upload_media):
    return lambda content: owner_client.get(f"/media/{upload_media(content)['id']}").content


@pytest.mark.parametrize("orientation", [None, 6])
@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_download_has_no_position(upload_and_download, image_format, orientation):
    content = upload_and_download(create_geotagged_photo(image_format, orientation))

    assert [text for text in (b"Mill Lane", b"51,21N") if text in content] == []


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_picture_is_not_recompressed(upload_and_download, image_format):
    original = create_geotagged_photo(image_format)

    content = upload_and_download(original)

    assert Image.open(BytesIO(content)).tobytes() == Image.open(BytesIO(original)).tobytes()


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_orientation_is_kept(upload_and_download, image_format):
    content = upload_and_download(create_geotagged_photo(image_format, orientation=6))

    assert ImageOps.exif_transpose(Image.open(BytesIO(content))).size == (30, 40)


@pytest.mark.parametrize("is_compressed", [False, True])
def test_position_in_a_png_text_chunk_is_removed(upload_and_download, is_compressed):
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_itxt("XML:com.adobe.xmp", GEOTAGGED_XMP, zip=is_compressed)

    content = upload_and_download(create_geotagged_photo("PNG", pnginfo=text_chunks))

    assert "51,21N" not in str(Image.open(BytesIO(content)).info)


def test_position_in_a_latin_1_png_text_chunk_is_removed(upload_and_download):
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("XML:com.adobe.xmp", GEOTAGGED_XMP)

    content = upload_and_download(create_geotagged_photo("PNG", pnginfo=text_chunks))

    assert b"51,21N" not in content


def test_position_in_an_appended_jpeg_is_removed(upload_and_download):
    content = upload_and_download(create_geotagged_photo(orientation=6) + create_geotagged_photo())

    assert b"Mill Lane" not in content


def test_bytes_after_the_end_of_a_png_are_kept(upload_and_download):
    content = upload_and_download(create_geotagged_photo("PNG") + bytes(120))

    assert content.endswith(bytes(120))


def test_repeated_upload_changes_nothing(owner_client, upload_media):
    media = upload_media(create_geotagged_photo())

    response = post_file(
        owner_client, create_geotagged_photo(), id=media["id"], animalId=media["animalId"]
    )

    assert response.json() == media
