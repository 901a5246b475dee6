"""Encodes a rendering, with or without the footer."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from roomwright.rendering.schemas import ImageSize

CONTENT_TYPE = "image/jpeg"
FOOTER_TEXT = "Made with Roomwright · Not for commercial use"
FOOTER_HEIGHT_RATIO = 0.04
MIN_FOOTER_HEIGHT_PX = 12
FOOTER_BACKGROUND_COLOR = (15, 23, 42, 150)
THUMBNAIL_SIZE_PX = (640, 640)
JPEG_QUALITY = 92


def encode_picture(image: Image.Image, *, has_footer: bool) -> bytes:
    output = BytesIO()
    picture = _add_footer(image) if has_footer else image
    picture.save(output, "JPEG", quality=JPEG_QUALITY, subsampling=0)
    return output.getvalue()


def convert_picture(content: bytes, size: ImageSize, *, has_footer: bool) -> bytes:
    """`content` is a stored picture, which has no footer."""
    if size is ImageSize.FULL and not has_footer:
        return content
    with Image.open(BytesIO(content)) as image:
        if size is ImageSize.THUMBNAIL:
            image.thumbnail(THUMBNAIL_SIZE_PX)
        return encode_picture(image, has_footer=has_footer)


def _add_footer(image: Image.Image) -> Image.Image:
    picture = image.copy()
    height = max(MIN_FOOTER_HEIGHT_PX, round(image.height * FOOTER_HEIGHT_RATIO))
    draw = ImageDraw.Draw(picture, "RGBA")
    draw.rectangle(
        (0, image.height - height, image.width, image.height), fill=FOOTER_BACKGROUND_COLOR
    )
    draw.text(
        (image.width / 2, image.height - height / 2),
        FOOTER_TEXT,
        font=ImageFont.load_default(height * 0.6),
        fill="white",
        anchor="mm",
    )
    return picture
