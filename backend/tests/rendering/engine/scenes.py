"""A 500 by 400 cm room with a window in its far wall, seen from the opposite side."""

import base64
from functools import cache

import numpy as np

from roomwright.catalog.assets.builders import build_glb
from roomwright.catalog.families import list_product_definitions
from roomwright.rendering.scene_input import SceneInput

WINDOW = {
    "x": 250, "y": 0, "inwardAngleDeg": 90, "widthCm": 200, "heightCm": 120, "sillCm": 100,
    "wallThicknessCm": 10, "isDoor": False,
}  # fmt: skip
CAMERA = {"x": 250, "y": 380, "z": 130, "yaw": 270, "pitch": 0, "verticalFovDeg": 52}


def encode_triangles(triangles):
    return base64.b64encode(np.array(triangles, "<f4").tobytes()).decode()


def create_mesh(material, color, quads):
    triangles = np.array(quads)[:, [[0, 1, 2], [0, 2, 3]]]
    return {
        "material": material,
        "color": color,
        "patternRotationDeg": 0,
        "triangles": encode_triangles(triangles),
    }


def create_upright_quad(start, end, bottom=0, top=2.5):
    (x1, z1), (x2, z2) = start, end
    return [(x1, bottom, z1), (x2, bottom, z2), (x2, top, z2), (x1, top, z1)]


def create_item(product_id="arden-3-seat-sofa", **fields):
    product = find_product(product_id)
    width, depth, height = product.size
    return {
        "modelKey": product_id, "category": product.category, "x": 250, "y": 60, "rotationDeg": 0,
        "widthCm": width, "depthCm": depth, "heightCm": height, "elevationCm": 0,
        "color": "#C03020", **fields,
    }  # fmt: skip


def create_scene_body(has_window=True, **fields):
    corners = [(5, 0), (5, 4), (0, 4), (0, 0)]
    walls = [create_upright_quad(*corners[index : index + 2]) for index in range(3)]
    if has_window:
        walls += [
            create_upright_quad((0, 0), (1.5, 0)),
            create_upright_quad((3.5, 0), (5, 0)),
            create_upright_quad((1.5, 0), (3.5, 0), top=1),
            create_upright_quad((1.5, 0), (3.5, 0), bottom=2.2),
        ]
    else:
        walls.append(create_upright_quad((0, 0), (5, 0)))
    return {
        "camera": CAMERA,
        "isCutaway": False,
        "meshes": [
            create_mesh("wall", "#F0F0F0", walls),
            create_mesh("plain", "#B0B0B0", [[(x, 0, z) for x, z in reversed(corners)]]),
            create_mesh("ceiling", "#F0F0F0", [[(x, 2.5, z) for x, z in corners]]),
        ],
        "windows": [WINDOW] if has_window else [],
        "rooms": [{"polygon": [(100 * x, 100 * z) for x, z in corners], "heightCm": 250}],
        "items": [],
        **fields,
    }


def create_scene(has_window=True, **fields):
    return SceneInput.model_validate(create_scene_body(has_window, **fields))


def find_product(product_id):
    return next(product for product in list_product_definitions() if product.id == product_id)


@cache
def load_glb(product_id):
    return build_glb(find_product(product_id).model)
