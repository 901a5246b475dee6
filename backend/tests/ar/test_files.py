"""Each download starts a worker process, so only one test of each format goes through the API."""

from io import BytesIO

import pytest
import trimesh
from pxr import Usd, UsdGeom, UsdShade, UsdValidation

from roomwright.ar.builders import build_glb, build_usdz
from roomwright.ar.schemas import Appearance
from roomwright.catalog.families import build_model
from roomwright.catalog.modeling.glb import load_glb
from tests.ar.helpers import COLOR, EXPECTED_BOUNDS, LINEAR_COLOR, SOFA, create_links
from tests.catalog_models.gltf_validator import validate_glb_files

APPEARANCE = Appearance(width_cm=237, depth_cm=101, height_cm=79, color=COLOR)


def open_usdz(directory, content):
    path = directory / "model.usdz"
    path.write_bytes(content)
    return Usd.Stage.Open(str(path))


@pytest.fixture(scope="module")
def glb_content():
    return build_glb(SOFA.model, APPEARANCE)


@pytest.fixture(scope="module")
def usdz_stage(tmp_path_factory):
    return open_usdz(tmp_path_factory.mktemp("usdz"), build_usdz(SOFA.model, APPEARANCE))


def test_glb_url_serves_the_variant_at_the_requested_size(client, subscriber):
    variant = SOFA.variants[1]
    expected_model = build_model(variant.model.family, variant.model.parameters)

    response = client.get(create_links(subscriber, variant=variant.id)["glbUrl"])

    assert response.headers["Content-Type"] == "model/gltf-binary"
    bounds = trimesh.load_scene(BytesIO(response.content), file_type="glb").bounds
    assert bounds.ravel().tolist() == pytest.approx(EXPECTED_BOUNDS, abs=1e-5)
    assert load_glb(response.content).triangle_count == expected_model.triangle_count
    assert (
        expected_model.triangle_count != load_glb(build_glb(SOFA.model, APPEARANCE)).triangle_count
    )


def test_usdz_url_serves_the_piece_at_the_requested_size(client, subscriber, tmp_path):
    response = client.get(create_links(subscriber)["usdzUrl"])

    assert response.headers["Content-Type"] == "model/vnd.usdz+zip"
    stage = open_usdz(tmp_path, response.content)
    meshes = [UsdGeom.Mesh(prim) for prim in stage.Traverse() if prim.IsA(UsdGeom.Mesh)]
    points = [point for mesh in meshes for point in mesh.GetPointsAttr().Get()]
    minimum, maximum = UsdGeom.PointBased.ComputeExtent(points)
    assert [*minimum, *maximum] == pytest.approx(EXPECTED_BOUNDS, abs=1e-5)


def test_glb_passes_the_khronos_validator(glb_content, tmp_path):
    (tmp_path / "model.glb").write_bytes(glb_content)

    assert validate_glb_files(tmp_path) == {"fileCount": 1, "problems": []}


def test_glb_primary_material_has_the_requested_color(glb_content):
    scene = trimesh.load_scene(BytesIO(glb_content), file_type="glb")

    color = scene.geometry["primary"].visual.material.baseColorFactor[:3] / 255
    assert color.tolist() == pytest.approx(LINEAR_COLOR, abs=1 / 255)


def test_usdz_passes_usd_validation(usdz_stage):
    validators = UsdValidation.ValidationRegistry().GetOrLoadAllValidators()

    errors = UsdValidation.ValidationContext(validators).Validate(usdz_stage)

    assert [error.GetMessage() for error in errors] == []


def test_usdz_is_in_meters_with_y_up(usdz_stage):
    assert UsdGeom.GetStageMetersPerUnit(usdz_stage) == 1
    assert UsdGeom.GetStageUpAxis(usdz_stage) == UsdGeom.Tokens.y


def test_usdz_has_the_requested_color_on_one_material_only(usdz_stage):
    shaders = [UsdShade.Shader(prim) for prim in usdz_stage.Traverse() if prim.IsA(UsdShade.Shader)]

    colors = [tuple(shader.GetInput("diffuseColor").Get()) for shader in shaders]

    assert len(colors) > 1
    assert colors.count(pytest.approx(LINEAR_COLOR, abs=1e-4)) == 1
