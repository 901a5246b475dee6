"""Decides who can download a paid product's model."""

from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.billing.entitlements import get_tier
from roomwright.billing.tiers import CAPABILITIES_BY_TIER
from roomwright.catalog.assets.sources import ModelSource
from roomwright.catalog.models import CatalogModel
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.models import ItemRow
from roomwright.plans.roles import PlanAccess, PlanRole
from roomwright.plans.summaries import load_owner_capabilities
from roomwright.plans.visitors import Visitor, authenticate_visitor, authorize_visitor


def check_model_access(
    session: Session, visitor: Visitor, source: ModelSource, plan_id: UUID | None
) -> None:
    """Admit the visitor by their own tier, or else by their role in the plan."""
    if source.is_free:
        return
    user_id = authenticate_visitor(session, visitor)
    if user_id is not None and CAPABILITIES_BY_TIER[get_tier(session, user_id)].has_full_catalog:
        return
    if plan_id is not None:
        if _can_use_model(session, authorize_visitor(session, visitor, plan_id), source.key):
            return
    elif user_id is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"Model {source.key} needs a bearer token.")
    raise ApiError(
        ErrorCode.PRODUCT_LOCKED, f"Model {source.key} is outside the caller's catalogue."
    )


def _can_use_model(session: Session, access: PlanAccess, model_key: str) -> bool:
    plan = access.plan
    product_ids = select(CatalogModel.product_id).where(CatalogModel.key == model_key)
    if access.role is PlanRole.VIEWER:
        placed_items = select(ItemRow.id).where(
            ItemRow.plan_id == plan.id, col(ItemRow.product_id).in_(product_ids)
        )
        return session.exec(placed_items.limit(1)).first() is not None
    # Whatever can be placed, since the app shows an item before its save reaches the server.
    return load_owner_capabilities(session, plan).has_full_catalog or any(
        product_id in plan.unlocked_product_ids for product_id in session.exec(product_ids)
    )
