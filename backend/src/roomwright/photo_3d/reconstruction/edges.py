"""Edge fields: per pixel, a vector at twice the gradient's angle, with a length below 1.

Doubling the angle makes an edge independent of which side is brighter. The dot product of two
fields is positive where their edges are parallel and negative where they cross.
"""

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array


def get_edge_field(image: Array, saturation: float) -> Array:
    """Return the field of a float32 image. A gradient of `saturation` a pixel has length 0.5."""
    gradient_x = cv2.Sobel(image, cv2.CV_32F, 1, 0, scale=1 / 8)
    gradient_y = cv2.Sobel(image, cv2.CV_32F, 0, 1, scale=1 / 8)
    channel_sum = np.ones((1, image.shape[2]), np.float32)
    xx = cv2.transform(gradient_x * gradient_x, channel_sum)
    yy = cv2.transform(gradient_y * gradient_y, channel_sum)
    xy = cv2.transform(gradient_x * gradient_y, channel_sum)
    factor = 1 / (xx + yy + np.float32(saturation**2))
    return cv2.merge([(xx - yy) * factor, 2 * xy * factor])


def blur_image(image: Array, deviation_px: float) -> Array:
    return cv2.GaussianBlur(image, (0, 0), deviation_px)
