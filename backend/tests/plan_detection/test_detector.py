"""Runs the shipped network. Its training pages have seeds below `FIRST_UNSEEN_SEED`."""

import json

import cv2
import numpy as np
import pytest
import shapely
from PIL import Image
from typer.testing import CliRunner

from roomwright.cli import cli
from roomwright.photo_plan.detection.detector import detect_plan
from tests.plan_detection.geometry import find_rooms, get_wall_shape
from training.generator import negatives
from training.generator.page import create_canvas, generate_page
from training.generator.sampling import Sampler
from training.generator.style import sample_style

FIRST_UNSEEN_SEED = 1_000_000
BLACK, WHITE = (0, 0, 0), (255, 255, 255)


def draw_flat():
    """Draw two rooms with a door, a window, text, a bed and a dimension line, at 80 px a metre."""
    image = np.full((720, 960, 3), 255, np.uint8)
    image[112:608, 112:848] = BLACK
    image[136:584, 136:476] = image[136:584, 486:824] = WHITE
    image[400:468, 476:486] = WHITE
    cv2.line(image, (486, 468), (554, 468), BLACK, 2)
    cv2.ellipse(image, (486, 468), (68, 68), 0, 270, 360, BLACK, 1, cv2.LINE_AA)
    image[112:136, 240:360] = WHITE
    for y in (112, 122, 126, 135):
        cv2.line(image, (240, y), (360, y), BLACK, 1)
    cv2.putText(image, "Living Room", (220, 360), cv2.FONT_HERSHEY_SIMPLEX, 0.8, BLACK, 1)
    for corners in (((660, 200), (823, 320)), ((785, 208), (815, 254)), ((785, 266), (815, 312))):
        cv2.rectangle(image, *corners, BLACK, 1)
    cv2.line(image, (112, 660), (848, 660), BLACK, 1)
    for x in (112, 848):
        cv2.line(image, (x, 645), (x, 675), BLACK, 1)
    cv2.putText(image, "9.20", (450, 652), cv2.FONT_HERSHEY_SIMPLEX, 0.6, BLACK, 1)
    return image


@pytest.fixture(scope="module")
def flat_plan():
    return detect_plan(draw_flat())


def test_only_the_walls_of_a_plan_become_walls(flat_plan):
    assert len(flat_plan.walls) == 7
    assert sorted(room.bounds for room in find_rooms(flat_plan)) == [
        pytest.approx((124, 124, 481, 596), abs=3),
        pytest.approx((481, 124, 836, 596), abs=3),
    ]


def test_door_is_told_from_window(flat_plan):
    assert {
        opening.type: (opening.x, opening.y, opening.width_px) for opening in flat_plan.openings
    } == {
        "door": pytest.approx((481, 434, 68), abs=8),
        "window": pytest.approx((300, 124, 120), abs=8),
    }


def test_plan_is_read_under_dim_uneven_light():
    light = np.linspace(0.3, 0.8, 960)[:, None] * (1, 0.9, 0.7)

    assert len(find_rooms(detect_plan((20 + draw_flat() * light).astype(np.uint8)))) == 2


def test_light_lines_on_a_dark_screen_are_read():
    assert len(find_rooms(detect_plan(255 - draw_flat()))) == 2


def test_single_pen_lines_become_rooms():
    image = np.full((600, 800, 3), 190, np.uint8)
    strokes = [
        [
            (100, 95),
            (400, 103),
            (700, 98),
            (706, 300),
            (698, 505),
            (380, 498),
            (96, 503),
            (100, 95),
        ],
        [(400, 103), (407, 300), (402, 498)],
        [(407, 300), (706, 306)],
    ]
    cv2.polylines(image, [np.array(line) for line in strokes], False, (40, 40, 110), 2, cv2.LINE_AA)

    assert len(find_rooms(detect_plan(image))) == 3


def test_walls_of_unseen_generated_pages_are_found():
    overlaps = []
    families = ["solid", "colored", "outlined", "hatched"] * 2
    for seed, family in enumerate(families, FIRST_UNSEEN_SEED):
        page = generate_page(seed, family)
        rows, columns = np.indices(page.labels.shape[:2]) + 0.5
        actual = shapely.contains_xy(get_wall_shape(detect_plan(page.image)), columns, rows)
        expected = page.labels[..., 0] > 127
        overlaps.append((actual & expected).sum() / (actual | expected).sum())

    assert np.mean(overlaps) > 0.7


@pytest.mark.parametrize("kind", ["squared paper", "document", "room"])
def test_picture_without_a_plan_gives_no_walls(kind):
    sampler, canvas = Sampler(FIRST_UNSEEN_SEED), create_canvas(11, 11, 30)
    if kind == "squared paper":
        negatives.draw_ruling(canvas, sampler, 11, 11)
    elif kind == "document":
        negatives.draw_document(canvas, sampler, sample_style(sampler), 11)
    else:
        negatives.draw_room_photo(canvas, sampler, 11)

    assert detect_plan(canvas.image).model_dump() == {"walls": [], "openings": []}


@pytest.mark.parametrize(("shape", "level"), [((1, 1), 255), ((2, 9000), 128), ((300, 200), 0)])
def test_uniform_image_of_any_shape_gives_no_walls(shape, level):
    assert detect_plan(np.full((*shape, 3), level, np.uint8)).walls == []


def test_command_prints_one_line_for_each_image(tmp_path):
    paths = [str(tmp_path / name) for name in ("flat.png", "blank.jpg")]
    Image.fromarray(draw_flat()).save(paths[0])
    Image.new("L", (200, 100), 255).save(paths[1])

    result = CliRunner().invoke(cli, ["detect-plan", *paths])

    flat, blank = (json.loads(line) for line in result.stdout.splitlines())
    assert list(flat["walls"][0]) == ["x1", "y1", "x2", "y2", "thicknessPx"]
    assert list(flat["openings"][0]) == ["type", "x", "y", "widthPx"]
    assert blank == {"walls": [], "openings": []}


def test_command_names_a_file_that_is_not_an_image(tmp_path):
    path = tmp_path / "notes.png"
    path.write_text("notes")

    result = CliRunner().invoke(cli, ["detect-plan", str(path)])

    assert (result.exit_code, result.stderr) == (1, f"{path}: The file is not JPEG, PNG or WebP.\n")
