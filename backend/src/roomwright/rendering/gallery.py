"""Lists a user's renderings by plan."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col

from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobStatus
from roomwright.rendering.models import RenderingRow, RenderThreadRow
from roomwright.rendering.schemas import GalleryEntry, GalleryPlan


def list_gallery(session: Session, user_id: UUID) -> list[GalleryPlan]:
    """The plan with the newest rendering comes first. A failure is listed until acknowledged."""
    query = (
        select(
            col(RenderingRow.id),
            col(RenderingRow.thread_id),
            col(RenderingRow.title),
            col(RenderingRow.created_at),
            col(AiJob.status),
            col(RenderThreadRow.plan_id),
            col(RenderThreadRow.plan_name),
        )
        .select_from(RenderingRow)
        .join(RenderThreadRow)
        .join(AiJob, col(AiJob.id) == RenderingRow.id)
        .where(
            col(RenderThreadRow.user_id) == user_id,
            (col(AiJob.status) != JobStatus.FAILED) | col(AiJob.acknowledged_at).is_(None),
        )
        .order_by(col(RenderingRow.created_at).desc())
    )
    plans: dict[UUID, GalleryPlan] = {}
    for row in session.connection().execute(query):
        if row.plan_id not in plans:
            plans[row.plan_id] = GalleryPlan(
                plan_id=row.plan_id, plan_name=row.plan_name, entries=[]
            )
        plans[row.plan_id].entries.append(GalleryEntry.model_validate(row))
    return list(plans.values())
