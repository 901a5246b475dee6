"""Admits a Photo to Plan job."""

from sqlmodel import col, func, select

from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.handler import JobAdmission, JobHandler
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobKind, JobQueue, JobStatus
from roomwright.jobs.service import IS_OUTSTANDING, create_id_taken_error
from roomwright.media.schemas import MediaPurpose, UploadedImage
from roomwright.media.service import require_own_media
from roomwright.photo_plan.perspective import InvalidCropError, compute_rectification
from roomwright.photo_plan.schemas import PhotoPlanInput, PhotoPlanResult
from roomwright.plans.access import Caller, count_live_plans
from roomwright.plans.models import Plan


class PhotoPlanHandler(JobHandler[PhotoPlanInput, PhotoPlanInput, PhotoPlanResult]):
    queue = JobQueue.PHOTO
    payload_type = PhotoPlanInput

    def admit_job(self, admission: JobAdmission, job_input: PhotoPlanInput) -> PhotoPlanInput:
        session, job = admission.session, admission.job
        # The new plan takes the job's id.
        if session.get(Plan, job.id) is not None:
            raise create_id_taken_error(job.id)
        _check_plan_limit(admission)
        photo = UploadedImage.model_validate(
            require_own_media(session, job.user_id, job_input.photo_key, MediaPurpose.PHOTO)
        )
        try:
            compute_rectification(job_input, (photo.width_px, photo.height_px))
        except InvalidCropError as error:
            fields = {f"input.{error.field}": str(error)}
            raise ApiError(
                ErrorCode.VALIDATION_FAILED, "The request is invalid.", fields=fields
            ) from None
        return job_input


def _check_plan_limit(admission: JobAdmission) -> None:
    """Count every job that is still to become a plan, this one included."""
    session, user_id = admission.session, admission.job.user_id
    plan_limit = admission.capabilities.plan_limit
    if plan_limit is None:
        return
    query = select(func.count()).where(
        AiJob.user_id == user_id,
        AiJob.kind == JobKind.PHOTO_PLAN,
        col(AiJob.status) != JobStatus.FAILED,
        IS_OUTSTANDING,
    )
    plan_count = count_live_plans(session, Caller(user_id=user_id, plan_limit=plan_limit))
    if plan_count + session.exec(query).one() > plan_limit:
        raise ApiError(ErrorCode.PLAN_LIMIT_REACHED, f"The tier's plan limit is {plan_limit}.")
