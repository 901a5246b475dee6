"""Turns a photo of a piece into a private product. Only a worker imports this module."""

from collections.abc import Callable
from io import BytesIO

import numpy as np
from PIL import Image

from roomwright import limits
from roomwright.catalog.assets import builders, keys
from roomwright.catalog.families import Size
from roomwright.catalog.modeling.glb import export_glb
from roomwright.jobs.handler import JobContext, JobError
from roomwright.jobs.schemas import JobErrorCode, JobKind
from roomwright.photo_3d.products import add_pending_product, get_product_id
from roomwright.photo_3d.reconstruction.arrays import RgbImage
from roomwright.photo_3d.reconstruction.reconstructor import (
    ReconstructedObject,
    StageReporter,
    reconstruct_object,
)
from roomwright.photo_3d.reconstruction.schemas import (
    NoObjectFoundError,
    ObjectKind,
    ReconstructionStage,
)
from roomwright.photo_3d.schemas import ObjectInput, ObjectResult

PROGRESS_BY_STAGE = {
    ReconstructionStage.SEGMENTING: 0.1,
    ReconstructionStage.FITTING: 0.35,
    ReconstructionStage.COLORING: 0.85,
}

Reconstructor = Callable[[RgbImage, ObjectKind, float | None, StageReporter], ReconstructedObject]


def process_object(
    context: JobContext, payload: ObjectInput, reconstruct: Reconstructor = reconstruct_object
) -> ObjectResult:
    def report_stage(stage: ReconstructionStage) -> None:
        context.report_stage(stage, PROGRESS_BY_STAGE[stage])

    photo = np.asarray(Image.open(BytesIO(context.read_photo(payload.photo_key))))
    try:
        piece = reconstruct(photo, payload.object_kind, payload.width_cm, report_stage)
    except NoObjectFoundError:
        raise JobError(JobErrorCode.NO_OBJECT_FOUND) from None
    # No plan would accept the item.
    if max(piece.size) > limits.MAX_ITEM_SIZE_CM:
        raise JobError(JobErrorCode.IMPLAUSIBLE_SCALE)
    # An estimate gets no decimals. A model is scaled to its product's size wherever it is drawn.
    width_cm, depth_cm, height_cm = (max(1, round(side)) for side in piece.size)
    size = Size(payload.width_cm or width_cm, depth_cm, height_cm)
    return ObjectResult(kind=JobKind.PHOTO_3D, product_id=_store_product(context, piece, size))


def _store_product(context: JobContext, piece: ReconstructedObject, size: Size) -> str:
    product_id = get_product_id(context.job_id)
    glb = export_glb(piece.model, piece.color)
    symbol = builders.build_symbol(glb)
    with context.open_session() as session:
        add_pending_product(
            session,
            product_id,
            context.user_id,
            size=size,
            color=piece.color,
            category_id=piece.category,
        )
        session.commit()
    context.storage.write_object(keys.get_glb_key(product_id), glb, keys.GLB_CONTENT_TYPE)
    context.storage.write_object(keys.get_symbol_key(product_id), symbol, keys.SYMBOL_CONTENT_TYPE)
    return product_id
