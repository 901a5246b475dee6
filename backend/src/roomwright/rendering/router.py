"""Threads, the gallery and pictures. A rendering is started with `POST /ai/jobs`."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from roomwright.accounts.dependencies import CurrentUser
from roomwright.billing.account_lock import lock_account
from roomwright.billing.dependencies import CurrentCapabilities
from roomwright.dependencies import AppServices, DatabaseSession
from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.lifecycle import expire_overdue_jobs
from roomwright.media.service import read_media, require_media
from roomwright.rendering import gallery, pictures, threads
from roomwright.rendering.palettes import STYLE_PRESETS
from roomwright.rendering.schemas import GalleryPlan, ImageSize, RenderThread, StyleCard

router = APIRouter(tags=["rendering"])


@router.get("/render-styles")
def list_render_styles() -> list[StyleCard]:
    return [
        StyleCard(id=style, name=preset.name, description=preset.description)
        for style, preset in STYLE_PRESETS.items()
    ]


@router.get("/render-threads/{thread_id}")
def get_render_thread(thread_id: UUID, user: CurrentUser, session: DatabaseSession) -> RenderThread:
    expire_overdue_jobs(session, user.id)
    return threads.read_thread(session, threads.require_thread(session, user.id, thread_id))


@router.delete("/render-threads/{thread_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_render_thread(thread_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    lock_account(session, user.id)
    threads.delete_renderings(session, threads.require_thread(session, user.id, thread_id).id)


@router.get("/renderings")
def list_renderings(user: CurrentUser, session: DatabaseSession) -> list[GalleryPlan]:
    expire_overdue_jobs(session, user.id)
    return gallery.list_gallery(session, user.id)


@router.delete("/renderings/{rendering_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_rendering(rendering_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Deleting a thread's last rendering deletes the thread."""
    lock_account(session, user.id)
    rendering = threads.require_rendering(session, user.id, rendering_id)
    threads.delete_renderings(session, rendering.thread_id, rendering.id)


@router.get(
    "/renderings/{rendering_id}/image",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {pictures.CONTENT_TYPE: {}}}},
)
def get_rendering_image(
    rendering_id: UUID,
    user: CurrentUser,
    capabilities: CurrentCapabilities,
    session: DatabaseSession,
    services: AppServices,
    size: ImageSize = ImageSize.FULL,
    has_footer: Annotated[bool, Query(alias="hasFooter")] = True,
) -> Response:
    """`hasFooter=false` needs a tier without the export footer, at the time of the request."""
    image_key = threads.require_rendering(session, user.id, rendering_id).image_key
    if image_key is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Rendering {rendering_id} has no picture.")
    if capabilities.has_export_footer and not has_footer:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "The tier's pictures carry the footer.")
    media = require_media(session, image_key)
    # Releases the connection before the slow read.
    session.commit()
    content = read_media(services.media_storage, media)
    return Response(
        pictures.convert_picture(content, size, has_footer=has_footer),
        media_type=pictures.CONTENT_TYPE,
        headers={"Cache-Control": "no-store"},
    )
