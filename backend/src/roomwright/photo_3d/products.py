"""Presents an object as a private product, which plans, 3D, AR and renderings use unchanged."""

from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session

from roomwright.catalog.families import Size
from roomwright.catalog.models import CatalogModel, CatalogProduct
from roomwright.catalog.schemas import ProductMount, ProductRole
from roomwright.catalog.taxonomy import CATEGORIES
from roomwright.catalog.taxonomy.category import Category
from roomwright.catalog.taxonomy.colors import get_colors

# The app recognizes an object's product id and model key by it.
PRODUCT_ID_PREFIX = "user-object-"
# Shown where a catalogue product shows its brand.
BRAND = "Made from a photo"
ANONYMOUS_NAME = "Deleted object"
# Offered after the colour from the photo.
SWATCHES = get_colors("white", "sand", "charcoal", "terracotta", "navy")
UNKNOWN_CATEGORY = Category("other", "Other", "Other", (), (), "floor", "other")


def get_product_id(object_id: UUID) -> str:
    """Return the id of the object's product, which is also the key of its model."""
    return f"{PRODUCT_ID_PREFIX}{object_id.hex}"


def add_pending_product(
    session: Session,
    product_id: str,
    owner_id: UUID,
    *,
    size: Size,
    color: str,
    category_id: str | None,
) -> None:
    """Add a product that counts as deleted until its job succeeds, so that no file is orphaned."""
    category = CATEGORIES[category_id] if category_id else UNKNOWN_CATEGORY
    session.add(
        CatalogProduct(
            id=product_id,
            is_listed=False,
            is_private=True,
            owner_id=owner_id,
            deleted_at=datetime.now(UTC),
            display_order=0,
            name=ANONYMOUS_NAME,
            brand=BRAND,
            category=category.id,
            category_name=category.name,
            room_tags=list(category.rooms),
            width_cm=size.width,
            depth_cm=size.depth,
            height_cm=size.height,
            resizable=True,
            colors=list(dict.fromkeys((color, *SWATCHES))),
            model_key=product_id,
            # A credit paid for it, so no tier locks it.
            free_tier=True,
            mount=ProductMount(category.mount),
            elevation_cm=0,
            role=ProductRole(category.role),
            search_text="",
        )
    )
    session.flush()
    session.add(CatalogModel(key=product_id, product_id=product_id))
