"""A pinhole camera that looks at a sheet of paper."""

import numpy as np
from scipy.spatial.transform import Rotation

from tests.jobs.helpers import WHOLE_PHOTO

PHOTO_SIZE = (1600, 1200)


def project_points(points, aspect_ratio, angles_degrees, focal_length=0.6):
    """Map fractions of the sheet to fractions of the photo. `focal_length` is in diagonals."""
    sheet_size = np.array([aspect_ratio, 1]) / np.hypot(aspect_ratio, 1)
    on_sheet = np.pad((np.array(points) - 0.5) * sheet_size, ((0, 0), (0, 1)))
    rotation = Rotation.from_euler("xyz", angles_degrees, degrees=True)
    in_space = rotation.apply(on_sheet) + np.array([0.02, -0.01, 2.2 * focal_length])
    pixels = in_space[:, :2] / in_space[:, 2:] * focal_length * np.hypot(*PHOTO_SIZE)
    return (pixels / PHOTO_SIZE + 0.5).tolist()


def project_corners(aspect_ratio, angles_degrees, focal_length=0.6):
    return project_points(WHOLE_PHOTO, aspect_ratio, angles_degrees, focal_length)
