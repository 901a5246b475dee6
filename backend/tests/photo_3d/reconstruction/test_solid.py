import cv2
import numpy as np
import pytest
import trimesh

from dev.synthetic_photos import get_iou
from roomwright.catalog.modeling import merge_meshes
from roomwright.photo_3d.reconstruction.reconstructor import reconstruct_object
from roomwright.photo_3d.reconstruction.schemas import ObjectKind
from tests.photo_3d.reconstruction.helpers import draw_blank_image, is_similar_color


@pytest.fixture(scope="module")
def plant_image():
    image = draw_blank_image()
    cv2.rectangle(image, (115, 180), (185, 275), (180, 90, 50), cv2.FILLED)
    cv2.circle(image, (150, 110), 85, (50, 130, 70), cv2.FILLED)
    return image


@pytest.fixture(scope="module")
def plant(plant_image):
    return reconstruct_object(plant_image, ObjectKind.OTHER, width_cm=50)


def convert_to_trimesh(model):
    mesh = merge_meshes(part.mesh for part in model.parts)
    return trimesh.Trimesh(mesh.vertices, mesh.faces)


def test_solid_has_the_outline_of_the_piece(plant, plant_image):
    mask = (plant_image != draw_blank_image()).any(axis=2)
    assert get_iou(plant.draw_silhouette(300, 300), mask) > 0.93


def test_round_outline_becomes_a_round_solid(plant):
    assert plant.size == pytest.approx((50, 50, 73.5), rel=0.12)


def test_solid_is_closed_and_faces_outward(plant):
    solid = convert_to_trimesh(plant.model)
    assert solid.is_watertight
    assert solid.volume > 0


def test_largest_color_is_primary_and_the_others_are_kept(plant):
    [secondary] = [part.material.color for part in plant.model.parts if part.material.color]
    assert is_similar_color(plant.color, "#328246")
    assert is_similar_color(secondary, "#B45A32")


def test_rectangular_outline_becomes_a_box():
    image = draw_blank_image()
    image[30:270, 60:240] = (60, 60, 70)
    box = reconstruct_object(image, ObjectKind.OTHER)
    assert convert_to_trimesh(box.model).volume > 0.85 * np.prod(box.size)
    assert box.model.triangle_count < 20_000


def test_hole_in_the_outline_stays_open():
    image = cv2.circle(draw_blank_image(), (150, 150), 110, (170, 40, 40), 22)
    assert not reconstruct_object(image, ObjectKind.OTHER).draw_silhouette(300, 300)[150, 150]


def test_piece_that_touches_one_side_of_the_crop_is_kept_whole():
    image = draw_blank_image()
    image[:150, 50:250] = (70, 70, 80)
    image[150:270, 30:270] = (170, 120, 60)
    silhouette = reconstruct_object(image, ObjectKind.OTHER).draw_silhouette(300, 300)
    assert silhouette[:150, 50:250].mean() > 0.9
