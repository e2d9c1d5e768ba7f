"""Bounds the memory that an uploaded image takes, before Pillow decodes it."""

import errno
from io import BytesIO

import av
from PIL import Image
from PIL.JpegImagePlugin import JpegImageFile, get_sampling

from faunaday.core.body_limit import MEGABYTE
from faunaday.core.errors import ContentTooLargeError

# With the copies of a 25 MB file, an upload then stays below 300 MB.
MAX_DECODING_BYTES = 210 * MEGABYTE
# The limit of the JPEG format. Pillow also allocates memory for each row.
MAX_SIDE_PIXELS = 65_535
DECODED_BYTES_PER_PIXEL = 4
# Peak memory, including the buffers of an animation.
_DECODING_BYTES_PER_PIXEL = {"BMP": 5, "GIF": 5, "PNG": 8, "WEBP": 17, "AVIF": 17}
_ENCODING_BYTES_PER_PIXEL = {"WEBP": 24, "AVIF": 37}
# Keyed by get_sampling: 4:2:2 and 4:2:0.
_SAMPLES_PER_PIXEL_BY_SAMPLING = {1: 2, 2: 1.5}
_BYTES_PER_COEFFICIENT = 2
# The tiles of an AVIF grid may extend beyond the image.
_AVIF_PADDING_PIXELS = 512


def check_decoding_memory(image: Image.Image, content: bytes) -> None:
    if isinstance(image, JpegImageFile):
        _check_memory(image, _estimate_jpeg_bytes_per_pixel(image, content, scale=8))
    else:
        _check_memory(image, _DECODING_BYTES_PER_PIXEL[str(image.format)])
    if image.format == "AVIF":
        _check_avif_frames(image, content)


def load_for_encoding(image: Image.Image, content: bytes) -> None:
    """A JPEG that would exceed the limit at its full size is reduced instead of rejected."""
    if isinstance(image, JpegImageFile):
        for scale in (1, 2, 4, 8):
            if _fits_memory(image, _estimate_jpeg_bytes_per_pixel(image, content, scale=scale)):
                break
        image.draft(None, (image.width // scale, image.height // scale))
    elif image.format in _ENCODING_BYTES_PER_PIXEL:
        _check_memory(image, _ENCODING_BYTES_PER_PIXEL[image.format])
    # Image.save makes a second copy of an image that is not loaded yet.
    image.load()


def _fits_memory(image: Image.Image, bytes_per_pixel: float) -> bool:
    return image.width * image.height * bytes_per_pixel <= MAX_DECODING_BYTES


def _check_memory(image: Image.Image, bytes_per_pixel: float) -> None:
    if not _fits_memory(image, bytes_per_pixel) or max(image.size) > MAX_SIDE_PIXELS:
        raise ContentTooLargeError(
            "image_too_large",
            f"size={image.width}x{image.height} is too large for format={image.format}",
        )


def _check_avif_frames(image: Image.Image, content: bytes) -> None:
    """libavif decodes a frame of any size, then scales it to the header's. FFmpeg takes a limit."""
    max_pixel_count = (image.width + _AVIF_PADDING_PIXELS) * (image.height + _AVIF_PADDING_PIXELS)
    max_pixel_count = min(max_pixel_count, MAX_DECODING_BYTES // _DECODING_BYTES_PER_PIXEL["AVIF"])
    options = {"max_pixels": str(max_pixel_count), "threads": "1"}
    try:
        with av.open(BytesIO(content), "r", format="mov", options=options) as container:
            undecoded_streams = {stream.index: stream for stream in container.streams.video}
            for packet in container.demux():
                if stream := undecoded_streams.pop(packet.stream.index, None):
                    # A stream's own decoder would keep its frame until the container is closed.
                    decoder = av.CodecContext.create(stream.codec_context.name, "r")
                    decoder.options = dict(options)
                    decoder.decode(packet)  # type: ignore[attr-defined]
    except av.FFmpegError as error:
        if error.errno != errno.ERANGE:
            raise
        raise ContentTooLargeError(
            "image_too_large", f"A frame exceeds max_pixel_count={max_pixel_count}"
        ) from error


def _estimate_jpeg_bytes_per_pixel(image: JpegImageFile, content: bytes, *, scale: int) -> float:
    """scale=2 decodes at half the width and height."""
    bytes_per_pixel = DECODED_BYTES_PER_PIXEL / scale**2
    # libjpeg then keeps every coefficient of the full image, whatever the scale.
    if _may_have_several_scans(image, content):
        sample_count = _SAMPLES_PER_PIXEL_BY_SAMPLING.get(
            get_sampling(image), len(image.getbands())
        )
        bytes_per_pixel += sample_count * _BYTES_PER_COEFFICIENT
    return bytes_per_pixel


def _may_have_several_scans(image: JpegImageFile, content: bytes) -> bool:
    # A start-of-scan marker, the length of its header, and a count that omits some components.
    partial_scan_headers = (
        bytes([0xFF, 0xDA, 0, 6 + 2 * component_count, component_count])
        for component_count in range(1, len(image.getbands()))
    )
    return "progressive" in image.info or any(header in content for header in partial_scan_headers)
