"""Request and response bodies of the sharing routes."""

from datetime import datetime

from roomwright.accounts.models import Units
from roomwright.plans.schemas import LinkMode, PlanChanges, PlanSummary
from roomwright.schemas import ApiModel


class CreateLinkRequest(ApiModel):
    mode: LinkMode


class Link(ApiModel):
    """`lastEditAt` is the time of the last edit by someone who joined through the link."""

    token: str
    url: str
    mode: LinkMode
    created_at: datetime
    last_edit_at: datetime | None


class SharedPlan(ApiModel):
    """A plan as the holder of a link sees it. `units` are the owner's."""

    mode: LinkMode
    units: Units
    plan: PlanSummary
    changes: PlanChanges
