"""A user's own objects. One is made with `POST /ai/jobs`."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from roomwright.accounts.dependencies import CurrentUser
from roomwright.dependencies import DatabaseSession
from roomwright.jobs.lifecycle import expire_overdue_jobs
from roomwright.photo_3d import service
from roomwright.photo_3d.asset_router import router as asset_router
from roomwright.photo_3d.schemas import RenameObjectRequest, UserObject

router = APIRouter(prefix="/objects", tags=["objects"])
router.include_router(asset_router)


@router.get("")
def list_objects(user: CurrentUser, session: DatabaseSession) -> list[UserObject]:
    """List the caller's objects, newest first."""
    expire_overdue_jobs(session, user.id)
    return service.list_objects(session, user.id)


@router.patch("/{object_id}", status_code=HTTPStatus.NO_CONTENT)
def rename_object(
    object_id: UUID, body: RenameObjectRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    service.rename_object(session, user.id, object_id, body.name)


@router.delete("/{object_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_object(object_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete a finished object and its photo. The plans that place it keep its model."""
    service.delete_object(session, user.id, object_id)
