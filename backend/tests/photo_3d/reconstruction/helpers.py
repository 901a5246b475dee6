"""Cropped pictures of known models, and comparisons of colours."""

import numpy as np

from dev.synthetic_photos import SyntheticPhoto, choose_crop, draw_photo
from roomwright.catalog.families import build_model
from roomwright.photo_3d.reconstruction.colors import get_color_distance
from roomwright.photo_3d.reconstruction.evidence import convert_to_lab


def build_product(family, width, depth, height, **parameters):
    size = {"width": width, "depth": depth, "height": height}
    return build_model(family, {"brand": "midcentury", **size, **parameters})


def draw_cropped_photo(model, color, **options):
    photo = draw_photo(model, color, **options)
    crop = choose_crop(photo.mask, seed=1)
    return SyntheticPhoto(photo.image[crop], photo.mask[crop])


def draw_blank_image(color=(236, 234, 230)):
    return np.full((300, 300, 3), color, np.uint8)


def is_similar_color(first, second):
    pixels = np.array([[list(bytes.fromhex(color[1:])) for color in (first, second)]], np.uint8)
    return get_color_distance(*convert_to_lab(pixels)[0]) < 12
