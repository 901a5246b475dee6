"""Array types of the reconstruction."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

# Any numeric array. OpenCV's stubs do not keep the element type of their arguments.
Array = NDArray[Any]
# Rows, columns and 3 sRGB channels.
RgbImage = NDArray[np.uint8]
