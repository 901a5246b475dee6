from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path, Response

from roomwright.accounts.dependencies import CurrentUser
from roomwright.dependencies import AppServices, AppSettings, DatabaseSession
from roomwright.media import service, uploads
from roomwright.media.access import require_readable_media
from roomwright.media.plan_pictures import replace_plan_picture
from roomwright.media.schemas import (
    MEDIA_KEY_PATTERN,
    MediaPurpose,
    UploadedImage,
    UploadRequest,
    UploadTarget,
)
from roomwright.plans.schemas import PlanSummary, ThumbnailRequest
from roomwright.plans.visitors import CurrentVisitor
from roomwright.rate_limits import AppRateLimiter, ClientAddress

# Bounds the uploads that one API process holds in memory, each with a database connection.
VALIDATION_CONCURRENCY = 3
VALIDATION_LIMIT_PER_UPLOAD = "10/hour"

router = APIRouter(tags=["media"])
KeyParameter = Annotated[str, Path(pattern=MEDIA_KEY_PATTERN)]


async def hold_validation_slot() -> AsyncIterator[None]:
    yield


@router.post("/media", status_code=HTTPStatus.CREATED)
def create_upload(
    body: UploadRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
    limiter: AppRateLimiter,
    address: ClientAddress,
) -> UploadTarget:
    """Return where to upload an image. `POST /media/{key}/complete` then makes it usable."""
    # Counted by purpose, so that automatic plan pictures never use up the limit of photos.
    action = f"{body.purpose} upload"
    limiter.count_attempt(action, str(user.id), settings.upload_limit_per_account)
    limiter.count_attempt(action, address, settings.upload_limit_per_address)
    return uploads.create_upload(session, services.media_storage, user.id, body)


@router.post(
    "/media/{key}/complete",
    # Resolved before the session, so that a waiting request holds no connection.
    dependencies=[
        Depends(hold_validation_slot, scope="function", max_concurrency=VALIDATION_CONCURRENCY)
    ],
)
def complete_upload(
    key: KeyParameter,
    user: CurrentUser,
    session: DatabaseSession,
    services: AppServices,
    limiter: AppRateLimiter,
) -> UploadedImage:
    """Validate the uploaded image. A repeated request returns the same result."""
    limiter.count_attempt("upload validation", f"{user.id}/{key}", VALIDATION_LIMIT_PER_UPLOAD)
    media = uploads.complete_upload(session, services.media_storage, user.id, key)
    return UploadedImage.model_validate(media)


@router.get(
    "/media/{key}",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {"image/*": {}}}},
)
def get_media(
    key: KeyParameter,
    visitor: CurrentVisitor,
    session: DatabaseSession,
    services: AppServices,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    """Return the file. Access is checked on every request, so a revocation applies at once."""
    media = require_readable_media(session, visitor, key)
    # Releases the connection while the store is read.
    session.commit()
    # The content of a key never changes.
    headers = {
        "ETag": f'"{key}"',
        "Cache-Control": "private, no-cache",
        "X-Content-Type-Options": "nosniff",
    }
    if if_none_match == headers["ETag"]:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    content = service.read_media(services.media_storage, media)
    return Response(content, media_type=media.content_type, headers=headers)


@router.delete("/media/{key}", status_code=HTTPStatus.NO_CONTENT)
def delete_media(key: KeyParameter, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete one of the caller's photos or tracing pictures."""
    service.require_own_media(session, user.id, key, MediaPurpose.PHOTO, MediaPurpose.TRACING)
    service.discard_media(session, [key])


@router.put("/plans/{plan_id}/thumbnail")
def set_plan_thumbnail(
    plan_id: UUID, body: ThumbnailRequest, user: CurrentUser, session: DatabaseSession
) -> PlanSummary:
    """Make a completed `plan_picture` upload the plan's picture, and delete the previous one."""
    return replace_plan_picture(session, user.id, plan_id, body)
