"""Builds a piece of no known kind by inflating its outline equally to the front and the back."""

import cv2
import numpy as np
from scipy import ndimage, sparse
from scipy.cluster.hierarchy import fcluster, linkage
from scipy.sparse.linalg import spsolve
from skimage.measure import marching_cubes

from roomwright.catalog.modeling import Material, Mesh, Model, ModelBuilder, create_smooth_mesh
from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.colors import (
    SHADING_TOLERANT_WEIGHTS,
    estimate_color,
    format_color,
    get_color_distance,
)
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.evidence import resize_image
from roomwright.photo_3d.reconstruction.segmentation import Segmentation, Segmenter

# The piece's bounding box has the area of this many grid cells squared.
_GRID_SIDE = 40
_MAX_GRID_LENGTH = 110
_PADDING_CELLS = 2
# A region smaller than this share of the largest is clutter.
_MIN_REGION_SHARE = 0.15
# From the first to the second share of its bounding box, a piece goes from round to box-shaped.
_BOX_FILL_RANGE = (0.82, 0.94)
_MAX_COLOR_COUNT = 6
_COLOR_MERGE_DISTANCE = 13
_MIN_COLOR_SHARE = 0.02
_RELAXATION_COUNT = 4
_BORDER_EDGE_WEIGHT = 50


def segment_unknown_piece(segmenter: Segmenter) -> Segmentation:
    """Segment with the prior that the piece is in the middle of the photo."""
    profile = np.sin(np.linspace(0, np.pi, 32), dtype=np.float32).clip(0) ** 0.7
    return segmenter.segment(0.7 * np.outer(profile, profile), prior_weight=0.4)


def _remove_clutter(mask: Array) -> Array:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    areas = statistics[1:, cv2.CC_STAT_AREA]
    return np.isin(labels, 1 + np.flatnonzero(areas >= _MIN_REGION_SHARE * areas.max()))


def _solve_poisson(mask: Array) -> Array:
    """Solve for u with a Laplacian of -1 inside `mask` and u = 0 outside. The floor is open."""
    differences = [
        sparse.diags_array([-1.0, 2.0, -1.0], offsets=[-1, 0, 1], shape=(length, length))
        for length in mask.shape
    ]
    laplacian = sparse.csr_array(sparse.kronsum(differences[1], differences[0]))
    is_on_floor = np.indices(mask.shape)[0].ravel() == np.flatnonzero(mask.any(axis=1))[-1]
    laplacian = sparse.csr_array(laplacian - sparse.diags_array(is_on_floor * 1.0))
    indices = np.flatnonzero(mask)
    solution = np.zeros(mask.shape)
    solution[mask] = spsolve(laplacian[indices][:, indices], np.ones(len(indices)))
    return solution


def _inflate_outline(mask: Array, cell_px: float) -> Mesh:
    """Return a closed mesh in pixels, with x the column and y the negated row of `mask`."""
    size = (max(round(mask.shape[1] / cell_px), 2), max(round(mask.shape[0] / cell_px), 2))
    coverage = np.pad(resize_image(mask.astype(np.float32), size), _PADDING_CELLS)
    # The level is lowered for an outline so thin that it fills no cell.
    outline = blur_image(coverage, 0.6)
    outline = outline - 0.45 * outline.max()
    potential = _solve_poisson(outline > 0)
    # The root of the potential gives a strip a circular section, and makes a disc a ball.
    exponent = np.interp(mask.mean(), _BOX_FILL_RANGE, (0.5, 0.06))
    inradius = cv2.distanceTransform((outline > 0).astype(np.uint8), cv2.DIST_L2, 5).max()
    radius = inradius * (0.75 + exponent / 2)
    half_depths = np.maximum(
        blur_image(radius * (potential / potential.max()) ** exponent, 0.7), 0.7
    )
    reach = int(half_depths.max()) + _PADDING_CELLS
    depths = abs(np.arange(-reach, reach + 1))
    volume = np.minimum(half_depths[..., None] - depths, 3 * outline[..., None])
    points, faces, _, _ = marching_cubes(volume, 0, allow_degenerate=False)  # type: ignore[no-untyped-call]
    rows, columns, layers = (points - (_PADDING_CELLS - 0.5, _PADDING_CELLS - 0.5, reach)).T
    scale_x, scale_y = mask.shape[1] / size[0], mask.shape[0] / size[1]
    vertices = np.column_stack([columns * scale_x, -rows * scale_y, layers * cell_px])
    return create_smooth_mesh(vertices, faces[:, ::-1].astype(np.int64))


