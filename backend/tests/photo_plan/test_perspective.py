import numpy as np
import pytest

from roomwright.photo_plan.perspective import InvalidCropError, compute_rectification
from roomwright.photo_plan.schemas import PhotoPlanInput
from tests.jobs.helpers import WHOLE_PHOTO, create_job_input
from tests.photo_plan.camera import PHOTO_SIZE, project_corners, project_points

A4_RATIO = 297 / 210
CENTRAL_MARK = ((0.45, 0.5), (0.55, 0.5))


def rectify(corners, mark=CENTRAL_MARK, photo_size=PHOTO_SIZE):
    job_input = PhotoPlanInput.model_validate(create_job_input("0" * 32, corners, mark))
    return compute_rectification(job_input, photo_size)


def get_aspect_ratio(corners):
    rectification = rectify(corners)
    return rectification.width_px / rectification.height_px


def get_invalid_field(corners, mark=CENTRAL_MARK):
    with pytest.raises(InvalidCropError) as refusal:
        rectify(corners, mark)
    return refusal.value.field


def test_upright_rectangle_keeps_its_pixels():
    rectification = rectify(((0.25, 0.1), (0.75, 0.1), (0.75, 0.9), (0.25, 0.9)))

    assert (rectification.width_px, rectification.height_px) == (800, 960)


def test_large_crop_is_reduced():
    rectification = rectify(WHOLE_PHOTO, photo_size=(3072, 1536))

    assert (rectification.width_px, rectification.height_px) == (2048, 1024)


@pytest.mark.parametrize("aspect_ratio", [A4_RATIO, 1 / A4_RATIO])
@pytest.mark.parametrize("angles", [(0, 0, 30), (40, 0, 0), (0, 35, 0), (35, 20, 10), (20, 10, 90)])
def test_aspect_ratio_of_tilted_sheet_is_recovered(aspect_ratio, angles):
    corners = project_corners(aspect_ratio, angles)

    assert get_aspect_ratio(corners) == pytest.approx(aspect_ratio, rel=0.005)


@pytest.mark.parametrize("focal_length", [0.4, 1.2])
def test_unusual_focal_length_is_estimated_from_two_vanishing_points(focal_length):
    corners = project_corners(A4_RATIO, (35, 20, 10), focal_length)

    assert get_aspect_ratio(corners) == pytest.approx(A4_RATIO, rel=0.03)


def test_imprecise_corners_do_not_destabilize_a_single_tilt():
    corners = project_corners(A4_RATIO, (25, 0, 0))
    errors = np.random.default_rng(1).normal(0, 0.002, (100, 4, 2))

    ratios = [get_aspect_ratio(corners + error) for error in errors]

    assert ratios == pytest.approx([A4_RATIO] * 100, rel=0.04)


def test_mark_is_mapped_into_the_rectangle():
    angles, mark = (35, 20, 10), ((0.1, 0.2), (0.8, 0.2))

    result = rectify(project_corners(A4_RATIO, angles), project_points(mark, A4_RATIO, angles))

    assert result.mark / (result.width_px, result.height_px) == pytest.approx(np.array(mark))


@pytest.mark.parametrize(
    "corners",
    [
        WHOLE_PHOTO[::-1],
        ((0, 0), (1, 0), (0, 1), (1, 1)),
        ((0, 0), (1, 0), (0.3, 0.3), (0, 1)),
        ((0, 0), (0.5, 0), (1, 0), (0, 1)),
        ((0.5, 0.5),) * 4,
        ((0, 0.49), (1, 0.49), (1, 0.51), (0, 0.51)),
    ],
    ids=["anticlockwise", "crossed", "concave", "collinear", "one point", "too thin"],
)
def test_degenerate_corners_are_refused(corners):
    assert get_invalid_field(corners) == "corners"


@pytest.mark.parametrize(
    "mark",
    [((0.5, 0.8), (0.5, 0.8)), ((0.5, 0.8), (0.5, 0.45)), ((0.5, 0.8), (0.5, 0))],
    ids=["no length", "far outside", "beyond the horizon"],
)
def test_unusable_mark_is_refused(mark):
    assert get_invalid_field(((0.4, 0.6), (0.6, 0.6), (1, 1), (0, 1)), mark) == "markedWall"
