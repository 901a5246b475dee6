"""An upload goes straight to the store, and is then validated into another object."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright import limits
from roomwright.errors import ApiError, ErrorCode
from roomwright.media.images import PHOTO_ENCODING, PLAN_PICTURE_ENCODING, normalize_image
from roomwright.media.models import Media
from roomwright.media.schemas import MediaPurpose, UploadRequest, UploadTarget
from roomwright.media.service import (
    DEFAULT_LIFETIME,
    WRITE_WINDOW,
    create_not_found_error,
    is_live_media,
)
from roomwright.media.storage import MediaStorage
from roomwright.plans.access import check_not_deleted
from roomwright.plans.roles import require_plan_access

UPLOAD_URL_LIFETIME = timedelta(minutes=10)
ENCODING_BY_PURPOSE = {
    MediaPurpose.PHOTO: PHOTO_ENCODING,
    MediaPurpose.PLAN_PICTURE: PLAN_PICTURE_ENCODING,
}
MAX_BYTES_BY_PURPOSE = {
    MediaPurpose.PHOTO: limits.MAX_PHOTO_BYTES,
    MediaPurpose.PLAN_PICTURE: limits.MAX_PLAN_PICTURE_BYTES,
}


def create_upload(
    session: Session, storage: MediaStorage, user_id: UUID, request: UploadRequest
) -> UploadTarget:
    max_bytes = MAX_BYTES_BY_PURPOSE[request.purpose]
    if request.byte_count > max_bytes:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"byteCount exceeds {max_bytes}.")
    if request.plan_id is not None:
        check_not_deleted(require_plan_access(session, request.plan_id, user_id=user_id).plan)

    now = datetime.now(UTC)
    media = Media(
        owner_id=user_id,
        purpose=request.purpose,
        plan_id=request.plan_id,
        writable_until=now + UPLOAD_URL_LIFETIME + WRITE_WINDOW,
        expires_at=now + DEFAULT_LIFETIME,
    )
    session.add(media)
    url = storage.create_upload_url(
        media.upload_object_key, request.byte_count, UPLOAD_URL_LIFETIME
    )
    return UploadTarget(key=media.key, upload_url=url, expires_at=now + UPLOAD_URL_LIFETIME)


def complete_upload(session: Session, storage: MediaStorage, user_id: UUID, key: str) -> Media:
    """Validate the upload, once, and delete the original, which can hold a location."""
    query = select(Media).where(
        Media.key == key,
        Media.owner_id == user_id,
        col(Media.purpose).in_(ENCODING_BY_PURPOSE),
        is_live_media(),
    )
    # The lock keeps the purge and a repeated request away until the object is written.
    media = session.exec(query.with_for_update()).one_or_none()
    if media is None:
        raise create_not_found_error(key)

    if media.content_type is None:
        content = storage.read_object(media.upload_object_key)
        if content is None:
            raise ApiError(ErrorCode.UPLOAD_MISSING, f"Nothing was uploaded for media {key}.")
        encoding = ENCODING_BY_PURPOSE[media.purpose]
        image = normalize_image(content, encoding)
        storage.write_object(media.object_key, image.content, encoding.content_type)
        media.content_type = encoding.content_type
        media.width_px, media.height_px = image.width_px, image.height_px
        session.commit()
    storage.delete_object(media.upload_object_key)
    return media