def _find_palette(pixels: Array) -> Array:
    """Return the main colours, the commonest first."""
    samples = pixels[:: len(pixels) // 600 + 1]
    tree = linkage(samples * SHADING_TOLERANT_WEIGHTS, "average")
    labels = fcluster(tree, _COLOR_MERGE_DISTANCE, "distance")
    counts = np.bincount(labels)
    largest = np.argsort(-counts)[:_MAX_COLOR_COUNT]
    min_count = min(_MIN_COLOR_SHARE * len(samples), counts.max())
    return np.array(
        [estimate_color(samples[labels == i]) for i in largest if counts[i] >= min_count]
    )


def _label_faces(mesh: Mesh, lab: Array, mask: Array, palette: Array, cell_px: float) -> Array:
    nearest = get_color_distance(lab[:, :, None], palette).argmin(axis=2)
    # Weighting by the distance from the outline keeps the background's colour off the sides.
    weights = np.minimum(ndimage.distance_transform_edt(np.pad(mask, 1))[1:-1, 1:-1], 3) ** 2
    x, y, _ = mesh.vertices[mesh.faces].mean(axis=1).T
    votes = [
        ndimage.map_coordinates(
            blur_image((nearest == index) * weights, 0.7 * cell_px),
            [-y - 0.5, x - 0.5],
            order=1,
            mode="nearest",
        )
        for index in range(len(palette))
    ]
    return np.asarray(np.argmax(votes, axis=0))


def _relax_mesh(mesh: Mesh, face_labels: Array) -> Mesh:
    """Smooth the grid's steps out of the surface, and out of the borders between colours."""
    edges = mesh.faces[:, (0, 1, 1, 2, 2, 0)].reshape(-1, 2)
    shape = (len(mesh.vertices),) * 2
    starts, ends = edges.T
    # Each edge occurs once in each direction, with the label of the face on that side.
    own_labels = np.repeat(face_labels + 1.0, 3)
    opposite_labels = sparse.csr_array((own_labels, (starts, ends)), shape=shape)[ends, starts]
    # A vertex on a border moves along it.
    edge_weights = np.where(own_labels == opposite_labels, 1.0, _BORDER_EDGE_WEIGHT)
    weights = sparse.csr_array((edge_weights, (starts, ends)), shape=shape)
    vertices = mesh.vertices
    for _ in range(_RELAXATION_COUNT):
        vertices = (vertices + weights @ vertices / weights.sum(axis=1)[:, None]) / 2
    return Mesh(vertices, create_smooth_mesh(vertices, mesh.faces).normals, mesh.faces)


def build_solid(lab: Array, mask: Array) -> tuple[Model, str]:
    """Return a model in pixels, with x the column and y the negated row, and its main colour."""
    mask = _remove_clutter(mask)
    left, top, width, height = cv2.boundingRect(mask.astype(np.uint8))
    lab, mask = (image[top : top + height, left : left + width] for image in (lab, mask))
    cell_px = max(np.sqrt(width * height) / _GRID_SIDE, max(width, height) / _MAX_GRID_LENGTH)
    mesh = _inflate_outline(mask, cell_px)
    palette = _find_palette(lab[mask])
    face_labels = _label_faces(mesh, lab, mask, palette, cell_px)
    mesh = _relax_mesh(mesh, face_labels).translate(left, -top)
    primary_label = np.bincount(face_labels).argmax()
    builder = ModelBuilder()
    for label in np.unique(face_labels):
        indices, faces = np.unique(mesh.faces[face_labels == label], return_inverse=True)
        color = None if label == primary_label else format_color(palette[label])
        part = Mesh(mesh.vertices[indices], mesh.normals[indices], faces)
        builder.add(Material("paint", color), part)
    return builder.build(), format_color(palette[primary_label])
