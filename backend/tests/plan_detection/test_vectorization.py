"""Vectorises drawn probabilities, so that these tests do not depend on the network's weights."""

import cv2
import numpy as np
import pytest
import shapely

from roomwright.photo_plan.detection.detector import create_plan
from roomwright.photo_plan.detection.schemas import MAX_DETECTED_WALL_COUNT
from roomwright.photo_plan.perspective import Rectification
from roomwright.photo_plan.squaring import square_plan
from tests.plan_detection.geometry import find_rooms, get_center_lines, is_axis_aligned
from training.generator.page import generate_page

WIDTH, HEIGHT = 480, 400
WALL, DOOR, WINDOW, FAINT_WALL = (1, 0, 0), (1, 1, 0), (1, 0, 1), (0.4, 0, 0)


def draw_probabilities(*boxes):
    """Draw an outline with centre lines at x = 50, 430 and y = 50, 350, and then `boxes`."""
    probabilities = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    probabilities[44:356, 44:436] = WALL
    probabilities[56:344, 56:424] = 0
    for left, top, right, bottom, value in boxes:
        probabilities[top:bottom, left:right] = value
    return probabilities


def draw_partition(top=50, bottom=350, value=WALL):
    return 198, top, 202, bottom, value


def vectorize(probabilities):
    return create_plan(probabilities, *probabilities.shape[1::-1])


def square(plan):
    mark = np.array([(plan.walls[0].x1, plan.walls[0].y1), (plan.walls[0].x2, plan.walls[0].y2)])
    rectification = Rectification(homography=np.eye(3), width_px=WIDTH, height_px=HEIGHT, mark=mark)
    return square_plan(plan, rectification)


def draw_in_perspective():
    corners = np.float32([(0, 0), (WIDTH, 0), (WIDTH, HEIGHT), (0, HEIGHT)])
    moved = corners + np.float32([(25, 4), (-8, 18), (-20, -6), (3, -15)])
    homography = cv2.getPerspectiveTransform(corners, moved)
    return cv2.warpPerspective(draw_probabilities(draw_partition()), homography, (WIDTH, HEIGHT))


def test_outline_becomes_four_walls_on_its_center_lines():
    plan = vectorize(draw_probabilities())

    [room] = find_rooms(plan)
    assert room.bounds == pytest.approx((50, 50, 430, 350), abs=0.3)
    assert [wall.thickness_px for wall in plan.walls] == pytest.approx([12] * 4, abs=0.3)


def test_partition_splits_the_walls_that_it_meets_and_keeps_its_own_thickness():
    plan = vectorize(draw_probabilities(draw_partition()))

    assert len(find_rooms(plan)) == 2
    assert sorted(round(wall.thickness_px) for wall in plan.walls) == [4] + [12] * 6


def test_result_is_scaled_to_the_image():
    [room] = find_rooms(create_plan(draw_probabilities(), WIDTH * 3, HEIGHT * 3))

    assert room.bounds == pytest.approx((150, 150, 1290, 1050), abs=1)


def test_walls_run_through_doors_and_windows():
    plan = vectorize(draw_probabilities((100, 44, 132, 56, DOOR), (424, 150, 436, 210, WINDOW)))

    assert len(plan.walls) == 4
    assert {
        (opening.type, round(opening.x), round(opening.y), round(opening.width_px))
        for opening in plan.openings
    } == {("door", 116, 50, 32), ("window", 430, 180, 60)}


def test_door_beside_a_window_is_a_separate_opening():
    plan = vectorize(draw_probabilities((100, 44, 132, 56, DOOR), (132, 44, 200, 56, WINDOW)))

    assert sorted(opening.type for opening in plan.openings) == ["door", "window"]


def test_small_break_in_a_wall_is_closed_without_a_door():
    plan = vectorize(draw_probabilities(draw_partition(bottom=334)))

    assert (len(find_rooms(plan)), plan.openings) == (2, [])


def test_faint_stretch_of_a_wall_is_closed():
    plan = vectorize(draw_probabilities(draw_partition(), draw_partition(150, 230, FAINT_WALL)))

    assert len(find_rooms(plan)) == 2


