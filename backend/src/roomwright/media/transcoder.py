"""Decodes an untrusted image and encodes its pixels again: upright, in sRGB, without metadata.

`python -m roomwright.media.transcoder FORMAT MAX_SIDE_PX` filters standard input to standard
output. A process starts for each image, so this module imports little besides Pillow.
"""

import sys
from contextlib import suppress
from enum import IntEnum
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from roomwright.limits import MAX_PHOTO_PIXEL_COUNT

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 90
# JPEG's own limit. Resampling allocates per row and per column, so a longer side costs gigabytes.
MAX_SIDE_PX = 65_535
# The image mode that a color profile applies to, by the profile's color space.
MODE_BY_COLOR_SPACE = {"RGB ": "RGB", "GRAY": "L", "CMYK": "CMYK"}


class RefusalReason(IntEnum):
    """The value is the exit status of the process."""

    NOT_AN_IMAGE = 10
    DAMAGED = 11
    TOO_MANY_PIXELS = 12


class ImageRefusedError(Exception):
    def __init__(self, reason: RefusalReason) -> None:
        super().__init__(reason.name)
        self.reason = reason


def transcode_image(content: bytes, format_name: str, max_side_px: int) -> bytes:
    return encode_pixels(decode_image(content, max_side_px), format_name)


def decode_image(content: bytes, max_side_px: int) -> Image.Image:
    """Return an upright RGB image of at most `max_side_px` a side. `detect-plan` also calls it."""
    try:
        return _decode_image(content, max_side_px)
    except UnidentifiedImageError:
        raise ImageRefusedError(RefusalReason.NOT_AN_IMAGE) from None
    except Image.DecompressionBombError:
        raise ImageRefusedError(RefusalReason.TOO_MANY_PIXELS) from None
    except (ImageRefusedError, MemoryError):
        raise
    # Pillow's parsers raise many types on corrupt input, IndexError and TypeError among them.
    except Exception:
        raise ImageRefusedError(RefusalReason.DAMAGED) from None


def encode_pixels(image: Image.Image, format_name: str) -> bytes:
    output = BytesIO()
    image.save(output, format_name, quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes, max_side_px: int) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    # Only the header has been read so far.
    if image.width * image.height > MAX_PHOTO_PIXEL_COUNT or max(image.size) > MAX_SIDE_PX:
        raise ImageRefusedError(RefusalReason.TOO_MANY_PIXELS)
    profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # `convert` would clip 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P") or "transparency" in image.info:
        # These cannot be resampled as they are.
        image = image.convert("RGBA")
    image.thumbnail((max_side_px, max_side_px), Image.Resampling.LANCZOS, reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    # A new image holds no metadata. Transparent areas become white.
    flat_image = Image.new("RGB", image.size, "white")
    mask = image if image.has_transparency_data else None
    flat_image.paste(_convert_to_srgb(image, profile), mask=mask)
    return flat_image


def _convert_to_srgb(image: Image.Image, profile_content: bytes | None) -> Image.Image:
    if profile_content:
        # An unusable profile is ignored, as a browser ignores it.
        with suppress(OSError, KeyError, ImageCms.PyCMSError):
            profile = ImageCms.ImageCmsProfile(BytesIO(profile_content))
            source = image.convert(MODE_BY_COLOR_SPACE[profile.profile.xcolor_space])
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(profile, srgb_profile, source.mode, "RGB")
            return transform.apply(source)
    return image.convert("RGB")


if __name__ == "__main__":
    try:
        result = transcode_image(sys.stdin.buffer.read(), sys.argv[1], int(sys.argv[2]))
    except ImageRefusedError as refusal:
        sys.exit(refusal.reason.value)
    sys.stdout.buffer.write(result)
