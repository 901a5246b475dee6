"""Searches designs, options and poses, and segments the photo again as the fit improves."""

from collections import Counter
from collections.abc import Sequence

import numpy as np
from scipy.special import softmax

from roomwright.photo_3d.reconstruction.alignment import align_pose
from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.evidence import Evidence, create_evidence, resize_to_area
from roomwright.photo_3d.reconstruction.pose import PITCH, YAW
from roomwright.photo_3d.reconstruction.scoring import Fit, score_fit
from roomwright.photo_3d.reconstruction.segmentation import Segmentation, Segmenter
from roomwright.photo_3d.reconstruction.shape import Shape, build_shape
from roomwright.photo_3d.reconstruction.templates import (
    Match,
    Template,
    draw_silhouette,
    get_initial_pose,
    get_usual_box,
    match_templates,
)

_COARSE_SIDE_PX = 96
_FINE_SIDE_PX = 160
_START_COUNT = 64
_MAX_STARTS_PER_SHAPE = 10
_FINALIST_COUNT = 15
_MAX_FINALISTS_PER_FAMILY = 9
_MAX_REFINED_COUNT = 3
# A finalist this far behind the best does not catch up by changing its options.
_MAX_SCORE_DEFICIT = 0.08
_SAME_VIEW_RADIANS = 0.2
# Search radii in image space, one per Gauss-Newton step.
_COARSE_RADII = (0.07, 0.06, 0.045, 0.03, 0.02)
_FINE_RADII = (0.045, 0.03, 0.02, 0.015, 0.012)
_OPTION_RADII = (0.03, 0.015)
# The gain in score for which an option replaces the current one.
_MIN_OPTION_GAIN = 0.004
# The difference in score that makes a silhouette e times less likely.
_SCORE_TEMPERATURE = 0.03


def _blend_silhouettes(silhouettes: Sequence[Array], scores: Sequence[float]) -> Array:
    weights = softmax(np.array(scores) / _SCORE_TEMPERATURE)
    return blur_image(np.average(silhouettes, axis=0, weights=weights).astype(np.float32), 1.5)


def segment_with_templates(
    lab: Array, segmenter: Segmenter, templates: list[Template]
) -> Segmentation:
    """Segment with the kind's mean silhouette as the prior, and then with the best templates'."""
    height, width = resize_to_area(lab, _COARSE_SIDE_PX).shape[:2]
    mean = np.mean([template.silhouette for template in templates], axis=0)
    prior = blur_image(draw_silhouette(mean, get_usual_box(), (width, height)), 3)
    segmentation = segmenter.segment(prior, prior_weight=0.4)
    evidence = create_evidence(lab, segmentation.foreground, _COARSE_SIDE_PX)
    matches = match_templates(templates, evidence)[:_START_COUNT]
    silhouettes = [draw_silhouette(m.template.silhouette, m.box, evidence.size) for m in matches]
    prior = _blend_silhouettes(silhouettes, [match.score for match in matches])
    return segmenter.segment(prior, prior_weight=0.5)


def _segment_with_fits(segmenter: Segmenter, fits: list[Fit]) -> Segmentation:
    prior = _blend_silhouettes([fit.silhouette for fit in fits], [fit.score for fit in fits])
    return segmenter.segment(prior, prior_weight=0.6)


def _select_starts(matches: list[Match]) -> list[Match]:
    counts: Counter[Shape] = Counter()
    starts = []
    for match in matches:
        counts[match.template.shape] += 1
        if counts[match.template.shape] <= _MAX_STARTS_PER_SHAPE:
            starts.append(match)
    return starts[:_START_COUNT]


def _has_same_view(first: Fit, second: Fit) -> bool:
    return bool(abs(first.pose - second.pose)[[YAW, PITCH]].max() < _SAME_VIEW_RADIANS)


def _select_distinct_fits(fits: list[Fit], count: int) -> list[Fit]:
    """Select the best fits, without repeats of a design from the same direction."""
    selected: list[Fit] = []
    for fit in sorted(fits, key=lambda fit: -fit.score):
        rivals = [other for other in selected if other.shape.design == fit.shape.design]
        family_count = sum(
            other.shape.design.family == fit.shape.design.family for other in selected
        )
        is_repeat = any(_has_same_view(fit, other) for other in rivals)
        if not is_repeat and family_count < _MAX_FINALISTS_PER_FAMILY:
            selected.append(fit)
    return selected[:count]


def _is_same_construction(first: Fit, second: Fit) -> bool:
    """Return whether a change of options can turn one fit into the other."""
    design, other = first.shape.design, second.shape.design
    return (
        design.options == other.options
        and design.get_fixed_parameters() == other.get_fixed_parameters()
        and _has_same_view(first, second)
    )


def _select_contenders(fits: list[Fit]) -> list[Fit]:
    """Select the best fit, the best of another family, and the best other constructions."""
    best, *others = sorted(fits, key=lambda fit: -fit.score)
    others = [fit for fit in others if fit.score > best.score - _MAX_SCORE_DEFICIT]
    selected = [
        best,
        *[fit for fit in others if fit.shape.design.family != best.shape.design.family][:1],
    ]
    for fit in others:
        if not any(_is_same_construction(fit, other) for other in selected):
            selected.append(fit)
    return selected[:_MAX_REFINED_COUNT]


def _align_fit(shape: Shape, pose: Array, evidence: Evidence, radii: Sequence[float]) -> Fit:
    return score_fit(shape, align_pose(shape, pose, evidence, radii, has_creases=True), evidence)


def _choose_options(fit: Fit, evidence: Evidence) -> Fit:
    """Try each value of each option in turn, and keep those that raise the score."""
    for name, values in fit.shape.design.options.items():
        design, pose = fit.shape.design, fit.pose
        for value in values:
            if value != design.parameters.get(name):
                shape = build_shape(design.with_option(name, value), pose)
                candidate = _align_fit(shape, pose, evidence, _OPTION_RADII)
                if candidate.score > fit.score + _MIN_OPTION_GAIN:
                    fit = candidate
    return fit


def fit_shape(
    lab: Array, segmenter: Segmenter, templates: list[Template], segmentation: Segmentation
) -> tuple[Fit, Segmentation]:
    evidence = create_evidence(lab, segmentation.foreground, _COARSE_SIDE_PX)
    fits = []
    for match in _select_starts(match_templates(templates, evidence)):
        shape, pose = match.template.shape, get_initial_pose(match, evidence.size)
        fits.append(score_fit(shape, align_pose(shape, pose, evidence, _COARSE_RADII), evidence))

    fits = _select_distinct_fits(fits, _FINALIST_COUNT)
    evidence = create_evidence(lab, _segment_with_fits(segmenter, fits).foreground, _FINE_SIDE_PX)
    fits = [
        _align_fit(build_shape(fit.shape.design, fit.pose), fit.pose, evidence, _FINE_RADII)
        for fit in fits
    ]

    segmentation = _segment_with_fits(segmenter, fits)
    evidence = create_evidence(lab, segmentation.foreground, _FINE_SIDE_PX)
    fits = [
        _choose_options(_align_fit(fit.shape, fit.pose, evidence, _OPTION_RADII), evidence)
        for fit in _select_contenders(fits)
    ]
    # The options interact, and the pose has moved since the first of them was chosen.
    best = max(fits, key=lambda fit: fit.score)
    realigned = _align_fit(best.shape, best.pose, evidence, _FINE_RADII)
    return _choose_options(max(best, realigned, key=lambda fit: fit.score), evidence), segmentation
