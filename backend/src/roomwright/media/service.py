"""Records, finds, retains and discards users' files."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select, update

from roomwright.errors import ApiError, ErrorCode
from roomwright.media.models import Media
from roomwright.media.schemas import MediaPurpose
from roomwright.media.storage import MediaStorage

# Longer than any job and any write to the store, retries included.
WRITE_WINDOW = timedelta(minutes=10)
# How long a file lasts that nothing retains.
DEFAULT_LIFETIME = timedelta(days=1)


def create_not_found_error(key: str) -> ApiError:
    return ApiError(ErrorCode.MEDIA_NOT_FOUND, f"Media {key} does not exist.")


def is_live_media() -> ColumnElement[bool]:
    is_unexpired = col(Media.expires_at).is_(None) | (col(Media.expires_at) > datetime.now(UTC))
    return col(Media.owner_id).is_not(None) & is_unexpired


def add_media(
    session: Session,
    owner_id: UUID,
    purpose: MediaPurpose,
    content_type: str,
    *,
    plan_id: UUID | None = None,
) -> Media:
    """Record a file that expires unless it is retained. Commit, then write `object_key`."""
    now = datetime.now(UTC)
    media = Media(
        owner_id=owner_id,
        purpose=purpose,
        plan_id=plan_id,
        content_type=content_type,
        writable_until=now + WRITE_WINDOW,
        expires_at=now + DEFAULT_LIFETIME,
    )
    session.add(media)
    return media


def require_media(session: Session, key: str) -> Media:
    """Return a validated, live file of any owner."""
    query = select(Media).where(
        Media.key == key, col(Media.content_type).is_not(None), is_live_media()
    )
    media = session.exec(query).one_or_none()
    if media is None:
        raise create_not_found_error(key)
    return media


def require_own_media(session: Session, owner_id: UUID, key: str, *purposes: MediaPurpose) -> Media:
    media = require_media(session, key)
    if media.owner_id != owner_id or media.purpose not in purposes:
        raise create_not_found_error(key)
    return media


def read_media(storage: MediaStorage, media: Media) -> bytes:
    content = storage.read_object(media.object_key)
    if content is None:
        raise create_not_found_error(media.key)
    return content


def retain_media(session: Session, keys: Collection[str]) -> None:
    """Keep the files until they are discarded, or their owner or plan is gone."""
    _set_expiry(session, keys, None)


def discard_media(session: Session, keys: Collection[str]) -> None:
    """Make the files unreachable at the commit. The purge deletes them from the store."""
    _set_expiry(session, keys, datetime.now(UTC))


def _set_expiry(session: Session, keys: Collection[str], expires_at: datetime | None) -> None:
    query = update(Media).where(col(Media.key).in_(keys), is_live_media())
    session.exec(query.values(expires_at=expires_at))
