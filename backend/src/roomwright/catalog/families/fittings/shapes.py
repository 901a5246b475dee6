"""Small solids that recur across families."""

import numpy as np
import shapely

from roomwright.catalog.modeling import (
    FloatArray,
    Mesh,
    create_box,
    create_cylinder,
    create_ellipse_outline,
    create_ellipsoid,
    create_loft,
    create_panel,
    create_rectangle_outline,
    create_ring,
    create_smooth_mesh,
    get_cell_centers,
    merge_meshes,
    pair_x,
    pair_z,
)


def create_plate(width: float, height: float, thickness: float, radius: float = 0.2) -> Mesh:
    """Create an upright box centred in x and y, with its back at z = 0."""
    return create_box(width, height, thickness, radius).translate(y=-height / 2, z=thickness / 2)


def create_disc(radius: float, thickness: float, segments: int = 24) -> Mesh:
    """Create a disc that faces the front, with its back at z = 0."""
    return create_cylinder(radius, thickness, segments=segments).rotate_x(90)


def create_hoop(radius: float, tube_radius: float) -> Mesh:
    """Create a torus that faces the front."""
    return create_ring(radius, tube_radius).rotate_x(90)


def create_ball(diameter: float, segments: int = 12) -> Mesh:
    """Create a sphere centred on the origin."""
    return create_ellipsoid(diameter, diameter, diameter, segments).translate(y=-diameter / 2)


def create_frame(width: float, height: float, thickness: float, border: float) -> Mesh:
    """Create an upright rectangular frame centred in x and y, with its back at z = 0."""
    stile = create_plate(border, height, thickness).translate(x=(width - border) / 2)
    rail = create_plate(width - 2 * border, border, thickness)
    rails = [rail.translate(y=side * (height - border) / 2) for side in (-1, 1)]
    return merge_meshes([pair_x(stile), *rails])


def create_rounded_panel(width: float, height: float, thickness: float, radius: float) -> Mesh:
    """Create a plate with corners rounded by `radius`."""
    outline = create_rectangle_outline(width, height, radius)
    return create_panel(outline, thickness).translate(z=thickness / 2)


def repeat_along_x(mesh: Mesh, length: float, count: int) -> Mesh:
    return merge_meshes(mesh.translate(x=x) for x in get_cell_centers(length, max(count, 1)))


def repeat_along_y(mesh: Mesh, length: float, count: int) -> Mesh:
    return merge_meshes(mesh.translate(y=y) for y in get_cell_centers(length, max(count, 1)))


def repeat_at_corners(mesh: Mesh, width: float, depth: float) -> Mesh:
    return pair_z(pair_x(mesh.translate(x=width / 2, z=depth / 2)))


def fit_mesh(mesh: Mesh, width: float, height: float, depth: float) -> Mesh:
    """Scale an irregular `mesh` to a size, standing on y = 0 and centred in x and z."""
    minimum, maximum = mesh.bounds
    center = (minimum + maximum) / 2
    factors = np.array((width, height, depth)) / (maximum - minimum)
    return mesh.translate(-center[0], -minimum[1], -center[2]).scale(*factors)


def create_level_ring(outline: FloatArray, y: float) -> FloatArray:
    """Turn an (x, z) outline into 3D points at height `y`."""
    return np.insert(outline, 1, y, axis=1)


def create_bowl(
    width: float, height: float, depth: float, exponent: float, wall: float, taper: float
) -> Mesh:
    """Create a hollow superellipse whose sides draw in by `taper` centimetres at the foot."""
    floor = min(wall + 1, height / 3)
    insets_and_heights = (
        (taper * 1.3 + 0.5, 0), (taper, floor / 2), (taper * 0.55, height * 0.25),
        (taper * 0.2, height * 0.6), (0, height - 1), (0, height - 0.4), (0.4, height),
        (wall - 0.3, height), (wall, height - 0.6), (wall + taper * 0.2 + 0.5, height * 0.6),
        (wall + taper * 0.55 + 1, floor + height * 0.15), (wall + taper + 2, floor + 0.8),
        (wall + taper + 3.5, floor),
    )  # fmt: skip
    return create_loft(
        [
            create_level_ring(
                create_ellipse_outline(width - 2 * inset, depth - 2 * inset, 48, exponent), y
            )
            for inset, y in insets_and_heights
        ]
    )


def create_flat_shape(shape: shapely.Geometry) -> Mesh:
    """Triangulate the polygons of `shape` into a surface at z = 0 that faces the front."""
    triangles = shapely.orient_polygons(shapely.constrained_delaunay_triangles(shape))
    corners = shapely.get_coordinates(triangles).reshape(-1, 4, 2)[:, :3].reshape(-1, 2)
    points, indices = np.unique(corners, axis=0, return_inverse=True)
    return create_smooth_mesh(np.insert(points, 2, 0, axis=1), indices.reshape(-1, 3))
