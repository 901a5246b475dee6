"""Writes and reads a model as binary glTF, in metres."""

from io import BytesIO
from typing import Any

import numpy as np
import trimesh
from pydantic import TypeAdapter

from roomwright.catalog.modeling.materials import SURFACES, Material, decode_color
from roomwright.catalog.modeling.mesh import Mesh
from roomwright.catalog.modeling.model import Model, Part

PRIMARY_MATERIAL_NAME = "primary"
_UNTINTED_COLOR = "#D9D9D9"
_CENTIMETERS_PER_METER = 100
_MATERIAL_ADAPTER = TypeAdapter(Material)


def _get_material_name(material: Material) -> str:
    if material.color is None:
        return PRIMARY_MATERIAL_NAME
    return f"{material.kind}_{material.color[1:]}"


def _describe_material(material: Material, primary_color: str) -> dict[str, Any]:
    surface = SURFACES[material.kind]
    color = decode_color(material.color or primary_color).round(5).tolist()
    return {
        "name": _get_material_name(material),
        "pbrMetallicRoughness": {
            "baseColorFactor": [*color, surface.opacity],
            "metallicFactor": surface.metallic,
            "roughnessFactor": surface.roughness,
        },
        "emissiveFactor": color if material.kind == "emissive" else [0, 0, 0],
        "alphaMode": "BLEND" if surface.opacity < 1 else "OPAQUE",
        "extras": {"kind": material.kind},
    }


def export_glb(model: Model, color: str | None = None, is_double_sided: bool = False) -> bytes:
    """Export one mesh per material; the material named `primary` gets `color`."""
    scene = trimesh.Scene()
    for part in model.parts:
        geometry = trimesh.Trimesh(
            part.mesh.vertices / _CENTIMETERS_PER_METER,
            part.mesh.faces,
            vertex_normals=part.mesh.normals,
            metadata={"material": _MATERIAL_ADAPTER.dump_python(part.material)},
            process=False,
        )
        scene.add_geometry(geometry, geom_name=_get_material_name(part.material))

    # trimesh's own materials hold 8 bits per linear channel, too coarse for dark colours.
    def attach_materials(tree: dict[str, Any]) -> None:
        tree["materials"] = [
            _describe_material(part.material, color or _UNTINTED_COLOR)
            | {"doubleSided": is_double_sided}
            for part in model.parts
        ]
        for index, mesh in enumerate(tree["meshes"]):
            mesh["primitives"][0]["material"] = index

    output = BytesIO()
    scene.export(  # type: ignore[no-untyped-call]
        output, "glb", include_normals=True, tree_postprocessor=attach_materials
    )
    return output.getvalue()


def load_glb(data: bytes) -> Model:
    """Read a file that `export_glb` wrote."""
    scene = trimesh.load_scene(BytesIO(data), file_type="glb", process=False)
    return Model(
        tuple(
            Part(
                _MATERIAL_ADAPTER.validate_python(geometry.metadata["material"]),
                Mesh(
                    np.array(geometry.vertices) * _CENTIMETERS_PER_METER,
                    np.array(geometry.vertex_normals),
                    np.array(geometry.faces),
                ),
            )
            for geometry in scene.geometry.values()
        )
    )
