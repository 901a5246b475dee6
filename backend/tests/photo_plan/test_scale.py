import cmath

import numpy as np
import pytest

from roomwright.jobs.handler import JobError
from roomwright.photo_plan.detection.schemas import DetectedOpening, DetectedPlan, DetectedWall
from roomwright.photo_plan.perspective import Rectification
from roomwright.photo_plan.scale import scale_plan

# Two rooms, whose clear widths are 380 and 280 pixels between walls of 20.
CENTER_LINES = (
    (100 + 100j, 500 + 100j),
    (500 + 100j, 800 + 100j),
    (800 + 100j, 800 + 400j),
    (800 + 400j, 500 + 400j),
    (500 + 400j, 100 + 400j),
    (100 + 400j, 100 + 100j),
    (500 + 100j, 500 + 400j),
)


def scale(start, end, length_cm, lines=CENTER_LINES, thickness_px=20):
    walls = [
        DetectedWall(x1=a.real, y1=a.imag, x2=b.real, y2=b.imag, thickness_px=thickness_px)
        for a, b in lines
    ]
    door = DetectedOpening(type="door", x=500, y=250, width_px=45)
    mark = np.array([(start.real, start.imag), (end.real, end.imag)])
    rectification = Rectification(homography=np.eye(3), width_px=900, height_px=500, mark=mark)
    return scale_plan(DetectedPlan(walls=walls, openings=[door]), rectification, length_cm)


@pytest.mark.parametrize(
    ("start", "end", "length_px"),
    [
        (116 + 118j, 481 + 107j, 380),
        (481 + 107j, 116 + 118j, 380),
        (100 + 100j, 500 + 100j, 380),
        (113 + 112j, 786 + 113j, 680),
        (88 + 92j, 813 + 87j, 720),
        (513 + 114j, 508 + 385j, 280),
        (200 + 250j, 400 + 250j, 200),
        (112 + 110j, 300 + 110j, 188),
        (112 + 112j, 488 + 388j, abs(376 + 276j)),
    ],
    ids=[
        "inside face",
        "reversed",
        "center line gives the inside face",
        "across a partition",
        "outside face",
        "partition",
        "scale bar is not snapped",
        "part of a wall is not snapped",
        "diagonal is not snapped",
    ],
)
def test_marked_length_sets_the_scale(start, end, length_px):
    _, _, cm_per_px = scale(start, end, 2 * length_px)

    assert cm_per_px == pytest.approx(2)


def test_face_of_rotated_plan_is_snapped():
    turn = cmath.rect(1, 0.5)
    lines = [(start * turn, end * turn) for start, end in CENTER_LINES]

    _, _, cm_per_px = scale((116 + 118j) * turn, (481 + 107j) * turn, 760, lines)

    assert cm_per_px == pytest.approx(2)


def test_free_standing_wall_gets_the_typed_length():
    [wall], _, _ = scale(92 + 103j, 505 + 95j, 400, CENTER_LINES[:1])

    assert wall.x2 - wall.x1 == pytest.approx(400)


@pytest.mark.parametrize(("thickness_px", "expected_cm"), [(1, 5), (17.3, 18), (70, 60)])
def test_clear_length_is_exact_after_thickness_is_rounded(thickness_px, expected_cm):
    inset = thickness_px / 2
    start, end = complex(100 + inset, 100 + inset), complex(500 - inset, 100 + inset)

    [wall, *_], _, _ = scale(start, end, 400, thickness_px=thickness_px)

    assert wall.thickness_cm == expected_cm
    assert wall.x2 - wall.x1 - wall.thickness_cm == pytest.approx(400)


def test_opening_is_scaled_with_its_wall():
    _, [door], _ = scale(110 + 110j, 490 + 110j, 760)

    assert (door.x, door.y, door.width_cm) == pytest.approx((1000, 500, 90))


@pytest.mark.parametrize(("end", "length_cm"), [(490 + 110j, 40), (150 + 110j, 4000)])
def test_implausible_length_fails_the_job(end, length_cm):
    with pytest.raises(JobError, match="implausible_scale"):
        scale(110 + 110j, end, length_cm)
