"""Admits a Photo to 3D job and records its object."""

from sqlmodel import Session

from roomwright import limits
from roomwright.catalog.models import CatalogProduct
from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.handler import JobAdmission, JobHandler
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobQueue
from roomwright.media.schemas import MediaPurpose, UploadedImage
from roomwright.media.service import require_own_media, retain_media
from roomwright.photo_3d.models import UserObjectRow
from roomwright.photo_3d.schemas import ObjectInput, ObjectResult
from roomwright.photo_3d.service import delete_failed_objects


class ObjectHandler(JobHandler[ObjectInput, ObjectInput, ObjectResult]):
    queue = JobQueue.PHOTO
    payload_type = ObjectInput

    def admit_job(self, admission: JobAdmission, job_input: ObjectInput) -> ObjectInput:
        """A job replaces the failed objects of the same photo, which makes it their retry."""
        session, job = admission.session, admission.job
        photo = require_own_media(session, job.user_id, job_input.photo_key, MediaPurpose.PHOTO)
        _check_photo_size(UploadedImage.model_validate(photo))
        retain_media(session, [photo.key])
        session.add(
            UserObjectRow(id=job.id, owner_id=job.user_id, **job_input.model_dump(by_alias=False))
        )
        delete_failed_objects(session, job.user_id, photo.key)
        return job_input

    def record_result(self, session: Session, job: AiJob, result: ObjectResult) -> None:
        product = session.get_one(CatalogProduct, result.product_id)
        product.name = session.get_one(UserObjectRow, job.id).name
        product.deleted_at = None


def _check_photo_size(photo: UploadedImage) -> None:
    if min(photo.width_px, photo.height_px) < limits.MIN_OBJECT_PHOTO_SIDE_PX:
        message = f"The photo is under {limits.MIN_OBJECT_PHOTO_SIDE_PX} pixels on a side."
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "The request is invalid.",
            fields={"input.photoKey": message},
        )
