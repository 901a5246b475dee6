"""Separates the piece from its background by graph cuts on superpixels, given a shape prior."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import breadth_first_order, dijkstra, maximum_flow
from scipy.spatial.distance import cdist
from scipy.special import expit, logit

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.evidence import resize_image
from roomwright.photo_3d.reconstruction.superpixels import Superpixels, create_superpixels

# Kernel widths in L, a and b. Lightness is widest, as shading changes it most.
_COLOR_BANDWIDTHS = np.array((7.0, 3.5, 3.5))
_LOCAL_BANDWIDTH = 0.22
_GLOBAL_KERNEL_WEIGHT = 0.15
_MAX_COLOR_LOG_RATIO = 3
# The cost, in log-odds times pixels, of cutting 1 pixel of boundary between equal colours.
_SMOOTHNESS = 14
# The CIELAB step at which that cost is halved.
_HALF_COST_STEP = 5
# A step below this is shading or noise, and does not separate a region from the border.
_SHADING_STEP = 2.5
_BORDER_COST = 10
_CONNECTED_LOG_ODDS = 1.2
_ITERATION_COUNT = 3


@dataclass(frozen=True)
class Segmentation:
    mask: Array
    # The mask, softened by how well each pixel's colour agrees with it.
    foreground: Array


def _cut_graph(superpixels: Superpixels, gains: Array, costs: Array) -> Array:
    """Select the superpixels that maximize their `gains` less the `costs` of the pairs cut."""
    count = len(gains)
    source, sink, nodes = count, count + 1, np.arange(count)
    first, second = superpixels.pairs
    tails = np.concatenate([first, second, np.where(gains > 0, source, nodes)])
    heads = np.concatenate([second, first, np.where(gains > 0, nodes, sink)])
    capacities = np.concatenate([costs, costs, np.abs(gains)]).round().astype(np.int32)
    graph = csr_array((capacities, (tails, heads)), shape=(count + 2, count + 2))
    residual = (graph - maximum_flow(graph, source, sink).flow) > 0
    return np.isin(nodes, breadth_first_order(residual, source, return_predecessors=False))


def _get_affinities(features: Array) -> Array:
    return np.asarray(np.exp(-0.5 * cdist(features, features, "sqeuclidean").astype(np.float32)))


class Segmenter:
    def __init__(self, lab: Array) -> None:
        self.superpixels = create_superpixels(lab)
        # A colour can be the piece's in one area and the background's in another.
        self._kernel = _get_affinities(self.superpixels.colors / _COLOR_BANDWIDTHS) * (
            _get_affinities(self.superpixels.centers / _LOCAL_BANDWIDTH) + _GLOBAL_KERNEL_WEIGHT
        )
        np.fill_diagonal(self._kernel, 0)
        steps = self.superpixels.get_color_steps()
        self._cut_costs = (
            _SMOOTHNESS * self.superpixels.boundary_lengths / (1 + (steps / _HALF_COST_STEP) ** 2)
        )

    def _get_border_connectivity(self, prior: Array) -> Array:
        """Return 1 where a path without an edge leads to the background at the border, else 0."""
        superpixels, count = self.superpixels, len(prior)
        lengths = np.maximum(superpixels.get_color_steps() - _SHADING_STEP, 0.08)
        graph = csr_array((lengths, tuple(superpixels.pairs)), shape=(count, count))
        seeds = np.flatnonzero((superpixels.border_lengths > 0) & (prior < 0.15))
        distances = dijkstra(graph, directed=False, indices=seeds, min_only=True)
        return np.asarray(np.exp(-distances / 4))

    def _get_color_log_ratios(self, membership: Array) -> Array:
        weights = np.column_stack([membership, 1 - membership]) * self.superpixels.areas[:, None]
        weights /= weights.sum(axis=0) + 1e-6
        foreground, background = (self._kernel @ weights.astype(np.float32)).T + 1e-4
        return np.clip(np.log(foreground / background), -_MAX_COLOR_LOG_RATIO, _MAX_COLOR_LOG_RATIO)

    def segment(self, prior_image: Array, prior_weight: float) -> Segmentation:
        """`prior_image` holds each pixel's probability of being foreground, at any resolution."""
        superpixels = self.superpixels
        height, width = superpixels.labels.shape
        prior = superpixels.get_means(resize_image(prior_image, (width, height)))
        connectivity = self._get_border_connectivity(prior)
        log_odds = prior_weight * logit(prior.clip(0.03, 0.95)) - _CONNECTED_LOG_ODDS * connectivity
        membership = prior * (1 - connectivity) * (superpixels.border_lengths == 0)
        for _ in range(_ITERATION_COUNT):
            log_ratios = self._get_color_log_ratios(membership)
            gains = superpixels.areas * (log_ratios + log_odds)
            gains -= _BORDER_COST * superpixels.border_lengths
            selection = _cut_graph(superpixels, gains, self._cut_costs)
            membership = 0.75 * selection + 0.25 * membership
        foreground = 0.7 * selection + 0.3 * expit(2 * (log_ratios + log_odds))
        return Segmentation(
            selection[superpixels.labels], foreground.astype(np.float32)[superpixels.labels]
        )
