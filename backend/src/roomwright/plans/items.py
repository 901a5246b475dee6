"""Checks a plan's items against the catalogue, its owner's tier and the editor's own objects."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session

from roomwright import limits
from roomwright.catalog.products import load_private_owner_ids, load_products
from roomwright.catalog.schemas import Product, ProductVariant
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.batch import BatchEffect
from roomwright.plans.entities import Entity, PlacedItem, filter_by_type
from roomwright.plans.models import Plan
from roomwright.plans.summaries import load_owner_capabilities

SIZE_FIELDS = ("width_cm", "depth_cm", "height_cm")
PRODUCT_FIELDS = ("product_id", "variant", *SIZE_FIELDS)
FIXED_SIZE_TOLERANCE_CM = 1


def admit_items(session: Session, plan: Plan, effect: BatchEffect, editor_id: UUID) -> None:
    """Check the items whose product or size changes, and record the paid and private products."""
    items = [
        item
        for item in filter_by_type(effect.upserted.values(), PlacedItem)
        if not _has_same_product_and_size(item, effect.replaced.get(item.id))
    ]
    if not items:
        return
    product_ids = {item.product_id for item in items}
    _unlock_own_objects(session, plan, product_ids, editor_id)
    products = load_products(session, product_ids, private_ids=plan.unlocked_product_ids)
    for item in items:
        _check_item(item, products.get(item.product_id))
    _unlock_products(session, plan, products.values())


def _has_same_product_and_size(item: PlacedItem, previous: Entity | None) -> bool:
    return previous is not None and all(
        getattr(item, field) == getattr(previous, field) for field in PRODUCT_FIELDS
    )


def _check_item(item: PlacedItem, product: Product | None) -> None:
    if product is None:
        raise ApiError(
            ErrorCode.INVALID_PLAN,
            f"Item {item.id} references product {item.product_id}, which does not exist.",
        )
    variant = _require_variant(item, product)
    for field in SIZE_FIELDS:
        size_cm, listed_cm = getattr(item, field), getattr(variant, field)
        if product.resizable:
            min_cm = min(listed_cm, limits.MIN_ITEM_SIZE_CM) - limits.GEOMETRY_TOLERANCE_CM
            is_valid = size_cm >= min_cm
        else:
            is_valid = abs(size_cm - listed_cm) <= FIXED_SIZE_TOLERANCE_CM
        if not is_valid:
            raise ApiError(
                ErrorCode.INVALID_PLAN,
                f"Item {item.id} has {field} {size_cm:g}, which product {product.id} "
                "cannot be resized to.",
            )


def _require_variant(item: PlacedItem, product: Product) -> Product | ProductVariant:
    if variant := product.find_variant(item.variant):
        return variant
    raise ApiError(
        ErrorCode.INVALID_PLAN,
        f"Item {item.id} references variant {item.variant}, which product {product.id} lacks.",
    )


def _unlock_own_objects(
    session: Session, plan: Plan, product_ids: set[str], editor_id: UUID
) -> None:
    owner_ids = load_private_owner_ids(session, product_ids.difference(plan.unlocked_product_ids))
    if own_ids := sorted(key for key, owner_id in owner_ids.items() if owner_id == editor_id):
        plan.unlocked_product_ids = [*plan.unlocked_product_ids, *own_ids]


def _unlock_products(session: Session, plan: Plan, products: Iterable[Product]) -> None:
    paid_ids = {product.id for product in products if not product.free_tier}
    new_ids = sorted(paid_ids.difference(plan.unlocked_product_ids))
    if not new_ids:
        return
    if not load_owner_capabilities(session, plan).has_full_catalog:
        raise ApiError(
            ErrorCode.PRODUCT_LOCKED,
            f"Product {new_ids[0]} is outside the catalogue of the plan owner's tier.",
        )
    plan.unlocked_product_ids = [*plan.unlocked_product_ids, *new_ids]
