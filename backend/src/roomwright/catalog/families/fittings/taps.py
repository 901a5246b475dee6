"""Taps that stand on the origin with the spout toward the front."""

from roomwright.catalog.modeling import (
    Mesh,
    create_box,
    create_cylinder,
    create_rod,
    create_tube,
    merge_meshes,
)


def create_swan_tap(height: float, reach: float) -> Mesh:
    top = height - 1.1
    path = [(0, 0, 0), (0, top, 0), (0, top, reach), (0, top - reach * 0.6, reach)]
    lever = create_rod((0, 4, 0), (7, 6.5, 0), 0.6)
    return merge_meshes([create_cylinder(2.2, 6, segments=14), create_tube(path, 1.1, 9), lever])


def create_mixer_tap(height: float) -> Mesh:
    body = create_cylinder(2.1, height - 1.2, segments=14)
    spout = create_box(3, 1.8, 13, 0.6).translate(y=height - 5.5, z=6)
    lever = create_box(2.4, 0.9, 8).translate(y=height - 0.9, z=2)
    return merge_meshes([body, spout, lever])
