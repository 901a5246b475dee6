"""The modelling kit: meshes, primitives, shared parts and material slots, in centimetres."""

from roomwright.catalog.modeling.boxes import create_box, create_cushion
from roomwright.catalog.modeling.casework import create_carcass, create_front, create_handle
from roomwright.catalog.modeling.curves import (
    create_arc,
    create_ellipse_outline,
    create_rectangle_outline,
    get_cell_centers,
    round_corners,
    smooth_path,
)
from roomwright.catalog.modeling.extrusions import create_panel, create_slab
from roomwright.catalog.modeling.lathes import create_cylinder, create_ellipsoid, create_lathe
from roomwright.catalog.modeling.legs import create_leg, create_legs
from roomwright.catalog.modeling.materials import Material, MaterialKind, get_metal, get_wood
from roomwright.catalog.modeling.mesh import (
    FloatArray,
    Mesh,
    create_smooth_mesh,
    merge_meshes,
    pair_x,
    pair_z,
    repeat_radially,
)
from roomwright.catalog.modeling.model import Model, ModelBuilder, Part, fit_model
from roomwright.catalog.modeling.shades import ShadeStyle, create_shade
from roomwright.catalog.modeling.sweeps import (
    create_beam,
    create_loft,
    create_ring,
    create_rod,
    create_sheet,
    create_sweep,
    create_tube,
    place_between,
)
from roomwright.catalog.taxonomy import FrontStyle, HandleStyle, LegStyle

__all__ = [
    "FloatArray", "FrontStyle", "HandleStyle", "LegStyle", "Material", "MaterialKind", "Mesh",
    "Model", "ModelBuilder", "Part", "ShadeStyle", "create_arc", "create_beam", "create_box",
    "create_carcass", "create_cushion", "create_cylinder", "create_ellipse_outline",
    "create_ellipsoid", "create_front", "create_handle", "create_lathe", "create_leg",
    "create_legs", "create_loft", "create_panel", "create_rectangle_outline", "create_ring",
    "create_rod", "create_shade", "create_sheet", "create_slab", "create_smooth_mesh",
    "create_sweep", "create_tube", "fit_model", "get_cell_centers", "get_metal", "get_wood",
    "merge_meshes", "pair_x", "pair_z", "place_between", "repeat_radially", "round_corners",
    "smooth_path",
]  # fmt: skip
