"""Decides who can see a user's object, which is a private product."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.catalog.products import load_private_owner_ids
from roomwright.errors import ApiError
from roomwright.plans.models import ItemRow
from roomwright.plans.roles import require_plan_access


def find_visible_object_ids(
    session: Session, ids: Collection[str], user_id: UUID | None, link_token: str | None = None
) -> set[str]:
    """Return the private products among `ids` that are the user's or placed in a plan of theirs.

    That is a plan which `user_id` or `link_token` has a role in, at this moment.
    """
    owner_ids = load_private_owner_ids(session, ids)
    own_ids = {key for key, owner_id in owner_ids.items() if user_id and owner_id == user_id}
    placements = session.exec(
        select(ItemRow.plan_id, ItemRow.product_id)
        .where(col(ItemRow.product_id).in_(owner_ids.keys() - own_ids))
        .distinct()
    ).all()
    plan_ids = {plan_id for plan_id, _ in placements}
    accessible_plan_ids = {key for key in plan_ids if _has_role(session, key, user_id, link_token)}
    return own_ids | {key for plan_id, key in placements if plan_id in accessible_plan_ids}


def _has_role(
    session: Session, plan_id: UUID, user_id: UUID | None, link_token: str | None
) -> bool:
    try:
        require_plan_access(session, plan_id, user_id=user_id, link_token=link_token)
    except ApiError:
        return False
    return True
