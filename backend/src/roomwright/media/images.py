"""Validates an uploaded image and encodes its pixels again, upright and without metadata."""

from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from PIL import Image, ImageOps, UnidentifiedImageError

from roomwright import limits
from roomwright.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 90
# JPEG's own limit. Resampling allocates per row and per column, so a longer side costs gigabytes.
MAX_SIDE_PX = 65_535
# One image at a time per process: a WebP at the pixel limit takes 0.7 GB to decode.
DECODING_LOCK = Lock()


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
    return encode_image(decode_image(content, encoding.max_side_px), encoding)


def decode_image(content: bytes, max_side_px: int) -> Image.Image:
    """Return an upright RGB image of at most `max_side_px` a side, or raise `ApiError`."""
    try:
        with DECODING_LOCK:
            return _decode_image(content, max_side_px)
    except UnidentifiedImageError:
        raise ApiError(ErrorCode.NOT_AN_IMAGE, "The file is not JPEG, PNG or WebP.") from None
    except Image.DecompressionBombError:
        raise _create_pixel_limit_error() from None
    except (ApiError, MemoryError):
        raise
    # Pillow's parsers raise many types on corrupt input, IndexError and TypeError among them.
    except Exception:
        raise ApiError(ErrorCode.IMAGE_DAMAGED, "The image is truncated or corrupt.") from None


def encode_image(image: Image.Image, encoding: ImageEncoding) -> EncodedImage:
    output = BytesIO()
    image.save(output, encoding.format_name, quality=JPEG_QUALITY)
    return EncodedImage(content=output.getvalue(), width_px=image.width, height_px=image.height)


def _decode_image(content: bytes, max_side_px: int) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    # Only the header has been read so far.
    if image.width * image.height > limits.MAX_PHOTO_PIXEL_COUNT or max(image.size) > MAX_SIDE_PX:
        raise _create_pixel_limit_error()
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
    flat_image.paste(image.convert("RGB"), mask=image if image.has_transparency_data else None)
    return flat_image


def _create_pixel_limit_error() -> ApiError:
    return ApiError(
        ErrorCode.IMAGE_TOO_MANY_PIXELS,
        f"The image exceeds {limits.MAX_PHOTO_PIXEL_COUNT} pixels, or {MAX_SIDE_PX} on a side.",
    )
