import numpy as np
import pytest
import shapely

from roomwright.catalog.taxonomy import CATEGORIES
from roomwright.rendering.engine import furniture
from roomwright.rendering.engine.camera import create_camera
from roomwright.rendering.engine.decor import create_decor
from roomwright.rendering.engine.free_floor import get_footprint
from roomwright.rendering.engine.space import find_space
from roomwright.rendering.palettes import STYLE_PRESETS, resolve_palette
from roomwright.rendering.style import KINDS_BY_CATEGORY, Decor, InteriorStyle, Palette, RenderStyle
from tests.rendering.engine.scenes import CAMERA, WINDOW, create_item, create_scene, load_glb


def list_decor(scene, kind):
    camera = create_camera(scene, 16 / 9)
    return [p.item for p in create_decor([kind], scene, scene.items, find_space(scene), camera)]


def test_verticals_stay_upright_when_the_camera_looks_down():
    camera = create_camera(create_scene(camera=CAMERA | {"pitch": -15}), 16 / 9)

    bottom, top = camera.project_points(np.array([(0, 0, 0), (0, 2.5, 0)]))

    assert bottom[0] == pytest.approx(top[0])


@pytest.mark.parametrize("pitch", [-60, -15, 0, 40])
def test_centre_of_the_frame_follows_the_pitch(pitch):
    camera = create_camera(create_scene(camera=CAMERA | {"pitch": pitch}), 1)

    assert np.degrees(np.arcsin(camera.get_directions(1, 1)[0, 0, 1])) == pytest.approx(pitch)


@pytest.mark.parametrize("yaw", [240, 270, 300])
def test_added_plants_stand_on_free_floor_in_view(yaw):
    scene = create_scene(items=[create_item(x=120)], camera=CAMERA | {"yaw": yaw})
    free_floor = shapely.box(-1, -1, 501, 401) - get_footprint(scene.items[0])

    plants = list_decor(scene, Decor.PLANTS)

    assert plants
    for plant in plants:
        assert free_floor.contains(shapely.Point(plant.x, plant.y).buffer(plant.width_cm / 2 - 1))
        x, y, depth = create_camera(scene, 16 / 9).project_points(furniture.get_center(plant))
        assert max(abs(x), abs(y)) < 1 < depth


def test_added_plants_keep_clear_of_the_front_of_a_cabinet():
    cabinet = create_item(category="sideboards", y=20, widthCm=500, depthCm=40, heightCm=40)

    plants = list_decor(create_scene(items=[cabinet]), Decor.PLANTS)

    assert min(plant.y - plant.depth_cm / 2 for plant in plants) >= 100


def test_no_plant_is_added_to_a_full_room():
    scene = create_scene(items=[create_item(y=200, widthCm=480, depthCm=380)])

    assert list_decor(scene, Decor.PLANTS) == []


@pytest.mark.parametrize(("items", "expected_elevation_cm"), [([], 1), ([{"y": 50}], 102)])
def test_curtains_stop_at_the_sill_above_furniture(items, expected_elevation_cm):
    scene = create_scene(items=[create_item(**fields) for fields in items])

    [curtains] = list_decor(scene, Decor.CURTAINS)

    assert curtains.elevation_cm == expected_elevation_cm


@pytest.mark.parametrize("size_cm", [1, 10, 2000])
def test_curtains_fit_a_window_of_any_size(size_cm):
    scene = create_scene(windows=[WINDOW | {"widthCm": size_cm, "heightCm": size_cm}])

    [curtains] = list_decor(scene, Decor.CURTAINS)

    assert curtains.elevation_cm + curtains.height_cm <= 250


def test_items_past_the_triangle_budget_become_boxes(monkeypatch):
    monkeypatch.setattr(furniture, "MAX_TRIANGLE_COUNT", 1)
    scene = create_scene(items=[create_item(y=50), create_item(y=200)])

    near, far = furniture.load_models(scene.items, create_camera(scene, 1), load_glb)

    assert near.item.y == 200
    assert far.model.triangle_count < 100 < near.model.triangle_count


def test_default_style_keeps_the_colors_of_the_plan():
    assert resolve_palette(RenderStyle()) == Palette()


def test_override_replaces_only_what_it_names():
    style = RenderStyle(interior_style="glam", furniture={"sofa": {"color": "#112233"}})

    sofa = resolve_palette(style).furniture["sofa"]

    assert (sofa.color, sofa.material) == ("#112233", "velvet")


def test_every_interior_style_has_a_preset():
    assert set(STYLE_PRESETS) == set(InteriorStyle)


def test_furniture_kinds_name_only_catalog_categories():
    assert set(KINDS_BY_CATEGORY) <= set(CATEGORIES)
