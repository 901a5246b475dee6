"""Reduces a wall mask to paths of pixels between junctions and free ends."""

from collections import Counter
from collections.abc import Iterable

import cv2
import numpy as np
import shapely
from numpy.typing import NDArray
from skimage.morphology import skeletonize

# A branch that sticks out of its wall by less than this is a corner or a pilaster.
MIN_BRANCH_PROTRUSION_PX = 7

Pixel = tuple[int, int]
# Of shape (count, 2): (x, y) pixels. Paths that meet have the same end pixel.
Path = NDArray[np.int64]


def get_path_ends(path: Path) -> tuple[Pixel, Pixel]:
    (start_x, start_y), (end_x, end_y) = path[[0, -1]].tolist()
    return (start_x, start_y), (end_x, end_y)


def link_pixels(skeleton: NDArray[np.bool_]) -> NDArray[np.int64]:
    """Return the pairs of neighbouring pixels, of shape (count, 2, 2)."""
    padded = np.pad(skeleton, 1)
    rows, columns = np.nonzero(padded)
    pixels = np.column_stack([columns, rows]) - 1
    links = []
    for step_x, step_y in ((1, 0), (0, 1), (1, 1), (1, -1)):
        is_linked = padded[rows + step_y, columns + step_x]
        if step_x and step_y:
            # A diagonal link beside a common neighbour would form a triangle.
            is_linked &= ~padded[rows + step_y, columns] & ~padded[rows, columns + step_x]
        starts = pixels[is_linked]
        links.append(np.stack([starts, starts + np.array([step_x, step_y])], axis=1))
    return np.concatenate(links)


def merge_lines(lines: Iterable[shapely.LineString]) -> list[Path]:
    merged = shapely.get_parts(
        shapely.line_merge(shapely.multilinestrings(np.fromiter(lines, object)))
    )
    return [shapely.get_coordinates(line).astype(np.int64) for line in merged]


def remove_spurs(paths: list[Path], radii: NDArray[np.float32]) -> list[Path]:
    degrees = Counter(end for path in paths for end in get_path_ends(path))

    def is_spur(path: Path) -> bool:
        tip, root = sorted(get_path_ends(path), key=degrees.__getitem__)
        protrusion = len(path) + float(radii[tip[::-1]] - radii[root[::-1]])
        return degrees[tip] == 1 and protrusion < MIN_BRANCH_PROTRUSION_PX

    return merge_lines(shapely.LineString(path) for path in paths if not is_spur(path))


def find_center_paths(mask: NDArray[np.bool_]) -> tuple[list[Path], NDArray[np.float32]]:
    """Return the paths, and each pixel's distance to the edge of `mask`."""
    distances = cv2.distanceTransform(mask.astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5)
    radii = np.asarray(distances, np.float32)
    links = link_pixels(skeletonize(mask))  # type: ignore[no-untyped-call]
    return remove_spurs(merge_lines(np.asarray(shapely.linestrings(links))), radii), radii
