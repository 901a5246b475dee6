"""Records a plan's picture. This is not a content edit, so the version and edit rank stay."""

from uuid import UUID

from sqlmodel import Session

from roomwright.plans.access import check_not_deleted
from roomwright.plans.roles import PlanLock, require_plan_access
from roomwright.plans.schemas import PlanSummary, ThumbnailRequest
from roomwright.plans.summaries import summarize_plan


def set_thumbnail(
    session: Session, user_id: UUID, plan_id: UUID, request: ThumbnailRequest
) -> tuple[PlanSummary, str | None]:
    """Return the summary and the previous key. The caller checks that the key is this plan's."""
    access = require_plan_access(session, plan_id, user_id=user_id, lock=PlanLock.EXCLUSIVE)
    check_not_deleted(access.plan)
    previous_key = access.plan.thumbnail_key
    access.plan.thumbnail_key = request.thumbnail_key
    access.plan.floor_area_cm2 = request.floor_area_cm2
    return summarize_plan(session, access), previous_key
