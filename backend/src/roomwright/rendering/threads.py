"""Reads and deletes a user's threads and renderings."""

from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.models import AiJob
from roomwright.jobs.service import acknowledge_job
from roomwright.media.service import discard_media
from roomwright.rendering.models import RenderingRow, RenderThreadRow
from roomwright.rendering.palettes import resolve_palette
from roomwright.rendering.prompts.answer import Answer
from roomwright.rendering.prompts.interpreter import PictureState
from roomwright.rendering.schemas import PictureView, PlanColors, Rendering, RenderThread
from roomwright.rendering.style import KINDS_BY_CATEGORY, RenderStyle


def create_thread_not_found_error(thread_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Render thread {thread_id} does not exist.")


def require_thread(session: Session, user_id: UUID, thread_id: UUID) -> RenderThreadRow:
    thread = session.get(RenderThreadRow, thread_id)
    if thread is None or thread.user_id != user_id:
        raise create_thread_not_found_error(thread_id)
    return thread


def require_rendering(session: Session, user_id: UUID, rendering_id: UUID) -> RenderingRow:
    query = (
        select(RenderingRow)
        .join(RenderThreadRow)
        .where(RenderingRow.id == rendering_id, RenderThreadRow.user_id == user_id)
    )
    rendering = session.exec(query).one_or_none()
    if rendering is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Rendering {rendering_id} does not exist.")
    return rendering


def list_renderings(session: Session, thread_id: UUID) -> list[tuple[RenderingRow, AiJob]]:
    query = select(RenderingRow, AiJob).join(AiJob).where(RenderingRow.thread_id == thread_id)
    return list(session.exec(query.order_by(col(RenderingRow.created_at))))


def read_thread(session: Session, thread: RenderThreadRow) -> RenderThread:
    rows = list_renderings(session, thread.id)
    finished = [rendering for rendering, _ in rows if rendering.image_key]
    return RenderThread(
        id=thread.id,
        plan_id=thread.plan_id,
        plan_name=thread.plan_name,
        renderings=[_create_rendering(rendering, job) for rendering, job in rows],
        suggestions=finished[-1].suggestions if finished else [],
    )


def delete_renderings(session: Session, thread_id: UUID, rendering_id: UUID | None = None) -> None:
    """Delete one rendering or all, and the thread with its last. Hold the account lock."""
    rows = list_renderings(session, thread_id)
    selected = [(row, job) for row, job in rows if rendering_id in (None, row.id)]
    if any(job.finished_at is None for _, job in selected):
        raise ApiError(ErrorCode.RENDERING_IN_PROGRESS, "A running render job cannot be deleted.")
    discard_media(session, [row.image_key for row, _ in selected if row.image_key])
    for row, job in selected:
        acknowledge_job(job)
        session.delete(row)
    if len(selected) == len(rows):
        session.flush()
        session.delete(session.get_one(RenderThreadRow, thread_id))


def _create_rendering(row: RenderingRow, job: AiJob) -> Rendering:
    state = PictureState.model_validate(row.state)
    return Rendering(
        id=row.id,
        title=row.title,
        prompt=row.prompt,
        answer=Answer.model_validate(row.answer),
        requested_view=PictureView.model_validate(row.requested_view),
        view=PictureView.model_validate(state),
        colors=_get_plan_colors(state.style),
        status=job.status,
        error_code=job.error_code,
        created_at=row.created_at,
    )


def _get_plan_colors(style: RenderStyle) -> PlanColors:
    palette = resolve_palette(style)
    colors_by_kind = {
        kind: finish.color
        for kind, finish in palette.furniture.items()
        if finish.color and kind not in style.hidden_kinds
    }
    return PlanColors(
        wall_color=palette.walls.color,
        floor=palette.floor,
        item_colors={
            category: colors_by_kind[kind]
            for category, kind in KINDS_BY_CATEGORY.items()
            if kind in colors_by_kind
        },
    )
