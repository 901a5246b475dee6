"""Runs a render job in a worker."""

from functools import partial

from PIL import Image

from roomwright.catalog.assets import builders, keys
from roomwright.catalog.assets.sources import load_model_sources
from roomwright.jobs.handler import JobContext
from roomwright.jobs.schemas import JobKind
from roomwright.media.schemas import MediaPurpose
from roomwright.rendering.engine.render import RenderSettings, render_image
from roomwright.rendering.pictures import CONTENT_TYPE, encode_picture
from roomwright.rendering.prompts.room import ASPECT_RATIO
from roomwright.rendering.schemas import RenderPayload, RenderResult, RenderStage
from roomwright.sharing.object_access import find_visible_object_ids

FINISHING_PROGRESS = 0.97


def process_render(context: JobContext, payload: RenderPayload) -> RenderResult:
    def publish_preview(image: Image.Image) -> None:
        content = encode_picture(image, has_footer=payload.has_preview_footer)
        context.publish_preview(content, CONTENT_TYPE)

    def report_progress(progress: float) -> None:
        context.report_stage(RenderStage.RENDERING, progress * FINISHING_PROGRESS)

    context.report_stage(RenderStage.BUILDING, 0)
    width_px = context.settings.render_width_px
    image = render_image(
        payload.scene,
        payload.style,
        partial(load_glb, context),
        settings=RenderSettings(
            width=width_px,
            height=round(width_px / ASPECT_RATIO),
            sample_count=context.settings.render_sample_count,
        ),
        on_preview=publish_preview,
        on_progress=report_progress,
    )
    context.report_stage(RenderStage.FINISHING, FINISHING_PROGRESS)
    content = encode_picture(image, has_footer=False)
    image_key = context.store_file(MediaPurpose.RENDERING, content, CONTENT_TYPE)
    return RenderResult(kind=JobKind.RENDER, image_key=image_key)


def load_glb(context: JobContext, model_key: str) -> bytes | None:
    """Return None for an unknown model, which is then drawn as a box."""
    with context.open_session() as session:
        private_ids = find_visible_object_ids(session, [model_key], context.user_id)
        source = load_model_sources(session, [model_key], private_ids).get(model_key)
    if source is None:
        return None
    # The 3D view that set the camera has usually cached the model.
    content = context.storage.read_object(keys.get_glb_key(source.key))
    if content is None and source.spec is not None:
        return builders.build_glb(source.spec)
    return content
