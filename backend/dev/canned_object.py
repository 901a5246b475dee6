"""A stand-in for the reconstruction: the same armchair, whatever the photo shows."""

import numpy as np

from roomwright.catalog.families import Size, build_model, list_product_definitions
from roomwright.catalog.modeling import fit_model
from roomwright.photo_3d.reconstruction.arrays import RgbImage
from roomwright.photo_3d.reconstruction.reconstructor import (
    Camera,
    ReconstructedObject,
    StageReporter,
)
from roomwright.photo_3d.reconstruction.schemas import ObjectKind, ReconstructionStage

CATEGORY = "armchairs"


def reconstruct_canned_object(
    image: RgbImage, kind: ObjectKind, width_cm: float | None, report_stage: StageReporter
) -> ReconstructedObject:
    report_stage(ReconstructionStage.FITTING)
    product = next(entry for entry in list_product_definitions() if entry.category == CATEGORY)
    scale = 1 if width_cm is None else width_cm / product.size.width
    size = Size(*(side * scale for side in product.size))
    model = fit_model(build_model(product.model.family, product.model.parameters), *size)
    return ReconstructedObject(model, product.colors[0], CATEGORY, Camera(np.eye(3, 4), 0, 0))
