import math

import pytest
from pydantic import ValidationError

from roomwright import limits
from roomwright.rendering.scene_input import RenderMesh, SceneInput
from tests.rendering.engine.scenes import CAMERA, create_scene_body, encode_triangles

TRIANGLE = [[0, 0, 0], [1, 0, 0], [0, 2.5, 0]]


def create_mesh(triangles):
    return RenderMesh(material="wall", color="#FFFFFF", pattern_rotation_deg=0, triangles=triangles)


def test_triangles_are_decoded():
    assert create_mesh(encode_triangles([TRIANGLE])).decode_triangles().tolist() == [TRIANGLE]


@pytest.mark.parametrize(
    "triangles",
    [
        "",
        "not Base64",
        encode_triangles(TRIANGLE[:2]),
        encode_triangles([TRIANGLE]) + "\n",
        encode_triangles([math.nan] * 9),
        encode_triangles([math.inf] * 9),
        encode_triangles([1e6] * 9),
    ],
)
def test_malformed_triangles_are_refused(triangles):
    with pytest.raises(ValidationError):
        create_mesh(triangles)


def test_triangle_limit_covers_all_meshes_together():
    mesh = create_mesh(encode_triangles([TRIANGLE]) * (limits.MAX_RENDER_TRIANGLE_COUNT // 2 + 1))

    with pytest.raises(ValidationError, match="the limit is"):
        SceneInput.model_validate(create_scene_body(meshes=[mesh, mesh]))


@pytest.mark.parametrize(
    "fields", [{"z": 0}, {"x": math.nan}, {"pitch": 91}, {"verticalFovDeg": 180}]
)
def test_impossible_camera_is_refused(fields):
    with pytest.raises(ValidationError):
        SceneInput.model_validate(create_scene_body(camera=CAMERA | fields))
