"""Validates an uploaded image in a child process, whose memory or crash cannot affect the API."""

import logging
import subprocess
import sys
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from PIL import Image

from roomwright.errors import ApiError, ErrorCode
from roomwright.limits import MAX_PHOTO_PIXEL_COUNT
from roomwright.media import transcoder
from roomwright.media.transcoder import MAX_SIDE_PX, ImageRefusedError, RefusalReason

TRANSCODER_COMMAND = (sys.executable, "-W", "ignore", "-m", transcoder.__name__)
TRANSCODER_TIMEOUT_SECONDS = 60
# One child at a time per API process: a WebP at the pixel limit takes 1 GB to decode.
TRANSCODER_LOCK = Lock()

ERROR_BY_REASON = {
    RefusalReason.NOT_AN_IMAGE: (ErrorCode.NOT_AN_IMAGE, "The file is not JPEG, PNG or WebP."),
    RefusalReason.DAMAGED: (ErrorCode.IMAGE_DAMAGED, "The image is truncated or corrupt."),
    RefusalReason.TOO_MANY_PIXELS: (
        ErrorCode.IMAGE_TOO_MANY_PIXELS,
        f"The image exceeds {MAX_PHOTO_PIXEL_COUNT} pixels, or {MAX_SIDE_PX} on a side.",
    ),
}

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class ImageEncoding:
    format_name: str
    content_type: str
    max_side_px: int


@dataclass(frozen=True, kw_only=True)
class EncodedImage:
    content: bytes
    width_px: int
    height_px: int


PHOTO_ENCODING = ImageEncoding(format_name="JPEG", content_type="image/jpeg", max_side_px=3072)
PLAN_PICTURE_ENCODING = ImageEncoding(format_name="PNG", content_type="image/png", max_side_px=1600)


def normalize_image(content: bytes, encoding: ImageEncoding) -> EncodedImage:
    try:
        output = run_transcoder(content, encoding.format_name, encoding.max_side_px)
    except ImageRefusedError as refusal:
        raise ApiError(*ERROR_BY_REASON[refusal.reason]) from None
    with Image.open(BytesIO(output)) as image:
        return EncodedImage(content=output, width_px=image.width, height_px=image.height)


def encode_image(image: Image.Image, encoding: ImageEncoding) -> EncodedImage:
    content = transcoder.encode_pixels(image, encoding.format_name)
    return EncodedImage(content=content, width_px=image.width, height_px=image.height)


def run_transcoder(content: bytes, format_name: str, max_side_px: int) -> bytes:
    """Call `transcoder.transcode_image` in a new process."""
    try:
        with TRANSCODER_LOCK:
            return subprocess.check_output(
                [*TRANSCODER_COMMAND, format_name, str(max_side_px)],
                input=content,
                timeout=TRANSCODER_TIMEOUT_SECONDS,
            )
    except subprocess.SubprocessError as error:
        if isinstance(error, subprocess.CalledProcessError) and error.returncode in ERROR_BY_REASON:
            raise ImageRefusedError(RefusalReason(error.returncode)) from None
        logger.error("The image transcoder failed: %s", error)
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "The image transcoder crashed or timed out."
        ) from None
