"""A video's header does not bound the cost of decoding it, so a child process does the work."""

import logging
import subprocess
import sys
from pathlib import Path

from faunaday.records.media.thumbnails import THUMBNAIL_SIZE

logger = logging.getLogger(__name__)

DECODER_TIMEOUT_SECONDS = 10
_DECODER_PATH = Path(__file__).with_name("video_decoder.py")


def create_video_still(video_path: Path) -> bytes | None:
    """Return the first frame as a JPEG, or None if the decoder fails or exceeds its limits."""
    # -P keeps the script's directory off sys.path, where its modules would shadow packages.
    command = [sys.executable, "-P", str(_DECODER_PATH), str(video_path), str(max(THUMBNAIL_SIZE))]
    try:
        return subprocess.check_output(
            command, stderr=subprocess.DEVNULL, timeout=DECODER_TIMEOUT_SECONDS
        )
    except subprocess.SubprocessError as error:
        logger.warning("video_path=%s gets no still: %s", video_path, error)
        return None
