import cv2
import numpy as np
import pytest

from dev.synthetic_photos import get_iou
from roomwright.photo_3d.reconstruction.reconstructor import reconstruct_object
from roomwright.photo_3d.reconstruction.schemas import NoObjectFoundError, ObjectKind
from tests.photo_3d.reconstruction.helpers import draw_blank_image

ROWS, COLUMNS = np.indices((300, 300))
NOISE = np.random.default_rng(0).normal(size=(300, 300))
BRIGHTNESS_BY_SCENE = {
    "blank": np.full((300, 300), 230),
    "dark": 6 + 2 * NOISE,
    "lit wall": 240 - np.hypot(ROWS - 150, COLUMNS - 150) / 2 + 2 * NOISE,
    "carpet": 130 + 150 * cv2.GaussianBlur(NOISE, (0, 0), 2),
    "wall and floor": np.where(ROWS < 190 - COLUMNS / 8, 225, 110) + 2 * NOISE,
    "tiles": np.where((ROWS // 30 + COLUMNS // 30) % 2, 220, 70),
    "single pixel": np.full((1, 1), 128),
}


@pytest.mark.parametrize(
    ("scene", "kind"),
    [
        *((scene, ObjectKind.OTHER) for scene in BRIGHTNESS_BY_SCENE),
        # The shape prior of a known kind must not carve a piece out of a bare surface.
        ("lit wall", ObjectKind.STORAGE),
        ("carpet", ObjectKind.STORAGE),
    ],
)
def test_photo_without_an_object_is_refused(scene, kind):
    image = (BRIGHTNESS_BY_SCENE[scene][..., None] * (1, 0.95, 0.88)).clip(0, 255).astype(np.uint8)
    with pytest.raises(NoObjectFoundError):
        reconstruct_object(image, kind)


def test_white_piece_on_a_white_background_is_found():
    image = draw_blank_image((252, 252, 252))
    image[40:270, 50:250] = (236, 235, 232)
    silhouette = reconstruct_object(image, ObjectKind.OTHER).draw_silhouette(300, 300)
    assert get_iou(silhouette, image[..., 0] < 252) > 0.9
