import math

import numpy as np
import pytest

from dev.synthetic_photos import get_iou
from roomwright.catalog.assets.builders import build_symbol
from roomwright.catalog.modeling import get_wood
from roomwright.catalog.modeling.glb import export_glb, load_glb
from roomwright.photo_3d.reconstruction.reconstructor import reconstruct_object
from roomwright.photo_3d.reconstruction.schemas import ObjectKind, ReconstructionStage
from tests.photo_3d.reconstruction.helpers import (
    build_product,
    draw_blank_image,
    draw_cropped_photo,
    is_similar_color,
)

GREEN = "#3F7A55"
BLUE = "#35599A"


@pytest.fixture(scope="module")
def sofa_photo():
    # No design of the search has these proportions or this combination of parts.
    parts = {"arm": "wide", "back": "cushions", "base": "tapered", "seat_count": 3}
    model = build_product("sofa", 240, 98, 80, finish="fabric", **parts)
    return draw_cropped_photo(model, GREEN, yaw_degrees=-35, is_cluttered=True)


@pytest.fixture(scope="module")
def sofa(sofa_photo):
    return reconstruct_object(sofa_photo.image, ObjectKind.SOFA, width_cm=240)


@pytest.fixture(scope="module")
def chair_photo():
    parts = {"back": "ladder", "frame": "square", "seat": "padded"}
    return draw_cropped_photo(build_product("chair", 46, 52, 90, finish="fabric", **parts), BLUE)


@pytest.fixture(scope="module")
def chair(chair_photo):
    return reconstruct_object(chair_photo.image, ObjectKind.CHAIR)


def test_silhouette_covers_the_piece_in_a_cluttered_room(sofa, sofa_photo):
    assert get_iou(sofa.draw_silhouette(*sofa_photo.mask.shape[::-1]), sofa_photo.mask) > 0.9


def test_model_has_the_given_width(sofa):
    assert sofa.size.width == pytest.approx(240)


def test_depth_and_height_follow_the_photo(sofa):
    assert sofa.size[1:] == pytest.approx((98, 80), rel=0.1)


def test_camera_is_on_the_side_from_which_the_photo_was_taken(sofa):
    assert sofa.camera.yaw_degrees == pytest.approx(-35, abs=6)


def test_primary_color_is_that_of_the_upholstery(sofa):
    assert is_similar_color(sofa.color, GREEN)


def test_model_stands_on_the_origin(sofa):
    minimum, maximum = sofa.model.bounds
    assert (minimum[1], *(minimum + maximum)[::2]) == pytest.approx((0, 0, 0), abs=1e-6)


def test_model_exports_like_a_product(sofa):
    glb = export_glb(sofa.model, sofa.color)
    assert load_glb(glb).size == pytest.approx(sofa.size, abs=0.01)
    assert b'"color":null' in build_symbol(glb)


def test_thin_members_and_the_gaps_between_them_are_fitted(chair, chair_photo):
    assert get_iou(chair.draw_silhouette(*chair_photo.mask.shape[::-1]), chair_photo.mask) > 0.8


def test_size_is_usual_for_the_design_without_a_width(chair):
    assert chair.category == "dining-chairs"
    assert chair.size == pytest.approx((46, 52, 90), rel=0.15)


def test_parts_keep_their_own_colors(chair):
    colors = {part.material.kind: part.material.color or chair.color for part in chair.model.parts}
    assert is_similar_color(colors["fabric"], BLUE)
    assert is_similar_color(colors["wood"], get_wood("midcentury").color)


@pytest.fixture(scope="module")
def lamp_run():
    model = build_product("lamp", 36, 36, 50, base="urn", shade="empire", finish="ceramic")
    image, stages = draw_cropped_photo(model, BLUE, is_cluttered=True, seed=2).image, []
    return image, reconstruct_object(image, ObjectKind.LAMP, report_stage=stages.append), stages


def test_stages_are_reported_in_order(lamp_run):
    assert lamp_run[2] == list(ReconstructionStage)


def test_round_piece_is_as_deep_as_it_is_wide(lamp_run):
    assert lamp_run[1].size.depth == pytest.approx(lamp_run[1].size.width, rel=0.03)


def test_same_photo_gives_the_same_model(lamp_run):
    image, first, _ = lamp_run
    second = reconstruct_object(image, ObjectKind.LAMP)
    assert export_glb(first.model, first.color) == export_glb(second.model, second.color)


@pytest.mark.parametrize("size", [(1200, 12), (12, 1200)])
def test_extreme_crop_gives_a_finite_model(size):
    image = np.full((*size, 3), 240, np.uint8)
    image[size[0] // 4 : -size[0] // 4, size[1] // 4 : -size[1] // 4] = (150, 40, 40)
    result = reconstruct_object(image, ObjectKind.LAMP, width_cm=130)
    assert all(0 < length < math.inf for length in result.size)


@pytest.mark.parametrize("width_cm", [0, -10, math.inf, math.nan])
def test_invalid_width_is_refused(width_cm):
    with pytest.raises(ValueError, match="width_cm"):
        reconstruct_object(draw_blank_image(), ObjectKind.SOFA, width_cm)
