"""Copies the generated products' definitions into the database."""

import hashlib
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from sqlalchemy import func, select
from sqlmodel import Session

from roomwright.catalog import ordering
from roomwright.catalog.families import (
    ModelSpec,
    ProductDefinition,
    get_generator_digest,
    get_model_key,
    list_product_definitions,
)
from roomwright.catalog.products import (
    PRODUCTS,
    insert_models,
    refresh_search_index,
    upsert_products,
)
from roomwright.catalog.search.seats import find_seat_count
from roomwright.catalog.taxonomy import BRANDS, CATEGORIES

SEED_LOCK_ID = func.hashtext("seed_catalog")


def seed_catalog(session: Session) -> bool:
    """Write the products unless the database has their current version. Return whether it wrote."""
    digest = _get_seed_digest()
    connection = session.connection()
    connection.execute(select(func.pg_advisory_xact_lock(SEED_LOCK_ID)))
    is_current = PRODUCTS.c.is_listed & (PRODUCTS.c.seed_digest == digest)
    if connection.scalar(select(PRODUCTS.c.id).where(is_current).limit(1)) is not None:
        return False
    write_definitions(session, list_product_definitions(), digest)
    return True


def write_definitions(
    session: Session, definitions: Sequence[ProductDefinition], digest: str
) -> None:
    """Make `definitions` the listed generated products. Imported products stay as they are."""
    percentiles = ordering.compute_size_percentiles(definitions)
    product_rows = []
    model_rows = []
    for index, definition in enumerate(ordering.sort_for_display(definitions)):
        specs = [variant.model for variant in definition.variants] or [definition.model]
        keys = [get_model_key(spec.family, spec.parameters) for spec in specs]
        product_rows.append(
            _create_product_row(definition, keys)
            | {
                "seed_digest": digest,
                "display_order": index,
                "size_percentile": percentiles[definition.id],
            }
        )
        model_rows += [
            {
                "key": key,
                "product_id": definition.id,
                "family": spec.family,
                "parameters": spec.parameters,
            }
            for key, spec in zip(keys, specs, strict=True)
        ]
    upsert_products(session, product_rows)
    insert_models(session, model_rows)
    # An imported product's digest is null, which this comparison never selects.
    is_retired = PRODUCTS.c.is_listed & (PRODUCTS.c.seed_digest != digest)
    session.connection().execute(PRODUCTS.update().where(is_retired).values(is_listed=False))
    refresh_search_index(session)


def _get_seed_digest() -> str:
    """Hash the definitions together with the code that turns them into rows."""
    sources = (Path(path).read_bytes() for path in (__file__, ordering.__file__))
    return hashlib.sha256(get_generator_digest().encode() + b"".join(sources)).hexdigest()[:16]


def _create_product_row(definition: ProductDefinition, model_keys: list[str]) -> dict[str, Any]:
    category = CATEGORIES[definition.category]
    description = ", ".join((definition.name, *definition.keywords))
    return {
        "id": definition.id,
        "is_listed": True,
        "name": definition.name,
        "brand_id": definition.brand,
        "brand": BRANDS[definition.brand].name,
        "category": category.id,
        "category_name": category.name,
        "room_tags": list(definition.rooms),
        **_get_size_values(definition.model),
        "resizable": definition.resizable,
        "colors": list(definition.colors),
        "variants": [
            {"id": variant.id, "label": variant.label, "model_key": key}
            | _get_size_values(variant.model)
            for variant, key in zip(definition.variants, model_keys, strict=False)
        ],
        "model_key": model_keys[0],
        "free_tier": definition.free,
        "mount": definition.mount,
        "elevation_cm": definition.elevation_cm,
        "role": category.role,
        "styles": list(definition.styles),
        "materials": list(definition.materials),
        "seat_count": find_seat_count(description),
        "search_text": ", ".join((description, *definition.materials)),
    }


def _get_size_values(spec: ModelSpec) -> dict[str, Any]:
    width_cm, depth_cm, height_cm = spec.size
    return {"width_cm": width_cm, "depth_cm": depth_cm, "height_cm": height_cm}
