import numpy as np
import pytest
import trimesh

from roomwright.catalog.importing.conversion import MAX_TRIANGLE_COUNT, convert_model
from roomwright.catalog.importing.entries import EntryError
from tests.catalog_import.model_files import create_box, create_entry, create_textured_box


@pytest.fixture
def convert_mesh(tmp_path):
    def convert(mesh, **fields):
        path = tmp_path / "model.glb"
        mesh.export(path)
        return convert_model(create_entry(path, **fields))

    return convert


def test_model_stands_on_origin_in_centimeters(convert_mesh):
    bounds = convert_mesh(create_box()).model.bounds

    assert bounds == pytest.approx(np.array([(-60, 0, -30), (60, 45, 30)]))


def test_one_declared_length_scales_model_uniformly(convert_mesh):
    assert convert_mesh(create_box(), width=240).model.size == pytest.approx((240, 120, 90))


def test_rejects_size_that_distorts_model(convert_mesh):
    with pytest.raises(EntryError, match="distorts"):
        convert_mesh(create_box(), width=60, depth=120)


def test_rejects_model_beyond_item_size_limit(convert_mesh):
    with pytest.raises(EntryError, match="exceeds 1000 cm"):
        convert_mesh(create_box().apply_scale(100))


def test_rotation_is_applied_before_measuring(convert_mesh):
    converted = convert_mesh(create_box(), rotation=(0, 0, 1, 0, 1, 0, -1, 0, 0))

    assert converted.model.size == pytest.approx((60, 120, 45))


def test_dense_model_is_simplified_to_triangle_limit(convert_mesh):
    model = convert_mesh(trimesh.creation.icosphere(subdivisions=5, radius=0.5)).model

    assert 0.9 * MAX_TRIANGLE_COUNT < model.triangle_count <= MAX_TRIANGLE_COUNT


def test_sharp_edges_keep_flat_normals(convert_mesh):
    [part] = convert_mesh(create_box()).model.parts

    assert np.abs(part.mesh.normals).max(axis=1) == pytest.approx(1)


def test_texture_pattern_becomes_material_colors_in_same_positions(convert_mesh):
    converted = convert_mesh(create_textured_box("#FF0000", "#0000FF"))

    center_x_by_color = {
        part.material.color or converted.color: part.mesh.vertices[:, 0].mean()
        for part in converted.model.parts
    }
    assert center_x_by_color["#FF0000"] < -20 < 20 < center_x_by_color["#0000FF"]


def test_faint_texture_becomes_one_color_without_subdivision(convert_mesh):
    converted = convert_mesh(create_textured_box("#A07040", "#A87848"))

    assert (converted.color, converted.model.triangle_count) == ("#A47444", 12)
