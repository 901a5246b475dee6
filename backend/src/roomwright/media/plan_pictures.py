from uuid import UUID

from sqlmodel import Session

from roomwright.media.schemas import MediaPurpose
from roomwright.media.service import (
    create_not_found_error,
    discard_media,
    require_media,
    retain_media,
)
from roomwright.plans.models import Plan
from roomwright.plans.schemas import PlanSummary, ThumbnailRequest
from roomwright.plans.thumbnails import set_thumbnail


def replace_plan_picture(
    session: Session, user_id: UUID, plan_id: UUID, request: ThumbnailRequest
) -> PlanSummary:
    key = request.thumbnail_key
    summary, previous_key = set_thumbnail(session, user_id, plan_id, request)
    media = require_media(session, key)
    if media.purpose is not MediaPurpose.PLAN_PICTURE or media.plan_id != plan_id:
        raise create_not_found_error(key)
    # An editor's upload must last as long as the plan, not as long as the editor's account.
    media.owner_id = session.get_one(Plan, plan_id).owner_id
    retain_media(session, [key])
    if previous_key is not None and previous_key != key:
        discard_media(session, [previous_key])
    return summary
