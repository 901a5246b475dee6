"""Counts the products of each room, category and brand, and picks a cover for each."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import array
from sqlmodel import Session

from roomwright.catalog.products import PRODUCTS, load_products
from roomwright.catalog.schemas import CatalogFacets, Facet, Product
from roomwright.catalog.taxonomy import BRANDS, CATEGORIES, ROOMS

COVER_CATEGORY_BY_ROOM = {
    "living": "sofas",
    "bedroom": "beds",
    "dining": "dining-tables",
    "kitchen": "kitchen-islands",
    "bathroom": "bathtubs",
    "office": "desks",
    "kids": "bunk-beds",
    "hallway": "shoe-storage",
    "laundry": "washers-and-dryers",
    "outdoor": "sun-loungers",
}
BRAND_COVER_CATEGORY = "armchairs"


@dataclass
class FacetCount:
    facet_id: str
    product_count: int
    cover_id: str


def load_facets(session: Session) -> CatalogFacets:
    categories = _count_products(session, PRODUCTS.c.category, {})
    rooms = _count_products(session, func.unnest(PRODUCTS.c.room_tags), COVER_CATEGORY_BY_ROOM)
    brands = _count_products(
        session, PRODUCTS.c.brand_id, dict.fromkeys(BRANDS, BRAND_COVER_CATEGORY)
    )
    covers = load_products(session, {count.cover_id for count in (*categories, *rooms, *brands)})
    return CatalogFacets(
        product_count=sum(count.product_count for count in categories),
        rooms=[
            _create_facet(count, covers, name=ROOMS[count.facet_id].name)
            for count in _sort_counts(rooms, ROOMS)
            if count.facet_id in ROOMS
        ],
        categories=[
            _create_category_facet(count, covers) for count in _sort_counts(categories, CATEGORIES)
        ],
        brands=[_create_brand_facet(count, covers) for count in _sort_counts(brands, BRANDS)],
    )


def _count_products(
    session: Session, facet_id: ColumnElement[str], cover_categories: Mapping[str, str]
) -> list[FacetCount]:
    """Return one total per facet, whose cover is from its cover category if possible."""
    # Arrays compare by their first element, so the minimum names the first product.
    order_and_id = array([func.to_char(PRODUCTS.c.display_order, "0000000000"), PRODUCTS.c.id])
    rows = select(facet_id.label("facet_id"), PRODUCTS.c.category, order_and_id.label("first"))
    members = rows.where(PRODUCTS.c.is_listed).subquery()
    query = (
        select(members.c.facet_id, members.c.category, func.count(), func.min(members.c.first))
        .where(members.c.facet_id.is_not(None))
        .group_by(members.c.facet_id, members.c.category)
        .order_by(func.min(members.c.first))
    )
    totals: dict[str, FacetCount] = {}
    for key, category, product_count, (_, product_id) in session.connection().execute(query):
        total = totals.setdefault(key, FacetCount(key, 0, product_id))
        total.product_count += product_count
        if cover_categories.get(key) == category:
            total.cover_id = product_id
    return list(totals.values())


def _sort_counts(counts: Sequence[FacetCount], known_ids: Iterable[str]) -> list[FacetCount]:
    """Follow the taxonomy's order. Facets that only imported products have come last."""
    ranks = {key: index for index, key in enumerate(known_ids)}
    return sorted(counts, key=lambda count: (ranks.get(count.facet_id, len(ranks)), count.facet_id))


def _create_category_facet(count: FacetCount, covers: Mapping[str, Product]) -> Facet:
    category = CATEGORIES.get(count.facet_id)
    name = covers[count.cover_id].category_name
    return _create_facet(count, covers, name=name, group=category.group if category else "Other")


def _create_brand_facet(count: FacetCount, covers: Mapping[str, Product]) -> Facet:
    brand = BRANDS.get(count.facet_id)
    name = covers[count.cover_id].brand or count.facet_id
    return _create_facet(count, covers, name=name, description=brand.description if brand else None)


def _create_facet(
    count: FacetCount,
    covers: Mapping[str, Product],
    *,
    name: str,
    group: str | None = None,
    description: str | None = None,
) -> Facet:
    return Facet(
        id=count.facet_id,
        name=name,
        group=group,
        description=description,
        product_count=count.product_count,
        cover=covers[count.cover_id],
    )
