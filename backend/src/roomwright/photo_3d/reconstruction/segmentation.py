"""Separates the piece from its background by graph cuts on superpixels, given a shape prior."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import breadth_first_order, dijkstra, maximum_flow
from scipy.spatial import KDTree
from scipy.spatial.distance import cdist
from scipy.special import expit, logit

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.evidence import resize_image
from roomwright.photo_3d.reconstruction.superpixels import Superpixels, create_superpixels

# Kernel widths in L, a and b. Lightness is widest, as shading changes it most.
_COLOR_BANDWIDTHS = np.array((7.0, 3.5, 3.5))
_LOCAL_BANDWIDTH = 0.22
_GLOBAL_KERNEL_WEIGHT = 0.15
# Added to both colour densities, so that a colour that neither side has shown stays undecided.
_DENSITY_FLOOR = 1e-3
_MAX_COLOR_LOG_RATIO = 3
# The cost, in log-odds times pixels, of cutting 1 pixel of boundary between equal colours.
_SMOOTHNESS = 14
# The CIELAB step at which that cost is halved.
_HALF_COST_STEP = 2.8
_BORDER_COST = 10
_MIN_PIECE_COLOR_SHARE = 0.08
_MAX_OTHER_SIDES_SHARE = 0.025
# Path lengths are in CIELAB units. A step below _SHADING_STEP is shading or noise, and is free.
_SHADING_STEP = 1.2
_CONNECTIVITY_LENGTH = 4
# A path can jump this far, in image space, over a leg or rail to an almost equal colour.
_MAX_JUMP_DISTANCE = 0.11
_JUMP_LENGTH = 0.5
_CONNECTED_LOG_ODDS = 0.6
# The weight of a background sample that is neither connected to the border nor ruled out by shape.
_DOUBTFUL_SAMPLE_WEIGHT = 0.2
_ITERATION_COUNT = 2
# The share of the cut in the foreground probability. The rest is the evidence before smoothing.
_CUT_SHARE = 0.6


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


def _create_path_graph(superpixels: Superpixels) -> csr_array:
    """Link superpixels by lengths that grow with their difference in colour."""
    count = len(superpixels.areas)
    jumps = KDTree(superpixels.centers).query_pairs(_MAX_JUMP_DISTANCE, output_type="ndarray").T
    jumps = jumps[:, ~np.isin((count, 1) @ jumps, (count, 1) @ superpixels.pairs)]
    lengths = [
        np.maximum(superpixels.get_color_steps(superpixels.pairs) - _SHADING_STEP, 0.08),
        _JUMP_LENGTH + superpixels.get_color_steps(jumps) ** 2 / 2,
    ]
    links = np.hstack([superpixels.pairs, jumps])
    return csr_array((np.concatenate(lengths), tuple(links)), shape=(count, count))


class Segmenter:
    def __init__(self, lab: Array) -> None:
        self._superpixels = superpixels = create_superpixels(lab)
        self._color_affinities = _get_affinities(superpixels.colors / _COLOR_BANDWIDTHS)
        # A colour can be the piece's in one area and the background's in another.
        self._kernel = self._color_affinities * (
            _get_affinities(superpixels.centers / _LOCAL_BANDWIDTH) + _GLOBAL_KERNEL_WEIGHT
        )
        np.fill_diagonal(self._kernel, 0)
        self._path_graph = _create_path_graph(superpixels)
        steps = superpixels.get_color_steps(superpixels.pairs) / _HALF_COST_STEP
        self._cut_costs = _SMOOTHNESS * superpixels.boundary_lengths / (1 + steps**2)

    def _get_background_border(self, prior: Array) -> Array:
        """Return each superpixel's length of border, or 0 where the piece itself touches it.

        That shows as a colour that is common in the piece and absent from the other three sides.
        """
        side_lengths = self._superpixels.side_lengths
        border_lengths = side_lengths.sum(axis=0)
        weights = np.vstack([prior * self._superpixels.areas, border_lengths - side_lengths])
        weights /= weights.sum(axis=1, keepdims=True) + 1e-6
        shares = weights.astype(np.float32) @ self._color_affinities
        is_piece = (shares[0] > _MIN_PIECE_COLOR_SHARE) & (shares[1:] < _MAX_OTHER_SIDES_SHARE)
        return np.asarray((side_lengths * ~is_piece).sum(axis=0))

    def _get_border_connectivity(self, border_lengths: Array, prior: Array) -> Array:
        """Return 1 where a path without an edge leads to the background at the border, else 0."""
        seeds = np.flatnonzero((border_lengths > 0) & (prior < 0.15))
        distances = dijkstra(self._path_graph, directed=False, indices=seeds, min_only=True)
        return np.asarray(np.exp(-distances / _CONNECTIVITY_LENGTH))

    def _get_color_log_ratios(self, foreground_weights: Array, background_weights: Array) -> Array:
        weights = np.array([foreground_weights, background_weights]) * self._superpixels.areas
        weights /= weights.sum(axis=1, keepdims=True) + 1e-6
        foreground, background = weights.astype(np.float32) @ self._kernel + _DENSITY_FLOOR
        log_ratios = np.log(foreground / background)
        return np.asarray(log_ratios.clip(-_MAX_COLOR_LOG_RATIO, _MAX_COLOR_LOG_RATIO))

    def segment(self, prior_image: Array, prior_weight: float) -> Segmentation:
        """`prior_image` holds each pixel's probability of being foreground, at any resolution."""
        superpixels = self._superpixels
        height, width = superpixels.labels.shape
        prior = superpixels.get_means(resize_image(prior_image, (width, height)))
        border_lengths = self._get_background_border(prior)
        connectivity = self._get_border_connectivity(border_lengths, prior)
        log_odds = prior_weight * logit(prior.clip(0.03, 0.95)) - _CONNECTED_LOG_ODDS * connectivity
        # Only trusted samples train the colour models, or a wrong first cut would confirm itself.
        foreground_trust = (1 - connectivity) ** 2 * (border_lengths == 0)
        background_trust = np.maximum(connectivity, _DOUBTFUL_SAMPLE_WEIGHT * (1 - prior))
        membership = prior
        for _ in range(_ITERATION_COUNT):
            log_ratios = self._get_color_log_ratios(
                membership * foreground_trust, (1 - membership) * background_trust
            )
            gains = superpixels.areas * (log_ratios + log_odds)
            gains -= _BORDER_COST * border_lengths
            selection = _cut_graph(superpixels, gains, self._cut_costs)
            membership = 0.75 * selection + 0.25 * membership
        foreground = _CUT_SHARE * selection + (1 - _CUT_SHARE) * expit(2 * (log_ratios + log_odds))
        return Segmentation(
            selection[superpixels.labels], foreground.astype(np.float32)[superpixels.labels]
        )
