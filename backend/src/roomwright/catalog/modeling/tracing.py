"""The use of Mitsuba that product thumbnails and room renderings share."""

from collections.abc import Mapping
from typing import Any

import drjit
import mitsuba
import numpy as np

from roomwright.catalog.modeling.mesh import FloatArray, Mesh

# Mitsuba's classes exist only once a variant is set, so its stubs cannot describe them.
mi: Any = mitsuba
mi.set_variant("llvm_ad_rgb", "scalar_rgb")
# With one thread, as on a machine of one core, a parallel `load_dict` never returns.
drjit.set_thread_count(max(drjit.thread_count(), 2))

# A plugin as `mitsuba.load_dict` takes it.
Plugin = dict[str, Any]


def load_plugin(plugin: Plugin) -> Any:
    """Load on the calling thread, since Mitsuba's parallel loader can deadlock a small pool."""
    return mi.load_dict(plugin, parallel=False, optimize=False)


def create_tensor(values: FloatArray) -> Any:
    return mi.TensorXf(values.astype(np.float32, order="C"))


def describe_attribute(name: str) -> Plugin:
    """Describe a texture that reads the vertex attribute `name` of `create_shape`."""
    return {"type": "mesh_attribute", "name": f"vertex_{name}"}


def create_shape(
    mesh: Mesh,
    properties: Mapping[str, Any],
    attributes: Mapping[str, FloatArray],
    uvs: FloatArray | None = None,
) -> Any:
    """Create a shape whose values are vertex attributes, which keeps the kernel the same."""
    shape_properties = mi.Properties()
    for name, value in properties.items():
        shape_properties[name] = load_plugin(value) if isinstance(value, dict) else value
    shape = mi.Mesh(shape_properties)
    shape.from_fields(
        faces=mi.TensorXu(mesh.faces.astype(np.uint32, order="C")),
        positions=create_tensor(mesh.vertices),
        normals=create_tensor(mesh.normals),
        **({} if uvs is None else {"texcoords": create_tensor(uvs)}),
    )
    for name, values in attributes.items():
        shape.add_attribute(f"vertex_{name}", create_tensor(values))
    return shape


def describe_integrator(**path_options: float) -> Plugin:
    """Describe a path tracer that gives per pixel: premultiplied RGB, alpha, albedo and normal."""
    return {
        "type": "aov",
        "aovs": "albedo:albedo,normal:sh_normal",
        "image": {"type": "path", **path_options},
    }


def describe_sensor(width: int, height: int, sample_count: int, **options: Any) -> Plugin:
    return {
        "type": "perspective",
        "far_clip": 100_000,
        "sampler": {"type": "ldsampler", "sample_count": sample_count},
        "film": {
            "type": "hdrfilm",
            "width": width,
            "height": height,
            "pixel_format": "rgba",
            "rfilter": {"type": "box"},
        },
        **options,
    }
