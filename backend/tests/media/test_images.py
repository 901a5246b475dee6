import random
import struct
import zlib
from contextlib import suppress
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from roomwright.errors import ApiError
from roomwright.media.images import PHOTO_ENCODING, PLAN_PICTURE_ENCODING, normalize_image
from tests.media.helpers import create_photo, encode_image

FORMAT_NAMES = ["JPEG", "PNG", "WEBP"]


def normalize(content, encoding=PHOTO_ENCODING):
    return Image.open(BytesIO(normalize_image(content, encoding).content))


def get_refusal_code(content):
    with pytest.raises(ApiError) as refusal:
        normalize(content)
    return refusal.value.code


def create_noise(format_name, **options):
    image = Image.frombytes("RGB", (64, 48), random.Random(1).randbytes(64 * 48 * 3))
    return encode_image(image, format_name, **options)


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = "secret"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    return exif


def create_png_with_declared_size(width, height):
    content = create_photo(format_name="PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + content[33:]


@pytest.mark.parametrize("format_name", FORMAT_NAMES)
def test_image_is_turned_upright(format_name):
    image = Image.new("RGB", (80, 40), "white")
    image.paste("black", (0, 0, 20, 20))

    upright = normalize(encode_image(image, format_name, exif=create_exif(orientation=6)))

    assert upright.size == (40, 80)
    assert max(upright.getpixel((30, 10))) < 20


@pytest.mark.parametrize("encoding", [PHOTO_ENCODING, PLAN_PICTURE_ENCODING])
@pytest.mark.parametrize("format_name", FORMAT_NAMES)
def test_metadata_is_removed(format_name, encoding):
    content = create_noise(format_name, exif=create_exif(), xmp=b"secret", comment=b"secret")
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    stored = normalize_image(content + b"secret", encoding).content

    assert b"secret" not in stored
    assert not Image.open(BytesIO(stored)).getexif()


def test_large_photo_is_reduced_in_proportion():
    assert normalize(create_photo((6144, 200))).size == (3072, 100)


@pytest.mark.parametrize(
    ("mode", "color", "options", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), {}, 255),
        ("LA", (0, 0), {}, 255),
        ("P", 0, {"transparency": 0}, 255),
        ("RGB", (1, 2, 3), {"transparency": (1, 2, 3)}, 255),
        ("I;16", 0x8000, {}, 128),
        ("1", 0, {}, 0),
    ],
)
def test_png_modes_keep_their_appearance_on_white(mode, color, options, expected):
    content = encode_image(Image.new(mode, (4000, 8), color), "PNG", **options)

    assert normalize(content).getpixel((2, 2)) == (expected,) * 3


@pytest.mark.parametrize("content", [b"text", b"<svg/>", create_photo(format_name="GIF")])
def test_other_formats_are_refused(content):
    assert get_refusal_code(content) == "not_an_image"


@pytest.mark.parametrize("byte_count", [100, 1000])
@pytest.mark.parametrize("format_name", FORMAT_NAMES)
def test_truncated_image_is_refused(format_name, byte_count):
    assert get_refusal_code(create_noise(format_name)[:byte_count]) == "image_damaged"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_000, 6_001), (12_000, 10_000), (100_000, 100_000)])
def test_image_past_pixel_limit_is_refused_from_its_header(size):
    assert get_refusal_code(create_png_with_declared_size(*size)) == "image_too_many_pixels"


def test_image_past_side_limit_is_refused_from_its_header():
    assert get_refusal_code(create_png_with_declared_size(50_000_000, 1)) == "image_too_many_pixels"


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("format_name", FORMAT_NAMES)
def test_corruption_is_refused_or_repaired(format_name):
    original = create_noise(format_name, exif=create_exif(orientation=6))
    generator = random.Random(2)
    accepted_count = 0
    for _ in range(150):
        content = bytearray(original)
        # The metadata is at the start of a JPEG or a PNG, and at the end of a WebP.
        content[generator.randrange(-150, 150)] = generator.randrange(256)
        with suppress(ApiError):
            normalize(bytes(content)).load()
            accepted_count += 1

    assert 0 < accepted_count < 150


def create_red_blue_swapped_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ").replace(b"____", b"bXYZ")


@pytest.mark.parametrize(
    ("format_name", "mode"),
    [("JPEG", "RGB"), ("WEBP", "RGB"), ("PNG", "RGB"), ("PNG", "RGBA"), ("PNG", "P")],
)
def test_color_profile_is_converted_to_srgb(format_name, mode):
    profile = create_red_blue_swapped_profile()
    content = encode_image(Image.new(mode, (8, 8), "red"), format_name, icc_profile=profile)

    image = normalize(content)

    assert image.getpixel((4, 4)) == pytest.approx((0, 0, 255), abs=5)
    assert "icc_profile" not in image.info


def test_corrupt_color_profile_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=b"corrupt")

    assert normalize(content).getpixel((4, 4)) == pytest.approx((255, 0, 0), abs=5)
