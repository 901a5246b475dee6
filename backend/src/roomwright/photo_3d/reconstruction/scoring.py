"""Rates how well a posed shape explains the photo."""

from dataclasses import dataclass

import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.designs import Design
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.evidence import (
    EDGE_TOLERANCE_PX,
    Evidence,
    get_outline_band,
)
from roomwright.photo_3d.reconstruction.pose import YAW
from roomwright.photo_3d.reconstruction.rasterizer import Rendering, render_shape
from roomwright.photo_3d.reconstruction.shape import Shape

# The share of the overlap that is measured along the outline, where legs and arms count.
_BAND_SHARE = 0.35
# Weights relative to the overlap of the silhouette with the foreground, which is at most 1.
EDGE_WEIGHT = 0.7
_APPEARANCE_WEIGHT = 0.12
_POSE_COST_WEIGHT = 0.002
_RARITY_COST = 0.012
_REAR_VIEW_COST = 0.08
_APPEARANCE_SAMPLE_COUNT = 1200
# The user crops around the piece, so it spans at least this share of the photo each way.
_MIN_SPAN = 0.74
_SPAN_COST_WEIGHT = 1.5


@dataclass(frozen=True)
class Fit:
    shape: Shape
    pose: Array
    score: float
    silhouette: Array


def get_choice_cost(design: Design, yaw: float) -> float:
    """Return the cost of a rare design, and of a view from behind, which people seldom take."""
    return _RARITY_COST * design.rarity + _REAR_VIEW_COST * ((1 - float(np.cos(yaw))) / 2)


def get_span_cost(spans: Array) -> Array:
    """Return the cost of (..., 2) widths and heights, which are fractions of the photo's."""
    return np.asarray(_SPAN_COST_WEIGHT * (np.maximum(_MIN_SPAN - spans, 0) ** 2).sum(axis=-1))


def _get_explained_variance(rendering: Rendering, evidence: Evidence, material_count: int) -> float:
    """Return the share of the piece's colour variance that materials and normals explain."""
    indices = np.flatnonzero(rendering.mask & (evidence.foreground > 0.5))
    if len(indices) < 50:
        return 0
    pixels = np.divmod(indices[:: len(indices) // _APPEARANCE_SAMPLE_COUNT + 1], evidence.size[0])
    materials = np.eye(material_count)[rendering.get_material_indices(pixels)]
    features = np.hstack([materials, rendering.attributes[pixels][:, :2]])
    colors = evidence.lab[pixels] - evidence.lab[pixels].mean(axis=0)
    moments = features.T @ colors
    factors = np.linalg.solve(features.T @ features + np.eye(material_count + 2), moments)
    # The added variance keeps a piece of one even colour from deciding by its noise.
    return float((factors * moments).sum() / ((colors**2).sum() + 30 * len(colors)))


def _get_overlap(mask: Array, probabilities: Array) -> float:
    """Return the expected intersection over the expected union."""
    intersection = np.vdot(mask, probabilities)
    return float(intersection / (mask.sum() + probabilities.sum() - intersection + 1))


def score_fit(shape: Shape, pose: Array, evidence: Evidence) -> Fit:
    rendering = render_shape(shape, pose, evidence.size)
    silhouette = rendering.mask.astype(np.float32)
    band_overlap = _get_overlap(get_outline_band(silhouette), evidence.foreground_band)
    edges = blur_image(rendering.get_edge_field(), EDGE_TOLERANCE_PX)
    correlation = np.vdot(edges, evidence.object_edges) / (np.linalg.norm(edges) + 1e-6)
    score = (
        (1 - _BAND_SHARE) * _get_overlap(silhouette, evidence.foreground)
        + _BAND_SHARE * band_overlap
        + EDGE_WEIGHT * correlation
        + _APPEARANCE_WEIGHT * _get_explained_variance(rendering, evidence, len(shape.materials))
        - _POSE_COST_WEIGHT * shape.prior.get_cost(pose)
        - get_choice_cost(shape.design, pose[YAW])
        - get_span_cost(np.array([rendering.mask.any(axis=axis).mean() for axis in (0, 1)]))
    )
    return Fit(shape, pose, float(score), rendering.mask)
