"""Decides whether a segmentation shows an object or an arbitrary region of a bare surface."""

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.schemas import NoObjectFoundError

_MIN_AREA_SHARE = 0.015
# In CIELAB units per pixel.
_MIN_OUTLINE_GRADIENT = 0.8
_MIN_SHARP_OUTLINE_SHARE = 0.55
_MIN_COLOR_SEPARATION = 0.3
_HISTOGRAM_BIN_WIDTHS = (5, 4, 4)


def _get_sharp_outline_share(lab: Array, mask: Array) -> float:
    """Return the share of the outline that lies on an edge. The photo's border is no edge."""
    smooth = blur_image(lab, 1)
    gradients = [cv2.Sobel(smooth, cv2.CV_32F, x, 1 - x, scale=1 / 8) for x in (0, 1)]
    is_sharp = np.linalg.norm(np.dstack(gradients), axis=2) > _MIN_OUTLINE_GRADIENT
    is_sharp[[0, -1]] = is_sharp[:, [0, -1]] = False
    inner = cv2.erode(mask.astype(np.uint8), np.ones((3, 3), np.uint8), borderValue=0)
    return float(is_sharp[mask > inner].mean())


def _get_color_separation(lab: Array, mask: Array) -> float:
    """Return the total variation distance between the colours inside and outside `mask`."""
    keys = (lab // _HISTOGRAM_BIN_WIDTHS).astype(np.int64) @ (1, 100, 10_000)
    bins = np.unique(keys, return_inverse=True)[1].ravel()
    inside, outside = (np.bincount(bins, side.ravel()) / side.sum() for side in (mask, ~mask))
    return float(abs(inside - outside).sum() / 2)


def require_object(lab: Array, mask: Array) -> None:
    area_share = mask.mean()
    if not _MIN_AREA_SHARE < area_share < 1 - _MIN_AREA_SHARE:
        raise NoObjectFoundError(f"The foreground covers {area_share:.1%} of the image.")
    sharp_share = _get_sharp_outline_share(lab, mask)
    if sharp_share < _MIN_SHARP_OUTLINE_SHARE:
        raise NoObjectFoundError(f"Only {sharp_share:.0%} of the foreground's outline is an edge.")
    separation = _get_color_separation(lab, mask)
    if separation < _MIN_COLOR_SEPARATION:
        raise NoObjectFoundError(
            f"The colour separation of foreground and background is only {separation:.2f}."
        )
