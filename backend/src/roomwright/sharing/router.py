from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from roomwright.accounts.dependencies import CurrentUser
from roomwright.billing.dependencies import CurrentCapabilities
from roomwright.dependencies import AppSettings, DatabaseSession
from roomwright.plans.events import AppPlanNotifier, PlanOutdated
from roomwright.plans.schemas import MAX_VERSION, PlanSummary
from roomwright.sharing import links, model_router, service
from roomwright.sharing.live.router import router as live_router
from roomwright.sharing.lookup_limit import LINK_LOOKUP_LIMIT
from roomwright.sharing.schemas import CreateLinkRequest, Link, SharedPlan
from roomwright.sharing.web import app_links
from roomwright.sharing.web.router import router as web_router

router = APIRouter(tags=["sharing"])
for child_router in (live_router, web_router, app_links.router, model_router.router):
    router.include_router(child_router)


@router.post("/plans/{plan_id}/links")
def create_link(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    capabilities: CurrentCapabilities,
    plan_id: UUID,
    body: CreateLinkRequest,
) -> Link:
    link = links.create_link(session, user.id, capabilities, plan_id, body.mode)
    return links.describe_link(settings, link)


@router.get("/plans/{plan_id}/links")
def list_links(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, plan_id: UUID
) -> list[Link]:
    """List the active links, newest first."""
    active_links = links.list_links(session, user.id, plan_id)
    return [links.describe_link(settings, link) for link in active_links]


@router.delete("/links/{token}", status_code=HTTPStatus.NO_CONTENT)
def revoke_link(
    session: DatabaseSession, user: CurrentUser, notifier: AppPlanNotifier, token: str
) -> None:
    """End the access of everyone who holds the link or joined through it."""
    link = links.revoke_link(session, user.id, token)
    notifier.notify(link.plan_id, PlanOutdated())


@router.get("/shared/{token}", dependencies=[LINK_LOOKUP_LIMIT])
def get_shared_plan(
    session: DatabaseSession,
    response: Response,
    token: str,
    since_version: Annotated[int, Query(alias="sinceVersion", ge=0, le=MAX_VERSION)] = 0,
) -> SharedPlan:
    """Return the changes after `sinceVersion`. Version 0 gives a snapshot without tombstones."""
    response.headers["Cache-Control"] = "no-store"
    return service.get_shared_plan(session, token, since_version)


@router.post("/shared/{token}/join", dependencies=[LINK_LOOKUP_LIMIT])
def join_plan(session: DatabaseSession, user: CurrentUser, token: str) -> PlanSummary:
    """Become an editor through an edit link. For the plan's owner nothing changes."""
    return service.join_plan(session, user.id, token)


@router.delete("/plans/{plan_id}/membership", status_code=HTTPStatus.NO_CONTENT)
def leave_plan(
    session: DatabaseSession, user: CurrentUser, notifier: AppPlanNotifier, plan_id: UUID
) -> None:
    """Stop being an editor. For anyone else nothing changes."""
    if service.leave_plan(session, user.id, plan_id):
        notifier.notify(plan_id, PlanOutdated())