def test_faint_diagonal_door_closes_its_room():
    probabilities = draw_probabilities(draw_partition(bottom=180), (222, 200, 430, 204, WALL))
    faint_door = cv2.line(np.zeros_like(probabilities), (200, 180), (222, 202), (0.4, 0.4, 0), 3)

    plan = vectorize(np.maximum(probabilities, faint_door))

    assert len(find_rooms(plan)) == 2
    assert [opening.type for opening in plan.openings] == ["door"]


def test_plain_gap_in_a_single_line_sketch_is_a_door():
    probabilities = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    outline = [(230, 50), (430, 50), (430, 350), (50, 350), (50, 50), (195, 50)]
    cv2.polylines(probabilities, [np.array(outline)], False, WALL, 2)

    plan = vectorize(probabilities)

    assert len(plan.walls) == 4
    assert [opening.type for opening in plan.openings] == ["door"]


def test_wide_passage_stays_open():
    plan = vectorize(draw_probabilities(draw_partition(bottom=250)))

    assert (len(find_rooms(plan)), len(plan.walls)) == (1, 6)


def test_isolated_mark_is_not_a_wall():
    assert len(vectorize(draw_probabilities((200, 200, 240, 206, WALL))).walls) == 4


def test_diagonal_wall_stays_diagonal():
    probabilities = draw_probabilities()
    cv2.line(probabilities, (50, 200), (200, 50), WALL, 6)

    plan = vectorize(probabilities)

    assert min(room.area for room in find_rooms(plan)) == pytest.approx(150 * 150 / 2, rel=0.03)
    assert [is_axis_aligned(wall) for wall in square(plan)[0].walls].count(False) == 1


def test_walls_follow_a_drawing_in_perspective():
    probabilities = draw_in_perspective()

    centers = [line.centroid for line in get_center_lines(vectorize(probabilities))]

    assert [probabilities[int(point.y), int(point.x), 0] > 0.9 for point in centers] == [True] * 7


def test_squaring_makes_a_drawing_in_perspective_exactly_square():
    plan, _ = square(vectorize(draw_in_perspective()))

    assert [is_axis_aligned(wall) for wall in plan.walls] == [True] * 7


def test_squaring_moves_the_picture_and_the_mark_with_the_walls():
    plan = vectorize(draw_in_perspective())

    squared, rectification = square(plan)

    x, y, weight = rectification.homography @ (squared.walls[0].x1, squared.walls[0].y1, 1)
    assert (x / weight, y / weight) == pytest.approx((plan.walls[0].x1, plan.walls[0].y1))
    assert rectification.mark[0] == pytest.approx((squared.walls[0].x1, squared.walls[0].y1))


def test_freehand_lines_become_straight_square_walls():
    probabilities = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    outline = [(50, 52), (200, 46), (428, 55), (433, 200), (426, 352), (205, 345), (47, 351)]
    cv2.polylines(probabilities, [np.array(outline)], True, WALL, 3)
    cv2.line(probabilities, (200, 46), (210, 345), WALL, 3)

    plan, _ = square(vectorize(probabilities))

    assert [is_axis_aligned(wall) for wall in plan.walls] == [True] * 7


def test_wall_count_is_capped():
    probabilities = np.zeros((600, 600, 3), np.float32)
    for position in range(20, 590, 32):
        probabilities[position : position + 4, 20:568] = WALL
        probabilities[20:568, position : position + 4] = WALL

    assert 0 < len(vectorize(probabilities).walls) <= MAX_DETECTED_WALL_COUNT


def test_solid_block_is_not_a_plan():
    probabilities = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    probabilities[100:140, 100:140] = WALL

    assert vectorize(probabilities).walls == []


def test_two_lines_are_not_a_plan():
    assert vectorize(draw_probabilities((56, 56, WIDTH, HEIGHT, 0))).walls == []


@pytest.mark.parametrize("seed", range(4))
def test_generated_labels_give_walls_that_meet_only_at_ends_and_hold_their_openings(seed):
    plan = vectorize(generate_page(seed, "solid").labels / np.float32(255))

    lines = get_center_lines(plan)
    assert shapely.MultiLineString(lines).is_simple
    assert plan.openings
    for opening in plan.openings:
        center = shapely.Point(opening.x, opening.y)
        line = min(lines, key=center.distance)
        assert line.distance(center) < 0.01
        assert line.boundary.distance(center) > opening.width_px / 2 - 0.01
