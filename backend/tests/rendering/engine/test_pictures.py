import subprocess
import sys

import numpy as np
import pytest

from roomwright.rendering.engine.render import RenderSettings, render_image
from roomwright.rendering.style import RenderStyle
from tests.rendering.engine.scenes import CAMERA, create_item, create_scene, load_glb

SETTINGS = RenderSettings(width=96, height=54, sample_count=4)
# Rows and columns of the picture.
WALL = np.s_[16:36, 14:28]
OUTSIDE = np.s_[16:29, 36:60]
SOFA = np.s_[38:44, 36:60]


def render_pixels(scene=None, **style):
    image = render_image(scene or create_scene(), RenderStyle(**style), load_glb, SETTINGS)
    return np.asarray(image, dtype=float)


def get_color(pixels, region):
    return pixels[region].mean(axis=(0, 1))


@pytest.fixture(scope="module")
def noon_pixels():
    return render_pixels(time_of_day="noon")


def test_wall_asked_to_be_green_is_green():
    red, green, blue = get_color(render_pixels(walls={"color": "#3C8C50"}), WALL)

    assert green > 1.3 * red
    assert green > 1.3 * blue


def test_white_wall_is_bright_and_neutral(noon_pixels):
    color = get_color(noon_pixels, WALL)

    assert color.min() > 150
    assert np.ptp(color) < 15


def test_window_shows_a_view(noon_pixels):
    assert noon_pixels[OUTSIDE].mean() < 235
    assert noon_pixels[OUTSIDE].std(axis=(0, 1)).min() > 10


def test_night_is_darker_outside_than_noon_and_still_lit_inside(noon_pixels):
    night_pixels = render_pixels(time_of_day="night")

    assert night_pixels[OUTSIDE].mean() < 0.4 * noon_pixels[OUTSIDE].mean()
    assert night_pixels[WALL].mean() > 130


def test_room_without_a_window_is_well_lit():
    assert render_pixels(create_scene(has_window=False))[WALL].mean() > 150


def test_warmth_and_brightness_change_the_light(noon_pixels):
    red, green, blue = get_color(noon_pixels, WALL)

    changed = get_color(render_pixels(time_of_day="noon", warmth=1, brightness=-1), WALL)

    assert changed[0] - changed[2] > red - blue + 10
    assert changed[1] < green - 10


@pytest.mark.parametrize(
    ("style", "expected_channel"), [({}, 0), ({"furniture": {"sofa": {"color": "#2040C0"}}}, 2)]
)
def test_sofa_has_its_own_color_unless_overridden(style, expected_channel):
    color = get_color(render_pixels(create_scene(items=[create_item()]), **style), SOFA)

    assert color[expected_channel] > 1.4 * np.delete(color, expected_channel).max()


def test_hidden_kind_is_left_out():
    pixels = render_pixels(create_scene(items=[create_item()]), hidden_kinds=["sofa"])

    assert np.ptp(get_color(pixels, SOFA)) < 30


def test_lamp_lights_the_wall_beside_it():
    lamp = create_item("hovik-tripod-floor-lamp-with-drum-shade", x=40, y=40, color="#FFFFFF")

    pixels = render_pixels(create_scene(items=[lamp]), time_of_day="night")

    assert pixels[12:20, 14:26].mean() > pixels[12:20, 70:82].mean() + 15


def test_cutaway_from_above_shows_the_floor():
    camera = CAMERA | {"y": 200, "z": 900, "pitch": -90}
    scene = create_scene(isCutaway=True, camera=camera)
    scene.meshes.pop()

    red, green, blue = get_color(
        render_pixels(scene, floor={"color": "#2040C0"}), np.s_[22:32, 42:54]
    )

    assert blue > 1.3 * max(red, green)


def test_degenerate_scene_still_renders():
    scene = create_scene(
        rooms=[{"polygon": [(250, 380)] * 3, "heightCm": 250}],
        items=[create_item(widthCm=1e-30, depthCm=1e-30), create_item(modelKey=None)],
    )

    pixels = render_pixels(scene, time_of_day="night", added_decor=["plants", "curtains"])

    assert pixels.mean() > 30


def record_events(settings):
    events = []
    render_image(
        create_scene(), RenderStyle(), load_glb, settings,
        on_preview=lambda image: events.append(image.size), on_progress=events.append,
    )  # fmt: skip
    return events


def test_preview_comes_first_and_progress_follows_each_pass():
    events = record_events(RenderSettings(96, 54, sample_count=8))

    assert events == [(96, 54), 0.15, 0.5, 0.85, 1]


def test_spent_time_budget_ends_after_one_pass():
    events = record_events(RenderSettings(96, 54, sample_count=8, time_budget_seconds=0))

    assert events == [(96, 54), 0.15, 0.5, 1]


def test_single_core_still_gets_two_threads():
    script = (
        "import drjit; drjit.set_thread_count(1)\n"
        "import roomwright.catalog.modeling.tracing\n"
        "print(drjit.thread_count())"
    )

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "2"
