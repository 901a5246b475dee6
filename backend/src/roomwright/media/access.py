"""Decides who can read a file."""

from sqlmodel import Session

from roomwright.errors import ApiError, ErrorCode
from roomwright.media.models import Media
from roomwright.media.schemas import MediaPurpose
from roomwright.media.service import create_not_found_error, require_media
from roomwright.plans.visitors import Visitor, authorize_visitor, identify_visitor

# A rendering has a route of its own, which adds the tier's footer.
OWNER_READABLE_PURPOSES = (
    MediaPurpose.PHOTO,
    MediaPurpose.TRACING,
    MediaPurpose.PREVIEW,
)


def require_readable_media(session: Session, visitor: Visitor, key: str) -> Media:
    """A file that the visitor never had access to is reported as missing."""
    user_id = identify_visitor(session, visitor)
    media = require_media(session, key)
    if media.purpose is MediaPurpose.PLAN_PICTURE and media.plan_id is not None:
        try:
            plan = authorize_visitor(session, visitor, media.plan_id).plan
        except ApiError as error:
            if error.code is ErrorCode.PLAN_NOT_FOUND:
                raise create_not_found_error(key) from None
            raise
        if plan.thumbnail_key == key:
            return media
    elif media.purpose in OWNER_READABLE_PURPOSES and media.owner_id == user_id:
        return media
    raise create_not_found_error(key)
