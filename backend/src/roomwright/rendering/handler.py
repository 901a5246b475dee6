"""Admits a render job: interprets its prompt and adds it to its thread."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.handler import JobAdmission, JobHandler
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobQueue
from roomwright.plans.access import check_not_deleted
from roomwright.plans.roles import require_plan_access
from roomwright.rendering import threads
from roomwright.rendering.models import RenderingRow, RenderThreadRow
from roomwright.rendering.prompts.answer import Answer
from roomwright.rendering.prompts.interpreter import PictureState, interpret_prompt
from roomwright.rendering.prompts.suggestions import suggest_replies
from roomwright.rendering.schemas import (
    NothingToRenderResponse,
    PictureView,
    RenderInput,
    RenderPayload,
    RenderResult,
)


class NothingToRenderError(ApiError):
    def __init__(self, answer: Answer, suggestions: list[str]) -> None:
        super().__init__(ErrorCode.NOTHING_TO_RENDER, "The prompt changes nothing in the picture.")
        self.answer = answer
        self.suggestions = suggestions

    def create_body(self) -> NothingToRenderResponse:
        return NothingToRenderResponse(
            code=self.code, message=self.message, answer=self.answer, suggestions=self.suggestions
        )


class RenderHandler(JobHandler[RenderInput, RenderPayload, RenderResult]):
    queue = JobQueue.RENDER
    payload_type = RenderPayload

    def admit_job(self, admission: JobAdmission, job_input: RenderInput) -> RenderPayload:
        session, job = admission.session, admission.job
        thread = _open_thread(session, job, job_input)
        history = [
            PictureState.model_validate(rendering.state)
            for rendering, _ in threads.list_renderings(session, thread.id)
            if rendering.image_key
        ]
        interpretation = interpret_prompt(job_input.prompt, job_input.scene, history)
        state = interpretation.state
        scene = job_input.scene.model_copy(update={"camera": state.camera})
        suggestions = suggest_replies(state.style, scene)
        if not interpretation.is_actionable:
            raise NothingToRenderError(interpretation.answer, suggestions)

        session.add(
            RenderingRow(
                id=job.id,
                thread_id=thread.id,
                title=job_input.title,
                prompt=job_input.prompt,
                requested_view=PictureView.model_validate(job_input.scene).model_dump(mode="json"),
                answer=interpretation.answer.model_dump(mode="json"),
                state=state.model_dump(mode="json"),
                suggestions=suggestions,
                created_at=job.created_at,
            )
        )
        return RenderPayload(
            scene=scene,
            style=state.style,
            has_preview_footer=admission.capabilities.has_export_footer,
        )

    def record_result(self, session: Session, job: AiJob, result: RenderResult) -> None:
        session.get_one(RenderingRow, job.id).image_key = result.image_key


def _open_thread(session: Session, job: AiJob, job_input: RenderInput) -> RenderThreadRow:
    plan = require_plan_access(session, job_input.plan_id, user_id=job.user_id).plan
    check_not_deleted(plan)
    session.exec(
        insert(RenderThreadRow)
        .values(id=job_input.thread_id, user_id=job.user_id, plan_id=plan.id, plan_name=plan.name)
        .on_conflict_do_nothing()
    )
    thread = threads.require_thread(session, job.user_id, job_input.thread_id)
    if thread.plan_id != plan.id:
        raise threads.create_thread_not_found_error(thread.id)
    thread.plan_name = plan.name
    return thread
