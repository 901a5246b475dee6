"""The entry point: from a cropped photo to a model in centimetres."""

import math
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from roomwright.catalog.families import Size
from roomwright.catalog.modeling import Model, fit_model, merge_meshes
from roomwright.photo_3d.reconstruction.arrays import Array, RgbImage
from roomwright.photo_3d.reconstruction.coloring import color_fit
from roomwright.photo_3d.reconstruction.designs import Design, list_designs
from roomwright.photo_3d.reconstruction.evidence import convert_to_lab, resize_to_area
from roomwright.photo_3d.reconstruction.fitting import fit_shape, segment_with_templates
from roomwright.photo_3d.reconstruction.pose import PITCH, YAW
from roomwright.photo_3d.reconstruction.presence import require_object
from roomwright.photo_3d.reconstruction.rasterizer import get_pixel_projection, rasterize_mesh
from roomwright.photo_3d.reconstruction.schemas import ObjectKind, ReconstructionStage
from roomwright.photo_3d.reconstruction.segmentation import Segmenter
from roomwright.photo_3d.reconstruction.shape import build_shape
from roomwright.photo_3d.reconstruction.solid import build_solid, segment_unknown_piece
from roomwright.photo_3d.reconstruction.templates import create_templates

_WORKING_SIDE_PX = 240
# The longest side of a piece of no known kind, when no width is given.
_DEFAULT_SOLID_LENGTH_CM = 60
# The inverse of the distance, in pixels, from which a solid is seen: nearly a parallel projection.
_SOLID_PERSPECTIVE = 1e-4

StageReporter = Callable[[ReconstructionStage], None]


@dataclass(frozen=True)
class Camera:
    # Maps the model's centimetres to homogeneous pixels of the photo.
    projection: Array
    # 0 is in front of the piece, and 90 is on its +x side.
    yaw_degrees: float
    pitch_degrees: float


@dataclass(frozen=True)
class ReconstructedObject:
    # Stands on y = 0, with its footprint centred on the origin.
    model: Model
    # The colour of the model's primary material, as `#RRGGBB`.
    color: str
    # A key of the catalogue's CATEGORIES. None for a piece of no known kind.
    category: str | None
    camera: Camera

    @property
    def size(self) -> Size:
        return Size(*self.model.size)

    def draw_silhouette(self, width: int, height: int) -> Array:
        """Return the mask that the model covers in the photo, whose size is given."""
        mesh = merge_meshes(part.mesh for part in self.model.parts)
        attributes = np.zeros_like(mesh.vertices)
        return rasterize_mesh(
            self.camera.projection, mesh.vertices.T, mesh.faces, attributes, (width, height)
        )[0]


def _fit_designs(
    lab: Array, designs: list[Design], report_stage: StageReporter
) -> ReconstructedObject:
    segmenter = Segmenter(lab)
    templates = create_templates([build_shape(design) for design in designs], lab)
    segmentation = segment_with_templates(lab, segmenter, templates)
    require_object(lab, segmentation.mask)
    report_stage(ReconstructionStage.FITTING)
    fit, refined = fit_shape(lab, segmenter, templates, segmentation)
    report_stage(ReconstructionStage.COLORING)
    model, color = color_fit(fit, lab, refined.mask if refined.mask.any() else segmentation.mask)
    projection = get_pixel_projection(fit.pose, (lab.shape[1], lab.shape[0]))
    projection[:, :3] /= fit.shape.unit_cm
    yaw_degrees = math.remainder(math.degrees(fit.pose[YAW]), 360)
    camera = Camera(projection, yaw_degrees, math.degrees(fit.pose[PITCH]))
    return ReconstructedObject(model, color, fit.shape.design.category, camera)


def _build_unknown_kind(lab: Array, report_stage: StageReporter) -> ReconstructedObject:
    mask = segment_unknown_piece(Segmenter(lab)).mask
    require_object(lab, mask)
    report_stage(ReconstructionStage.FITTING)
    model, color = build_solid(lab, mask)
    report_stage(ReconstructionStage.COLORING)
    projection = np.array([(1, 0, 0, 0), (0, -1, 0, 0), (0, 0, -_SOLID_PERSPECTIVE, 1)])
    return ReconstructedObject(model, color, None, Camera(projection, 0, 0))


def _normalize_object(
    source: ReconstructedObject, scale: float, pixel_scales: tuple[float, float]
) -> ReconstructedObject:
    """Scale the model and stand it on the origin, and move the camera to match."""
    minimum, maximum = source.model.bounds
    to_source = np.diag((1 / scale, 1 / scale, 1 / scale, 1))
    to_source[:3, 3] = (minimum + maximum) / 2
    to_source[1, 3] = minimum[1]
    projection = np.diag((*pixel_scales, 1)) @ source.camera.projection @ to_source
    camera = Camera(projection, source.camera.yaw_degrees, source.camera.pitch_degrees)
    model = fit_model(source.model, *(length * scale for length in source.size))
    return ReconstructedObject(model, source.color, source.category, camera)


def reconstruct_object(
    image: RgbImage,
    kind: ObjectKind,
    width_cm: float | None = None,
    report_stage: StageReporter = lambda _stage: None,
) -> ReconstructedObject:
    """Model the piece that fills most of `image`. The same input gives the same result.

    Without `width_cm` the piece gets the usual size of its design.
    Raises NoObjectFoundError if nothing stands out from the background.
    """
    if width_cm is not None and not 0 < width_cm < math.inf:
        raise ValueError(f"width_cm must be positive and finite, got {width_cm}")
    report_stage(ReconstructionStage.SEGMENTING)
    lab = convert_to_lab(resize_to_area(image, _WORKING_SIDE_PX))
    if kind is ObjectKind.OTHER:
        source = _build_unknown_kind(lab, report_stage)
        default_scale = _DEFAULT_SOLID_LENGTH_CM / max(source.size)
    else:
        source = _fit_designs(lab, list_designs(kind, width_cm), report_stage)
        default_scale = 1
    scale = default_scale if width_cm is None else width_cm / source.size.width
    pixel_scales = (image.shape[1] / lab.shape[1], image.shape[0] / lab.shape[0])
    return _normalize_object(source, scale, pixel_scales)
