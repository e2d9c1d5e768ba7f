"""The bytes of small files of each accepted kind."""

from base64 import b64encode
from io import BytesIO

from PIL import Image

PDF_BYTES = b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"
MP4_BYTES = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom\x00\x00\x00\x08mdat"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo(color="teal", image_format="JPEG", **options):
    return encode_image(Image.new("RGB", (400, 300), color), image_format, **options)


def post_file(http_client, content, file_name="photo.jpg", **fields):
    return http_client.post("/media", data=fields, files={"file": (file_name, content)})


LOGO_BODY = {"content": b64encode(create_photo(image_format="PNG")).decode()}
