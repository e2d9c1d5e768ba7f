"""A script that writes a video's first frame to stdout, as an upright JPEG.

Usage: video_decoder.py VIDEO_PATH MAX_SIDE_PIXELS

It imports nothing from faunaday, so that it starts quickly.
"""

import sys
from pathlib import Path

import av

# It admits 10-bit 4K video. With the libraries' code, the process stays below 300 MB.
MAX_DATA_BYTES = 240 * 1024 * 1024


def limit_memory() -> None:
    # Other systems do not apply RLIMIT_DATA to mapped memory.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MAX_DATA_BYTES, MAX_DATA_BYTES))


def decode_first_frame(video_path: Path) -> av.VideoFrame:
    # The mov demuxer also reads MP4. Naming it rules out formats that refer to other files.
    with (
        video_path.open("rb") as source,
        av.open(source, "r", format="mov", metadata_errors="ignore") as container,
    ):
        stream = container.streams.video[0]
        # Each thread's stack counts towards MAX_DATA_BYTES.
        stream.codec_context.thread_count = 1
        return next(container.decode(stream))


def write_still(frame: av.VideoFrame, max_side_pixels: int) -> None:
    scale = min(1, max_side_pixels / max(frame.width, frame.height))
    image = frame.to_image(  # type: ignore[no-untyped-call]
        width=round(frame.width * scale),
        height=round(frame.height * scale),
        interpolation="AREA",
        threads=1,
    )
    image.rotate(frame.rotation, expand=True).save(sys.stdout.buffer, "JPEG", quality=82)


if __name__ == "__main__":
    limit_memory()
    write_still(decode_first_frame(Path(sys.argv[1])), int(sys.argv[2]))
