import numpy as np
import pytest

from roomwright.catalog import modeling
from roomwright.catalog.modeling import Material, ModelBuilder, create_box, fit_model
from roomwright.catalog.modeling.mesh import get_face_normals

SQUARE = modeling.create_rectangle_outline(20, 20)
HOLE = modeling.create_rectangle_outline(10, 10)
SOLIDS = {
    "sharp box": (create_box(10, 20, 30, 0), 6000),
    "bevelled box": (create_box(10, 20, 30), 6000),
    "rounded box": (create_box(40, 40, 40, 4), 62_400),
    "mirrored box": (create_box(10, 20, 30).mirror_x(), 6000),
    "cylinder": (modeling.create_cylinder(10, 10), np.pi * 1000),
    "clockwise slab": (modeling.create_slab(SQUARE[::-1], 5), 2000),
    "panel with a hole": (modeling.create_panel(SQUARE, 5, holes=[HOLE]), 1500),
    "diagonal beam": (modeling.create_beam((0, 0, 0), (30, 40, 0), 5, 4), 1000),
    "sweep": (modeling.create_sweep([(0, 0, 0), (0, 0, -30)], HOLE), 3000),
}


@pytest.mark.parametrize("name", SOLIDS)
def test_solid_encloses_expected_volume(name):
    mesh, expected_volume = SOLIDS[name]
    face_normals = get_face_normals(mesh.vertices, mesh.faces)

    signed_volume = (face_normals * mesh.vertices[mesh.faces[:, 0]]).sum() / 6

    assert signed_volume == pytest.approx(expected_volume, rel=0.03)


@pytest.mark.parametrize("name", SOLIDS)
def test_vertex_normals_agree_with_face_winding(name):
    mesh, _ = SOLIDS[name]
    face_normals = get_face_normals(mesh.vertices, mesh.faces)

    assert ((face_normals * mesh.normals[mesh.faces].sum(axis=1)).sum(axis=1) > 0).all()


def test_cushion_bulge_stays_within_its_size():
    bounds = modeling.create_cushion(60, 16, 50, bulge=3).bounds

    assert bounds == pytest.approx(np.array([(-30, 0, -25), (30, 16, 25)]))


def test_fit_model_centers_footprint_on_origin_at_requested_size():
    builder = ModelBuilder()
    builder.add(Material("wood"), create_box(10, 10, 10).translate(7, 8, 9))

    fitted = fit_model(builder.build(), width=20, depth=30, height=40)

    assert fitted.bounds == pytest.approx(np.array([(-10, 0, -15), (10, 40, 15)]))


@pytest.mark.parametrize(
    "materials", [[Material("wood", "#000000")], [Material("wood"), Material("fabric")]]
)
def test_builder_rejects_model_without_exactly_one_primary_material(materials):
    builder = ModelBuilder()
    for material in materials:
        builder.add(material, create_box(1, 1, 1))

    with pytest.raises(ValueError, match="exactly 1 primary"):
        builder.build()
