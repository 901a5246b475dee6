"""Lists, renames and deletes a user's objects."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from roomwright.billing.account_lock import lock_account
from roomwright.catalog.models import CatalogProduct
from roomwright.catalog.products import load_products
from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobStatus
from roomwright.jobs.service import acknowledge_job
from roomwright.media.service import discard_media
from roomwright.photo_3d.models import UserObjectRow
from roomwright.photo_3d.products import get_product_id
from roomwright.photo_3d.schemas import ObjectInput, ObjectStatus, UserObject

STATUS_BY_JOB_STATUS = {
    JobStatus.QUEUED: ObjectStatus.QUEUED,
    JobStatus.PROCESSING: ObjectStatus.PROCESSING,
    JobStatus.DONE: ObjectStatus.READY,
    JobStatus.FAILED: ObjectStatus.FAILED,
}


def list_objects(session: Session, owner_id: UUID) -> list[UserObject]:
    rows = _load_rows(session, owner_id)
    product_ids = [get_product_id(job.id) for _, job in rows if job.status is JobStatus.DONE]
    products = load_products(session, product_ids, product_ids)
    return [
        UserObject(
            id=row.id,
            input=ObjectInput.model_validate(row),
            status=STATUS_BY_JOB_STATUS[job.status],
            product=products.get(get_product_id(row.id)),
            error_code=job.error_code,
            created_at=job.created_at,
        )
        for row, job in rows
    ]


def rename_object(session: Session, owner_id: UUID, object_id: UUID, name: str) -> None:
    row, job = _lock_object(session, owner_id, object_id)
    row.name = name
    if job.status is JobStatus.DONE:
        session.get_one(CatalogProduct, get_product_id(row.id)).name = name


def delete_object(session: Session, owner_id: UUID, object_id: UUID) -> None:
    """Delete the object and its photo. Its product stays for the plans that have it."""
    row, job = _lock_object(session, owner_id, object_id)
    if job.finished_at is None:
        raise ApiError(ErrorCode.OBJECT_IN_PROGRESS, f"Job {job.id} has not finished.")
    if job.status is JobStatus.DONE:
        session.get_one(CatalogProduct, get_product_id(row.id)).deleted_at = datetime.now(UTC)
    _delete_row(session, row, job)


def delete_failed_objects(session: Session, owner_id: UUID, photo_key: str) -> None:
    conditions = (col(UserObjectRow.photo_key) == photo_key, col(AiJob.status) == JobStatus.FAILED)
    for row, job in _load_rows(session, owner_id, *conditions):
        _delete_row(session, row, job)


def _delete_row(session: Session, row: UserObjectRow, job: AiJob) -> None:
    acknowledge_job(job)
    session.delete(row)
    if not _load_rows(session, row.owner_id, col(UserObjectRow.photo_key) == row.photo_key):
        discard_media(session, [row.photo_key])


def _lock_object(session: Session, owner_id: UUID, object_id: UUID) -> tuple[UserObjectRow, AiJob]:
    """Take the account lock, under which a job cannot finish."""
    lock_account(session, owner_id)
    rows = _load_rows(session, owner_id, col(UserObjectRow.id) == object_id)
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND, f"Object {object_id} does not exist.")
    return rows[0]


def _load_rows(
    session: Session, owner_id: UUID, *conditions: ColumnElement[bool]
) -> list[tuple[UserObjectRow, AiJob]]:
    query = select(UserObjectRow, AiJob).join(AiJob).where(UserObjectRow.owner_id == owner_id)
    return list(session.exec(query.where(*conditions).order_by(col(AiJob.created_at).desc())))
