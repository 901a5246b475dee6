"""Deletes from the store what nothing refers to any more.

A row is changed only after the store has deleted its object, so a run that fails is made up for
by the next one.
"""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, exists, select

from roomwright.media.models import Media
from roomwright.media.service import is_live_media
from roomwright.media.storage import MediaStorage
from roomwright.plans.models import Plan
from roomwright.plans.roles import get_retention_cutoff

BATCH_SIZE = 100


def purge_media(session: Session, storage: MediaStorage) -> None:
    _purge_uploads(session, storage)
    _purge_files(session, storage)


def _purge_uploads(session: Session, storage: MediaStorage) -> None:
    now = datetime.now(UTC)
    while batch := _lock_batch(session, col(Media.writable_until) <= now):
        for media in batch:
            storage.delete_object(media.upload_object_key)
            media.writable_until = None
            if media.content_type is None:
                media.expires_at = now
        session.commit()


def _purge_files(session: Session, storage: MediaStorage) -> None:
    # The age leaves time to create the plan of a job. A purged plan's files are all older.
    is_plan_purged = (
        col(Media.plan_id).is_not(None)
        & (col(Media.created_at) <= get_retention_cutoff())
        & ~exists().where(col(Plan.id) == Media.plan_id)
    )
    condition = col(Media.writable_until).is_(None) & (~is_live_media() | is_plan_purged)
    while batch := _lock_batch(session, condition):
        for media in batch:
            storage.delete_object(media.object_key)
            session.delete(media)
        session.commit()


def _lock_batch(session: Session, condition: ColumnElement[bool]) -> list[Media]:
    query = select(Media).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    return list(session.exec(query))
