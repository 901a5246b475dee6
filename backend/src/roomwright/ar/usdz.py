"""Writes a model as USDZ for Quick Look, in metres with Y up."""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
from pxr import Gf, Kind, Sdf, Usd, UsdGeom, UsdShade, UsdUtils, Vt

from roomwright.catalog.modeling.materials import SURFACES, Material, decode_color
from roomwright.catalog.modeling.mesh import Mesh
from roomwright.catalog.modeling.model import Model

_ROOT_PATH = "/Product"
_CENTIMETERS_PER_METER = 100


def export_usdz(model: Model, color: str) -> bytes:
    """Export one mesh per material; the primary material gets `color`."""
    with TemporaryDirectory() as directory:
        layer_path, package_path = Path(directory, "model.usdc"), Path(directory, "model.usdz")
        _create_stage(model, color).Export(str(layer_path), addSourceFileComment=False)
        if not UsdUtils.CreateNewARKitUsdzPackage(str(layer_path), str(package_path)):
            raise RuntimeError(f"CreateNewARKitUsdzPackage failed for {layer_path}.")
        return package_path.read_bytes()


def _create_stage(model: Model, color: str) -> Usd.Stage:
    stage = Usd.Stage.CreateInMemory()
    UsdGeom.SetStageUpAxis(stage, UsdGeom.Tokens.y)
    UsdGeom.SetStageMetersPerUnit(stage, UsdGeom.LinearUnits.meters)
    root = UsdGeom.Xform.Define(stage, _ROOT_PATH).GetPrim()
    Usd.ModelAPI(root).SetKind(Kind.Tokens.component)
    stage.SetDefaultPrim(root)
    for index, part in enumerate(model.parts):
        mesh = _define_mesh(stage, f"{_ROOT_PATH}/Part{index}", part.mesh)
        material = _define_material(stage, f"{_ROOT_PATH}/Material{index}", part.material, color)
        UsdShade.MaterialBindingAPI.Apply(mesh.GetPrim()).Bind(material)
    return stage


def _define_mesh(stage: Usd.Stage, path: str, source: Mesh) -> UsdGeom.Mesh:
    mesh = UsdGeom.Mesh.Define(stage, path)
    mesh.CreatePointsAttr(Vt.Vec3fArray.FromNumpy(source.vertices / _CENTIMETERS_PER_METER))
    mesh.CreateExtentAttr(Vt.Vec3fArray.FromNumpy(source.bounds / _CENTIMETERS_PER_METER))
    mesh.CreateNormalsAttr(Vt.Vec3fArray.FromNumpy(source.normals))
    mesh.SetNormalsInterpolation(UsdGeom.Tokens.vertex)
    mesh.CreateFaceVertexCountsAttr(Vt.IntArray.FromNumpy(np.full(len(source.faces), 3)))
    mesh.CreateFaceVertexIndicesAttr(Vt.IntArray.FromNumpy(source.faces.ravel()))
    # The default scheme would round the mesh off, and so shrink it.
    mesh.CreateSubdivisionSchemeAttr(UsdGeom.Tokens.none)
    return mesh


def _define_material(
    stage: Usd.Stage, path: str, source: Material, primary_color: str
) -> UsdShade.Material:
    surface = SURFACES[source.kind]
    color = Gf.Vec3f(*decode_color(source.color or primary_color).tolist())
    material = UsdShade.Material.Define(stage, path)
    shader = UsdShade.Shader.Define(stage, f"{path}/Surface")
    shader.CreateIdAttr("UsdPreviewSurface")
    shader.CreateInput("diffuseColor", Sdf.ValueTypeNames.Color3f).Set(color)
    shader.CreateInput("roughness", Sdf.ValueTypeNames.Float).Set(surface.roughness)
    shader.CreateInput("metallic", Sdf.ValueTypeNames.Float).Set(surface.metallic)
    shader.CreateInput("opacity", Sdf.ValueTypeNames.Float).Set(surface.opacity)
    if source.kind == "emissive":
        shader.CreateInput("emissiveColor", Sdf.ValueTypeNames.Color3f).Set(color)
    output = shader.CreateOutput("surface", Sdf.ValueTypeNames.Token)
    material.CreateSurfaceOutput().ConnectToSource(output)
    return material
