from io import BytesIO
from typing import BinaryIO

import av

from faunaday.records.media.thumbnails import THUMBNAIL_SIZE

# Bounds the decoder's memory. It admits 4K video.
_DECODER_OPTIONS = {"max_pixels": str(4096 * 2304)}


def create_video_still(source: BinaryIO) -> bytes | None:
    """Return the first frame as an upright JPEG, or None if it cannot be decoded."""
    source.seek(0)
    try:
        # The mov demuxer also reads MP4. Naming it rules out formats that refer to other files.
        with av.open(
            source, "r", format="mov", options=_DECODER_OPTIONS, metadata_errors="ignore"
        ) as container:
            stream = container.streams.best("video")
            if not isinstance(stream, av.VideoStream) or not stream.codec_context:
                return None
            stream.codec_context.options = dict(_DECODER_OPTIONS)
            frame = next(container.decode(stream), None)
            return _encode_frame(frame) if frame else None
    except (av.FFmpegError, OSError):
        return None


def _encode_frame(frame: av.VideoFrame) -> bytes:
    image = frame.to_image()  # type: ignore[no-untyped-call]
    image.thumbnail(THUMBNAIL_SIZE)
    output = BytesIO()
    image.rotate(frame.rotation, expand=True).save(output, "JPEG", quality=82)
    return output.getvalue()
