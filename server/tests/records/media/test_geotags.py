from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps, ImageStat, PngImagePlugin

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
def test_mean_pixel_error_is_below_two_levels(upload_and_download, image_format):
    original = create_geotagged_photo(image_format)

    content = upload_and_download(original)

    difference = ImageChops.difference(Image.open(BytesIO(content)), Image.open(BytesIO(original)))
    assert max(ImageStat.Stat(difference).mean) < 2


def test_jpeg_keeps_its_quantisation_tables(upload_and_download):
    original = create_geotagged_photo(quality=98)

    content = upload_and_download(original)

    assert Image.open(BytesIO(content)).quantization == Image.open(BytesIO(original)).quantization


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_photo_without_a_position_is_stored_unchanged(upload_and_download, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Acme"
    original = encode_image(Image.new("RGB", (40, 30)), image_format, exif=exif)

    assert upload_and_download(original) == original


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
    untagged_photo = encode_image(Image.new("RGB", (40, 30)), "JPEG")

    assert b"Mill Lane" not in upload_and_download(untagged_photo + create_geotagged_photo())


def test_position_in_a_multi_picture_jpeg_is_removed(upload_and_download):
    depth_map = Image.new("RGB", (20, 15))
    original = create_geotagged_photo("MPO", save_all=True, append_images=[depth_map])

    assert b"Mill Lane" not in upload_and_download(original)


def test_repeated_upload_changes_nothing(owner_client, upload_media):
    media = upload_media(create_geotagged_photo())

    response = post_file(
        owner_client, create_geotagged_photo(), id=media["id"], animalId=media["animalId"]
    )

    assert response.json() == media
