import json
from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from roomwright.catalog.modeling import Material, ModelBuilder, create_box, create_ring
from roomwright.catalog.modeling.glb import export_glb, load_glb
from roomwright.catalog.modeling.materials import encode_srgb
from roomwright.catalog.modeling.symbol import create_symbol
from roomwright.catalog.modeling.thumbnail import render_thumbnail

GLB_JSON_OFFSET = 20


def parse_glb_document(data):
    length = int.from_bytes(data[12:16], "little")
    return json.loads(data[GLB_JSON_OFFSET : GLB_JSON_OFFSET + length])


def create_model(mesh, kind="fabric"):
    builder = ModelBuilder()
    builder.add(Material(kind), mesh)
    return builder.build()


def render_pixels(model, color="#8FA88F"):
    return np.asarray(Image.open(BytesIO(render_thumbnail(model, color, 80, 60))), dtype=int)


def test_glb_positions_are_in_meters(bench):
    document = parse_glb_document(export_glb(bench))
    seat = document["meshes"][0]["primitives"][0]

    assert document["accessors"][seat["attributes"]["POSITION"]]["max"] == pytest.approx(
        [0.5, 0.4, 0.2]
    )


def test_glb_colors_only_the_primary_material(bench):
    materials = parse_glb_document(export_glb(bench, "#2D3E58"))["materials"]

    colors = {
        material["name"]: encode_srgb(np.array(material["pbrMetallicRoughness"]["baseColorFactor"]))
        for material in materials
    }

    assert colors["primary"][:3] * 255 == pytest.approx([0x2D, 0x3E, 0x58], abs=0.5)
    assert colors["leather_101215"][:3] * 255 == pytest.approx([0x10, 0x12, 0x15], abs=0.5)


def test_load_glb_restores_exported_parts(bench):
    loaded = load_glb(export_glb(bench))

    for actual, expected in zip(loaded.parts, bench.parts, strict=True):
        assert actual.material == expected.material
        assert actual.mesh.vertices == pytest.approx(expected.mesh.vertices, abs=1e-3)
        assert actual.mesh.normals == pytest.approx(expected.mesh.normals, abs=1e-3)


def test_symbol_paints_visible_parts_from_bottom_to_top(bench):
    assert [shape.color for shape in create_symbol(bench)] == [None, "#101215"]


def test_symbol_has_the_front_at_positive_y(bench):
    points = np.array(create_symbol(bench)[-1].rings[0])

    assert points.min(axis=0) == pytest.approx((0.15, 0.125), abs=0.01)
    assert points.max(axis=0) == pytest.approx((0.45, 0.375), abs=0.01)


def test_symbol_keeps_holes():
    [shape] = create_symbol(create_model(create_ring(30, 4)))

    assert len(shape.rings) == 2


def test_thumbnail_border_is_transparent(bench):
    alpha = render_pixels(bench)[..., 3]

    assert alpha.max() == 255
    assert not alpha[[0, -1]].any()
    assert not alpha[:, [0, -1]].any()


@pytest.mark.parametrize("color", ["#8FA88F", "#A2543F"])
def test_thumbnail_matches_swatch(color):
    pixels = render_pixels(create_model(create_box(100, 60, 40)), color)

    front_color = pixels[28:36, 28:38, :3].mean(axis=(0, 1))

    assert front_color == pytest.approx(list(bytes.fromhex(color[1:])), abs=16)


def test_thumbnail_shows_glass_as_translucent():
    alpha = render_pixels(create_model(create_box(100, 60, 2), "glass"))[..., 3]

    assert 100 < alpha[25, 40] < 200
