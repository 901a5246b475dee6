"""Divides a photo into small regions of one colour, and relates them to each other."""

from dataclasses import dataclass

import numpy as np
from skimage.segmentation import felzenszwalb

from roomwright.photo_3d.reconstruction.arrays import Array

# Large plain regions are cut by a grid, so that a leak through a weak edge stays local.
_GRID_CELL_PX = 14
_MERGE_SCALE = 6
_MIN_REGION_AREA_PX = 18


@dataclass(frozen=True)
class Superpixels:
    # Per pixel, the index of its superpixel.
    labels: Array
    areas: Array
    colors: Array
    # (x, y), in units of the square root of the photo's area.
    centers: Array
    # (4, n): per side of the photo, the count of each superpixel's pixels on it.
    side_lengths: Array
    # The (2, n) indices of adjacent superpixels, and the length of their common boundary.
    pairs: Array
    boundary_lengths: Array

    def get_means(self, image: Array) -> Array:
        return np.asarray(np.bincount(self.labels.ravel(), image.ravel()) / self.areas)

    def get_color_steps(self, pairs: Array) -> Array:
        """Return the CIELAB distance of each of the (2, n) `pairs`."""
        first, second = self.colors[pairs]
        return np.asarray(np.linalg.norm(first - second, axis=1))


def _list_adjacent_pairs(labels: Array, count: int) -> tuple[Array, Array]:
    first = np.concatenate([labels[:, :-1].ravel(), labels[:-1].ravel()])
    second = np.concatenate([labels[:, 1:].ravel(), labels[1:].ravel()])
    keys = np.minimum(first, second) * count + np.maximum(first, second)
    keys, lengths = np.unique(keys[first != second], return_counts=True)
    return np.array(np.divmod(keys, count)), lengths


def create_superpixels(lab: Array) -> Superpixels:
    regions = felzenszwalb(lab / 100, scale=_MERGE_SCALE, sigma=0.5, min_size=_MIN_REGION_AREA_PX)
    rows, columns = np.indices(regions.shape)
    cells = rows // _GRID_CELL_PX * regions.shape[1] + columns // _GRID_CELL_PX
    _, labels, areas = np.unique(
        regions * regions.size + cells, return_inverse=True, return_counts=True
    )
    channels = (*lab.transpose(2, 0, 1), columns, rows)
    means = np.array([np.bincount(labels.ravel(), values.ravel()) / areas for values in channels]).T
    sides = (labels[0], labels[-1], labels[:, 0], labels[:, -1])
    return Superpixels(
        labels,
        areas,
        means[:, :3],
        means[:, 3:] / np.sqrt(labels.size),
        np.array([np.bincount(side, minlength=len(areas)) for side in sides]),
        *_list_adjacent_pairs(labels, len(areas)),
    )
