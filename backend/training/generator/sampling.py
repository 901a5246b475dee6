"""The seeded source of every random choice in a page."""

import colorsys
import math
import random

import cv2
import numpy as np
from numpy.typing import NDArray

Color = tuple[int, int, int]

WHITE: Color = (255, 255, 255)


class Sampler(random.Random):
    def is_chosen(self, probability: float) -> bool:
        return self.random() < probability

    def sample_log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def sample_sign(self) -> int:
        return self.choice((-1, 1))

    def sample_gray(self, low: int, high: int) -> Color:
        level = self.randint(low, high)
        return level, level, level

    def sample_color(self, saturation: tuple[float, float], value: tuple[float, float]) -> Color:
        """Half of the hues are those of wood and stone, which plans use most."""
        hue = self.uniform(0.04, 0.16) if self.is_chosen(0.5) else self.random()
        red, green, blue = colorsys.hsv_to_rgb(hue, self.uniform(*saturation), self.uniform(*value))
        return round(red * 255), round(green * 255), round(blue * 255)

    def sample_noise(self, *shape: int) -> NDArray[np.float32]:
        """Return standard normal values."""
        return np.random.default_rng(self.getrandbits(64)).standard_normal(shape, np.float32)

    def sample_field(self, height: int, width: int, period_px: float) -> NDArray[np.float32]:
        """Return smooth noise of about unit variance that varies over `period_px`."""
        coarse = self.sample_noise(int(height / period_px) + 2, int(width / period_px) + 2)
        field = cv2.resize(coarse, (width, height), interpolation=cv2.INTER_CUBIC)
        return np.asarray(field, np.float32)
