from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from roomwright.dependencies import AppServices, AppSettings, DatabaseSession
from roomwright.errors import ApiError, ErrorCode
from roomwright.media.storage import get_object_key
from roomwright.pages import PRIVATE_PAGE_HEADERS
from roomwright.plans.schemas import remove_email_addresses
from roomwright.plans.summaries import load_display_name
from roomwright.sharing.links import PAGE_PATH_PREFIX, get_link_url
from roomwright.sharing.lookup_limit import LINK_LOOKUP_LIMIT
from roomwright.sharing.service import load_owner_units, require_active_link
from roomwright.sharing.web import pages

router = APIRouter(
    prefix=PAGE_PATH_PREFIX + "{token}", dependencies=[LINK_LOOKUP_LIMIT], include_in_schema=False
)


@router.get("")
def get_link_page(session: DatabaseSession, settings: AppSettings, token: str) -> HTMLResponse:
    try:
        link, plan = require_active_link(session, token)
    except ApiError as error:
        is_revoked = error.code is ErrorCode.LINK_REVOKED
        return pages.create_revoked_page() if is_revoked else pages.create_unknown_page()
    url = get_link_url(settings, link.token)
    preview = pages.PlanPreview(
        token=link.token,
        url=url,
        mode=link.mode,
        name=plan.name,
        owner_name=remove_email_addresses(load_display_name(session, plan.owner_id)),
        units=load_owner_units(session, plan),
        picture_url=f"{url}/picture.png" if plan.thumbnail_key else None,
        floor_area_cm2=plan.floor_area_cm2,
    )
    return pages.create_plan_page(preview)


@router.get("/picture.png")
def get_link_picture(session: DatabaseSession, services: AppServices, token: str) -> Response:
    """Serve the plan's picture to browsers and crawlers, which cannot send a header."""
    _, plan = require_active_link(session, token)
    # Releases the connection while the store is read.
    session.commit()
    key = plan.thumbnail_key
    content = services.media_storage.read_object(get_object_key(key)) if key else None
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Plan {plan.id} has no picture.")
    return Response(content, media_type="image/png", headers=PRIVATE_PAGE_HEADERS)
