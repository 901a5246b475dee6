"""Admits a Photo to Plan job."""

from roomwright.jobs.handler import JobAdmission, JobHandler
from roomwright.jobs.schemas import JobQueue
from roomwright.media.schemas import MediaPurpose
from roomwright.media.service import require_own_media
from roomwright.photo_plan.schemas import PhotoPlanInput, PhotoPlanResult


class PhotoPlanHandler(JobHandler[PhotoPlanInput, PhotoPlanInput, PhotoPlanResult]):
    queue = JobQueue.PHOTO
    payload_type = PhotoPlanInput

    def admit_job(self, admission: JobAdmission, job_input: PhotoPlanInput) -> PhotoPlanInput:
        session, job = admission.session, admission.job
        require_own_media(session, job.user_id, job_input.photo_key, MediaPurpose.PHOTO)
        return job_input
